import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Row, SelectionMark, Text } from '../../../components';
import { useToday } from '../../../i18n';
import { NO_BREAK_SPACE } from '../../../text';
import { formatDoseMl, getWeightQuality } from '../../doseCalculator';
import { AnimalPicture, getAnimalTitle, useAnimalText } from '../../farm';
import { isWeightRequired, splitAcrossSites } from '../../reference';
import type { PlannedDose, SkippedAnimal } from './planDoses';

interface DoseRowProps {
  dose: PlannedDose;
  isIncluded: boolean;
  onPress: () => void;
}

export function DoseRow({ dose, isIncluded, onPress }: DoseRowProps): ReactElement {
  const { t } = useTranslation(['bulkActions', 'doseCalculator', 'common']);
  const today = useToday();
  const { getWeight, getKind } = useAnimalText();
  const { animal, doseMl, regimen } = dose;
  const quality = isWeightRequired(regimen.dosage) ? getWeightQuality(animal, today) : 'measured';
  const split = splitAcrossSites(regimen.dosage, doseMl);
  const weightText = getWeight(animal) ?? getKind(animal);

  return (
    <ListRow
      title={getAnimalTitle(animal)}
      subtitle={
        quality === 'measured' ? weightText : t(`review.weight.${quality}`, { weight: weightText })
      }
      subtitleTone={quality === 'measured' ? undefined : 'warning'}
      trailing={
        <Row gap="md">
          {isIncluded ? (
            <Text variant="heading" color="primary">
              {formatDoseMl(doseMl) + NO_BREAK_SPACE + t('common:units.ml')}
            </Text>
          ) : (
            <Text variant="caption">{t('review.excluded')}</Text>
          )}
          <SelectionMark isSelected={isIncluded} />
        </Row>
      }
      isSelected={isIncluded}
      onPress={onPress}
    >
      {split && isIncluded && (
        <Text variant="caption">
          {t('doseCalculator:split', {
            count: split.siteCount,
            volume: formatDoseMl(split.mlPerSite),
          })}
        </Text>
      )}
    </ListRow>
  );
}

interface SkippedRowProps extends SkippedAnimal {
  medicationId: string | undefined;
}

/** Opens the screen that resolves `reason`, where there is one. */
export function SkippedRow({ animal, reason, medicationId }: SkippedRowProps): ReactElement {
  const { t } = useTranslation('bulkActions');
  const navigation = useNavigation();
  const animalId = animal.id;
  const openCalculator = () => navigation.navigate('DoseCalculator', { animalId, medicationId });
  const remedies: Partial<Record<typeof reason, () => void>> = {
    weightRequired: () => navigation.navigate('WeighingForm', { animalId }),
    flock: openCalculator,
    perQuarter: openCalculator,
  };
  return (
    <ListRow
      leading={<AnimalPicture animal={animal} size="sm" />}
      title={getAnimalTitle(animal)}
      subtitle={t(`review.reasons.${reason}`)}
      subtitleTone="danger"
      onPress={remedies[reason]}
    />
  );
}
