import {
  createCurbAhead,
  createMidRunState,
  createTestContext,
  runSteps,
} from '../../../test/simulation';
import { createParkedCar } from '../../courses/builder/obstacles';
import { loadCourse } from '../../courses/catalog';
import { toWorldPoint } from '../geometry/pose';
import { BODY_LENGTH_M, FRONT_BUMPER_FORWARD_M } from '../vehicle/dimensions';
import { updateCurbHitDetector } from './detectors/curbHit';
import { countEvents } from './runEvent';
import { createSimulationContext } from './simulationState';

const PUSH = { durationSec: 2, throttle: 0.2, gear: 'D' };
const BACK_AWAY = [
  { durationSec: 0.8, throttle: 0.3, gear: 'R' },
  { durationSec: 0.5, brake: 0.5 },
];

function hitCurb(difficulty, hitCount) {
  const context = createTestContext({ curbs: [createCurbAhead(0.3)] }, difficulty);
  const repeatedSteps = Array.from({ length: hitCount - 1 }, () => [...BACK_AWAY, PUSH]).flat();
  return runSteps(context, [PUSH, ...repeatedSteps]);
}

test('the car stops 2 cm before a curb', () => {
  const { clearanceM } = hitCurb('easy', 1).proximity;

  expect(clearanceM).toBeGreaterThanOrEqual(0.02);
  expect(clearanceM).toBeLessThan(0.021);
});

test('pushing against a curb is one hit and no other event', () => {
  expect(hitCurb('easy', 1).events).toMatchObject([{ type: 'curbHit', obstacleKind: 'curb' }]);
});

test('a curb that the car meets squarely is hit by the bumper, not a corner', () => {
  expect(hitCurb('easy', 1).events[0].bodyPart).toBe('front');
});

test('a contact after backing away less than 5 cm is not a new hit', () => {
  const context = createTestContext({ curbs: [createCurbAhead(0.3)] });

  const state = runSteps(context, [
    PUSH,
    { durationSec: 0.15, throttle: 0.01, gear: 'R' },
    { durationSec: 1, brake: 0.5 },
    PUSH,
  ]);

  expect(countEvents(state.events, 'curbHit')).toBe(1);
});

test.each([
  { intervalSec: 0.49, isDetected: false },
  { intervalSec: 0.5, isDetected: true },
])(
  'a separate contact $intervalSec s after the last is a hit: $isDetected',
  ({ intervalSec, isDetected }) => {
    const detector = { lastContactTimeSec: 0, hasSeparated: true, isDetected: false };

    expect(
      updateCurbHitDetector(detector, {
        timeSec: intervalSec,
        contact: {},
        clearanceM: 0.02,
      }),
    ).toMatchObject({ isDetected });
  },
);

test('a hit names the obstacle and the part of the body', () => {
  const context = createTestContext({
    obstacles: [{ kind: 'cone', x: -1.5, z: 0.9, heading: 0, w: 0.3, l: 0.3 }],
  });

  const state = runSteps(context, [{ durationSec: 3, throttle: 0.3, gear: 'R' }]);

  expect(state.events).toMatchObject([{ obstacleKind: 'cone', bodyPart: 'rearRight' }]);
});

test('a hit names the obstacle that stopped the car, not a nearer one beside it', () => {
  const context = createTestContext({
    curbs: [{ start: { x: -10, z: 0.88 }, end: { x: 10, z: 0.88 } }],
    obstacles: [
      createParkedCar({ x: FRONT_BUMPER_FORWARD_M + 0.08 + BODY_LENGTH_M / 2, z: 0, heading: 0 }),
    ],
  });

  const state = runSteps(
    context,
    [{ durationSec: 0.1 }],
    createMidRunState(context, { speedMps: 11 }),
  );

  expect(state.events).toMatchObject([{ obstacleKind: 'parkedCar' }]);
});

test.each([
  { difficulty: 'hard', hitCount: 1 },
  { difficulty: 'normal', hitCount: 3 },
])('hit $hitCount fails a run on $difficulty', ({ difficulty, hitCount }) => {
  expect(hitCurb(difficulty, hitCount).outcome).toEqual({
    status: 'failed',
    failReason: 'curb contact',
  });
});

test.each([
  { difficulty: 'normal', hitCount: 2 },
  { difficulty: 'easy', hitCount: 6 },
])('a run on $difficulty continues after $hitCount hits', ({ difficulty, hitCount }) => {
  const state = hitCurb(difficulty, hitCount);

  expect(countEvents(state.events, 'curbHit')).toBe(hitCount);
  expect(state.outcome).toBeNull();
});

test.each([
  { courseId: 'wide-tight-corner', corner: { x: 7.75, z: -2.25 } },
  { courseId: 'tight-corner', corner: { x: 8.1, z: -1.9 } },
])('only the rounding of the corner clears a close pass in $courseId', ({ courseId, corner }) => {
  // The body's side passes the unrounded vertex at 1 cm, which is within the contact distance.
  const heading = Math.PI / 4;
  const pose = {
    ...toWorldPoint({ ...corner, heading }, { forwardM: -1.8, leftM: -0.86 }),
    heading,
  };
  const context = createSimulationContext(loadCourse(courseId, 'right'), 'hard');

  const state = runSteps(
    context,
    [{ durationSec: 1.5, throttle: 0.2 }],
    createMidRunState(context, { pose }),
  );

  expect(state.events).toEqual([]);
  expect(state.proximity.clearanceM).toBeCloseTo(0.01 + 0.05 * (Math.SQRT2 - 1), 3);
});
