const FAR_ABOVE_RATIO = 1.5;
const SCALES = [
  { scale: 'billions', size: 1_000_000_000 },
  { scale: 'millions', size: 1_000_000 },
  { scale: 'thousands', size: 1000 },
  { scale: 'ones', size: 1 },
] as const;

export interface AmountPart {
  scale: (typeof SCALES)[number]['scale'];
  count: number;
}

/** 5,100,000 is 5 millions and 100 thousands. */
export function splitAmount(amountUzs: number): AmountPart[] {
  return SCALES.map(({ scale, size }, index) => {
    const count = Math.floor(amountUzs / size);
    return { scale, count: index === 0 ? count : count % 1000 };
  }).filter(({ count }) => count > 0);
}

/** Whether the amount is likelier a typing error than a bid. */
export function isFarAbove(amountUzs: number, minimumBidUzs: number): boolean {
  return amountUzs > minimumBidUzs * FAR_ABOVE_RATIO;
}
