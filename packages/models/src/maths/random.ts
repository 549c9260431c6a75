/** Gives the next number from 0 up to, but not including, 1. */
export type Random = () => number;

/** A Weyl sequence through a 32-bit mixer: the same seed always gives the same numbers. */
export function seededRandom(seed: number): Random {
  // A typed array keeps the counter unboxed, which more than halves the cost of a draw.
  const counter = Int32Array.of(seed);
  return () => {
    counter[0]! += 0x9e3779b9 | 0;
    let bits = counter[0]!;
    bits = Math.imul(bits ^ (bits >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** A standard normal value, by the Box-Muller transform. */
export function drawNormal(random: Random): number {
  const radius = Math.sqrt(-2 * Math.log(1 - random()));
  return radius * Math.cos(2 * Math.PI * random());
}

export function drawPoisson(random: Random, rate: number): number {
  const threshold = Math.exp(-rate);
  let count = 0;
  for (let product = random(); product > threshold; product *= random()) count++;
  return count;
}
