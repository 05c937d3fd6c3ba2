import axios from 'axios';

import { startApiServer } from '../../../../dev/harness/apiServer';
import { setUpPhoneFactory } from '../sync/testing/setUpPhones';
import { createSubject, syncInOrder } from '../sync/testing/testPhone';

const GRACE_PERIOD_SECONDS = 14 * 24 * 60 * 60;

const startPhone = setUpPhoneFactory();
let server;
let subject;
let first;
let second;

beforeAll(async () => {
  server = await startApiServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  subject = createSubject();
  first = await startPhone(subject, server);
  second = await startPhone(subject, server);
  await first.addAnimal({ tag: 'sent' });
  await syncInOrder(first, second);
});

function completeDeletion() {
  return axios.post(`${server.url}/dev/clock`, { advanceSeconds: GRACE_PERIOD_SECONDS });
}

async function listTags(phone) {
  return (await phone.listAnimals()).map(({ tag }) => tag);
}

async function countTables(phone, accountId) {
  const connection = await phone.device.services.sqlDriver.openDatabase(`account-${accountId}.db`);
  const [[tableCount]] = await connection.query('select count(*) from sqlite_master', []);
  await connection.close();
  return tableCount;
}

function getPhotoUri(phone, photoId) {
  return phone.account.photoQueue.getLocalUri(photoId);
}

test('erases the database and photos of the phone that requests the deletion', async () => {
  const photoId = await first.addPhoto();

  await first.manager.requestDeletion();

  expect(await countTables(first, first.account.id)).toBe(0);
  expect(await getPhotoUri(first, photoId)).toBeNull();
});

test('keeps the phone as it was when the request fails', async () => {
  await first.proxy.close();

  await expect(first.manager.requestDeletion()).rejects.toThrow();

  expect(first.manager.getState().status).toBe('signedIn');
  expect(await listTags(first)).toEqual(['sent']);
});

test("sends a second phone's unsent records after the deletion is cancelled", async () => {
  await second.addAnimal({ tag: 'unsent' });
  await first.manager.requestDeletion();
  await expect(second.sync()).rejects.toThrow();
  await second.manager.eraseDeletedAccounts();

  await first.signIn(subject);
  await first.manager.getSession().cancelDeletion();
  await second.signIn(subject);
  await syncInOrder(second, first);

  expect(await listTags(first)).toEqual(['sent', 'unsent']);
});

test("never uploads a second phone's old records into the new account", async () => {
  await second.addAnimal({ tag: 'unsent' });
  await first.manager.requestDeletion();
  await completeDeletion();

  await second.signIn(subject);
  await first.signIn(subject);
  await syncInOrder(second, first);

  expect(await listTags(first)).toEqual([]);
  expect(await listTags(second)).toEqual([]);
});

test('erases a second phone after the deletion, without a sign-in', async () => {
  const photoId = await second.addPhoto();
  await first.manager.requestDeletion();
  await completeDeletion();
  await expect(second.sync()).rejects.toThrow();

  await second.manager.eraseDeletedAccounts();

  expect(await countTables(second, second.account.id)).toBe(0);
  expect(await getPhotoUri(second, photoId)).toBeNull();
});

test('erases the old database of a phone that is signed in to the new account', async () => {
  const oldAccountId = second.account.id;
  await first.manager.requestDeletion();
  await completeDeletion();
  await second.signIn(subject);
  await second.addAnimal({ tag: 'new' });

  await second.manager.eraseDeletedAccounts();

  expect(await countTables(second, oldAccountId)).toBe(0);
  expect(await listTags(second)).toEqual(['new']);
});
