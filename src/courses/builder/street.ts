import type { CourseLayout } from '../../core/course/course';
import type { Corner } from '../../core/geometry/polyline';
import { createCorner, createPoint, createPose } from './coordinates';
import { createCrossing, createDashedLine } from './markings';
import { createRoad } from './road';

const STREET_HALF_LENGTH_M = 80;
const END_RADIUS_M = 2;
const CROSSING_FORWARD_M = 42;

interface StreetOptions {
  readonly widthM: number;
  /** The position of the dashed center line; `null` for none. */
  readonly centerLineLeftM: number | null;
  /** Vertices that interrupt the right curb, in driving order. */
  readonly recess?: readonly Corner[];
}

/** Returns a straight street along the forward axis, with its right curb at left 0. */
export function createStreet({
  widthM,
  centerLineLeftM,
  recess = [],
}: StreetOptions): Pick<CourseLayout, 'road' | 'markings'> {
  const road = createRoad([
    createCorner(-STREET_HALF_LENGTH_M, 0, END_RADIUS_M),
    ...recess,
    createCorner(STREET_HALF_LENGTH_M, 0, END_RADIUS_M),
    createCorner(STREET_HALF_LENGTH_M, widthM, END_RADIUS_M),
    createCorner(-STREET_HALF_LENGTH_M, widthM, END_RADIUS_M),
  ]);
  const markings = createCrossing(createPose(CROSSING_FORWARD_M, widthM / 2), widthM);
  if (centerLineLeftM !== null) {
    markings.push(
      ...createDashedLine(
        createPoint(-STREET_HALF_LENGTH_M, centerLineLeftM),
        createPoint(CROSSING_FORWARD_M - 2, centerLineLeftM),
      ),
      ...createDashedLine(
        createPoint(CROSSING_FORWARD_M + 2, centerLineLeftM),
        createPoint(STREET_HALF_LENGTH_M, centerLineLeftM),
      ),
    );
  }
  return { road, markings };
}
