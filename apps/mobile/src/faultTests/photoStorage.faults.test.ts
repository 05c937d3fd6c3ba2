import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../../../dev/harness/prerequisites';
import { setUpServer, TEST_TIMEOUT_MS } from './testing/faultRun';
import { setUpUsers } from './testing/users';
import { waitUntil } from './testing/waitUntil';

const FULL_DISK_MARKER = join(tmpdir(), `yaylov-full-disk-${randomUUID()}`);
const MAX_PHOTO_COUNT = 2;
const HOUR_MS = 60 * 60 * 1000;

const getServer = setUpServer({
  PYTHONPATH: join(ROOT_DIRECTORY, 'dev/harness/fullDisk'),
  FULL_DISK_MARKER,
  MAX_PHOTOS_PER_ACCOUNT: String(MAX_PHOTO_COUNT),
});
const startUser = setUpUsers(getServer);

jest.setTimeout(TEST_TIMEOUT_MS);

const fillDisk = () => writeFile(FULL_DISK_MARKER, '');
const freeDisk = () => rm(FULL_DISK_MARKER, { force: true });

afterEach(freeDisk);

async function addAnimalWithPhoto(phone) {
  const photoId = await phone.addPhoto();
  await phone.addAnimal({ photoId });
  return photoId;
}

/** Returns a phone whose one photo the server has just refused for lack of disk space. */
async function startRefusedPhone() {
  const phone = await startUser();
  const photoId = await addAnimalWithPhoto(phone);
  await fillDisk();
  await expect(phone.sync()).rejects.toThrow('507');
  return { phone, photoId };
}

async function syncInBackground(phone) {
  await phone.addAnimal();
  phone.device.setOnline(true);
  phone.account.engine.start(phone.device.services.network);
  await waitUntil(async () => (await phone.getCounts()).pendingCount === 0);
}

test('a full disk holds up no record, and keeps the photo on the phone only', async () => {
  const { phone, photoId } = await startRefusedPhone();

  const serverFiles = await readdir(getServer().data.photoDirectory, { recursive: true });
  expect(serverFiles.filter((path) => path.includes(photoId) || path.endsWith('.tmp'))).toEqual([]);
  expect(await phone.getPhotoStatus(photoId)).toBe(404);
  expect(await phone.getCounts()).toMatchObject({ pendingCount: 0, pendingPhotoCount: 1 });
  expect(phone.account.engine.getActivity().storageRefusal).toBe('storage_full');
});

test('the photo arrives once the disk has space', async () => {
  const { phone, photoId } = await startRefusedPhone();
  await freeDisk();

  await phone.sync();

  expect(await phone.getPhotoStatus(photoId)).toBe(200);
  expect(await phone.getCounts()).toMatchObject({ pendingPhotoCount: 0, rejectedPhotoCount: 0 });
  expect(phone.account.engine.getActivity().storageRefusal).toBeNull();
});

test('a background sync does not spend data on a photo that was just refused', async () => {
  const { phone } = await startRefusedPhone();

  await syncInBackground(phone);
  await waitUntil(() => !phone.account.engine.getActivity().isSyncing);
  await waitUntil(() => !phone.account.engine.getActivity().isUploadingPhotos);

  expect(phone.proxy.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
});

test('a background sync uploads the refused photo an hour later', async () => {
  const { phone, photoId } = await startRefusedPhone();
  await freeDisk();
  phone.shiftClock(HOUR_MS);

  await syncInBackground(phone);
  await waitUntil(async () => (await phone.getCounts()).pendingPhotoCount === 0);

  expect(await phone.getPhotoStatus(photoId)).toBe(200);
});

test('a photo past the quota stays queued on the phone', async () => {
  const phone = await startUser();
  for (let photoIndex = 0; photoIndex < MAX_PHOTO_COUNT; photoIndex += 1) {
    await addAnimalWithPhoto(phone);
  }
  await phone.sync();
  const photoId = await addAnimalWithPhoto(phone);

  await expect(phone.sync()).rejects.toThrow('409');

  expect(await phone.account.photoQueue.getLocalUri(photoId)).not.toBeNull();
  expect(await phone.getCounts()).toMatchObject({ pendingCount: 0, pendingPhotoCount: 1 });
  expect(phone.account.engine.getActivity().storageRefusal).toBe('photo_quota_exceeded');
});
