import type { Surroundings } from '../../core/course/course';
import { PALETTE } from '../palette';

export interface ProfilePoint {
  /** Distance behind the curb line; negative on the road. */
  readonly setbackM: number;
  readonly heightM: number;
  readonly color: string;
}

/** One face of the cross-section that is swept along the road's edges. */
export interface EdgeStrip {
  /** The side nearer to the middle of the road. */
  readonly inner: ProfilePoint;
  readonly outer: ProfilePoint;
  readonly isGrass?: boolean;
  readonly tiles?: { readonly lengthM: number; readonly rowCount: number };
}

interface EdgeProfile {
  /** The pavement or verge, drawn under everything that stands on it. */
  readonly roadside: EdgeStrip;
  /** The curb or wall, which hides what is behind it. */
  readonly raisedStrips: readonly EdgeStrip[];
  readonly hasDrains?: boolean;
}

const CURB_HEIGHT_M = 0.13;
const CURB_WIDTH_M = 0.22;
const WALL_HEIGHT_M = 1;
const WALL_WIDTH_M = 0.3;
export const PAVEMENT_SETBACK_M = 2;

const CURB_STONES = { lengthM: 0.9, rowCount: 1 };
const WALL_STONES = { lengthM: 0.42, rowCount: 5 };

function createPoint(setbackM: number, heightM: number, color: string): ProfilePoint {
  return { setbackM, heightM, color };
}

/** Returns a strip between each point and the next. */
function connectPoints(points: readonly ProfilePoint[], tiles?: EdgeStrip['tiles']): EdgeStrip[] {
  return points.slice(1).map((outer, index) => ({ inner: points[index], outer, tiles }));
}

export const GUTTER: EdgeStrip = {
  inner: createPoint(-0.45, 0, PALETTE.asphalt),
  outer: createPoint(0.02, 0, PALETTE.gutter),
};
const VERGE: EdgeStrip = {
  inner: createPoint(CURB_WIDTH_M, 0, '#D2DCD8'),
  outer: createPoint(0.8, 0, PALETTE.white),
  isGrass: true,
};
const PAVEMENT: EdgeStrip = {
  inner: createPoint(CURB_WIDTH_M, CURB_HEIGHT_M, PALETTE.pavement),
  outer: createPoint(PAVEMENT_SETBACK_M, CURB_HEIGHT_M, PALETTE.pavement),
  tiles: { lengthM: 0.9, rowCount: 2 },
};

const CURB_POINTS = [
  createPoint(0, 0, PALETTE.curbFace),
  createPoint(0.02, CURB_HEIGHT_M, PALETTE.curb),
  createPoint(CURB_WIDTH_M, CURB_HEIGHT_M, PALETTE.curb),
];

const PAVED_PROFILE: EdgeProfile = {
  roadside: PAVEMENT,
  hasDrains: true,
  raisedStrips: connectPoints(CURB_POINTS, CURB_STONES),
};

export const EDGE_PROFILES: Readonly<Record<Surroundings, EdgeProfile>> = {
  street: PAVED_PROFILE,
  carPark: PAVED_PROFILE,
  schoolGround: {
    roadside: VERGE,
    raisedStrips: connectPoints(
      [...CURB_POINTS, createPoint(CURB_WIDTH_M, 0, PALETTE.curbFace)],
      CURB_STONES,
    ),
  },
  walledLane: {
    roadside: VERGE,
    raisedStrips: [
      {
        inner: createPoint(0, 0, PALETTE.wallBase),
        outer: createPoint(0, WALL_HEIGHT_M, PALETTE.wall),
        tiles: WALL_STONES,
      },
      {
        inner: createPoint(0, WALL_HEIGHT_M, PALETTE.curb),
        outer: createPoint(WALL_WIDTH_M, WALL_HEIGHT_M, PALETTE.curb),
        tiles: CURB_STONES,
      },
      {
        inner: createPoint(WALL_WIDTH_M, WALL_HEIGHT_M, PALETTE.wall),
        outer: createPoint(WALL_WIDTH_M, 0, PALETTE.wallBase),
        tiles: WALL_STONES,
      },
    ],
  },
};
