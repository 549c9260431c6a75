import { compareSteps, stepKeyOf, type PlayedMatch } from "@brierly/models/steps";
import { compareText, unique } from "@brierly/shared/collections";
import { otherSide, type Outcome, type Side } from "@brierly/shared/outcomes";
import type { Match, MatchSide } from "@brierly/shared/records/match";
import { outcomeOfScore } from "@brierly/shared/rules/results";
import { hasDraws } from "@brierly/shared/sports";

/** A match as one of its sides saw it. */
export interface Appearance {
  match: Match;
  side: Side;
  own: MatchSide;
  opponent: MatchSide;
}

export type Verdict = "W" | "D" | "L";

export const FORM_MATCHES = 5;

export function bySide<Value>(valueOf: (side: Side) => Value): Record<Side, Value> {
  return { home: valueOf("home"), away: valueOf("away") };
}

export function takesPart(sideId: string, { home, away }: Match): boolean {
  return home.id === sideId || away.id === sideId;
}

export function sideIdsOf(matches: readonly Match[]): string[] {
  return unique(matches.flatMap(({ home, away }) => [home.id, away.id]));
}

export function appearanceIn(match: Match, side: Side): Appearance {
  return { match, side, own: match[side], opponent: match[otherSide(side)] };
}

export function newestFirst<Played extends Match>(matches: readonly Played[]): Played[] {
  return matches.toSorted(
    (first, second) =>
      compareSteps(stepKeyOf(second), stepKeyOf(first)) || compareText(second.id, first.id),
  );
}

/** Those of the matches that a team or player took part in, newest first. */
export function appearancesOf(sideId: string, matches: readonly PlayedMatch[]): Appearance[] {
  const own = matches.filter((match) => takesPart(sideId, match));
  return newestFirst(own).map((match) =>
    appearanceIn(match, match.home.id === sideId ? "home" : "away"),
  );
}

/** Who won in the end, as record books have it: extra time counts, and a shootout after a draw does not. */
export function resultOf({ sportId, ending, winner, home, away }: Match): Outcome {
  const onScore = outcomeOfScore(home.score ?? 0, away.score ?? 0);
  return ending === "shootout" && hasDraws(sportId) ? onScore : (winner ?? onScore);
}

export function verdictOf({ match, side }: Appearance): Verdict {
  const result = resultOf(match);
  if (result === "draw") return "D";
  return result === side ? "W" : "L";
}

export function countVerdicts(appearances: readonly Appearance[]): Record<Verdict, number> {
  const counts = { W: 0, D: 0, L: 0 };
  for (const appearance of appearances) counts[verdictOf(appearance)] += 1;
  return counts;
}

/** Won–drawn–lost in a sport with draws; elsewhere won–lost, with any ties last. */
export function describeRecord(appearances: readonly Appearance[]): string | undefined {
  const [latest] = appearances;
  if (!latest) return undefined;
  const { W: won, D: drawn, L: lost } = countVerdicts(appearances);
  if (hasDraws(latest.match.sportId)) return `${won}–${drawn}–${lost}`;
  return drawn > 0 ? `${won}–${lost}–${drawn}` : `${won}–${lost}`;
}

/** The last five verdicts, oldest first, from appearances that are newest first. */
export function formOf(appearances: readonly Appearance[]): string {
  return appearances.slice(0, FORM_MATCHES).map(verdictOf).reverse().join("");
}
