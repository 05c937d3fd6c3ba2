import { type ReactElement, type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, spacing } from '../../theme';
import { ScreenInsetContext } from '../layout/ScreenInsetContext';
import { usePullToRefresh } from '../layout/usePullToRefresh';

export interface ListProps<Item> {
  data: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyExtractor: (item: Item) => string;
  /** Scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under the header when `data` is empty. */
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

interface VirtualListProps<Item> extends Pick<
  ListProps<Item>,
  'data' | 'keyExtractor' | 'onEndReached'
> {
  refreshControl: ReturnType<typeof usePullToRefresh>;
  keyboardShouldPersistTaps: 'handled';
  keyboardDismissMode: 'on-drag';
  contentContainerStyle: ViewStyle;
  ListHeaderComponent: ReactElement | undefined;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
}

/** Props common to the virtualised lists, which fill a `Screen` with `isScrollable={false}`. */
export function useListProps<Item>(props: ListProps<Item>): VirtualListProps<Item> {
  const { data, keyExtractor, header, footer, empty, onEndReached, isLoadingMore } = props;
  const bottomInset = use(ScreenInsetContext) ?? 0;
  const refreshControl = usePullToRefresh(props.onRefresh);
  return {
    data,
    keyExtractor,
    refreshControl,
    onEndReached,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      paddingTop: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingBottom: bottomInset,
    },
    ListHeaderComponent: header ? <View style={listStyles.header}>{header}</View> : undefined,
    ListEmptyComponent: (
      <View>
        <ScreenInsetContext value={null}>{empty}</ScreenInsetContext>
      </View>
    ),
    ListFooterComponent: (
      <View style={listStyles.footer}>
        {isLoadingMore && <ActivityIndicator aria-hidden color={colors.primary} />}
        {footer}
      </View>
    ),
  };
}

export const listStyles = StyleSheet.create({
  // Cancels the screen's padding, so that rows scroll to its edges.
  container: { flex: 1, marginTop: -spacing.md, marginHorizontal: -spacing.gutter },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
