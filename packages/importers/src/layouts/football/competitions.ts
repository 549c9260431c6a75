import type { CompetitionKind } from "@brierly/shared/records/match";
import { foldName } from "@brierly/shared/records/names";
import type { SourceCompetition } from "@brierly/shared/records/source";

import { remember } from "../../cells/remember";
import { keywordOf } from "../../cells/text";
import { seasonOfDay } from "../seasons";
import { knownCups, knownLeagues, lateBreaksOf2020, type Calendar } from "./known-competitions";

export interface FootballCompetition {
  competition: SourceCompetition;
  seasonOf(day: string): string | undefined;
}

interface Known {
  name: string;
  kind: CompetitionKind;
  timezone: string;
  calendar: Calendar;
}

const CUP_WORD = /\b(cup|copa|coppa|coupe|pokal|beker|taça|trophy)\b/i;

const keyOf = (name: string): string => keywordOf(foldName(name));

function byEachName(entries: typeof knownLeagues, kind: CompetitionKind): [string, Known][] {
  return entries.flatMap(([name, timezone, calendar, ...otherNames]) =>
    [name, ...otherNames].map((each): [string, Known] => [
      keyOf(each),
      { name, kind, timezone, calendar },
    ]),
  );
}

const knownByName = new Map([
  ...byEachName(knownLeagues, "league"),
  ...byEachName(knownCups, "cup"),
]);

/** Gives a well-known competition one name, whichever publisher's code, folder or title names it. */
export function findCompetition(written: string, fromFolder?: true): FootballCompetition {
  const known = knownByName.get(keyOf(written));
  if (!known) {
    const kind = CUP_WORD.test(written) ? "cup" : undefined;
    return { competition: { name: written, fromFolder, kind }, seasonOf: () => undefined };
  }
  const { name, kind, timezone } = known;
  return {
    competition: { name, written, kind, timezone },
    seasonOf: remember((day) => seasonIn(known, day)),
  };
}

function seasonIn({ name, calendar }: Known, day: string): string | undefined {
  if (calendar === "varies") return undefined;
  if (calendar === "year") return day.slice(0, 4);
  return seasonOfDay(day, day.startsWith("2020") ? (lateBreaksOf2020[name] ?? "08-01") : "07-01");
}
