import type { Counterfactual, Diagnosis } from '../../core/attempt/diagnosis';
import { measureDistanceM } from '../../core/geometry/point';
import { interpolatePose } from '../../core/geometry/pose';
import { positionSegments } from '../../core/path/drivePath';
import {
  readReplayFrame,
  REPLAY_HZ,
  toReplayFrameValues,
  type Recording,
} from '../../core/replay/recording';
import type { SimulationContext } from '../../core/simulation/simulationState';
import { KMH_PER_MPS } from '../../core/units';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import type { Move } from '../follower/predictMoves';
import { findFrameIndex } from '../trace';
import { createShiftTransform, predictFinish, shiftPose } from './counterfactualMotion';

const FINISHING_SPEED_MPS = 3 / KMH_PER_MPS;

/**
 * Returns the run of `recording` with the advice of `diagnosis` applied, or `null` when no such run
 * is known. Both start at the same run time; this one can end earlier or later.
 */
export function recordCounterfactualRun(
  { course }: SimulationContext,
  recording: Recording,
  { counterfactual }: Diagnosis,
): Recording | null {
  if (counterfactual === undefined || course.referencePath === null) return null;
  const shiftedFrames = shiftFrames(recording, counterfactual);
  const handover = shiftedFrames[shiftedFrames.length - 1];
  const { moves } = predictFinish(positionSegments(course.referencePath), handover);
  const frames = [...shiftedFrames, ...sampleMoves(handover, moves)];
  return {
    startTimeSec: recording.startTimeSec,
    frames: new Float32Array(frames.flatMap(toReplayFrameValues)),
    events: [],
  };
}

/** Returns the frames up to the handover. The shift grows with the distance traveled. */
function shiftFrames(recording: Recording, counterfactual: Counterfactual): VehicleState[] {
  const startIndex = findFrameIndex(recording, counterfactual.shiftStartSec);
  const endIndex = findFrameIndex(recording, counterfactual.shiftEndSec);
  const frameCount = findFrameIndex(recording, counterfactual.handoverSec) + 1;
  const frames = Array.from({ length: frameCount }, (_, index) =>
    readReplayFrame(recording, index),
  );

  const traveledM = [0];
  for (let index = startIndex; index < endIndex; index += 1) {
    traveledM.push(
      traveledM[index - startIndex] + measureDistanceM(frames[index].pose, frames[index + 1].pose),
    );
  }
  const totalM = traveledM[traveledM.length - 1];
  const transformPose = createShiftTransform(frames[endIndex].pose, counterfactual);

  return frames.map((frame, index) => {
    if (index >= endIndex) return { ...frame, pose: transformPose(frame.pose) };
    if (index <= startIndex || totalM === 0) return frame;
    return {
      ...frame,
      pose: shiftPose(frame.pose, counterfactual, traveledM[index - startIndex] / totalM),
    };
  });
}

/** Returns the frames of a car that drives `moves` at a constant speed and then stands. */
function sampleMoves(start: VehicleState, moves: readonly Move[]): VehicleState[] {
  const frameDistanceM = FINISHING_SPEED_MPS / REPLAY_HZ;
  const frames: VehicleState[] = [];
  let vehicle = start;
  let offsetM = frameDistanceM;
  for (const { pose, steeringWheelAngleDeg, gear, distanceM } of moves) {
    const startPose = vehicle.pose;
    const speedMps = gear === 'D' ? FINISHING_SPEED_MPS : -FINISHING_SPEED_MPS;
    vehicle = { pose, speedMps, steeringWheelAngleDeg, gear, throttle: 0, brake: 0 };
    for (; offsetM < distanceM; offsetM += frameDistanceM) {
      frames.push({ ...vehicle, pose: interpolatePose(startPose, pose, offsetM / distanceM) });
    }
    offsetM -= distanceM;
  }
  return [...frames, { ...vehicle, speedMps: 0 }];
}
