import { createTestContext, runSteps } from '../../../test/simulation';
import { countEvents } from './runEvent';

const MOVE_AND_STOP = [
  { durationSec: 2, throttle: 0.2 },
  { durationSec: 1, brake: 0.4 },
];

function countRunEvents(type, steps) {
  return countEvents(runSteps(createTestContext(), steps).events, type);
}

describe('correction', () => {
  const steerTo = (steeringWheelAngleDeg, throttle = 0) => ({
    durationSec: 1,
    steeringWheelAngleDeg,
    throttle,
  });

  test('each gear change counts', () => {
    expect(
      countRunEvents('correction', [
        ...MOVE_AND_STOP,
        { durationSec: 1, gear: 'R' },
        { durationSec: 1, gear: 'D' },
      ]),
    ).toBe(2);
  });

  test('a gear change before the car first moves does not count', () => {
    expect(countRunEvents('correction', [{ durationSec: 1, gear: 'R' }, ...MOVE_AND_STOP])).toBe(0);
  });

  test('a steering reversal beyond 90° on both sides counts', () => {
    expect(countRunEvents('correction', [...MOVE_AND_STOP, steerTo(95), steerTo(-95)])).toBe(1);
  });

  test('a steering reversal that ends within 90° does not count', () => {
    expect(countRunEvents('correction', [...MOVE_AND_STOP, steerTo(400), steerTo(-85)])).toBe(0);
  });

  test('a steering reversal above 3 km/h does not count', () => {
    expect(
      countRunEvents('correction', [steerTo(95, 0.26), steerTo(95, 0.26), steerTo(-95, 0.26)]),
    ).toBe(0);
  });

  test('a steering reversal spread over more than 1 m does not count', () => {
    expect(
      countRunEvents('correction', [
        steerTo(95, 0.2),
        { durationSec: 2, throttle: 0.2 },
        steerTo(-95, 0.2),
      ]),
    ).toBe(0);
  });

  test.each([
    { order: 'before', steps: [steerTo(-200), { ...steerTo(-200), gear: 'R' }] },
    { order: 'after', steps: [{ ...steerTo(200), gear: 'R' }, steerTo(-200)] },
  ])('a steering reversal just $order a gear change is the same correction', ({ steps }) => {
    expect(countRunEvents('correction', [...MOVE_AND_STOP, steerTo(200), ...steps])).toBe(1);
  });
});

describe('harsh brake', () => {
  const ACCELERATE = { durationSec: 5, throttle: 1 };

  test.each([
    { brake: 0.79, expectedCount: 0 },
    { brake: 0.8, expectedCount: 1 },
  ])(
    'pressure $brake, on either side of 4 m/s², counts $expectedCount',
    ({ brake, expectedCount }) => {
      expect(countRunEvents('harshBrake', [ACCELERATE, { durationSec: 3, brake }])).toBe(
        expectedCount,
      );
    },
  );

  test('each press counts', () => {
    const press = { durationSec: 0.4, brake: 1 };
    expect(countRunEvents('harshBrake', [ACCELERATE, press, { durationSec: 0.1 }, press])).toBe(2);
  });

  test('a full press at a standstill does not count', () => {
    expect(countRunEvents('harshBrake', [...MOVE_AND_STOP, { durationSec: 1, brake: 1 }])).toBe(0);
  });
});

describe('steering jerk', () => {
  const ROLL = { durationSec: 1, throttle: 0.4 };
  const createExcursion = (steeringWheelAngleDeg, durationSec, throttle = 0.4) => [
    { durationSec, steeringWheelAngleDeg, throttle },
    { durationSec: 0.2, throttle },
  ];

  test.each([60, -60])('%d° and back within 0.6 s counts', (angleDeg) => {
    expect(countRunEvents('steeringJerk', [ROLL, ...createExcursion(angleDeg, 0.2)])).toBe(1);
  });

  test('40° and back does not count', () => {
    expect(countRunEvents('steeringJerk', [ROLL, ...createExcursion(40, 0.2)])).toBe(0);
  });

  test('60° and back over more than 0.6 s does not count', () => {
    expect(countRunEvents('steeringJerk', [ROLL, ...createExcursion(60, 0.7)])).toBe(0);
  });

  test('steering at a standstill does not count', () => {
    expect(countRunEvents('steeringJerk', [...MOVE_AND_STOP, ...createExcursion(60, 0.2, 0)])).toBe(
      0,
    );
  });

  test('at most one counts in a second', () => {
    expect(
      countRunEvents('steeringJerk', [
        ROLL,
        ...createExcursion(60, 0.2),
        ...createExcursion(60, 0.2),
      ]),
    ).toBe(1);
  });
});
