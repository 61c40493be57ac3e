import { advancePose, type Pose } from '../../core/geometry/pose';
import type { PositionedSegment } from '../../core/path/drivePath';
import { computeCurvaturePerM, computeSteeringWheelAngleDeg } from '../../core/vehicle/steering';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { measurePathError, type PathError } from './pathError';
import { computeFeedbackPerM } from './steeringControl';

const MAX_MOVE_M = 0.1;
const MIN_MOVE_M = 0.005;
/** A car that has not passed a segment after this much extra distance skips it. */
const MAX_DETOUR_M = 5;

/** A short arc, with the state of the car at its end. */
export interface Move extends Pick<VehicleState, 'pose' | 'steeringWheelAngleDeg' | 'gear'> {
  /** Unsigned. */
  readonly distanceM: number;
}

/**
 * Yields the moves of an ideal path follower, which steers without delay, from `startPose` to the
 * end of `segments`. It ignores obstacles. `error` is the path error before the move.
 */
export function* predictMoves(
  segments: readonly PositionedSegment[],
  startPose: Pose,
): Generator<Move & { readonly error: PathError }, void> {
  let pose = startPose;
  for (const segment of segments) {
    const maxMoveCount = (Math.abs(segment.lengthM) + MAX_DETOUR_M) / MAX_MOVE_M;
    for (let moveCount = 0; moveCount < maxMoveCount; moveCount += 1) {
      const error = measurePathError(segment, pose);
      if (error.remainingM < MIN_MOVE_M) break;
      const distanceM = Math.min(error.remainingM, MAX_MOVE_M);
      const steeringWheelAngleDeg = computeSteeringWheelAngleDeg(
        segment.curvaturePerM + computeFeedbackPerM(segment, error),
      );
      const curvaturePerM = computeCurvaturePerM(steeringWheelAngleDeg);
      pose = advancePose(pose, distanceM * Math.sign(segment.lengthM), curvaturePerM);
      yield { pose, steeringWheelAngleDeg, gear: segment.gear, distanceM, error };
    }
  }
}
