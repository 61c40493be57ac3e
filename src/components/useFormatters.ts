import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../state/useSetting';
import { createFormatters, type Formatters } from './formatting';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const units = useSetting('units');
  return useMemo(() => createFormatters(t, i18n.language, units), [t, i18n.language, units]);
}
