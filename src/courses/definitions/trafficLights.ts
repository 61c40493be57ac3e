import type { LightCycle } from '../../core/course/course';
import type { Corner } from '../../core/geometry/polyline';
import { PHASE_DURATION_SEC } from '../../core/simulation/trafficLights';
import { createCorner, createPoint, createPose } from '../builder/coordinates';
import { createDashedLine, createJunctionMarkings, type Marking } from '../builder/markings';
import { createRoad } from '../builder/road';
import { createBend, createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';

const ROAD_WIDTH_M = 8;
const HALF_WIDTH_M = ROAD_WIDTH_M / 2;
const SIDE_ROAD_LENGTH_M = 60;
const FIRST_JUNCTION_M = 36;
const SECOND_JUNCTION_M = 76;

const LIGHTS: readonly LightCycle[] = [
  // Amber 1 s after moving off and red from 5 s to 13 s, so a normal drive meets the red.
  { stopLine: createPose(FIRST_JUNCTION_M - 10, 0), roadWidthM: ROAD_WIDTH_M, offsetSec: 9 },
  { stopLine: createPose(SECOND_JUNCTION_M - 10, 0), roadWidthM: ROAD_WIDTH_M, offsetSec: 0 },
];

/** The origin is on the center line of the main road. */
export const trafficLights: CourseDefinition<'traffic-lights'> = {
  id: 'traffic-lights',
  name: 'Traffic Lights',
  pack: 'master',
  normalTargetTimeSec: 45 + LIGHTS.length * PHASE_DURATION_SEC.red,
  outline: createOutline([33, 79], [33, 44]),
  sign: {
    color: 'green',
    details: [
      { kind: 'line', svgPath: 'M21 23H45' },
      { kind: 'trafficLight', x: 68, z: 50 },
    ],
  },

  createLayout() {
    const referencePath = createReferencePath(createPose(0, -2), [
      [createSegment(22, 0, 12)],
      [createSegment(41, 0, 14)],
      [createSegment(4, 0, 8), createBend(7, -90, 7)],
      [createSegment(11, 0, 9)],
    ]);
    return {
      surroundings: 'street',
      road: createRoad([
        createCorner(-40, -HALF_WIDTH_M, 2),
        ...createSideRoad(FIRST_JUNCTION_M, -1),
        ...createSideRoad(SECOND_JUNCTION_M, -1),
        createCorner(130, -HALF_WIDTH_M, 2),
        createCorner(130, HALF_WIDTH_M, 2),
        ...createSideRoad(SECOND_JUNCTION_M, 1).reverse(),
        ...createSideRoad(FIRST_JUNCTION_M, 1).reverse(),
        createCorner(-40, HALF_WIDTH_M, 2),
      ]),
      markings: [...LIGHTS.flatMap(createJunctionMarkings), ...createCenterLines()],
      lights: LIGHTS,
      roadSigns: [{ kind: 'crossing', ...createPose(17, -HALF_WIDTH_M - 0.7) }],
      spawn: referencePath.start,
      checkpoints: [FIRST_JUNCTION_M, SECOND_JUNCTION_M].map((forwardM) => ({
        ...createPoint(forwardM, 0),
        radiusM: ROAD_WIDTH_M,
      })),
      goal: createStopGoal(referencePath, 3.8),
      referencePath,
    };
  },
};

/** Returns the curb of one side road, from its near corner to its far corner. */
function createSideRoad(forwardM: number, leftSign: 1 | -1): Corner[] {
  return [
    createCorner(forwardM - HALF_WIDTH_M, leftSign * HALF_WIDTH_M, 4),
    createCorner(forwardM - HALF_WIDTH_M, leftSign * SIDE_ROAD_LENGTH_M, 2),
    createCorner(forwardM + HALF_WIDTH_M, leftSign * SIDE_ROAD_LENGTH_M, 2),
    createCorner(forwardM + HALF_WIDTH_M, leftSign * HALF_WIDTH_M, 4),
  ];
}

function createCenterLines(): Marking[] {
  return [
    ...createDashedLine(createPoint(-40, 0), LIGHTS[0].stopLine),
    ...createDashedLine(createPoint(FIRST_JUNCTION_M + 6, 0), LIGHTS[1].stopLine),
    ...createDashedLine(createPoint(SECOND_JUNCTION_M + 6, 0), createPoint(130, 0)),
    ...[FIRST_JUNCTION_M, SECOND_JUNCTION_M].flatMap((forwardM) => [
      ...createDashedLine(createPoint(forwardM, 6), createPoint(forwardM, SIDE_ROAD_LENGTH_M)),
      ...createDashedLine(createPoint(forwardM, -6), createPoint(forwardM, -SIDE_ROAD_LENGTH_M)),
    ]),
  ];
}
