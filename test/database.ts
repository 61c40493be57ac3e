import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../dev/fakes/sqlJsDatabase';
import type { SqlValue } from '../src/services/sqlDatabase';
import { openRepositories } from '../src/storage/openRepositories';

/** Returns a connection to a database in memory, which starts as a copy of `file`. */
export async function openTestConnection(file?: Uint8Array) {
  const database = new (await initSqlJs()).Database(file && new Uint8Array(file));
  const connection = createSqlJsDatabase(database);
  let failingPattern: RegExp | null = null;
  return {
    closeConnection: connection.closeConnection,
    async executeSql(sql: string, parameters: readonly SqlValue[] = []) {
      if (failingPattern?.test(sql)) throw new Error('database or disk is full');
      return connection.executeSql(sql, parameters);
    },
    /** Makes each statement that matches `pattern` fail; `null` ends that. */
    failStatements(pattern: RegExp | null) {
      failingPattern = pattern;
    },
    exportFile: () => database.export(),
  };
}

export async function openTestRepositories(file?: Uint8Array) {
  const connection = await openTestConnection(file);
  return { connection, ...(await openRepositories(connection)) };
}
