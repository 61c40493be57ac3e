import type { Attempt } from '../../core/attempt/attempt';
import type { DrivePath } from '../../core/path/drivePath';
import type { Recording } from '../../core/replay/recording';
import { summarizeRun, type RunSummary } from '../../core/scoring/runSummary';
import { ZERO_SCORE } from '../../core/scoring/score';
import { createRunLoop, type RunLoop } from '../../core/simulation/runLoop';
import type { SimulationState } from '../../core/simulation/simulationState';
import { diagnoseRun } from '../../guidance/diagnosis/diagnoseRun';
import type { CourseContext } from '../courseContext';

/** How a practice run begins. It has no time limit, earns no stars and is not stored. */
export interface Practice {
  readonly snapshot: SimulationState;
  readonly recoveryPath: DrivePath | null;
}

export interface Run {
  readonly context: CourseContext;
  /** Holds the per-tick data, which the state machine never sees. */
  readonly loop: RunLoop;
  readonly startedAt: string;
  readonly practice: Practice | null;
}

export function createRun(context: CourseContext, practice: Practice | null): Run {
  return {
    context,
    loop:
      practice === null
        ? createRunLoop(context)
        : createRunLoop({ ...context, timeLimitSec: Infinity }, practice.snapshot),
    startedAt: new Date().toISOString(),
    practice,
  };
}

export interface RunResult {
  readonly run: Run;
  readonly attempt: Attempt;
  readonly recording: Recording;
}

interface AttemptOptions {
  readonly isCockpitOnly: boolean;
  readonly generateId: () => string;
}

export function createAttempt(
  run: Run,
  summary: RunSummary,
  { isCockpitOnly, generateId }: AttemptOptions,
): Attempt {
  const { course, difficulty } = run.context;
  return {
    ...summary,
    id: generateId(),
    courseId: course.id,
    difficulty,
    trafficSide: course.trafficSide,
    startedAt: run.startedAt,
    isCockpitOnly,
    diagnosis: null,
    replayId: null,
  };
}

export function createRunResult(run: Run, options: AttemptOptions): RunResult {
  const state = run.loop.getState();
  // The simulation never ends a free drive; the player does, and that completes it.
  const outcome = state.outcome ?? { status: 'completed', failReason: null };
  const summary = summarizeRun(run.context, { ...state, outcome });
  const recording = run.loop.getRecording();
  // Practice has no points to lose, and a recovery path needs extra corrections.
  const isCleanPractice = run.practice !== null && summary.curbHits + summary.redLightRuns === 0;
  const attempt: Attempt = {
    ...createAttempt(run, summary, options),
    ...(run.practice === null ? {} : ZERO_SCORE),
    diagnosis: isCleanPractice ? null : diagnoseRun(run.context, recording, summary),
    replayId: options.generateId(),
  };
  return { run, attempt, recording };
}
