import { settingsSchema, type Settings } from '../core/settings/settings';
import type { Database } from './database';

export interface SettingsRepository {
  /** A setting that is missing or invalid takes its value from `defaults`. */
  loadSettings(defaults: Settings): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    async loadSettings(defaults) {
      const rows = await database.runQuery<{ name: string; value: string }>(
        'SELECT name, value FROM settings WHERE json_valid(value)',
      );
      let settings = defaults;
      for (const { name, value } of rows) {
        const candidate = { ...settings, [name]: JSON.parse(value) };
        if (name in defaults && settingsSchema.allows(candidate)) settings = candidate;
      }
      return settings;
    },

    saveSettings: (changes) =>
      database.runTransaction(async (runQuery) => {
        for (const [name, value] of Object.entries(changes)) {
          await runQuery('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
            name,
            JSON.stringify(value),
          ]);
        }
      }),
  };
}
