import { sides, type Side } from "@brierly/shared/outcomes";
import { shiftDay } from "@brierly/shared/rules/days";
import type { Phrase } from "@brierly/shared/schemas/blocks";
import { isIndividual } from "@brierly/shared/sports";

import { appearancesOf, bySide, type Appearance } from "./appearances";
import { RECENT_MATCHES, YEAR_DAYS, type Evidence, type Sample } from "./evidence";
import { isRegularSeason } from "./table";
import { phrase } from "./wording";

type Appearances = Record<Side, Appearance[]>;

const FEWEST_SEASON_MATCHES = 5;

export function latestYear(appearances: readonly Appearance[]): Appearance[] {
  const [latest] = appearances;
  if (!latest) return [];
  const yearBefore = shiftDay(latest.match.date, -YEAR_DAYS);
  return appearances.filter(({ match }) => match.date > yearBefore);
}

export function latestOf(recent: Appearances, count: number): Appearances {
  return bySide((side) => recent[side].slice(0, count));
}

export function mostMatches({ home, away }: Appearances): number {
  return Math.max(home.length, away.length);
}

export function inRegularSeason({ fixture, season }: Evidence, side: Side): Appearance[] {
  return appearancesOf(fixture[side].id, season).filter(({ match }) => isRegularSeason(match));
}

/** The season once both sides are well into it, and until then their latest matches. */
export function chooseSample(evidence: Evidence, recent: Appearances): Sample {
  if (isIndividual(evidence.fixture.sportId)) {
    return { span: "year", appearances: bySide((side) => latestYear(recent[side])) };
  }
  const inSeason = bySide((side) => inRegularSeason(evidence, side));
  return sides.every((side) => inSeason[side].length >= FEWEST_SEASON_MATCHES)
    ? { span: "season", appearances: inSeason }
    : { span: "latest", appearances: latestOf(recent, RECENT_MATCHES) };
}

export function describeSpan({ span, appearances }: Sample): Phrase {
  if (span === "latest") return phrase("lastMatches", { matches: mostMatches(appearances) });
  return phrase(span === "season" ? "thisSeason" : "latestYear");
}

export function describeAverages({ span, appearances }: Sample): Phrase {
  if (span === "latest") return phrase("perMatchOverLast", { matches: mostMatches(appearances) });
  return phrase(span === "season" ? "perMatchThisSeason" : "latestYear");
}
