import type { MarginEloSettings } from "../margin/elo";
import type { Noise, PartSettings } from "../margin/filter";
import type { InPlaySettings } from "../margin/in-play";
import type { TeamSettings } from "../margin/teams";
import type { PlayedMatch, PlayedSide } from "../steps";

/** A filter of its own for what a starter gives up, apart from the team's result. */
export interface DuelSettings {
  /** What the opposing side gained against the starter, in the units of the margin. */
  gainedBy(opponent: PlayedSide): number;
  noise: Noise;
  teamMates: PartSettings;
  opponent: PartSettings;
  competition: PartSettings;
}

export interface StarterSettings {
  rating: PartSettings;
  /** How much of a start is remembered after each match, to guess at a starter who is not named. */
  startsKept: number;
  /** What it takes off the margin to start someone other than in the last match. */
  changeCost: number;
  /** Without it, a starter is rated as one more part of the team's margin. */
  duel?: DuelSettings;
}

/** Amounts are in the sport's own goals, points or runs. */
export interface TeamSportSettings extends TeamSettings {
  /** How far ahead the home side deserved to finish, where that is not simply the score. */
  deservedMargin?(match: PlayedMatch): number;
  /** What an edge of one `noise.deviation` adds to ln(P(home) / P(away)), until history says more. */
  edgeWeight: number;
  starter?: StarterSettings;
  /** What a side would lose were its whole squad replaced, and the least that one absence costs. */
  absenceCost: { wholeSquad: number; least: number };
  /** How often equal sides draw. Absent in a sport without draws. */
  drawRate?: number;
  /** The share of matches decided after regulation time, where losing then earns table points. */
  overtimeShare?: number;
  elo: MarginEloSettings;
  inPlay: InPlaySettings;
}
