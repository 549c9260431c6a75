import { surfaces, type Match } from "@brierly/shared/records/match";
import { playerStatKeys, teamStatKeys } from "@brierly/shared/records/stats";
import type { SportId } from "@brierly/shared/sports";
import fc from "fast-check";

import { fixture } from "./football-league";

const highestScores: Record<SportId, number> = {
  football: 14,
  basketball: 170,
  tennis: 3,
  "ice-hockey": 14,
  "american-football": 70,
  baseball: 30,
  rugby: 140,
  handball: 50,
};

const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 2 });

function anyStats(keys: readonly string[]) {
  const shape = Object.fromEntries(keys.map((key) => [key, fc.nat(40)]));
  return fc.oneof(fc.record(shape), fc.record(shape, { requiredKeys: [] }));
}

/** Everything about a match that is unknown until it has been played. */
export function anyResult(sportId: SportId) {
  const line = fc.record({ player: fc.constantFrom("p", "q"), stats: anyStats(playerStatKeys) });
  const side = fc.record({
    score: fc.nat(highestScores[sportId]),
    periodScores: maybe(fc.array(fc.nat(7), { minLength: 2, maxLength: 2 })),
    stats: maybe(anyStats(teamStatKeys)),
    players: maybe(fc.array(line, { maxLength: 2 })),
  });
  const ending = fc.constantFrom(undefined, undefined, "extra-time", "shootout", "retired");
  return fc.record({ home: side, away: side, ending });
}

export function withResult(match: Match, result): Match {
  return {
    ...match,
    status: "finished",
    ending: result.ending,
    home: { ...match.home, ...result.home },
    away: { ...match.away, ...result.away },
  };
}

export const LAST_DAY = 800;

export function anyFixture(sportId: SportId, days = [0, 1, 2, 9, 40, 70, 200, 400, LAST_DAY]) {
  const side = fc.record({
    id: fc.constantFrom("ash", "birch", "cedar", "elm", "fir"),
    starter: maybe(fc.constantFrom("p", "q")),
    rank: maybe(fc.integer({ min: 1, max: 2000 })),
    absences: maybe(fc.constant([{ playerId: "p", status: "out" as const }])),
  });
  const details = fc.record({
    competitionId: fc.constantFrom("north", "south"),
    competitionKind: fc.constantFrom("league", "league", "cup"),
    neutral: maybe(fc.boolean()),
    surface: maybe(fc.constantFrom(...surfaces)),
    roundOrder: maybe(fc.nat(2)),
  });
  const pair = fc.uniqueArray(side, { minLength: 2, maxLength: 2, selector: ({ id }) => id });
  return fc
    .tuple(fc.constantFrom(...days), pair, details)
    .map(([day, [home, away], rest]) => fixture(day, home, away, { ...rest, sportId }));
}

export function anyHistory(sportId: SportId): fc.Arbitrary<Match[]> {
  return fc
    .array(fc.tuple(anyFixture(sportId), anyResult(sportId)), { maxLength: 14, size: "max" })
    .map((rows) =>
      rows.map(([match, result], index) => withResult({ ...match, id: `m${index}` }, result)),
    );
}
