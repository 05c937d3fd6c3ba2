import { useTranslation } from 'react-i18next';

import type { WithdrawalPeriod } from '../../database';
import { useFormat, useToday } from '../../i18n';
import { type CalendarDate, countDaysBetween } from '../../text';
import { getAnimalTitle, joinDetails } from '../farm';
import { useMedicationsById, useVaccineTemplates } from '../reference';
import type { Cohort } from './cohorts';
import type { TimelineRecord, TimelineVaccination } from './records/timeline';
import {
  listRestrictions,
  PRODUCTS,
  type Withdrawal,
  type WithdrawalPeriods,
} from './withdrawal/rules';

/** Small doses keep their digits: 0,04 ml must not read as 0. */
const DOSE_FRACTION_DIGITS = 4;

type MedicineName = Pick<TimelineRecord, 'medicationId' | 'medicationName'>;

export interface HealthText {
  /** The reference's name in the current language, or else the stored one. */
  getMedicationName: (record: MedicineName) => string | null;
  getVaccineName: (dose: Pick<TimelineVaccination, 'templateId' | 'vaccine'>) => string;
  getDoseText: (doseMl: number | null | undefined) => string | null;
  /** `0042 · Targʻil`, `Qoʻylar` or the group's name. */
  getCohortName: (cohort: Cohort) => string;
  /** `16 bosh`, or null for one head. */
  getHeadCount: (headCount: number) => string | null;
  /** `Ertaga` or `1 kun kechikdi`. */
  getDueText: (dueDate: CalendarDate) => string;
  /** One line a product: `Sut 18-yanvargacha`. `isStandalone` is for text without a heading. */
  getWithdrawalText: (withdrawal: Withdrawal, options?: { isStandalone?: boolean }) => string;
  /** `7 kun`, `taqiqlangan` or `nomaʼlum`. */
  getPeriodText: (period: WithdrawalPeriod) => string;
  /** `Sut: 7 kun · Goʻsht: 28 kun` */
  getPeriodsText: (periods: WithdrawalPeriods) => string;
}

export function useHealthText(): HealthText {
  const { t } = useTranslation(['health', 'common']);
  const format = useFormat();
  const today = useToday();
  const medications = useMedicationsById().data;
  const templates = useVaccineTemplates().data;

  const getPeriodText = ({ status, days }: WithdrawalPeriod) =>
    status === 'period' && days != null
      ? t('withdrawal.days', { days: format.number(days) })
      : t(status === 'prohibited' ? 'withdrawal.prohibited' : 'withdrawal.unknown');

  return {
    getMedicationName({ medicationId, medicationName }) {
      const medication = medications?.get(medicationId ?? '');
      return medication ? format.localized(medication, 'name') : (medicationName ?? null);
    },
    getVaccineName({ templateId, vaccine }) {
      const template = templates?.find(({ id }) => id === templateId);
      return template ? format.localized(template, 'name') : vaccine;
    },
    getDoseText: (doseMl) => (doseMl ? format.quantity(doseMl, 'ml', DOSE_FRACTION_DIGITS) : null),
    getCohortName: (cohort) =>
      cohort.animalCount === 1
        ? getAnimalTitle(cohort)
        : (cohort.groupName ?? t(`common:speciesPlural.${cohort.species}`)),
    getHeadCount: (count) => (count === 1 ? null : t('common:counts.head', { count })),
    getDueText: (dueDate) =>
      dueDate < today
        ? t('vaccination.overdueBy', { count: countDaysBetween(dueDate, today) })
        : format.relativeDate(dueDate),
    getWithdrawalText: (withdrawal, { isStandalone = false } = {}) =>
      listRestrictions(withdrawal)
        .map(([product, { status, endDate }]) => {
          const date = endDate ? format.date(endDate) : '';
          return isStandalone && endDate
            ? t(`withdrawal.ban.${product}`, { date })
            : t(`withdrawal.restriction.${status}`, { product: t(`product.${product}`), date });
        })
        .join('\n'),
    getPeriodText,
    getPeriodsText: (periods) =>
      joinDetails(
        PRODUCTS.map((product) => {
          const period = periods[`${product}Withdrawal`];
          return period && `${t(`product.${product}`)}: ${getPeriodText(period)}`;
        }),
      ),
  };
}
