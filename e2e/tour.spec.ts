import { expect } from '@playwright/test';

import { createConstantDriver } from '../test/drivers';
import { test } from './support/fixtures';

test('a tour of every screen requests nothing outside the bundle', async ({
  page,
  app,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await app.launch('fresh');
  await app.tapButton('I understand');
  await app.getTile('narrow-road').tap();
  await app.tapButton('Unlock');
  await app.tapButton('Start driving');
  await app.tapButton('Show me');
  await page.getByRole('radio', { name: 'Cockpit' }).tap();
  await app.tapButton('Back');
  await app.tapButton('Drive');
  await app.tapButton('I’m ready');
  await page.getByTestId('pause-button').tap();
  await app.tapButton('Show me a way out');
  await page.getByTestId('hud-practice').waitFor();
  await page.getByTestId('pause-button').tap();
  await app.tapButton('Quit');
  const run = await app.startRun('narrow-road', 'hard');
  await run.driveToResult(createConstantDriver({ throttle: 0.4, steeringWheelAngleDeg: 200 }));
  await app.tapButton('Courses');
  await app.openTab('Records');
  await page.getByTestId('attempt-row').tap();
  await app.tapButton('Back');
  await app.openTab('Settings');
  await app.tapButton('Restore purchase');
  await app.tapButton('Disclaimer');
  await app.tapButton('I understand');

  expect([...origins]).toEqual([baseURL]);
});

test('the preview keeps its data across a reload', async ({ page, app }) => {
  await app.launch('accepted');
  const run = await app.startRun('s-curve', 'hard');
  await run.driveToResult(createConstantDriver({ throttle: 0.4, steeringWheelAngleDeg: 200 }));
  await app.tapButton('Courses');
  await app.openTab('Records');
  await page.getByTestId('attempt-row').waitFor();

  await page.reload();

  await expect(page.getByTestId('attempt-row')).toHaveCount(1);
});
