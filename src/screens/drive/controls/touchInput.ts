import { clamp } from '../../../core/geometry/scalar';
import type { Driver } from '../../../core/simulation/stepSimulation';
import { MIN_PEDAL_PRESSURE } from '../../../core/vehicle/pedals';
import { clampSteeringWheelAngle } from '../../../core/vehicle/steering';
import type { Gear } from '../../../core/vehicle/vehicleState';

export type PedalName = 'throttle' | 'brake';

/** Collects the gestures between two ticks and turns them into control input. */
export interface TouchInput {
  readonly driver: Driver;
  gripWheel(): void;
  /** A positive `changeDeg` turns left. It has no effect unless the wheel is gripped. */
  turnWheel(changeDeg: number): void;
  releaseWheel(): void;
  pressPedal(pedal: PedalName, pressure: number): void;
  /** It has no effect unless the pedal is pressed. */
  movePedal(pedal: PedalName, pressure: number): void;
  releasePedal(pedal: PedalName): void;
  getPressure(pedal: PedalName): number;
  requestGear(gear: Gear): void;
  /** A finger that stays down has no effect until it touches again. */
  releaseAll(): void;
}

export function createTouchInput(): TouchInput {
  const pressures = { throttle: 0, brake: 0 };
  let isWheelGripped = false;
  let pendingTurnDeg = 0;
  /** `null` once the released wheel has caught up with the finger. */
  let targetAngleDeg: number | null = null;
  let requestedGear: Gear | null = null;

  function pressPedal(pedal: PedalName, pressure: number): void {
    pressures[pedal] = clamp(pressure, MIN_PEDAL_PRESSURE, 1);
  }

  return {
    driver({ vehicle }) {
      const angleDeg = vehicle.steeringWheelAngleDeg;
      targetAngleDeg = clampSteeringWheelAngle((targetAngleDeg ?? angleDeg) + pendingTurnDeg);
      if (!isWheelGripped && targetAngleDeg === angleDeg) targetAngleDeg = null;
      const gear = requestedGear ?? vehicle.gear;
      pendingTurnDeg = 0;
      requestedGear = null;
      return {
        steeringWheelAngleDeg: targetAngleDeg,
        throttle: pressures.throttle,
        brake: pressures.brake,
        gear,
      };
    },
    gripWheel() {
      isWheelGripped = true;
    },
    turnWheel(changeDeg) {
      if (isWheelGripped) pendingTurnDeg += changeDeg;
    },
    releaseWheel() {
      isWheelGripped = false;
    },
    pressPedal,
    movePedal(pedal, pressure) {
      if (pressures[pedal] > 0) pressPedal(pedal, pressure);
    },
    releasePedal(pedal) {
      pressures[pedal] = 0;
    },
    getPressure: (pedal) => pressures[pedal],
    requestGear(gear) {
      requestedGear = gear;
    },
    releaseAll() {
      pressures.throttle = 0;
      pressures.brake = 0;
      isWheelGripped = false;
      pendingTurnDeg = 0;
      targetAngleDeg = null;
      requestedGear = null;
    },
  };
}
