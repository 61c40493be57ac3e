import { advancePose, type Pose } from '../../core/geometry/pose';
import type { Arc } from './arc';

const MIN_STEP_M = 0.02;
/** Clearance beyond the margin is measured only this far, because a wider query costs more. */
const MEASURED_RANGE_M = 0.6;
/** No point of the body moves faster than the rear axle by more than this factor. */
const MAX_BODY_SPEED_FACTOR = 1.65;
/**
 * A car within the margin may use up this share of its clearance, since steering away swings one
 * end in.
 */
const MAX_CLEARANCE_LOSS_RATIO = 0.25;
const MIN_RETAINED_CLEARANCE_M = 0.04;

/** The car and its surroundings, as the search sees them. */
export interface PlanningSpace {
  computeCurvaturePerM(steeringWheelAngleDeg: number): number;
  /** Returns at most `rangeM`. */
  measureClearanceM(pose: Pose, rangeM: number): number;
}

export interface Margin {
  readonly marginM: number;
  /** The clearance that a car within the margin has to gain for each meter that it moves. */
  readonly clearanceGainPerM: number;
}

export interface SweepState {
  readonly pose: Pose;
  readonly clearanceM: number;
  /** The largest clearance so far, or what `clearanceGainPerM` demands by now if that is more. */
  readonly expectedClearanceM: number;
}

interface Sweep extends SweepState {
  /** The signed part of the arc that keeps its clearance. */
  readonly lengthM: number;
}

export function createSweepState(space: PlanningSpace, pose: Pose): SweepState {
  const clearanceM = space.measureClearanceM(pose, MEASURED_RANGE_M);
  return { pose, clearanceM, expectedClearanceM: clearanceM };
}

/**
 * Moves along `arc` for as long as the car keeps `marginM` of clearance. The step grows with the
 * clearance (conservative advancement), so open road takes few measurements.
 */
export function sweepArc(
  space: PlanningSpace,
  start: SweepState,
  arc: Arc,
  { marginM, clearanceGainPerM }: Margin,
): Sweep {
  const curvaturePerM = space.computeCurvaturePerM(arc.steeringWheelAngleDeg);
  const speedFactor = curvaturePerM === 0 ? 1 : MAX_BODY_SPEED_FACTOR;
  const totalM = Math.abs(arc.lengthM);
  const directionSign = Math.sign(arc.lengthM);
  let { pose, clearanceM, expectedClearanceM } = start;
  let sweptM = 0;

  while (sweptM < totalM) {
    const requiredM = Math.min(marginM, computeRetainedClearanceM(expectedClearanceM));
    const stepM = Math.max(MIN_STEP_M, (clearanceM - requiredM / 2) / speedFactor);
    const nextM = Math.min(totalM, sweptM + stepM);
    const nextPose = advancePose(start.pose, nextM * directionSign, curvaturePerM);
    const nextClearanceM = space.measureClearanceM(nextPose, marginM + MEASURED_RANGE_M);
    if (nextClearanceM < requiredM) break;
    pose = nextPose;
    clearanceM = nextClearanceM;
    expectedClearanceM = Math.max(
      expectedClearanceM + (nextM - sweptM) * clearanceGainPerM,
      clearanceM,
    );
    sweptM = nextM;
  }
  return { pose, clearanceM, expectedClearanceM, lengthM: sweptM * directionSign };
}

function computeRetainedClearanceM(expectedClearanceM: number): number {
  return (
    expectedClearanceM -
    MAX_CLEARANCE_LOSS_RATIO * Math.max(0, expectedClearanceM - MIN_RETAINED_CLEARANCE_M)
  );
}
