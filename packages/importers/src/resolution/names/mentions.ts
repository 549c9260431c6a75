import { getOrCreate } from "@brierly/shared/collections";
import { foldName } from "@brierly/shared/records/names";
import type { Origin, SourceCompetition, SourceName } from "@brierly/shared/records/source";
import { isIndividual, type SportId } from "@brierly/shared/sports";

import type { EntityKind, Namespace } from "./entity";

export interface Speaker {
  origin: Origin;
  source: string;
  sportId: SportId;
}

/** One competition, team or player as one source speaks of it, over a whole import. */
export interface Mention extends Namespace {
  place: number;
  source: string;
  sourceId?: string;
  /** As first seen; under a source's id, as on the latest day. */
  name: string;
  /** Every name that the source gives it, by folded name. */
  spellings: Map<string, string>;
  origin: Origin;
  files: Set<string>;
  lastDay: string;
  results: number;
  competition?: SourceCompetition;
  /** A competition with local times that come without a zone. */
  needsTimezone?: boolean;
  /** A player's teams, and the one on the latest day. */
  teams: Set<Mention>;
  latestTeam?: Mention;
  position?: string;
}

/** A source's ids hold everywhere, and its names within a scope. */
const BY_ID = Symbol("by id");
type Scope = string | number | typeof BY_ID;
type Register = Record<EntityKind, Map<Scope, Map<string, Mention>>>;

/** Finds the mention behind each name in a record, and starts one for a name not met before. */
export class Mentions {
  readonly all: Mention[] = [];
  private readonly registers = new Map<SportId, Map<string, Register>>();
  private readonly foldedNames = new Map<string, string>();

  at(place: number): Mention {
    const mention = this.all[place];
    if (!mention) throw new RangeError(`There is no mention at ${place}.`);
    return mention;
  }

  fold(name: string): string {
    return getOrCreate(this.foldedNames, name, () => foldName(name));
  }

  /** A folder's name is judged file by file, since a folder may hold anything. */
  competition(speaker: Speaker, competition: SourceCompetition): Mention {
    const scope = competition.fromFolder ? speaker.origin.file : competition.tour;
    const mention = this.mention(speaker, "competition", competition, scope);
    mention.competition ??= competition;
    return mention;
  }

  team(speaker: Speaker, team: SourceName): Mention {
    return this.mention(speaker, "team", team);
  }

  /** Without an id, a player's name means one person only within a team. */
  player(speaker: Speaker, player: SourceName, team?: Mention): Mention {
    if (isIndividual(speaker.sportId)) return this.team(speaker, player);
    return this.mention(speaker, "player", player, team?.place);
  }

  private mention(
    speaker: Speaker,
    kind: EntityKind,
    named: SourceName,
    scope: Scope = "",
  ): Mention {
    const { name, sourceId } = named;
    const ofKind = this.registerOf(speaker)[kind];
    const known = getOrCreate(ofKind, sourceId === undefined ? scope : BY_ID, () => new Map());
    return getOrCreate(known, sourceId ?? this.fold(name), () => this.start(speaker, kind, named));
  }

  private registerOf({ sportId, source }: Speaker): Register {
    const ofSport = getOrCreate(this.registers, sportId, () => new Map());
    return getOrCreate(ofSport, source, () => ({
      competition: new Map(),
      team: new Map(),
      player: new Map(),
    }));
  }

  private start(
    { origin, source, sportId }: Speaker,
    kind: EntityKind,
    named: SourceName,
  ): Mention {
    const mention: Mention = {
      place: this.all.length,
      sportId,
      kind,
      source,
      sourceId: named.sourceId,
      name: named.name,
      origin,
      spellings: new Map(),
      files: new Set(),
      teams: new Set(),
      lastDay: "",
      results: 0,
    };
    this.all.push(mention);
    return mention;
  }
}
