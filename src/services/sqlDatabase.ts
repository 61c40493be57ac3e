export type SqlValue = string | number | Uint8Array | null;
type SqlRow = Readonly<Record<string, SqlValue>>;

/** One SQLite connection. The caller runs one statement at a time. */
export interface SqlDatabase {
  executeSql(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  closeConnection(): void;
}
