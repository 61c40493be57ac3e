import { createPose } from '../builder/coordinates';
import { createParkedCar } from '../builder/obstacles';
import { createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createStreet } from '../builder/street';
import { createOutline, type CourseDefinition } from '../courseDefinition';

export const uTurn2: CourseDefinition<'u-turn-2'> = {
  id: 'u-turn-2',
  name: 'U-Turn 2',
  pack: 'master',
  normalTargetTimeSec: 60,
  outline: createOutline(
    [72, 81],
    [72, 42, 32],
    [26, 22],
    [50, 30, 70],
    [74, 22],
    [30, 42, 32],
    [30, 69],
  ),
  sign: { color: 'blue', details: [] },

  createLayout() {
    const referencePath = createReferencePath(createPose(0, 1.35), [
      [createSegment(2, 0, 3), createSegment(4.54, 540, 3)],
      [createSegment(-1.82, -540, 2)],
      [createSegment(5.305, 540, 3)],
      [createSegment(4, 0, 4)],
    ]);
    return {
      surroundings: 'street',
      ...createStreet({ widthM: 8, centerLineLeftM: 4 }),
      obstacles: [
        createParkedCar(createPose(22, 1.05)),
        createParkedCar(createPose(-18, 6.95, 180)),
      ],
      roadSigns: [{ kind: 'uTurn', ...createPose(10, -0.7) }],
      spawn: referencePath.start,
      goal: createStopGoal(referencePath, 3.8, 0.26),
      referencePath,
    };
  },
};
