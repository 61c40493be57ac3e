import type { Counterfactual, Diagnosis, Fault } from '../../core/attempt/diagnosis';
import { getSpeedKmh } from '../../core/vehicle/vehicleState';
import type { Route } from '../route';
import { measureDeviations, type Deviation } from './deviations';
import { listRecentManoeuvres, type DrivenManoeuvre } from './drivenManoeuvre';
import { findSampleBefore, type Trace } from '../trace';
import { canFinish, relievesContact, verifyAdvice } from './verifyAdvice';

/** At this multiple of a turn's speed, late steering comes from the speed. */
const OVERSPEED_FACTOR = 2;
const MIN_OVERSPEED_KMH = 6;
const LATE_STEERING_FAULTS: readonly Fault[] = ['turnedLate', 'insufficientLock', 'unwoundLate'];

export type Advice = Omit<Diagnosis, 'contact'>;

export function createGeneralAdvice(fault: Fault, causeTimeSec: number | null): Advice {
  return { fault, correctionM: null, causeTimeSec };
}

/** The advice states a distance only if a counterfactual run confirms it. */
export function createAdvice(
  { fault, cause, remedy }: Deviation,
  counterfactual: Counterfactual | null,
): Advice {
  if (counterfactual === null) return createGeneralAdvice(fault, cause.timeSec);
  // If the failure came before the steering, how late the learner would have steered is unknown.
  const isUnknown =
    cause.odometerM === 0 && (fault === 'turnedLate' || fault === 'counterSteeredLate');
  const correctionM =
    'shift' in remedy && !isUnknown ? Math.abs(remedy.shift.forwardM + remedy.shift.leftM) : null;
  return { fault, correctionM, causeTimeSec: cause.timeSec, counterfactual };
}

/**
 * Returns the advice for the largest deviation from the method that bears on the failure at the end
 * of `trace`; `null` if there is none, or if the learner did not attempt the method.
 */
export function findMethodFault(route: Route, trace: Trace, endsInContact: boolean): Advice | null {
  const candidates = listRecentManoeuvres(trace, route.segments).flatMap((manoeuvre) =>
    measureDeviations(route.segments, manoeuvre).map((deviation) => ({ manoeuvre, deviation })),
  );
  for (const { manoeuvre, deviation } of candidates) {
    const counterfactual = findCounterfactual(route, trace, manoeuvre, deviation);
    if (counterfactual === null && !(endsInContact && relievesContact(route, trace, deviation)))
      continue;
    if (isCausedBySpeed(route, manoeuvre, deviation))
      return createGeneralAdvice('tooFast', deviation.cause.timeSec);
    const fault = followsEarlyGearChange(trace, deviation) ? 'changedGearEarly' : deviation.fault;
    return createAdvice({ ...deviation, fault }, counterfactual);
  }
  return null;
}

function findCounterfactual(
  route: Route,
  trace: Trace,
  { turns }: DrivenManoeuvre,
  deviation: Deviation,
): Counterfactual | null {
  if ('turn' in deviation.remedy) return verifyAdvice(route, trace, deviation, deviation.cause);
  const counterfactual = verifyAdvice(route, trace, deviation, trace[trace.length - 1]);
  if (counterfactual !== null) return counterfactual;

  // Steering after the manoeuvre can be a reaction to the deviation, which the advice makes needless.
  const { end } = turns[turns.length - 1];
  const wasAlreadyLost = end.odometerM < 0 && !canFinish(route, end.vehicle);
  return wasAlreadyLost ? verifyAdvice(route, trace, deviation, end) : null;
}

function isCausedBySpeed(
  { segments }: Route,
  { turns }: DrivenManoeuvre,
  { fault, cause }: Deviation,
): boolean {
  const limitKmh = Math.max(
    MIN_OVERSPEED_KMH,
    OVERSPEED_FACTOR * segments[turns[0].segmentIndex].speedKmh,
  );
  return LATE_STEERING_FAULTS.includes(fault) && getSpeedKmh(cause.vehicle) > limitKmh;
}

/** A learner cannot turn sooner than the gear change, and has to go further before it instead. */
function followsEarlyGearChange(trace: Trace, { fault, cause, remedy }: Deviation): boolean {
  if (fault !== 'turnedLate' || !('shift' in remedy)) return false;
  return (
    findSampleBefore(trace, cause, Math.abs(remedy.shift.forwardM) / 2).vehicle.gear !==
    cause.vehicle.gear
  );
}
