import { buildPage } from './apiStub';
export const FARMER_ID = '00000000-0000-4000-8000-000000000001';
export const VET_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildListedVet(fields = {}) {
  return {
    profileId: VET_ID,
    name: 'Dilshod Yusupov',
    region: 'UZ-SA',
    clinic: 'Zarafshon Vet',
    address: null,
    phone: '+998902220001',
    lat: 39.6745,
    lon: 66.9692,
    verified: true,
    emergencyAvailable: false,
    emergencyUntil: null,
    ...fields,
  };
}

export function buildVetRow(fields = {}) {
  const { profileId, verified, emergencyAvailable, ...details } = buildListedVet();
  return { id: profileId, searchText: '', ...details, ...fields };
}

export function buildVetPage(items, fields = {}) {
  return buildPage(items, { removedIds: [], nextSince: '2027-01-11T04:59:00Z', ...fields });
}

/** A one-hour slot on 12 January, at `hour` in Tashkent. */
export function buildSlot(hour, fields = {}) {
  return {
    id: `slot-${hour}`,
    vetId: VET_ID,
    start: `2027-01-12T${hour}:00:00+05:00`,
    end: `2027-01-12T${hour + 1}:00:00+05:00`,
    taken: false,
    isBlocked: false,
    ...fields,
  };
}

export function buildBooking(fields = {}) {
  const { id: slotId, start, end } = buildSlot(10);
  return {
    id: 'booking-1',
    slotId,
    start,
    end,
    status: 'confirmed',
    expiresAt: '2027-01-19T06:00:00Z',
    cancellationCause: null,
    note: null,
    reason: 'Yoʻtal',
    place: 'clinic',
    address: null,
    vetId: VET_ID,
    vetName: 'Dilshod Yusupov',
    vetPhone: '+998902220001',
    clinic: 'Zarafshon Vet',
    clinicAddress: null,
    farmerId: FARMER_ID,
    farmerName: 'Aziz Karimov',
    farmerPhone: '+998901234567',
    animalId: null,
    animal: null,
    ...fields,
  };
}

export function buildOwnVetProfile(fields = {}) {
  const { profileId, clinic, address, phone, lat, lon, emergencyUntil } = buildListedVet();
  const review = { status: 'verified', statusReason: null, submittedAt: '2027-01-01T05:00:00Z' };
  const details = { profileId, clinic, address, phone, lat, lon, emergencyUntil };
  return { ...details, ...review, licenceNumber: 'VET-4101', ...fields };
}

export function buildSharedAnimal() {
  return {
    id: 'cow',
    tag: '0042',
    species: 'cattle',
    sex: 'female',
    birthDate: null,
    photoId: null,
  };
}
