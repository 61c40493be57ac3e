import type { CourseLayout, LightCycle } from '../core/course/course';
import type { Corner } from '../core/geometry/polyline';
import { createCorner, createPoint, createPose } from './builder/coordinates';
import { createEdgeLines, traceCurb, type Lane } from './builder/lane';
import {
  createCrossing,
  createDashedLine,
  createJunctionMarkings,
  createSolidLine,
} from './builder/markings';
import { createCone, createParkedCar } from './builder/obstacles';
import { createRoad } from './builder/road';
import { createBayRow } from './manoeuvres/bayRow';
import { createCrankLane, createCrankPoles, TIGHT_CRANK_WIDTH_M } from './manoeuvres/crank';
import { createNarrowLane } from './manoeuvres/narrowLane';
import { createPocket } from './manoeuvres/pocket';
import { createSCurveLane } from './manoeuvres/sCurve';

const ROAD_WIDTH_M = 7;

/** The outer curb of the ring road, with a lay-by in the south and parking bays in the east. */
const BOUNDARY: readonly Corner[] = [
  createCorner(0, 0, 11),
  createCorner(40, 0, 2),
  createPoint(42, -2.3),
  createPoint(60, -2.3),
  createCorner(62, 0, 2),
  createCorner(119, 0, 11),
  createPoint(119, 15.25),
  createPoint(124.5, 15.25),
  createPoint(124.5, 28.75),
  createPoint(119, 28.75),
  createCorner(119, 44, 11),
  createCorner(0, 44, 11),
];

const LIGHTS: readonly LightCycle[] = [
  { stopLine: createPose(73.5, 3.5), roadWidthM: ROAD_WIDTH_M, offsetSec: 8 },
  { stopLine: createPose(94.5, 3.5, 180), roadWidthM: ROAD_WIDTH_M, offsetSec: 8 },
];

/**
 * Returns the ground that Free Driving and the Driving School Course share. With forward as east,
 * four roads cross a ring road's interior from south to north: the S-curve, the crank, a signalled
 * road with a pocket, and the narrow lane. The ring is 12 m wide in the east, for U-turns.
 */
export function createSchoolGround(): Omit<CourseLayout, 'checkpoints' | 'goal' | 'referencePath'> {
  const sCurve = createSCurveLane(createPose(36, 7, 90), 11, 10.868);
  const crank = createCrankLane(createPose(46, 37, -90), {
    widthM: TIGHT_CRANK_WIDTH_M,
    entryLengthM: 15,
    exitLengthM: 15,
  });
  const narrowLane = createNarrowLane(createPose(99.5, 7, 90), 9, 6.642);
  const bays = createBayRow(createPose(119, 15.25, 90), 5, [1, 3]);

  return {
    surroundings: 'schoolGround',
    road: createRoad(BOUNDARY, createIslands(sCurve, crank, narrowLane)),
    markings: [
      ...[sCurve, crank, narrowLane].flatMap(createEdgeLines),
      ...LIGHTS.flatMap(createJunctionMarkings),
      ...bays.markings,
      // The outline in the pocket shows how far to reverse.
      ...createSolidLine([
        createPoint(88, 21.3),
        createPoint(92.7, 21.3),
        createPoint(92.7, 18.7),
        createPoint(88, 18.7),
      ]),
      ...createDashedLine(createPoint(11, 3.5), createPoint(73, 3.5)),
      ...createDashedLine(createPoint(95, 3.5), createPoint(107, 3.5)),
      ...createDashedLine(createPoint(11, 40.5), createPoint(29, 40.5)),
      ...createCrossing(createPose(31, 40.5), ROAD_WIDTH_M),
      ...createDashedLine(createPoint(33, 40.5), createPoint(107, 40.5)),
      ...createDashedLine(createPoint(3.5, 11), createPoint(3.5, 33)),
      ...createDashedLine(createPoint(84, 8), createPoint(84, 36)),
    ],
    obstacles: [
      ...bays.obstacles,
      ...createCrankPoles(crank),
      createParkedCar(createPose(45.15, -1.25)),
      createParkedCar(createPose(56.85, -1.25)),
      createCone(createPoint(113, 9)),
      createCone(createPoint(113, 35)),
    ],
    roadSigns: [
      { kind: 'parking', ...createPose(51, -3.1) },
      { kind: 'parking', ...createPose(88.4, 23, 90) },
      { kind: 'narrowRoad', ...createPose(101.8, 12, 90) },
      { kind: 'uTurn', ...createPose(119.9, 13, 90) },
      { kind: 'crossing', ...createPose(28.5, 36.2) },
    ],
    lights: LIGHTS,
    spawn: createPose(14, 1.75),
  };
}

/** Returns the islands from west to east, each listed counterclockwise. */
function createIslands(sCurve: Lane, crank: Lane, narrowLane: Lane): Corner[][] {
  return [
    [createCorner(7, 37, 3.5), createCorner(7, 7, 4), ...traceCurb(sCurve, 'left')],
    [...traceCurb(sCurve, 'right').reverse(), ...traceCurb(crank, 'right').reverse()],
    [...traceCurb(crank, 'left'), createCorner(80.5, 7, 4), createCorner(80.5, 37, 4)],
    [
      createCorner(87.5, 37, 2.5),
      ...createPocket(createPose(87.5, 20, 90)).reverse(),
      createCorner(87.5, 7, 4),
      ...traceCurb(narrowLane, 'left'),
    ],
    [
      ...traceCurb(narrowLane, 'right').reverse(),
      createCorner(107, 7, 2),
      createCorner(107, 37, 4),
    ],
  ];
}
