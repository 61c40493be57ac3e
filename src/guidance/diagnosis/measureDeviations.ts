import { advancePose, toLocalPoint, type Pose } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import type { PositionedSegment } from '../../core/path/drivePath';
import { isAtTraceEnd } from '../trace';
import {
  createOffsetDeviation,
  createTimingDeviation,
  DISTANCE_UNIT_M,
  HEADING_UNIT_RAD,
  LOCK_UNIT_RATIO,
  type Deviation,
} from './deviation';
import type { DrivenManoeuvre } from './drivenManoeuvre';
import type { DrivenTurn } from './drivenTurns';

/**
 * Returns the deviations of at least one unit, largest first. Each turn after the first is measured
 * from the one before it, so a single mistake produces a single deviation.
 */
export function measureDeviations(
  segments: readonly PositionedSegment[],
  { turns, isUTurn }: DrivenManoeuvre,
): Deviation[] {
  return [
    measureTurnIn(segments[turns[0].segmentIndex], turns[0]),
    measureStartOffset(segments[turns[0].segmentIndex], turns[0], isUTurn),
    ...turns.flatMap((turn) => [
      measureLock(segments[turn.segmentIndex], turn),
      measureTurnEnd(segments, turn),
    ]),
    ...turns.slice(1).map((turn, index) => measureLink(segments, turns[index], turn)),
  ]
    .filter((deviation): deviation is Deviation => deviation !== null && deviation.magnitude >= 1)
    .sort((first, second) => second.magnitude - first.magnitude);
}

function measureTurnIn(segment: PositionedSegment, turn: DrivenTurn): Deviation {
  const { forwardM } = turn.turnInPoint;
  const fault = forwardM * segment.lengthM < 0 ? 'turnedEarly' : 'turnedLate';
  return createOffsetDeviation(fault, { forwardM, leftM: 0 }, turn.start, segment);
}

function measureStartOffset(
  segment: PositionedSegment,
  turn: DrivenTurn,
  isUTurn: boolean,
): Deviation | null {
  const { leftM } = turn.turnInPoint;
  const isInside = leftM * segment.curvaturePerM > 0;
  if (isUTurn && !isInside) return null;
  const insideFault = isUTurn ? 'startedWide' : 'startedClose';
  const fault = isInside ? insideFault : 'startedFar';
  return createOffsetDeviation(fault, { forwardM: 0, leftM }, turn.start, segment);
}

function measureLock(segment: PositionedSegment, turn: DrivenTurn): Deviation {
  const lockRatio = turn.lockDeg / segment.steeringWheelAngleDeg;
  const sameSideFault = lockRatio < 1 ? 'insufficientLock' : 'excessiveLock';
  return {
    fault: lockRatio < 0 ? 'oppositeLock' : sameSideFault,
    magnitude: Math.abs(lockRatio - 1) / LOCK_UNIT_RATIO,
    cause: turn.start,
    adjustment: { turn: segment },
  };
}

function measureTurnEnd(
  segments: readonly PositionedSegment[],
  turn: DrivenTurn,
): Deviation | null {
  const segment = segments[turn.segmentIndex];
  const next = segments.at(turn.segmentIndex + 1);
  const headingErrorRad = wrapAngle(turn.end.vehicle.pose.heading - segment.end.heading);
  const lateM = (headingErrorRad / segment.curvaturePerM) * Math.sign(segment.lengthM);
  const isInterrupted = isAtTraceEnd(turn.end) && lateM < 0;
  if (isInterrupted || turn.lockDeg * segment.steeringWheelAngleDeg < 0) return null;

  const isStoppingError = next === undefined ? lateM > 0 : next.gear !== segment.gear;
  if (isStoppingError) {
    return createTimingDeviation(['changedGearEarly', 'stoppedLate'], lateM, turn.end, segment);
  }
  if (next !== undefined && next.curvaturePerM !== 0) {
    return createTimingDeviation(
      ['counterSteeredEarly', 'counterSteeredLate'],
      lateM,
      turn.end,
      segment,
    );
  }
  // A reaction to an earlier deviation ranks below any other.
  const maxMagnitude = isSteeringBackToPath(segment, turn.end.vehicle.pose) ? 1 : Infinity;
  return {
    fault: lateM < 0 ? 'unwoundEarly' : 'unwoundLate',
    magnitude: Math.min(Math.abs(headingErrorRad) / HEADING_UNIT_RAD, maxMagnitude),
    cause: turn.start,
    adjustment: { turn: segment },
  };
}

/** Tells whether a turn that ends at `pose` had run off the path and now points back to it. */
function isSteeringBackToPath(
  { end, lengthM, curvaturePerM }: PositionedSegment,
  pose: Pose,
): boolean {
  const headingErrorRad = wrapAngle(pose.heading - end.heading);
  const parallelPose = advancePose(pose, -headingErrorRad / curvaturePerM, curvaturePerM);
  const leftwardSign = Math.sign(headingErrorRad * lengthM);
  return -toLocalPoint(end, parallelPose).leftM * leftwardSign > 2 * DISTANCE_UNIT_M;
}

/** Measures the straight between two turns of a manoeuvre, if it has one. */
function measureLink(
  segments: readonly PositionedSegment[],
  previousTurn: DrivenTurn,
  turn: DrivenTurn,
): Deviation | null {
  const link = segments[turn.segmentIndex - 1];
  if (link.curvaturePerM !== 0) return null;
  const lateM = turn.start.odometerM - previousTurn.end.odometerM - Math.abs(link.lengthM);
  const isInterrupted = isAtTraceEnd(turn.start) && lateM < 0;
  if (isInterrupted) return null;
  return createTimingDeviation(
    ['counterSteeredEarly', 'counterSteeredLate'],
    lateM,
    turn.start,
    link,
  );
}
