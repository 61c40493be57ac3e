import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import InfoIcon from 'lucide-react-native/icons/info';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import {
  MASTER_PACK_PRODUCT_ID,
  type OwnershipResult,
  type PurchaseResult,
  type StoreFailure,
} from '../services/purchaseService';
import { useAppModel } from '../state/appModel';
import { useShowToast, type ToastMessage } from '../ui/Toast';

type StoreNotice = StoreFailure | OwnershipResult;

const NOTICE_STYLES: Record<StoreNotice, Pick<ToastMessage, 'color' | 'icon'>> = {
  owned: { color: 'green', icon: LockOpenIcon },
  notOwned: { color: 'blue', icon: InfoIcon },
  offline: { color: 'red', icon: WifiOffIcon },
  timeout: { color: 'red', icon: HourglassIcon },
  failed: { color: 'red', icon: TriangleAlertIcon },
};

type StoreAction = 'purchase' | 'restore';

interface StoreActions {
  readonly activeAction: StoreAction | null;
  /** Whether the latest purchase waits for an approval or a payment. */
  readonly isPurchasePending: boolean;
  /** Does nothing while another action is active. */
  readonly startAction: (action: StoreAction) => void;
}

export function useStoreActions(): StoreActions {
  const { t } = useTranslation();
  const { purchaseService } = useAppModel().services;
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutationKey = ['store'];

  const activeActions = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as StoreAction,
  });
  const mutation = useMutation({
    mutationKey,
    mutationFn: (action: StoreAction): Promise<PurchaseResult | OwnershipResult> =>
      action === 'purchase'
        ? purchaseService.purchaseProduct(MASTER_PACK_PRODUCT_ID)
        : purchaseService.restorePurchase(MASTER_PACK_PRODUCT_ID),
    onSuccess(result) {
      if (result === 'purchased' || result === 'pending' || result === 'cancelled') return;
      showToast({
        ...NOTICE_STYLES[result],
        title: t(`store.${result}.title`),
        body: t(`store.${result}.body`),
      });
    },
  });

  return {
    activeAction: activeActions.at(0) ?? null,
    isPurchasePending: mutation.data === 'pending',
    startAction(action) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(action);
    },
  };
}
