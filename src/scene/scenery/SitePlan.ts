import type { Course } from '../../core/course/course';
import type { Point } from '../../core/geometry/point';
import { toWorldPoint, type Pose } from '../../core/geometry/pose';
import { positionSegments, sampleSegment } from '../../core/path/drivePath';
import { PROPS, type Placement, type PropName } from '../models/props';
import { createRandom } from '../random';
import { sampleRoadEdge, type RoadEdge } from '../world/roadEdge';
import { CLEAR_ZONE_M, type RoadMap } from '../world/roadMap';
import { CircleGrid } from './CircleGrid';

export interface Site {
  readonly course: Course;
  readonly edges: readonly RoadEdge[];
  readonly roadMap: RoadMap;
  readonly fixtures: readonly Placement[];
}

/** A prop above both limits can hide the car, so it stays out of the clear zone. */
const MAX_LOW_PROP_HEIGHT_M = 1.3;
const SLIM_PROP_NAMES: readonly PropName[] = ['lampPost'];
const SLIM_PROP_RADIUS_M = 0.15;
const MIN_ROAD_GAP_M = 0.3;
const BORDER_RADIUS_M = 0.38;
const ROUTE_VICINITY_M = 22;

/** Collects scenery, and refuses a prop that would overlap the road or another prop. */
export class SitePlan {
  readonly placements: Placement[] = [];
  readonly random = createRandom(7);
  private readonly footprints = new CircleGrid(6);
  private readonly routeVicinity = new CircleGrid(ROUTE_VICINITY_M);

  constructor(readonly site: Site) {
    const { fixtures, course } = site;
    for (const { name, pose } of fixtures)
      this.footprints.addCircle(pose, PROPS[name].radiusM + 0.3);
    for (const segment of course.referencePath ? positionSegments(course.referencePath) : []) {
      for (const pose of sampleSegment(segment, ROUTE_VICINITY_M / 2))
        this.routeVicinity.addCircle(pose, ROUTE_VICINITY_M);
    }
  }

  /** Tells whether the player passes close enough to `point` to see small props there. */
  isNearRoute(point: Point): boolean {
    return this.site.course.referencePath === null || this.routeVicinity.overlapsCircle(point, 0);
  }

  /** Returns poses that face the road from `setbackM` behind every curb. */
  listRoadsidePoses(spacingM: number, setbackM: number): Pose[] {
    return this.site.edges.flatMap((edge) => sampleRoadEdge(edge, spacingM, setbackM));
  }

  /** Adds a prop if its circular footprint is free, and tells whether it was. */
  tryAddProp(name: PropName, pose: Pose, scale = 1): boolean {
    const isSlim = SLIM_PROP_NAMES.includes(name);
    const isLow = PROPS[name].heightM * scale <= MAX_LOW_PROP_HEIGHT_M;
    const radiusM = isSlim ? SLIM_PROP_RADIUS_M : PROPS[name].radiusM * scale;
    if (!this.isFree(pose, radiusM, isSlim || isLow ? MIN_ROAD_GAP_M : CLEAR_ZONE_M)) return false;
    this.footprints.addCircle(pose, radiusM);
    this.addProp(name, pose, scale);
    return true;
  }

  /** Adds a hedge or fence across `pose` if all of it is free and `roadGapM` from the road. */
  tryAddBorder(name: 'hedge' | 'fence', pose: Pose, roadGapM: number): void {
    const halfLengthM = PROPS[name].radiusM - 2 * BORDER_RADIUS_M;
    const points = [-halfLengthM, 0, halfLengthM].map((leftM) =>
      toWorldPoint(pose, { forwardM: 0, leftM }),
    );
    if (!points.every((point) => this.isFree(point, BORDER_RADIUS_M, roadGapM))) return;
    for (const point of points) this.footprints.addCircle(point, BORDER_RADIUS_M);
    this.addProp(name, pose);
  }

  /** Adds a prop without any check. */
  addProp(name: PropName, pose: Pose, scale = 1): void {
    const variantIndex = Math.floor(
      this.random.getNumber(0, PROPS[name].model.colorVariants.length),
    );
    this.placements.push({ name, pose, scale, variantIndex });
  }

  private isFree(point: Point, radiusM: number, roadGapM: number): boolean {
    const rangeM = radiusM + roadGapM;
    // Footprints are generous circles, so they may overlap a little.
    return (
      !this.footprints.overlapsCircle(point, radiusM * 0.6) &&
      this.site.roadMap.measureDistanceM(point, rangeM) >= rangeM
    );
  }
}
