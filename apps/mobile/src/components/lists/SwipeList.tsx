import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { colors, radius, sizes, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { ListCard } from './ListCard';
import { type ListProps, listStyles, useListProps } from './useListProps';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeListProps<Item> extends ListProps<Item> {
  /** At most two. A swipe is a shortcut: offer the same actions on press as well. */
  getActions: (item: Item) => SwipeAction[];
}

function SwipeButton({ label, icon, tone, onPress }: SwipeAction): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      pressedColor={colors.text}
      style={[styles.button, { backgroundColor: tones[tone].text }]}
    >
      <Icon name={icon} color="onPrimary" />
      <Text variant="badge" color="onPrimary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Ignores the props that SwipeRow injects into its children. */
function SwipeActions({
  actions,
  onClose,
}: {
  actions: SwipeAction[];
  onClose: () => void;
}): ReactNode {
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <SwipeButton
          key={action.label}
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </View>
  );
}

/** A list of one-row cards that reveal their actions when swiped to the left. */
export function SwipeList<Item>({ getActions, ...props }: SwipeListProps<Item>): ReactNode {
  const listProps = useListProps(props);
  // Only the swiped row mounts its buttons, so screen readers skip the covered ones.
  const [swipedKey, setSwipedKey] = useState<string | null>(null);

  // SwipeListView reads `rightOpenValue` and `disableLeftSwipe` from each entry.
  const entries = props.data.map((item) => {
    const actions = getActions(item);
    return {
      key: props.keyExtractor(item),
      item,
      actions,
      rightOpenValue: -actions.length * sizes.swipeAction,
      disableLeftSwipe: actions.length === 0,
    };
  });

  return (
    <View style={listStyles.container}>
      <SwipeListView
        {...listProps}
        data={entries}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item: entry, index }) => (
          <ListCard>{props.renderItem(entry.item, index)}</ListCard>
        )}
        renderHiddenItem={({ item: entry }, rows) => (
          <SwipeActions
            actions={entry.key === swipedKey ? entry.actions : []}
            onClose={() => rows[entry.key]?.closeRow()}
          />
        )}
        swipeGestureBegan={setSwipedKey}
        onRowDidClose={(key) => setSwipedKey((current) => (current === key ? null : current))}
        swipeRowStyle={styles.row}
        closeOnRowBeginSwipe
        closeOnRowPress={false}
        disableRightSwipe
        recalculateHiddenLayout
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xs },
  button: {
    width: sizes.swipeAction - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.listCard,
  },
});
