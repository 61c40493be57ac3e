import { computeBrakeDecelerationMps2, HARSH_DECELERATION_MPS2 } from '../../vehicle/pedals';
import type { VehicleState } from '../../vehicle/vehicleState';

interface HarshBrakeDetector {
  /** Whether the present press of the brake has been counted. */
  readonly isPressCounted: boolean;
  /** Whether the latest tick is a new harsh brake. */
  readonly isDetected: boolean;
}

export const INITIAL_HARSH_BRAKE_DETECTOR: HarshBrakeDetector = {
  isPressCounted: false,
  isDetected: false,
};

export function updateHarshBrakeDetector(
  detector: HarshBrakeDetector,
  tick: { readonly previousVehicle: VehicleState; readonly vehicle: VehicleState },
): HarshBrakeDetector {
  const { brake } = tick.vehicle;
  if (brake === 0) return INITIAL_HARSH_BRAKE_DETECTOR;
  const isHarsh =
    tick.previousVehicle.speedMps !== 0 &&
    computeBrakeDecelerationMps2(brake) > HARSH_DECELERATION_MPS2;
  return {
    isPressCounted: detector.isPressCounted || isHarsh,
    isDetected: isHarsh && !detector.isPressCounted,
  };
}
