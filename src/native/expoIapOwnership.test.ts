import {
  createStoreError,
  PRODUCT_ID,
  PURCHASE,
  REFUNDED_PURCHASE,
  setUpExpoIap,
} from '../../test/expoIap';

const UNLOCK = [[{ productId: PRODUCT_ID, owned: true }]];
const RELOCK = [[{ productId: PRODUCT_ID, owned: false }]];

test.each(['ios', 'android'])('a valid purchase unlocks on %s', async (platform) => {
  const { iap, service, saveOwnership } = setUpExpoIap(platform);
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  await service.verifyOwnership(PRODUCT_ID);

  expect(saveOwnership.mock.calls).toEqual(UNLOCK);
});

test.each([
  { isAcknowledgedAndroid: false, expectedCallCount: 1 },
  { isAcknowledgedAndroid: true, expectedCallCount: 0 },
])(
  'a purchase with isAcknowledgedAndroid $isAcknowledgedAndroid is finished $expectedCallCount times',
  async ({ isAcknowledgedAndroid, expectedCallCount }) => {
    const { iap, service } = setUpExpoIap('android');
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid }]);

    await service.verifyOwnership(PRODUCT_ID);

    expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test.each([
  ['ios', 'initConnection'],
  ['ios', 'getAvailablePurchases'],
  ['ios', 'getAllTransactionsIOS'],
  ['android', 'getAvailablePurchases'],
  ['android', 'fetchProducts'],
])('the cache stands on %s when %s rejects', async (platform, method) => {
  const { iap, service, saveOwnership } = setUpExpoIap(platform);
  iap[method].mockRejectedValue(createStoreError('network-error'));

  expect(await service.verifyOwnership(PRODUCT_ID)).toBe('offline');
  expect(saveOwnership).not.toHaveBeenCalled();
});

test('the cache stands on iOS when the list is empty without a revocation', async () => {
  const { service, saveOwnership } = setUpExpoIap('ios');

  await service.verifyOwnership(PRODUCT_ID);

  expect(saveOwnership).not.toHaveBeenCalled();
});

test('a refunded transaction relocks on iOS', async () => {
  const { iap, service, saveOwnership } = setUpExpoIap('ios');
  iap.getAvailablePurchases.mockResolvedValue([REFUNDED_PURCHASE]);
  iap.getAllTransactionsIOS.mockResolvedValue([REFUNDED_PURCHASE]);

  await service.verifyOwnership(PRODUCT_ID);

  expect(saveOwnership.mock.calls).toEqual(RELOCK);
});

test('an empty list from a reachable store relocks on Android', async () => {
  const { service, saveOwnership } = setUpExpoIap('android');

  await service.verifyOwnership(PRODUCT_ID);

  expect(saveOwnership.mock.calls).toEqual(RELOCK);
});

test('a purchase that arrives during a check is not relocked by it', async () => {
  const { iap, service, saveOwnership, emitPurchase } = setUpExpoIap('android');
  iap.getAvailablePurchases.mockImplementation(() => emitPurchase(PURCHASE).then(() => []));

  await service.verifyOwnership(PRODUCT_ID);

  expect(saveOwnership.mock.calls).toEqual(UNLOCK);
});

test('a check never opens the sign-in sheet', async () => {
  const { iap, service } = setUpExpoIap('ios');

  await service.verifyOwnership(PRODUCT_ID);

  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test('an empty list after a restore relocks on iOS', async () => {
  const { service, saveOwnership } = setUpExpoIap('ios');

  expect(await service.restorePurchase(PRODUCT_ID)).toBe('notOwned');
  expect(saveOwnership.mock.calls).toEqual(RELOCK);
});

test('the cache stands when the restore fails on iOS', async () => {
  const { iap, service, saveOwnership } = setUpExpoIap('ios');
  iap.restorePurchases.mockRejectedValue(createStoreError('sync-error'));

  expect(await service.restorePurchase(PRODUCT_ID)).toBe('failed');
  expect(saveOwnership).not.toHaveBeenCalled();
});
