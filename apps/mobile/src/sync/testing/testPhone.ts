import { randomUUID } from 'node:crypto';

import { createNodeDevice, type NodeDevice } from '../../../../../dev/mobile/node';
import { eq } from 'drizzle-orm';

import { type Animal, animals, rejections } from '../../database';
import { SessionManager } from '../../session/sessionManager';
import type { Account } from '../account';
import type { NewRow, RowFields } from '../entityTypes';
import type { Store } from '../store';
import { readSyncCounts, type SyncCounts } from '../syncStatus';
import { type FaultProxy, startFaultProxy } from './faultProxy';
import { PHOTO_URI } from './photoUri';

export function createSubject(): string {
  return `sync-${randomUUID()}`;
}

export function buildAnimal(fields: Partial<NewRow<'animal'>> = {}): NewRow<'animal'> {
  return { tag: randomUUID(), species: 'cattle', sex: 'female', ...fields };
}

/** The app without its screens: real SQLite and HTTP. It syncs only when `sync` is called. */
export class TestPhone {
  manager!: SessionManager;
  account!: Account;

  private constructor(
    readonly device: NodeDevice,
    readonly proxy: FaultProxy,
  ) {}

  static async start(serverUrl: string, subject: string): Promise<TestPhone> {
    const proxy = await startFaultProxy(serverUrl);
    const phone = new TestPhone(createNodeDevice({ apiUrl: proxy.url }), proxy);
    phone.manager = new SessionManager(phone.device.services);
    await phone.signIn(subject);
    return phone;
  }

  async signIn(subject: string): Promise<void> {
    this.device.services.googleSignIn.signIn = () => Promise.resolve(`dev:${subject}`);
    await this.manager.signIn();
    this.account = await this.manager.openAccount();
  }

  /** Aborts the requests in flight and starts again from what is on disk. */
  async restart(): Promise<void> {
    await this.manager.closeAccount();
    this.manager = new SessionManager(this.device.services);
    await this.manager.restore();
    this.account = await this.manager.openAccount();
  }

  async stop(): Promise<void> {
    await this.manager.closeAccount();
    await this.proxy.close();
    this.device.deleteFiles();
  }

  /** Runs the device clock `offsetMs` ahead of the system's. */
  shiftClock(offsetMs: number): void {
    this.device.services.clock.getTime = () => Date.now() + offsetMs;
  }

  sync(): Promise<void> {
    return this.account.engine.syncNow();
  }

  readonly write: Store['write'] = (work) => this.account.store.write(work);

  addAnimal(fields?: Partial<NewRow<'animal'>>): Promise<string> {
    return this.write((writer) => writer.create('animal', buildAnimal(fields)));
  }

  addAnimals(animalCount: number): Promise<string[]> {
    const newRows = Array.from({ length: animalCount }, () => buildAnimal());
    return this.write((writer) => writer.createMany('animal', newRows));
  }

  /** Picks a photo, as a form does before it is saved. */
  addPhoto(): Promise<string> {
    return this.account.photoQueue.addDraft(PHOTO_URI);
  }

  /** Resolves to the HTTP status with which the server answers a request for the photo. */
  async getPhotoStatus(id: string): Promise<number> {
    const { axios, baseURL } = this.manager.getSession().connection;
    const response = await axios.get(`${baseURL}/photos/${id}`, { validateStatus: null });
    return response.status;
  }

  addGroup(name = 'Sogʻin'): Promise<string> {
    return this.write((writer) => writer.create('group', { name }));
  }

  editAnimal(id: string, fields: Partial<RowFields<'animal'>>): Promise<void> {
    return this.write((writer) => writer.update('animal', id, fields));
  }

  getAnimal(id: string): Promise<Animal | undefined> {
    return this.account.store.db.select().from(animals).where(eq(animals.id, id)).get();
  }

  listAnimals(): Promise<Animal[]> {
    return this.account.store.db.select().from(animals).orderBy(animals.tag, animals.id);
  }

  listRejections(): Promise<(typeof rejections.$inferSelect)[]> {
    return this.account.store.db.select().from(rejections);
  }

  getCounts(): Promise<SyncCounts> {
    return readSyncCounts(this.account.store.db);
  }
}

/** Syncs `phones` one after the other. */
export async function syncInOrder(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) {
    await phone.sync();
  }
}
