import { z } from "zod";

import { limits } from "../limits";
import { bounds } from "../records/bounds";
import {
  competitionKinds,
  endings,
  eventStatuses,
  injuryStatuses,
  stages,
  surfaces,
} from "../records/match";
import { isSameParticipant } from "../records/names";
import { isIndividual } from "../sports";
import { clockSchema } from "./event";
import {
  ageField,
  boundedList,
  incidentSchema,
  nameField,
  periodScoresField,
  personField,
  playerLinesField,
  rankField,
  rankPointsField,
  ratingField,
  refField,
  scoreField,
  startField,
  teamStatsSchema,
  withoutNullFields,
} from "./feed-fields";
import { dayField, instantField, sideField, sportField, textField, timezoneField } from "./fields";

const eventFields = z.strictObject({
  providerRef: nameField.optional().describe("The provider's id for the event, within its sport."),
  sportId: sportField,
  competition: nameField,
  competitionRef: refField.optional(),
  competitionKind: z.enum(competitionKinds).optional(),
  timezone: timezoneField.optional().describe("The competition's time zone."),
  tour: nameField.optional().describe("The tennis tour, such as ATP."),
  season: nameField.optional(),
  round: nameField.optional(),
  stage: z.enum(stages).optional(),
  gameNumber: z.int().min(1).max(bounds.gameNumber).optional(),
  neutral: z.boolean().optional(),
  surface: z.enum(surfaces).optional(),
  bestOf: z.int().min(1).max(bounds.bestOf).optional(),

  homeName: nameField,
  awayName: nameField,
  homeRef: refField.optional(),
  awayRef: refField.optional(),
  startsAt: startField,
  status: z.enum(eventStatuses),
  updatedAt: instantField.optional().describe("The feed's own time of this update."),
  clock: clockSchema.strict().optional(),

  scoreHome: scoreField.nullish().describe("Overtime included; in tennis, sets."),
  scoreAway: scoreField.nullish(),
  homeRegulationScore: scoreField.optional(),
  awayRegulationScore: scoreField.optional(),
  homePeriodScores: periodScoresField.optional(),
  awayPeriodScores: periodScoresField.optional(),
  ending: z.enum(endings).optional(),
  winner: sideField.optional().describe("Who went through when the score does not say."),
  incidents: boundedList(incidentSchema, bounds.incidents).optional(),

  homeStats: teamStatsSchema.optional(),
  awayStats: teamStatsSchema.optional(),
  homePlayers: playerLinesField.optional(),
  awayPlayers: playerLinesField.optional(),
  homeStarter: personField.optional().describe("The starting quarterback or pitcher."),
  awayStarter: personField.optional(),
  homeRank: rankField.optional(),
  awayRank: rankField.optional(),
  homeRankPoints: rankPointsField.optional(),
  awayRankPoints: rankPointsField.optional(),
  homeAge: ageField.optional(),
  awayAge: ageField.optional(),
  homeEntry: nameField.optional().describe("How a tennis player entered the draw: Q, WC, LL."),
  awayEntry: nameField.optional(),
});

export type FeedEvent = z.infer<typeof eventFields>;

const pairedFields = [
  ["scoreHome", "scoreAway"],
  ["homeRegulationScore", "awayRegulationScore"],
  ["homePeriodScores", "awayPeriodScores"],
] as const;

/** The rules that span several fields of an event. */
export function* contradictions(
  event: FeedEvent,
): Generator<[field: keyof FeedEvent, message: string]> {
  const has = (field: keyof FeedEvent): boolean => (event[field] ?? null) !== null;
  const home = { name: event.homeName, sourceId: event.homeRef };
  if (isSameParticipant(home, { name: event.awayName, sourceId: event.awayRef })) {
    yield ["awayName", `${event.homeName} cannot play itself`];
  }
  for (const [homeField, awayField] of pairedFields) {
    if (has(homeField) && !has(awayField)) yield [awayField, `is needed with ${homeField}`];
    if (has(awayField) && !has(homeField)) yield [homeField, `is needed with ${awayField}`];
  }
  const needsScore = event.status === "finished" && event.ending !== "walkover";
  if (needsScore && !has("scoreHome") && !has("scoreAway")) {
    yield ["scoreHome", "a finished event needs a score"];
  }
  if (event.status === "scheduled" && (event.scoreHome || event.scoreAway)) {
    yield ["status", "a scheduled event cannot have a score"];
  }
  if ((event.homeRegulationScore ?? 0) > (event.scoreHome ?? 0)) {
    yield ["homeRegulationScore", "must not be above scoreHome"];
  }
  if ((event.awayRegulationScore ?? 0) > (event.scoreAway ?? 0)) {
    yield ["awayRegulationScore", "must not be above scoreAway"];
  }
  const { homePeriodScores, awayPeriodScores } = event;
  if (homePeriodScores && awayPeriodScores && homePeriodScores.length !== awayPeriodScores.length) {
    yield ["awayPeriodScores", "must have as many periods as homePeriodScores"];
  }
}

const consistentEvent = eventFields
  .superRefine((event, context) => {
    for (const [field, message] of contradictions(event)) {
      context.addIssue({ code: "custom", path: [field], message });
    }
  })
  .meta({ id: "FeedEvent" });

export const feedEventSchema = z.preprocess(
  (event: FeedEvent) => withoutNullFields(event),
  consistentEvent,
);

export const feedInjurySchema = z
  .strictObject({
    sportId: sportField,
    playerName: nameField,
    playerRef: refField.optional(),
    position: nameField.optional(),
    teamName: nameField.optional().describe("Left out in tennis."),
    teamRef: refField.optional(),
    status: z.enum([...injuryStatuses, "cleared"]),
    reason: textField(bounds.reasonCharacters).optional(),
    date: dayField.optional().describe("The day of the report; today when left out."),
  })
  .refine((injury) => injury.teamName !== undefined || isIndividual(injury.sportId), {
    path: ["teamName"],
    message: "is needed in a team sport",
  })
  .meta({ id: "FeedInjury" });

export const feedPlayerRatingSchema = z
  .strictObject({
    sportId: sportField,
    playerName: nameField,
    playerRef: refField.optional(),
    season: z.int().min(bounds.firstYear).max(bounds.lastYear).describe("Its closing year."),
    minutes: z.int().min(0).max(bounds.statistic),
    offence: ratingField,
    defence: ratingField,
  })
  .meta({ id: "FeedPlayerRating" });

/** The body of `POST /ingest`. A JSON file has the same shape, with lists of any length. */
export const feedSchema = z
  .strictObject({
    events: boundedList(feedEventSchema, limits.feedEvents).optional(),
    injuries: boundedList(feedInjurySchema, limits.feedEvents).optional(),
    playerRatings: boundedList(feedPlayerRatingSchema, limits.feedEvents).optional(),
  })
  .refine((feed) => Object.keys(feed).length > 0, "needs events, injuries or playerRatings")
  .meta({ id: "Feed" });

export type FeedInjury = z.infer<typeof feedInjurySchema>;
export type FeedPlayerRating = z.infer<typeof feedPlayerRatingSchema>;
export type Feed = z.infer<typeof feedSchema>;
