import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius } from '../../theme';
import { Card } from '../layout/Card';

/** One card around a few rows. A list of unbounded length is a `CardList`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      <View style={styles.firstDividerOffset}>{children}</View>
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** The part of a card around one row of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View style={isFirst && styles.firstDividerOffset}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  firstDividerOffset: { marginTop: -borderWidths.thin },
  segment: {
    overflow: 'hidden',
    borderLeftWidth: borderWidths.thin,
    borderRightWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstSegment: {
    borderTopWidth: borderWidths.thin,
    borderTopLeftRadius: radius.listCard,
    borderTopRightRadius: radius.listCard,
  },
  lastSegment: {
    borderBottomWidth: borderWidths.thin,
    borderBottomLeftRadius: radius.listCard,
    borderBottomRightRadius: radius.listCard,
  },
});
