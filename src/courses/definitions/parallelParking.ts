import { createPoint, createPose } from '../builder/coordinates';
import { createSolidLine } from '../builder/markings';
import { createParkedCar } from '../builder/obstacles';
import { createReferencePath, createSegment } from '../builder/route';
import { createStreet } from '../builder/street';
import { createOutline, type CourseDefinition } from '../courseDefinition';

const GAP_LENGTH_M = 7.5;
const PARKING_LANE_WIDTH_M = 2.2;

/** The origin is on the curb, at the rear end of the gap. */
export const parallelParking: CourseDefinition<'parallel-parking'> = {
  id: 'parallel-parking',
  name: 'Parallel Parking',
  pack: 'master',
  normalTargetTimeSec: 50,
  outline: createOutline([38, 21], [38, 43, 16], [62, 56, 14], [62, 69]),
  sign: {
    color: 'blue',
    details: [
      { kind: 'car', x: 63, z: 30 },
      { kind: 'line', svgPath: 'M81 19V81' },
      { kind: 'letterP', x: 29, z: 69 },
    ],
  },

  createLayout() {
    const { road, markings } = createStreet({ widthM: 9.2, centerLineLeftM: 5.7 });
    const parkingLine = createSolidLine([
      createPoint(-30, PARKING_LANE_WIDTH_M + 0.1),
      createPoint(36, PARKING_LANE_WIDTH_M + 0.1),
    ]);
    const referencePath = createReferencePath(createPose(-2, 3.75), [
      [createSegment(11, 0, 5)],
      [createSegment(-1.5, 0, 2)],
      [createSegment(-2.59, -540, 2)],
      [createSegment(-1.34, 0, 1.6)],
      [createSegment(-2.59, 540, 2)],
    ]);
    return {
      surroundings: 'street',
      road,
      markings: [...markings, ...parkingLine],
      obstacles: [-7.6, -2.1, GAP_LENGTH_M + 2.1, 15.2].map((forwardM) =>
        createParkedCar(createPose(forwardM, 1.05)),
      ),
      roadSigns: [
        { kind: 'parking', ...createPose(6.5, -0.7) },
        { kind: 'parking', ...createPose(22, -0.7) },
      ],
      spawn: referencePath.start,
      goal: {
        ...createPose(GAP_LENGTH_M / 2, PARKING_LANE_WIDTH_M / 2),
        w: PARKING_LANE_WIDTH_M,
        l: 7,
        toleranceDeg: 7,
        kind: 'reversePark',
      },
      referencePath,
    };
  },
};
