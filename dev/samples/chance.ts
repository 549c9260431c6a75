import { crc32 } from "node:zlib";

import { seededRandom, type Random } from "@brierly/models/maths/random";
import { sum } from "@brierly/shared/numbers";

/** A generator of a thing's own, so that it is the same whatever else is generated, and when. */
export function randomFor(identity: string): Random {
  return seededRandom(crc32(identity));
}

export function fractionFor(identity: string): number {
  return randomFor(identity)();
}

export function happens(random: Random, chance: number): boolean {
  return random() < chance;
}

/** The item at an index of a list that repeats for ever in both directions. */
export function cycled<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError("The list is empty.");
  return item;
}

export function pick<Item>(random: Random, items: readonly Item[]): Item {
  return cycled(items, Math.floor(random() * items.length));
}

export function totalWeight(items: readonly { weight: number }[]): number {
  return sum(items.map(({ weight }) => weight));
}

export function pickByWeight<Item extends { weight: number }>(
  random: Random,
  items: readonly Item[],
): Item {
  let weightLeft = random() * totalWeight(items);
  for (const item of items) {
    weightLeft -= item.weight;
    if (weightLeft < 0) return item;
  }
  return cycled(items, -1);
}

export function shuffled<Item>(random: Random, items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, place: random() }))
    .toSorted((first, second) => first.place - second.place)
    .map(({ item }) => item);
}
