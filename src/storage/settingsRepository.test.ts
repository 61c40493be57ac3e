import { openTestRepositories } from '../../test/database';
import { createDefaultSettings } from '../core/settings/defaultSettings';

const DEFAULTS = createDefaultSettings('DE');

test.each([
  ['out of range', '7'],
  ['of the wrong type', '"loud"'],
  ['not JSON', '{'],
])('a stored setting that is %s takes its default, and the others stay', async (_, storedValue) => {
  const { settings, connection } = await openTestRepositories();
  await settings.saveSettings({ volume: 0.2, units: 'mph', leftHanded: true });
  await connection.executeSql("UPDATE settings SET value = ? WHERE name = 'volume'", [storedValue]);

  expect(await settings.loadSettings(DEFAULTS)).toEqual({
    ...DEFAULTS,
    units: 'mph',
    leftHanded: true,
  });
});
