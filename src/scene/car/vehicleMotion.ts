import { measureDistanceM } from '../../core/geometry/point';
import { toLocalPoint } from '../../core/geometry/pose';
import type { VehicleState } from '../../core/vehicle/vehicleState';

/** Leaves room for a replay at double speed. */
const MAX_TIME_SCALE = 3;
const JUMP_TOLERANCE_M = 0.1;

interface VehicleMotion {
  /** Whether the vehicle moved further than it could drive, as in a restart or a replay seek. */
  readonly isJump: boolean;
  /** Distance driven, negative in reverse. */
  readonly travelM: number;
}

/** Compares the vehicle of one frame with that of the frame before, if there was one. */
export function measureMotion(
  previous: VehicleState | null,
  current: VehicleState,
  deltaSec: number,
): VehicleMotion {
  if (previous === null) return { isJump: true, travelM: 0 };
  const speedMps = Math.max(Math.abs(previous.speedMps), Math.abs(current.speedMps));
  const maxTravelM = speedMps * deltaSec * MAX_TIME_SCALE + JUMP_TOLERANCE_M;
  const isJump = measureDistanceM(previous.pose, current.pose) > maxTravelM;
  return { isJump, travelM: isJump ? 0 : toLocalPoint(previous.pose, current.pose).forwardM };
}
