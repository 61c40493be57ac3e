import type { Ownership } from '../services/purchaseService';
import type { Database } from './database';

export interface Entitlement extends Ownership {
  /** When the store last confirmed `owned`, in ISO 8601; `null` if it never has. */
  readonly verifiedAt: string | null;
}

export interface EntitlementRepository {
  loadEntitlement(productId: string): Promise<Entitlement>;
  saveEntitlement(entitlement: Entitlement): Promise<void>;
}

export function createEntitlementRepository(database: Database): EntitlementRepository {
  return {
    async loadEntitlement(productId) {
      const rows = await database.runQuery<{ owned: number; verifiedAt: string | null }>(
        'SELECT owned, verifiedAt FROM entitlements WHERE productId = ?',
        [productId],
      );
      const row = rows.at(0);
      return { productId, owned: row?.owned === 1, verifiedAt: row?.verifiedAt ?? null };
    },

    async saveEntitlement({ productId, owned, verifiedAt }) {
      await database.runQuery(
        'INSERT OR REPLACE INTO entitlements (productId, owned, verifiedAt) VALUES (?, ?, ?)',
        [productId, Number(owned), verifiedAt],
      );
    },
  };
}
