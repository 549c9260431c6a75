import type { Match } from "@brierly/shared/records/match";

export interface Named {
  name: string;
  position?: string;
}

/** Teams, players and competitions by id. */
export type Names = ReadonlyMap<string, Named>;

export function lookUp(names: Names, id: string): Named {
  const named = names.get(id);
  if (!named) throw new Error(`There is no name for ${id}.`);
  return named;
}

export function idsNamedIn({ competitionId, home, away, incidents = [] }: Match): string[] {
  const ofSides = [home, away].flatMap(({ id, players = [], absences = [] }) => [
    id,
    ...players.map(({ player }) => player),
    ...absences.map(({ playerId }) => playerId),
  ]);
  const ofIncidents = incidents.flatMap(({ player, assist }) => [player, assist]);
  return [competitionId, ...ofSides, ...ofIncidents].filter((id) => id !== undefined);
}
