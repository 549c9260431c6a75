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
  sportId: SportId;
  before: InjuryReport[];
  after: InjuryReport[];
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

function changeOf({ sportId, ...record }: MedicalRecord, now: Date): InjuryChange[] {
  const [before, after] = [currentInjury(record.before), currentInjury(record.after)];
  const latest = record.after.at(-1);
  if (!latest || before?.status === after?.status) return [];
  const { playerId, teamId, since, until } = latest;
  const kind = after ? "injured" : "cleared";
  return [
    { kind, sportId, playerId, teamId, before, after, recent: isRecent(until ?? since, now) },
  ];
}

async function settleRecords(aftermath: Aftermath, given: GivenReport[]): Promise<MedicalRecord[]> {
  const { db } = aftermath.context;
  const { playerIds, fromDay } = aftermath.appearances;
  const returning = fromDay ? await findInjuredSince(db, [...playerIds], fromDay) : [];
  const givenByPlayer = groupBy(given, ({ report }) => report.playerId);
  const concerned = unique([...givenByPlayer.keys(), ...returning]);
  if (concerned.length === 0) return [];

  const players = await lockPlayers(db, concerned);
  const stored = await findReports(db, concerned);
  const played = await findDaysPlayed(db, [...stored, ...given.map(({ report }) => report)]);
  const storedByPlayer = groupBy(stored, (report) => report.playerId);
  const playedByPlayer = groupBy(played, (appearance) => appearance.playerId);

  return players.map(({ id, sportId }) => {
    const before = storedByPlayer.get(id) ?? [];
    const news = (givenByPlayer.get(id) ?? []).filter((report) => isNews(report, before));
    const daysPlayed = (playedByPlayer.get(id) ?? []).map(({ day }) => day);
    const after = settleReports([...before, ...news.map(({ report }) => report)], daysPlayed);
    return { sportId, before, after };
  });
}

/** The first day on which the two differ about whether the player was available. */
function firstDayChanged(before: InjuryReport | undefined, after: InjuryReport): string {
  if (before?.status !== after.status) return after.since;
  return [before.until, after.until].filter((day) => day !== null).sort()[0] ?? after.since;
}

/** Stores new reports, and ends the injuries of those who are cleared or have played again. */
export async function writeInjuries(
  aftermath: Aftermath,
  reports: GivenReport[],
): Promise<ImportCounts> {
  const { db, now } = aftermath.context;
  const given = new Map(reports.map((entry) => [keyOf(entry.report), entry]));
  const records = await settleRecords(aftermath, [...given.values()]);
  const stored = new Map(
    records.flatMap(({ before }) => before).map((report) => [keyOf(report), report]),
  );
  const rows = records
    .flatMap(({ after }) => after)
    .filter((report) => !isDeepStrictEqual(stored.get(keyOf(report)), report));
  await insertRows(db, "injuries", rows, { key: ["playerId", "since"] });

  const [fromDay = null] = rows.map((row) => firstDayChanged(stored.get(keyOf(row)), row)).sort();
  await aftermath.touch({ teamIds: unique(rows.map((row) => row.teamId)) }, fromDay);
  await aftermath.injuriesChanged(records.flatMap((record) => changeOf(record, now)));

  const added = rows.filter((row) => !stored.has(keyOf(row)) && row.status !== "cleared").length;
  const changed = rows.filter((row) => stored.has(keyOf(row))).length;
  const unchanged = given.size - rows.filter((row) => given.has(keyOf(row))).length;
  return { added, changed, unchanged };
}
