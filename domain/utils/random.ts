import { getItemAt } from './collections';

export interface Random {
  /** From 0 up to but excluding 1. */
  getFraction(): number;
  /** Both bounds are included. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park–Miller generator: the same positive seed gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => getItemAt(items, getInteger(0, items.length - 1)),
  };
}
