import type { DuelBlock } from "@brierly/shared/schemas/blocks";

import { bySide, FORM_MATCHES } from "../appearances";
import type { Study } from "../evidence";
import { latestOf, mostMatches } from "../sample";
import { phrase } from "../wording";
import { duelBlock, rounded } from "./duel";
import { meanOf, measureRow, stat, type Measure } from "./measures";

export const xgFor: Measure = {
  key: "xgFor",
  format: "precise",
  better: "higher",
  over: meanOf(({ own }) => stat(own, "xg")),
};

const xgAgainst: Measure = {
  key: "xgAgainst",
  format: "precise",
  better: "lower",
  over: meanOf(({ opponent }) => stat(opponent, "xg")),
};

const finishing: Measure = {
  key: "finishing",
  format: "signed",
  better: "neither",
  over: meanOf(({ own }) => (own.score ?? NaN) - stat(own, "xg")),
};

export function xg({ recent }: Study): DuelBlock | undefined {
  const withXg = bySide((side) => recent[side].filter(({ own }) => own.stats?.xg !== undefined));
  const latest = latestOf(withXg, FORM_MATCHES);
  const series = bySide((side) =>
    latest[side].toReversed().map(({ match, own }) => ({
      date: match.date,
      value: rounded(stat(own, "xg"), "precise"),
    })),
  );

  return duelBlock({
    caption: phrase("lastMatches", { matches: mostMatches(latest) }),
    headline: measureRow(xgFor, latest),
    rows: [measureRow(xgAgainst, latest), measureRow(finishing, latest)],
    trend: { shape: "bars", ...series },
  });
}
