import { locateOnPath } from '../follower/locateOnPath';
import { measurePathError } from '../follower/pathError';
import type { Route } from '../route';
import { getLastSample, type Trace } from '../trace';
import { createAdvice, type Advice } from './advice';
import { createTimingDeviation } from './deviation';
import { verifyAdvice } from './verifyAdvice';

const MAX_STOPPING_ERROR_M = 5;

/**
 * Returns the advice for a car that ends `trace` short of or beyond a stop of the reference path,
 * if stopping there would have led to the goal.
 */
export function findStoppingFault(route: Route, trace: Trace): Advice | null {
  const end = getLastSample(trace);
  const { segmentIndex } = locateOnPath(route.segments, end.vehicle);
  const segment = route.segments[segmentIndex];
  if (route.segments.at(segmentIndex + 1)?.gear === segment.gear) return null;

  const lateM = -measurePathError(segment, end.vehicle.pose).remainingM;
  const deviation = createTimingDeviation(['stoppedEarly', 'stoppedLate'], lateM, end, segment);
  if (deviation.magnitude < 1 || Math.abs(lateM) > MAX_STOPPING_ERROR_M) return null;
  const counterfactual = verifyAdvice(route, trace, deviation, end);
  return counterfactual && createAdvice(deviation, counterfactual);
}
