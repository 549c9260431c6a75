import { setImmediate } from "node:timers/promises";

import { sideIdsOf } from "@brierly/analysis/appearances";
import { toInjuries, type InjuryReport } from "@brierly/importers/resolution/injuries";
import { withAbsences } from "@brierly/models/absences";
import { replay, startReplay, type ReplayState } from "@brierly/models/replay";
import type { Match } from "@brierly/shared/records/match";
import { shiftDay } from "@brierly/shared/rules/days";

import type { Database } from "../../database/schema";
import { loadInjuryReportsSince } from "../../repositories/analysis-facts";
import { refreshStatistics, type Backtest } from "../../repositories/backtests";
import {
  findHistoryChanges,
  findLatestCheckpoint,
  insertCheckpoint,
  insertHistoryChanges,
  keepOnlyCheckpoints,
  listCheckpointDays,
} from "../../repositories/checkpoints";
import type { Pool } from "../../repositories/past-results";
import { loadPoolMatches } from "../../repositories/pool-history";
import { FIRST_DAY } from "../writer/aftermath";
import { checkpointDays, pauseDays } from "./checkpoint-days";
import { whileInPool } from "./pool-transaction";
import { recordResults, toBacktest } from "./record-results";

interface Run {
  pool: Pool;
  state: ReplayState;
  /** What is stored for earlier days still holds. Undefined when all of it does. */
  changedFrom: string | undefined;
  checkpointDays: readonly string[];
  resultsStored: number;
}

export interface ReplayedPool {
  state: ReplayState;
  /** The earliest day whose results a writer changed, if any. */
  rewrittenFrom: string | undefined;
  /** The changes that the state includes, to be deleted once their analyses are published. */
  changeIds: number[];
}

const LARGE_REPLAY_RESULTS = 10_000;

/** An injury that ended because the player played was not known to be over before that match. */
function asKnownBeforehand(reports: readonly InjuryReport[]): InjuryReport[] {
  const reported = new Set(reports.map(({ playerId, since }) => playerId + since));
  return reports.map((report) => {
    const { playerId, until } = report;
    return until && !reported.has(playerId + until)
      ? { ...report, until: shiftDay(until, 1) }
      : report;
  });
}

async function loadStretch(
  db: Database,
  poolId: string,
  from: string,
  pause?: string,
): Promise<Match[]> {
  const matches = await loadPoolMatches(db, poolId, { from, until: pause && shiftDay(pause, -1) });
  const reports = await loadInjuryReportsSince(db, sideIdsOf(matches), from);
  return withAbsences(matches, toInjuries(asKnownBeforehand(reports)));
}

/** Learns the days from `from` up to the pause, or to the end, and stores what has changed. */
async function replayStretch(db: Database, run: Run, from: string, pause?: string): Promise<void> {
  const { pool, state, changedFrom } = run;
  const hasChanged = ({ date }: { date: string }): boolean =>
    changedFrom !== undefined && date >= changedFrom;
  const matches = await loadStretch(db, pool.id, from, pause);

  const backtests: Backtest[] = [];
  for (const step of replay(state, matches)) {
    if (hasChanged(step)) {
      for (const match of step.matches) backtests.push(toBacktest(match, state));
    }
    // Lets this worker's other jobs, such as alerts, run during a long replay.
    await setImmediate();
  }

  run.resultsStored += backtests.length;

  // A pool bears the id of one of its competitions.
  await whileInPool(db, pool, pool.id, async (transaction) => {
    await recordResults(transaction, matches.filter(hasChanged), backtests);
    if (pause && run.checkpointDays.includes(pause)) {
      await insertCheckpoint(transaction, pool, { resumeDay: pause, state });
    }
  });
}

/** Brings a pool's back-tests, ratings and scored forecasts up to date. */
export async function replayPool(db: Database, pool: Pool): Promise<ReplayedPool> {
  const storedDays = await listCheckpointDays(db, pool);
  let changes = await findHistoryChanges(db, pool.id);
  const rewrittenFrom = changes[0]?.fromDay;
  // Without a checkpoint, nothing shows that the stored rows came from these models.
  if (storedDays.length === 0) {
    await insertHistoryChanges(db, [{ poolId: pool.id, fromDay: FIRST_DAY }]);
    changes = await findHistoryChanges(db, pool.id);
  }

  const changedFrom = changes[0]?.fromDay;
  const soundDays = storedDays.filter((day) => changedFrom === undefined || day <= changedFrom);
  await keepOnlyCheckpoints(db, pool.id, soundDays);

  const checkpoint = await findLatestCheckpoint(db, pool);
  const state = checkpoint?.state ?? startReplay(pool.sportId);
  const run: Run = {
    pool,
    state,
    changedFrom,
    checkpointDays: checkpointDays(pool),
    resultsStored: 0,
  };
  let from = checkpoint?.resumeDay ?? FIRST_DAY;
  for (const pause of pauseDays(pool, from)) {
    await replayStretch(db, run, from, pause);
    from = pause;
  }
  await replayStretch(db, run, from);

  await keepOnlyCheckpoints(db, pool.id, run.checkpointDays);
  if (run.resultsStored >= LARGE_REPLAY_RESULTS) await refreshStatistics(db);
  return { state, rewrittenFrom, changeIds: changes.map(({ id }) => id) };
}

/** The models' present state, with nothing written. Undefined while the pool has no checkpoint. */
export async function restoreState(db: Database, pool: Pool): Promise<ReplayState | undefined> {
  const checkpoint = await findLatestCheckpoint(db, pool);
  if (!checkpoint) return undefined;
  const steps = replay(checkpoint.state, await loadStretch(db, pool.id, checkpoint.resumeDay));
  while (!steps.next().done) await setImmediate();
  return checkpoint.state;
}
