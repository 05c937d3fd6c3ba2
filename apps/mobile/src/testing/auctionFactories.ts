import { OWN_ID } from './chatFactories';

export const LOT_ID = '00000000-0000-4000-8000-0000000000a1';
export const RIVAL_ID = '00000000-0000-4000-8000-0000000000a2';
export const STEP_UZS = 100_000;

/** A live lot that another bidder leads at 5,000,000, 47 seconds before its end. */
export function buildLotState(fields = {}) {
  const currentPriceUzs = fields.currentPriceUzs ?? 5_000_000;
  return {
    version: 2,
    status: 'live',
    currentPriceUzs,
    minimumBidUzs: currentPriceUzs + STEP_UZS,
    leaderId: RIVAL_ID,
    bidCount: 1,
    endsAt: '2027-01-11T05:00:47Z',
    isExtended: false,
    sellerConfirmed: false,
    buyerConfirmed: false,
    ...fields,
  };
}

export function buildLotEvent(fields = {}) {
  return { type: 'lot.updated', lotId: LOT_ID, ...buildLotState(fields) };
}

export function buildLot(fields = {}) {
  return {
    id: LOT_ID,
    sellerId: '00000000-0000-4000-8000-0000000000a3',
    animalId: '00000000-0000-4000-8000-0000000000a4',
    region: 'UZ-SA',
    startPriceUzs: 5_000_000,
    stepUzs: STEP_UZS,
    confirmBy: null,
    unsoldCause: null,
    hasMyBid: fields.leaderId === OWN_ID,
    myAlias: '00000000-0000-4000-8000-0000000000a5',
    animal: {
      tag: '7014',
      name: null,
      species: 'sheep',
      breed: 'Hisori',
      sex: 'male',
      birthDate: '2024-11-01',
      isBirthDateApproximate: false,
      weightKg: 96,
      weighedOn: '2027-01-05',
      isWeightEstimated: false,
      isFlock: false,
      headCount: 1,
      photoId: null,
    },
    description: null,
    seller: { name: 'Bahodir', phone: null, completedDealCount: 3, abandonedDealCount: 0 },
    history: { records: [], vaccinations: [], withdrawal: { meat: null, milk: null, egg: null } },
    bids: [],
    myMaxBidUzs: null,
    deal: null,
    ...buildLotState(fields),
  };
}
