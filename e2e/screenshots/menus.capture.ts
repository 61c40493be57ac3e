import { COURSE_CATALOG } from '../../src/courses/catalog';
import { STORE_TIMEOUT_MS } from '../../src/services/purchaseService';
import { breakDrawCalls } from '../support/rasterizing';
import { dragHorizontally } from '../support/touchscreen';
import { test } from './fixtures';

test('first launch @screens', async ({ page, app, recorder }) => {
  const { t } = app;
  await app.launch('fresh');
  await app.getButton(t('disclaimer.accept')).waitFor();
  await recorder.captureScreen('01-disclaimer');
  await app.tapButton(t('disclaimer.accept'));
  await recorder.captureScreen('02-home');
  await app.getTile('parallel-parking').tap();
  await recorder.captureScreen('09-unlock');
  await app.tapButton(t('common.close'));
  await app.openTab('Records');
  await recorder.captureScreen('07-records-empty');
  await app.openTab('Settings');
  await recorder.captureScreen('08-settings');
  await page.getByText(t('settings.privacy')).scrollIntoViewIfNeeded();
  await recorder.captureScreen('08-settings-end');
});

test('history @screens', async ({ app, recorder }) => {
  await app.launch('history');
  await app.getTile('driving-school').scrollIntoViewIfNeeded();
  await recorder.captureScreen('02-home-scrolled');
  await app.getTile('parallel-parking').tap();
  await recorder.captureScreen('03-brief');
  await app.tapButton(app.t('common.back'));
  await app.openTab('Records');
  await recorder.captureScreen('07-records');
});

test('dialogs', async ({ page, app, recorder }) => {
  await app.launch('history');
  await app.getTile('s-curve').waitFor();
  await recorder.captureScreen('02-home-progress');
  await app.openTab('Records');
  await app.getButton('Clear all for this course').scrollIntoViewIfNeeded();
  await dragHorizontally(app.touchscreen, page.getByTestId('attempt-row').nth(2), -120);
  await recorder.captureScreen('07-records-swiped');
  await app.tapButton('Clear all for this course');
  await recorder.captureScreen('07-records-clear');
  await app.tapButton('Cancel');
  await app.tapButton('Course: S-Curve');
  await recorder.captureScreen('07-records-filter');
  await page.getByRole('radio', { name: 'Pulling Over' }).tap();
  await recorder.captureScreen('07-records-filter-empty');
  await app.openTab('Settings');
  await app.tapButton('Language: Automatic');
  await recorder.captureScreen('08-settings-language');
});

for (const store of ['online', 'offline', 'slow', 'pending', 'error'] as const) {
  test(`purchase while the store is ${store}`, async ({ page, app, recorder }) => {
    await app.launch('accepted', { path: '/course/u-turn-1', store });
    await app.tapButton('Unlock');
    await recorder.captureScreen(`09-unlock-${store}`);
    if (store !== 'slow') return;
    await page.clock.fastForward(STORE_TIMEOUT_MS);
    await recorder.captureScreen('09-unlock-timeout');
  });
}

test('nothing to restore', async ({ app, recorder }) => {
  await app.launch('accepted', { path: '/settings' });
  await app.tapButton('Restore purchase');
  await recorder.captureScreen('08-settings-nothing-to-restore');
});

test('errors', async ({ page, app, recorder }) => {
  await app.launch('accepted', { path: '/course/motorway' });
  await app.getButton('Back to courses').waitFor();
  await recorder.captureScreen('10-not-found');
  await app.launch('newer-database');
  await app.getButton('Retry').waitFor();
  await recorder.captureScreen('10-newer-database');
  await app.launch('damaged-replays', { path: '/records' });
  await page.getByTestId('attempt-row').first().tap();
  await recorder.captureScreen('10-damaged-replay');
});

test('every brief @courses', async ({ app, recorder }) => {
  await app.launch('owned');
  for (const { id, order } of COURSE_CATALOG) {
    await app.getTile(id).tap();
    await recorder.captureScreen(`11-brief-${String(order).padStart(2, '0')}`);
    await app.tapButton('Back');
  }
});

test('a crash', async ({ page, recorder }) => {
  await page.addInitScript(breakDrawCalls);
  await page.goto('/drive/s-curve?scenario=accepted');
  await page.getByText('Something went wrong').waitFor();
  await recorder.captureScreen('10-crash');
});

test('a long history', async ({ page, app, recorder }) => {
  await app.launch('attempts-100', { path: '/records' });
  await page.getByTestId('attempt-row').first().tap();
  await recorder.captureScreen('07-records-pruned');
  await page.getByTestId('attempt-row').first().click({ delay: 3000 });
  await recorder.captureScreen('07-records-delete');
});
