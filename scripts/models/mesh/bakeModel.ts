import {
  POSITION_UNITS_PER_M,
  type BakedModel,
  type BakedProp,
} from '../../../src/scene/models/bakedModel';
import { packColor } from '../../../src/scene/rendering/packColor';
import { ModelBuilder, type AddParts, type Vertex } from './ModelBuilder';

const NORMAL_LENGTH = 100;

export interface PropDefinition {
  /** Each variant adds the same triangles in other colors. */
  readonly variants: readonly AddParts[];
  readonly addShadow?: AddParts;
}

/** Builds each of `variants`, turns it from model space to face +x, and merges equal vertices. */
export function bakeModel(...variants: readonly AddParts[]): BakedModel {
  const vertexLists = variants.map(buildVertices);
  const vertexCounts = vertexLists.map((vertices) => vertices.length);
  if (new Set(vertexCounts).size !== 1) {
    throw new RangeError(`variants must have equal vertex counts; received ${vertexCounts}`);
  }

  const corners = vertexLists[0].map(({ position, normal, finish }, index) => ({
    position: position.toArray().map((value) => Math.round(value * POSITION_UNITS_PER_M)),
    normal: normal.toArray().map((value) => Math.round(value * NORMAL_LENGTH)),
    finish: finish.map((value) => Math.round(value * 100)),
    colors: vertexLists.map((vertices) => packColor(vertices[index].color, vertices[index].alpha)),
  }));
  const { vertices, indices } = mergeEqualVertices(corners);

  return {
    positions: vertices.flatMap(({ position }) => position),
    normals: vertices.flatMap(({ normal }) => normal),
    finishes: vertices.flatMap(({ finish }) => finish),
    colorVariants: variants.map((_, index) => vertices.map(({ colors }) => colors[index])),
    indices,
  };
}

export function bakeProp({ variants, addShadow = () => {} }: PropDefinition): BakedProp {
  const positions = buildVertices(variants[0]).map(({ position }) => position);
  const findBoundM = (valuesM: number[]): number => Math.ceil(Math.max(...valuesM) * 100) / 100;
  return {
    model: bakeModel(...variants),
    shadow: bakeModel(addShadow),
    radiusM: findBoundM(positions.map(({ x, z }) => Math.hypot(x, z))),
    heightM: findBoundM(positions.map(({ y }) => y)),
  };
}

function buildVertices(addParts: AddParts): Required<Vertex>[] {
  const builder = new ModelBuilder().withTransform({ rotation: [0, Math.PI / 2, 0] });
  addParts(builder);
  return builder.vertices;
}

/** Returns the distinct `corners`, and the index of each corner among them. */
function mergeEqualVertices<Corner>(corners: readonly Corner[]): {
  vertices: Corner[];
  indices: number[];
} {
  const vertices: Corner[] = [];
  const indexByKey = new Map<string, number>();
  const indices = corners.map((corner) => {
    const key = JSON.stringify(corner);
    const index = indexByKey.get(key) ?? vertices.length;
    indexByKey.set(key, index);
    vertices[index] = corner;
    return index;
  });
  return { vertices, indices };
}
