import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel, Text } from '../../../components';
import { useMedicationText } from '../../reference';
import type { DoseSelection } from '../useDoseSelection';

/** Nothing is preselected: the indications of one medication can differ in dose severalfold. */
export function DosageOptions({ selection }: { selection: DoseSelection }): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const text = useMedicationText();

  return (
    <>
      <SectionLabel title={t('indication')} />
      <Text variant="caption">{t('prompts.indication')}</Text>
      <ListCard>
        {selection.dosages.map((dosage, index) => (
          <ListRow
            key={index}
            title={text.indication(dosage)}
            subtitle={`${text.doseRate(dosage)} · ${text.routes(dosage)}`}
            onPress={() => selection.selectDosage(dosage)}
          />
        ))}
      </ListCard>
    </>
  );
}
