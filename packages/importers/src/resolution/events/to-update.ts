import type { Side } from "@brierly/shared/outcomes";
import type { Incident, SideDetails } from "@brierly/shared/records/match";
import type { SourceMatch, SourceName } from "@brierly/shared/records/source";

import { instantOfLocalTime, localDayOf } from "../local-times";
import type { Identities } from "../names/identities";
import { sideOfPlayerIn } from "../people";
import { refuse } from "../refusal";
import { hasStarted, type EventDetails, type EventUpdate } from "./event-record";

type PlayerId = (player: SourceName, side: Side) => string;

/** Without its undefined fields, so that it equals itself once stored; undefined if none is left. */
function stated<Fields extends object>(fields: Fields | undefined): Partial<Fields> | undefined {
  let kept: Partial<Fields> | undefined;
  for (const key in fields) {
    if (fields[key] === undefined) continue;
    kept ??= {};
    kept[key] = fields[key];
  }
  return kept;
}

function sideDetails(match: SourceMatch, side: Side, playerId: PlayerId): SideDetails | undefined {
  const given = match[side];
  return stated({
    regulationScore: given.regulationScore,
    periodScores: given.periodScores,
    stats: stated(given.stats),
    players: given.players?.map((line) => ({
      player: playerId(line.player, side),
      stats: stated(line.stats) ?? {},
    })),
    starter: given.starter && playerId(given.starter, side),
    rank: given.rank,
    rankPoints: given.rankPoints,
    age: given.age,
    entry: given.entry,
  } satisfies Record<keyof SideDetails, unknown>);
}

function toIncident(incident: Incident<SourceName>, playerId: PlayerId): Incident {
  const { kind, side, player, assist, ...timing } = incident;
  const people = {
    player: player && playerId(player, sideOfPlayerIn(incident)),
    assist: assist && playerId(assist, side),
  };
  return { kind, side, ...stated(timing), ...stated(people) };
}

function detailsOf(match: SourceMatch, playerId: PlayerId): EventDetails {
  const details = {
    neutral: match.neutral,
    surface: match.surface,
    bestOf: match.bestOf,
    roundOrder: match.roundOrder,
    stage: match.stage,
    level: match.level,
    ending: match.ending,
    winner: match.winner,
    incidents: match.incidents?.map((incident) => toIncident(incident, playerId)),
    home: sideDetails(match, "home", playerId),
    away: sideDetails(match, "away", playerId),
  } satisfies Record<keyof EventDetails, unknown>;
  return stated(details) ?? {};
}

function startOf(match: SourceMatch, zone: string): Pick<EventUpdate, "date" | "startsAt"> {
  const { date, time, startsAt } = match;
  if (startsAt) {
    return { date: date ?? localDayOf(startsAt, zone), startsAt: new Date(startsAt).toISOString() };
  }
  if (!date) return refuse(match.origin, "the match has no date");
  if (!time) return { date, startsAt: null };
  return { date, startsAt: instantOfLocalTime(`${date}T${time}`, match.timezone ?? zone) };
}

/** A source's record with ids in place of its names. */
export function toUpdate(match: SourceMatch, identities: Identities): EventUpdate {
  const { mentions } = identities.survey;
  const teams = { home: mentions.team(match, match.home), away: mentions.team(match, match.away) };
  const home = identities.entityOf(teams.home);
  const away = identities.entityOf(teams.away);
  const competition =
    match.competition &&
    identities.competitionOf(mentions.competition(match, match.competition), home, away);
  const { date, startsAt } = startOf(match, competition?.competition?.timezone ?? "UTC");

  return {
    origin: match.origin,
    source: match.source,
    ref: match.ref,
    reportedAt: match.reportedAt,
    sportId: match.sportId,
    competitionId: competition?.id ?? null,
    homeId: home.id,
    awayId: away.id,
    date,
    startsAt,
    gameNumber: match.gameNumber ?? null,
    season: match.season ?? null,
    round: match.round ?? null,
    status: match.status,
    scoreHome: hasStarted(match) ? match.home.score : null,
    scoreAway: hasStarted(match) ? match.away.score : null,
    clock: (match.status === "live" && stated(match.clock)) || null,
    details: detailsOf(
      match,
      (player, side) => identities.entityOf(mentions.player(match, player, teams[side])).id,
    ),
  };
}
