import type { Surroundings } from '../../core/course/course';
import { measureDistanceM } from '../../core/geometry/point';
import { advancePose } from '../../core/geometry/pose';
import type { Placement } from '../models/props';
import { PAVEMENT_SETBACK_M } from '../world/edgeProfiles';
import { sampleRoadEdge } from '../world/roadEdge';
import { addFrontGarden, addHouses } from './houses';
import { SitePlan, type Site } from './SitePlan';
import { addHedgeRow, addPlantRow, addWoodlandRow, TREE_NAMES } from './vegetation';

const SCHOOL_SETBACK_M = 16.6;

/** Each recipe adds its largest props first, because a prop needs free ground. */
const RECIPES: Record<Surroundings, (plan: SitePlan) => void> = {
  schoolGround(plan) {
    addSchool(plan);
    addLampPosts(plan, 47, 1.1);
    addPlantRow(plan, TREE_NAMES, { spacingM: 9, setbackM: 8.5, jitterM: 2.5 });
    addWoodlandRow(plan, { spacingM: 13, setbackM: 15, jitterM: 4 });
    addWoodlandRow(plan, { spacingM: 6, setbackM: 30, jitterM: 4.5 });
    addCones(plan);
    addPlantRow(plan, ['bush'], { spacingM: 14, setbackM: 4, jitterM: 1.8 });
    addPlantRow(plan, ['grassTuft', 'grassTuft', 'flowers'], {
      spacingM: 3.5,
      setbackM: 3,
      jitterM: 2,
    });
  },
  street(plan) {
    for (const lot of addHouses(plan)) addFrontGarden(plan, lot);
    addLampPosts(plan, 24, 0.6);
    addWoodlandRow(plan, { spacingM: 8, setbackM: 20, jitterM: 2.5 });
  },
  carPark(plan) {
    addHouses(plan, 16);
    addHedgeRow(plan, PAVEMENT_SETBACK_M + 0.6);
    addLampPosts(plan, 15, 0.8);
    addPlantRow(plan, TREE_NAMES, { spacingM: 6, setbackM: 7, jitterM: 1 });
    addPlantRow(plan, ['bush', 'flowers'], { spacingM: 4, setbackM: 4.4, jitterM: 0.5 });
    addWoodlandRow(plan, { spacingM: 7, setbackM: 26, jitterM: 3 });
  },
  walledLane(plan) {
    addHouses(plan, 9.2);
    addLampPosts(plan, 26, 0.6);
    addPlantRow(plan, TREE_NAMES, { spacingM: 4, setbackM: 6, jitterM: 0.5 });
    addPlantRow(plan, ['bush', 'bush', 'flowers'], { spacingM: 2.5, setbackM: 2, jitterM: 0.7 });
    addWoodlandRow(plan, { spacingM: 7, setbackM: 18, jitterM: 3 });
  },
};

/** Returns the decorative props around a course. The same course always gets the same ones. */
export function planScenery(site: Site): Placement[] {
  const plan = new SitePlan(site);
  RECIPES[site.course.surroundings](plan);
  return plan.placements;
}

/** Adds the school outside the boundary, where the player drives toward it. */
function addSchool(plan: SitePlan): void {
  const { course, edges } = plan.site;
  const target = advancePose(course.goal?.kind === 'stop' ? course.goal : course.spawn, 35, 0);
  sampleRoadEdge(edges[0], 3, SCHOOL_SETBACK_M)
    .sort((first, second) => measureDistanceM(first, target) - measureDistanceM(second, target))
    .some((pose) => plan.tryAddProp('school', pose));
}

function addLampPosts(plan: SitePlan, spacingM: number, setbackM: number): void {
  for (const pose of plan.listRoadsidePoses(spacingM, setbackM)) plan.tryAddProp('lampPost', pose);
}

/** Adds cones behind the curbs of single-lane roads. */
function addCones(plan: SitePlan): void {
  const setbackM = 0.65;
  const maxLaneWidthM = 5.5;
  for (const pose of plan.listRoadsidePoses(3.8, setbackM)) {
    const oppositePoint = advancePose(pose, setbackM + maxLaneWidthM, 0);
    if (plan.isNearRoute(pose) && plan.site.roadMap.measureDistanceM(oppositePoint, 0.1) > 0)
      plan.tryAddProp('cone', pose);
  }
}
