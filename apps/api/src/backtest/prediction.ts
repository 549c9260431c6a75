import type { GoalForecast } from "@brierly/models/football/dixon-coles/goal-model";
import { modelsOf, SHOWN_MODEL, type Forecasts } from "@brierly/models/registry";
import { explainFixture, forecastFixture, replay, startReplay } from "@brierly/models/replay";
import { compareSteps, isPlayed, stepKeyOf } from "@brierly/models/steps";
import { unique } from "@brierly/shared/collections";
import type { FactorKey, ModelName } from "@brierly/shared/model-names";
import type { Outcome } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import { wholePercentages } from "@brierly/shared/rules/percentages";
import type { Why } from "@brierly/shared/schemas/analysis";
import { sports } from "@brierly/shared/sports";
import { capitalise } from "@brierly/shared/text";

import type { ReportProgress } from "../commands/progress";
import type { SportHistory } from "./sport-history";
import { formatMatches, modelTitle, plainTable } from "./wording";

export interface Prediction {
  fixture: Match;
  names: Record<Outcome, string>;
  learntMatches: number;
  forecasts: Forecasts;
  why: Why;
}

/** Forecasts one fixture from the results before it. */
export function predict(
  history: SportHistory,
  fixture: Match,
  reportProgress: ReportProgress,
): Prediction {
  const earlier = history.matches
    .filter(isPlayed)
    .filter((match) => compareSteps(stepKeyOf(match), stepKeyOf(fixture)) < 0);
  const state = startReplay(history.sportId);
  let learntMatches = 0;
  for (const step of replay(state, earlier, { forecastWith: [] })) {
    learntMatches += step.matches.length;
    reportProgress(learntMatches, earlier.length);
  }

  const nameOf = (id: string): string => history.names.get(id) ?? id;
  return {
    fixture,
    names: { home: nameOf(fixture.home.id), draw: "Draw", away: nameOf(fixture.away.id) },
    learntMatches,
    forecasts: forecastFixture(state, fixture),
    why: explainFixture(state, fixture),
  };
}

function heading({ fixture, names, learntMatches }: Prediction): string {
  const { name, playedBy } = sports[fixture.sportId];
  const setting = [
    name,
    fixture.date,
    playedBy === "teams" && fixture.neutral && "neutral venue",
    fixture.surface,
    fixture.bestOf && `best of ${fixture.bestOf}`,
    `learnt from ${formatMatches(learntMatches)}`,
  ];
  return `${names.home} v ${names.away}\n${setting.filter(Boolean).join(", ")}`;
}

function chances({ fixture, names, forecasts }: Prediction, models: readonly ModelName[]): string {
  const { outcomes } = sports[fixture.sportId];
  const rows = models.flatMap((model) => {
    const forecast = forecasts[model];
    if (!forecast) return [];
    const shown = wholePercentages(forecast.probabilities);
    return [[modelTitle(model), ...outcomes.map((outcome) => `${shown[outcome]}%`)]];
  });
  return plainTable({ headings: ["Model", ...outcomes.map((outcome) => names[outcome])], rows });
}

function factorTitle(key: FactorKey): string {
  return capitalise(key.replaceAll(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`));
}

function reasons({ names, why }: Prediction): string {
  const factors = why.factors.map(({ key, points }) => [
    factorTitle(key),
    points.toLocaleString("en-GB", { signDisplay: "always" }),
  ]);
  return plainTable({
    headings: [`Why the app shows ${names[why.label]} at ${why.total}%`, "Points"],
    rows: [["Between equal sides", String(why.baseline)], ...factors],
  });
}

function projectedGoals({ projectedGoals: { home, away } }: GoalForecast): string {
  return `Projected goals: ${home.toFixed(2)} v ${away.toFixed(2)}`;
}

/** Every model of the sport, with the one that the app shows first, unless `only` names one. */
export function plainPrediction(prediction: Prediction, only: ModelName | undefined): string {
  const { fixture, forecasts } = prediction;
  const models = only ? [only] : unique<ModelName>([SHOWN_MODEL, ...modelsOf(fixture.sportId)]);
  const goalModel = models.findLast((model) => model === "poisson" || model === "dixon_coles");
  const goals = goalModel && forecasts[goalModel];

  const parts = [heading(prediction), chances(prediction, models)];
  if (goals) parts.push(projectedGoals(goals));
  if (models.includes(SHOWN_MODEL)) parts.push(reasons(prediction));
  return parts.join("\n\n");
}
