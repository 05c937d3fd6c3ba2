// Each fixture is a database of a released version, which every later version must open whole.
import { copyFileSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { createSqlDriver } from '../../../../dev/mobile/node/sqlDriver';
import { animals, openDatabase } from '.';

const FIXTURE_DIRECTORY = join(__dirname, 'testing');

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'yaylov-format-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function selectRows(fileName, sql) {
  const database = new DatabaseSync(join(directory, fileName));
  const rows = database
    .prepare(sql)
    .all()
    .map((row) => ({ ...row }));
  database.close();
  return rows;
}

function readTables(fileName) {
  const tables = selectRows(fileName, "select name from sqlite_schema where type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, selectRows(fileName, `select * from "${name}"`)]),
  );
}

function readSchema(fileName) {
  return selectRows(fileName, 'select name, sql from sqlite_schema order by name');
}

async function migrateFile(fileName) {
  await (await openDatabase(createSqlDriver(directory), fileName)).close();
}

describe.each(globSync('*.db', { cwd: FIXTURE_DIRECTORY }))('%s', (fileName) => {
  beforeEach(() => copyFileSync(join(FIXTURE_DIRECTORY, fileName), join(directory, fileName)));

  test('keeps every stored value, unsent changes included', async () => {
    const expectedTables = readTables(fileName);

    await migrateFile(fileName);

    expect(expectedTables.outbox.length).toBeGreaterThan(0);
    expect(readTables(fileName)).toMatchObject(expectedTables);
  });

  test('ends with the schema of a new database', async () => {
    await migrateFile('new.db');

    await migrateFile(fileName);

    expect(readSchema(fileName)).toEqual(readSchema('new.db'));
  });

  test('reads the stored herd', async () => {
    const database = await openDatabase(createSqlDriver(directory), fileName);

    const herd = await database.db.select().from(animals);
    await database.close();

    expect(herd).toContainEqual(expect.objectContaining({ tag: '0042', name: 'Targʻil' }));
  });
});
