import { createPose } from '../builder/coordinates';
import { createParkedCar } from '../builder/obstacles';
import { createReferencePath, createSegment } from '../builder/route';
import { createStreet } from '../builder/street';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import { createPullOverGoal, PULL_OVER_STEPS } from '../manoeuvres/pullOver';

export const pullingOver: CourseDefinition<'pulling-over'> = {
  id: 'pulling-over',
  name: 'Pulling Over',
  pack: 'master',
  normalTargetTimeSec: 30,
  outline: createOutline([31, 81], [31, 67, 12], [56, 54, 12], [56, 42]),
  sign: { color: 'green', details: [{ kind: 'line', svgPath: 'M76 20V81M45 21H66' }] },

  createLayout() {
    const referencePath = createReferencePath(createPose(0, 2.15), [
      [createSegment(12, 0, 9)],
      ...PULL_OVER_STEPS,
    ]);
    return {
      surroundings: 'street',
      ...createStreet({ widthM: 8, centerLineLeftM: 4 }),
      obstacles: [
        createParkedCar(createPose(34, 1.05)),
        createParkedCar(createPose(16, 6.95, 180)),
      ],
      roadSigns: [
        { kind: 'parking', ...createPose(28, -0.7) },
        { kind: 'crossing', ...createPose(40, -0.7) },
      ],
      spawn: referencePath.start,
      goal: createPullOverGoal(createPose(24.8, 0)),
      referencePath,
    };
  },
};
