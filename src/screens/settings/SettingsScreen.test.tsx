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

test('every control stores its setting', async () => {
  const { connection } = await launchApp('accepted', 'settings');

  await pressControl('mph', 'radio');
  await pressControl('Left', 'radio');
  for (const name of ['Left-handed controls', 'Rear-wheel lines', 'Haptics'])
    await pressControl(name, 'switch');
  fireEvent(screen.getByTestId('steerSensitivity-slider'), 'valueChange', 1.29999995);
  fireEvent(screen.getByTestId('volume-slider'), 'valueChange', 0);
  await advanceTime();

  const { settings } = await openRepositories(connection);
  expect(await settings.loadSettings(createDefaultSettings('DE'))).toMatchObject({
    units: 'mph',
    trafficSide: 'left',
    leftHanded: true,
    ghostLines: false,
    haptics: false,
    steerSensitivity: 1.3,
    volume: 0,
  });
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
