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
  readonly courseProps: readonly Placement[];
}

/** A prop that is neither low nor narrow can hide the car, so it stays out of the clear zone. */
const MAX_LOW_PROP_HEIGHT_M = 1.3;
const NARROW_PROP_NAMES: readonly PropName[] = ['lampPost'];
const NARROW_PROP_RADIUS_M = 0.15;
const MIN_ROAD_GAP_M = 0.3;
/** A prop does not fill its bounding circle, so the circles may overlap a little. */
const FOOTPRINT_RATIO = 0.92;
const ROUTE_VICINITY_M = 22;
const COURSE_PROP_GAP_M = 0.3;
const FOOTPRINT_CELL_SIZE_M = 6;
/** The footprint of a wide prop is a row of circles at these shares of its half width. */
const WIDE_FOOTPRINT_RATIOS = [-0.8, -0.4, 0, 0.4, 0.8];
const RANDOM_SEED = 7;

/** Collects scenery, and refuses a prop that would overlap the road or another prop. */
export class SitePlan {
  readonly placements: Placement[] = [];
  readonly random = createRandom(RANDOM_SEED);
  private readonly countsByName = new Map<PropName, number>();
  private readonly footprints = new CircleGrid(FOOTPRINT_CELL_SIZE_M);
  private readonly routeVicinity = new CircleGrid(ROUTE_VICINITY_M);

  constructor(readonly site: Site) {
    const { courseProps, course } = site;
    for (const { name, pose } of courseProps) {
      this.reserveGround(pose, PROPS[name].radiusM + COURSE_PROP_GAP_M);
    }
    for (const segment of course.referencePath ? positionSegments(course.referencePath) : []) {
      for (const pose of sampleSegment(segment, ROUTE_VICINITY_M / 2)) {
        this.routeVicinity.addCircle(pose, ROUTE_VICINITY_M);
      }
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
    const isNarrow = NARROW_PROP_NAMES.includes(name);
    const isLow = PROPS[name].heightM * scale <= MAX_LOW_PROP_HEIGHT_M;
    const radiusM = isNarrow ? NARROW_PROP_RADIUS_M : PROPS[name].radiusM * scale;
    const roadGapM = isNarrow || isLow ? MIN_ROAD_GAP_M : CLEAR_ZONE_M;
    if (!this.isFree(pose, radiusM, roadGapM)) return false;
    this.reserveGround(pose, radiusM * FOOTPRINT_RATIO);
    this.addProp(name, pose, scale);
    return true;
  }

  /** Like `tryAddProp`, for a prop that is much wider than it is deep. */
  tryAddWideProp(
    name: PropName,
    pose: Pose,
    { halfDepthM, roadGapM }: { halfDepthM: number; roadGapM: number },
  ): boolean {
    const halfWidthM = PROPS[name].radiusM - halfDepthM;
    const points = WIDE_FOOTPRINT_RATIOS.map((ratio) =>
      toWorldPoint(pose, { forwardM: 0, leftM: ratio * halfWidthM }),
    );
    if (!points.every((point) => this.isFree(point, halfDepthM, roadGapM))) return false;
    for (const point of points) this.reserveGround(point, halfDepthM);
    this.addProp(name, pose);
    return true;
  }

  /** Keeps later props out of a circle. */
  reserveGround(center: Point, radiusM: number): void {
    this.footprints.addCircle(center, radiusM);
  }

  /** Adds a prop without any check. */
  addProp(name: PropName, pose: Pose, scale = 1): void {
    // Taking the variants in turn gives neighbors different colors.
    const variantIndex = this.countsByName.get(name) ?? this.countsByName.size;
    this.countsByName.set(name, variantIndex + 1);
    this.placements.push({ name, pose, scale, variantIndex });
  }

  private isFree(point: Point, radiusM: number, roadGapM: number): boolean {
    const rangeM = radiusM + roadGapM;
    return (
      !this.footprints.overlapsCircle(point, radiusM * FOOTPRINT_RATIO) &&
      this.site.roadMap.measureDistanceM(point, rangeM) >= rangeM
    );
  }
}
