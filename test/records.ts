import type { Attempt } from '../src/core/attempt/attempt';
import type { Recording } from '../src/core/replay/recording';

export function createTestAttempt(overrides: Partial<Attempt> & Pick<Attempt, 'id'>): Attempt {
  return {
    courseId: 's-curve',
    difficulty: 'normal',
    trafficSide: 'right',
    startedAt: '2027-01-08T09:38:00.000Z',
    durationSec: 44,
    status: 'completed',
    failReason: null,
    curbHits: 0,
    corrections: 2,
    harshBrakes: 0,
    redLightRuns: 0,
    scoreTime: 25,
    scoreSmooth: 25,
    scoreCorrections: 15,
    scoreBraking: 25,
    score: 90,
    stars: 3,
    isCockpitOnly: false,
    diagnosis: null,
    replayId: `replay-${overrides.id}`,
    ...overrides,
  };
}

export const FAILED_RUN = { status: 'failed', failReason: 'curb contact', stars: 0 } as const;

export const TEST_RECORDING: Recording = {
  startTimeSec: 0,
  frames: new Float32Array([...[0, 0, 0, 0, 0, 0, 0, 1], ...[1, -2, 0.5, -1, 90, 0.25, 0.5, -1]]),
  events: [
    { t: 0.02, type: 'curbHit', obstacleKind: 'cone', bodyPart: 'rearLeft', point: { x: 1, z: 2 } },
    { t: 0.04, type: 'correction', cause: 'gearChange' },
  ],
};
