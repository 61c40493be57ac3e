import { createContext } from '../../test/guidance/drive';
import { createPose } from '../courses/builder/coordinates';
import { measureParking } from './parkingQuality';

test.each([
  ['right', 1.15],
  ['left', -1.15],
] as const)('measures the gap to the curb in %s-hand traffic', (trafficSide, leftM) => {
  const context = createContext('parallel-parking', 'easy', trafficSide);

  expect(measureParking(context, createPose(1, leftM))?.curbGapM).toBeCloseTo(0.3);
});

test('measures the side gap in a pocket, not the gap behind the car', () => {
  const quality = measureParking(createContext('reverse-parking-1'), createPose(0.2, -4.6, 90));

  expect(quality?.curbGapM).toBeCloseTo(0.7);
});

test('reports only the angle in a bay without a curb beside it', () => {
  const quality = measureParking(createContext('reverse-parking-2'), createPose(0, -4, 86));

  expect(quality).toEqual({ curbGapM: null, headingErrorDeg: expect.closeTo(4) });
});

test('returns null when the goal is not a parking space', () => {
  expect(measureParking(createContext('s-curve'), createPose(0, 0))).toBeNull();
});
