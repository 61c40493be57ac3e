import { lerp } from '../core/geometry/scalar';

/** Spreads small seeds over the whole state. */
const SEED_MULTIPLIER = 2654435761;
const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;
/** `>>> 0` reduces a value by this modulus. */
const MODULUS = 2 ** 32;

export interface Random {
  /** Returns a uniform value in `[min, max)`. */
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a linear congruential generator, so that equal seeds give equal scenery. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, SEED_MULTIPLIER) >>> 0;

  function getNumber(min: number, max: number): number {
    state = (Math.imul(state, MULTIPLIER) + INCREMENT) >>> 0;
    return lerp(min, max, state / MODULUS);
  }

  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] };
}
