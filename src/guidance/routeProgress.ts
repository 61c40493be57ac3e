import type { Course } from '../core/course/course';
import { clamp } from '../core/geometry/scalar';
import { positionSegments, sampleSegment, type PositionedSegment } from '../core/path/drivePath';
import { readReplayFrame, type Recording } from '../core/replay/recording';
import {
  INITIAL_ROUTE_PROGRESS,
  updateRouteProgress,
  type RouteProgress,
} from '../core/simulation/routeProgress';
import { createVehicleState } from '../core/vehicle/vehicleState';
import { locateOnPath } from './follower/locateOnPath';
import { measurePathError } from './follower/pathError';
import { findFrameIndex } from './trace';

const PROGRESS_SAMPLE_SPACING_M = 0.5;

/** Returns the progress of a car that starts with `progress` and drives `segments` exactly. */
export function predictRouteProgress(
  course: Course,
  progress: RouteProgress,
  segments: readonly PositionedSegment[],
): RouteProgress {
  return segments
    .flatMap((segment) =>
      sampleSegment(segment, PROGRESS_SAMPLE_SPACING_M).map((pose) => ({
        ...createVehicleState(pose),
        gear: segment.gear,
      })),
    )
    .reduce((current, vehicle) => updateRouteProgress(course, current, vehicle), progress);
}

/** Returns the route progress that the run of `recording` had at `runTimeSec`. */
export function restoreRouteProgress(
  course: Course,
  recording: Recording,
  runTimeSec: number,
): RouteProgress {
  const lastIndex = findFrameIndex(recording, runTimeSec);
  let progress = inferInitialProgress(course, recording);
  for (let frameIndex = 0; frameIndex <= lastIndex; frameIndex += 1) {
    progress = updateRouteProgress(course, progress, readReplayFrame(recording, frameIndex));
  }
  return progress;
}

/**
 * A resumed run lacks its beginning, so the reference path up to its first frame stands in for it.
 */
function inferInitialProgress(course: Course, recording: Recording): RouteProgress {
  if (course.referencePath === null || recording.startTimeSec === 0) return INITIAL_ROUTE_PROGRESS;
  const segments = positionSegments(course.referencePath);
  const vehicle = readReplayFrame(recording, 0);
  const { segmentIndex } = locateOnPath(segments, vehicle);
  const segment = segments[segmentIndex];
  const remainingRatio =
    measurePathError(segment, vehicle.pose).remainingM / Math.abs(segment.lengthM);
  return predictRouteProgress(course, INITIAL_ROUTE_PROGRESS, [
    ...segments.slice(0, segmentIndex),
    { ...segment, lengthM: segment.lengthM * clamp(1 - remainingRatio, 0, 1) },
  ]);
}
