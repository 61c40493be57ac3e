import { createPose } from '../builder/coordinates';
import { createLaneLayout } from '../builder/lane';
import { createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import { createCrankLane } from '../manoeuvres/crank';

export const wideTightCorner: CourseDefinition<'wide-tight-corner'> = {
  id: 'wide-tight-corner',
  name: 'Wide Tight-Corner Course',
  pack: 'free',
  normalTargetTimeSec: 40,
  outline: createOutline([70, 80], [70, 56, 5], [32, 56, 5], [32, 32]),
  sign: { color: 'yellow', details: [] },

  createLayout() {
    const lane = createCrankLane(createPose(-14, 0), {
      widthM: 4.5,
      entryLengthM: 24,
      exitLengthM: 19,
    });
    const referencePath = createReferencePath(createPose(0, -0.9), [
      [createSegment(5.75, 0, 4)],
      [createSegment(5.833, 540, 3.5)],
      [createSegment(4.95, 0, 4)],
      [createSegment(5.833, -540, 3.5)],
      [createSegment(3.4, 0, 4)],
    ]);
    return {
      surroundings: 'schoolGround',
      ...createLaneLayout(lane, referencePath),
      goal: createStopGoal(referencePath, 4.3, 0.52),
    };
  },
};
