import { dropResponse, parseSyncRequest } from '../testing/faultProxy';
import { setUpTwoPhones } from '../testing/setUpPhones';
import { syncInOrder } from '../testing/testPhone';

const HOUR_MS = 60 * 60 * 1000;

const phones = setUpTwoPhones();

/** Restarts the app while its next request to `pathPrefix` is in flight. */
async function killDuringRequest(phone, pathPrefix, { isDelivered }) {
  const { promise: hasRestarted, resolve } = Promise.withResolvers();
  phone.proxy.interceptOnce(pathPrefix, async (_, forward) => {
    if (isDelivered) {
      await forward();
    }
    resolve(await phone.restart());
    return null;
  });
  await expect(phone.sync()).rejects.toThrow();
  await hasRestarted;
}

function waitUntilIdle({ engine }) {
  return new Promise((resolve) => {
    engine.subscribe(() => !engine.getActivity().isSyncing && resolve());
  });
}

test('stores one record when the response is lost and the push is repeated', async () => {
  const { first, second } = phones;
  await first.addAnimal({ tag: '0042' });
  first.proxy.interceptOnce('/sync', dropResponse);
  await expect(first.sync()).rejects.toThrow();

  await syncInOrder(first, second);

  expect(await second.listAnimals()).toMatchObject([{ tag: '0042' }]);
  expect(await first.getCounts()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

test('delivers everything after the server failed for an hour', async () => {
  const { first, second } = phones;
  const photoId = await first.addPhoto();
  await first.addAnimal({ photoId });
  first.proxy.interceptor = async () => ({ status: 500 });
  for (let elapsedMs = 0; elapsedMs <= HOUR_MS; elapsedMs += 60_000) {
    first.shiftClock(elapsedMs);
    await expect(first.sync()).rejects.toThrow();
  }

  first.proxy.interceptor = null;
  await syncInOrder(first, second);

  expect(await second.listAnimals()).toMatchObject([{ photoId }]);
  expect(await second.getPhotoStatus(photoId)).toBe(200);
});

describe.each([{ isDelivered: true }, { isDelivered: false }])('with %o', (fault) => {
  test('delivers every row after the app is killed mid-sync', async () => {
    const { first, second } = phones;
    await first.addAnimals(1200);
    await killDuringRequest(first, '/sync', fault);

    await syncInOrder(first, second);

    expect(await second.listAnimals()).toHaveLength(1200);
  });

  test('delivers the photo after the app is killed mid-upload', async () => {
    const { first, second } = phones;
    const photoId = await first.addPhoto();
    await first.addAnimal({ photoId });
    await killDuringRequest(first, '/photos', fault);

    await first.sync();

    expect(await second.getPhotoStatus(photoId)).toBe(200);
  });
});

test('delivers a compressed push whose Content-Encoding header Android removed', async () => {
  const { first, second } = phones;
  await first.addAnimal();
  first.proxy.interceptor = (request, forward) => {
    delete request.headers['content-encoding'];
    return forward();
  };

  await syncInOrder(first, second);

  expect(await second.listAnimals()).toHaveLength(1);
});

test('halves the batch after a timeout', async () => {
  const { first } = phones;
  await first.addAnimals(1000);
  const { defaults } = first.manager.getSession().connection.axios;
  const { timeout } = defaults;
  defaults.timeout = 1;
  first.proxy.interceptor = () => new Promise(() => undefined);
  await expect(first.sync()).rejects.toThrow('timeout');
  defaults.timeout = timeout;
  first.proxy.interceptor = null;

  await first.sync();

  expect(parseSyncRequest(first.proxy.requests.at(-1)).changes).toHaveLength(500);
});

test('syncs by itself when the connection returns', async () => {
  const { first, second } = phones;
  first.device.setOnline(false);
  first.account.engine.start(first.device.services.network);
  await first.addAnimal();

  first.device.setOnline(true);
  await waitUntilIdle(first.account);

  await second.sync();
  expect(await second.listAnimals()).toHaveLength(1);
});

test('syncs a row without waiting for its photo', async () => {
  const { first, second } = phones;
  await first.addAnimal({ photoId: await first.addPhoto() });
  first.proxy.interceptOnce('/photos', async () => ({ status: 500 }));

  await expect(first.sync()).rejects.toThrow();

  await second.sync();
  expect(await second.listAnimals()).toHaveLength(1);
  expect(await first.getCounts()).toMatchObject({ pendingPhotoCount: 1 });
});

test('uploads the next photo after the server refuses one', async () => {
  const { first } = phones;
  await first.addAnimal({ photoId: await first.addPhoto() });
  await first.addAnimal({ photoId: await first.addPhoto() });
  first.proxy.interceptOnce('/photos', async () => ({ status: 413 }));

  await first.sync();

  expect(await first.getCounts()).toMatchObject({ pendingPhotoCount: 0, rejectedPhotoCount: 1 });
});

test('uploads the other photos while one keeps failing', async () => {
  const { first } = phones;
  const failingId = await first.addPhoto();
  const otherId = await first.addPhoto();
  await first.addAnimal({ photoId: failingId });
  await first.addAnimal({ photoId: otherId });
  first.proxy.interceptor = async ({ path }, forward) =>
    path.endsWith(failingId) ? { status: 500 } : forward();

  await expect(first.sync()).rejects.toThrow();
  await expect(first.sync()).rejects.toThrow();

  expect(await first.getPhotoStatus(otherId)).toBe(200);
});

test('deletes the photo of an abandoned form after a week', async () => {
  const { first } = phones;
  const abandonedId = await first.addPhoto();
  const savedId = await first.addPhoto();
  await first.addAnimal({ photoId: savedId });

  first.shiftClock(8 * 24 * HOUR_MS);
  await first.restart();

  expect(await first.account.photoQueue.getLocalUri(abandonedId)).toBeNull();
  expect(await first.account.photoQueue.getLocalUri(savedId)).not.toBeNull();
});

test('does not upload the photo of a form that was never saved', async () => {
  const { first } = phones;
  const photoId = await first.addPhoto();

  await first.sync();

  expect(await first.getPhotoStatus(photoId)).toBe(404);
});
