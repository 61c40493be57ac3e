import { createPose } from '../builder/coordinates';
import { createLaneLayout } from '../builder/lane';
import { createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import {
  createCrankLane,
  createCrankPoles,
  TIGHT_CRANK_STEPS,
  TIGHT_CRANK_WIDTH_M,
} from '../manoeuvres/crank';

export const tightCorner: CourseDefinition<'tight-corner'> = {
  id: 'tight-corner',
  name: 'Tight-Corner Course',
  pack: 'master',
  normalTargetTimeSec: 50,
  outline: createOutline([67, 80], [67, 56], [35, 56], [35, 32]),
  sign: {
    color: 'yellow',
    details: [
      { kind: 'dot', x: 54, z: 69 },
      { kind: 'dot', x: 48, z: 43 },
    ],
  },

  createLayout() {
    const lane = createCrankLane(createPose(-14, 0), {
      widthM: TIGHT_CRANK_WIDTH_M,
      entryLengthM: 24,
      exitLengthM: 19,
    });
    const referencePath = createReferencePath(createPose(0, -0.65), [
      [createSegment(5.8, 0, 4)],
      ...TIGHT_CRANK_STEPS,
      [createSegment(3.4, 0, 3.5)],
    ]);
    return {
      surroundings: 'schoolGround',
      ...createLaneLayout(lane, referencePath),
      obstacles: createCrankPoles(lane),
      goal: createStopGoal(referencePath, 3.6, 0.41),
    };
  },
};
