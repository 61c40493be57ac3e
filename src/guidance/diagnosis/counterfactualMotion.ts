import { advancePose, toLocalPoint, toWorldPoint, type Pose } from '../../core/geometry/pose';
import type { PositionedSegment } from '../../core/path/drivePath';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { locateOnPath } from '../follower/locateOnPath';
import { predictMoves, type Move } from '../follower/predictMoves';
import type { Shift } from './deviation';

/** A car this close to the reference path reaches the goal, as the demonstration does. */
const REJOINED_LATERAL_M = 0.03;
const REJOINED_HEADING_RAD = 0.015;
/** A prediction covers at least this distance before a rejoined car ends it. */
const MIN_FINISH_LENGTH_M = 45;

export const NO_SHIFT: Shift = { forwardM: 0, leftM: 0, curvaturePerM: 0 };

/** Returns `pose` displaced by the share `ratio` of `shift`. */
export function shiftPose(pose: Pose, shift: Shift, ratio: number): Pose {
  const advancedPose = advancePose(pose, shift.forwardM * ratio, shift.curvaturePerM);
  const { x, z } = toWorldPoint(advancedPose, { forwardM: 0, leftM: shift.leftM * ratio });
  return { x, z, heading: advancedPose.heading };
}

/**
 * Returns a function from each later pose of a drive to the pose that the same steering, by
 * distance, gives after `shift` at `causePose`. The vehicle model makes that a rigid motion.
 */
export function createShiftTransform(causePose: Pose, shift: Shift): (pose: Pose) => Pose {
  const shiftedPose = shiftPose(causePose, shift, 1);
  return (pose) => {
    const { x, z } = toWorldPoint(shiftedPose, toLocalPoint(causePose, pose));
    return { x, z, heading: pose.heading + shiftedPose.heading - causePose.heading };
  };
}

/**
 * Returns the path follower's moves from `vehicle` to the goal, or until it has rejoined a long
 * path.
 */
export function predictFinish(
  segments: readonly PositionedSegment[],
  vehicle: Pick<VehicleState, 'pose' | 'gear'>,
): { moves: Move[]; hasRejoined: boolean } {
  const { segmentIndex } = locateOnPath(segments, vehicle);
  const moves: Move[] = [];
  let lengthM = 0;
  for (const move of predictMoves(segments.slice(segmentIndex), vehicle.pose)) {
    const { lateralM, headingRad } = move.error;
    const hasRejoined =
      Math.abs(lateralM) < REJOINED_LATERAL_M && Math.abs(headingRad) < REJOINED_HEADING_RAD;
    if (hasRejoined && lengthM >= MIN_FINISH_LENGTH_M) return { moves, hasRejoined };
    moves.push(move);
    lengthM += move.distanceM;
  }
  return { moves, hasRejoined: false };
}
