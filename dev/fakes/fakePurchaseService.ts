import { createStore, type StoreApi } from 'zustand';

import {
  MASTER_PACK_PRODUCT_ID,
  STORE_TIMEOUT_MS,
  type OwnershipListener,
  type OwnershipResult,
  type PurchaseService,
  type StoreFailure,
} from '../../src/services/purchaseService';

export const STORE_MODES = ['online', 'offline', 'slow', 'cancel', 'pending', 'error'] as const;
export type StoreMode = (typeof STORE_MODES)[number];

/** The state of the store account, which outlives an installation of the app. */
export interface FakeStoreState {
  readonly mode: StoreMode;
  readonly owned: boolean;
}

export interface FakePurchaseService extends PurchaseService {
  /** Set `owned` to `false` for a refund, which a real store does not announce either. */
  readonly account: StoreApi<FakeStoreState>;
  approvePendingPurchase(): Promise<void>;
}

export function createFakePurchaseService(
  initialState: Partial<FakeStoreState> = {},
): FakePurchaseService {
  const account = createStore<FakeStoreState>(() => ({
    mode: 'online',
    owned: false,
    ...initialState,
  }));
  let ownershipListener: OwnershipListener | null = null;

  async function findFailure(): Promise<StoreFailure | null> {
    const { mode } = account.getState();
    if (mode === 'offline') return 'offline';
    if (mode === 'error') return 'failed';
    if (mode !== 'slow') return null;
    await new Promise((resolve) => setTimeout(resolve, STORE_TIMEOUT_MS));
    return 'timeout';
  }

  async function publishOwnership(): Promise<OwnershipResult> {
    const { owned } = account.getState();
    await ownershipListener?.({ productId: MASTER_PACK_PRODUCT_ID, owned }).catch(console.warn);
    return owned ? 'owned' : 'notOwned';
  }

  async function approvePendingPurchase(): Promise<void> {
    account.setState({ owned: true });
    await publishOwnership();
  }

  const verifyOwnership = async (): Promise<OwnershipResult> =>
    (await findFailure()) ?? publishOwnership();

  return {
    account,
    approvePendingPurchase,
    verifyOwnership,
    restorePurchase: verifyOwnership,
    async fetchProduct() {
      const failure = await findFailure();
      return failure === null
        ? { status: 'available', displayPrice: '$4.99' }
        : { status: failure };
    },
    async purchaseProduct() {
      const failure = await findFailure();
      if (failure !== null) return failure;
      if (account.getState().mode === 'cancel') return 'cancelled';
      if (account.getState().mode === 'pending') return 'pending';
      await approvePendingPurchase();
      return 'purchased';
    },
    setOwnershipListener(listener) {
      ownershipListener = listener;
    },
  };
}
