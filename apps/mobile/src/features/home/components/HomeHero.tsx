import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Hero, IconButton, Row, Text } from '../../../components';
import { useClockValue, useFormat, useToday } from '../../../i18n';
import { useProfile } from '../../../session';
import { sizes, spacing } from '../../../theme';
import { InboxButton } from '../../notifications';
import { getDayPeriod } from '../dayPeriod';

/** The screen's first card overlaps the hero's bottom edge. */
export function HomeHero(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const dayPeriod = useClockValue(getDayPeriod);
  const firstName = useProfile().name?.split(' ')[0];

  return (
    <Hero style={styles.hero}>
      <Row>
        <Column isFlexible gap="xxs">
          <Text variant="bodySmall" color="onPrimary">
            {`${t(`greetings.${dayPeriod}`)} · ${format.date(today)}`}
          </Text>
          <Text role="heading" variant="headline" color="onPrimary" numberOfLines={2}>
            {firstName}
          </Text>
        </Column>
        <InboxButton />
        <IconButton
          variant="hero"
          icon="cog-outline"
          label={t('openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingTop: spacing.gutter,
    paddingBottom: sizes.heroOverlap + spacing.lg,
    marginBottom: -(sizes.heroOverlap + spacing.md),
  },
});
