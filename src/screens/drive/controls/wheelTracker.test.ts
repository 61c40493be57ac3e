import { createWheelTracker } from './wheelTracker';

test('a counterclockwise move across the left of the wheel turns left', () => {
  const tracker = createWheelTracker();
  tracker.beginTouch(-50, -50);

  expect(tracker.measureTurnDeg(-50, 50)).toBeCloseTo(90);
});

test('a move through the hub does not turn the wheel', () => {
  const tracker = createWheelTracker();
  tracker.beginTouch(0, -60);

  expect([tracker.measureTurnDeg(10, 0), tracker.measureTurnDeg(0, 60)]).toEqual([0, 0]);
});
