import DatabaseIcon from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../core/settings/settings';
import { useAppModel } from '../state/appModel';
import { useShowToast } from '../ui/Toast';

/** Returns a function that applies settings at once, and tells the user if they are not saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { settingsStore } = useAppModel();
  const showToast = useShowToast();
  return (changes) => {
    settingsStore
      .getState()
      .updateSettings(changes)
      .catch(() =>
        showToast({
          color: 'red',
          icon: DatabaseIcon,
          title: t('errors.saveSetting.title'),
          body: t('errors.saveSetting.body'),
        }),
      );
  };
}
