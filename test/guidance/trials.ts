// The trials behind the guidance figures. The benchmark runs many of each, and the tests a few.
import type { Diagnosis, Fault } from '../../src/core/attempt/diagnosis';
import { TRAFFIC_SIDES } from '../../src/core/course/course';
import type { DrivePath } from '../../src/core/path/drivePath';
import type { SimulationContext, SimulationState } from '../../src/core/simulation/simulationState';
import { planRecoveryPath } from '../../src/guidance/planner/planRecoveryPath';
import { createContext, isCleanCompletion, runGenerator } from './drive';
import { diagnoseEndedRun } from './endedRun';
import { addFault, driveWithErrors, sampleFault } from './faultInjection';
import type { Random } from './random';
import { sampleRandomStates } from './randomDriving';
import { driveByCues } from './simulatedLearner';

interface FaultTrial {
  readonly injectedFault: Fault;
  readonly diagnosis: Diagnosis | null;
  /** Whether the same drive succeeds with the stated distance applied; `null` if none is stated. */
  readonly isCleared: boolean | null;
}

interface RecoveryTrial {
  readonly context: SimulationContext;
  readonly state: SimulationState;
  readonly path: DrivePath | null;
}

/** Tells, for each of `runCount` simulated learners, whether the cues led to a clean completion. */
export function runCueTrials(courseId: string, runCount: number, random: Random): boolean[] {
  return splitByTrafficSide(courseId, runCount, (context, length) =>
    Array.from({ length }, () => isCleanCompletion(driveByCues(context, random).finalState)),
  );
}

/** Makes `driveCount` drives with one fault each, and returns a trial for each that fails. */
export function runFaultTrials(courseId: string, driveCount: number, random: Random): FaultTrial[] {
  return splitByTrafficSide(courseId, driveCount, (context, length) =>
    Array.from({ length }, () => runFaultTrial(context, random)).filter((trial) => trial !== null),
  );
}

export function runRecoveryTrials(
  courseId: string,
  poseCount: number,
  random: Random,
): RecoveryTrial[] {
  return splitByTrafficSide(courseId, poseCount, (context, count) =>
    sampleRandomStates(context, count, random).map((state) => ({
      context,
      state,
      path: runGenerator(planRecoveryPath(context, state)),
    })),
  );
}

function runFaultTrial(context: SimulationContext, random: Random): FaultTrial | null {
  const { fault: injectedFault, errors } = sampleFault(context, random);
  const run = driveWithErrors(context, errors);
  if (!run?.hasFailed) return null;
  const diagnosis = diagnoseEndedRun(context, run);
  if (diagnosis === null || diagnosis.correctionM === null) {
    return { injectedFault, diagnosis, isCleared: null };
  }
  const secondRun = driveWithErrors(
    context,
    addFault(errors, diagnosis.fault, -diagnosis.correctionM),
  );
  return { injectedFault, diagnosis, isCleared: secondRun?.hasFailed === false };
}

function splitByTrafficSide<Trial>(
  courseId: string,
  trialCount: number,
  runTrials: (context: SimulationContext, count: number) => Trial[],
): Trial[] {
  return TRAFFIC_SIDES.flatMap((trafficSide) =>
    runTrials(createContext(courseId, 'easy', trafficSide), trialCount / TRAFFIC_SIDES.length),
  );
}
