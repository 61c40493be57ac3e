import { createPose } from '../builder/coordinates';
import { createLaneLayout, traceCenterLine } from '../builder/lane';
import { createBend, createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';

export const firstLesson: CourseDefinition<'first-lesson'> = {
  id: 'first-lesson',
  name: 'First Driving Lesson',
  pack: 'free',
  normalTargetTimeSec: 45,
  outline: createOutline([64, 80], [64, 35, 25], [33, 35]),
  sign: {
    color: 'green',
    details: [
      { kind: 'line', svgPath: 'M80 80V60A41 41 0 0 0 44 19.5M48 80V62A11 11 0 0 0 42 52' },
    ],
  },

  createLayout() {
    const widthM = 5;
    const centerLine = traceCenterLine(createPose(-14, 0), [
      { lengthM: 28 },
      { radiusM: 15, turnDeg: 90 },
      { lengthM: 24 },
    ]);
    const referencePath = createReferencePath(createPose(0, 0), [
      [createSegment(14, 0, 7)],
      [createBend(15, 90, 7)],
      [createSegment(7, 0, 7)],
      [createSegment(4, 0, 5)],
    ]);
    return {
      surroundings: 'schoolGround',
      ...createLaneLayout({ centerLine, widthM }, referencePath),
      goal: createStopGoal(referencePath, 4.2),
    };
  },
};
