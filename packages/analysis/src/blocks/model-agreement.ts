import { SHOWN_MODEL } from "@brierly/models/registry";
import { unique } from "@brierly/shared/collections";
import { modelNames } from "@brierly/shared/model-names";
import type { Outcome, Probabilities } from "@brierly/shared/outcomes";
import { likeliestOutcome, wholePercentages } from "@brierly/shared/rules/percentages";
import type { GridBlock, Phrase } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";

import type { Study } from "../evidence";
import { lookUp } from "../names";
import { phrase } from "../wording";

const shownFirst = unique([SHOWN_MODEL, ...modelNames] as const);

function countAgreeing(opinions: readonly Probabilities[], favourite: Outcome): number {
  return opinions.filter((opinion) => likeliestOutcome(opinion) === favourite).length;
}

function summarise(study: Study, opinions: readonly Probabilities[], favourite: Outcome): Phrase {
  const percentages = opinions.map((opinion) => wholePercentages(opinion)[favourite]);
  const range = { lowest: Math.min(...percentages), highest: Math.max(...percentages) };
  if (favourite === "draw") return phrase("modelsOnDraw", range);

  const { name } = lookUp(study.names, study.fixture[favourite].id);
  const allAgree = countAgreeing(opinions, favourite) === opinions.length;
  return phrase(allAgree ? "allFavourSide" : "modelsDifferOnSide", { name, ...range });
}

export function modelAgreement(study: Study): GridBlock {
  const { fixture, forecasts } = study;
  const { outcomes } = sports[fixture.sportId];
  const models = shownFirst.filter((name) => forecasts[name]);
  const opinions = models.flatMap((name) => forecasts[name]?.probabilities ?? []);
  const favourite = likeliestOutcome(forecasts[SHOWN_MODEL].probabilities);

  return {
    kind: "grid",
    layout: "shares",
    caption: phrase("modelsAgreeing", {
      agreeing: countAgreeing(opinions, favourite),
      models: models.length,
    }),
    rows: models,
    columns: [...outcomes],
    cells: opinions
      .map(wholePercentages)
      .map((percentages) => outcomes.map((outcome) => percentages[outcome] / 100)),
    footnote: summarise(study, opinions, favourite),
  };
}
