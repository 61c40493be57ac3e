import pLimit from 'p-limit';

import type { SqlDatabase, SqlValue } from '../services/sqlDatabase';

/** Runs one statement. `Row` states the columns that `sql` selects. */
type RunQuery = <Row = never>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;

export interface Database {
  readonly runQuery: RunQuery;
  /** Commits when `work` resolves and rolls back when it rejects. `work` must use its argument. */
  runTransaction<Result>(work: (runQuery: RunQuery) => Promise<Result>): Promise<Result>;
}

/** Serializes all access to `connection`, so that no statement joins another's transaction. */
export function createDatabase(connection: SqlDatabase): Database {
  const enqueueTask = pLimit(1);
  const runQuery: RunQuery = async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
    (await connection.executeSql(sql, parameters)) as Row[];

  return {
    runQuery: (sql, parameters) => enqueueTask(() => runQuery(sql, parameters)),
    runTransaction: (work) =>
      enqueueTask(async () => {
        await runQuery('BEGIN');
        try {
          const result = await work(runQuery);
          await runQuery('COMMIT');
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has already rolled back and this fails.
          await runQuery('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}
