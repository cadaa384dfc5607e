export interface Random {
  /** Returns a number from 0 up to but excluding 1. */
  nextFloat(): number;
  /** Returns an integer from `minimum` to `maximum` inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a mulberry32 generator, which yields the same sequence for the same `seed`. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFloat(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(nextFloat() * (maximum - minimum + 1));
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: probability => nextFloat() < probability,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new Error("items is empty.");
      }
      return item;
    },
  };
}
