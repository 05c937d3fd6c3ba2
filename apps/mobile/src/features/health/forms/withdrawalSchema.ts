import { z } from 'zod';

import type { WithdrawalPeriod } from '../../../database';
import { fieldSchemas } from '../../../i18n';
import { toInputText } from '../../../text';
import type { WithdrawalPeriods } from '../withdrawal/rules';

const MAX_COURSE_DAY_COUNT = 365;
const MAX_WITHDRAWAL_DAYS = 3650;

/** Blank days mean unknown, never zero. */
const periodSchema = z
  .object({
    days: fieldSchemas.optionalDecimal({ min: 0, max: MAX_WITHDRAWAL_DAYS }),
    isProhibited: z.boolean(),
  })
  .transform(({ days, isProhibited }): WithdrawalPeriod => {
    if (isProhibited) return { status: 'prohibited', days: null };
    return { status: days === null ? 'unknown' : 'period', days };
  });

export const withdrawalSchema = z.object({
  courseDayCount: fieldSchemas.integer({ min: 1, max: MAX_COURSE_DAY_COUNT }),
  meatWithdrawal: periodSchema,
  milkWithdrawal: periodSchema,
  eggWithdrawal: periodSchema,
});

export type WithdrawalValues = z.input<typeof withdrawalSchema>;

function getPeriodValues(period: WithdrawalPeriod | null | undefined) {
  return { days: toInputText(period?.days), isProhibited: period?.status === 'prohibited' };
}

export function getWithdrawalValues(
  source: Partial<WithdrawalPeriods & { courseDayCount: number }> = {},
): WithdrawalValues {
  return {
    courseDayCount: toInputText(source.courseDayCount ?? 1),
    meatWithdrawal: getPeriodValues(source.meatWithdrawal),
    milkWithdrawal: getPeriodValues(source.milkWithdrawal),
    eggWithdrawal: getPeriodValues(source.eggWithdrawal),
  };
}
