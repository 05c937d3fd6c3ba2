export const SELLER = {
  profileId: 'seller-id',
  shopName: 'Baraka agro',
  phone: '+998901110003',
  region: 'UZ-SA',
  pickupAddress: 'Dahbed 12',
  isLicensed: false,
  licenceNumber: null,
  licenceStatus: 'none',
  licenceRejectionReason: null,
};

export function buildProduct(fields = {}) {
  return {
    id: 'hay',
    sellerId: SELLER.profileId,
    category: 'feed',
    title: 'Beda pichani',
    priceUzs: 45_000,
    unit: 'bale',
    stock: 10,
    region: 'UZ-SA',
    photoId: null,
    description: null,
    hasDelivery: true,
    deliveryTerms: null,
    active: true,
    status: 'listed',
    seller: SELLER,
    ...fields,
  };
}

export function buildOrder(fields = {}) {
  const createdAt = '2027-01-11T04:00:00Z';
  return {
    id: 'order',
    productId: 'hay',
    title: 'Beda pichani',
    category: 'feed',
    unit: 'bale',
    photoId: null,
    priceUzs: 45_000,
    qty: 2,
    totalUzs: 90_000,
    delivery: 'pickup',
    address: null,
    pickupAddress: SELLER.pickupAddress,
    status: 'placed',
    lastAction: 'place',
    declineReason: null,
    createdAt,
    responseDeadline: null,
    timeline: [{ status: 'placed', occurredAt: createdAt }],
    role: 'buyer',
    counterparty: { id: SELLER.profileId, name: SELLER.shopName, phone: SELLER.phone },
    availableActions: [],
    ...fields,
  };
}
