import { getOrCreate } from "@brierly/shared/collections";

import { refuse } from "../refusal";
import type { Directory } from "./directory";
import type { Entity, Meeting } from "./entity";
import { UNKNOWN, type LoggedMatch } from "./match-log";
import type { Mention } from "./mentions";
import type { Survey } from "./survey";

/** Which entity each name in an import stands for. */
export class Identities {
  /** Folder names whose fixtures belong to their teams' own leagues. */
  readonly placedByTeams = new Set<Mention>();
  /** Each team's league, worked out only where a folder's name is in doubt. */
  readonly leagues = new Map<Entity, Entity>();
  private readonly entities = new Map<Mention, Entity>();
  private readonly mentions = new Map<Entity, Mention[]>();

  constructor(
    readonly survey: Survey,
    readonly directory: Directory,
  ) {}

  assign(mention: Mention, entity: Entity): void {
    this.entities.set(mention, entity);
    getOrCreate(this.mentions, entity, () => []).push(mention);
  }

  entityOf(mention: Mention): Entity {
    return (
      this.entities.get(mention) ??
      refuse(mention.origin, "the file changed while it was being read")
    );
  }

  entityAt(place: number): Entity {
    return this.entityOf(this.survey.mentions.at(place));
  }

  mentionsOf(entity: Entity): Mention[] {
    return this.mentions.get(entity) ?? [];
  }

  /** The league of both teams, or of the only one that has a league. */
  sharedLeague(home: Entity, away: Entity): Entity | undefined {
    const homeLeague = this.leagues.get(home);
    const awayLeague = this.leagues.get(away);
    if (homeLeague && awayLeague && homeLeague !== awayLeague) return undefined;
    return homeLeague ?? awayLeague;
  }

  competitionOf(mention: Mention, home: Entity, away: Entity): Entity {
    const league = this.placedByTeams.has(mention) ? this.sharedLeague(home, away) : undefined;
    return league ?? this.entityOf(mention);
  }

  meetingOf(match: LoggedMatch): Meeting {
    const mention = this.survey.mentions.at(match.competition);
    const home = this.entityAt(match.home);
    const away = this.entityAt(match.away);
    return {
      day: match.day,
      homeId: home.id,
      awayId: away.id,
      competitionId: this.competitionOf(mention, home, away).id,
      score: match.scoreHome === UNKNOWN ? null : `${match.scoreHome}-${match.scoreAway}`,
      source: mention.source,
      file: this.survey.files[match.file] ?? null,
    };
  }
}
