import type { Sex } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import type { CalendarDate } from '../../../text';
import {
  getApplicableProducts,
  getWithdrawalEndDate,
  type Product,
  PRODUCT_ICONS,
} from '../../health';
import type { TreatmentPlan } from '../useTreatmentPlan';

interface Course extends Pick<TreatmentPlan, 'dosage' | 'courseDayCount'> {
  /** The day of the first dose. Defaults to today. */
  date?: CalendarDate;
}

function ProductNotice({ plan, product }: { plan: Course; product: Product }): ReactNode {
  const { t } = useTranslation(['doseCalculator', 'health', 'common']);
  const format = useFormat();
  const today = useToday();
  const { status, days } = plan.dosage[`${product}Withdrawal`];
  const name = t(`health:product.${product}`);

  if (status === 'prohibited') {
    return (
      <Notice
        tone="danger"
        icon={PRODUCT_ICONS[product]}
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
      icon={PRODUCT_ICONS[product]}
      title={t('withdrawal.periodTitle', { name, period })}
      message={t(`health:withdrawal.until.${product}`, { date: format.date(endDate) })}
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
