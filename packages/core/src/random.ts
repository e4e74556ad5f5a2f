/** Returns a value in [0, 1). */
export type Random = () => number;

/** A 32-bit linear congruential generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  // Hashing keeps the sequences of consecutive seeds apart.
  let state = Math.imul(seed + 1, 0x9e3779b1);
  state = Math.imul(state ^ (state >>> 15), 0x85ebca6b);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (state >>> 0) / 2 ** 32;
  };
}
