import { expect, test as baseTest } from '@playwright/test';

import expoGlLimits from '../../test/fixtures/expo-gl-limits.json';
import { createAppPage, type AppPage } from './appPage';
import { installRasterizingSwitch } from './rasterizing';
import { installWebGlGuard } from './webGlGuard';

/** Every test fails on a logged error, an unsupported WebGL call or a request to another origin. */
export const test = baseTest.extend<{ app: AppPage }>({
  async app({ page, baseURL, locale }, provideFixture) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request outside the bundle: ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.addInitScript(installWebGlGuard, expoGlLimits);
    await page.addInitScript(installRasterizingSwitch);
    await page.clock.install();

    await provideFixture(await createAppPage(page, locale ?? 'en'));
    expect(problems).toEqual([]);
  },
});
