// Usage: freezeStoredFormats VERSION. Saves a seeded server and a phone with unsent work as the
// fixtures that every later migration must open whole. Never run it again for a released VERSION.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { getReference } from '@yaylov/api-client';

import { refreshReference } from '../../apps/mobile/src/features/reference/cache';
import { TestPhone } from '../../apps/mobile/src/sync/testing/testPhone';
import { startApiServer } from './apiServer';
import { ROOT_DIRECTORY } from './prerequisites';

function prepareFixturePath(relativePath: string): string {
  const path = join(ROOT_DIRECTORY, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  rmSync(path, { force: true });
  return path;
}

async function savePhoneDatabase(serverUrl: string, path: string): Promise<void> {
  const phone = await TestPhone.start(serverUrl, 'farmer-1');
  await phone.addAnimal({ tag: 'synced', photoId: await phone.addPhoto() });
  await phone.addAnimal({ tag: '0042', name: 'rejected as a duplicate' });
  await phone.sync();
  const { connection: api } = phone.manager.getSession();
  await refreshReference(phone.account.store, async () => (await getReference(api)).data);
  await phone.addAnimal({ tag: 'unsent', photoId: await phone.addPhoto() });

  const { sqlDriver } = phone.device.services;
  const connection = await sqlDriver.openDatabase(`account-${phone.account.id}.db`);
  await connection.query('vacuum into ?', [path]);
  await connection.close();
  await phone.stop();
}

async function freezeStoredFormats(version: string | undefined): Promise<void> {
  if (!version) {
    throw new Error('Usage: npm run freeze:formats -- VERSION');
  }
  const phonePath = prepareFixturePath(`apps/mobile/src/database/testing/format-${version}.db`);
  const dumpPath = prepareFixturePath(`server/tests/stored_formats/format-${version}.dump`);
  const server = await startApiServer({ isSeeded: true });
  try {
    await savePhoneDatabase(server.url, phonePath);
    execFileSync('pg_dump', [
      '--format=custom',
      '--no-owner',
      '--file',
      dumpPath,
      server.databaseUrl,
    ]);
  } finally {
    await server.stop();
  }
}

void freezeStoredFormats(process.argv[2]);
