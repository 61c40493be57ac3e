import { createVehicle } from '../../../test/sceneFixtures';
import { ORIGIN } from '../rendering/meshes';
import { measureMotion } from './vehicleMotion';

function measureStep(speedMps: number, distanceM: number) {
  return measureMotion(
    createVehicle({ speedMps }),
    createVehicle({ speedMps, pose: { ...ORIGIN, x: distanceM } }),
    0.1,
  );
}

test('treats the first frame as a jump', () => {
  expect(measureMotion(null, createVehicle(), 0.1).isJump).toBe(true);
});

test('treats a move that the speed cannot explain as a jump without travel', () => {
  expect(measureStep(1, 2)).toEqual({ isJump: true, travelM: 0 });
});

test('does not treat a replay at double speed as a jump', () => {
  expect(measureStep(10, 2).isJump).toBe(false);
});

test('measures negative travel in reverse', () => {
  expect(measureStep(-1, -0.1).travelM).toBeCloseTo(-0.1);
});
