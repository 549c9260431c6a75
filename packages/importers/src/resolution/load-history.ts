import { compareText, getOrCreate, groupBy } from "@brierly/shared/collections";
import { bounds } from "@brierly/shared/records/bounds";
import type { Injury, Match, PlayerRating } from "@brierly/shared/records/match";
import type { SourceInjury, SourceMatch } from "@brierly/shared/records/source";
import type { ImportNote } from "@brierly/shared/schemas/import-report";
import type { SportId } from "@brierly/shared/sports";

import { readPaths } from "../read-paths";
import type { Reading, ReadOptions } from "../reading";
import type { EventRecord } from "./events/event-record";
import { EventSet } from "./events/event-set";
import { matchOf, playersIn } from "./events/to-match";
import { findTeam, type TeamSearch } from "./find-team";
import { settleReports, toInjuries, toInjuryReport, toPlayerRating } from "./injuries";
import { Ledger } from "./ledger";
import type { Directory } from "./names/directory";
import { emptyCatalogue } from "./names/entity";
import type { Identities } from "./names/identities";
import { placeMatches } from "./place-matches";
import { resolveNames, type NameOptions } from "./resolve-names";
import { surveyReadings } from "./survey-readings";

export interface SourceOptions extends ReadOptions, NameOptions {
  skipBadRows?: boolean;
}

/** A match as its source names it. */
export interface MatchLabel {
  date: string;
  competition: string;
  ref: string;
  home: string;
  away: string;
}

export interface History {
  /** By date, then by id. */
  matches: Match[];
  injuries: Injury[];
  ratings: PlayerRating[];
  /** Of teams, players and competitions, by id. */
  names: Map<string, string>;
  notes: ImportNote[];
  labelOf(match: Match): MatchLabel | undefined;
  findTeam(sportId: SportId, typedName: string): TeamSearch;
}

/** The date is the event's own, since a later record may have moved it. */
function labelOf(record: SourceMatch, date: string): MatchLabel {
  const { competition, home, away } = record;
  return {
    date,
    competition: competition?.written ?? competition?.name ?? "",
    ref: record.writtenRef ?? record.ref ?? String(record.gameNumber ?? ""),
    home: home.written ?? home.name,
    away: away.written ?? away.name,
  };
}

/** Also finds a team by the code that a file uses for it, such as "LAN". */
function teamFinder(directory: Directory, records: SourceMatch[]): History["findTeam"] {
  return (sportId, typedName) => {
    const code = typedName.trim().toLowerCase();
    const sides = records.flatMap(({ home, away }) => [home, away]);
    const coded = sides.find(({ written }) => written?.toLowerCase() === code);
    return findTeam(directory, sportId, coded?.name ?? typedName);
  };
}

function injuriesOf(
  reports: SourceInjury[],
  events: EventRecord[],
  identities: Identities,
): Injury[] {
  if (reports.length === 0) return [];
  const daysPlayed = new Map<string, string[]>();
  for (const event of events) {
    for (const playerId of playersIn(event)) {
      getOrCreate(daysPlayed, playerId, () => []).push(event.date);
    }
  }
  const resolved = reports.map((report) => toInjuryReport(report, identities));
  return [...groupBy(resolved, (report) => report.playerId)].flatMap(([playerId, ofPlayer]) =>
    toInjuries(settleReports(ofPlayer, daysPlayed.get(playerId) ?? [])),
  );
}

function matchesOf(events: EventRecord[], { directory }: Identities): Match[] {
  const matches = events.map((event) => {
    const { kind = "league", tour } = directory.get(event.competitionId).competition ?? {};
    return matchOf(event, kind, tour);
  });
  return matches.sort(
    (first, second) => compareText(first.date, second.date) || compareText(first.id, second.id),
  );
}

/** With no clock, an injury report without a day counts from the last result. */
function lastResultDay(matches: SourceMatch[]): string {
  const days = matches.map(({ status, date, startsAt = "" }) =>
    status === "finished" ? (date ?? startsAt.slice(0, 10)) : "",
  );
  return days.reduce((latest, day) => (day > latest ? day : latest), `${bounds.firstYear}-01-01`);
}

/** Resolves records exactly as an import into an empty database would, with no database. */
export async function resolveHistory(
  reading: Reading,
  options: SourceOptions = {},
): Promise<History> {
  const { matches, injuries, playerRatings } = reading.batch;
  const { skipBadRows, decisions } = options;
  const survey = await surveyReadings([reading], { today: lastResultDay(matches), skipBadRows });
  // Models read only the match day, so a local time needs no zone.
  const resolution = await resolveNames(survey, emptyCatalogue, {
    decisions,
    timezoneFor: () => "UTC",
  });
  const { identities } = resolution;
  const ledger = new Ledger(survey.matchRecords);
  ledger.enterReading(reading);
  ledger.enterNames(resolution);

  const events = new EventSet();
  const firstRecords = new Map<string, SourceMatch>();
  await placeMatches({ identities, channel: "file", ledger, skipBadRows }, [matches], {
    find: async () => events,
    async save(writes) {
      for (const { before, after, record } of writes) {
        if (!before) firstRecords.set(after.id, record);
      }
    },
  });

  return {
    matches: matchesOf(events.all(), identities),
    injuries: injuriesOf(injuries, events.all(), identities),
    ratings: playerRatings.map((rating) => toPlayerRating(rating, identities)),
    names: new Map(identities.directory.all().map(({ id, name }) => [id, name])),
    notes: ledger.report.notes,
    labelOf({ id, date }) {
      const record = firstRecords.get(id);
      return record && labelOf(record, date);
    },
    findTeam: teamFinder(identities.directory, matches),
  };
}

export async function loadHistory(
  paths: readonly string[],
  options: SourceOptions = {},
): Promise<History> {
  return resolveHistory(await readPaths(paths, options), options);
}
