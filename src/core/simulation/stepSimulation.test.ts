import { createMidRunState, createTestContext, runSteps } from '../../../test/simulation';
import { loadCourse } from '../../courses/catalog';
import { DIFFICULTIES } from '../course/difficulty';
import { computeThrottleForSpeed } from '../vehicle/pedals';
import { findPoseViolation } from './goal';
import { createSimulationContext, getRunTimeSec } from './simulationState';

const GOAL = { x: 6, z: 0, heading: 0, w: 3, l: 8, toleranceDeg: 15, kind: 'stop' };
const IN_GOAL = { pose: { x: 4.5, z: 0, heading: 0 } };

test('run time starts when the car first moves', () => {
  const state = runSteps(createTestContext(), [
    { durationSec: 5 },
    { durationSec: 2, throttle: 0.2 },
  ]);

  expect(getRunTimeSec(state)).toBe(2);
});

test.each([
  { durationSec: 1.9, outcome: null },
  { durationSec: 2, outcome: { status: 'completed', failReason: null } },
])(
  'standing in the goal for $durationSec s gives the outcome $outcome',
  ({ durationSec, outcome }) => {
    const context = createTestContext({ goal: GOAL });

    expect(
      runSteps(context, [{ durationSec }], createMidRunState(context, IN_GOAL)).outcome,
    ).toEqual(outcome);
  },
);

test('the wait in the goal is not run time', () => {
  const context = createTestContext({ goal: GOAL });

  expect(
    getRunTimeSec(runSteps(context, [{ durationSec: 2 }], createMidRunState(context, IN_GOAL))),
  ).toBe(0);
});

test('rolling through the goal does not complete the run', () => {
  expect(
    runSteps(createTestContext({ goal: GOAL }), [{ durationSec: 25, throttle: 0.1 }]).outcome,
  ).toBeNull();
});

test('the goal reports the distance that is missing', () => {
  const violation = findPoseViolation(GOAL, { x: 2.45, z: 0, heading: 0 });

  expect(violation).toEqual({ kind: 'forward', distanceM: expect.closeTo(0.3) });
});

test.each(DIFFICULTIES)(
  'a run on %s fails just after three times the target time',
  (difficulty) => {
    const context = createTestContext(
      { targetTimeSec: { easy: 2, normal: 2, hard: 2 } },
      difficulty,
    );

    const state = runSteps(context, [{ durationSec: 10, throttle: 0.1 }]);

    expect(state).toMatchObject({
      tickCount: 6 * 120 + 1,
      outcome: { status: 'failed', failReason: 'time limit' },
    });
  },
);

test('a free drive does not fail, even on Hard', () => {
  const context = createSimulationContext(loadCourse('free-driving', 'right'), 'hard');

  const state = runSteps(context, [{ durationSec: 5, throttle: 0.4, steeringWheelAngleDeg: -540 }]);

  expect(state).toMatchObject({ outcome: null, events: [{ type: 'curbHit' }] });
});

describe('a released wheel', () => {
  function releaseWheel(vehicle, throttle, durationSec) {
    const context = createTestContext();
    const initialState = createMidRunState(context, {
      ...vehicle,
      throttle,
      steeringWheelAngleDeg: 200,
    });
    return runSteps(context, [{ durationSec, throttle, steeringWheelAngleDeg: null }], initialState)
      .vehicle.steeringWheelAngleDeg;
  }

  test('self-centers above 5 km/h, after 0.5 s, with a distance constant of 3 m', () => {
    expect(releaseWheel({ speedMps: 3 }, computeThrottleForSpeed(10.8, 'D'), 1.5)).toBeCloseTo(
      200 / Math.E,
    );
  });

  test('holds its angle below 5 km/h', () => {
    expect(releaseWheel({}, 0.3, 4)).toBe(200);
  });

  test('holds its angle in reverse', () => {
    expect(releaseWheel({ gear: 'R' }, 1, 4)).toBe(200);
  });
});
