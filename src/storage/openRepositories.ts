import type { SqlDatabase } from '../services/sqlDatabase';
import { createAttemptRepository, type AttemptRepository } from './attemptRepository';
import { createDatabase } from './database';
import { createEntitlementRepository, type EntitlementRepository } from './entitlementRepository';
import { migrateDatabase } from './migrations';
import { createProgressRepository, type ProgressRepository } from './progressRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';

export interface Repositories {
  readonly attempts: AttemptRepository;
  readonly progress: ProgressRepository;
  readonly settings: SettingsRepository;
  readonly entitlements: EntitlementRepository;
}

/** Migrates the database. On a failure it closes `connection` and leaves the file as it was. */
export async function openRepositories(connection: SqlDatabase): Promise<Repositories> {
  const database = createDatabase(connection);
  try {
    await database.runQuery('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
  } catch (error) {
    connection.closeConnection();
    throw error;
  }
  return {
    attempts: createAttemptRepository(database),
    progress: createProgressRepository(database),
    settings: createSettingsRepository(database),
    entitlements: createEntitlementRepository(database),
  };
}
