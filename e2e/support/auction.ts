import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';

import { createApiUser } from './apiUser';
import type { Device } from './Device';

/** Moves the server's clock, runs its jobs and returns its time. */
export async function advanceClock(serverUrl: string, advanceSeconds: number): Promise<number> {
  const { data } = await axios.post(`${serverUrl}/dev/clock`, { advanceSeconds }, { proxy: false });
  return Date.parse(data.now);
}

/** Lists a new Karakul ram of `subject` at 5,000,000 with a step of 100,000, and returns the lot's id. */
export async function createRamLot(
  serverUrl: string,
  subject: string,
  { durationSeconds = 600, tag = '9001' } = {},
): Promise<string> {
  const api = await createApiUser(serverUrl, subject);
  const now = await advanceClock(serverUrl, 0);
  const [id, animalId] = [randomUUID(), randomUUID()];
  const birthDate = `${new Date(now).getFullYear() - 3}-03-20`;
  const fields = { tag, species: 'sheep', sex: 'male', breed: 'Qorakoʻl', birthDate, weightKg: 82 };
  const updatedAt = new Date(now).toISOString();
  await api.post('/sync', {
    cursor: 0,
    changes: [{ entityType: 'animal', id: animalId, updatedAt, fields }],
  });
  const endsAt = new Date(now + durationSeconds * 1000).toISOString();
  await api.post('/lots', { id, animalId, startPriceUzs: 5_000_000, stepUzs: 100_000, endsAt });
  return id;
}

export async function postBid(api: AxiosInstance, lotId: string, amountUzs: number): Promise<void> {
  await api.post(`/lots/${lotId}/bids`, { id: randomUUID(), amountUzs });
}

/** Opens the first live lot of `breedKey`, a key of the catalogue's `farm:breeds`. */
export async function openLot(phone: Device, breedKey: string): Promise<void> {
  await phone.openTab('auction');
  await phone
    .getByRole('button', phone.t(`farm:breeds.${breedKey}`))
    .first()
    .click();
  await expect(phone.getByText(phone.t('auction:lot.about'))).toBeVisible();
}

export async function enterBid(phone: Device, amountText: string): Promise<void> {
  await phone.fillField(phone.t('auction:bid.amount'), amountText);
  await phone.pressButton(phone.t('auction:bid.place'));
}

export async function placeBid(phone: Device, amountText: string): Promise<void> {
  await enterBid(phone, amountText);
  await phone.pressButton(phone.t('auction:bid.confirm'));
}

export async function confirmHandover(phone: Device, party: 'buyer' | 'seller'): Promise<void> {
  await phone.pressButton(phone.t(`auction:deal.confirmAs.${party}`));
  await phone.pressButton(phone.t('auction:actions.confirm.label'));
}

/** Opens the lot form from the screen of farmer-1's treated cow, and fills in the start price. */
export async function startCowListing(phone: Device): Promise<void> {
  await phone.openTab('farm');
  await phone.pressButton(/0042/);
  await phone.getByRole('button', phone.t('tabs.auction'), true).click();
  await phone.fillField(phone.t('auction:lot.startPrice'), '12 000 000');
}

export async function expectStanding(phone: Device, standing: string): Promise<void> {
  const title = phone.t(`auction:standings.${standing}`);
  await expect(phone.page.getByRole('alert').filter({ hasText: title }).first()).toBeVisible();
}
