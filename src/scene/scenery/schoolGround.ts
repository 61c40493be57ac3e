import { measureDistanceM } from '../../core/geometry/point';
import { advancePose, offsetPose, type Pose } from '../../core/geometry/pose';
import { sampleRoadEdge } from '../world/roadEdge';
import type { SitePlan } from './SitePlan';
import {
  addPlant,
  addPlantRow,
  addWoodlandRow,
  MEADOW_PLANT_NAMES,
  TREE_NAMES,
} from './vegetation';

const SCHOOL_SETBACK_M = 11;
const SCHOOL_HALF_WIDTH_M = 12;
const GROVE_LENGTH_M = 20;
const CONE_SETBACK_M = 0.65;
const MAX_LANE_WIDTH_M = 5.5;

export function addSchoolGround(plan: SitePlan): void {
  const school = addSchool(plan);
  addDeadEndGroves(plan);
  addCones(plan);
  addPlantRow(plan, ['bush'], { spacingM: 13, setbackM: 4.2, jitterM: 1.4 });
  addPlantRow(plan, MEADOW_PLANT_NAMES, { spacingM: 2.6, setbackM: 3, jitterM: 2 });
  // The lawn in front of the school has no trees, which keeps the building in view.
  if (school) plan.reserveGround(advancePose(school, 28, 0), 11);
  addPlantRow(plan, TREE_NAMES, { spacingM: 10, setbackM: 9.5, jitterM: 1.5 });
  addWoodlandRow(plan, { spacingM: 11, setbackM: 17, jitterM: 4 });
  addWoodlandRow(plan, { spacingM: 5.5, setbackM: 30, jitterM: 4.5 });
}

/** Adds the school and its forecourt outside the boundary, where the player drives toward it. */
function addSchool(plan: SitePlan): Pose | undefined {
  const { course, edges } = plan.site;
  const target = advancePose(course.goal?.kind === 'stop' ? course.goal : course.spawn, 30, 0);
  const pose = sampleRoadEdge(edges[0], 2, SCHOOL_SETBACK_M)
    .map((candidate) => ({ ...candidate, distanceM: measureDistanceM(candidate, target) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .find((candidate) =>
      plan.tryAddWideProp('school', candidate, { halfDepthM: 5, roadGapM: 5.5 }),
    );
  if (pose === undefined) return undefined;

  plan.reserveGround(offsetPose(pose, 8, 0), 3.2);
  for (const leftSign of [-1, 1]) {
    plan.addProp('hedge', offsetPose(pose, 5.6, leftSign * 5.6));
    plan.addProp('hedge', offsetPose(pose, 5.6, leftSign * 10));
    plan.tryAddProp('lampPost', offsetPose(pose, 8.8, leftSign * 3.6));
    plan.tryAddProp('gabledHouse', offsetPose(pose, -3, leftSign * (SCHOOL_HALF_WIDTH_M + 17)));
    addPlant(plan, ['roundTree'], offsetPose(pose, 3, leftSign * (SCHOOL_HALF_WIDTH_M + 4)));
  }
  return pose;
}

/** Adds a house between trees at each dead end, so that no road just stops in the grass. */
function addDeadEndGroves(plan: SitePlan): void {
  const { edges, roadMap } = plan.site;
  for (const { start, lengthM } of edges[0]) {
    const end = { ...advancePose(start, lengthM / 2, 0), heading: start.heading + Math.PI / 2 };
    const hasRoadAt = (forwardM: number, leftM: number): boolean =>
      roadMap.containsPoint(offsetPose(end, forwardM, leftM));
    const isDeadEnd = hasRoadAt(30, 0) && hasRoadAt(15, 0) && !hasRoadAt(3, 7) && !hasRoadAt(3, -7);
    if (!isDeadEnd || !plan.tryAddProp('cottage', offsetPose(end, -9, 0))) continue;
    plan.addProp('gardenPath', offsetPose(end, -2.7, 0));
    for (let forwardM = -2; forwardM < GROVE_LENGTH_M; forwardM += 4) {
      for (const leftSign of [-1, 1]) {
        addPlant(plan, TREE_NAMES, offsetPose(end, forwardM, leftSign * 10.5), {
          jitterM: 0.6,
          scale: 1.15,
        });
      }
    }
  }
}

/** Adds cones behind the curbs of single-lane roads. */
function addCones(plan: SitePlan): void {
  for (const pose of plan.listRoadsidePoses(3.8, CONE_SETBACK_M)) {
    const oppositePoint = advancePose(pose, CONE_SETBACK_M + MAX_LANE_WIDTH_M, 0);
    if (plan.isNearRoute(pose) && !plan.site.roadMap.containsPoint(oppositePoint)) {
      plan.tryAddProp('cone', pose);
    }
  }
}
