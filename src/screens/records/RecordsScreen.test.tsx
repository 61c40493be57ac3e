import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createFakeServices,
  launchApp,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

test('the recurring fault is named', async () => {
  await launchApp('history', 'records');

  expect(screen.getByText('You turned early in 3 of your last 5 runs.')).toBeOnTheScreen();
});

test('the filter selects another course', async () => {
  await launchApp('history', 'records');

  await pressControl('Course: S-Curve');
  await pressControl('First Driving Lesson', 'radio');

  expect(screen.getAllByTestId('attempt-row')).toHaveLength(3);
});

test('clearing a course needs a confirmation', async () => {
  await launchApp('history', 'records');

  await pressControl('Clear all for this course');
  await pressControl('Cancel');

  expect(screen.getByText('6 runs')).toBeOnTheScreen();
});

test('a cleared course shows its empty state', async () => {
  await launchApp('history', 'records');

  await pressControl('Clear all for this course');
  await pressControl('Clear all');

  expect(screen.getByText('No runs of this course on Hard yet.')).toBeOnTheScreen();
});

async function deleteFirstRow() {
  await launchApp('history', 'records');
  fireEvent(screen.getAllByTestId('attempt-row')[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressControl('Delete run');
}

test('the accessibility action of a row deletes its attempt', async () => {
  await deleteFirstRow();

  expect(screen.getByText('5 runs')).toBeOnTheScreen();
});

test('the second tap of a double tap on Delete does not open the next row', async () => {
  await deleteFirstRow();

  fireEvent.press(screen.getAllByTestId('attempt-row')[0]);
  await advanceTime();

  expect(screen.queryByTestId('replay')).toBeNull();
});

test('a failed deletion is reported', async () => {
  const { connection } = await launchApp('history', 'records');
  connection.failStatements(/DELETE/);

  await pressControl('Clear all for this course');
  await pressControl('Clear all');

  expect(screen.getByText('That couldn’t be deleted')).toBeOnTheScreen();
});

test('a row says when its replay is no longer kept', async () => {
  const services = await createFakeServices('history');
  await services.connection.executeSql('DELETE FROM replays');
  await renderApp(services, 'records');

  fireEvent.press(screen.getAllByTestId('attempt-row')[0]);

  expect(screen.getByText('This replay is no longer kept')).toBeOnTheScreen();
});
