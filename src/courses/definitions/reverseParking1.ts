import { createPoint, createPose } from '../builder/coordinates';
import { createPole } from '../builder/obstacles';
import { createReferencePath, createSegment } from '../builder/route';
import { createStreet } from '../builder/street';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import { createPocket, POCKET_DEPTH_M, POCKET_STEPS, POCKET_WIDTH_M } from '../manoeuvres/pocket';

/** The origin is the middle of the pocket's entrance. */
export const reverseParking1: CourseDefinition<'reverse-parking-1'> = {
  id: 'reverse-parking-1',
  name: 'Reverse Parking 1',
  pack: 'master',
  normalTargetTimeSec: 45,
  outline: createOutline([78, 26], [41, 26, 20], [41, 59]),
  sign: { color: 'blue', details: [{ kind: 'line', svgPath: 'M21 52V81H61V52' }] },

  createLayout() {
    const referencePath = createReferencePath(createPose(-8, 2.35), [
      [createSegment(11.71, 0, 5)],
      ...POCKET_STEPS,
    ]);
    return {
      surroundings: 'schoolGround',
      ...createStreet({ widthM: 5, centerLineLeftM: null, recess: createPocket(createPose(0, 0)) }),
      obstacles: [
        createPoint(-2.05, -0.3),
        createPoint(2.05, -0.3),
        createPoint(-1.87, -5.62),
        createPoint(1.87, -5.62),
      ].map(createPole),
      roadSigns: [{ kind: 'parking', ...createPose(3.4, -0.9) }],
      spawn: referencePath.start,
      goal: {
        ...createPose(0, -POCKET_DEPTH_M / 2, 90),
        w: POCKET_WIDTH_M,
        l: POCKET_DEPTH_M,
        toleranceDeg: 10,
        kind: 'reversePark',
      },
      referencePath,
    };
  },
};
