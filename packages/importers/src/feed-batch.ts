import type { Side } from "@brierly/shared/outcomes";
import type { Incident } from "@brierly/shared/records/match";
import type {
  Origin,
  SourceBatch,
  SourceInjury,
  SourceMatch,
  SourceName,
  SourcePlayerRating,
  SourceSide,
} from "@brierly/shared/records/source";
import type { Feed, FeedEvent, FeedInjury, FeedPlayerRating } from "@brierly/shared/schemas/feed";
import type { FeedIncident, FeedPerson } from "@brierly/shared/schemas/feed-fields";

/** Turns a checked feed into records of `source`. A record's row is its place in its list. */
export function feedToBatch(feed: Feed, source: string): SourceBatch {
  const { events = [], injuries = [], playerRatings = [] } = feed;
  return {
    matches: events.map((event, index) => toMatch(event, source, place("events", index))),
    injuries: injuries.map((injury, index) => toInjury(injury, source, place("injuries", index))),
    playerRatings: playerRatings.map((rating, index) =>
      toPlayerRating(rating, source, place("playerRatings", index)),
    ),
  };
}

function place(list: keyof Feed, index: number): Origin {
  return { file: list, row: index + 1 };
}

export function toMatch(event: FeedEvent, source: string, origin: Origin): SourceMatch {
  return {
    origin,
    source,
    sportId: event.sportId,
    competition: {
      name: event.competition,
      sourceId: event.competitionRef,
      kind: event.competitionKind,
      tour: event.tour,
      timezone: event.timezone,
    },
    ref: event.providerRef,
    gameNumber: event.gameNumber,
    season: event.season,
    round: event.round,
    stage: event.stage,
    neutral: event.neutral,
    surface: event.surface,
    bestOf: event.bestOf,
    status: event.status,
    clock: event.clock,
    reportedAt: event.updatedAt && new Date(event.updatedAt).toISOString(),
    ending: event.ending,
    winner: event.winner,
    incidents: event.incidents?.map(toIncident),
    home: toSide(event, "home"),
    away: toSide(event, "away"),
    ...toStart(event.startsAt),
  };
}

function toStart(text: string): Pick<SourceMatch, "date" | "time" | "startsAt"> {
  const [date, time] = text.split("T");
  if (time === undefined) return { date };
  const hasOffset = /[Z+-]/.test(time);
  return hasOffset ? { startsAt: new Date(text).toISOString() } : { date, time: time.slice(0, 5) };
}

function toSide(event: FeedEvent, side: Side): SourceSide {
  const starter = event[`${side}Starter`];
  return {
    name: event[`${side}Name`],
    sourceId: event[`${side}Ref`],
    score: toScore(event, side),
    regulationScore: event[`${side}RegulationScore`],
    periodScores: event[`${side}PeriodScores`],
    stats: event[`${side}Stats`],
    players: event[`${side}Players`]?.map((line) => ({ player: toName(line), stats: line.stats })),
    starter: starter === undefined ? undefined : toName(starter),
    rank: event[`${side}Rank`],
    rankPoints: event[`${side}RankPoints`],
    age: event[`${side}Age`],
    entry: event[`${side}Entry`],
  };
}

function toScore(event: FeedEvent, side: Side): number | null {
  // Many providers send 0-0 for a match that has not been played.
  if (event.status !== "live" && event.status !== "finished") return null;
  const score = side === "home" ? event.scoreHome : event.scoreAway;
  return score ?? (event.ending === "walkover" ? 0 : null);
}

function toName(person: FeedPerson): SourceName {
  if (typeof person === "string") return { name: person };
  return { name: person.name, sourceId: person.ref, position: person.position };
}

function toIncident({ player, assist, ...incident }: FeedIncident): Incident<SourceName> {
  return {
    ...incident,
    player: player === undefined ? undefined : toName(player),
    assist: assist === undefined ? undefined : toName(assist),
  };
}

export function toInjury(injury: FeedInjury, source: string, origin: Origin): SourceInjury {
  const { sportId, status, reason, date, teamName } = injury;
  const player = { name: injury.playerName, sourceId: injury.playerRef, position: injury.position };
  const team = teamName === undefined ? undefined : { name: teamName, sourceId: injury.teamRef };
  return { origin, source, sportId, player, team, status, reason, date };
}

export function toPlayerRating(
  { playerName, playerRef, ...rating }: FeedPlayerRating,
  source: string,
  origin: Origin,
): SourcePlayerRating {
  return { origin, source, player: { name: playerName, sourceId: playerRef }, ...rating };
}
