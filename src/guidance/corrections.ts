import type { Course } from '../core/course/course';
import { measureDistanceM, type Point } from '../core/geometry/point';
import { positionSegments } from '../core/path/drivePath';
import { sampleRecording, type Recording } from '../core/replay/recording';
import type { RunEvent } from '../core/simulation/runEvent';

/** A correction this close to a gear change of the reference path is that gear change. */
const GEAR_CHANGE_RANGE_M = 3;

/** Returns the fewest corrections that the course's method needs: one for each gear change. */
export function countRequiredCorrections(course: Course): number {
  return listGearChangePoints(course).length;
}

/** Returns the corrections of `recording` beyond those that the method needs, in order. */
export function listExtraCorrections(course: Course, recording: Recording): RunEvent[] {
  const corrections = recording.events.filter(({ type }) => type === 'correction');
  for (const point of listGearChangePoints(course)) {
    const matchIndex = corrections.findIndex(
      ({ t }) => measureDistanceM(sampleRecording(recording, t).pose, point) <= GEAR_CHANGE_RANGE_M,
    );
    // A learner who changes gear somewhere else still has to change it.
    corrections.splice(Math.max(matchIndex, 0), 1);
  }
  return corrections;
}

function listGearChangePoints({ referencePath }: Course): Point[] {
  const segments = referencePath === null ? [] : positionSegments(referencePath);
  return segments
    .filter(({ gear }, index) => index > 0 && gear !== segments[index - 1].gear)
    .map(({ start }) => start);
}
