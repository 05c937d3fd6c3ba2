import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconTile, ProgressBar, Row, Text } from '../../../components';
import { useToday } from '../../../i18n';
import type { Animal } from '../../farm';
import { usePregnancy } from '../hooks';
import { getGestationProgress } from '../rules';
import { useDueText } from '../useDueText';
import { PregnancyCheckSheet } from './PregnancyCheckSheet';

/** Renders nothing unless the animal has a breeding without an outcome. */
export function PregnancyCard({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('breeding');
  const navigation = useNavigation();
  const today = useToday();
  const getDueText = useDueText();
  const [isChecking, setIsChecking] = useState(false);
  const pregnancy = usePregnancy(animal.id).data;
  if (!pregnancy) return null;

  const { confirmedOn, expectedBirthOn } = pregnancy;
  const progress = getGestationProgress(pregnancy, today);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="calendar-heart" />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong">{t(confirmedOn ? 'status.confirmed' : 'status.open')}</Text>
          {expectedBirthOn ? (
            <Text variant="caption">{`${t('birth.title')}: ${getDueText(expectedBirthOn)}`}</Text>
          ) : null}
        </Column>
      </Row>
      {progress !== null && <ProgressBar label={t('gestation')} progress={progress} />}
      <Row isWrapping gap="sm">
        <Button
          isCompact
          variant="outline"
          label={t('check.title')}
          style={styles.button}
          onPress={() => setIsChecking(true)}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('birth.short')}
          style={styles.button}
          onPress={() => navigation.navigate('BirthForm', { animalId: animal.id })}
        />
      </Row>
      <PregnancyCheckSheet
        breeding={pregnancy}
        isOpen={isChecking}
        onClose={() => setIsChecking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
