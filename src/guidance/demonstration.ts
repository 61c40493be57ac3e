import type { Course } from '../core/course/course';
import { positionSegments, type DrivePath } from '../core/path/drivePath';
import type { Recording } from '../core/replay/recording';
import { createRunLoop, MAX_FRAME_DELTA_SEC } from '../core/simulation/runLoop';
import {
  getRunTimeSec,
  type SimulationContext,
  type SimulationState,
} from '../core/simulation/simulationState';
import type { Driver } from '../core/simulation/stepSimulation';
import { createPathFollower, createSegmentFollower } from './follower/pathFollower';

const FRAMES_PER_YIELD = 1 / MAX_FRAME_DELTA_SEC;

interface Demonstration {
  readonly finalState: SimulationState;
  readonly recording: Recording;
  /** The run time at which each step of the reference path starts. */
  readonly stepStartTimesSec: readonly number[];
}

export function getReferencePath({ id, referencePath }: Course): DrivePath {
  if (referencePath === null) throw new RangeError(`Course "${id}" has no referencePath`);
  return referencePath;
}

/** Returns the path follower of the course's reference path. */
export function createDemonstrationDriver(course: Course): Driver {
  return createPathFollower(getReferencePath(course), course.lights);
}

/**
 * Drives the reference path to the end of the run, and yields after each simulated second. The
 * course's time limit bounds the loop.
 */
export function* recordDemonstration(context: SimulationContext): Generator<void, Demonstration> {
  const { course } = context;
  const stepStartTimesSec = [0];
  const driver = createSegmentFollower(
    positionSegments(getReferencePath(course)),
    course.lights,
    ({ stepIndex }, state) => {
      stepStartTimesSec[stepIndex] ??= getRunTimeSec(state);
    },
  );
  const runLoop = createRunLoop(context);
  for (let frameCount = 1; runLoop.getState().outcome === null; frameCount += 1) {
    runLoop.advanceFrame(MAX_FRAME_DELTA_SEC, driver);
    if (frameCount % FRAMES_PER_YIELD === 0) yield;
  }
  return { finalState: runLoop.getState(), recording: runLoop.getRecording(), stepStartTimesSec };
}
