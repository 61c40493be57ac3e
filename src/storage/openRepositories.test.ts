import { openTestConnection, openTestRepositories } from '../../test/database';
import { createTestAttempt, TEST_RECORDING } from '../../test/records';
import { NewerDatabaseError } from './migrations';
import { openRepositories } from './openRepositories';

test('a database of a newer version is refused and left unchanged', async () => {
  const connection = await openTestConnection();
  await connection.executeSql('PRAGMA user_version = 2');
  const expectedFile = connection.exportFile();

  await expect(openRepositories(connection)).rejects.toThrow(NewerDatabaseError);

  expect(connection.exportFile()).toEqual(expectedFile);
});

test('a file that is not a database is refused', async () => {
  const file = new Uint8Array(4096).fill(7);
  const connection = await openTestConnection(file);

  await expect(openRepositories(connection)).rejects.toThrow('not a database');
});

test('a failed migration is rolled back', async () => {
  const connection = await openTestConnection();
  connection.failStatements(/CREATE TABLE settings/);

  await expect(openRepositories(connection)).rejects.toThrow('disk is full');

  expect(await connection.executeSql('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a write that arrives during a failing transaction is not rolled back with it', async () => {
  const { attempts, entitlements, connection } = await openTestRepositories();
  const entitlement = { productId: 'master_pack', owned: true, verifiedAt: null };
  connection.failStatements(/INSERT INTO replays/);

  await Promise.allSettled([
    attempts.saveAttempt(createTestAttempt({ id: '0' }), TEST_RECORDING),
    entitlements.saveEntitlement(entitlement),
  ]);

  expect(await entitlements.loadEntitlement('master_pack')).toEqual(entitlement);
});
