import type { SourceBatch, SourceMatch } from "@brierly/shared/records/source";
import { shiftDay } from "@brierly/shared/rules/days";

import { emptyReading } from "../reading";
import { resolveHistory, type SourceOptions } from "../resolution/load-history";
import type { ImportRefusedError } from "../resolution/refusal";

type Side = Partial<SourceMatch["home"]>;

export interface MatchOptions extends Partial<Omit<SourceMatch, "home" | "away">> {
  file?: string;
  home?: Side;
  away?: Side;
}

/** A record from a line such as "2026-08-01 Alderwick 2-1 Marrow Vale", with "v" for a fixture. */
export function match(line: string, { file, home, away, ...rest }: MatchOptions = {}): SourceMatch {
  const [, date, homeName, homeScore, awayScore, awayName] =
    /^(\S+) (.+?) (?:v|(\d+)-(\d+)) (.+)$/.exec(line)!;
  const source = rest.source ?? "almanac";
  return {
    origin: { file: file ?? `${source}.csv`, row: 2 },
    source,
    sportId: "football",
    competition: { name: "Crown League" },
    date,
    status: homeScore ? "finished" : "scheduled",
    home: { name: homeName!, score: homeScore ? Number(homeScore) : null, ...home },
    away: { name: awayName!, score: awayScore ? Number(awayScore) : null, ...away },
    ...rest,
  };
}

/** Everyone hosts everyone. Scores depend on places in the list, so two spellings of it agree. */
export function season(teams: string[], options: MatchOptions = {}, firstDay = "2025-08-02") {
  const pairings = teams.flatMap((_, home) => teams.map((__, away) => [home, away] as const));
  return pairings
    .filter(([home, away]) => home !== away)
    .map(([home, away], index) => {
      const score = `${(home * 3 + away) % 4}-${(home + away * 2) % 3}`;
      return match(
        `${shiftDay(firstDay, index * 3)} ${teams[home]} ${score} ${teams[away]}`,
        options,
      );
    });
}

export function resolve(records: SourceMatch[] | Partial<SourceBatch>, options?: SourceOptions) {
  const reading = emptyReading();
  const batch = { ...reading.batch, ...(Array.isArray(records) ? { matches: records } : records) };
  return resolveHistory({ ...reading, batch }, options);
}

export function refusalOf(work: Promise<unknown>): Promise<ImportRefusedError> {
  return work.then(
    () => Promise.reject(new Error("It was not refused.")),
    (refusal) => refusal,
  );
}
