import type { Counterfactual, Diagnosis, Fault } from '../../core/attempt/diagnosis';
import { isAtTraceEnd } from '../trace';
import { measureCorrectionM, type Deviation } from './deviation';

/** A larger change is a different drive, not a correction of this one. */
const MAX_CORRECTION_M = 3;

export type Advice = Omit<Diagnosis, 'contact'>;

export function createGeneralAdvice(fault: Fault, causeTimeSec: number | null): Advice {
  return { fault, correctionM: null, causeTimeSec };
}

/** The advice states a distance only if a counterfactual run confirms it. */
export function createAdvice(deviation: Deviation, counterfactual: Counterfactual | null): Advice {
  const advice = createGeneralAdvice(deviation.fault, deviation.cause.timeSec);
  if (counterfactual === null) return advice;
  return { ...advice, correctionM: findCorrectionM(deviation), counterfactual };
}

function findCorrectionM({ fault, cause, adjustment }: Deviation): number | null {
  // If the failure came before the steering, how late the learner would have steered is unknown.
  const isUnknown =
    isAtTraceEnd(cause) && (fault === 'turnedLate' || fault === 'counterSteeredLate');
  if (isUnknown || !('shift' in adjustment)) return null;
  const correctionM = measureCorrectionM(adjustment.shift);
  return correctionM <= MAX_CORRECTION_M ? correctionM : null;
}
