import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat } from '../../../i18n';
import { calculateDose, listSpecies, RetiredMedicationNotice } from '../../reference';
import type { DoseSelection } from '../useDoseSelection';
import { DosageOptions } from './DosageOptions';

/** Says why there is no dose, or asks for the input that is missing. */
export function NoDoseNotice({ selection }: { selection: DoseSelection }): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'common']);
  const format = useFormat();
  const { medication, species, dosages, dosage, weight } = selection;
  const renderPrompt = (missingInput: 'medication' | 'species' | 'weight') => (
    <Notice tone="neutral" icon="calculator-variant" message={t(`prompts.${missingInput}`)} />
  );

  if (!medication) return renderPrompt('medication');
  if (medication.isRetired) return <RetiredMedicationNotice />;
  if (!species) return renderPrompt('species');
  if (dosages.length === 0) {
    const listedSpecies = listSpecies(medication).map((value) => t(`common:species.${value}`));
    return (
      <Notice
        isAlert
        tone="danger"
        title={t('unlisted.title')}
        message={t('unlisted.message', { species: listedSpecies.join(', ').toLowerCase() })}
      />
    );
  }
  if (!dosage) return <DosageOptions selection={selection} />;

  const result = calculateDose(dosage, weight.value);
  if (!('limitKg' in result)) return renderPrompt('weight');
  return (
    <Notice
      isAlert
      tone="danger"
      title={t(`weightLimit.${result.status}`, { weight: format.quantity(result.limitKg, 'kg') })}
      message={t('weightLimit.message')}
    />
  );
}
