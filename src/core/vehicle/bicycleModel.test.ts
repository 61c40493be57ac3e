import { RELEASED_INPUT } from '../../../test/drivers';
import trajectories from '../../../test/fixtures/vehicle-trajectories.json';
import { toAppPose } from '../../../test/simulation';
import { measureDistanceM } from '../geometry/point';
import { clamp, wrapAngle } from '../geometry/scalar';
import { TICK_SEC, TICKS_PER_SEC } from '../simulation/tick';
import { integratePose, stepVehicle } from './bicycleModel';
import { WHEELBASE_M } from './dimensions';
import {
  MIN_TURNING_RADIUS_M,
  toFrontWheelAngleRad,
  toSteeringWheelAngleDeg,
  turnSteeringWheel,
} from './steering';
import { createVehicleState } from './vehicleState';

const STANDING = createVehicleState({ x: 0, z: 0, heading: 0 });

function driveVehicle(vehicle, input, durationSec) {
  let state = { ...STANDING, ...vehicle };
  for (let tickIndex = 0; tickIndex < durationSec * TICKS_PER_SEC; tickIndex += 1) {
    state = stepVehicle(state, { ...RELEASED_INPUT, ...input }, TICK_SEC);
  }
  return state;
}

/** Returns the state after each tick. The reference prescribes the acceleration, not the pedals. */
function integrateReferenceCase({ initialState, inputs }) {
  const { minSpeed, maxSpeed } = trajectories.vehicle;
  const states = [
    {
      pose: toAppPose(initialState.pose),
      speedMps: initialState.speed,
      steeringWheelAngleDeg: toSteeringWheelAngleDeg(initialState.steeringAngle),
    },
  ];
  for (const { duration, steeringRate, acceleration } of inputs) {
    for (let tickIndex = 0; tickIndex < Math.round(duration * TICKS_PER_SEC); tickIndex += 1) {
      const start = states.at(-1);
      const targetDeg =
        start.steeringWheelAngleDeg + toSteeringWheelAngleDeg(steeringRate) * TICK_SEC;
      const end = {
        speedMps: clamp(start.speedMps + acceleration * TICK_SEC, minSpeed, maxSpeed),
        steeringWheelAngleDeg: turnSteeringWheel(start.steeringWheelAngleDeg, targetDeg, TICK_SEC),
      };
      states.push({ ...end, pose: integratePose(start, end, TICK_SEC) });
    }
  }
  return states;
}

test.each(trajectories.cases)('follows the reference trajectory $name', (referenceCase) => {
  const { tolerance } = trajectories;
  const states = integrateReferenceCase(referenceCase);

  for (const sample of referenceCase.samples) {
    const { pose, steeringWheelAngleDeg, speedMps } =
      states[Math.round(sample.time * TICKS_PER_SEC)];
    const expectedPose = toAppPose(sample.pose);
    expect(measureDistanceM(pose, expectedPose)).toBeLessThan(tolerance.position);
    expect(Math.abs(wrapAngle(pose.heading - expectedPose.heading))).toBeLessThan(
      tolerance.heading,
    );
    expect(
      Math.abs(toFrontWheelAngleRad(steeringWheelAngleDeg) - sample.steeringAngle),
    ).toBeLessThan(tolerance.steeringAngle);
    expect(Math.abs(speedMps - sample.speed)).toBeLessThan(tolerance.speed);
  }
});

test('the front axle turns on a radius of 4.53 m at full lock', () => {
  expect(Math.hypot(MIN_TURNING_RADIUS_M, WHEELBASE_M)).toBeCloseTo(4.53, 2);
});

test.each([
  { gear: 'D', throttle: 1, expectedKmh: 40 },
  { gear: 'R', throttle: 1, expectedKmh: -10 },
  { gear: 'D', throttle: 1 / 3, expectedKmh: 5.33 },
])(
  'throttle $throttle in $gear settles at $expectedKmh km/h',
  ({ gear, throttle, expectedKmh }) => {
    expect(driveVehicle({}, { gear, throttle }, 15).speedMps * 3.6).toBeCloseTo(expectedKmh, 2);
  },
);

test('the steering wheel turns at most 540° a second', () => {
  expect(driveVehicle({}, { steeringWheelAngleDeg: 540 }, 0.5).steeringWheelAngleDeg).toBeCloseTo(
    270,
  );
});

test('released pedals slow the car by 0.6 m/s²', () => {
  expect(driveVehicle({ speedMps: 2 }, {}, 1).speedMps).toBeCloseTo(1.4);
});

test('the brake overrides the throttle', () => {
  expect(driveVehicle({}, { throttle: 1, brake: 0.1 }, 1).pose).toEqual(STANDING.pose);
});

test('the brake stops the car without reversing it', () => {
  expect(driveVehicle({ speedMps: 2 }, { brake: 1 }, 3).speedMps).toBe(0);
});

test.each([
  { speedKmh: 0.9, expectedGear: 'R' },
  { speedKmh: 1.1, expectedGear: 'D' },
])(
  'a request for R at $speedKmh km/h leaves the gear in $expectedGear',
  ({ speedKmh, expectedGear }) => {
    expect(driveVehicle({ speedMps: speedKmh / 3.6 }, { gear: 'R' }, TICK_SEC).gear).toBe(
      expectedGear,
    );
  },
);
