import axios from 'axios';

import { startApiServer } from '../../../../../dev/harness/apiServer';
import { toCalendarDate } from '../../text';
import { setUpPhoneFactory } from '../testing/setUpPhones';
import { createSubject, syncInOrder } from '../testing/testPhone';

const DAY_SECONDS = 24 * 60 * 60;

const startPhone = setUpPhoneFactory();
let server;

beforeAll(async () => {
  server = await startApiServer({ environment: { REFRESH_TOKEN_LIFETIME_DAYS: '1' } });
});

afterAll(() => server.stop());

async function advanceServerClock(advanceSeconds) {
  const { data } = await axios.post(`${server.url}/dev/clock`, { advanceSeconds });
  return new Date(data.now);
}

test('accepts a birth date of today at 02:00 on 1 January in Tashkent', async () => {
  const serverNow = await advanceServerClock(0);
  const year = serverNow.getFullYear() + 1;
  const newYearNight = new Date(`${year}-01-01T02:00:00+05:00`);
  await advanceServerClock((newYearNight - serverNow) / 1000);
  const subject = createSubject();
  const first = await startPhone(subject, server);
  const second = await startPhone(subject, server);
  first.device.setTime(newYearNight.getTime());

  const id = await first.addAnimal({ birthDate: toCalendarDate(first.account.clock.now()) });
  await syncInOrder(first, second);

  expect(await second.getAnimal(id)).toMatchObject({ birthDate: `${year}-01-01` });
});

describe('when the refresh token expires with 20 unsent changes', () => {
  let subject;
  let phone;

  async function countAnimalsOnServer(ownerSubject) {
    const otherPhone = await startPhone(ownerSubject, server);
    await otherPhone.sync();
    return (await otherPhone.listAnimals()).length;
  }

  beforeEach(async () => {
    subject = createSubject();
    phone = await startPhone(subject, server);
    await phone.addAnimals(20);
    await advanceServerClock(2 * DAY_SECONDS);
    await expect(phone.sync()).rejects.toThrow('401');
  });

  test('signs the user out', () => {
    expect(phone.manager.getState()).toMatchObject({
      status: 'signedOut',
      signOutCause: { type: 'expired' },
    });
  });

  test('uploads them after the same account signs in again', async () => {
    await phone.signIn(subject);

    await phone.sync();

    expect(await countAnimalsOnServer(subject)).toBe(20);
  });

  test('never uploads them under another account', async () => {
    const otherSubject = createSubject();
    await phone.signIn(otherSubject);

    await phone.sync();

    expect(await countAnimalsOnServer(otherSubject)).toBe(0);
  });
});
