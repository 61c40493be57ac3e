import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControl } from '../../../test/renderApp';
import { createDefaultSettings } from '../../core/settings/defaultSettings';
import { openRepositories } from '../../storage/openRepositories';

test('a language takes effect at once', async () => {
  await launchApp('accepted', 'settings');

  await pressControl('Language: Automatic');
  await pressControl('Español', 'radio');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

const moveSlider = (name, value) =>
  fireEvent(screen.getByTestId(`${name}-slider`), 'valueChange', value);

test.each([
  ['units', 'mph', () => pressControl('mph', 'radio')],
  ['trafficSide', 'left', () => pressControl('Left', 'radio')],
  ['leftHanded', true, () => pressControl('Left-handed controls', 'switch')],
  ['ghostLines', false, () => pressControl('Rear-wheel lines', 'switch')],
  ['haptics', false, () => pressControl('Haptics', 'switch')],
  ['steerSensitivity', 1.3, () => moveSlider('steerSensitivity', 1.29999995)],
  ['volume', 0, () => moveSlider('volume', 0)],
])('the control of %s stores %s', async (name, expectedValue, operateControl) => {
  const { connection } = await launchApp('accepted', 'settings');

  await operateControl();
  await advanceTime();

  const { settings } = await openRepositories(connection);
  expect(await settings.loadSettings(createDefaultSettings('DE'))).toHaveProperty(
    name,
    expectedValue,
  );
});

test('a stored language applies at launch', async () => {
  await launchApp('accepted', 'settings', { locale: 'ja' });

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('a setting that cannot be saved is reported', async () => {
  const { connection } = await launchApp('accepted', 'settings');
  connection.failStatements(/INTO settings/);

  await pressControl('Haptics', 'switch');

  expect(screen.getByText('That setting isn’t saved')).toBeOnTheScreen();
});
