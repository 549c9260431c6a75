import {
  accuracyRoutes,
  type Accuracy,
  type ForecastsQuery,
} from "@brierly/shared/routes/accuracy";
import { accuracyPeriod } from "@brierly/shared/rules/accuracy";
import { dayInZone, dayNumber } from "@brierly/shared/rules/days";
import type { AccuracyFigures, PastForecast } from "@brierly/shared/schemas/accuracy";
import type { SportId } from "@brierly/shared/sports";

import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeState } from "./fake-state";
import { sampleAnalysis } from "./sample-analysis";
import { fixedId } from "./sample-events";

/** Oldest first, with a gap and two hollow months. */
const monthlyFigures = [
  { hits: 83, predictions: 160, calibrationGap: 0.041 },
  { hits: 92, predictions: 171, calibrationGap: 0.033 },
  { hits: 96, predictions: 184, calibrationGap: 0.038 },
  { hits: 83, predictions: 150, calibrationGap: 0.027 },
  { hits: 9, predictions: 14, calibrationGap: 0.096 },
  null,
  { hits: 73, predictions: 148, calibrationGap: 0.052 },
  { hits: 91, predictions: 172, calibrationGap: 0.036 },
  { hits: 96, predictions: 175, calibrationGap: 0.031 },
  { hits: 101, predictions: 178, calibrationGap: 0.024 },
  { hits: 112, predictions: 199, calibrationGap: 0.029 },
  { hits: 11, predictions: 18, calibrationGap: 0.083 },
];

const yearFigures: AccuracyFigures = {
  backTested: false,
  predictions: 1569,
  hits: 847,
  brierScore: 0.572,
  baseRateBrierScore: 0.65,
  skill: 0.12,
  calibrationGap: 0.016,
};

const calibration = [0.11, 0.19, 0.32, 0.41, 0.48, 0.58, 0.71, 0.76].map((happened, index) => ({
  said: (index + 1) / 10,
  happened,
  count: 212,
}));

function sampleAccuracy(sport: SportId | undefined): Accuracy {
  const period = accuracyPeriod(dayInZone(new Date(), "UTC"));
  if (sport && sport !== "football") return { period, months: [], totals: [] };
  const months = period.flatMap((month, index) => {
    const figures = monthlyFigures[index];
    return figures ? [{ ...yearFigures, ...figures, month, sportId: sport ?? null }] : [];
  });
  return { period, months, totals: [{ ...yearFigures, calibration }] };
}

/** One day's fixtures, as if played on the first of each month. */
function sampleForecasts({ events }: FakeState, query: ForecastsQuery): PastForecast[] {
  const fixtures = events.filter(({ date }) => date === events[0]?.date);
  const days = sampleAccuracy(query.sport)
    .months.filter(({ month }) => !query.month || month === query.month)
    .map(({ month }) => `${month}-01`);

  return days.reverse().flatMap((date) =>
    fixtures.map((event, index): PastForecast => {
      const isDraw = index % 2 === 1;
      return {
        id: fixedId(dayNumber(date), index),
        event: { ...event, date, status: "finished", scoreHome: isDraw ? 1 : 2, scoreAway: 1 },
        backTested: false,
        publishedAt: `${date}T09:00:00.000Z`,
        probabilities: sampleAnalysis(event).probabilities,
        result: isDraw ? "draw" : "home",
      };
    }),
  );
}

function sampleCsv(forecasts: readonly PastForecast[]): string {
  const lines = forecasts.map(({ event, probabilities, result }) =>
    [event.date, event.homeName, event.awayName, ...probabilities.map(({ p }) => p), result].join(),
  );
  return ["date,home,away,p_home,p_draw,p_away,result", ...lines].join("\n");
}

export function fakeAccuracy(state: FakeState): FakeEndpoint[] {
  return [
    fake(accuracyRoutes.read, ({ query }) => sampleAccuracy(query.sport)),
    fake(accuracyRoutes.forecasts, ({ query }) => ({
      forecasts: sampleForecasts(state, query),
      nextCursor: null,
    })),
    fake(accuracyRoutes.csv, ({ query }) => sampleCsv(sampleForecasts(state, query))),
  ];
}
