import type { DB, Scalar } from '@op-engineering/op-sqlite';

import type { SqlDatabase, SqlValue } from '../services/sqlDatabase';

export function createOpSqliteDatabase(connection: Pick<DB, 'execute' | 'close'>): SqlDatabase {
  return {
    async executeSql(sql, parameters) {
      const { rows } = await connection.execute(sql, [...parameters]);
      return rows.map((row) =>
        Object.fromEntries(
          Object.entries(row).map(([column, value]) => [column, toSqlValue(value)]),
        ),
      );
    },
    closeConnection: () => connection.close(),
  };
}

/** op-sqlite returns a blob as an `ArrayBuffer`. It accepts booleans and views, but returns none. */
function toSqlValue(value: Scalar): SqlValue {
  return value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqlValue);
}
