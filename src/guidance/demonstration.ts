import type { Course } from '../core/course/course';
import type { Recording } from '../core/replay/recording';
import { createRunLoop, MAX_FRAME_DELTA_SEC } from '../core/simulation/runLoop';
import type { SimulationContext, SimulationState } from '../core/simulation/simulationState';
import type { Driver } from '../core/simulation/stepSimulation';
import { createPathFollower } from './follower/pathFollower';

export interface Demonstration {
  readonly finalState: SimulationState;
  readonly recording: Recording;
}

/** Returns the path follower of the course's reference path. */
export function createDemonstrationDriver({ id, referencePath, lights }: Course): Driver {
  if (referencePath === null) throw new RangeError(`Course "${id}" has no referencePath`);
  return createPathFollower(referencePath, lights);
}

/** Drives the reference path to the end of the run. The course's time limit bounds the loop. */
export function recordDemonstration(context: SimulationContext): Demonstration {
  const driver = createDemonstrationDriver(context.course);
  const runLoop = createRunLoop(context);
  while (runLoop.getState().outcome === null) runLoop.advanceFrame(MAX_FRAME_DELTA_SEC, driver);
  return { finalState: runLoop.getState(), recording: runLoop.getRecording() };
}
