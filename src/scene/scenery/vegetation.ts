import type { Point } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import type { PropName } from '../models/props';
import { PAVEMENT_SETBACK_M } from '../world/edgeProfiles';
import type { SitePlan } from './SitePlan';

export const TREE_NAMES: readonly PropName[] = [
  'roundTree',
  'roundTree',
  'roundTree',
  'roundTree',
  'poplar',
  'conifer',
];
export const MEADOW_PLANT_NAMES: readonly PropName[] = ['grassTuft', 'grassTuft', 'flowers'];
const WOODLAND_TREE_NAMES: readonly PropName[] = ['simpleTree', 'simpleTree', 'conifer'];

const MIN_WOODLAND_GAP_M = 15;
/** Distant trees are larger: their scale grows by 1 over this setback. */
const WOODLAND_SCALE_DISTANCE_M = 45;
const PLANT_SCALE_RANGE = [0.9, 1.2] as const;
const HEDGE_LENGTH_M = 4.3;

interface Row {
  readonly spacingM: number;
  readonly setbackM: number;
  /** The largest random displacement along each axis. */
  readonly jitterM: number;
}

/** Adds one of `names` near `point`, with a random heading and size. */
export function addPlant(
  plan: SitePlan,
  names: readonly PropName[],
  point: Point,
  { jitterM = 0, scale = 1 } = {},
): void {
  const { getNumber, pickItem } = plan.random;
  const pose: Pose = {
    x: point.x + getNumber(-jitterM, jitterM),
    z: point.z + getNumber(-jitterM, jitterM),
    heading: getNumber(0, 2 * Math.PI),
  };
  plan.tryAddProp(pickItem(names), pose, scale * getNumber(...PLANT_SCALE_RANGE));
}

/** Adds a row of plants along the curbs that the player passes. */
export function addPlantRow(
  plan: SitePlan,
  names: readonly PropName[],
  { spacingM, setbackM, jitterM }: Row,
): void {
  for (const pose of plan.listRoadsidePoses(spacingM, setbackM)) {
    if (plan.isNearRoute(pose)) addPlant(plan, names, pose, { jitterM });
  }
}

/** Adds a row of large, simple trees along all the curbs. */
export function addWoodlandRow(plan: SitePlan, { spacingM, setbackM, jitterM }: Row): void {
  for (const pose of plan.listRoadsidePoses(spacingM, setbackM)) {
    // A row that is far behind one curb can be close to another.
    if (plan.site.roadMap.measureDistanceM(pose, MIN_WOODLAND_GAP_M) < MIN_WOODLAND_GAP_M) continue;
    addPlant(plan, WOODLAND_TREE_NAMES, pose, {
      jitterM,
      scale: 0.9 + setbackM / WOODLAND_SCALE_DISTANCE_M,
    });
  }
}

export function addHedgeRow(plan: SitePlan, setbackM: number): void {
  for (const pose of plan.listRoadsidePoses(HEDGE_LENGTH_M, setbackM))
    addBorder(plan, 'hedge', pose);
}

/** Adds a hedge or fence behind the pavement. Away from the route it is a simple hedge. */
export function addBorder(plan: SitePlan, name: 'hedge' | 'fence', pose: Pose): void {
  plan.tryAddWideProp(plan.isNearRoute(pose) ? name : 'simpleHedge', pose, {
    halfDepthM: 0.38,
    roadGapM: PAVEMENT_SETBACK_M,
  });
}
