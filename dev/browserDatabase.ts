import * as indexedDb from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlDatabase } from '../src/services/sqlDatabase';
import { createSqlJsDatabase } from './fakes/sqlJsDatabase';
import { applyScenario, type Scenario } from './scenarios';

const STORAGE_KEY = 'database';

/** Opens the preview's database, which IndexedDB keeps across reloads. `scenario` replaces it. */
export async function openBrowserDatabase(scenario: Scenario | null): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsWasmUrl });
  const database = new sqlJs.Database(
    scenario === null ? await indexedDb.get<Uint8Array>(STORAGE_KEY) : null,
  );
  const connection = createSqlJsDatabase(database);
  let isInTransaction = false;
  let hasUnsavedChanges = false;

  async function saveFile(): Promise<void> {
    const file = database.export();
    // Exporting reopens the connection, which resets its pragmas.
    database.run('PRAGMA foreign_keys = ON');
    hasUnsavedChanges = false;
    await indexedDb.set(STORAGE_KEY, file);
  }

  if (scenario !== null) {
    await applyScenario(scenario, connection);
    await saveFile();
  }

  return {
    ...connection,
    async executeSql(sql, parameters) {
      if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) isInTransaction = sql === 'BEGIN';
      const rows = await connection.executeSql(sql, parameters);
      hasUnsavedChanges ||= /^\s*(CREATE|INSERT|UPDATE|DELETE)/.test(sql);
      if (hasUnsavedChanges && !isInTransaction) await saveFile();
      return rows;
    },
  };
}
