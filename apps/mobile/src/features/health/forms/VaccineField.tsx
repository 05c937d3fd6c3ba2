import type { VaccineTemplate } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, SuggestionField } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import { toInputText } from '../../../text';
import type { Animal } from '../../farm';
import { useVaccineTemplates } from '../../reference';
import { isYoung, suggestDueDate } from '../vaccinations/rules';
import type { VaccinationValues } from './vaccinationSchema';

export type Recipient = Pick<Animal, 'species'> & Partial<Pick<Animal, 'birthDate'>>;

interface VaccineFieldProps {
  recipients: readonly Recipient[];
  /** False for a saved vaccination, whose date a template must not move. */
  suggestsDate: boolean;
}

/** Needs a `FormProvider` of `VaccinationValues`. A template also fills in the repetition. */
export function VaccineField({ recipients, suggestsDate }: VaccineFieldProps): ReactNode {
  const { t } = useTranslation(['health', 'common']);
  const format = useFormat();
  const today = useToday();
  const { control, setValue, getFieldState } = useFormContext<VaccinationValues>();
  const templateId = useWatch({ control, name: 'templateId' });
  const templates = useVaccineTemplates().data ?? [];

  const speciesList = [...new Set(recipients.map(({ species }) => species))];
  const listOtherSpecies = (template: VaccineTemplate) =>
    speciesList.filter((species) => !template.species.includes(species));
  const suitableTemplates = templates.filter(
    (template) =>
      speciesList.length === 0 || listOtherSpecies(template).length < speciesList.length,
  );
  const template = templates.find(({ id }) => id === templateId);
  const otherSpecies = template ? listOtherSpecies(template) : [];

  function selectTemplate(selected: VaccineTemplate | null) {
    const areAllYoung =
      recipients.length > 0 &&
      recipients.every(({ birthDate = null }) => isYoung(birthDate, today));
    setValue('templateId', selected?.id ?? null);
    setValue('boosterAfterDays', selected?.boosterAfterDays ?? null);
    setValue('isFirstDose', areAllYoung);
    setValue('repeatIntervalMonths', toInputText(selected?.repeatIntervalMonths));
    if (suggestsDate && !getFieldState('dueDate').isDirty) {
      const birthDate = recipients.length === 1 ? recipients[0]?.birthDate : null;
      setValue('dueDate', suggestDueDate(today, selected?.firstDoseAgeDays, birthDate));
    }
  }

  return (
    <>
      <SuggestionField
        control={control}
        name="vaccine"
        label={t('vaccination.vaccine')}
        placeholder={t('vaccination.vaccinePlaceholder')}
        hint={template && format.localized(template, 'notes')}
        listLabel={t('chooseFromList')}
        hasSelection={templateId !== null}
        options={suitableTemplates.map((item) => ({
          value: item,
          label: format.localized(item, 'name'),
          description: item.species.map((species) => t(`common:species.${species}`)).join(', '),
        }))}
        onSelect={selectTemplate}
      />
      {otherSpecies.length > 0 && (
        <Notice
          isAlert
          tone="warning"
          message={t('vaccination.speciesNotListed', {
            species: otherSpecies.map((species) => t(`common:speciesPlural.${species}`)).join(', '),
          })}
        />
      )}
    </>
  );
}
