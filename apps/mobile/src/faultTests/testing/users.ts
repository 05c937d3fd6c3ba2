import { randomUUID } from 'node:crypto';

import { createLot } from '@yaylov/api-client';

import type { ApiServer } from '../../../../../dev/harness/apiServer';
import type { ApiConnection } from '../../api';
import { SocketClient } from '../../realtime/socketClient';
import type { SocketConstructor } from '../../services/types';
import { setUpPhoneFactory } from '../../sync/testing/setUpPhones';
import { createSubject, type TestPhone } from '../../sync/testing/testPhone';

export const PHONE_NUMBER = '+998901234567';
export const START_PRICE_UZS = 1_000_000;
export const STEP_UZS = 10_000;

const LOT_DURATION_MS = 24 * 60 * 60 * 1000;

/** Returns a function that starts a phone of a new account, with a complete profile. */
export function setUpUsers(getServer: () => ApiServer): (subject?: string) => Promise<TestPhone> {
  const startPhone = setUpPhoneFactory();
  return async (subject = createSubject()) => {
    const phone = await startPhone(subject, getServer());
    await phone.manager
      .getSession()
      .updateProfile({ name: 'Aziz', phone: PHONE_NUMBER, region: 'UZ-SA' });
    return phone;
  };
}

export function getConnection(phone: TestPhone): ApiConnection {
  return phone.manager.getSession().connection;
}

export async function openLot(seller: TestPhone): Promise<string> {
  const animalId = await seller.addAnimal();
  await seller.sync();
  const endsAt = new Date(Date.now() + LOT_DURATION_MS).toISOString();
  const terms = { startPriceUzs: START_PRICE_UZS, stepUzs: STEP_UZS, endsAt };
  const body = { id: randomUUID(), animalId, ...terms };
  return (await createLot({ ...getConnection(seller), body })).data.id;
}

/** The app's socket client on a real WebSocket, which bypasses the phone's HTTP proxy. */
export function createSocketClient(
  phone: TestPhone,
  socketConstructor: typeof WebSocket = WebSocket,
): SocketClient {
  return new SocketClient({
    apiUrl: phone.proxy.serverUrl,
    WebSocket: socketConstructor as unknown as SocketConstructor,
    tokens: phone.manager.getSession(),
  });
}
