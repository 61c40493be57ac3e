import { screen } from '@testing-library/react-native';

import { createFakeServices, launchApp, pressControl, renderApp } from '../../test/renderApp';

describe('a deep link', () => {
  test.each(['course/motorway', 'drive/motorway', 'garage'])(
    'to %s shows the not-found state',
    async (path) => {
      await launchApp('accepted', path);

      expect(screen.getByText('No road this way')).toBeOnTheScreen();
    },
  );

  test.each(['course/u-turn-1', 'drive/u-turn-1'])(
    'to the locked %s shows Unlock',
    async (path) => {
      await launchApp('accepted', path);

      expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
      expect(screen.queryByTestId('scene', { includeHiddenElements: true })).toBeNull();
    },
  );

  test('opens only after the disclaimer is accepted', async () => {
    await launchApp('fresh', 'course/s-curve');
    expect(screen.queryByText('Course 3 of 15')).toBeNull();

    await pressControl('I understand');

    expect(screen.getByText('Course 3 of 15')).toBeOnTheScreen();
  });
});

describe('startup', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementationOnce(() => {}));

  test('can be retried when the database fails to open', async () => {
    const services = await createFakeServices('history');
    services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp(services);

    await pressControl('Retry');

    expect(screen.getByTestId('course-tile-first-lesson')).toHaveAccessibleName(/3 of 3 stars/);
  });

  test('asks for an update when the database is newer than the app', async () => {
    await renderApp(await createFakeServices('newer-database'));

    expect(screen.getByText('Please update the app')).toBeOnTheScreen();
  });
});

test('a screen that throws offers a way back to Courses', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createFakeServices('accepted');
  services.audioService.startLoops.mockImplementation(() => {
    throw new Error('The audio session is not available');
  });
  await renderApp(services, 'drive/s-curve');

  await pressControl('Back to courses');

  expect(screen.getByText('All courses')).toBeOnTheScreen();
});
