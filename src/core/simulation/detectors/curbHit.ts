import type { Proximity } from '../obstacleIndex';

const MIN_INTERVAL_SEC = 0.5;
const SEPARATION_CLEARANCE_M = 0.05;

interface CurbHitDetector {
  readonly lastContactTimeSec: number;
  /** Whether the clearance has exceeded `SEPARATION_CLEARANCE_M` since the last contact. */
  readonly hasSeparated: boolean;
  /** Whether the latest tick is a new hit. */
  readonly isDetected: boolean;
}

export const INITIAL_CURB_HIT_DETECTOR: CurbHitDetector = {
  lastContactTimeSec: -Infinity,
  hasSeparated: true,
  isDetected: false,
};

export function updateCurbHitDetector(
  detector: CurbHitDetector,
  tick: {
    readonly timeSec: number;
    readonly contact: Proximity | null;
    readonly clearanceM: number;
  },
): CurbHitDetector {
  const { lastContactTimeSec, hasSeparated } = detector;
  if (tick.contact !== null) {
    const isDetected = hasSeparated && tick.timeSec - lastContactTimeSec >= MIN_INTERVAL_SEC;
    return { lastContactTimeSec: tick.timeSec, hasSeparated: false, isDetected };
  }
  return {
    lastContactTimeSec,
    hasSeparated: hasSeparated || tick.clearanceM > SEPARATION_CLEARANCE_M,
    isDetected: false,
  };
}
