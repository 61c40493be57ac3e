import { createExpoIapPurchaseService } from '../src/native/expoIapPurchaseService';

export const PRODUCT_ID = 'master_pack';
export const PURCHASE = { productId: PRODUCT_ID, purchaseState: 'purchased' };
export const REFUNDED_PURCHASE = { ...PURCHASE, revocationDateIOS: 1_799_000_000_000 };

export function createStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** Returns the adapter on a mock of expo-iap, whose store is reachable and has no purchase. */
export function setUpExpoIap(platform: 'ios' | 'android') {
  const iap = {
    initConnection: jest.fn().mockResolvedValue(true),
    fetchProducts: jest.fn().mockResolvedValue([{ id: PRODUCT_ID, displayPrice: '4,99 €' }]),
    requestPurchase: jest.fn().mockResolvedValue(platform === 'ios' ? PURCHASE : [PURCHASE]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    getAvailablePurchases: jest.fn().mockResolvedValue([]),
    getAllTransactionsIOS: jest.fn().mockResolvedValue([]),
    restorePurchases: jest.fn().mockResolvedValue(undefined),
    purchaseUpdatedListener: jest.fn(),
    purchaseErrorListener: jest.fn(),
  };
  const saveOwnership = jest.fn().mockResolvedValue(undefined);
  const service = createExpoIapPurchaseService(iap, platform === 'ios');
  service.setOwnershipListener(saveOwnership);
  return {
    iap,
    service,
    saveOwnership,
    emitPurchase: iap.purchaseUpdatedListener.mock.calls[0][0],
    emitError: iap.purchaseErrorListener.mock.calls[0][0],
  };
}
