import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipRow, Column, Input, Text } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import { type Animal, SPECIES } from '../../farm';
import type { DoseSelection } from '../useDoseSelection';
import { getWeightQuality } from '../weightQuality';

function StoredWeightNote({ animal }: { animal: Animal }): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const format = useFormat();
  const quality = getWeightQuality(animal, useToday());
  const note = t(`weight.${quality}`, { date: animal.weighedOn && format.date(animal.weighedOn) });
  return quality === 'measured' ? (
    <Text variant="caption">{note}</Text>
  ) : (
    <Text variant="caption" color="warning" weight="semibold">
      {note}
    </Text>
  );
}

export function WeightCard({ selection }: { selection: DoseSelection }): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'common']);
  const { animal, weight, isWeightTyped } = selection;
  const isForSeveralHeads = animal?.isFlock || selection.dosage?.doseBasis === 'drinking_water';

  return (
    <Card>
      {!animal && (
        <ChipRow
          isWrapping
          label={t('species')}
          options={SPECIES.map((value) => ({ value, label: t(`common:species.${value}`) }))}
          value={selection.species}
          onChange={selection.selectSpecies}
        />
      )}
      <Column gap="xs">
        <Input
          label={isForSeveralHeads ? t('weight.flockLabel') : t('weight.label')}
          unit={t('common:units.kg')}
          inputMode="decimal"
          selectTextOnFocus
          value={weight.text}
          onChangeText={selection.setWeightText}
          error={weight.error}
          hint={animal && isWeightTyped ? t('weight.typed') : undefined}
        />
        {animal?.weightKg != null && !isWeightTyped && <StoredWeightNote animal={animal} />}
      </Column>
    </Card>
  );
}
