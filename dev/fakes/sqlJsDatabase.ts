import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlDatabase } from '../../src/services/sqlDatabase';

/** Real SQLite, compiled to WebAssembly. The caller owns `database`, so it can be opened again. */
export function createSqlJsDatabase(database: SqlJsDatabase): SqlDatabase {
  return {
    async executeSql(sql, parameters) {
      return database
        .exec(sql, [...parameters])
        .flatMap(({ columns, values }) =>
          values.map((row) =>
            Object.fromEntries(columns.map((column, index) => [column, row[index]])),
          ),
        );
    },
    closeConnection() {},
  };
}
