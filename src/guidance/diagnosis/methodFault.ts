import type { Counterfactual, Fault } from '../../core/attempt/diagnosis';
import { BODY_LENGTH_M } from '../../core/vehicle/dimensions';
import { getSpeedKmh } from '../../core/vehicle/vehicleState';
import type { Route } from '../route';
import { findSampleBefore, getLastSample, type Trace } from '../trace';
import { createAdvice, createGeneralAdvice, type Advice } from './advice';
import type { Deviation } from './deviation';
import { listRecentManoeuvres, type DrivenManoeuvre } from './drivenManoeuvre';
import { measureDeviations } from './measureDeviations';
import { canFinish, avoidsContact, verifyAdvice } from './verifyAdvice';

/** At this multiple of a turn's speed, late steering comes from the speed. */
const OVERSPEED_FACTOR = 2;
const MIN_OVERSPEED_KMH = 6;
const LARGE_DEVIATION_MAGNITUDE = 3;
const LATE_STEERING_FAULTS: readonly Fault[] = ['turnedLate', 'insufficientLock', 'unwoundLate'];

/**
 * Returns the advice for the largest deviation from the method that bears on the failure at the end
 * of `trace`; `null` if there is none, or if the learner did not attempt the method.
 */
export function findMethodFault(route: Route, trace: Trace, endsInContact: boolean): Advice | null {
  const candidates = listRecentManoeuvres(trace, route.segments).flatMap((manoeuvre) =>
    measureDeviations(route.segments, manoeuvre).map((deviation) => ({ manoeuvre, deviation })),
  );
  for (const { manoeuvre, deviation } of candidates) {
    if (isUnrelatedToFailure(route, manoeuvre, deviation)) continue;
    const counterfactual = findCounterfactual(route, trace, manoeuvre, deviation);
    if (counterfactual === null && !(endsInContact && avoidsContact(route, trace, deviation))) {
      continue;
    }
    if (isCausedBySpeed(route, manoeuvre, deviation)) {
      return createGeneralAdvice('tooFast', deviation.cause.timeSec);
    }
    const fault = followsEarlyGearChange(trace, deviation) ? 'changedGearEarly' : deviation.fault;
    return createAdvice({ ...deviation, fault }, counterfactual);
  }
  return null;
}

/** A small deviation that left the manoeuvre intact is not the cause of a failure well after it. */
function isUnrelatedToFailure(
  route: Route,
  { turns }: DrivenManoeuvre,
  { magnitude }: Deviation,
): boolean {
  const { end } = turns[turns.length - 1];
  return (
    magnitude < LARGE_DEVIATION_MAGNITUDE &&
    end.odometerM < -BODY_LENGTH_M &&
    canFinish(route, end.vehicle)
  );
}

function findCounterfactual(
  route: Route,
  trace: Trace,
  { turns }: DrivenManoeuvre,
  deviation: Deviation,
): Counterfactual | null {
  if ('turn' in deviation.adjustment) return verifyAdvice(route, trace, deviation, deviation.cause);
  const { end } = turns[turns.length - 1];
  // Steering after the manoeuvre can be a reaction to the deviation, so try without it too.
  return (
    verifyAdvice(route, trace, deviation, getLastSample(trace)) ??
    verifyAdvice(route, trace, deviation, end)
  );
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
function followsEarlyGearChange(trace: Trace, { fault, cause, adjustment }: Deviation): boolean {
  if (fault !== 'turnedLate' || !('shift' in adjustment)) return false;
  return (
    findSampleBefore(trace, cause, Math.abs(adjustment.shift.forwardM) / 2).vehicle.gear !==
    cause.vehicle.gear
  );
}
