import type { Outcome, Side } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import { dayNumber } from "@brierly/shared/rules/days";
import { settledOutcome } from "@brierly/shared/rules/results";

import { examplesOf } from "../ml/examples";
import { stackedProbabilities, startStacker, teachStacker, type StackerState } from "../ml/stacker";
import type { Forecast, Model } from "../model";
import { openProbabilities } from "../probabilities";
import type { PlayedMatch } from "../steps";
import { drawFeatures, drawModel } from "./draw-model";

export const START_RATING = 1500;

export interface EloSettings {
  /** The most that one match can move a side that has `played` earlier matches. */
  k(match: PlayedMatch, played: number): number;
  /** In rating points; not given at a neutral venue. */
  homeAdvantage: number;
  /** After a break of over `days`, a rating keeps this share of its distance from the start. */
  offSeason?: { days: number; keep: number };
  /** How often equal sides draw, until history says more. Absent in a sport without draws. */
  drawRate?: number;
}

interface RatedSide {
  rating: number;
  played: number;
  lastDay: number;
}

export interface EloState {
  sides: Map<string, RatedSide>;
  drawModel: StackerState | null;
}

interface Pairing {
  ratings: Record<Side, number>;
  homeAdvantage: number;
  /** The home side's expected score, with a win as 1 and a draw as ½. */
  expectedScore: number;
}

export interface EloForecast extends Forecast, Pairing {}

export type EloModel = Model<EloState, EloForecast>;

const homeScores: Record<Outcome, number> = { home: 1, draw: 0.5, away: 0 };

export function expectedScore(rating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - rating) / 400));
}

export function createElo(settings: EloSettings): EloModel {
  const draws = settings.drawRate === undefined ? null : drawModel(settings.drawRate);

  function ratingOn(state: EloState, sideId: string, day: number): number {
    const side = state.sides.get(sideId);
    if (!side) return START_RATING;
    const { offSeason } = settings;
    if (!offSeason || day - side.lastDay <= offSeason.days) return side.rating;
    return START_RATING + offSeason.keep * (side.rating - START_RATING);
  }

  function pair(state: EloState, match: Match, day: number): Pairing {
    const home = ratingOn(state, match.home.id, day);
    const away = ratingOn(state, match.away.id, day);
    const homeAdvantage = match.neutral ? 0 : settings.homeAdvantage;
    return {
      ratings: { home, away },
      homeAdvantage,
      expectedScore: expectedScore(home + homeAdvantage, away),
    };
  }

  function learnMatch(state: EloState, match: PlayedMatch, day: number): void {
    if (match.ending === "retired") return;
    const pairing = pair(state, match, day);
    const surprise = homeScores[settledOutcome(match) ?? "draw"] - pairing.expectedScore;

    function move(side: Side, direction: number): void {
      const played = state.sides.get(match[side].id)?.played ?? 0;
      const rating = pairing.ratings[side] + direction * settings.k(match, played) * surprise;
      state.sides.set(match[side].id, { rating, played: played + 1, lastDay: day });
    }
    move("home", 1);
    move("away", -1);
  }

  return {
    start: () => ({ sides: new Map(), drawModel: draws && startStacker(draws) }),

    learn(state, step) {
      if (draws && state.drawModel) {
        const examples = examplesOf(step, (match) =>
          drawFeatures(pair(state, match, step.day).expectedScore),
        );
        teachStacker(draws, state.drawModel, step.date, examples);
      }
      for (const match of step.matches) learnMatch(state, match, step.day);
    },

    forecast(state, fixture) {
      const pairing = pair(state, fixture, dayNumber(fixture.date));
      const expected = pairing.expectedScore;
      const probabilities =
        draws && state.drawModel
          ? stackedProbabilities(draws, state.drawModel, drawFeatures(expected))
          : openProbabilities({ home: expected, draw: 0, away: 1 - expected }, false);
      return { ...pairing, probabilities };
    },
  };
}
