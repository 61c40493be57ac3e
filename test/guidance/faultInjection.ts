import type { Fault } from '../../src/core/attempt/diagnosis';
import { offsetPose } from '../../src/core/geometry/pose';
import {
  positionSegments,
  type PathSegment,
  type PositionedSegment,
} from '../../src/core/path/drivePath';
import { INITIAL_ROUTE_PROGRESS } from '../../src/core/simulation/routeProgress';
import {
  createInitialState,
  type SimulationContext,
} from '../../src/core/simulation/simulationState';
import { computeCurvaturePerM } from '../../src/core/vehicle/steering';
import { createVehicleState } from '../../src/core/vehicle/vehicleState';
import { getReferencePath } from '../../src/guidance/demonstration';
import { groupTurnIndexes } from '../../src/guidance/diagnosis/drivenManoeuvre';
import { createSegmentFollower } from '../../src/guidance/follower/pathFollower';
import { predictRouteProgress } from '../../src/guidance/routeProgress';
import { driveRun, hasContact, sumLengthsM, type Run } from './drive';
import type { Random } from './random';

/** A drive that gets this far beyond its faulty manoeuvre has not failed. */
const SUCCESS_DISTANCE_M = 15;
const MIN_START_CLEARANCE_M = 0.05;
const FAULT_DISTANCE_RANGE_M = [0.3, 1.2] as const;
const INSUFFICIENT_LOCK_RATIO_RANGE = [0.65, 0.85] as const;
const NORMAL_LOCK_RATIO_RANGE = [0.98, 1] as const;
const SPEED_RATIO_RANGE = [0.7, 1.2] as const;
/** The standard deviation of each distance, apart from the fault. */
const DISTANCE_NOISE_M = 0.05;
/** A manoeuvre is a U-turn when the cosine of its change of heading is below this. */
const MAX_U_TURN_COSINE = -0.9;

/** How a drive of one manoeuvre differs from the reference path. */
interface DrivingErrors {
  /** Index into the manoeuvres of the reference path. */
  readonly manoeuvreIndex: number;
  /** The first turn starts this much too late. */
  readonly lateM: number;
  /** The approach lies this far toward the inside of the first turn. */
  readonly insideM: number;
  readonly lockRatio: number;
  /** The steering of the second turn starts this much too late. */
  readonly counterSteerLateM: number;
  readonly speedRatio: number;
}

const DISTANCE_FAULTS: Partial<
  Record<Fault, readonly ['lateM' | 'insideM' | 'counterSteerLateM', 1 | -1]>
> = {
  turnedEarly: ['lateM', -1],
  turnedLate: ['lateM', 1],
  startedClose: ['insideM', 1],
  startedWide: ['insideM', 1],
  startedFar: ['insideM', -1],
  counterSteeredEarly: ['counterSteerLateM', -1],
  counterSteeredLate: ['counterSteerLateM', 1],
};

/**
 * Returns `errors` with `distanceM` more of `fault`. A fault that has no such distance changes
 * nothing.
 */
export function addFault(errors: DrivingErrors, fault: Fault, distanceM: number): DrivingErrors {
  const effect = DISTANCE_FAULTS[fault];
  if (effect === undefined) return errors;
  const [key, sign] = effect;
  return { ...errors, [key]: errors[key] + sign * distanceM };
}

/** Returns one random fault in one manoeuvre, on top of a learner's usual small errors. */
export function sampleFault(
  context: SimulationContext,
  random: Random,
): { fault: Fault; errors: DrivingErrors } {
  const segments = positionSegments(getReferencePath(context.course));
  const manoeuvres = groupTurnIndexes(segments);
  const turnIndexes = random.pickItem(manoeuvres);
  const turns = turnIndexes.map((index) => segments[index]);
  const hasCounterSteer = turns.at(1)?.gear === turns[0].gear;
  const isUTurn =
    Math.cos(turns[turns.length - 1].end.heading - turns[0].start.heading) < MAX_U_TURN_COSINE;

  const fault = random.pickItem<Fault>([
    'turnedEarly',
    'turnedLate',
    'insufficientLock',
    ...(isUTurn ? (['startedWide'] as const) : (['startedClose', 'startedFar'] as const)),
    ...(hasCounterSteer ? (['counterSteeredEarly', 'counterSteeredLate'] as const) : []),
  ]);
  const errors = {
    manoeuvreIndex: manoeuvres.indexOf(turnIndexes),
    lateM: random.sampleNormal(DISTANCE_NOISE_M),
    insideM: random.sampleNormal(DISTANCE_NOISE_M),
    lockRatio:
      fault === 'insufficientLock'
        ? random.sampleUniform(...INSUFFICIENT_LOCK_RATIO_RANGE)
        : random.sampleUniform(...NORMAL_LOCK_RATIO_RANGE),
    counterSteerLateM: hasCounterSteer ? random.sampleNormal(DISTANCE_NOISE_M) : 0,
    speedRatio: random.sampleUniform(...SPEED_RATIO_RANGE),
  };
  return {
    fault,
    errors: addFault(errors, fault, random.sampleUniform(...FAULT_DISTANCE_RANGE_M)),
  };
}

/**
 * Drives a manoeuvre with `errors` from the start of its approach, and then steers back to the
 * reference path. Returns `null` when `errors` start the car in an obstacle.
 */
export function driveWithErrors(
  context: SimulationContext,
  errors: DrivingErrors,
): (Run & { hasFailed: boolean }) | null {
  const segments = positionSegments(getReferencePath(context.course));
  const turnIndexes = groupTurnIndexes(segments)[errors.manoeuvreIndex];
  const approachIndex = findApproachIndex(segments, turnIndexes[0]);
  const endIndex = turnIndexes[turnIndexes.length - 1] + 1;
  const faultySegments = applyErrors(
    segments.slice(approachIndex, turnIndexes[0]),
    segments.slice(turnIndexes[0], endIndex),
    errors,
  );

  const initialState = {
    ...createInitialState(context, createVehicleState(faultySegments[0].start)),
    // A run time above 0 marks the recording as that of a resumed run.
    tickCount: approachIndex === 0 ? 0 : 1,
    progress: predictRouteProgress(
      context.course,
      INITIAL_ROUTE_PROGRESS,
      segments.slice(0, approachIndex),
    ),
  };
  if ((initialState.proximity?.clearanceM ?? Infinity) < MIN_START_CLEARANCE_M) return null;

  const successOdometerM = sumLengthsM(faultySegments) + SUCCESS_DISTANCE_M;
  const driver = createSegmentFollower(
    [...faultySegments, ...segments.slice(endIndex)],
    context.course.lights,
  );
  const run = driveRun(context, driver, {
    initialState,
    shouldStop: (state) => hasContact(state) || state.odometerM > successOdometerM,
  });
  const { outcome, odometerM } = run.finalState;
  return { ...run, hasFailed: outcome?.status !== 'completed' && odometerM <= successOdometerM };
}

/** The approach starts with the last forward straight before the turn. */
function findApproachIndex(segments: readonly PositionedSegment[], turnIndex: number): number {
  return segments.findLastIndex(({ gear }, index) => index < turnIndex && gear === 'D');
}

function applyErrors(
  approach: readonly PositionedSegment[],
  [turn, ...rest]: readonly PositionedSegment[],
  errors: DrivingErrors,
): PositionedSegment[] {
  const steeringWheelAngleDeg = turn.steeringWheelAngleDeg * errors.lockRatio;
  const lengthM = (turn.lengthM * turn.curvaturePerM) / computeCurvaturePerM(steeringWheelAngleDeg);
  const manoeuvre = [{ ...turn, steeringWheelAngleDeg, lengthM }, ...rest].map((segment, index) =>
    index === rest.length - 1 ? extendSegment(segment, errors.counterSteerLateM) : segment,
  );

  const { start } = approach[0];
  const leftM = errors.insideM * Math.sign(turn.curvaturePerM);
  return positionSegments({
    start: offsetPose(start, 0, leftM),
    segments: [
      ...approach.slice(0, -1),
      ...delayTurn(approach[approach.length - 1], turn, errors.lateM),
      ...manoeuvre,
    ].map((segment) => ({ ...segment, speedKmh: segment.speedKmh * errors.speedRatio })),
  });
}

/** Returns the segments that replace `straight`, so that `turn` starts `lateM` later. */
function delayTurn(
  straight: PositionedSegment,
  turn: PositionedSegment,
  lateM: number,
): PathSegment[] {
  if (straight.gear === turn.gear) return [extendSegment(straight, lateM)];
  if (lateM <= 0) return [extendSegment(straight, -lateM)];
  return [
    straight,
    { ...turn, steeringWheelAngleDeg: 0, lengthM: lateM * Math.sign(turn.lengthM) },
  ];
}

function extendSegment(segment: PathSegment, distanceM: number): PathSegment {
  return { ...segment, lengthM: segment.lengthM + distanceM * Math.sign(segment.lengthM) };
}
