import type { Box } from '../geometry/box';
import type { Point, Segment } from '../geometry/point';
import type { Pose } from '../geometry/pose';
import type { DrivePath } from '../path/drivePath';
import type { Difficulty } from './difficulty';

export const TRAFFIC_SIDES = ['left', 'right'] as const;
export type TrafficSide = (typeof TRAFFIC_SIDES)[number];

export const OBSTACLE_KINDS = ['curb', 'parkedCar', 'cone', 'pole', 'wall'] as const;
export type ObstacleKind = (typeof OBSTACLE_KINDS)[number];

export const SURROUNDINGS = ['schoolGround', 'street', 'carPark', 'walledLane'] as const;
export type Surroundings = (typeof SURROUNDINGS)[number];

export const ROAD_SIGN_KINDS = ['parking', 'uTurn', 'narrowRoad', 'crossing'] as const;

export const TASKS = ['sCurve', 'crank', 'trafficLights', 'reversePark', 'pullOver'] as const;
export type Task = (typeof TASKS)[number];

export interface Goal extends Box {
  readonly toleranceDeg: number;
  /** `reversePark` requires the rear axle to enter the box in R. */
  readonly kind: 'stop' | 'park' | 'reversePark';
}

/** Passed when the rear axle comes within `radiusM`. */
export interface Checkpoint extends Point {
  readonly radiusM: number;
  /** The task that the HUD announces while this checkpoint is the next one. */
  readonly task?: Task;
}

/** An object that the car can touch. A parked car faces along `heading`. */
export interface Obstacle extends Box {
  readonly kind: 'parkedCar' | 'cone' | 'pole';
}

export interface LightCycle {
  /** The middle of the road at the stop line; `heading` is the direction of travel. */
  readonly stopLine: Pose;
  /** The line applies across the whole road. The signal stands beside its curb-side end. */
  readonly roadWidthM: number;
  /** Position in the cycle at run time 0. */
  readonly offsetSec: number;
}

/** A sign beside the road. `heading` is the direction of the traffic that reads it. */
export interface RoadSign extends Pose {
  readonly kind: (typeof ROAD_SIGN_KINDS)[number];
}

/** The drivable area: a polygon with holes. The road lies to the left of every edge. */
export interface Road {
  readonly boundary: readonly Point[];
  readonly islands: readonly (readonly Point[])[];
}

/** The geometry that a course file states, laid out for right-hand traffic. */
export interface CourseLayout {
  /** In `walledLane`, the road's edges are walls instead of curbs. */
  readonly surroundings: Surroundings;
  readonly road: Road;
  /** White paint, as convex polygons of either winding order. */
  readonly markings: readonly (readonly Point[])[];
  readonly obstacles: readonly Obstacle[];
  readonly roadSigns: readonly RoadSign[];
  readonly lights: readonly LightCycle[];
  readonly spawn: Pose;
  readonly checkpoints: readonly Checkpoint[];
  /** `goal` and `referencePath` are `null` in a free drive. */
  readonly goal: Goal | null;
  readonly referencePath: DrivePath | null;
}

/** The fields of a course that are available without building its geometry. */
export interface CourseSummary {
  readonly id: string;
  readonly order: number;
  /** The English name, for command output. Screens show the translated one. */
  readonly name: string;
  readonly pack: 'free' | 'master';
  /** The course's shape as `[x, z]` pairs in a 100 × 100 square, in driving order. */
  readonly outline: readonly (readonly [number, number])[];
  readonly targetTimeSec: Readonly<Record<Difficulty, number>>;
  readonly freeDrive: boolean;
}

export interface Course extends CourseSummary, CourseLayout {
  readonly trafficSide: TrafficSide;
  /** The edges of `road`. */
  readonly curbs: readonly Segment[];
}
