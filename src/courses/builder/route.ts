import type { Checkpoint, Goal } from '../../core/course/course';
import { offsetPose, type Pose } from '../../core/geometry/pose';
import { positionSegments, type DrivePath, type PathSegment } from '../../core/path/drivePath';
import { RAD_PER_DEG } from '../../core/units';
import { BODY_CENTER_FORWARD_M } from '../../core/vehicle/dimensions';
import { computeSteeringWheelAngleDeg } from '../../core/vehicle/steering';

type StepSegment = Omit<PathSegment, 'stepIndex'>;
/** The segments that one instruction of the course's text covers. */
export type Step = readonly StepSegment[];

/** A negative `lengthM` reverses, and a positive `steeringWheelAngleDeg` steers left. */
export function createSegment(
  lengthM: number,
  steeringWheelAngleDeg: number,
  speedKmh: number,
): StepSegment {
  return { lengthM, steeringWheelAngleDeg, speedKmh };
}

/** Returns a forward arc of the rear axle. A positive `turnDeg` turns left. */
export function createBend(radiusM: number, turnDeg: number, speedKmh: number): StepSegment {
  const steeringWheelAngleDeg = computeSteeringWheelAngleDeg(Math.sign(turnDeg) / radiusM);
  return createSegment(radiusM * Math.abs(turnDeg) * RAD_PER_DEG, steeringWheelAngleDeg, speedKmh);
}

export function createReferencePath(start: Pose, steps: readonly Step[]): DrivePath {
  const segments = steps.flatMap((step, stepIndex) =>
    step.map((segment) => ({ ...segment, stepIndex })),
  );
  return { start, segments };
}

/** Returns a checkpoint at the end of each bend of `path`, wide enough to span the lane. */
export function createBendCheckpoints(path: DrivePath, laneWidthM: number): Checkpoint[] {
  return positionSegments(path)
    .filter((segment) => segment.steeringWheelAngleDeg !== 0)
    .map(({ end }) => ({ x: end.x, z: end.z, radiusM: laneWidthM }));
}

/** Returns a goal around the car at the end of `path`, centered `leftOffsetM` to its left. */
export function createStopGoal(path: DrivePath, widthM: number, leftOffsetM = 0): Goal {
  const { end } = positionSegments(path)[path.segments.length - 1];

  return {
    ...offsetPose(end, BODY_CENTER_FORWARD_M, leftOffsetM),
    w: widthM,
    l: 7,
    toleranceDeg: 15,
    kind: 'stop',
  };
}
