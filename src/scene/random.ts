import { lerp } from '../core/geometry/scalar';

export interface Random {
  /** Returns a uniform value in `[min, max)`. */
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a linear congruential generator, so that equal seeds give equal scenery. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761) >>> 0;

  function getNumber(min: number, max: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return lerp(min, max, state / 2 ** 32);
  }

  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] };
}
