import type { Fault } from '../../core/attempt/diagnosis';
import { measureDistanceM } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import { findGoalViolation, type GoalViolation } from '../../core/simulation/goal';
import type { RouteProgress } from '../../core/simulation/routeProgress';
import { locateOnPath } from '../follower/locateOnPath';
import { listSideCurbs } from '../parkingQuality';
import type { Route } from '../route';
import { getLastSample, type Trace } from '../trace';
import { createGeneralAdvice, type Advice } from './advice';
import { findMethodFault } from './methodFault';
import { findStoppingFault } from './stoppingFault';

const ON_ROUTE_MISMATCH_M = 3;

/** Returns the advice for a run that reached its time limit at the end of `trace`. */
export function findMissedGoalFault(route: Route, trace: Trace, progress: RouteProgress): Advice {
  const { vehicle, timeSec } = getLastSample(trace);
  const violation = findGoalViolation(route.course, route.goal, progress, vehicle.pose);
  if (violation === null) return createGeneralAdvice('tooSlow', null);
  if (route.goal.kind === 'reversePark' && progress.goalEntryGear === 'D') {
    return createGeneralAdvice('enteredForward', trace[0].timeSec);
  }

  const lastSegment = route.segments[route.segments.length - 1];
  const { segmentIndex, mismatchM } = locateOnPath(route.segments, {
    pose: vehicle.pose,
    gear: lastSegment.gear,
  });
  const isAtGoal =
    segmentIndex >= route.segments.length - 2 &&
    measureDistanceM(vehicle.pose, route.goal) <= route.goal.l;
  if (!isAtGoal) {
    return mismatchM > ON_ROUTE_MISMATCH_M
      ? createGeneralAdvice('leftRoute', trace[0].timeSec)
      : createGeneralAdvice('tooSlow', null);
  }

  const fault = classifyViolation(route, vehicle.pose, violation);
  if (fault === 'leftRoute') return createGeneralAdvice(fault, trace[0].timeSec);
  const isStoppingFault = fault === 'stoppedEarly' || fault === 'stoppedLate';
  const stoppingAdvice = isStoppingFault ? findStoppingFault(route, trace) : null;
  return (
    stoppingAdvice ?? findMethodFault(route, trace, false) ?? createGeneralAdvice(fault, timeSec)
  );
}

function classifyViolation(
  { course, goal, segments }: Route,
  pose: Pose,
  { kind }: GoalViolation,
): Fault {
  const segment = segments[segments.length - 1];
  switch (kind) {
    case 'heading': {
      const turnRad = segment.curvaturePerM * segment.lengthM;
      const isTurnIncomplete = wrapAngle(goal.heading - pose.heading) * turnRad > 0;
      return isTurnIncomplete ? 'unwoundEarly' : 'endedSkewed';
    }
    case 'forward':
    case 'backward':
      return (kind === 'forward') === (segment.gear === 'D') ? 'stoppedEarly' : 'stoppedLate';
    case 'left':
    case 'right':
      return listSideCurbs(course, goal).length === 1 ? 'endedFarFromCurb' : 'endedOffCenter';
    default:
      return 'leftRoute';
  }
}
