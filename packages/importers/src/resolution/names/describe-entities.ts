import { getOrCreate } from "@brierly/shared/collections";

import { dayOfNumber } from "../day-numbers";
import type { Entity } from "./entity";
import type { Identities } from "./identities";
import type { Mention } from "./mentions";

export interface Membership {
  team: Entity;
  competition: Entity;
  lastDay: string;
  isNew: boolean;
}

export interface Participation {
  /** The competitions that the import's matches belong to. */
  competitions: Set<Entity>;
  /** Those among them with local times that come without a zone. */
  withLocalTimes: Set<Entity>;
  /** Memberships that are new, or that now reach a later day. */
  memberships: Membership[];
}

function describeCompetition(entity: Entity, mention: Mention, identities: Identities): void {
  const { kind = "league", tour, timezone } = mention.competition ?? {};
  entity.competition ??= { kind, tour, poolId: entity.id };
  if (timezone && !entity.competition.timezone) {
    entity.competition.timezone = timezone;
    if (entity.stored) identities.directory.changed.add(entity);
  }
}

function describePlayer(entity: Entity, mention: Mention, identities: Identities): void {
  const known = entity.player ?? {};
  if (!mention.latestTeam || mention.lastDay < (known.seenOn ?? "")) return;
  const teamId = identities.entityOf(mention.latestTeam).id;
  const position = mention.position ?? known.position;
  const seenOn = mention.lastDay;
  if (teamId === known.teamId && position === known.position && seenOn === known.seenOn) return;
  entity.player = { teamId, position, seenOn };
  identities.directory.changed.add(entity);
}

/** Takes over what sources say of an entity: a competition's kind and zone, a player's team. */
export function describeEntities(identities: Identities): void {
  for (const mention of identities.survey.mentions.all) {
    const entity = identities.entityOf(mention);
    if (mention.kind === "competition") describeCompetition(entity, mention, identities);
    else if (!entity.stored) identities.directory.changed.add(entity);
    if (mention.kind === "player") describePlayer(entity, mention, identities);
  }
}

function extendMemberships(team: Entity, lastDays: Map<Entity, number>): Membership[] {
  return [...lastDays].flatMap(([competition, day]) => {
    const lastDay = dayOfNumber(day);
    const known = team.memberships.get(competition.id);
    if (known !== undefined && known >= lastDay) return [];
    team.memberships.set(competition.id, lastDay);
    return { team, competition, lastDay, isNew: known === undefined };
  });
}

/** Enters teams in their competitions. A new competition is kept only if a match belongs to it. */
export function enterTeams(identities: Identities): Participation {
  const { survey, directory } = identities;
  const competitions = new Set<Entity>();
  const withLocalTimes = new Set<Entity>();
  const lastDays = new Map<Entity, Map<Entity, number>>();

  for (const match of survey.log) {
    const mention = survey.mentions.at(match.competition);
    const home = identities.entityAt(match.home);
    const away = identities.entityAt(match.away);
    const competition = identities.competitionOf(mention, home, away);
    competitions.add(competition);
    if (mention.needsTimezone) withLocalTimes.add(competition);
    for (const team of [home, away]) {
      const days = getOrCreate(lastDays, team, () => new Map());
      days.set(competition, Math.max(match.day, days.get(competition) ?? match.day));
    }
  }

  for (const competition of competitions) {
    if (!competition.stored) directory.changed.add(competition);
  }
  const memberships = [...lastDays].flatMap(([team, days]) => extendMemberships(team, days));
  return { competitions, withLocalTimes, memberships };
}
