import type { TrafficSide } from '../../src/core/course/course';
import type { Difficulty } from '../../src/core/course/difficulty';
import type { DrivePath, PathSegment } from '../../src/core/path/drivePath';
import type { Recording } from '../../src/core/replay/recording';
import { countEvents } from '../../src/core/simulation/runEvent';
import { createRunLoop, MAX_FRAME_DELTA_SEC } from '../../src/core/simulation/runLoop';
import {
  createInitialState,
  createSimulationContext,
  type SimulationContext,
  type SimulationState,
} from '../../src/core/simulation/simulationState';
import type { Driver } from '../../src/core/simulation/stepSimulation';
import { loadCourse, SCORED_COURSES } from '../../src/courses/catalog';
import { createPathFollower } from '../../src/guidance/follower/pathFollower';

/** Longer than any wait at a light. */
const STANDSTILL_TIMEOUT_SEC = 15;

export const GOAL_COURSE_IDS = SCORED_COURSES.map(({ id }) => id);

export interface Run {
  readonly finalState: SimulationState;
  getRecording(): Recording;
}

interface RunOptions {
  readonly initialState?: SimulationState;
  readonly shouldStop?: (state: SimulationState) => boolean;
}

export function createContext(
  courseId: string,
  difficulty: Difficulty = 'easy',
  trafficSide: TrafficSide = 'right',
): SimulationContext {
  return createSimulationContext(loadCourse(courseId, trafficSide), difficulty);
}

export function runGenerator<Result>(generator: Generator<void, Result>): Result {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

/** Drives until the run ends, `shouldStop` holds, or the car has stood for the timeout. */
export function driveRun(
  context: SimulationContext,
  driver: Driver,
  { initialState = createInitialState(context), shouldStop = () => false }: RunOptions = {},
): Run {
  const runLoop = createRunLoop(context, initialState);
  let state = initialState;
  let standstillSec = 0;
  while (state.outcome === null && standstillSec < STANDSTILL_TIMEOUT_SEC && !shouldStop(state)) {
    runLoop.advanceFrame(MAX_FRAME_DELTA_SEC, driver);
    const hasMoved = runLoop.getState().odometerM > state.odometerM;
    standstillSec = hasMoved ? 0 : standstillSec + MAX_FRAME_DELTA_SEC;
    state = runLoop.getState();
  }
  return { finalState: state, getRecording: runLoop.getRecording };
}

/**
 * Drives from the spawn up to the first contact, and ignores the lights. `script` lists moves as
 * `lengthM@steeringWheelAngleDeg`, with an optional `@speedKmh`: for example `5.8@0@6 -2@540`.
 */
export function driveScript(context: SimulationContext, script: string): Run {
  const segments = script.split(' ').map((move) => {
    const [lengthM, steeringWheelAngleDeg, speedKmh = 2.5] = move.split('@').map(Number);
    return { lengthM, steeringWheelAngleDeg, speedKmh, stepIndex: 0 };
  });
  const driver = createPathFollower({ start: context.course.spawn, segments }, []);
  return driveRun(context, driver, { shouldStop: hasContact });
}

export function hasContact(state: SimulationState): boolean {
  return countEvents(state.events, 'curbHit') > 0;
}

/** Tells whether the run is completed without a contact or a red light. */
export function isCleanCompletion(state: SimulationState): boolean {
  return (
    state.outcome?.status === 'completed' &&
    !hasContact(state) &&
    countEvents(state.events, 'redLight') === 0
  );
}

/**
 * Tells whether the path follower completes the course along `path` without a contact or a red
 * light.
 */
export function canFollowPath(
  context: SimulationContext,
  initialState: SimulationState,
  path: DrivePath,
): boolean {
  const driver = createPathFollower(path, context.course.lights);
  return isCleanCompletion(
    driveRun(context, driver, { initialState, shouldStop: hasContact }).finalState,
  );
}

/** Returns the distance driven along `segments`, forward plus reverse. */
export function sumLengthsM(segments: readonly Pick<PathSegment, 'lengthM'>[]): number {
  return segments.reduce((sum, { lengthM }) => sum + Math.abs(lengthM), 0);
}
