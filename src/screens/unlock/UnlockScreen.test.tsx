import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createFakeServices,
  emitAppState,
  launchApp,
  pressControl,
  pressTwice,
  renderApp,
} from '../../../test/renderApp';

const countLocks = () =>
  screen.queryAllByTestId('lock-badge', { includeHiddenElements: true }).length;

async function openUnlock(mode) {
  const services = await createFakeServices('accepted');
  services.purchaseService.account.setState({ mode });
  await renderApp(services, 'course/u-turn-1');
  return services;
}

test('the price comes from the store', async () => {
  await openUnlock('online');

  expect(screen.getByText('$4.99')).toBeOnTheScreen();
});

test('a double tap on Unlock starts one purchase', async () => {
  const { purchaseService } = await openUnlock('online');
  jest.spyOn(purchaseService, 'purchaseProduct');

  await pressTwice('Unlock');

  expect(purchaseService.purchaseProduct).toHaveBeenCalledTimes(1);
});

test.each([
  { mode: 'pending', expectedText: 'Waiting for approval' },
  { mode: 'offline', expectedText: 'Can’t reach the store' },
  { mode: 'error', expectedText: 'The store couldn’t finish that' },
])(
  'a purchase in store mode $mode stays locked and shows "$expectedText"',
  async ({ mode, expectedText }) => {
    await openUnlock(mode);

    await pressControl('Unlock');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(countLocks()).toBe(11);
  },
);

test('a cancelled purchase shows no toast', async () => {
  await openUnlock('cancel');

  await pressControl('Unlock');

  expect(screen.queryByTestId('toast')).toBeNull();
});

test('Unlock is busy during a purchase, also after reopening the screen', async () => {
  await openUnlock('slow');
  await pressControl('Unlock');

  await pressControl('Close');
  await pressControl(/^Narrow Road/);

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeBusy();
});

test('a slow store ends in a timeout toast', async () => {
  await openUnlock('slow');
  await pressControl('Unlock');

  await advanceTime(15_000);

  expect(screen.getByTestId('toast')).toHaveTextContent(/The store is taking too long/);
});

test('a pending purchase unlocks when it is approved', async () => {
  const { purchaseService } = await openUnlock('pending');
  await pressControl('Unlock');

  await act(purchaseService.approvePendingPurchase);

  expect(countLocks()).toBe(0);
});

test('a restore without a purchase says so', async () => {
  await openUnlock('online');

  await pressControl('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('a purchase stays unlocked after a restart with the store offline', async () => {
  const services = await openUnlock('online');
  await pressControl('Unlock');
  screen.unmount();
  services.purchaseService.account.setState({ mode: 'offline' });

  await renderApp(services);

  expect(screen.getByTestId('course-tile-u-turn-1')).not.toHaveAccessibleName(/Locked/);
});

test('a refund relocks the courses and keeps their stars', async () => {
  const { purchaseService } = await launchApp('history');
  purchaseService.account.setState({ owned: false });

  await emitAppState('active');

  expect(screen.getByTestId('course-tile-parallel-parking')).toHaveAccessibleName(
    'Parallel Parking, 3 of 3 stars, Locked',
  );
});

test('a refund during a run leads to Unlock, and from there to Home', async () => {
  const { purchaseService } = await launchApp('owned', 'course/u-turn-1');
  await pressControl('Drive');
  purchaseService.account.setState({ owned: false });
  await emitAppState('active');

  await pressControl('Close');

  expect(screen.getByText('All courses')).toBeOnTheScreen();
});
