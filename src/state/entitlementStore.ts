import { createStore, type StoreApi } from 'zustand';

import { MASTER_PACK_PRODUCT_ID, type PurchaseService } from '../services/purchaseService';
import type { Entitlement, EntitlementRepository } from '../storage/entitlementRepository';

/** Starts from the cached entitlement, which stands until the store reports another. */
export async function createEntitlementStore(
  repository: EntitlementRepository,
  purchaseService: PurchaseService,
): Promise<StoreApi<Entitlement>> {
  const cachedEntitlement = await repository.loadEntitlement(MASTER_PACK_PRODUCT_ID);
  const store = createStore(() => cachedEntitlement);

  purchaseService.setOwnershipListener(async (ownership) => {
    if (ownership.productId !== MASTER_PACK_PRODUCT_ID) return;
    const entitlement = { ...ownership, verifiedAt: new Date().toISOString() };
    store.setState(entitlement);
    await repository.saveEntitlement(entitlement);
  });
  return store;
}
