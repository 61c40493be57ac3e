import { createPose } from '../builder/coordinates';
import { createParkedCar } from '../builder/obstacles';
import { createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createStreet } from '../builder/street';
import { createOutline, type CourseDefinition } from '../courseDefinition';

export const uTurn1: CourseDefinition<'u-turn-1'> = {
  id: 'u-turn-1',
  name: 'U-Turn 1',
  pack: 'master',
  normalTargetTimeSec: 45,
  outline: createOutline([70, 79], [70, 24, 17.9], [34, 24, 17.9], [34, 66]),
  sign: { color: 'blue', details: [] },

  createLayout() {
    const referencePath = createReferencePath(createPose(0, 1.35), [
      [createSegment(5, 0, 4)],
      [createSegment(11.665, 540, 3.5)],
      [createSegment(5, 0, 4)],
    ]);
    return {
      surroundings: 'street',
      ...createStreet({ widthM: 12, centerLineLeftM: 6 }),
      obstacles: [
        createParkedCar(createPose(24, 1.05)),
        createParkedCar(createPose(-16, 10.95, 180)),
      ],
      roadSigns: [{ kind: 'uTurn', ...createPose(11, -0.7) }],
      spawn: referencePath.start,
      goal: createStopGoal(referencePath, 5, 0.22),
      referencePath,
    };
  },
};
