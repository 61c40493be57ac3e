import { type } from 'arktype';

import { ROAD_SIGN_KINDS, SURROUNDINGS, TASKS, TRAFFIC_SIDES } from './course';

// The bounds also reject NaN and Infinity, which degenerate geometry produces.
const point = type({ x: '-500 <= number <= 500', z: '-500 <= number <= 500' });
const pose = point.merge({ heading: '-20 <= number <= 20' });
const box = pose.merge({ w: 'number > 0', l: 'number > 0' });
const polygon = point.array().atLeastLength(3);

const pathSegment = type({
  lengthM: '-500 <= number <= 500',
  steeringWheelAngleDeg: '-540 <= number <= 540',
  speedKmh: '1 <= number <= 40',
  stepIndex: 'number.integer >= 0',
});

export const courseSchema = type({
  id: /^[a-z0-9-]+$/,
  order: 'number.integer >= 1',
  name: 'string > 0',
  pack: "'free' | 'master'",
  outline: type(['0 <= number <= 100', '0 <= number <= 100']).array().atLeastLength(2),
  targetTimeSec: { easy: 'number >= 0', normal: 'number >= 0', hard: 'number >= 0' },
  freeDrive: 'boolean',
  trafficSide: type.enumerated(...TRAFFIC_SIDES),
  surroundings: type.enumerated(...SURROUNDINGS),
  road: { boundary: polygon, islands: polygon.array() },
  markings: polygon.array(),
  obstacles: box.merge({ kind: "'parkedCar' | 'cone' | 'pole'" }).array(),
  roadSigns: pose.merge({ kind: type.enumerated(...ROAD_SIGN_KINDS) }).array(),
  lights: type({ stopLine: pose, roadWidthM: 'number > 0', offsetSec: 'number >= 0' }).array(),
  spawn: pose,
  checkpoints: point.merge({ radiusM: 'number > 0', 'task?': type.enumerated(...TASKS) }).array(),
  goal: box
    .merge({ toleranceDeg: '0 < number <= 90', kind: "'stop' | 'park' | 'reversePark'" })
    .or('null'),
  referencePath: type({ start: pose, segments: pathSegment.array().atLeastLength(1) }).or('null'),
}).narrow(
  ({ freeDrive, goal, referencePath }, context) =>
    (freeDrive === (goal === null) && freeDrive === (referencePath === null)) ||
    context.reject({
      expected: 'a course that has a goal and a referencePath exactly when freeDrive is false',
      actual: `freeDrive ${freeDrive}`,
    }),
);
