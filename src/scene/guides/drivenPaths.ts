import { measureDistanceM } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import { clamp } from '../../core/geometry/scalar';
import {
  countReplayFrames,
  readReplayFrame,
  REPLAY_HZ,
  type Recording,
} from '../../core/replay/recording';
import type { Materials } from '../rendering/materials';
import { createMesh, LAYERS, replaceGeometry } from '../rendering/meshes';
import type { Guide } from './guide';
import { createSampleColors, createWheelPaths, type WheelPaths } from './wheelPaths';

const MIN_SAMPLE_SPACING_M = 0.2;
const OPACITY = 0.9;
/** Limits the triangles of a long recording. It is at least 80 m of path. */
const MAX_VISIBLE_SAMPLE_COUNT = 400;

interface SampledRecording {
  readonly recording: Recording;
  readonly paths: WheelPaths;
  /** For each replay frame, the last sample at or before it. */
  readonly sampleIndices: Uint32Array;
}

/** Shows where the wheels of a recorded run have been, up to the frame's run time. */
export function createDrivenPaths(materials: Materials): Guide {
  const root = createMesh(createWheelPaths(1).geometry, materials, 'guide', LAYERS.mainView);
  let sampled: SampledRecording | null = null;

  return {
    root,
    showFrame({ runTimeSec }, { drivenRecording }) {
      root.visible = drivenRecording !== null;
      if (drivenRecording === null) return;
      if (sampled?.recording !== drivenRecording) {
        sampled = sampleWheelPaths(drivenRecording);
        replaceGeometry(root, sampled.paths.geometry);
      }
      const { paths, sampleIndices } = sampled;
      const frameIndex = Math.floor((runTimeSec - drivenRecording.startTimeSec) * REPLAY_HZ);
      const lastIndex = sampleIndices[clamp(frameIndex, 0, sampleIndices.length - 1)];
      paths.showSamples(Math.max(lastIndex - MAX_VISIBLE_SAMPLE_COUNT, 0), lastIndex);
    },
  };
}

function sampleWheelPaths(recording: Recording): SampledRecording {
  const poses: Pose[] = [readReplayFrame(recording, 0).pose];
  const sampleIndices = new Uint32Array(countReplayFrames(recording));
  for (let frameIndex = 1; frameIndex < sampleIndices.length; frameIndex++) {
    const { pose } = readReplayFrame(recording, frameIndex);
    if (measureDistanceM(poses[poses.length - 1], pose) >= MIN_SAMPLE_SPACING_M) poses.push(pose);
    sampleIndices[frameIndex] = poses.length - 1;
  }

  const paths = createWheelPaths(poses.length);
  const colors = createSampleColors(OPACITY);
  poses.forEach((pose, index) => {
    paths.setPose(index, pose);
    paths.setColors(index, colors);
  });
  return { recording, paths, sampleIndices };
}
