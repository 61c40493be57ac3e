import type { Purchase } from 'expo-iap';

import type {
  OwnershipListener,
  OwnershipResult,
  PurchaseResult,
  PurchaseService,
} from '../services/purchaseService';
import {
  fetchDisplayPrice,
  isAbsenceConfirmed,
  queryStore,
  type ExpoIapModule,
} from './expoIapQueries';
import {
  isAcknowledged,
  isValidPurchase,
  toRequestResult,
  toStoreFailure,
  type RequestResult,
} from './expoIapResults';

interface PurchaseRequest {
  readonly productId: string;
  readonly resolveResult: (result: RequestResult) => void;
}

export function createExpoIapPurchaseService(iap: ExpoIapModule, isIos: boolean): PurchaseService {
  let ownershipListener: OwnershipListener | null = null;
  let activeRequest: PurchaseRequest | null = null;
  let grantCount = 0;

  /** A transaction that stays unfinished is granted again by the next ownership check. */
  async function grantPurchase(purchase: Purchase): Promise<void> {
    if (ownershipListener === null) return;
    grantCount += 1;
    try {
      await ownershipListener({ productId: purchase.productId, owned: true });
      if (isAcknowledged(purchase)) return;
      await queryStore(iap, () => iap.finishTransaction({ purchase, isConsumable: false }));
    } catch (error) {
      console.warn(`The transaction of productId "${purchase.productId}" is not finished`, error);
    }
  }

  async function handlePurchase(purchase: Purchase): Promise<void> {
    const request = activeRequest?.productId === purchase.productId ? activeRequest : null;
    if (isValidPurchase(purchase)) {
      await grantPurchase(purchase);
      request?.resolveResult('purchased');
    } else {
      request?.resolveResult(purchase.purchaseState === 'pending' ? 'pending' : 'failed');
    }
  }

  function handlePurchaseError(error: unknown): void {
    activeRequest?.resolveResult(toRequestResult(error));
  }

  /** Settles on the first purchase or error. After a failure, Android resolves `[]` and emits. */
  function requestPurchase(productId: string): Promise<RequestResult> {
    return new Promise<RequestResult>((resolveResult) => {
      activeRequest = { productId, resolveResult };
      const request = { apple: { sku: productId }, google: { skus: [productId] } };
      iap
        .requestPurchase({ type: 'in-app', request })
        .then((purchases) => [purchases ?? []].flat().forEach(handlePurchase), handlePurchaseError);
    }).finally(() => {
      activeRequest = null;
    });
  }

  async function checkOwnership(productId: string, hasSynced: boolean): Promise<OwnershipResult> {
    const initialGrantCount = grantCount;
    const purchases = await queryStore(iap, () => iap.getAvailablePurchases());
    const purchase = purchases.find(
      (item) => item.productId === productId && isValidPurchase(item),
    );
    if (purchase !== undefined) {
      await grantPurchase(purchase);
      return 'owned';
    }
    const isCertain = (isIos && hasSynced) || (await isAbsenceConfirmed(iap, isIos, productId));
    // A purchase that arrived during the queries is newer than their answer.
    if (grantCount !== initialGrantCount) return 'owned';
    if (isCertain) await ownershipListener?.({ productId, owned: false });
    return 'notOwned';
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    await fetchDisplayPrice(iap, productId);
    const result = await requestPurchase(productId);
    if (result !== 'alreadyOwned') return result;
    return (await checkOwnership(productId, false)) === 'owned' ? 'purchased' : 'failed';
  }

  async function restorePurchase(productId: string): Promise<OwnershipResult> {
    if (isIos) {
      // Apple's sign-in sheet waits for the user, so only the connection has a timeout.
      await queryStore(iap, () => Promise.resolve());
      await iap.restorePurchases();
    }
    return checkOwnership(productId, true);
  }

  iap.purchaseUpdatedListener(handlePurchase);
  iap.purchaseErrorListener(handlePurchaseError);

  return {
    fetchProduct: (productId) =>
      fetchDisplayPrice(iap, productId).then(
        (displayPrice) => ({ status: 'available', displayPrice }),
        (error) => ({ status: toStoreFailure(error) }),
      ),
    purchaseProduct: (productId) => purchaseProduct(productId).catch(toStoreFailure),
    verifyOwnership: (productId) => checkOwnership(productId, false).catch(toStoreFailure),
    restorePurchase: (productId) => restorePurchase(productId).catch(toStoreFailure),
    setOwnershipListener(listener) {
      ownershipListener = listener;
    },
  };
}
