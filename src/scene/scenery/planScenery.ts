import type { Surroundings } from '../../core/course/course';
import { measureDistanceM } from '../../core/geometry/point';
import { positionSegments } from '../../core/path/drivePath';
import { MAX_STEERING_WHEEL_ANGLE_DEG } from '../../core/vehicle/steering';
import type { Placement } from '../models/props';
import { PAVEMENT_SETBACK_M } from '../world/edgeProfiles';
import { addFrontGarden, addHouses } from './houses';
import { addSchoolGround } from './schoolGround';
import { SitePlan, type Site } from './SitePlan';
import {
  addHedgeRow,
  addPlantRow,
  addWoodlandRow,
  MEADOW_PLANT_NAMES,
  TREE_NAMES,
} from './vegetation';

/** The chase camera swings over the pavement within this distance of a turn at full lock. */
const CAMERA_SWING_RADIUS_M = 12;

/** The order matters, because a prop is added only where the ground is still free. */
const SCENERY_PLANNERS: Record<Surroundings, (plan: SitePlan) => void> = {
  schoolGround: addSchoolGround,
  street(plan) {
    for (const lot of addHouses(plan, 10.6)) addFrontGarden(plan, lot);
    addLampPosts(plan, 24);
    addPlantRow(plan, TREE_NAMES, { spacingM: 7, setbackM: 6.5, jitterM: 0.5 });
    addWoodlandRow(plan, { spacingM: 8, setbackM: 20, jitterM: 2.5 });
    addPlantRow(plan, ['bush', 'flowers'], { spacingM: 5, setbackM: 3.8, jitterM: 0.3 });
  },
  carPark(plan) {
    addHouses(plan, 16);
    addLampPosts(plan, 15);
    addHedgeRow(plan, PAVEMENT_SETBACK_M + 0.6);
    addPlantRow(plan, TREE_NAMES, { spacingM: 6, setbackM: 7, jitterM: 1 });
    addPlantRow(plan, ['bush', 'flowers'], { spacingM: 4, setbackM: 4.4, jitterM: 0.5 });
    addWoodlandRow(plan, { spacingM: 7, setbackM: 26, jitterM: 3 });
  },
  walledLane(plan) {
    addHouses(plan, 9.2);
    addPlantRow(plan, TREE_NAMES, { spacingM: 3, setbackM: 6, jitterM: 0.4 });
    addWoodlandRow(plan, { spacingM: 7, setbackM: 18, jitterM: 3 });
    addPlantRow(plan, ['bush'], { spacingM: 3, setbackM: 1.9, jitterM: 0.4 });
    addPlantRow(plan, MEADOW_PLANT_NAMES, { spacingM: 1.2, setbackM: 2.6, jitterM: 1.2 });
  },
};

/** Returns the decorative props around a course. The same course always gets the same ones. */
export function planScenery(site: Site): Placement[] {
  const plan = new SitePlan(site);
  SCENERY_PLANNERS[site.course.surroundings](plan);
  return plan.placements;
}

/** Adds lamp posts at the back of the pavement, where their arms do not reach over the road. */
function addLampPosts(plan: SitePlan, spacingM: number): void {
  const { referencePath } = plan.site.course;
  const tightTurns = (referencePath ? positionSegments(referencePath) : []).filter(
    ({ steeringWheelAngleDeg }) => Math.abs(steeringWheelAngleDeg) === MAX_STEERING_WHEEL_ANGLE_DEG,
  );
  for (const pose of plan.listRoadsidePoses(spacingM, PAVEMENT_SETBACK_M - 0.2)) {
    if (tightTurns.some(({ end }) => measureDistanceM(pose, end) < CAMERA_SWING_RADIUS_M)) continue;

    plan.tryAddProp('lampPost', pose);
  }
}
