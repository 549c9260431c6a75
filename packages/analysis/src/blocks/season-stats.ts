import { sum } from "@brierly/shared/numbers";
import type { Side } from "@brierly/shared/outcomes";
import type { MatchSide } from "@brierly/shared/records/match";
import type { DuelBlock, DuelRow } from "@brierly/shared/schemas/blocks";
import { sports, type SportId } from "@brierly/shared/sports";

import { describeRecord, verdictOf, type Appearance } from "../appearances";
import type { Evidence, Study } from "../evidence";
import { describeAverages } from "../sample";
import type { TableRow } from "../table";
import type { LabelKey } from "../wording";
import { duelBlock, duelRow } from "./duel";
import { measureRow, perMatch, share, type Measure, type Reading } from "./measures";

const scored: Reading = ({ own }) => own.score ?? NaN;
const conceded: Reading = ({ opponent }) => opponent.score ?? NaN;

function gamesOf({ periodScores }: MatchSide): number {
  return periodScores ? sum(periodScores) : NaN;
}

function scoring(unit: "goals" | "points" | "runs"): Measure[] {
  return [
    perMatch(`${unit}Scored`, "higher", scored),
    perMatch(`${unit}Conceded`, "lower", conceded),
  ];
}

/** A sport that is not listed scores in points. */
const measuresBySport: Partial<Record<SportId, Measure[]>> = {
  football: [
    ...scoring("goals"),
    share("cleanSheets", ({ opponent }) => Number(opponent.score === 0)),
  ],
  "ice-hockey": scoring("goals"),
  handball: scoring("goals"),
  baseball: scoring("runs"),
  tennis: [
    share("setsWon", scored, (appearance) => scored(appearance) + conceded(appearance)),
    share(
      "gamesWon",
      ({ own }) => gamesOf(own),
      ({ own, opponent }) => gamesOf(own) + gamesOf(opponent),
    ),
  ],
};

export function scoringMeasures(sportId: SportId): Measure[] {
  return measuresBySport[sportId] ?? scoring("points");
}

export function winRate(key: LabelKey): Measure {
  return share(key, (appearance) => Number(verdictOf(appearance) === "W"));
}

/** The share of matches won, with the record behind it. */
export function winRateRow(
  key: LabelKey,
  appearances: Record<Side, readonly Appearance[]>,
): DuelRow | undefined {
  const measure = winRate(key);
  return duelRow(
    measure,
    (side) => measure.over(appearances[side]),
    (side) => describeRecord(appearances[side]),
  );
}

export function tableRowOf({ table, fixture }: Evidence, side: Side): TableRow | undefined {
  return table.find(({ teamId }) => teamId === fixture[side].id);
}

export function seasonStats(study: Study): DuelBlock | undefined {
  const { fixture, sample } = study;
  const measures = scoringMeasures(fixture.sportId);
  const position = duelRow(
    { key: "tablePosition", format: "ordinal", better: "lower" },
    (side) => tableRowOf(study, side)?.position,
  );
  const points = duelRow(
    { key: "tablePoints", format: "integer", better: "higher" },
    (side) => sports[fixture.sportId].tablePoints && tableRowOf(study, side)?.points,
  );

  return duelBlock({
    caption: describeAverages(sample),
    rows: [
      winRateRow("winRate", sample.appearances),
      ...measures.map((measure) => measureRow(measure, sample.appearances)),
      position,
      points,
    ],
  });
}
