import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const PHONE = { width: 390, height: 844 };

/** Light and dark capture every state. The other variants capture each screen once. */
export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  globalTeardown: './contactSheets.ts',
  fullyParallel: true,
  workers: 2,
  use: { deviceScaleFactor: 2, viewport: PHONE, locale: 'en-CA' },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' }, grepInvert: /@courses/ },
    { name: 'small', use: { viewport: { width: 320, height: 568 } }, grep: /@screens/ },
    {
      name: 'landscape',
      use: { viewport: { width: 844, height: 390 } },
      grep: /@screens|@courses/,
    },
    {
      name: 'tablet',
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
      grep: /@screens/,
    },
    { name: 'german', use: { locale: 'de-DE' }, grep: /@screens/ },
    { name: 'japanese', use: { locale: 'ja-JP' }, grep: /@screens/ },
  ],
});
