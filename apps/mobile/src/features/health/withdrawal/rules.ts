import {
  type Animal,
  type HealthRecord,
  PROHIBITED_WITHDRAWAL_KEY,
  UNKNOWN_WITHDRAWAL_KEY,
  type WithdrawalPeriod,
} from '../../../database';
import type { CalendarDate } from '../../../text';

export const PRODUCTS = ['milk', 'egg', 'meat'] as const;
export type Product = (typeof PRODUCTS)[number];

export interface Restriction {
  status: WithdrawalPeriod['status'];
  /** The last restricted day. Set only when `status` is `period`. */
  endDate?: CalendarDate | null;
}

/** What may not be used from an animal. A product without a restriction is free. */
export type Withdrawal = Partial<Record<Product, Restriction | null>>;

export type WithdrawalPeriods = Pick<HealthRecord, `${Product}Withdrawal`>;

const UNKNOWN_PERIOD: WithdrawalPeriod = { status: 'unknown', days: null };

/** Without `sex`, returns every product of the species. */
export function getApplicableProducts({
  species,
  sex,
}: Pick<Animal, 'species'> & Partial<Pick<Animal, 'sex'>>): Product[] {
  if (sex === 'male') return ['meat'];
  return [species === 'poultry' ? 'egg' : 'milk', 'meat'];
}

/**
 * Returns the periods to store for a treated animal. A missing period is unknown, never zero.
 * The sex is ignored, so that correcting a mistyped sex cannot hide a milk withdrawal.
 */
export function getStoredPeriods(
  periods: Partial<WithdrawalPeriods>,
  species: Animal['species'],
): WithdrawalPeriods {
  const products = getApplicableProducts({ species });
  const getPeriod = (product: Product) =>
    products.includes(product) ? (periods[`${product}Withdrawal`] ?? UNKNOWN_PERIOD) : null;
  return {
    meatWithdrawal: getPeriod('meat'),
    milkWithdrawal: getPeriod('milk'),
    eggWithdrawal: getPeriod('egg'),
  };
}

/** The inverse of `getWithdrawalKey`. */
export function toRestriction(withdrawalKey: string): Restriction {
  if (withdrawalKey === PROHIBITED_WITHDRAWAL_KEY) return { status: 'prohibited', endDate: null };
  if (withdrawalKey === UNKNOWN_WITHDRAWAL_KEY) return { status: 'unknown', endDate: null };
  return { status: 'period', endDate: withdrawalKey };
}

export function listRestrictions(withdrawal: Withdrawal): [Product, Restriction][] {
  return PRODUCTS.flatMap((product) => {
    const restriction = withdrawal[product];
    return restriction ? [[product, restriction] satisfies [Product, Restriction]] : [];
  });
}
