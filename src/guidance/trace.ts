import { measureDistanceM } from '../core/geometry/point';
import { clamp } from '../core/geometry/scalar';
import {
  countReplayFrames,
  readReplayFrame,
  REPLAY_HZ,
  type Recording,
} from '../core/replay/recording';
import type { VehicleState } from '../core/vehicle/vehicleState';

const SAMPLE_SPACING_M = 0.05;
/** Most of a run that ends at the time limit can be a standstill, which needs no detail. */
const STANDSTILL_FRAME_STRIDE = 10;

export interface TraceSample {
  readonly timeSec: number;
  /** Distance traveled, counted from the last sample of the trace, so never positive. */
  readonly odometerM: number;
  readonly vehicle: VehicleState;
}

/** A part of a recording, sampled by distance, in driving order. It has at least one sample. */
export type Trace = readonly TraceSample[];

/** Returns the index of the replay frame nearest to `runTimeSec`. */
export function findFrameIndex(recording: Recording, runTimeSec: number): number {
  const frameIndex = Math.round((runTimeSec - recording.startTimeSec) * REPLAY_HZ);
  return clamp(frameIndex, 0, countReplayFrames(recording) - 1);
}

export function getFrameTimeSec(recording: Recording, frameIndex: number): number {
  return recording.startTimeSec + frameIndex / REPLAY_HZ;
}

/** Returns the last `lengthM` that the car traveled up to `endTimeSec`. */
export function sampleTrace(recording: Recording, endTimeSec: number, lengthM: number): Trace {
  let frameIndex = findFrameIndex(recording, endTimeSec);
  let vehicle = readReplayFrame(recording, frameIndex);
  let sample = { timeSec: getFrameTimeSec(recording, frameIndex), odometerM: 0, vehicle };
  const samples = [sample];
  while (frameIndex > 0 && sample.odometerM > -lengthM) {
    frameIndex = Math.max(0, frameIndex - (vehicle.speedMps === 0 ? STANDSTILL_FRAME_STRIDE : 1));
    vehicle = readReplayFrame(recording, frameIndex);
    const distanceM = measureDistanceM(vehicle.pose, sample.vehicle.pose);
    if (distanceM < SAMPLE_SPACING_M && frameIndex > 0) continue;
    sample = {
      timeSec: getFrameTimeSec(recording, frameIndex),
      odometerM: sample.odometerM - distanceM,
      vehicle,
    };
    samples.push(sample);
  }
  return samples.reverse();
}

/** Returns the earliest sample that is at most `distanceM` before `sample`. */
export function findSampleBefore(
  trace: Trace,
  sample: TraceSample,
  distanceM: number,
): TraceSample {
  return trace.find(({ odometerM }) => odometerM >= sample.odometerM - distanceM) ?? sample;
}

export function getLastSample(trace: Trace): TraceSample {
  return trace[trace.length - 1];
}

/** Tells whether the car did not move between `sample` and the end of its trace. */
export function isAtTraceEnd(sample: TraceSample): boolean {
  return sample.odometerM === 0;
}
