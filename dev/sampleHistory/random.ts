export interface Random {
  /** An integer from `min` to `max`, both included. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickBoolean(probability: number): boolean;
  /** An id with the length and shape of a UUID. */
  createId(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const ID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** A Lehmer generator: equal values of the integer `seed` give equal sequences. */
export function createRandom(seed: number): Random {
  let state = (((Math.abs(seed) % MODULUS) * MULTIPLIER) % (MODULUS - 1)) + 1;

  function pickFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function pickInteger(min: number, max: number): number {
    return min + Math.floor(pickFraction() * (max - min + 1));
  }

  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)] ?? items[0],
    pickBoolean: (probability) => pickFraction() < probability,
    createId: () => ID_TEMPLATE.replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
}
