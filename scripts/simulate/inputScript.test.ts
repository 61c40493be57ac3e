import { expect } from '@playwright/test';

import { parseInputScript } from './inputScript';
import { runInputScript } from './runInputScript';

const STEP = { durationSec: 4, steeringWheelAngleDeg: 0, throttle: 0.3, brake: 0, gear: 'D' };
const SCRIPT = { courseId: 's-curve', difficulty: 'hard', trafficSide: 'right', steps: [STEP] };

test('a script whose steps end first is reported as abandoned', () => {
  const report = runInputScript(parseInputScript(JSON.stringify(SCRIPT)));

  expect(report).toMatchObject({
    status: 'abandoned',
    durationSec: 4,
    speedKmh: expect.closeTo(4.5, 1),
  });
});

test.each([
  [{ courseId: 'motorway' }, 'courseId must be'],
  [{ steps: [{ ...STEP, throttle: 2 }] }, 'steps[0].throttle must be at most 1'],
  [{ steps: [{ ...STEP, durationSec: 1e9 }] }, 'must be at most 3600'],
])('a script with %j is refused', (changes, expectedMessage) => {
  expect(() => parseInputScript(JSON.stringify({ ...SCRIPT, ...changes }))).toThrow(
    expectedMessage,
  );
});
