import { createCorner, createPose } from '../builder/coordinates';
import { createRoad } from '../builder/road';
import { createReferencePath, createSegment } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import { BAY_DEPTH_M, BAY_WIDTH_M, createBayRow } from '../manoeuvres/bayRow';

const AISLE_WIDTH_M = 6;
const BAY_COUNT = 11;
const HALF_LENGTH_M = (BAY_COUNT * BAY_WIDTH_M) / 2;

/** The origin is the middle of the target bay's entrance. */
export const reverseParking2: CourseDefinition<'reverse-parking-2'> = {
  id: 'reverse-parking-2',
  name: 'Reverse Parking 2',
  pack: 'master',
  normalTargetTimeSec: 50,
  outline: createOutline([21, 25], [79, 25], [50, 25, 20], [50, 65]),
  sign: {
    color: 'blue',
    details: [
      { kind: 'car', x: 25, z: 68 },
      { kind: 'car', x: 75, z: 68 },
    ],
  },

  createLayout() {
    const rightBays = createBayRow(createPose(-HALF_LENGTH_M, 0), BAY_COUNT, [2, 4, 6, 7]);
    const leftBays = createBayRow(
      createPose(HALF_LENGTH_M, AISLE_WIDTH_M, 180),
      BAY_COUNT,
      [1, 4, 6],
    );
    const referencePath = createReferencePath(createPose(-7, 2.65), [
      [createSegment(10.71, 0, 5)],
      [createSegment(-5.833, -540, 2.5)],
      [createSegment(-3.04, 0, 2)],
    ]);
    return {
      surroundings: 'carPark',
      road: createRoad([
        createCorner(-HALF_LENGTH_M, -BAY_DEPTH_M, 0.5),
        createCorner(HALF_LENGTH_M, -BAY_DEPTH_M, 0.5),
        createCorner(HALF_LENGTH_M, AISLE_WIDTH_M + BAY_DEPTH_M, 0.5),
        createCorner(-HALF_LENGTH_M, AISLE_WIDTH_M + BAY_DEPTH_M, 0.5),
        createCorner(-HALF_LENGTH_M, AISLE_WIDTH_M, 1.5),
        createCorner(-70, AISLE_WIDTH_M, 2),
        createCorner(-70, 0, 2),
        createCorner(-HALF_LENGTH_M, 0, 1.5),
      ]),
      markings: [...rightBays.markings, ...leftBays.markings],
      obstacles: [...rightBays.obstacles, ...leftBays.obstacles],
      roadSigns: [{ kind: 'parking', ...createPose(HALF_LENGTH_M + 0.8, AISLE_WIDTH_M / 2) }],
      spawn: referencePath.start,
      goal: {
        ...createPose(0, -BAY_DEPTH_M / 2, 90),
        w: BAY_WIDTH_M,
        l: BAY_DEPTH_M,
        toleranceDeg: 7,
        kind: 'reversePark',
      },
      referencePath,
    };
  },
};
