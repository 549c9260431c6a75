import { sum } from "@brierly/shared/numbers";
import type { DuelBlock } from "@brierly/shared/schemas/blocks";

import { bySide, FORM_MATCHES } from "../appearances";
import { RECENT_MATCHES, type EloPoint, type Study } from "../evidence";
import { phrase } from "../wording";
import { duelBlock, duelRow, rounded } from "./duel";

function recentChange(history: readonly EloPoint[]): number | null {
  if (history.length === 0) return null;
  // The matches of one step, such as a double-header, each carry that whole step's change.
  const steps = new Map(
    history.slice(0, FORM_MATCHES).map((point) => [`${point.date} ${point.elo}`, point.eloChange]),
  );
  return sum([...steps.values()]);
}

export function elo({ forecasts, eloHistory }: Study): DuelBlock | undefined {
  const ratings = bySide((side) => Math.round(forecasts.elo.ratings[side]));
  const homeAdvantage = Math.round(forecasts.elo.homeAdvantage);
  const homeExpects = rounded(forecasts.elo.expectedScore, "precise");
  const expected = { home: homeExpects, away: 1 - homeExpects };
  const series = bySide((side) =>
    eloHistory[side]
      .slice(0, RECENT_MATCHES)
      .map((point) => ({ date: point.date, value: Math.round(point.elo) }))
      .reverse(),
  );
  const hasTrend = series.home.length > 1 || series.away.length > 1;

  return duelBlock({
    caption: phrase("ratingGap", { points: Math.abs(ratings.home - ratings.away) }),
    headline: duelRow(
      { key: "eloRating", format: "integer", better: "higher" },
      (side) => ratings[side],
    ),
    rows: [
      duelRow({ key: "eloChange", format: "signedInteger", better: "higher" }, (side) =>
        recentChange(eloHistory[side]),
      ),
      duelRow(
        { key: "expectedScore", format: "precise", better: "higher" },
        (side) => expected[side],
      ),
    ],
    trend: hasTrend ? { shape: "line", ...series } : undefined,
    footnote: homeAdvantage > 0 ? phrase("homeAdvantage", { points: homeAdvantage }) : undefined,
  });
}
