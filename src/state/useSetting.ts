import { useStore } from 'zustand';

import type { Settings } from '../core/settings/settings';
import { useAppModel } from './appModel';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useAppModel().settingsStore, (state) => state.settings[name]);
}
