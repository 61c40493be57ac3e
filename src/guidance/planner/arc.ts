import type { PathSegment } from '../../core/path/drivePath';

// Costs are in meters of the reference path. A planned meter costs more, so a path rejoins early.
export const LENGTH_COST_PER_M = 1.2;
const GEAR_CHANGE_COST = 6;
const STEERING_CHANGE_COST = 1;
const STEERING_COST_PER_DEG = 1 / 270;

/** A move at one steering wheel angle. An angle of 0 makes it a line. */
export type Arc = Pick<PathSegment, 'lengthM' | 'steeringWheelAngleDeg'>;

/** Returns the cost of going on from `previous` to `next`; 0 at either end of a path. */
export function computeTransitionCost(previous: Arc | undefined, next: Arc | undefined): number {
  if (previous === undefined || next === undefined) return 0;
  if (previous.lengthM * next.lengthM < 0) return GEAR_CHANGE_COST;
  const changeDeg = Math.abs(next.steeringWheelAngleDeg - previous.steeringWheelAngleDeg);
  return changeDeg === 0 ? 0 : STEERING_CHANGE_COST + changeDeg * STEERING_COST_PER_DEG;
}

export function computeArcCost(previous: Arc | undefined, arc: Arc): number {
  return computeTransitionCost(previous, arc) + Math.abs(arc.lengthM) * LENGTH_COST_PER_M;
}

/** Tells whether the two arcs are one move for the driver. */
export function isSameMove(arc: Arc, other: Arc | undefined): boolean {
  return other !== undefined && computeTransitionCost(arc, other) === 0;
}

/** Joins consecutive arcs that are one move. The result keeps the other fields of the later arc. */
export function mergeArcs<ArcType extends Arc>(arcs: readonly ArcType[]): ArcType[] {
  const merged: ArcType[] = [];
  for (const arc of arcs) {
    const previous = isSameMove(arc, merged.at(-1)) ? merged.pop() : undefined;
    merged.push({ ...arc, lengthM: arc.lengthM + (previous?.lengthM ?? 0) });
  }
  return merged;
}
