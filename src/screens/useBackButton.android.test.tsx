import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  advanceTime,
  driveIntoCurb,
  launchApp,
  launchRun,
  tapDriveButton,
} from '../../test/renderApp';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('back pauses a run', async () => {
  await launchRun('s-curve');

  await pressBackButton();

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('back closes the pause menu and stays in the run', async () => {
  await launchRun('s-curve');
  await tapDriveButton('pause-button');

  await pressBackButton();

  expect(screen.getByTestId('steering-wheel')).toBeVisible();
});

test('back leaves Result for Courses', async () => {
  await launchRun('s-curve', { difficulty: 'hard' });
  await driveIntoCurb();

  await pressBackButton();

  expect(screen.getByText('All courses')).toBeOnTheScreen();
});

test('back leaves the Course Brief for Courses', async () => {
  await launchApp('accepted', 'course/s-curve');

  await pressBackButton();

  expect(screen.getByText('All courses')).toBeOnTheScreen();
});
