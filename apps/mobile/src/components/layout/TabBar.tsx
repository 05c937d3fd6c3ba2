import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, MAX_TAB_FONT_SCALE, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';

/** Keyed by route name. */
const TABS = {
  Home: { labelKey: 'tabs.home', icon: 'home-variant' },
  Farm: { labelKey: 'tabs.farm', icon: 'cow' },
  Health: { labelKey: 'tabs.health', icon: 'medical-bag' },
  Market: { labelKey: 'tabs.market', icon: 'storefront' },
  Auction: { labelKey: 'tabs.auction', icon: 'gavel' },
  Vets: { labelKey: 'tabs.vets', icon: 'stethoscope' },
} as const satisfies Record<string, { labelKey: string; icon: IconName }>;

function getTab(routeName: string) {
  if (!(routeName in TABS)) throw new Error(`TABS has no entry for route "${routeName}"`);
  return TABS[routeName as keyof typeof TABS];
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
}

/** Memoised, because the navigator renders the bar twice for each change of tab. */
const Tab = memo(function Tab({ route, isSelected, navigation }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { labelKey, icon } = getTab(route.name);
  const selectTab = () => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name, route.params);
  };
  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={icon} color={isSelected ? 'onPrimary' : 'textMuted'} />
      </View>
      <Text
        variant="tab"
        color={isSelected ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
        numberOfLines={1}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          route={route}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  pill: {
    width: sizes.tabPillWidth,
    height: sizes.tabPillHeight,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  selectedPill: { backgroundColor: colors.primary },
});
