import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '../../../components';
import { spacing } from '../../../theme';

interface SheetListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

/** One card of rows that scrolls inside a tall sheet. */
export function SheetList<Item extends { id: string }>({
  items,
  renderRow,
  onEndReached,
}: SheetListProps<Item>): ReactElement {
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={(item: Item) => item.id}
      renderItem={({ item, index }: { item: Item; index: number }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.gutter } });
