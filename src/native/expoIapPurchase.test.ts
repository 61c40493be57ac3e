import { createStoreError, PRODUCT_ID, PURCHASE, setUpExpoIap } from '../../test/expoIap';

jest.useFakeTimers();

describe('fetchProduct', () => {
  test('returns the price of the store', async () => {
    expect(await setUpExpoIap('ios').service.fetchProduct(PRODUCT_ID)).toEqual({
      status: 'available',
      displayPrice: '4,99 €',
    });
  });

  test.each([
    ['no entry', []],
    ['null', null],
    ['a blank placeholder', [{ id: PRODUCT_ID, displayPrice: '' }]],
  ])('fails when the store returns %s', async (_, products) => {
    const { iap, service } = setUpExpoIap('android');
    iap.fetchProducts.mockResolvedValue(products);

    expect(await service.fetchProduct(PRODUCT_ID)).toEqual({ status: 'failed' });
  });

  test('is offline when initConnection returns false', async () => {
    const { iap, service } = setUpExpoIap('android');
    iap.initConnection.mockResolvedValue(false);

    expect(await service.fetchProduct(PRODUCT_ID)).toEqual({ status: 'offline' });
  });

  test('waits for a store that answers just within 15 s', async () => {
    const { iap, service } = setUpExpoIap('ios');
    iap.initConnection.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 14_900, true)));

    const result = service.fetchProduct(PRODUCT_ID);
    await jest.advanceTimersByTimeAsync(14_900);

    expect(await result).toMatchObject({ status: 'available' });
  });

  test.each(['initConnection', 'fetchProducts'])('times out when %s takes 15 s', async (method) => {
    const { iap, service } = setUpExpoIap('ios');
    iap[method].mockReturnValue(new Promise(() => {}));

    const result = service.fetchProduct(PRODUCT_ID);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual({ status: 'timeout' });
  });
});

describe('purchaseProduct', () => {
  const ERROR_RESULTS = [
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'offline'],
    ['service-error', 'offline'],
    ['service-disconnected', 'offline'],
    ['connection-closed', 'offline'],
    ['init-connection', 'offline'],
    ['service-timeout', 'timeout'],
    ['billing-unavailable', 'failed'],
    ['item-unavailable', 'failed'],
    ['developer-error', 'failed'],
    ['unknown', 'failed'],
  ];

  test.each(['ios', 'android'])('grants a purchase on %s', async (platform) => {
    const { service, saveOwnership } = setUpExpoIap(platform);

    expect(await service.purchaseProduct(PRODUCT_ID)).toBe('purchased');
    expect(saveOwnership).toHaveBeenCalledWith({ productId: PRODUCT_ID, owned: true });
  });

  test('finishes the transaction as a non-consumable', async () => {
    const { iap, service } = setUpExpoIap('android');

    await service.purchaseProduct(PRODUCT_ID);

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('leaves the transaction unfinished when the entitlement cannot be saved', async () => {
    const { iap, service, saveOwnership } = setUpExpoIap('android');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    saveOwnership.mockRejectedValue(new Error('database or disk is full'));

    await service.purchaseProduct(PRODUCT_ID);

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('succeeds although finishing the transaction fails', async () => {
    const { iap, service } = setUpExpoIap('ios');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    iap.finishTransaction.mockRejectedValue(createStoreError('network-error'));

    expect(await service.purchaseProduct(PRODUCT_ID)).toBe('purchased');
  });

  test.each(ERROR_RESULTS)('maps the iOS rejection %s to %s', async (code, expectedResult) => {
    const { iap, service } = setUpExpoIap('ios');
    iap.requestPurchase.mockRejectedValue(createStoreError(code));

    expect(await service.purchaseProduct(PRODUCT_ID)).toBe(expectedResult);
  });

  test.each(ERROR_RESULTS)(
    'maps the Android error event %s to %s',
    async (code, expectedResult) => {
      const { iap, service, emitError } = setUpExpoIap('android');
      iap.requestPurchase.mockResolvedValue([]);

      const result = service.purchaseProduct(PRODUCT_ID);
      await jest.advanceTimersByTimeAsync(1);
      emitError(createStoreError(code));

      expect(await result).toBe(expectedResult);
    },
  );

  test('grants nothing for a pending Android purchase', async () => {
    const { iap, service, saveOwnership } = setUpExpoIap('android');
    iap.requestPurchase.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);

    expect(await service.purchaseProduct(PRODUCT_ID)).toBe('pending');
    expect(saveOwnership).not.toHaveBeenCalled();
  });

  test('checks the ownership after already-owned', async () => {
    const { iap, service } = setUpExpoIap('android');
    iap.requestPurchase.mockRejectedValue(createStoreError('already-owned'));
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await service.purchaseProduct(PRODUCT_ID)).toBe('purchased');
  });

  test('waits for the user beyond the timeout', async () => {
    const { iap, service, emitPurchase } = setUpExpoIap('ios');
    iap.requestPurchase.mockResolvedValue(null);

    const result = service.purchaseProduct(PRODUCT_ID);
    await jest.advanceTimersByTimeAsync(120_000);
    emitPurchase(PURCHASE);

    expect(await result).toBe('purchased');
  });

  test('opens no payment sheet while the store is unreachable', async () => {
    const { iap, service } = setUpExpoIap('ios');
    iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));

    expect(await service.purchaseProduct(PRODUCT_ID)).toBe('offline');
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });
});

test('a purchase that is approved later is granted', async () => {
  const { emitPurchase, saveOwnership } = setUpExpoIap('ios');

  await emitPurchase(PURCHASE);

  expect(saveOwnership).toHaveBeenCalledWith({ productId: PRODUCT_ID, owned: true });
});

test('an error event outside a purchase does not affect the next one', async () => {
  const { service, emitError } = setUpExpoIap('ios');

  emitError(createStoreError('network-error'));

  expect(await service.purchaseProduct(PRODUCT_ID)).toBe('purchased');
});
