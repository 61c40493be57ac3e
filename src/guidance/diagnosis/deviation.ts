import type { Counterfactual, Fault } from '../../core/attempt/diagnosis';
import { toLocalPoint, toWorldPoint, type LocalPoint } from '../../core/geometry/pose';
import type { PositionedSegment } from '../../core/path/drivePath';
import { RAD_PER_DEG } from '../../core/units';
import type { TraceSample } from '../trace';

// The smallest deviations that a learner can act on. They make the kinds comparable.
export const DISTANCE_UNIT_M = 0.2;
export const LOCK_UNIT_RATIO = 0.075;
export const HEADING_UNIT_RAD = 5 * RAD_PER_DEG;

/** Advice states distances to the nearest 5 cm. */
const CORRECTION_STEPS_PER_M = 20;

export type Shift = Pick<Counterfactual, 'forwardM' | 'leftM' | 'curvaturePerM'>;

/** One way in which a drive differs from the method. */
export interface Deviation {
  readonly fault: Fault;
  /** In multiples of the unit of its kind; below 1 it is negligible. */
  readonly magnitude: number;
  readonly cause: TraceSample;
  /** Either the displacement at `cause` that undoes it, or the turn to drive from there instead. */
  readonly adjustment: { readonly shift: Shift } | { readonly turn: PositionedSegment };
}

/**
 * Returns the deviation of an input that came `lateM` too far along `segment`; negative if early.
 */
export function createTimingDeviation(
  [earlyFault, lateFault]: readonly [Fault, Fault],
  lateM: number,
  cause: TraceSample,
  { lengthM, curvaturePerM }: Pick<PositionedSegment, 'lengthM' | 'curvaturePerM'>,
): Deviation {
  return {
    fault: lateM < 0 ? earlyFault : lateFault,
    magnitude: Math.abs(lateM) / DISTANCE_UNIT_M,
    cause,
    adjustment: {
      shift: { forwardM: roundCorrectionM(-lateM * Math.sign(lengthM)), leftM: 0, curvaturePerM },
    },
  };
}

/**
 * `offset` is relative to the start of `segment`, from whose heading that of `cause` can differ.
 */
export function createOffsetDeviation(
  fault: Fault,
  offset: LocalPoint,
  cause: TraceSample,
  segment: PositionedSegment,
): Deviation {
  const { pose } = cause.vehicle;
  const correctedPoint = toWorldPoint(
    { ...pose, heading: segment.start.heading },
    { forwardM: roundCorrectionM(-offset.forwardM), leftM: roundCorrectionM(-offset.leftM) },
  );
  return {
    fault,
    magnitude: Math.hypot(offset.forwardM, offset.leftM) / DISTANCE_UNIT_M,
    cause,
    adjustment: { shift: { ...toLocalPoint(pose, correctedPoint), curvaturePerM: 0 } },
  };
}

export function measureCorrectionM({ forwardM, leftM }: Shift): number {
  return roundCorrectionM(Math.hypot(forwardM, leftM));
}

function roundCorrectionM(distanceM: number): number {
  return Math.round(distanceM * CORRECTION_STEPS_PER_M) / CORRECTION_STEPS_PER_M;
}
