import { expect } from '@playwright/test';

import { formatDuration } from '../src/components/formatting';
import { createDemonstrationDriver } from '../src/guidance/demonstration';
import { createConstantDriver, createOneHitDriver } from '../test/drivers';
import { advanceFrames } from './support/clock';
import { test } from './support/fixtures';
import { dragHorizontally, tapWithFreeFinger } from './support/touchscreen';

test('1. A fresh install shows the disclaimer, then 15 tiles, 11 locked, with no stars', async ({
  page,
  app,
}) => {
  await app.launch('fresh');
  await expect(app.getText('This is a practice aid')).toBeVisible();

  await app.tapButton('I understand');

  await expect(page.getByTestId(/^course-tile-/)).toHaveCount(15);
  await expect(page.getByTestId('lock-badge')).toHaveCount(11);
  await expect(app.getButton(/0 of 3 stars/)).toHaveCount(14);
  await expect(app.getTile('free-driving')).toContainText('No score');
});

test('2. Records is empty after a fresh install', async ({ app }) => {
  await app.launch('fresh');
  await app.tapButton('I understand');

  await app.openTab('Records');

  await expect(app.getText('No runs yet — drive a course to see records here.')).toBeVisible();
});

test('3. A locked tile opens Unlock, not Drive', async ({ page, app }) => {
  await app.launch('accepted');

  await app.getTile('parallel-parking').tap();

  await expect(app.getButton('Unlock')).toBeVisible();
  await expect(page.getByTestId('steering-wheel')).toHaveCount(0);
});

test('4. A clean First Driving Lesson on Normal earns three stars on Result and Home', async ({
  page,
  app,
}) => {
  await app.launch('accepted');
  const run = await app.startRun('first-lesson', 'normal');

  await run.driveToResult(createDemonstrationDriver(run.course));

  await expect(page.getByTestId('result-stars')).toHaveAccessibleName('3 of 3 stars');
  await expect(page.getByTestId('result-score')).toHaveAccessibleName('100 points');
  await app.tapButton('Courses');
  await expect(app.getTile('first-lesson')).toHaveAccessibleName(/3 of 3 stars/);
});

test('5. Touching a curb in the S-Curve on Hard fails with "curb contact" and no stars', async ({
  page,
  app,
}) => {
  await app.launch('accepted');
  const run = await app.startRun('s-curve', 'hard');

  await run.driveToResult(createConstantDriver({ throttle: 0.4, steeringWheelAngleDeg: -60 }));

  const result = page.getByTestId('result');
  await expect(result.getByText('Curb contact')).toBeVisible();
  await expect(result.getByRole('img', { name: '0 of 3 stars' })).toBeVisible();
});

test('6. A clean pass through the Wide Tight-Corner Course on Normal counts no curb hit', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.launch('accepted');
  const run = await app.startRun('wide-tight-corner', 'normal');

  await run.driveToResult(createDemonstrationDriver(run.course));

  await expect(page.getByTestId('hud-curbHit-count')).toHaveText('0');
  await expect(app.getText('Gentle stops, no curb contact')).toBeVisible();
});

test('7. Restart returns the car to the spawn with the timer at 0, and adds no record', async ({
  page,
  app,
}) => {
  await app.launch('accepted');
  const run = await app.startRun('first-lesson', 'normal');
  const spawnDistance = await page.getByTestId('hud-target-distance').innerText();
  await run.driveWith(
    createConstantDriver({ throttle: 0.4, steeringWheelAngleDeg: 10 }),
    (state) => state.odometerM > 6,
  );
  await expect(page.getByTestId('hud-timer')).toHaveText('0:03');

  await tapWithFreeFinger(app.touchscreen, page.getByTestId('restart-button'));
  await advanceFrames(page, 15);

  await expect(page.getByTestId('hud-timer')).toHaveText('0:00');
  await expect(page.getByTestId('hud-target-distance')).toHaveText(spawnDistance);
  await run.releaseControls();
  await page.clock.resume();
  await page.getByTestId('pause-button').tap();
  await app.tapButton('Quit');
  await app.openTab('Records');
  await expect(page.getByText('No runs yet')).toBeVisible();
});

test('8. Replay follows the driven path, and a curb marker jumps to its moment', async ({
  page,
  app,
}) => {
  await app.launch('accepted');
  const run = await app.startRun('first-lesson', 'normal');
  const { events } = await run.driveToResult(createOneHitDriver(run.course));

  await app.tapButton('Replay');

  await expect(page.getByTestId('replay-time')).not.toHaveText('0:00');
  await dragHorizontally(app.touchscreen, page.getByTestId('scrubber'), 40);
  await expect(page.getByTestId('replay-steering')).toHaveText('½ left');
  await expect(page.getByTestId('replay-speed')).toHaveText('7');

  await page.getByTestId('timeline').getByRole('button', { name: 'Curb contact' }).tap();
  await expect(page.getByTestId('replay-time')).toHaveText(formatDuration(events[0].t));
  await expect(page.getByTestId('replay-steering')).toHaveText('1½ left');
});

test('9. Deleting the best attempt by a swipe drops the stars on Home to the next best', async ({
  page,
  app,
}) => {
  await app.launch('history');
  await app.selectDifficulty('hard');
  await expect(app.getTile('s-curve')).toHaveAccessibleName(/3 of 3 stars/);
  await app.openTab('Records');

  await dragHorizontally(
    app.touchscreen,
    page.getByTestId('attempt-row').filter({ hasText: 'Best' }),
    -120,
  );
  await app.tapButton('Delete');

  await app.openTab('Courses');
  await expect(app.getTile('s-curve')).toHaveAccessibleName(/2 of 3 stars/);
});

test('10. Unlock shows an error while offline, and unlocks all 15 tiles when online', async ({
  page,
  app,
}) => {
  await app.launch('accepted', { store: 'offline' });
  await app.getTile('tight-corner').tap();

  await app.tapButton('Unlock');
  await expect(page.getByRole('alert')).toContainText('Can’t reach the store');
  await expect(page.getByTestId('lock-badge')).toHaveCount(11);

  await page.getByLabel('Store mode').selectOption('online');
  await app.tapButton('Unlock');
  await app.tapButton('Close');
  await expect(page.getByTestId(/^course-tile-/)).toHaveCount(15);
  await expect(page.getByTestId('lock-badge')).toHaveCount(0);
});

test('11. After a reinstall, Restore purchase unlocks the Master Pack', async ({ page, app }) => {
  // Online, the check at launch would restore the purchase before the button could.
  await app.launch('reinstalled', { store: 'offline' });
  await app.tapButton('I understand');
  await expect(page.getByTestId('lock-badge')).toHaveCount(11);
  await page.getByLabel('Store mode').selectOption('online');

  await app.openTab('Settings');
  await app.tapButton('Restore purchase');

  await expect(page.getByRole('alert')).toContainText('Master Pack unlocked');
  await app.openTab('Courses');
  await expect(page.getByTestId('lock-badge')).toHaveCount(0);
});

test('12. Crossing the stop line on red on Normal fails with "red light"', async ({
  page,
  app,
}) => {
  await app.launch('owned');
  const run = await app.startRun('traffic-lights', 'normal');

  await run.driveToResult(createConstantDriver({ throttle: 0.55 }));

  await expect(page.getByTestId('result').getByText('Red light', { exact: true })).toBeVisible();
});
