import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { CourseSummary } from '../core/course/course';
import { MASTER_PACK_PRODUCT_ID, type ProductResult } from '../services/purchaseService';
import { useAppModel } from './appModel';

export function useOwnsMasterPack(): boolean {
  return useStore(useAppModel().entitlementStore, (entitlement) => entitlement.owned);
}

export function isCourseLocked(course: CourseSummary, ownsMasterPack: boolean): boolean {
  return course.pack === 'master' && !ownsMasterPack;
}

/** Verifies the entitlement on mount and on each return to the foreground: a refund emits no event. */
export function useEntitlementVerification(): void {
  const { purchaseService } = useAppModel().services;
  useEffect(() => {
    void purchaseService.verifyOwnership(MASTER_PACK_PRODUCT_ID);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void purchaseService.verifyOwnership(MASTER_PACK_PRODUCT_ID);
    });
    return () => subscription.remove();
  }, [purchaseService]);
}

export function useMasterPackProduct(): UseQueryResult<ProductResult> {
  const { purchaseService } = useAppModel().services;
  return useQuery({
    queryKey: ['product'],
    queryFn: () => purchaseService.fetchProduct(MASTER_PACK_PRODUCT_ID),
    gcTime: 0,
  });
}
