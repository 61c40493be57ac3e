import type { BufferGeometry } from 'three';

import type { Pose } from '../../core/geometry/pose';
import { TRACK_WIDTH_M, WHEELBASE_M } from '../../core/vehicle/dimensions';
import { PALETTE } from '../palette';
import { packColor } from '../rendering/packColor';
import { createGeometry } from '../rendering/vertexArrays';

const RIBBON_WIDTH_M = 0.17;
const AXLES = [
  { forwardM: WHEELBASE_M, color: PALETTE.white, alpha: 0.55 },
  { forwardM: 0, color: PALETTE.guide, alpha: 1 },
];
/** The two edges of each wheel's ribbon, across the car. */
const SAMPLE_VERTICES = AXLES.flatMap((axle) =>
  [-TRACK_WIDTH_M / 2, TRACK_WIDTH_M / 2].flatMap((wheelLeftM) =>
    [-RIBBON_WIDTH_M / 2, RIBBON_WIDTH_M / 2].map((edgeLeftM) => ({
      ...axle,
      leftM: wheelLeftM + edgeLeftM,
    })),
  ),
);
const VERTICES_PER_SAMPLE = SAMPLE_VERTICES.length;
/** The triangles between one sample and the next. */
const INTERVAL_INDICES = [0, 2, 4, 6].flatMap((start) => {
  const end = start + VERTICES_PER_SAMPLE;
  return [start, end, end + 1, start, end + 1, start + 1];
});

/** Four ribbons that follow the wheels through a sequence of poses. */
export interface WheelPaths {
  readonly geometry: BufferGeometry;
  setPose(sampleIndex: number, pose: Pose): void;
  /** `colors` is a result of `createSampleColors`. */
  setColors(sampleIndex: number, colors: Int32Array): void;
  showSamples(firstIndex: number, lastIndex: number): void;
}

export function createSampleColors(opacity: number): Int32Array {
  return Int32Array.from(SAMPLE_VERTICES, ({ color, alpha }) => packColor(color, alpha * opacity));
}

export function createWheelPaths(sampleCount: number): WheelPaths {
  const positions = new Float32Array(sampleCount * VERTICES_PER_SAMPLE * 3);
  const colors = new Int32Array(sampleCount * VERTICES_PER_SAMPLE);
  const geometry = createGeometry({ positions, colors, indices: createIndices(sampleCount) });

  return {
    geometry,
    setPose(sampleIndex, { x, z, heading }) {
      // `toWorldPoint` would repeat the trigonometry and allocate for each of the vertices.
      const cos = Math.cos(heading);
      const sin = Math.sin(heading);
      for (let index = 0; index < VERTICES_PER_SAMPLE; index++) {
        const { forwardM, leftM } = SAMPLE_VERTICES[index];
        const offset = (sampleIndex * VERTICES_PER_SAMPLE + index) * 3;
        positions[offset] = x + forwardM * cos - leftM * sin;
        positions[offset + 2] = z - forwardM * sin - leftM * cos;
      }
    },
    setColors: (sampleIndex, sampleColors) =>
      colors.set(sampleColors, sampleIndex * VERTICES_PER_SAMPLE),
    showSamples(firstIndex, lastIndex) {
      geometry.setDrawRange(
        firstIndex * INTERVAL_INDICES.length,
        (lastIndex - firstIndex) * INTERVAL_INDICES.length,
      );
    },
  };
}

function createIndices(sampleCount: number): Uint32Array {
  const stride = INTERVAL_INDICES.length;
  const indices = new Uint32Array((sampleCount - 1) * stride);
  for (let offset = 0; offset < indices.length; offset++) {
    indices[offset] =
      offset < stride ? INTERVAL_INDICES[offset] : indices[offset - stride] + VERTICES_PER_SAMPLE;
  }
  return indices;
}
