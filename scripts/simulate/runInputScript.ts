import type { Pose } from '../../src/core/geometry/pose';
import { summarizeRun, type RunSummary } from '../../src/core/scoring/runSummary';
import { measureClearanceM } from '../../src/core/simulation/obstacleIndex';
import {
  createInitialState,
  createSimulationContext,
} from '../../src/core/simulation/simulationState';
import { stepSimulation, type Driver } from '../../src/core/simulation/stepSimulation';
import { TICKS_PER_SEC } from '../../src/core/simulation/tick';
import { getSpeedKmh } from '../../src/core/vehicle/vehicleState';
import { loadCourse } from '../../src/courses/catalog';
import { createDemonstrationDriver } from '../../src/guidance/demonstration';
import type { InputScript } from './inputScript';

interface SimulationReport extends RunSummary {
  readonly speedKmh: number;
  readonly spawnPose: Pose;
  readonly finalPose: Pose;
  readonly minClearanceM: number;
}

export function runInputScript(script: InputScript): SimulationReport {
  const course = loadCourse(script.courseId, script.trafficSide);
  const context = createSimulationContext(course, script.difficulty);
  let state = createInitialState(context);
  let minClearanceM = measureClearanceM(context.obstacleIndex, course.spawn, Infinity);

  function runTicks(driver: Driver, tickCount: number): void {
    for (let index = 0; index < tickCount && state.outcome === null; index += 1) {
      state = stepSimulation(context, state, driver(state));
      minClearanceM = measureClearanceM(context.obstacleIndex, state.vehicle.pose, minClearanceM);
    }
  }

  if (script.steps === 'demonstration') {
    runTicks(createDemonstrationDriver(course), Infinity);
  } else {
    for (const step of script.steps)
      runTicks(() => step, Math.round(step.durationSec * TICKS_PER_SEC));
  }

  return {
    ...summarizeRun(context, state),
    speedKmh: getSpeedKmh(state.vehicle),
    spawnPose: course.spawn,
    finalPose: state.vehicle.pose,
    minClearanceM,
  };
}
