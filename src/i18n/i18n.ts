import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name for itself. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ja: '日本語',
  es: 'Español',
  de: 'Deutsch',
} as const;

/**
 * Returns the tag for text, dates and numbers. A matching tag of the device wins over the bare
 * language, because it carries the region.
 */
export function resolveLanguageTag(
  locale: keyof typeof LANGUAGE_NAMES | 'system',
  deviceTags: readonly string[],
): string {
  const languages = locale === 'system' ? Object.keys(LANGUAGE_NAMES) : [locale];
  return deviceTags.find((tag) => languages.includes(tag.split('-')[0])) ?? languages[0];
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: en },
      ja: { translation: ja },
      es: { translation: es },
      de: { translation: de },
    },
  });
  return instance;
}
