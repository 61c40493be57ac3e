import { createTestContext, runSteps } from '../../../test/simulation';
import { FRONT_BUMPER_FORWARD_M } from '../vehicle/dimensions';
import { getLightPhase } from './trafficLights';

/** The front bumper crosses this stop line 1 s after the car moves off at full throttle. */
function createLight(offsetSec, heading = 0) {
  return { stopLine: { x: FRONT_BUMPER_FORWARD_M + 1, z: 0, heading }, roadWidthM: 7, offsetSec };
}

function crossLine(light, difficulty) {
  return runSteps(createTestContext({ lights: [light] }, difficulty), [
    { durationSec: 4, throttle: 1 },
  ]);
}

test.each([
  [0, 'green'],
  [9.99, 'green'],
  [10, 'amber'],
  [13.99, 'amber'],
  [14, 'red'],
  [21.99, 'red'],
  [22, 'green'],
])('the phase at %d s is %s', (runTimeSec, expectedPhase) => {
  expect(getLightPhase(createLight(0), runTimeSec)).toBe(expectedPhase);
});

test.each(['normal', 'hard'])('crossing on red fails a run on %s', (difficulty) => {
  expect(crossLine(createLight(14), difficulty).outcome).toEqual({
    status: 'failed',
    failReason: 'red light',
  });
});

test('crossing on red on Easy is counted without failing', () => {
  expect(crossLine(createLight(14), 'easy')).toMatchObject({
    outcome: null,
    events: [{ type: 'redLight' }],
  });
});

test.each([9.1, 11, 12.9])('crossing on amber never fails a run (offsetSec %d)', (offsetSec) => {
  expect(crossLine(createLight(offsetSec), 'hard')).toMatchObject({ outcome: null, events: [] });
});

test('the red light of the opposite direction does not apply', () => {
  expect(crossLine(createLight(14, Math.PI), 'hard').events).toEqual([]);
});
