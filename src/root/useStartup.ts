import { getLocales } from 'expo-localization';
import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';

import { createDefaultSettings } from '../core/settings/defaultSettings';
import type { Settings } from '../core/settings/settings';
import { resolveLanguageTag } from '../i18n/i18n';
import type { Services } from '../services/services';
import { createAppModel, type AppModel } from '../state/appModel';
import type { SettingsState } from '../state/settingsStore';

type Startup =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly model: AppModel }
  | { readonly status: 'failed'; readonly error: unknown; readonly retryStartup: () => void };

export function getLanguageTag(locale: Settings['locale']): string {
  return resolveLanguageTag(
    locale,
    getLocales().map(({ languageTag }) => languageTag),
  );
}

/** Opens the stored data, and makes `i18n` follow the language setting. */
export function useStartup(services: Services, i18n: I18n): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    function applyLanguage({ settings }: SettingsState): void {
      const languageTag = getLanguageTag(settings.locale);
      if (languageTag !== i18n.language) void i18n.changeLanguage(languageTag);
    }

    async function runStartup(): Promise<void> {
      setStartup({ status: 'loading' });
      try {
        const model = await createAppModel(
          services,
          createDefaultSettings(getLocales()[0].regionCode ?? ''),
        );
        applyLanguage(model.settingsStore.getState());
        model.settingsStore.subscribe(applyLanguage);
        setStartup({ status: 'ready', model });
      } catch (error) {
        console.warn('Cannot open the database', error);
        setStartup({ status: 'failed', error, retryStartup: runStartup });
      }
    }

    void runStartup();
  }, [services, i18n]);

  return startup;
}
