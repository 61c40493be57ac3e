import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '../core/settings/settings';
import type { SettingsRepository } from '../storage/settingsRepository';

export interface SettingsState {
  readonly settings: Settings;
  /** Applies `changes` at once. The promise rejects when they cannot be saved. */
  readonly updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export async function createSettingsStore(
  repository: SettingsRepository,
  defaults: Settings,
): Promise<StoreApi<SettingsState>> {
  const settings = await repository.loadSettings(defaults);
  return createStore<SettingsState>((setState) => ({
    settings,
    updateSettings(changes) {
      setState((state) => ({ settings: { ...state.settings, ...changes } }));
      return repository.saveSettings(changes);
    },
  }));
}
