import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SectionLabel } from '../layout/SectionLabel';
import { CardSegment } from './ListCard';
import { type ListProps, listStyles, useListProps } from './useListProps';

/** FlashList's default on a phone. Its default in a browser is twice as far. */
const DRAW_DISTANCE = 250;
/** FlashList otherwise fills the first screen two rows at a time, with a layout pass for each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

interface CardListProps<Item> extends ListProps<Item> {
  /** `rows` share one card; `cards` are spaced apart; `grid` is two columns of cards. */
  variant?: 'rows' | 'cards' | 'grid';
  /** Adjacent rows with the same title form one card under that label. */
  getSectionTitle?: (item: Item) => string;
}

/** Mounts only visible rows and recycles them, so a row must keep no state of its own. */
export function CardList<Item>({
  variant = 'rows',
  getSectionTitle,
  ...props
}: CardListProps<Item>): ReactNode {
  const { data, renderItem } = props;
  const listProps = useListProps(props);

  function isSectionBoundary(item: Item, adjacentIndex: number): boolean {
    const adjacentItem = data[adjacentIndex];
    return (
      adjacentItem === undefined || getSectionTitle?.(item) !== getSectionTitle?.(adjacentItem)
    );
  }

  function renderCell({ item, index }: { item: Item; index: number }) {
    const content = renderItem(item, index);
    if (variant === 'grid') {
      const columnStyle = index % 2 === 0 ? styles.leftCell : styles.rightCell;
      return <View style={[styles.card, columnStyle]}>{content}</View>;
    }
    const isFirst = isSectionBoundary(item, index - 1);
    const hasGapAbove = index > 0 && variant === 'rows';
    return (
      <View>
        {isFirst && getSectionTitle && (
          <View style={[styles.card, hasGapAbove && styles.laterSection]}>
            <SectionLabel title={getSectionTitle(item)} />
          </View>
        )}
        {variant === 'cards' ? (
          <View style={styles.card}>{content}</View>
        ) : (
          <CardSegment isFirst={isFirst} isLast={isSectionBoundary(item, index + 1)}>
            {content}
          </CardSegment>
        )}
      </View>
    );
  }

  return (
    <View style={listStyles.container}>
      <FlashList
        {...listProps}
        numColumns={variant === 'grid' ? 2 : 1}
        renderItem={renderCell}
        drawDistance={DRAW_DISTANCE}
        overrideProps={OVERRIDE_PROPS}
        // Anchoring would hide a row that was just added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  laterSection: { paddingTop: spacing.md },
  leftCell: { flexGrow: 1, paddingRight: spacing.md / 2 },
  rightCell: { flexGrow: 1, paddingLeft: spacing.md / 2 },
});
