/** Repeatable chance: the same seed always gives the same numbers. */
export function seededRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = 1 + ((seed * 1_103_515_245 + 12_345) % (MODULUS - 1));

  /** From 0 up to 1 (Park and Miller's generator). */
  function next(): number {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }

  return {
    between: (low: number, high: number) => low + (high - low) * next(),
    /** Bell-shaped around 0, with this standard deviation. */
    normal: (deviation: number) =>
      deviation *
      Math.sqrt(-2 * Math.log(next())) *
      Math.cos(2 * Math.PI * next()),
    pick: <Item>(items: readonly Item[]) =>
      items[Math.floor(next() * items.length)],
  };
}

export type Random = ReturnType<typeof seededRandom>;
