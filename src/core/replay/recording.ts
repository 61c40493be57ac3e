import { clamp } from '../geometry/scalar';
import type { RunEvent } from '../simulation/runEvent';
import { interpolateVehicleState, type VehicleState } from '../vehicle/vehicleState';

export const REPLAY_HZ = 20;
/** `x, z, heading, speed, steer, throttle, brake, gear` */
export const VALUES_PER_REPLAY_FRAME = 8;

/** The content of a replay. It has at least one replay frame. */
export interface Recording {
  /** Run time of the first replay frame. Above 0 in a long free drive and in a resumed run. */
  readonly startTimeSec: number;
  /** `VALUES_PER_REPLAY_FRAME` values for each replay frame, sampled at `REPLAY_HZ`. */
  readonly frames: Float32Array;
  readonly events: readonly RunEvent[];
}

export function toReplayFrameValues(vehicle: VehicleState): number[] {
  const { pose, speedMps, steeringWheelAngleDeg, throttle, brake, gear } = vehicle;
  return [
    pose.x,
    pose.z,
    pose.heading,
    speedMps,
    steeringWheelAngleDeg,
    throttle,
    brake,
    gear === 'D' ? 1 : -1,
  ];
}

export function readReplayFrame({ frames }: Recording, frameIndex: number): VehicleState {
  const offset = frameIndex * VALUES_PER_REPLAY_FRAME;
  return {
    pose: { x: frames[offset], z: frames[offset + 1], heading: frames[offset + 2] },
    speedMps: frames[offset + 3],
    steeringWheelAngleDeg: frames[offset + 4],
    throttle: frames[offset + 5],
    brake: frames[offset + 6],
    gear: frames[offset + 7] > 0 ? 'D' : 'R',
  };
}

export function countReplayFrames(recording: Recording): number {
  return recording.frames.length / VALUES_PER_REPLAY_FRAME;
}

/** Returns the run time of the last replay frame. */
export function getEndTimeSec(recording: Recording): number {
  return recording.startTimeSec + (countReplayFrames(recording) - 1) / REPLAY_HZ;
}

/** Returns the vehicle at `runTimeSec`, interpolated and limited to the recorded interval. */
export function sampleRecording(recording: Recording, runTimeSec: number): VehicleState {
  const lastIndex = countReplayFrames(recording) - 1;
  const fractionalIndex = clamp((runTimeSec - recording.startTimeSec) * REPLAY_HZ, 0, lastIndex);
  const frameIndex = Math.floor(fractionalIndex);
  return interpolateVehicleState(
    readReplayFrame(recording, frameIndex),
    readReplayFrame(recording, Math.min(frameIndex + 1, lastIndex)),
    fractionalIndex - frameIndex,
  );
}
