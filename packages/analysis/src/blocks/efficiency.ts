import { efficiencyOf, trueShooting, type Efficiency } from "@brierly/models/basketball/efficiency";
import type { DuelBlock, DuelRow } from "@brierly/shared/schemas/blocks";

import { bySide } from "../appearances";
import type { Study } from "../evidence";
import { describeSpan } from "../sample";
import { phrase } from "../wording";
import { duelBlock, duelRow, type RowStyle } from "./duel";
import { measureRow, type Measure } from "./measures";

export const trueShootingShare: Measure = {
  key: "trueShooting",
  format: "percent",
  better: "higher",
  over: (appearances) =>
    trueShooting(appearances.map(({ own }) => ({ ...own.stats, points: own.score ?? undefined }))),
};

export function efficiency({ fixture, sample }: Study): DuelBlock | undefined {
  const figures = bySide((side) => {
    const games = sample.appearances[side].map(({ match }) => match);
    return efficiencyOf(fixture[side].id, games);
  });

  function row(style: RowStyle & { key: keyof Efficiency }): DuelRow | undefined {
    return duelRow(style, (side) => figures[side]?.[style.key]);
  }

  const headline = row({ key: "netRating", format: "signed", better: "higher" });
  return duelBlock({
    caption: describeSpan(sample),
    headline,
    rows: [
      row({ key: "offensiveRating", format: "decimal", better: "higher" }),
      row({ key: "defensiveRating", format: "decimal", better: "lower" }),
      row({ key: "pace", format: "decimal", better: "neither" }),
      measureRow(trueShootingShare, sample.appearances),
    ],
    footnote: headline && phrase("ratingsPerHundred"),
  });
}
