import { type } from 'arktype';

import { TRAFFIC_SIDES } from '../../src/core/course/course';
import { DIFFICULTIES } from '../../src/core/course/difficulty';
import { COURSE_CATALOG } from '../../src/courses/catalog';

const MAX_SCRIPT_DURATION_SEC = 3600;

const stepSchema = type({
  '+': 'reject',
  durationSec: 'number > 0',
  steeringWheelAngleDeg: '-540 <= number <= 540',
  throttle: '0 <= number <= 1',
  brake: '0 <= number <= 1',
  gear: "'D' | 'R'",
});

const inputScriptSchema = type({
  '+': 'reject',
  courseId: type.enumerated(...COURSE_CATALOG.map(({ id }) => id)),
  difficulty: type.enumerated(...DIFFICULTIES),
  trafficSide: type.enumerated(...TRAFFIC_SIDES).default('right'),
  steps: stepSchema.array().or("'demonstration'"),
});

export type InputScript = typeof inputScriptSchema.infer;

export function parseInputScript(json: string): InputScript {
  const script = inputScriptSchema.assert(JSON.parse(json));
  if (script.steps === 'demonstration') return script;

  const durationSec = script.steps.reduce((sum, step) => sum + step.durationSec, 0);
  if (durationSec > MAX_SCRIPT_DURATION_SEC) {
    throw new RangeError(
      `The total durationSec of steps must be at most ${MAX_SCRIPT_DURATION_SEC} (was ${durationSec})`,
    );
  }
  return script;
}
