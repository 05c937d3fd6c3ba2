import type { Sex } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Notice } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import type { CalendarDate } from '../../../text';
import { getApplicableProducts, getWithdrawalEndDate, type Product } from '../../health';
import type { TreatmentPlan } from '../useTreatmentPlan';

const ICONS: Record<Product, IconName> = {
  milk: 'cup-off-outline',
  egg: 'egg-off-outline',
  meat: 'food-drumstick-off-outline',
};

interface Course extends Pick<TreatmentPlan, 'dosage' | 'courseDayCount'> {
  /** The day of the first dose. Defaults to today. */
  date?: CalendarDate;
}

function ProductNotice({ plan, product }: { plan: Course; product: Product }): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'reference', 'common']);
  const format = useFormat();
  const today = useToday();
  const { status, days } = plan.dosage[`${product}Withdrawal`];
  const name = t(`reference:withdrawal.${product}`);

  if (status === 'prohibited') {
    return (
      <Notice
        tone="danger"
        icon={ICONS[product]}
        title={t('withdrawal.prohibitedTitle', { name })}
        message={t(`withdrawal.prohibited.${product}`)}
      />
    );
  }
  if (days == null) {
    return (
      <Notice
        tone="warning"
        icon="help-circle-outline"
        title={t('withdrawal.unknownTitle', { name })}
        message={t('withdrawal.unknown')}
      />
    );
  }
  const endDate = getWithdrawalEndDate({ date: today, ...plan }, days);
  if (endDate === null) {
    return <Notice tone="success" title={t('withdrawal.noneTitle', { name })} />;
  }
  const period = t('common:counts.days', { count: Math.ceil(days) });
  return (
    <Notice
      tone="warning"
      icon={ICONS[product]}
      title={t('withdrawal.periodTitle', { name, period })}
      message={t(`withdrawal.until.${product}`, { date: format.date(endDate) })}
    />
  );
}

interface WithdrawalProps {
  plan: Course;
  sex?: Sex;
}

function renderNotices({ plan, sex }: WithdrawalProps, isProhibited: boolean): ReactNode {
  const { dosage } = plan;
  return getApplicableProducts({ species: dosage.species, sex })
    .filter((product) => (dosage[`${product}Withdrawal`].status === 'prohibited') === isProhibited)
    .map((product) => <ProductNotice key={product} plan={plan} product={product} />);
}

/** Shown above the dose, so that a small screen cannot show the dose without them. */
export function ProhibitionNotices(props: WithdrawalProps): ReactNode {
  return renderNotices(props, true);
}

/** The waiting periods that recording `plan` would start. */
export function WithdrawalPreview(props: WithdrawalProps): ReactNode {
  return renderNotices(props, false);
}
