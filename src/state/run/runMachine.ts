import { assertEvent, assign, emit, setup, type ActorRefFrom } from 'xstate';

import type { Attempt } from '../../core/attempt/attempt';
import type { Recording } from '../../core/replay/recording';
import { summarizeRun } from '../../core/scoring/runSummary';
import { hasCarMoved } from '../../core/simulation/simulationState';
import type { CourseContext } from '../courseContext';
import {
  createAttempt,
  createRun,
  createRunResult,
  type Practice,
  type Run,
  type RunResult,
} from './run';

const COUNTDOWN_START = 3;
const COUNTDOWN_INTERVAL_MS = 700;

type SaveState =
  | { readonly status: 'saving' | 'failed' | 'skipped' }
  | { readonly status: 'saved'; readonly previousBestScore: number | null };

export interface RunDependencies {
  readonly generateId: () => string;
  readonly saveAttempt: (
    attempt: Attempt,
    recording: Recording | null,
  ) => Promise<{ previousBestScore: number | null }>;
}

interface RunMachineContext extends RunDependencies {
  readonly run: Run | null;
  readonly showsTutorial: boolean;
  /** 0 once the car may move. */
  readonly countdown: number;
  readonly isCockpitOnly: boolean;
  /** Whether the player paused in order to get a recovery path. */
  readonly isRecoveryRequested: boolean;
  /** The latest finished run. It outlives a retry, while the Result screen closes. */
  readonly result: RunResult | null;
  readonly saveState: SaveState;
}

type RunMachineEvent =
  | { type: 'START'; courseContext: CourseContext; showsTutorial: boolean }
  /** Begins a run at once, without the countdown. */
  | { type: 'RESTART'; courseContext: CourseContext; practice: Practice | null }
  | { type: 'END_TUTORIAL' | 'PAUSE' | 'RESUME' | 'FINISH' | 'QUIT' }
  | { type: 'REQUEST_RECOVERY' | 'USE_OUTSIDE_CAMERA' | 'RETRY_SAVE' }
  | { type: 'SETTLE_SAVE'; result: RunResult; saveState: SaveState };

export const runMachine = setup({
  types: {
    context: {} as RunMachineContext,
    events: {} as RunMachineEvent,
    input: {} as RunDependencies,
    emitted: {} as { type: 'finished' },
  },
  actions: {
    beginRun: assign(({ event }) => {
      assertEvent(event, ['START', 'RESTART']);
      const practice = event.type === 'RESTART' ? event.practice : null;
      return {
        run: createRun(event.courseContext, practice),
        showsTutorial: event.type === 'START' && event.showsTutorial,
        countdown: event.type === 'START' ? COUNTDOWN_START : 0,
        isCockpitOnly: true,
      };
    }),

    emitFinished: emit({ type: 'finished' }),

    assignResult: assign({
      result: ({ context }) => context.run && createRunResult(context.run, context),
    }),

    resetSaveState: assign({
      saveState: ({ context }) =>
        ({ status: context.result?.run.practice ? 'skipped' : 'saving' }) as const,
    }),

    async saveResult({ context: { result, saveAttempt }, self }) {
      if (result === null || result.run.practice !== null) return;
      try {
        const { previousBestScore } = await saveAttempt(result.attempt, result.recording);
        self.send({
          type: 'SETTLE_SAVE',
          result,
          saveState: { status: 'saved', previousBestScore },
        });
      } catch (error) {
        console.warn(`Cannot save attempt ${result.attempt.id}`, error);
        self.send({ type: 'SETTLE_SAVE', result, saveState: { status: 'failed' } });
      }
    },

    saveAbandonedRun({ context }) {
      const { run } = context;
      if (run === null || run.practice !== null || !hasCarMoved(run.loop.getState())) return;
      const attempt = createAttempt(run, summarizeRun(run.context, run.loop.getState()), context);
      // No screen shows an abandoned attempt, so the player is not told of a failure.
      context
        .saveAttempt(attempt, null)
        .catch((error) => console.warn(`Cannot save attempt ${attempt.id}`, error));
    },
  },
}).createMachine({
  id: 'run',
  context: ({ input }) => ({
    ...input,
    run: null,
    showsTutorial: false,
    countdown: 0,
    isCockpitOnly: true,
    isRecoveryRequested: false,
    result: null,
    saveState: { status: 'skipped' },
  }),
  initial: 'idle',
  on: {
    START: { target: '.active', actions: 'beginRun' },
    RESTART: { target: '.active.driving', actions: 'beginRun' },
    QUIT: '.idle',
    RETRY_SAVE: {
      guard: ({ context }) => context.saveState.status === 'failed',
      actions: ['resetSaveState', 'saveResult'],
    },
    SETTLE_SAVE: {
      guard: ({ context, event }) => event.result === context.result,
      actions: assign({ saveState: ({ event }) => event.saveState }),
    },
  },
  states: {
    idle: {},
    active: {
      initial: 'tutorial',
      on: {
        // Drive sends START when it opens, also for a practice run that Replay has already begun.
        START: {
          guard: ({ context, event }) =>
            context.run?.context.course.id === event.courseContext.course.id,
        },
        RESTART: { target: '.driving', actions: ['saveAbandonedRun', 'beginRun'] },
        PAUSE: '.paused',
        QUIT: { target: 'abandoned', actions: 'saveAbandonedRun' },
        FINISH: [
          {
            guard: ({ context }) => context.run?.loop.getState().outcome?.status === 'failed',
            target: 'failed',
          },
          { target: 'completed' },
        ],
      },
      states: {
        // A run that starts or resumes passes through whichever of these two states it has completed.
        tutorial: {
          always: { guard: ({ context }) => !context.showsTutorial, target: 'countdown' },
          on: { END_TUTORIAL: { actions: assign({ showsTutorial: false }) } },
        },
        countdown: {
          always: { guard: ({ context }) => context.countdown === 0, target: 'driving' },
          after: {
            [COUNTDOWN_INTERVAL_MS]: {
              target: 'countdown',
              reenter: true,
              actions: assign({ countdown: ({ context }) => context.countdown - 1 }),
            },
          },
        },
        driving: {
          on: {
            REQUEST_RECOVERY: { target: 'paused', actions: assign({ isRecoveryRequested: true }) },
            USE_OUTSIDE_CAMERA: { actions: assign({ isCockpitOnly: false }) },
          },
        },
        paused: { exit: assign({ isRecoveryRequested: false }), on: { RESUME: 'tutorial' } },
      },
    },
    completed: { entry: ['assignResult', 'resetSaveState', 'saveResult', 'emitFinished'] },
    failed: { entry: ['assignResult', 'resetSaveState', 'saveResult', 'emitFinished'] },
    abandoned: {},
  },
});

export type RunActor = ActorRefFrom<typeof runMachine>;
