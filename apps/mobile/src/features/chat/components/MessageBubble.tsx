import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../../components';
import { borderWidths, colors, radius, sizes, spacing } from '../../../theme';
import { Photo } from '../../photos';
import type { MessageContent } from '../unsentMessages';
import { PhotoLink } from './PhotoLink';

interface MessageBubbleProps extends MessageContent {
  isOwn: boolean;
  /** The time and the delivery state, at the bottom right. */
  children: ReactNode;
}

export function MessageBubble({ text, photoId, isOwn, children }: MessageBubbleProps): ReactNode {
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.peer, photoId && styles.withPhoto]}>
      {photoId && (
        <PhotoLink photoId={photoId}>
          <Photo photoId={photoId} style={styles.photo} />
        </PhotoLink>
      )}
      <View style={styles.content}>
        {text ? (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        ) : null}
        <Row gap="xs" style={styles.footer}>
          {children}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', borderRadius: radius.card, borderWidth: borderWidths.thin },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.small,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTintStrong,
  },
  peer: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.small,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withPhoto: { width: '72%' },
  photo: { height: sizes.map, margin: spacing.xs, marginBottom: 0, borderRadius: radius.input },
  // The footer shares the last line with a short text, and wraps under a long one.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
  footer: { marginLeft: 'auto' },
});
