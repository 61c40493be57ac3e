import { screen } from '@testing-library/react-native';

import { driveIntoCurb, launchRun, pressControl, pressTwice } from '../../../test/renderApp';

const SELECT_STATUSES = 'SELECT status FROM attempts';

async function failRun() {
  const services = await launchRun('s-curve', { difficulty: 'hard' });
  await driveIntoCurb();
  return services;
}

async function failRunWithFullDisk() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = await launchRun('s-curve', { difficulty: 'hard' });
  services.connection.failStatements(/INSERT INTO replays/);
  await driveIntoCurb();
  return services;
}

test('the coach names the part of the car that touched', async () => {
  await failRun();

  expect(screen.getByTestId('coach-card')).toHaveTextContent(
    /your right front corner touched the curb/,
  );
});

test('a double tap on Retry stays in Drive, where the car moves without a countdown', async () => {
  const { connection } = await failRun();

  await pressTwice('Retry');
  await driveIntoCurb();

  expect(await connection.executeSql(SELECT_STATUSES)).toEqual([
    { status: 'failed' },
    { status: 'failed' },
  ]);
});

async function failPracticeRun() {
  const services = await failRun();
  await pressControl('Practise from just before');
  await driveIntoCurb();
  return services;
}

test('the result of a practice run is marked', async () => {
  await failPracticeRun();

  expect(screen.getByText('No stars, and no record kept')).toBeOnTheScreen();
});

test('a practice run is not stored', async () => {
  const { connection } = await failPracticeRun();

  expect(await connection.executeSql(SELECT_STATUSES)).toHaveLength(1);
});

test('a run that cannot be saved still has its result, with a notice', async () => {
  await failRunWithFullDisk();

  expect(screen.getByText('Nearly there')).toBeOnTheScreen();
  expect(screen.getByText('This run isn’t saved')).toBeOnTheScreen();
});

test('Save again stores a run whose first save failed', async () => {
  const { connection } = await failRunWithFullDisk();
  connection.failStatements(null);

  await pressControl('Save again');

  expect(await connection.executeSql(SELECT_STATUSES)).toEqual([{ status: 'failed' }]);
  expect(screen.queryByText('This run isn’t saved')).toBeNull();
});
