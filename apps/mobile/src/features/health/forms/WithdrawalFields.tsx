import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox, Column, FieldFrame, NumberField, useField } from '../../../components';
import { type Course, getWithdrawalEndDate } from '../../../database';
import { useFormat } from '../../../i18n';
import type { CalendarDate } from '../../../text';
import type { Product } from '../withdrawal/rules';
import { withdrawalSchema, type WithdrawalValues } from './withdrawalSchema';

function PeriodField({ product, course }: { product: Product; course: Course | null }) {
  const { t } = useTranslation('health');
  const format = useFormat();
  const { control, setValue } = useFormContext<WithdrawalValues>();
  const name = `${product}Withdrawal` as const;
  const prohibition = useField(control, `${name}.isProhibited`);
  const period = withdrawalSchema.shape[name].safeParse(useWatch({ control, name })).data;
  const label = t(`withdrawal.field.${product}`);

  function getHint() {
    if (period?.days == null) return t('withdrawal.unknownHint');
    if (!course) return undefined;
    const endDate = getWithdrawalEndDate(course, period.days);
    return endDate
      ? t(`withdrawal.until.${product}`, { date: format.date(endDate) })
      : t('withdrawal.none');
  }

  function setProhibited(isProhibited: boolean) {
    setValue(`${name}.days`, '', { shouldValidate: true });
    prohibition.setValue(isProhibited);
  }

  const checkbox = (
    <Checkbox
      label={t(`withdrawal.prohibition.${product}`)}
      isChecked={prohibition.value === true}
      onChange={setProhibited}
    />
  );
  if (prohibition.value === true) return <FieldFrame label={label}>{checkbox}</FieldFrame>;
  return (
    <Column>
      <NumberField
        control={control}
        name={`${name}.days`}
        label={label}
        unit={t('units.days')}
        hint={getHint()}
      />
      {checkbox}
    </Column>
  );
}

interface WithdrawalFieldsProps {
  products: Product[];
  firstDoseDate: CalendarDate | null;
}

/** Needs a `FormProvider` whose values include `WithdrawalValues`. */
export function WithdrawalFields({ products, firstDoseDate }: WithdrawalFieldsProps): ReactNode {
  const { t } = useTranslation('health');
  const { control } = useFormContext<WithdrawalValues>();
  const courseText = useWatch({ control, name: 'courseDayCount' });
  const courseDayCount = withdrawalSchema.shape.courseDayCount.safeParse(courseText).data;
  const course = firstDoseDate && courseDayCount ? { date: firstDoseDate, courseDayCount } : null;

  return (
    <>
      <NumberField
        isInteger
        control={control}
        name="courseDayCount"
        label={t('record.course')}
        unit={t('units.days')}
        hint={t('record.courseHint')}
      />
      {products.map((product) => (
        <PeriodField key={product} product={product} course={course} />
      ))}
    </>
  );
}
