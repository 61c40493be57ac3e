import { MIN_PEDAL_PRESSURE } from '../../../core/vehicle/pedals';
import { createTouchInput } from './touchInput';

function readInput(touchInput, steeringWheelAngleDeg = 0) {
  return touchInput.driver({ vehicle: { steeringWheelAngleDeg, gear: 'D' } });
}

test('a new grip continues from the angle of the wheel', () => {
  const touchInput = createTouchInput();

  touchInput.gripWheel();
  touchInput.turnWheel(10);

  expect(readInput(touchInput, 200).steeringWheelAngleDeg).toBe(210);
});

test('turning past full lock is not accumulated', () => {
  const touchInput = createTouchInput();
  touchInput.gripWheel();
  touchInput.turnWheel(700);
  readInput(touchInput);

  touchInput.turnWheel(-40);

  expect(readInput(touchInput, 540).steeringWheelAngleDeg).toBe(500);
});

test('a released wheel finishes its turn before it counts as released', () => {
  const touchInput = createTouchInput();
  touchInput.gripWheel();
  touchInput.turnWheel(90);

  touchInput.releaseWheel();

  expect(
    [0, 45, 90].map((angleDeg) => readInput(touchInput, angleDeg).steeringWheelAngleDeg),
  ).toEqual([90, 90, null]);
});

test('a finger that slides below a pedal still presses it lightly', () => {
  const touchInput = createTouchInput();
  touchInput.pressPedal('brake', 0.5);

  touchInput.movePedal('brake', -0.3);

  expect(readInput(touchInput).brake).toBe(MIN_PEDAL_PRESSURE);
});

test('after releaseAll, fingers that stay down have no effect', () => {
  const touchInput = createTouchInput();
  touchInput.gripWheel();
  touchInput.pressPedal('throttle', 0.5);

  touchInput.releaseAll();
  touchInput.turnWheel(30);
  touchInput.movePedal('throttle', 0.6);

  expect(readInput(touchInput)).toMatchObject({ steeringWheelAngleDeg: null, throttle: 0 });
});
