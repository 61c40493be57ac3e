import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  driveIntoCurb,
  emitAppState,
  holdPedal,
  launchApp,
  launchRun,
  pressControl,
  pressTwice,
  renderFrames,
  sendGesture,
  tapDriveButton,
} from '../../../test/renderApp';

const SELECT_ATTEMPTS =
  'SELECT status, (SELECT COUNT(*) FROM replays WHERE attemptId = attempts.id) AS replayCount FROM attempts';

async function driveBriefly() {
  holdPedal('accelerator-pedal', 0.3);
  await renderFrames(2.5);
}

test('a double tap on Drive opens one run', async () => {
  await launchApp('accepted', 'course/s-curve');

  await pressTwice('Drive');

  expect(screen.getAllByTestId('steering-wheel', { includeHiddenElements: true })).toHaveLength(1);
});

test('the car does not move during the countdown', async () => {
  await launchApp('accepted', 'drive/s-curve');

  await driveBriefly();

  expect(screen.getByTestId('hud-speed')).toHaveTextContent('0');
});

test('the first drive explains the controls before the countdown', async () => {
  await launchRun('s-curve', { tutorialCompleted: false });

  await pressControl('I’m ready');

  expect(screen.getByTestId('countdown')).toHaveTextContent('3');
});

test('a restart stores the run as abandoned, without a replay', async () => {
  const { connection } = await launchRun('s-curve');
  await driveBriefly();

  await tapDriveButton('restart-button');

  expect(await connection.executeSql(SELECT_ATTEMPTS)).toEqual([
    { status: 'abandoned', replayCount: 0 },
  ]);
});

test('a run in which the car never moved is not stored', async () => {
  const { connection } = await launchRun('s-curve');
  await renderFrames(1);

  await tapDriveButton('restart-button');

  expect(await connection.executeSql(SELECT_ATTEMPTS)).toEqual([]);
});

test.each(['inactive', 'background'])('the app state %s pauses the run', async (status) => {
  await launchRun('s-curve');

  await emitAppState(status);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('resuming returns to an unfinished tutorial', async () => {
  await launchRun('s-curve', { tutorialCompleted: false });
  await tapDriveButton('pause-button');

  await pressControl('Resume');

  expect(screen.getByText('Two thumbs, no hurry')).toBeOnTheScreen();
});

test('a pause releases the accelerator', async () => {
  await launchRun('first-lesson');
  await driveBriefly();

  await tapDriveButton('pause-button');
  await pressControl('Resume');
  await renderFrames(3);

  expect(screen.getByTestId('hud-speed')).toHaveTextContent('0');
});

test('a pause stops the sound', async () => {
  const { audioService } = await launchRun('s-curve');
  expect(audioService.stopLoops).not.toHaveBeenCalled();

  await tapDriveButton('pause-button');

  expect(audioService.stopLoops).toHaveBeenCalledTimes(1);
});

test('the gear toggle refuses while the car moves', async () => {
  await launchRun('s-curve');
  await driveBriefly();

  await tapDriveButton('gear-toggle');

  expect(screen.getByText('Stop first')).toBeOnTheScreen();
});

test.each([
  { haptics: true, expectedCalls: [['curbHit']] },
  { haptics: false, expectedCalls: [] },
])(
  'with haptics $haptics, a contact triggers $expectedCalls',
  async ({ haptics, expectedCalls }) => {
    const { hapticsService } = await launchRun('s-curve', { haptics });

    await driveIntoCurb();

    expect(hapticsService.triggerPulse.mock.calls).toEqual(expectedCalls);
  },
);

test('the steering sensitivity multiplies the turn of the finger', async () => {
  await launchRun('s-curve', { steerSensitivity: 1.5 });
  const { width } = StyleSheet.flatten(screen.getByTestId('steering-wheel').props.style);

  sendGesture('steering-wheel', 'onBegin', { x: width / 2, y: 0 });
  sendGesture('steering-wheel', 'onUpdate', { x: 0, y: width / 2 });
  sendGesture('steering-wheel', 'onUpdate', { x: width / 2, y: width });
  await renderFrames(1);

  expect(screen.getByTestId('hud-steering')).toHaveTextContent('¾ left');
});

test.each([
  { difficulty: 'easy', expectedCount: 1 },
  { difficulty: 'normal', expectedCount: 0 },
])('$difficulty shows $expectedCount step cues', async ({ difficulty, expectedCount }) => {
  await launchRun('s-curve', { difficulty });

  expect(screen.queryAllByTestId('cue-instruction')).toHaveLength(expectedCount);
});

test.each([
  ['is marked as practice', 'hud-practice'],
  ['has cues, also on Normal', 'cue-instruction'],
])('a run on a recovery path %s', async (_, testId) => {
  await launchRun('s-curve', { difficulty: 'normal' });
  await driveIntoCurb();
  await tapDriveButton('pause-button');

  await pressControl('Show me a way out');
  await renderFrames(1);

  expect(screen.getByTestId(testId)).toBeOnTheScreen();
});

test.each([
  { cameraMode: 'cockpit', isCockpitOnly: 1 },
  { cameraMode: 'chase', isCockpitOnly: 0 },
])(
  'a run from the $cameraMode camera is stored with isCockpitOnly $isCockpitOnly',
  async ({ cameraMode, isCockpitOnly }) => {
    const { connection } = await launchRun('s-curve', { difficulty: 'hard', cameraMode });

    await driveIntoCurb();

    expect(await connection.executeSql('SELECT isCockpitOnly FROM attempts')).toEqual([
      { isCockpitOnly },
    ]);
  },
);

test('the notice of a contact leads to its diagnosis, on a level where the run goes on', async () => {
  await launchRun('s-curve', { difficulty: 'easy' });
  await driveIntoCurb();

  await tapDriveButton('diagnosis-button');

  expect(screen.getByTestId('coach-card')).toHaveTextContent(/You turned late/);
});

test('Finish stores a free drive without a score', async () => {
  const { connection } = await launchRun('free-driving');
  await driveBriefly();

  await tapDriveButton('finish-button');

  expect(
    await connection.executeSql('SELECT status, durationSec, score, stars FROM attempts'),
  ).toEqual([{ status: 'completed', durationSec: 2.5, score: 0, stars: 0 }]);
});
