import type { LightCycle } from '../course/course';
import { toLocalPoint, toWorldPoint, type Pose } from '../geometry/pose';
import { FRONT_BUMPER_FORWARD_M } from '../vehicle/dimensions';

export type LightPhase = 'green' | 'amber' | 'red';

export const PHASE_DURATION_SEC: Record<LightPhase, number> = { green: 10, amber: 4, red: 8 };
const CYCLE_DURATION_SEC =
  PHASE_DURATION_SEC.green + PHASE_DURATION_SEC.amber + PHASE_DURATION_SEC.red;
const APPROACH_RANGE_M = 40;
const FRONT_BUMPER = { forwardM: FRONT_BUMPER_FORWARD_M, leftM: 0 };

interface LightApproach {
  readonly light: LightCycle;
  /** From the front bumper to the stop line. */
  readonly distanceM: number;
}

export function getLightPhase(light: LightCycle, runTimeSec: number): LightPhase {
  const cycleTimeSec = (runTimeSec + light.offsetSec) % CYCLE_DURATION_SEC;
  if (cycleTimeSec < PHASE_DURATION_SEC.green) return 'green';
  return cycleTimeSec < PHASE_DURATION_SEC.green + PHASE_DURATION_SEC.amber ? 'amber' : 'red';
}

/** Returns the nearest light whose stop line is ahead of the car and applies to its direction. */
export function findNextLight(lights: readonly LightCycle[], pose: Pose): LightApproach | null {
  let nearest: LightApproach | null = null;
  for (const light of lights) {
    const distanceM = measureStopLineDistanceM(light, pose);
    if (distanceM === null || distanceM < 0) continue;
    if (distanceM < (nearest?.distanceM ?? APPROACH_RANGE_M)) nearest = { light, distanceM };
  }
  return nearest;
}

/** Tells whether the front bumper crosses the stop line forward between the two poses. */
export function hasCrossedStopLine(light: LightCycle, startPose: Pose, endPose: Pose): boolean {
  const endDistanceM = measureStopLineDistanceM(light, endPose);
  if (endDistanceM === null || endDistanceM >= 0) return false;
  const startDistanceM = measureStopLineDistanceM(light, startPose);
  return startDistanceM !== null && startDistanceM >= 0;
}

/** Negative past the line; `null` when the car is on another road or faces the other way. */
function measureStopLineDistanceM(light: LightCycle, pose: Pose): number | null {
  if (Math.cos(pose.heading - light.stopLine.heading) <= 0) return null;
  const { forwardM, leftM } = toLocalPoint(light.stopLine, toWorldPoint(pose, FRONT_BUMPER));
  return Math.abs(leftM) <= light.roadWidthM / 2 ? -forwardM : null;
}
