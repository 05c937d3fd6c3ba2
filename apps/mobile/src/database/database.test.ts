import { createNodeDevice } from '../../../../dev/mobile/node';

import { groups, isOneOf, NewerDatabaseError, openDatabase, upsertRows } from '.';
import { migrate } from './migrate';

let device;
let database;

const buildGroup = (id, name = 'Sogʻin') => ({ id, name, updatedAt: 1 });

beforeEach(async () => {
  device = createNodeDevice();
  database = await openDatabase(device.services.sqlDriver, 'test.db');
});

afterEach(async () => {
  await database.close();
  device.deleteFiles();
});

test('keeps an insert that is issued during a transaction which rolls back', async () => {
  const failingTransaction = database.transaction(async (db) => {
    await db.insert(groups).values(buildGroup('rolled-back'));
    throw new Error('The write failed.');
  });

  await Promise.allSettled([
    failingTransaction,
    database.db.insert(groups).values(buildGroup('kept')),
  ]);

  expect(await database.db.select().from(groups)).toMatchObject([{ id: 'kept' }]);
});

test('hides the rows of an open transaction from a read', async () => {
  let read;
  const failingTransaction = database.transaction(async (db) => {
    await db.insert(groups).values(buildGroup('rolled-back'));
    read = database.db.select().from(groups).execute();
    await db.select().from(groups);
    throw new Error('The write failed.');
  });

  await expect(failingTransaction).rejects.toThrow('The write failed.');

  expect(await read).toEqual([]);
});

test('overlaps reads, and starts a write only after them', async () => {
  const events = [];
  const connection = await device.services.sqlDriver.openDatabase('traced.db');
  const traceQuery = async (sql, parameters) => {
    const [verb] = sql.split(' ');
    events.push(`start ${verb}`);
    await new Promise(setImmediate);
    events.push(`end ${verb}`);
    return connection.query(sql, parameters);
  };
  const driver = { openDatabase: async () => ({ ...connection, query: traceQuery }) };
  const { db, close } = await openDatabase(driver, 'traced.db');
  events.length = 0;

  await Promise.all([db.select().from(groups), db.select().from(groups), db.delete(groups)]);
  await close();

  expect(events).toEqual([
    'start select',
    'start select',
    'end select',
    'end select',
    'start delete',
    'end delete',
  ]);
});

test('names the written tables once per commit', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.transaction(async (db) => {
    await upsertRows(db, groups, [buildGroup('first')]);
    await db.delete(groups);
  });
  await database.db.select().from(groups);

  expect(listener.mock.calls).toEqual([[new Set(['groups'])]]);
});

test('writes and matches more rows than SQLite has parameters', async () => {
  const ids = Array.from({ length: 33_000 }, (_, index) => String(index));

  await upsertRows(
    database.db,
    groups,
    ids.map((id) => buildGroup(id)),
  );

  expect(await database.db.$count(groups, isOneOf(groups.id, ids))).toBe(33_000);
});

test.each(['007', 'null', '{"a": 1}', "'); drop table groups; --"])(
  'stores the text %s unchanged in an upsert',
  async (name) => {
    await upsertRows(database.db, groups, [buildGroup('id'), buildGroup('id', name)]);

    expect(await database.db.select().from(groups)).toMatchObject([{ name, isDeleted: false }]);
  },
);

test('refuses a database of a newer app version', async () => {
  const connection = await device.services.sqlDriver.openDatabase('newer.db');
  await connection.execute('pragma user_version = 999');
  await connection.close();

  await expect(openDatabase(device.services.sqlDriver, 'newer.db')).rejects.toThrow(
    NewerDatabaseError,
  );
});

test('keeps the previous schema when a migration fails', async () => {
  const connection = await device.services.sqlDriver.openDatabase('migrated.db');
  const firstMigration = ['create table first (id);'];
  await migrate(connection, [firstMigration]);

  const result = migrate(connection, [firstMigration, ['create table second (id);', 'invalid;']]);

  await expect(result).rejects.toThrow('syntax error');
  expect(await connection.query('select name from sqlite_schema', [])).toEqual([['first']]);
  await connection.close();
});
