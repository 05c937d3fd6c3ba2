import { createNodeDevice } from '../../../../../../dev/mobile/node';
import { openDatabase } from '../../../database';
import type { NewRow, Store } from '../../../sync';
import { createStore } from '../../../sync/store';
import { createAnimals } from '../animalWrites';

export const TODAY = '2027-01-11';

export interface TestFarm extends Store {
  addAnimal(fields?: Partial<NewRow<'animal'>>): Promise<string>;
  close(): Promise<void>;
}

/** An empty farm in a real SQLite database, with no server. */
export async function openFarm(): Promise<TestFarm> {
  const device = createNodeDevice();
  device.setTime(`${TODAY}T05:00:00Z`);
  const database = await openDatabase(device.services.sqlDriver, 'farm.db');
  const store = createStore(database, device.services.clock, () => undefined);
  return {
    ...store,
    async addAnimal(fields) {
      const animal = { tag: '0042', species: 'cattle', sex: 'female', ...fields } as const;
      const [animalId = ''] = await store.write((writer) => createAnimals(writer, [animal], TODAY));
      return animalId;
    },
    async close() {
      await database.close();
      device.deleteFiles();
    },
  };
}
