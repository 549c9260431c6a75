import { sportModels } from "@brierly/models/registry";
import { stateOf, type ReplayedMatch, type ReplayState } from "@brierly/models/replay";
import type { Match } from "@brierly/shared/records/match";
import { countsInBackTest } from "@brierly/shared/rules/back-testing";
import { dayNumber } from "@brierly/shared/rules/days";
import { settledOutcome } from "@brierly/shared/rules/results";

import type { Database } from "../../database/schema";
import { replaceBacktests, type Backtest } from "../../repositories/backtests";
import { toProbabilityColumns } from "../../repositories/probability-columns";
import { findStandingForecasts, type StandingForecast } from "../../repositories/revisions";
import {
  recordKeyOf,
  replaceScoredForecasts,
  type NewScoredForecast,
} from "../../repositories/scored-forecasts";

/** Call it straight after the match's step, while the state holds the ratings that it left. */
export function toBacktest({ match, forecasts, elo }: ReplayedMatch, state: ReplayState): Backtest {
  if (!forecasts.ml || !elo) throw new Error("A pool's replay needs the ml and Elo models.");
  const { strength } = sportModels(state.sportId).ml;
  const home = strength(stateOf(state, "ml"), match.home.id, dayNumber(match.date));
  const away = strength(stateOf(state, "ml"), match.away.id, dayNumber(match.date));
  return {
    eventId: match.id,
    ...toProbabilityColumns(forecasts.ml.probabilities),
    homeElo: elo.after.home,
    homeEloChange: elo.after.home - elo.before.home,
    homeMean: home.mean,
    homeVariance: home.variance,
    awayElo: elo.after.away,
    awayEloChange: elo.after.away - elo.before.away,
    awayMean: away.mean,
    awayVariance: away.variance,
  };
}

/** A forecast that members saw is always scored, whatever the kind of match. */
function scoreMatch(
  match: Match,
  published?: StandingForecast,
  backtest?: Backtest,
): NewScoredForecast[] {
  const outcome = settledOutcome(match);
  const forecast = published ?? (countsInBackTest(match) ? backtest : undefined);
  if (!outcome || !forecast) return [];

  const { id: eventId, sportId, competitionId, date } = match;
  const { pHome, pDraw, pAway } = forecast;
  const place = { eventId, sportId, competitionId, recordKey: recordKeyOf(match), date };
  return [{ ...place, revisionId: published?.id ?? null, pHome, pDraw, pAway, outcome }];
}

/** Stores what a replay found for these matches, and clears those that no longer have a result. */
export async function recordResults(
  db: Database,
  matches: readonly Match[],
  backtests: readonly Backtest[],
): Promise<void> {
  if (matches.length === 0) return;
  const eventIds = matches.map(({ id }) => id);
  const replayed = new Map(backtests.map((backtest) => [backtest.eventId, backtest]));
  const standing = await findStandingForecasts(db, [...replayed.keys()]);
  const published = new Map(
    standing
      .filter(({ beforeStart }) => beforeStart)
      .map((revision) => [revision.eventId, revision]),
  );
  const scored = matches.flatMap((match) =>
    scoreMatch(match, published.get(match.id), replayed.get(match.id)),
  );

  await replaceBacktests(db, eventIds, backtests);
  await replaceScoredForecasts(db, eventIds, scored);
}
