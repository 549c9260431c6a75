import { isDeepStrictEqual } from "node:util";

import {
  settleReports,
  toInjuries,
  type InjuryReport,
} from "@brierly/importers/resolution/injuries";
import { groupBy, unique } from "@brierly/shared/collections";
import type { Injury } from "@brierly/shared/records/match";
import type { ImportCounts } from "@brierly/shared/schemas/import-report";
import type { SportId } from "@brierly/shared/sports";

import { insertRows } from "../../database/bulk";
import type { Database } from "../../database/schema";
import {
  findDaysPlayed,
  findInjuredSince,
  findReports,
  lockPlayers,
} from "../../repositories/injury-reports";
import type { InjuryChange } from "../changes/change";
import { isRecent } from "../changes/describe-change";
import type { Aftermath } from "./aftermath";

export interface GivenReport {
  report: InjuryReport;
  /** False when its day is only the day on which it arrived. */
  dated: boolean;
}

interface MedicalRecord {
  before: InjuryReport[];
  after: InjuryReport[];
}

interface InjuryPlan {
  records: Map<string, MedicalRecord>;
  /** Those that differ from what is stored, and the first day on which they do. */
  rows: InjuryReport[];
  fromDay: string | null;
  counts: ImportCounts;
}

const keyOf = ({ playerId, since }: InjuryReport): string => playerId + since;

function currentInjury(reports: InjuryReport[]): Injury | null {
  return toInjuries(reports).find((injury) => injury.until === undefined) ?? null;
}

/** A list sent day after day must not start the same injury anew each time. */
function isNews({ report, dated }: GivenReport, stored: InjuryReport[]): boolean {
  if (dated) return true;
  const current = currentInjury(stored);
  if (report.status !== (current?.status ?? "cleared")) return true;
  return current !== null && report.reason !== null && report.reason !== current.reason;
}

function changeOf(sportId: SportId, record: MedicalRecord, now: Date): InjuryChange[] {
  const [before, after] = [currentInjury(record.before), currentInjury(record.after)];
  const latest = record.after.at(-1);
  if (!latest || before?.status === after?.status) return [];
  const { playerId, teamId, since, until } = latest;
  const kind = after ? "injured" : "cleared";
  return [
    { kind, sportId, playerId, teamId, before, after, recent: isRecent(until ?? since, now) },
  ];
}

async function settleRecords(
  db: Database,
  playerIds: string[],
  given: GivenReport[],
): Promise<Map<string, MedicalRecord>> {
  if (playerIds.length === 0) return new Map();
  const stored = await findReports(db, playerIds);
  const played = await findDaysPlayed(db, [...stored, ...given.map(({ report }) => report)]);
  const givenByPlayer = groupBy(given, ({ report }) => report.playerId);
  const storedByPlayer = groupBy(stored, (report) => report.playerId);
  const playedByPlayer = groupBy(played, (appearance) => appearance.playerId);

  function settle(id: string): MedicalRecord {
    const before = storedByPlayer.get(id) ?? [];
    const news = (givenByPlayer.get(id) ?? []).filter((report) => isNews(report, before));
    const daysPlayed = (playedByPlayer.get(id) ?? []).map(({ day }) => day);
    const after = settleReports([...before, ...news.map(({ report }) => report)], daysPlayed);
    return { before, after };
  }
  return new Map(playerIds.map((id) => [id, settle(id)]));
}

/** The first day on which the two differ about whether the player was available. */
function firstDayChanged(before: InjuryReport | undefined, after: InjuryReport): string {
  if (before?.status !== after.status) return after.since;
  return [before.until, after.until].filter((day) => day !== null).sort()[0] ?? after.since;
}

function playersOf(reports: GivenReport[]): string[] {
  return unique(reports.map(({ report }) => report.playerId));
}

export async function planInjuries(
  db: Database,
  reports: GivenReport[],
  playerIds = playersOf(reports),
): Promise<InjuryPlan> {
  const given = new Map(reports.map((entry) => [keyOf(entry.report), entry]));
  const records = await settleRecords(db, playerIds, [...given.values()]);
  const stored = new Map(
    [...records.values()].flatMap(({ before }) => before).map((report) => [keyOf(report), report]),
  );
  const rows = [...records.values()]
    .flatMap(({ after }) => after)
    .filter((report) => !isDeepStrictEqual(stored.get(keyOf(report)), report));
  const [fromDay = null] = rows.map((row) => firstDayChanged(stored.get(keyOf(row)), row)).sort();

  const added = rows.filter((row) => !stored.has(keyOf(row)) && row.status !== "cleared").length;
  const changed = rows.filter((row) => stored.has(keyOf(row))).length;
  const unchanged = given.size - rows.filter((row) => given.has(keyOf(row))).length;
  return { records, rows, fromDay, counts: { added, changed, unchanged } };
}

/** Stores new reports, and ends the injuries of those who are cleared or have played again. */
export async function writeInjuries(
  aftermath: Aftermath,
  reports: GivenReport[],
): Promise<ImportCounts> {
  const { db, now } = aftermath.context;
  const { playerIds, fromDay } = aftermath.appearances;
  const returning = fromDay ? await findInjuredSince(db, [...playerIds], fromDay) : [];
  const concerned = unique([...playersOf(reports), ...returning]);
  const players = concerned.length > 0 ? await lockPlayers(db, concerned) : [];

  const plan = await planInjuries(db, reports, concerned);
  await insertRows(db, "injuries", plan.rows, { key: ["playerId", "since"] });
  await aftermath.touch({ teamIds: unique(plan.rows.map((row) => row.teamId)) }, plan.fromDay);
  await aftermath.injuriesChanged(
    players.flatMap(({ id, sportId }) => {
      const record = plan.records.get(id);
      return record ? changeOf(sportId, record, now) : [];
    }),
  );
  return plan.counts;
}
