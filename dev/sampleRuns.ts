import type { DrivePath } from '../src/core/path/drivePath';
import { MAX_FRAME_DELTA_SEC } from '../src/core/simulation/runLoop';
import { getRunTimeSec } from '../src/core/simulation/simulationState';
import { createBend, createReferencePath, createSegment } from '../src/courses/builder/route';
import { loadCourse } from '../src/courses/catalog';
import { getReferencePath } from '../src/guidance/demonstration';
import { createPathFollower } from '../src/guidance/follower/pathFollower';
import { loadCourseContext, type RunConditions } from '../src/state/courseContext';
import { createRun, createRunResult, type RunResult } from '../src/state/run/run';

export interface SampleRunOptions extends RunConditions {
  /** Added to the length of the segment before the first turn; a negative value turns early. */
  readonly turnInOffsetM?: number;
  readonly speedFactor?: number;
}

let sampleIdCount = 0;

export function generateSampleId(): string {
  sampleIdCount += 1;
  return `sample-${sampleIdCount}`;
}

/** Returns the course's reference path with the deviations of `options`. */
export function createSamplePath({
  courseId,
  trafficSide,
  turnInOffsetM = 0,
  speedFactor = 1,
}: SampleRunOptions): DrivePath {
  const referencePath = getReferencePath(loadCourse(courseId, trafficSide));
  const firstTurnIndex = referencePath.segments.findIndex(
    (segment) => segment.steeringWheelAngleDeg !== 0,
  );
  const segments = referencePath.segments.map((segment, index) => ({
    ...segment,
    lengthM:
      segment.lengthM +
      (index === firstTurnIndex - 1 ? Math.sign(segment.lengthM) * turnInOffsetM : 0),
    speedKmh: segment.speedKmh * speedFactor,
  }));
  return { ...referencePath, segments };
}

/** Drives a sample path in the real simulation, so that its score and diagnosis are real too. */
export function driveSampleRun(options: SampleRunOptions): RunResult {
  const run = createRun(loadCourseContext(options), null);
  const driver = createPathFollower(createSamplePath(options), run.context.course.lights);
  while (run.loop.getState().outcome === null) run.loop.advanceFrame(MAX_FRAME_DELTA_SEC, driver);
  return createRunResult(run, { isCockpitOnly: true, generateId: generateSampleId });
}

/** Drives laps of the school's ring road for `durationSec`. */
export function driveSampleFreeDrive(durationSec: number): RunResult {
  const run = createRun(
    loadCourseContext({ courseId: 'free-driving', difficulty: 'easy', trafficSide: 'right' }),
    null,
  );
  const { spawn, lights } = run.context.course;
  const halfLap = [
    createSegment(93, 0, 20),
    createBend(9, 90, 9),
    createSegment(22, 0, 15),
    createBend(9, 90, 9),
    createSegment(2, 0, 15),
  ];
  const driver = createPathFollower(createReferencePath(spawn, Array(20).fill(halfLap)), lights);
  while (getRunTimeSec(run.loop.getState()) < durationSec)
    run.loop.advanceFrame(MAX_FRAME_DELTA_SEC, driver);
  return createRunResult(run, { isCockpitOnly: false, generateId: generateSampleId });
}
