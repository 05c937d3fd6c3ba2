import { execFileSync } from 'node:child_process';

import { startApiServer } from '../../../../../dev/harness/apiServer';
import { ROOT_DIRECTORY } from '../../../../../dev/harness/prerequisites';
import { referenceState } from '../../database';
import { setUpPhoneFactory } from '../testing/setUpPhones';
import { createSubject, syncInOrder } from '../testing/testPhone';

const startPhone = setUpPhoneFactory();
const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));

async function startServer(options) {
  const server = await startApiServer(options);
  servers.push(server);
  return server;
}

/** Starts a server on a copy of the current data of `server`, as a restore from backup does. */
async function startRestoredServer(server) {
  await server.kill();
  const restoredServer = await startServer({ template: server.data });
  await server.restart();
  execFileSync('poetry', ['-C', 'server', 'run', 'yaylov', 'rotate-sync-epoch'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: restoredServer.databaseUrl },
  });
  return restoredServer;
}

test('uploads again what the server lost in a restore from an older backup', async () => {
  const subject = createSubject();
  const server = await startServer();
  const phone = await startPhone(subject, server);
  const editedId = await phone.addAnimal({ tag: '1', name: 'Cleared after the backup' });
  await phone.sync();
  const restoredServer = await startRestoredServer(server);
  const photoId = await phone.addPhoto();
  const motherId = await phone.addAnimal({ tag: '2', photoId });
  await phone.editAnimal(editedId, { name: null, motherId });
  await phone.sync();
  await phone.editAnimal(motherId, { name: 'Unsent' });

  phone.proxy.serverUrl = restoredServer.url;
  const newPhone = await startPhone(subject, restoredServer);
  await syncInOrder(phone, newPhone);

  expect(await newPhone.listAnimals()).toMatchObject([
    { tag: '1', name: null, motherId },
    { tag: '2', name: 'Unsent', photoId },
  ]);
  expect(await newPhone.getPhotoStatus(photoId)).toBe(200);
});

test('keeps the records of an account that was created after the backup', async () => {
  const subject = createSubject();
  const server = await startServer();
  const restoredServer = await startRestoredServer(server);
  const phone = await startPhone(subject, server);
  await phone.addAnimal({ tag: '1' });
  await phone.sync();

  phone.proxy.serverUrl = restoredServer.url;
  await expect(phone.sync()).rejects.toThrow();
  await phone.manager.eraseDeletedAccounts();
  await phone.signIn(subject);
  const newPhone = await startPhone(subject, restoredServer);
  await syncInOrder(phone, newPhone);

  expect(await newPhone.listAnimals()).toMatchObject([{ tag: '1' }]);
});

describe('after a restore of a synced account', () => {
  let phone;
  let restoredServer;

  beforeEach(async () => {
    const server = await startServer();
    phone = await startPhone(createSubject(), server);
    await phone.sync();
    restoredServer = await startRestoredServer(server);
  });

  test('uploads the other photos when one is no longer on disk', async () => {
    const [lostId, keptId] = [await phone.addPhoto(), await phone.addPhoto()];
    await phone.addAnimal({ photoId: lostId });
    await phone.addAnimal({ photoId: keptId });
    await phone.sync();
    await phone.device.services.fileStorage.deleteFile(`photos/${phone.account.id}/${lostId}.jpg`);

    phone.proxy.serverUrl = restoredServer.url;
    await phone.sync();

    expect(await phone.getPhotoStatus(keptId)).toBe(200);
    expect(await phone.getCounts()).toMatchObject({ pendingPhotoCount: 0 });
  });

  test('forgets the reference cursor, so that the next refresh is a full one', async () => {
    const { db } = phone.account.store;
    await db.insert(referenceState).values({ id: 1, nextSince: '2027-01-11T05:00:00Z' });

    phone.proxy.serverUrl = restoredServer.url;
    await phone.sync();

    expect(await db.select().from(referenceState)).toEqual([]);
  });
});
