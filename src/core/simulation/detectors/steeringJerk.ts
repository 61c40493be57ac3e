import { getSpeedKmh, type VehicleState } from '../../vehicle/vehicleState';
import { TICKS_PER_SEC } from '../tick';

const MIN_AMPLITUDE_DEG = 45;
const MIN_SPEED_KMH = 1;
const MIN_INTERVAL_SEC = 1;
const WINDOW_SEC = 0.6;
const TICKS_PER_SAMPLE = 3;
const WINDOW_INTERVAL_COUNT = (WINDOW_SEC * TICKS_PER_SEC) / TICKS_PER_SAMPLE;

interface SteeringJerkDetector {
  /** Steering wheel angles of the last `WINDOW_SEC`, oldest first. */
  readonly anglesDeg: readonly number[];
  readonly lastJerkTimeSec: number;
  /** Whether the latest tick completes a new jerk. */
  readonly isDetected: boolean;
}

export const INITIAL_STEERING_JERK_DETECTOR: SteeringJerkDetector = {
  anglesDeg: [],
  lastJerkTimeSec: -Infinity,
  isDetected: false,
};

export function updateSteeringJerkDetector(
  detector: SteeringJerkDetector,
  tick: { readonly tickCount: number; readonly timeSec: number; readonly vehicle: VehicleState },
): SteeringJerkDetector {
  const { lastJerkTimeSec } = detector;
  if (tick.tickCount % TICKS_PER_SAMPLE !== 0) {
    return { anglesDeg: detector.anglesDeg, lastJerkTimeSec, isDetected: false };
  }
  if (getSpeedKmh(tick.vehicle) <= MIN_SPEED_KMH) {
    return { anglesDeg: [], lastJerkTimeSec, isDetected: false };
  }

  const anglesDeg = detector.anglesDeg
    .slice(-WINDOW_INTERVAL_COUNT)
    .concat(tick.vehicle.steeringWheelAngleDeg);
  if (tick.timeSec - lastJerkTimeSec >= MIN_INTERVAL_SEC && hasExcursion(anglesDeg)) {
    return { anglesDeg: [], lastJerkTimeSec: tick.timeSec, isDetected: true };
  }
  return { anglesDeg, lastJerkTimeSec, isDetected: false };
}

/** Tells whether the angles move `MIN_AMPLITUDE_DEG` to an extreme and as far back by the end. */
function hasExcursion(anglesDeg: readonly number[]): boolean {
  const latestDeg = anglesDeg[anglesDeg.length - 1];
  return [Math.min(...anglesDeg), Math.max(...anglesDeg)].some((extremeDeg) => {
    const isDistant = (angleDeg: number): boolean =>
      Math.abs(extremeDeg - angleDeg) >= MIN_AMPLITUDE_DEG;
    return (
      isDistant(latestDeg) && anglesDeg.slice(0, anglesDeg.lastIndexOf(extremeDeg)).some(isDistant)
    );
  });
}
