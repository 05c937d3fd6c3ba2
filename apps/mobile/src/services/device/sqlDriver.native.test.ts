import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { sqlDriver } from './sqlDriver';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

async function openConnection(executeForRawResultAsync) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await sqlDriver.openDatabase('account.db') };
}

test('returns rows as arrays of values', async () => {
  const { connection } = await openConnection(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));

  expect(await connection.query('select ?, ?', ['0042', 420])).toEqual([['0042', 420]]);
});

test('finalises a statement that fails', async () => {
  const { connection, statement } = await openConnection(() =>
    Promise.reject(new Error('disk full')),
  );

  await expect(connection.query('insert', [])).rejects.toThrow('disk full');

  expect(statement.finalizeAsync).toHaveBeenCalled();
});

test('deleting a missing database succeeds', async () => {
  const fileNames = new Set();
  openDatabaseAsync.mockImplementation(async (fileName) => {
    fileNames.add(fileName);
    return { closeAsync: jest.fn() };
  });
  deleteDatabaseAsync.mockImplementation(async (fileName) => {
    if (!fileNames.delete(fileName)) throw new Error(`Database '${fileName}' not found`);
  });

  await sqlDriver.deleteDatabase('account.db');

  expect(fileNames.size).toBe(0);
});
