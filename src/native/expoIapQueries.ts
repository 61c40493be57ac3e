import type * as ExpoIap from 'expo-iap';
import pTimeout from 'p-timeout';

import { STORE_TIMEOUT_MS } from '../services/purchaseService';
import { isRevoked, StoreUnavailableError } from './expoIapResults';

export type ExpoIapModule = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'getAllTransactionsIOS'
  | 'restorePurchases'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
>;

/** Connects and runs `query`, both within one `STORE_TIMEOUT_MS`. */
export function queryStore<Result>(
  iap: ExpoIapModule,
  query: () => Promise<Result>,
): Promise<Result> {
  const result = iap.initConnection().then((isConnected) => {
    if (!isConnected) throw new StoreUnavailableError('initConnection returned false');
    return query();
  });
  return pTimeout(result, { milliseconds: STORE_TIMEOUT_MS });
}

/** An unknown `productId` has no entry on iOS, and one with an empty price on Android. */
export async function fetchDisplayPrice(iap: ExpoIapModule, productId: string): Promise<string> {
  const products = await queryStore(iap, () =>
    iap.fetchProducts({ skus: [productId], type: 'in-app' }),
  );
  const displayPrice = products?.find(({ id }) => id === productId)?.displayPrice;
  if (!displayPrice) throw new Error(`The store has no displayPrice for productId "${productId}"`);
  return displayPrice;
}

/**
 * Tells whether an empty purchase list proves that the product is not owned. Both stores can
 * answer from a cache that is empty while the user is signed out.
 */
export async function isAbsenceConfirmed(
  iap: ExpoIapModule,
  isIos: boolean,
  productId: string,
): Promise<boolean> {
  if (!isIos) {
    // Play returns a price only when it is reachable; otherwise this call rejects.
    await fetchDisplayPrice(iap, productId);
    return true;
  }
  const transactions = await queryStore(iap, () => iap.getAllTransactionsIOS());
  return transactions.some((purchase) => purchase.productId === productId && isRevoked(purchase));
}
