import { advancePose, toLocalPoint, type LocalPoint } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import type { PositionedSegment } from '../../core/path/drivePath';
import { RAD_PER_DEG } from '../../core/units';
import { BODY_LENGTH_M } from '../../core/vehicle/dimensions';
import { computeCurvaturePerM } from '../../core/vehicle/steering';
import { getLastSample, type Trace, type TraceSample } from '../trace';

/** The learner is in a turn while the wheel is beyond this share of the reference angle. */
const TURNING_RATIO = 0.35;
/** The lock is this quantile of a turn's angles, which leaves out winding on and off. */
const LOCK_QUANTILE = 0.75;
const HALF_LOCK_RATIO = 0.5;
const HELD_LOCK_RATIO = 0.9;
const MIN_TURN_LENGTH_M = 0.8;
/** A turn that starts further than this from a reference turn is no attempt at it. */
export const MATCH_DISTANCE_M = 2.5;
const MATCH_HEADING_RAD = 25 * RAD_PER_DEG;
const APPROACH_HEADING_RAD = 5 * RAD_PER_DEG;

/** The learner's attempt at one turn of the reference path. */
export interface DrivenTurn {
  readonly segmentIndex: number;
  /** The first and the last sample with at least half of the lock. */
  readonly start: TraceSample;
  readonly end: TraceSample;
  /** The steering wheel angle that the learner held. */
  readonly lockDeg: number;
  /**
   * Where an instant turn of the wheel at the reference heading gives the same arc, relative to
   * the start of the reference turn. Slow hands move it just as a late start does.
   */
  readonly turnInPoint: LocalPoint;
}

type TurnMeasurement = Omit<DrivenTurn, 'segmentIndex'>;

/** Returns the latest attempt at `segments[segmentIndex]`. */
export function findDrivenTurn(
  trace: Trace,
  segments: readonly PositionedSegment[],
  segmentIndex: number,
): DrivenTurn | null {
  const segment = segments[segmentIndex];
  // Learners confuse the steering direction only in reverse.
  const lockSigns = segment.gear === 'R' ? [-1, 1] : [1];
  const samples = lockSigns
    .flatMap((lockSign) => listTurningIntervals(trace, segment, lockSign))
    .filter(([first]) => first !== trace[0] && isNearStart(segment, first, MATCH_HEADING_RAD))
    .at(-1);
  const turn =
    samples === undefined ? findStartingTurn(trace, segment) : measureTurn(samples, segment);
  return turn && { ...turn, segmentIndex };
}

function measureTurn(samples: Trace, segment: PositionedSegment): TurnMeasurement {
  const anglesDeg = samples
    .map(({ vehicle }) => vehicle.steeringWheelAngleDeg)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  const lockDeg = anglesDeg[Math.floor(anglesDeg.length * LOCK_QUANTILE)];
  const listSamplesBeyond = (lockRatio: number): Trace =>
    samples.filter(({ vehicle }) => vehicle.steeringWheelAngleDeg / lockDeg >= lockRatio);

  const halfLockSamples = listSamplesBeyond(HALF_LOCK_RATIO);
  return {
    start: halfLockSamples[0],
    end: halfLockSamples[halfLockSamples.length - 1],
    lockDeg,
    turnInPoint: computeTurnInPoint(segment, listSamplesBeyond(HELD_LOCK_RATIO)[0], lockDeg),
  };
}

/** Finds a turn that the end of `trace` cuts off before the learner has wound on the lock. */
function findStartingTurn(trace: Trace, segment: PositionedSegment): TurnMeasurement | null {
  const end = getLastSample(trace);
  const { pose, gear, steeringWheelAngleDeg } = end.vehicle;
  const lockDeg = segment.steeringWheelAngleDeg;
  if (gear !== segment.gear || steeringWheelAngleDeg / lockDeg <= -TURNING_RATIO) return null;

  const isTurning = steeringWheelAngleDeg / lockDeg >= TURNING_RATIO;
  if (!isNearStart(segment, end, isTurning ? MATCH_HEADING_RAD : APPROACH_HEADING_RAD)) return null;
  if (isTurning) {
    const startIndex =
      trace.findLastIndex(
        ({ vehicle }) => vehicle.steeringWheelAngleDeg / lockDeg < HALF_LOCK_RATIO,
      ) + 1;
    const turnInPoint = computeTurnInPoint(segment, end, lockDeg);
    return { start: trace.at(startIndex) ?? end, end, lockDeg, turnInPoint };
  }

  // A learner who has not steered yet cannot be early.
  const { forwardM, leftM } = toLocalPoint(segment.start, pose);
  const lateM = forwardM * Math.sign(segment.lengthM);
  if (lateM < -BODY_LENGTH_M) return null;
  return { start: end, end, lockDeg, turnInPoint: { forwardM: lateM > 0 ? forwardM : 0, leftM } };
}

function computeTurnInPoint(
  segment: PositionedSegment,
  { vehicle: { pose } }: TraceSample,
  lockDeg: number,
): LocalPoint {
  const curvaturePerM = computeCurvaturePerM(lockDeg);
  const turnedRad = wrapAngle(pose.heading - segment.start.heading);
  return toLocalPoint(segment.start, advancePose(pose, -turnedRad / curvaturePerM, curvaturePerM));
}

function listTurningIntervals(trace: Trace, segment: PositionedSegment, lockSign: number): Trace[] {
  const referenceDeg = lockSign * segment.steeringWheelAngleDeg;
  const intervals: TraceSample[][] = [];
  let wasTurning = false;
  for (const sample of trace) {
    const { gear, steeringWheelAngleDeg } = sample.vehicle;
    const isTurning =
      gear === segment.gear && steeringWheelAngleDeg / referenceDeg >= TURNING_RATIO;
    if (isTurning && !wasTurning) intervals.push([]);
    if (isTurning) intervals[intervals.length - 1].push(sample);
    wasTurning = isTurning;
  }
  return intervals.filter(
    (samples) => samples[samples.length - 1].odometerM - samples[0].odometerM >= MIN_TURN_LENGTH_M,
  );
}

function isNearStart(
  segment: PositionedSegment,
  { vehicle: { pose } }: TraceSample,
  maxHeadingErrorRad: number,
): boolean {
  const { forwardM, leftM } = toLocalPoint(segment.start, pose);
  return (
    Math.abs(forwardM) <= Math.max(MATCH_DISTANCE_M, Math.abs(segment.lengthM)) &&
    Math.abs(leftM) <= MATCH_DISTANCE_M &&
    Math.abs(wrapAngle(pose.heading - segment.start.heading)) <= maxHeadingErrorRad
  );
}
