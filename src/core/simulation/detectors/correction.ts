import { getSpeedKmh, type VehicleState } from '../../vehicle/vehicleState';
import type { CorrectionCause } from '../runEvent';

const REVERSAL_ANGLE_DEG = 90;
const REVERSAL_MAX_TRAVEL_M = 1;
const REVERSAL_MAX_SPEED_KMH = 3;
/** A steering reversal and a gear change within this distance are one correction. */
const MERGE_DISTANCE_M = 0.5;

interface CorrectionDetector {
  /** The sign of the latest steering wheel angle beyond `REVERSAL_ANGLE_DEG`; initially 0. */
  readonly steeringSign: number;
  readonly steeringOdometerM: number;
  readonly gearChangeOdometerM: number;
  /** The odometer at the latest counted reversal that no gear change has merged with. */
  readonly reversalOdometerM: number;
  /** The correction of the latest tick. */
  readonly detectedCause: CorrectionCause | null;
}

export const INITIAL_CORRECTION_DETECTOR: CorrectionDetector = {
  steeringSign: 0,
  steeringOdometerM: -Infinity,
  gearChangeOdometerM: -Infinity,
  reversalOdometerM: -Infinity,
  detectedCause: null,
};

export function updateCorrectionDetector(
  detector: CorrectionDetector,
  tick: {
    readonly previousVehicle: VehicleState;
    readonly vehicle: VehicleState;
    readonly odometerM: number;
  },
): CorrectionDetector {
  const { previousVehicle, vehicle, odometerM } = tick;
  const isSteering = Math.abs(vehicle.steeringWheelAngleDeg) > REVERSAL_ANGLE_DEG;
  const next: CorrectionDetector = {
    steeringSign: isSteering ? Math.sign(vehicle.steeringWheelAngleDeg) : detector.steeringSign,
    steeringOdometerM: isSteering ? odometerM : detector.steeringOdometerM,
    gearChangeOdometerM: detector.gearChangeOdometerM,
    reversalOdometerM: detector.reversalOdometerM,
    detectedCause: null,
  };

  if (vehicle.gear !== previousVehicle.gear) {
    const isMerged = odometerM - detector.reversalOdometerM <= MERGE_DISTANCE_M;
    const detectedCause = isMerged ? null : 'gearChange';
    return { ...next, gearChangeOdometerM: odometerM, reversalOdometerM: -Infinity, detectedCause };
  }

  const isReversal =
    next.steeringSign * detector.steeringSign < 0 &&
    odometerM - detector.steeringOdometerM <= REVERSAL_MAX_TRAVEL_M &&
    getSpeedKmh(vehicle) < REVERSAL_MAX_SPEED_KMH;
  if (isReversal && odometerM - detector.gearChangeOdometerM > MERGE_DISTANCE_M) {
    return { ...next, reversalOdometerM: odometerM, detectedCause: 'steeringReversal' };
  }
  return next;
}
