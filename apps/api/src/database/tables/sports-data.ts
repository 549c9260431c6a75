import type { Channel } from "@brierly/importers/resolution/channel";
import type { EventDetails } from "@brierly/importers/resolution/events/event-record";
import type { EventRef } from "@brierly/importers/resolution/events/event-set";
import type { InjuryReport } from "@brierly/importers/resolution/injuries";
import type { Alias } from "@brierly/importers/resolution/names/entity";
import type {
  CompetitionKind,
  Ending,
  EventStatus,
  MatchClock,
  PlayerRating,
  Surface,
} from "@brierly/shared/records/match";
import type { SportId } from "@brierly/shared/sports";
import type { TablePoints } from "@brierly/shared/sports/sport";
import type { Generated } from "kysely";

export interface SportsDataTables {
  competitions: {
    id: string;
    sportId: SportId;
    name: string;
    kind: CompetitionKind;
    tour: string | null;
    timezone: string | null;
    tablePoints: TablePoints | null;
    poolId: string;
  };
  participants: {
    id: string;
    sportId: SportId;
    kind: "team" | "player";
    name: string;
    teamId: string | null;
    position: string | null;
    /** The latest day on which a player was seen with `teamId`. */
    seenOn: string | null;
  };
  /** Of competitions and participants alike. */
  aliases: Alias & { entityId: string };
  teamStems: { stem: string; teamId: string };
  competitionTeams: { teamId: string; competitionId: string; lastDay: string };
  pointDeductions: {
    competitionId: string;
    season: string;
    teamId: string;
    points: number;
  };
  events: {
    id: string;
    sportId: SportId;
    competitionId: string;
    homeId: string;
    awayId: string;
    season: string | null;
    round: string | null;
    surface: Surface | null;
    date: string;
    /** The start of the match day in the competition's zone while the time is not confirmed. */
    startsAt: Date;
    timeConfirmed: boolean;
    status: EventStatus;
    scoreHome: number | null;
    scoreAway: number | null;
    ending: Ending | null;
    clock: MatchClock | null;
    details: Generated<EventDetails>;
    gameNumber: number | null;
    /** Those who played in it, where any are known. */
    playerIds: string[] | null;
    providerRef: string | null;
    source: Generated<string>;
    refs: Record<string, string> | null;
    setBy: Generated<Channel>;
    stamps: Record<string, string> | null;
    /** When the feed last reported on the event, by our clock. */
    reportedAt: Date | null;
    updatedAt: Date;
  };
  eventRefs: EventRef;
  /** A current injury is a row without `until`. */
  injuries: InjuryReport;
  playerRatings: PlayerRating;
  /** Where a merged event, team or player went. */
  redirects: { oldId: string; newId: string };
  feedKeys: {
    id: Generated<string>;
    name: string;
    keyHash: Buffer;
    createdAt: Date;
    lastUsedAt: Date | null;
    revokedAt: Date | null;
  };
}
