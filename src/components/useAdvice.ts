import { useTranslation } from 'react-i18next';

import { MEASURED_FAULTS, type Diagnosis, type Fault } from '../core/attempt/diagnosis';
import { useFormatters } from './useFormatters';

function isMeasuredFault(fault: Fault): fault is (typeof MEASURED_FAULTS)[number] {
  return MEASURED_FAULTS.some((measuredFault) => measuredFault === fault);
}

/** Returns the change to make. It states a distance only when the diagnosis has verified one. */
export function useAdvice({
  fault,
  correctionM,
}: Pick<Diagnosis, 'fault' | 'correctionM'>): string {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  if (correctionM === null || !isMeasuredFault(fault)) return t(`faults.${fault}.advice`);
  return t(`faults.${fault}.measured`, { length: formatLength(correctionM) });
}
