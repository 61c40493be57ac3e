import { unsafeSkipN, unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { lerp } from '../../src/core/geometry/scalar';

const RESOLUTION = 2 ** 30;
/** The first outputs of the generator are nearly equal for small seeds. */
const DISCARDED_OUTPUT_COUNT = 16;

export interface Random {
  sampleUniform(min: number, max: number): number;
  /** The mean is 0. */
  sampleNormal(standardDeviation: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  unsafeSkipN(generator, DISCARDED_OUTPUT_COUNT);
  const sampleRatio = (): number =>
    unsafeUniformIntDistribution(1, RESOLUTION, generator) / RESOLUTION;
  return {
    sampleUniform: (min, max) => lerp(min, max, sampleRatio()),
    // The Box–Muller transform.
    sampleNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(sampleRatio())) *
      Math.cos(2 * Math.PI * sampleRatio()),
    pickItem: (items) => items[unsafeUniformIntDistribution(0, items.length - 1, generator)],
  };
}
