import { sum } from "@brierly/shared/numbers";
import type { DuelBlock, GridBlock } from "@brierly/shared/schemas/blocks";

import type { Study } from "../evidence";
import { phrase } from "../wording";
import { duelBlock, duelRow, rounded } from "./duel";

const goalHeadings = ["0", "1", "2", "3", "4+"];

export function dixonColes({ forecasts }: Study): DuelBlock | undefined {
  if (!forecasts.dixon_coles) return undefined;
  const { projectedGoals, attack, defence, rho } = forecasts.dixon_coles;
  const format = "precise";

  return duelBlock({
    headline: duelRow(
      { key: "projectedGoals", format, better: "higher" },
      (side) => projectedGoals[side],
    ),
    rows: [
      duelRow({ key: "attackStrength", format, better: "higher" }, (side) => attack[side]),
      duelRow({ key: "defenceStrength", format, better: "lower" }, (side) => defence[side]),
    ],
    footnote: phrase("lowScoreCorrection", { rho: rounded(rho, format) }),
  });
}

function headingOf(goals: number): number {
  return Math.min(goals, goalHeadings.length - 1);
}

export function likelyScores({ forecasts }: Study): GridBlock | undefined {
  if (!forecasts.dixon_coles) return undefined;
  const scores = forecasts.dixon_coles.grid.flatMap((chances, home) =>
    Array.from(chances, (chance, away) => ({ home, away, chance })),
  );
  const likeliest = scores.reduce((best, score) => (score.chance > best.chance ? score : best));

  function cellAt(row: number, column: number): number {
    const within = scores.filter(
      ({ home, away }) => headingOf(away) === row && headingOf(home) === column,
    );
    return rounded(sum(within.map(({ chance }) => chance)), "percent");
  }

  return {
    kind: "grid",
    layout: "scores",
    caption: phrase("percentChance"),
    rows: goalHeadings,
    columns: goalHeadings,
    cells: goalHeadings.map((_away, row) =>
      goalHeadings.map((_home, column) => cellAt(row, column)),
    ),
    footnote: phrase("mostLikelyScore", {
      score: `${likeliest.home}–${likeliest.away}`,
      percent: rounded(100 * likeliest.chance, "decimal"),
    }),
  };
}
