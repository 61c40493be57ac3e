import type { LightCycle } from '../course/course';
import { toWorldPoint } from '../geometry/pose';
import { findBodyPart } from '../vehicle/bodyPart';
import { getSpeedKmh, type VehicleState } from '../vehicle/vehicleState';
import { INITIAL_CORRECTION_DETECTOR, updateCorrectionDetector } from './detectors/correction';
import { INITIAL_CURB_HIT_DETECTOR, updateCurbHitDetector } from './detectors/curbHit';
import { INITIAL_HARSH_BRAKE_DETECTOR, updateHarshBrakeDetector } from './detectors/harshBrake';
import {
  INITIAL_STEERING_JERK_DETECTOR,
  updateSteeringJerkDetector,
} from './detectors/steeringJerk';
import type { Proximity } from './obstacleIndex';
import type { RunEvent } from './runEvent';
import { getLightPhase, hasCrossedStopLine } from './trafficLights';

/** What happened in one tick. */
export interface TickResult {
  readonly tickCount: number;
  readonly timeSec: number;
  readonly odometerM: number;
  readonly previousVehicle: VehicleState;
  readonly vehicle: VehicleState;

  readonly clearanceM: number;
  readonly contact: Proximity | null;
}

export const INITIAL_DETECTORS = {
  curbHit: INITIAL_CURB_HIT_DETECTOR,
  correction: INITIAL_CORRECTION_DETECTOR,
  harshBrake: INITIAL_HARSH_BRAKE_DETECTOR,
  steeringJerk: INITIAL_STEERING_JERK_DETECTOR,
};

export type Detectors = Readonly<typeof INITIAL_DETECTORS>;

export function updateDetectors(detectors: Detectors, tick: TickResult): Detectors {
  return {
    curbHit: updateCurbHitDetector(detectors.curbHit, tick),
    correction: updateCorrectionDetector(detectors.correction, tick),
    harshBrake: updateHarshBrakeDetector(detectors.harshBrake, tick),
    steeringJerk: updateSteeringJerkDetector(detectors.steeringJerk, tick),
  };
}

/** Returns the events of `tick`. `detectors` must already be updated with that tick. */
export function listTickEvents(
  detectors: Detectors,
  tick: TickResult,
  lights: readonly LightCycle[],
): RunEvent[] {
  const { timeSec: t, previousVehicle, vehicle, contact } = tick;
  const events: RunEvent[] = [];
  if (detectors.curbHit.isDetected && contact !== null) {
    events.push({
      t,
      type: 'curbHit',
      obstacleKind: contact.segment.kind,
      bodyPart: findBodyPart(contact.localPoint),
      point: toWorldPoint(vehicle.pose, contact.localPoint),
    });
  }
  if (detectors.correction.detectedCause !== null) {
    events.push({ t, type: 'correction', cause: detectors.correction.detectedCause });
  }
  if (detectors.harshBrake.isDetected) {
    events.push({ t, type: 'harshBrake', speedKmh: getSpeedKmh(previousVehicle) });
  }
  if (detectors.steeringJerk.isDetected) events.push({ t, type: 'steeringJerk' });
  for (const light of lights) {
    const isRed = getLightPhase(light, t) === 'red';
    if (isRed && hasCrossedStopLine(light, previousVehicle.pose, vehicle.pose)) {
      events.push({ t, type: 'redLight' });
    }
  }
  return events;
}
