import type { SportId } from "@brierly/shared/sports";

import { cycled } from "./chance";
import type { Player } from "./fixture";

/** The two lists' lengths share no factor, so stepping through both gives every pairing once. */
export interface NamePool {
  given: readonly string[];
  family: readonly string[];
}

/** The weight of each player in each position. Only those whom a match report names are here. */
const squadShapes: Partial<Record<SportId, Record<string, number[]>>> = {
  football: { Forward: [26, 18, 13], Midfielder: [12, 9, 7, 5], Defender: [4, 3, 2, 1] },
  basketball: { Guard: [28, 18, 13, 9], Forward: [23, 16, 12, 8], Centre: [17, 10] },
  "ice-hockey": { Forward: [25, 20, 17, 14], Defender: [9, 6] },
  "american-football": { Quarterback: [8, 1] },
  baseball: { Pitcher: [5, 4, 3, 2] },
};

/** A team's players, the most important first. */
export function squadOf(
  league: { sportId: SportId; people?: NamePool; namesSkipped?: number },
  teamIndex: number,
): Player[] {
  const { sportId, people, namesSkipped = 0 } = league;
  if (!people) return [];

  const roles = Object.entries(squadShapes[sportId] ?? {}).flatMap(([position, weights]) =>
    weights.map((weight) => ({ position, weight })),
  );
  const players = roles.map((role, index) => {
    const place = namesSkipped + teamIndex * roles.length + index;
    return { ...role, name: `${cycled(people.given, place)} ${cycled(people.family, place)}` };
  });
  return players.toSorted((first, second) => second.weight - first.weight);
}
