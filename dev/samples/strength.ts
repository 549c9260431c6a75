import { randomFor } from "./chance";

const SWINGS = [
  { size: 0.3, days: 900 },
  { size: 0.1, days: 170 },
];

export type StrengthCurve = (day: number) => number;

/**
 * A hidden strength that swings slowly round the level given by a place in a list, strongest
 * first. Unlike a random walk, it can be read on any day without working through those before.
 */
export function strengthCurve(name: string, strongestFirst: readonly string[]): StrengthCurve {
  const random = randomFor(`strength of ${name}`);
  const usual = 1 - (2 * strongestFirst.indexOf(name)) / (strongestFirst.length - 1);
  const swings = SWINGS.map((swing) => ({ ...swing, phase: random() }));

  return (day) => {
    let strength = usual;
    for (const { size, days, phase } of swings) {
      strength += size * Math.sin(2 * Math.PI * (day / days + phase));
    }
    return strength;
  };
}
