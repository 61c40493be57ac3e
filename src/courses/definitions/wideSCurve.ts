import { createPose } from '../builder/coordinates';
import { createLaneLayout, traceCenterLine } from '../builder/lane';
import { createBend, createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';

export const wideSCurve: CourseDefinition<'wide-s-curve'> = {
  id: 'wide-s-curve',
  name: 'Wide S-Curve',
  pack: 'free',
  normalTargetTimeSec: 50,
  outline: createOutline([67, 82], [67, 62, 18], [35, 50, 18], [35, 30]),
  sign: { color: 'yellow', details: [] },

  createLayout() {
    const widthM = 5;
    const centerLine = traceCenterLine(createPose(-14, 0), [
      { lengthM: 22 },
      { radiusM: 9, turnDeg: 90 },
      { radiusM: 9, turnDeg: -90 },
      { lengthM: 18 },
    ]);
    const referencePath = createReferencePath(createPose(0, 0), [
      [createSegment(8.15, 0, 6)],
      [createBend(8.25, 78.5, 5)],
      [createSegment(4.3, 0, 5)],
      [createBend(8.25, -78.5, 5)],
      [createSegment(7, 0, 5)],
    ]);
    return {
      surroundings: 'schoolGround',
      ...createLaneLayout({ centerLine, widthM }, referencePath),
      goal: createStopGoal(referencePath, 4.6, 0.58),
    };
  },
};
