import type { Checkpoint } from '../../core/course/course';
import { createPoint, createPose } from '../builder/coordinates';
import { createBend, createReferencePath, createSegment, type Step } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import { TIGHT_CRANK_STEPS } from '../manoeuvres/crank';
import { POCKET_STEPS } from '../manoeuvres/pocket';
import { createPullOverGoal, PULL_OVER_STEPS } from '../manoeuvres/pullOver';
import { S_CURVE_STEPS } from '../manoeuvres/sCurve';
import { createSchoolGround } from '../schoolGround';

/** One step for each task: S-curve, crank, traffic lights, reverse park, pulling over. */
const STEPS: readonly Step[] = [
  [
    createSegment(16.25, 0, 10),
    createBend(5.3, 90, 5),
    createSegment(10.95, 0, 7),
    ...S_CURVE_STEPS.flat(),
  ],
  [
    createSegment(7.62, 0, 7),
    createBend(5, -90, 5),
    createSegment(18.53, 0, 12),
    createBend(5, -90, 5),
    createSegment(7.55, 0, 6),
    ...TIGHT_CRANK_STEPS.flat(),
  ],
  [
    createSegment(11.32, 0, 8),
    createBend(5, 90, 6),
    createSegment(15.56, 0, 10),
    createBend(7, 90, 7),
  ],
  [createSegment(14.26, 0, 8), ...POCKET_STEPS.flat()],
  [
    createSegment(2.75, 0, 3.5),
    createSegment(5.833, -540, 4),
    createSegment(11.14, 0, 9),
    createBend(7, 90, 7),
    createSegment(6, 0, 8),
    ...PULL_OVER_STEPS.flat(),
  ],
];

const CHECKPOINTS: readonly Checkpoint[] = [
  { ...createPoint(36, 13), radiusM: 3, task: 'sCurve' },
  { ...createPoint(26.2, 22.1), radiusM: 3, task: 'sCurve' },
  { ...createPoint(16.4, 29), radiusM: 3, task: 'sCurve' },
  { ...createPoint(46, 31), radiusM: 3, task: 'crank' },
  { ...createPoint(49, 22), radiusM: 3, task: 'crank' },
  { ...createPoint(58, 15), radiusM: 3, task: 'crank' },
  { ...createPoint(77, 2.4), radiusM: 5, task: 'trafficLights' },
  { ...createPoint(85.2, 12), radiusM: 5, task: 'trafficLights' },
  // Only a car that reverses in gets its rear axle this deep into the pocket.
  { ...createPoint(91.9, 20), radiusM: 1.2, task: 'reversePark' },
  { ...createPoint(85.2, 34), radiusM: 5, task: 'pullOver' },
  { ...createPoint(72, 41.8), radiusM: 5, task: 'pullOver' },
];

export const drivingSchool: CourseDefinition<'driving-school'> = {
  id: 'driving-school',
  name: 'Driving School Course',
  pack: 'master',
  normalTargetTimeSec: 240,
  outline: createOutline(
    [20, 77],
    [36, 77, 9],
    [36, 58, 7],
    [22, 52, 7],
    [22, 38, 8],
    [51, 38, 8],
    [51, 77, 9],
    [78, 77, 9],
    [78, 23, 8],
    [65, 23],
  ),
  sign: { color: 'green', details: [] },

  createLayout() {
    const ground = createSchoolGround();
    return {
      ...ground,
      checkpoints: CHECKPOINTS,
      goal: createPullOverGoal(createPose(59.4, 44, 180)),
      referencePath: createReferencePath(ground.spawn, STEPS),
    };
  },
};
