import type { Page } from '@playwright/test';

import type { StoreMode } from '../../dev/fakes/fakePurchaseService';
import type { ScenarioName } from '../../dev/scenarios';
import type { Difficulty } from '../../src/core/course/difficulty';
import type { CourseId } from '../../src/courses/catalog';
import { createI18n } from '../../src/i18n/i18n';
import type { TabRoutes } from '../../src/screens/routes';
import { pauseClock } from './clock';
import { createTouchDriver, skipCountdown } from './touchDriver';
import { createTouchscreen } from './touchscreen';

/** The actions of a user, in the language of `languageTag`. */
export async function createAppPage(page: Page, languageTag: string) {
  const { t } = createI18n(languageTag);
  const touchscreen = await createTouchscreen(page);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getTile = (courseId: CourseId) => page.getByTestId(`course-tile-${courseId}`);
  const selectDifficulty = (difficulty: Difficulty) =>
    page.getByRole('radio', { name: t(`difficulties.${difficulty}.name`) }).tap();

  return {
    t,
    touchscreen,
    getButton,
    getTile,
    selectDifficulty,
    getText: (text: string) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tapButton: (name: string | RegExp) => getButton(name).tap(),
    openTab: (name: keyof TabRoutes) => page.getByRole('tab', { name: t(`tabs.${name}`) }).tap(),

    async launch(
      scenario: ScenarioName,
      { path = '/', store }: { path?: string; store?: StoreMode } = {},
    ) {
      await page.goto(`${path}?${new URLSearchParams({ scenario, ...(store && { store }) })}`);
    },

    /** Goes from Home to the start of a run, and pauses the clock. */
    async startRun(courseId: CourseId, difficulty: Difficulty) {
      await selectDifficulty(difficulty);
      await getTile(courseId).tap();
      await pauseClock(page);
      await getButton(t('brief.drive')).tap();
      await skipCountdown(page);
      return createTouchDriver(page, touchscreen, { courseId, difficulty, trafficSide: 'right' });
    },
  };
}

export type AppPage = Awaited<ReturnType<typeof createAppPage>>;
