import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '../../../../assets/mark.svg';
import { Hero, Picture, type PictureName, Row, Text } from '../../../components';
import { radius, spacing, tileSizes } from '../../../theme';

const MARK_TO_SCREEN_RATIO = 0.12;
/** A shorter screen leaves out the mark, so that every language shows without scrolling. */
const MIN_HEIGHT_FOR_MARK = { regular: 740, compact: 840 };

const HERD: { name: PictureName; size: number }[] = [
  { name: 'cow', size: tileSizes.md },
  { name: 'ram', size: tileSizes.sm },
  { name: 'ewe', size: tileSizes.sm },
  { name: 'goat', size: tileSizes.sm },
];

/** The mark and name, with a herd that stands on the sheet overlapping the hero. */
export function BrandHero({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const markSize = height * MARK_TO_SCREEN_RATIO;
  const hasMark = height >= MIN_HEIGHT_FOR_MARK[isCompact ? 'compact' : 'regular'];
  return (
    <Hero style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.brand}>
        {hasMark && (
          <Image
            source={mark}
            accessibilityLabel=""
            style={{ width: markSize, height: markSize }}
          />
        )}
        <Text role="heading" variant="display" color="onPrimary">
          {t('common:appName')}
        </Text>
        <Text color="onPrimary" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
      <Row aria-hidden align="flex-end" justify="center" gap="md">
        {HERD.map((animal) => (
          <Picture key={animal.name} {...animal} />
        ))}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  // The drawings have a margin under their feet.
  hero: { flexGrow: 1, paddingBottom: radius.sheet - spacing.xs },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
});
