import { lerp } from '../../core/geometry/scalar';
import type { Settings } from '../../core/settings/settings';
import type { Proximity } from '../../core/simulation/obstacleIndex';
import type { SimulationState } from '../../core/simulation/simulationState';
import { getSpeedKmh, type VehicleState } from '../../core/vehicle/vehicleState';
import type { HapticPulse, Services } from '../../services/services';

const ENGINE_SPEED_RANGE_KMH = 40;
const WARNING_CLEARANCE_M = 0.3;

export interface DriveFeedback {
  triggerPulse(pulse: HapticPulse): void;
  /** Plays the sounds and pulses of what happened between two states. */
  reportChanges(previousState: SimulationState, state: SimulationState): void;
  /** Makes the engine follow the vehicle, and the warning follow `proximity`. */
  adjustLoops(vehicle: VehicleState, proximity: Proximity | null): void;
}

export function createDriveFeedback(
  { audioService, hapticsService }: Pick<Services, 'audioService' | 'hapticsService'>,
  { haptics, volume }: Pick<Settings, 'haptics' | 'volume'>,
): DriveFeedback {
  function triggerPulse(pulse: HapticPulse): void {
    if (haptics) hapticsService.triggerPulse(pulse);
  }

  return {
    triggerPulse,

    reportChanges(previousState, state) {
      if (state.vehicle.gear !== previousState.vehicle.gear) {
        audioService.playEffect('gearChange', volume);
        triggerPulse('gearChange');
      }
      for (const event of state.events.slice(previousState.events.length)) {
        if (event.type === 'curbHit') audioService.playEffect('contact', volume);
        if (event.type === 'curbHit' || event.type === 'harshBrake') triggerPulse(event.type);
      }
    },

    adjustLoops(vehicle, proximity) {
      const engineLoad =
        0.6 * Math.sqrt(getSpeedKmh(vehicle) / ENGINE_SPEED_RANGE_KMH) + 0.4 * vehicle.throttle;
      audioService.adjustLoop(
        'engine',
        volume * lerp(0.25, 0.7, engineLoad),
        lerp(0.75, 1.95, engineLoad),
      );

      // The warning is silent at a standstill, so that it does not hurry a learner who is thinking.
      const isWarning =
        proximity !== null && vehicle.speedMps !== 0 && proximity.clearanceM < WARNING_CLEARANCE_M;
      const urgency = isWarning ? 1 - proximity.clearanceM / WARNING_CLEARANCE_M : 0;
      audioService.adjustLoop(
        'clearanceWarning',
        isWarning ? volume * 0.35 : 0,
        lerp(0.9, 1.9, urgency),
      );
    },
  };
}
