import type { ErrorCode, Purchase } from 'expo-iap';
import { TimeoutError } from 'p-timeout';

import type { PurchaseResult, StoreFailure } from '../services/purchaseService';

type StoreErrorCode = `${ErrorCode}`;

const OFFLINE_CODES: readonly (StoreErrorCode | undefined)[] = [
  'network-error',
  'service-error',
  'service-disconnected',
  'connection-closed',
  'init-connection',
];

/** `alreadyOwned` needs an ownership check before it becomes a `PurchaseResult`. */
export type RequestResult = PurchaseResult | 'alreadyOwned';

export class StoreUnavailableError extends Error {
  readonly code: StoreErrorCode = 'init-connection';
}

/** iOS reports a refunded transaction as purchased too, with a revocation date. */
export function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
}

export function isValidPurchase(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !isRevoked(purchase);
}

export function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

export function toStoreFailure(error: unknown): StoreFailure {
  const code = getErrorCode(error);
  if (error instanceof TimeoutError || code === 'service-timeout') return 'timeout';
  return OFFLINE_CODES.includes(code) ? 'offline' : 'failed';
}

export function toRequestResult(error: unknown): RequestResult {
  switch (getErrorCode(error)) {
    case 'user-cancelled':
      return 'cancelled';
    case 'deferred-payment':
    case 'pending':
      return 'pending';
    case 'already-owned':
      return 'alreadyOwned';
    default:
      return toStoreFailure(error);
  }
}

function getErrorCode(error: unknown): StoreErrorCode | undefined {
  return (error as { code?: StoreErrorCode }).code;
}
