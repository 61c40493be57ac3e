import type { Pose } from '../../core/geometry/pose';
import {
  positionSegments,
  sampleSegment,
  type DrivePath,
  type PositionedSegment,
} from '../../core/path/drivePath';
import type { ObstacleIndex } from '../../core/simulation/obstacleIndex';
import { MAX_STEERING_WHEEL_ANGLE_DEG } from '../../core/vehicle/steering';
import { measurePathError } from '../follower/pathError';
import type { CueAction, CueTarget } from './cue';

/** From this angle on, too little lock is left to correct a turn that started late. */
const TIGHT_TURN_DEG = 450;
const LARGE_STEERING_CHANGE_DEG = 300;
const NARROW_CLEARANCE_M = 0.47;
const CLEARANCE_SAMPLE_SPACING_M = 0.25;
/** A rolling car covers a segment of this length before a large turn of the wheel is complete. */
const SHORT_SEGMENT_M = 2;
/** The distance that it takes to steer away the error of a rolling start. */
const SETTLING_DISTANCE_M = 5;

type Pace = Extract<CueAction, 'go' | 'slow' | 'stop'>;

interface MeasuredSegment extends PositionedSegment {
  /** Whether the clearance falls below `NARROW_CLEARANCE_M` anywhere on the segment. */
  readonly isNarrow: boolean;
}

/** The next change that the learner has to make, at the end of a segment or beyond it. */
interface SegmentTarget {
  readonly target: Exclude<CueTarget, 'stopLine'>;
  /** Distance from the end of the segment to `target`. */
  readonly targetOffsetM: number;
  readonly targetPace: Pace;
  /** Unsigned change of the steering wheel angle at `target`. */
  readonly steeringChangeDeg: number;
}

export type CueSegment = MeasuredSegment & SegmentTarget;

export function listCueSegments(obstacleIndex: ObstacleIndex, path: DrivePath): CueSegment[] {
  const segments = positionSegments(path).map((segment) => ({
    ...segment,
    isNarrow: sampleSegment(segment, CLEARANCE_SAMPLE_SPACING_M).some(
      (pose) => obstacleIndex.findProximity(pose, NARROW_CLEARANCE_M) !== null,
    ),
  }));
  return segments.map((segment, index) => ({
    ...segment,
    ...findTarget(segment, segments.slice(index + 1)),
  }));
}

function findTarget(
  segment: MeasuredSegment,
  nextSegments: readonly MeasuredSegment[],
): SegmentTarget {
  let targetOffsetM = 0;
  for (const [index, next] of nextSegments.entries()) {
    const steeringChangeDeg = Math.abs(next.steeringWheelAngleDeg - segment.steeringWheelAngleDeg);
    if (next.gear !== segment.gear) {
      return { target: 'gearChange', targetOffsetM, steeringChangeDeg, targetPace: 'stop' };
    }
    if (steeringChangeDeg > 0) {
      const targetPace = selectEntryPace(nextSegments.slice(index), steeringChangeDeg);
      return { target: 'steeringChange', targetOffsetM, steeringChangeDeg, targetPace };
    }
    targetOffsetM += Math.abs(next.lengthM);
  }
  return { target: 'goal', targetOffsetM, steeringChangeDeg: 0, targetPace: 'stop' };
}

/** The learner stops to steer only where a rolling start of `segments` would be too inexact. */
function selectEntryPace(segments: readonly MeasuredSegment[], steeringChangeDeg: number): Pace {
  const [segment] = segments;
  if (steeringChangeDeg < LARGE_STEERING_CHANGE_DEG) return segment.isNarrow ? 'slow' : 'go';
  const isShort = Math.abs(segment.lengthM) < SHORT_SEGMENT_M;
  const crossesCenter = steeringChangeDeg > MAX_STEERING_WHEEL_ANGLE_DEG;
  return isShort || crossesCenter || leadsIntoNarrowTurn(segments) ? 'stop' : 'slow';
}

function leadsIntoNarrowTurn(segments: readonly MeasuredSegment[]): boolean {
  let distanceM = 0;
  for (const segment of segments) {
    if (segment.isNarrow && isTightTurn(segment)) return true;
    distanceM += Math.abs(segment.lengthM);
    if (distanceM > SETTLING_DISTANCE_M) break;
  }
  return false;
}

/**
 * A tight turn ends at its final heading, wherever the car is by then. Before a gear change, the
 * position counts instead, because an obstacle is ahead.
 */
export function measureRemainingM(segment: CueSegment, pose: Pose): number {
  const { remainingM, headingRad } = measurePathError(segment, pose);
  if (!isTightTurn(segment) || segment.target === 'gearChange') return remainingM;
  return remainingM - (headingRad / segment.curvaturePerM) * Math.sign(segment.lengthM);
}

function isTightTurn(segment: PositionedSegment): boolean {
  return Math.abs(segment.steeringWheelAngleDeg) >= TIGHT_TURN_DEG;
}
