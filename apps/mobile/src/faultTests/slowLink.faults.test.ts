import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import axios from 'axios';

import { createNetworkLink } from '../../../../dev/harness/networkLink';
import { createSubject } from '../sync/testing/testPhone';
import { IS_FULL_RUN, setUpServer, TEST_TIMEOUT_MS } from './testing/faultRun';
import { setUpUsers } from './testing/users';
import { waitUntil } from './testing/waitUntil';

const SLOW_LINK = { bitsPerSecond: 50_000, latencyMs: 2000 };
/** In the full run a batch of 1,000 takes about twice the 15 s timeout, and a photo a minute. */
const ANIMAL_COUNT = IS_FULL_RUN ? 3000 : 50;
const PHOTO_BYTES = IS_FULL_RUN ? 400_000 : 10_000;

const getServer = setUpServer();
const startUser = setUpUsers(getServer);
const links = [];

jest.setTimeout(TEST_TIMEOUT_MS);
// As on a phone, the timeout then covers the whole call. Node's adapter times only inactivity.
axios.defaults.adapter = 'fetch';

afterEach(() => Promise.all(links.splice(0).map((link) => link.close())));

/** Starts the app again behind a slow link, with the engine's own retries running. */
async function moveToSlowLink(phone) {
  const link = await createNetworkLink(getServer().url, SLOW_LINK);
  links.push(link);
  phone.device.services.apiUrl = link.url;
  await phone.restart();
  phone.device.setOnline(true);
  phone.account.engine.start(phone.device.services.network);
}

function addHerd(phone) {
  const rows = Array.from({ length: ANIMAL_COUNT }, (_, index) => ({
    tag: String(index),
    species: 'cattle',
    sex: 'female',
    // Random text does not compress.
    notes: randomBytes(120).toString('base64'),
  }));
  return phone.write((writer) => writer.createMany('animal', rows));
}

/** A decoder ignores the bytes after a JPEG's end. */
async function addLargePhoto(phone) {
  const photoId = await phone.addPhoto();
  const path = fileURLToPath(await phone.account.photoQueue.getLocalUri(photoId));
  await writeFile(path, Buffer.concat([await readFile(path), randomBytes(PHOTO_BYTES)]));
  await phone.addAnimal({ photoId });
  return photoId;
}

async function isSynced(phone) {
  const { pendingCount, pendingPhotoCount, lastSyncedAt } = await phone.getCounts();
  return pendingCount + pendingPhotoCount === 0 && lastSyncedAt !== null;
}

// The three transfers run side by side, each on its own link, because they only wait.
test('a first push, a restore and a photo get through 50 kbit/s with 2 s latency', async () => {
  const subjects = [createSubject(), createSubject(), createSubject()];
  const slowPhones = await Promise.all(subjects.map((subject) => startUser(subject)));
  const fastPhones = await Promise.all(subjects.map((subject) => startUser(subject)));
  const [pushingPhone, , photoPhone] = slowPhones;
  await addHerd(pushingPhone);
  await addHerd(fastPhones[1]);
  await fastPhones[1].sync();
  const photoId = await addLargePhoto(photoPhone);

  await Promise.all(
    slowPhones.map(async (phone) => {
      await moveToSlowLink(phone);
      await waitUntil(() => isSynced(phone), TEST_TIMEOUT_MS / 2);
    }),
  );

  for (const [index, fastPhone] of fastPhones.entries()) {
    await fastPhone.sync();
    const animals = await slowPhones[index].listAnimals();
    expect(animals).toHaveLength(slowPhones[index] === photoPhone ? 1 : ANIMAL_COUNT);
    expect(await fastPhone.listAnimals()).toEqual(animals);
  }
  expect(await fastPhones[2].getPhotoStatus(photoId)).toBe(200);
});
