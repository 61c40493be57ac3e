// Writes the Lottie files of the Result screen, one for each star count.
// The one- and two-letter keys are those of the Lottie format.
import { writeFileSync } from 'node:fs';

type Vertex = readonly [number, number];
type Color = readonly [number, number, number, number];

const FRAME_RATE_HZ = 50;
const FRAME_COUNT = 50;
/** 180 ms */
const STAR_DELAY_FRAME_COUNT = 9;

const WHITE: Color = [1, 1, 1, 1];
const GOLD: Color = [1, 0.776, 0.161, 1];
const AMBER: Color = [0.878, 0.498, 0, 1];
const NAVY: Color = [0.031, 0.251, 0.604, 1];

const PLACEMENTS = [
  { position: [46, 58], scalePercent: 76, rotationDeg: -14 },
  { position: [120, 48], scalePercent: 100, rotationDeg: 0 },
  { position: [194, 58], scalePercent: 76, rotationDeg: 14 },
];

const VERTICES: Vertex[] = Array.from({ length: 10 }, (_, index) => {
  const radius = index % 2 === 0 ? 32 : 16.3;
  return [radius * Math.sin((index * Math.PI) / 5), -radius * Math.cos((index * Math.PI) / 5)];
});

function createConstant(value: unknown): object {
  return { a: 0, k: value };
}

/** `values` are spread over an overshoot that starts at `startFrame`. */
function createOvershoot(startFrame: number, values: readonly number[][]): object {
  const easing = { i: { x: [0.4], y: [1] }, o: { x: [0.3], y: [0] } };
  const frameOffsets = [0, 10, 16, 22];
  return { a: 1, k: values.map((s, index) => ({ t: startFrame + frameOffsets[index], s, ...easing })) };
}

const IDENTITY_TRANSFORM = {
  a: createConstant([0, 0]),
  p: createConstant([0, 0]),
  s: createConstant([100, 100]),
  r: createConstant(0),
  o: createConstant(100),
};

function createPolygon(vertices: readonly Vertex[], color: Color, strokeWidth: number, opacityPercent = 100): object {
  const tangents = vertices.map(() => [0, 0]);
  const paint = { c: createConstant(color), o: createConstant(opacityPercent) };
  return {
    ty: 'gr',
    it: [
      { ty: 'sh', ks: createConstant({ c: true, v: vertices, i: tangents, o: tangents }) },
      { ty: 'fl', ...paint },
      { ty: 'st', ...paint, w: createConstant(strokeWidth), lc: 2, lj: 2 },
      { ty: 'tr', ...IDENTITY_TRANSFORM },
    ],
  };
}

/** Lottie draws the first shape of a list on top. */
const EARNED_STAR_SHAPES = [
  ...VERTICES.map((vertex, index) =>
    createPolygon([[0, 0], vertex, VERTICES[(index + 1) % VERTICES.length]], index % 2 === 0 ? AMBER : WHITE, 0, 30),
  ),
  createPolygon(VERTICES, GOLD, 7.7),
  createPolygon(VERTICES, WHITE, 14),
];

function createLayer(shapes: readonly object[], transform: object): object {
  return { ty: 4, ip: 0, op: FRAME_COUNT + 1, st: 0, sr: 1, shapes, ks: { ...IDENTITY_TRANSFORM, ...transform } };
}

const EMPTY_STAR_LAYERS = PLACEMENTS.map(({ position, scalePercent, rotationDeg }) =>
  createLayer([createPolygon(VERTICES, NAVY, 11)], {
    p: createConstant(position),
    s: createConstant([scalePercent, scalePercent]),
    r: createConstant(rotationDeg),
  }),
);

const EARNED_STAR_LAYERS = PLACEMENTS.map(({ position, scalePercent, rotationDeg }, index) => {
  const startFrame = 4 + index * STAR_DELAY_FRAME_COUNT;
  return createLayer(EARNED_STAR_SHAPES, {
    p: createConstant(position),
    s: createOvershoot(startFrame, [0, 1.18, 0.94, 1].map((factor) => [factor * scalePercent, factor * scalePercent])),
    r: createOvershoot(startFrame, [-40, 6, -2, 0].map((offsetDeg) => [rotationDeg + offsetDeg])),
  });
});

for (const starCount of [1, 2, 3]) {
  const layers = [...EARNED_STAR_LAYERS.slice(0, starCount), ...EMPTY_STAR_LAYERS].map((layer, index) => ({ ...layer, ind: index + 1 }));
  const animation = { v: '5.7.0', fr: FRAME_RATE_HZ, ip: 0, op: FRAME_COUNT, w: 240, h: 96, assets: [], layers };
  writeFileSync(`assets/animations/stars${starCount}.json`, JSON.stringify(animation));
}
