import type { Course } from '../src/core/course/course';
import type { Difficulty } from '../src/core/course/difficulty';
import { listBoxCorners } from '../src/core/geometry/box';
import { listEdges, type Segment } from '../src/core/geometry/point';
import type { Pose } from '../src/core/geometry/pose';
import {
  createInitialState,
  createSimulationContext,
  type SimulationContext,
  type SimulationState,
} from '../src/core/simulation/simulationState';
import { stepSimulation } from '../src/core/simulation/stepSimulation';
import { TICKS_PER_SEC } from '../src/core/simulation/tick';
import { FRONT_BUMPER_FORWARD_M } from '../src/core/vehicle/dimensions';
import {
  createVehicleState,
  type ControlInput,
  type VehicleState,
} from '../src/core/vehicle/vehicleState';
import { loadCourse } from '../src/courses/catalog';
import { RELEASED_INPUT } from './drivers';

/** Returns a context on a square of road with 400 m sides, with the car at its center. */
export function createTestContext(
  overrides: Partial<Course> = {},
  difficulty: Difficulty = 'normal',
) {
  const boundary = listBoxCorners({ x: 0, z: 0, heading: 0, w: 400, l: 400 });
  const course: Course = {
    ...loadCourse('first-lesson', 'right'),
    road: { boundary, islands: [] },
    curbs: listEdges(boundary),
    spawn: { x: 0, z: 0, heading: 0 },
    checkpoints: [],
    goal: { x: -190, z: -190, heading: 0, w: 3, l: 6, toleranceDeg: 15, kind: 'stop' },
    ...overrides,
  };
  return createSimulationContext(course, difficulty);
}

/** Returns a curb across the road, `gapM` ahead of the front bumper at the spawn. */
export function createCurbAhead(gapM: number): Segment {
  const x = FRONT_BUMPER_FORWARD_M + gapM;
  return { start: { x, z: -50 }, end: { x, z: 50 } };
}

type InputStep = Partial<ControlInput> & { durationSec: number };

/** An input that a step leaves out is released; the gear stays as it is. */
export function runSteps(
  context: SimulationContext,
  steps: readonly InputStep[],
  initialState = createInitialState(context),
) {
  let state = initialState;
  for (const { durationSec, ...input } of steps) {
    for (let tickIndex = 0; tickIndex < Math.round(durationSec * TICKS_PER_SEC); tickIndex += 1) {
      state = stepSimulation(context, state, {
        ...RELEASED_INPUT,
        gear: state.vehicle.gear,
        ...input,
      });
    }
  }
  return state;
}

/** Returns a state in the middle of a run, with the given vehicle values. */
export function createMidRunState(
  context: SimulationContext,
  vehicle: Partial<VehicleState>,
): SimulationState {
  return {
    ...createInitialState(context, { ...createVehicleState(context.course.spawn), ...vehicle }),
    odometerM: 1,
  };
}

/** The reference files use y to the left, where the app uses z to the right. */
export function toAppPose([x, y, heading = 0]: number[]): Pose {
  return { x, z: -y, heading };
}
