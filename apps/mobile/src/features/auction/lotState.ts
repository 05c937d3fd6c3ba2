import type { LotState, LotSummary } from '@yaylov/api-client';

/** What a lot means to the user who looks at it. */
export type Standing =
  | 'watching'
  | 'selling'
  | 'leading'
  | 'outbid'
  | 'won'
  | 'buyerFound'
  | 'lost'
  | 'ended'
  | 'bought'
  | 'sold'
  | 'unsold';

/** Responses and events race, so only the version decides which state is newer. */
export function applyNewerState<Lot extends LotState>(
  lot: Lot,
  state: LotState | null | undefined,
): Lot {
  return state && state.version > lot.version ? { ...lot, ...state } : lot;
}

export function isLotOpen({ status }: LotState): boolean {
  return status === 'live' || status === 'ended';
}

/** A vet, a shop or a lot's seller leads under an alias, because their profile id is public. */
export function isLeader(lot: LotSummary, profileId: string): boolean {
  return lot.leaderId === profileId || lot.leaderId === lot.myAlias;
}

export function getStanding(lot: LotSummary, profileId: string): Standing {
  const { status } = lot;
  if (status === 'unsold') return 'unsold';
  if (lot.sellerId === profileId) {
    return ({ live: 'selling', ended: 'buyerFound', sold: 'sold' } as const)[status];
  }
  if (isLeader(lot, profileId)) {
    return ({ live: 'leading', ended: 'won', sold: 'bought' } as const)[status];
  }
  if (status === 'live') return lot.hasMyBid ? 'outbid' : 'watching';
  return lot.hasMyBid ? 'lost' : 'ended';
}

/** The time that the user counts down to: the end of bidding, then their own confirmation. */
export function getDeadline(lot: LotSummary, standing: Standing): string | null {
  if (lot.status === 'live') return lot.endsAt;
  return standing === 'won' || standing === 'buyerFound' ? lot.confirmBy : null;
}
