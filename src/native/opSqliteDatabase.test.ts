import { openTestConnection } from '../../test/database';
import { createTestAttempt, TEST_RECORDING } from '../../test/records';
import { openRepositories } from '../storage/openRepositories';
import { createOpSqliteDatabase } from './opSqliteDatabase';

/** A connection with the result shapes of op-sqlite, on real SQLite. */
async function openOpSqliteFake() {
  const connection = await openTestConnection();
  const toOpSqliteValue = (value) => (value instanceof Uint8Array ? value.slice().buffer : value);
  return {
    close: jest.fn(),
    async execute(sql, parameters) {
      const rows = await connection.executeSql(sql, parameters);
      return {
        rowsAffected: 0,
        rows: rows.map((row) =>
          Object.fromEntries(
            Object.entries(row).map(([name, value]) => [name, toOpSqliteValue(value)]),
          ),
        ),
      };
    },
  };
}

test.each([
  ['an integer', 7],
  ['a real', 0.5],
  ['text', 'S字'],
  ['null', null],
  ['a blob', new Uint8Array([1, 2, 3])],
])('%s is returned as it was bound', async (_, value) => {
  const database = createOpSqliteDatabase(await openOpSqliteFake());

  expect(await database.executeSql('SELECT ? AS value', [value])).toStrictEqual([{ value }]);
});

test('a statement without a result set returns no rows', async () => {
  const database = createOpSqliteDatabase(await openOpSqliteFake());

  expect(await database.executeSql('CREATE TABLE items (id)', [])).toEqual([]);
});

test('a replay survives the round trip through ArrayBuffer', async () => {
  const { attempts } = await openRepositories(createOpSqliteDatabase(await openOpSqliteFake()));

  await attempts.saveAttempt(createTestAttempt({ id: '0' }), TEST_RECORDING);

  expect((await attempts.findReplay('0')).recording).toEqual(TEST_RECORDING);
});

test('an SQL error rejects', async () => {
  const database = createOpSqliteDatabase(await openOpSqliteFake());

  await expect(database.executeSql('SELECT * FROM missing', [])).rejects.toThrow('no such table');
});

test('the connection is closed when the database cannot be opened', async () => {
  const connection = {
    close: jest.fn(),
    execute: jest.fn().mockRejectedValue(new Error('file is not a database')),
  };

  await expect(openRepositories(createOpSqliteDatabase(connection))).rejects.toThrow(
    'not a database',
  );

  expect(connection.close).toHaveBeenCalledTimes(1);
});
