import { unique } from "@brierly/shared/collections";
import type { CompetitionKind } from "@brierly/shared/records/match";
import { foldName } from "@brierly/shared/records/names";
import { isIndividual, type SportId } from "@brierly/shared/sports";

/** A `team` is whoever forms a side, so a tennis player is one. A `player` belongs to a team. */
export const entityKinds = ["competition", "team", "player"] as const;
export type EntityKind = (typeof entityKinds)[number];

export interface Namespace {
  sportId: SportId;
  kind: EntityKind;
}

/** A name or an id by which a source knows an entity. */
export interface Alias {
  key: string;
  /** As the source spells it; null when the key holds the source's id. */
  name: string | null;
  source: string;
  /** Where the name applies: a player's team, a tournament's tour, or "" for anywhere. */
  scope: string;
}

export interface Entity extends Namespace {
  id: string;
  name: string;
  /** False until the catalogue holds it. */
  stored: boolean;
  aliases: Alias[];
  /** A team's competitions, by id, each with the last day on which it plays there. */
  memberships: Map<string, string>;
  competition?: { kind: CompetitionKind; tour?: string; timezone?: string; poolId: string };
  /** A player's team, as of the latest day on which they were seen. */
  player?: { teamId?: string; position?: string; seenOn?: string };
}

/** Who met on a day, as evidence of which names mean the same. */
export interface Meeting {
  /** Days since 1970. */
  day: number;
  homeId: string;
  awayId: string;
  competitionId: string;
  /** Such as "2-1"; null without a result. */
  score: string | null;
  source: string;
  /** Null for a stored event. */
  file: string | null;
}

/** What is already known. The resolver asks only for what its records touch. */
export interface Catalogue {
  withIds(ids: string[]): Promise<Entity[]>;
  withKeys(aliasKeys: string[]): Promise<Entity[]>;
  teamsWithStems(stems: string[]): Promise<Entity[]>;
  playersOf(teamIds: string[]): Promise<Entity[]>;
  meetingsOn(days: number[]): Promise<Meeting[]>;
}

const nothing = async (): Promise<never[]> => [];

export const emptyCatalogue: Catalogue = {
  withIds: nothing,
  withKeys: nothing,
  teamsWithStems: nothing,
  playersOf: nothing,
  meetingsOn: nothing,
};

export function nameKey({ sportId, kind }: Namespace, name: string): string {
  return `${sportId}:${kind}:name:${foldName(name)}`;
}

export function idKey({ sportId, kind }: Namespace, source: string, sourceId: string): string {
  return `${sportId}:${kind}:id:${source}:${sourceId}`;
}

/** The kind as people and the database say it. */
export function everydayKind({ sportId, kind }: Namespace): EntityKind {
  return kind === "team" && isIndividual(sportId) ? "player" : kind;
}

export function spellingsOf(entity: Entity): string[] {
  return unique([entity.name, ...entity.aliases.flatMap((alias) => alias.name ?? [])]);
}

export function hasIdFrom(entity: Entity, source: string): boolean {
  return entity.aliases.some((alias) => alias.name === null && alias.source === source);
}
