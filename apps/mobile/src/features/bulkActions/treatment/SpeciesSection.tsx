import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Input, ListCard, ListRow, Notice, SectionLabel, Text } from '../../../components';
import type { CalendarDate } from '../../../text';
import { CourseCard, ProhibitionNotices, WithdrawalPreview } from '../../doseCalculator';
import { joinDetails, sumHeadCounts } from '../../farm';
import { getCourseDayCount, useMedicationText } from '../../reference';
import { getRateLimits } from './planDoses';
import type { SpeciesChoice } from './useRegimens';

interface SpeciesSectionProps {
  choice: SpeciesChoice;
  date: CalendarDate;
}

/** Nothing is preselected among several: the indications can differ in dose severalfold. */
function DosageList({ choice }: Pick<SpeciesSectionProps, 'choice'>): ReactNode {
  const { t } = useTranslation('doseCalculator');
  const text = useMedicationText();
  const { dosages, selection } = choice;
  const hasAlternatives = dosages.length > 1;
  return (
    <>
      {!selection && <Text variant="caption">{t('prompts.indication')}</Text>}
      <ListCard>
        {dosages.map((dosage, index) => (
          <ListRow
            key={index}
            title={text.doseRate(dosage)}
            subtitle={joinDetails([text.indication(dosage), text.routes(dosage)])}
            role="radio"
            isSelected={hasAlternatives ? dosage === selection?.dosage : undefined}
            onPress={hasAlternatives ? () => choice.selectDosage(dosage) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}

function RegimenDetails({ choice, date }: SpeciesSectionProps): ReactNode {
  const { t } = useTranslation(['bulkActions', 'doseCalculator', 'common']);
  if (!choice.selection) return null;
  const { dosage, rate, courseDayCount } = choice.selection;
  const { min, max } = getRateLimits(dosage);
  const plan = { dosage, courseDayCount, date, adjust: choice.adjust };
  const sex = choice.animals.every((animal) => animal.sex === 'male') ? 'male' : undefined;
  return (
    <>
      <ProhibitionNotices plan={plan} sex={sex} />
      {max > min && (
        <Card>
          <Input
            label={t(dosage.dosePerKgMl === null ? 'treatment.ratePerHead' : 'treatment.ratePerKg')}
            unit={t('common:units.ml')}
            inputMode="decimal"
            selectTextOnFocus
            value={rate.text}
            onChangeText={(rateText) => choice.adjust({ rateText })}
            error={rate.error}
            hint={t('doseCalculator:volume.hint')}
          />
        </Card>
      )}
      {getCourseDayCount(dosage) > 1 && <CourseCard plan={plan} />}
      <WithdrawalPreview plan={plan} sex={sex} />
    </>
  );
}

/** One species' dosage, course and withdrawal periods. */
export function SpeciesSection({ choice, date }: SpeciesSectionProps): ReactNode {
  const { t } = useTranslation(['bulkActions', 'doseCalculator', 'common']);
  const headCount = sumHeadCounts(choice.animals);
  return (
    <>
      <SectionLabel
        title={joinDetails([
          t(`common:speciesPlural.${choice.species}`),
          t('common:counts.head', { count: headCount }),
        ])}
      />
      {choice.dosages.length === 0 ? (
        <Notice
          tone="danger"
          title={t('doseCalculator:unlisted.title')}
          message={t('treatment.unlistedMessage')}
        />
      ) : (
        <>
          <DosageList choice={choice} />
          <RegimenDetails choice={choice} date={date} />
        </>
      )}
    </>
  );
}
