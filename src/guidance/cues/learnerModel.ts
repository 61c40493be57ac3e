import { computeBrakingDistanceM } from '../brakingDistance';

// The average learner that the cues are timed for.

export const REACTION_TIME_SEC = 0.55;
const STEERING_RATE_DEG_PER_SEC = 400;
const BRAKING_DECELERATION_MPS2 = 1;

export function computeSteeringTimeSec(changeDeg: number): number {
  return Math.abs(changeDeg) / STEERING_RATE_DEG_PER_SEC;
}

/** Returns the distance that the car covers from a steering cue to the middle of the change. */
export function computeSteeringLeadM(speedMps: number, changeDeg: number): number {
  return Math.abs(speedMps) * (REACTION_TIME_SEC + computeSteeringTimeSec(changeDeg) / 2);
}

/** Returns the distance that the car covers from a `stop` cue to the standstill. */
export function computeStoppingDistanceM(speedMps: number): number {
  return (
    Math.abs(speedMps) * REACTION_TIME_SEC +
    computeBrakingDistanceM(speedMps, BRAKING_DECELERATION_MPS2)
  );
}
