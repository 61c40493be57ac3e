import { wrapAngle } from '../../../core/geometry/scalar';
import { RAD_PER_DEG } from '../../../core/units';

/** Near the hub, a tiny movement is a large change of angle. */
const HUB_RADIUS = 25;

interface WheelTracker {
  /** `x` and `y` are relative to the wheel's center, in points, with y down. */
  beginTouch(x: number, y: number): void;
  /** Returns the counterclockwise rotation of the finger since its previous position. */
  measureTurnDeg(x: number, y: number): number;
}

export function createWheelTracker(): WheelTracker {
  let previousAngleRad: number | null = null;
  return {
    beginTouch(x, y) {
      previousAngleRad = measureFingerAngleRad(x, y);
    },
    measureTurnDeg(x, y) {
      const angleRad = measureFingerAngleRad(x, y);
      const changeRad =
        angleRad === null || previousAngleRad === null ? 0 : wrapAngle(angleRad - previousAngleRad);
      previousAngleRad = angleRad;
      return changeRad / RAD_PER_DEG;
    },
  };
}

function measureFingerAngleRad(x: number, y: number): number | null {
  return Math.hypot(x, y) < HUB_RADIUS ? null : Math.atan2(-y, x);
}
