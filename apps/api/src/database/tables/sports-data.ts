import type {
  CompetitionKind,
  Ending,
  EventStatus,
  MatchClock,
  MatchDetails,
  SideDetails,
  Surface,
} from "@brierly/shared/records/match";
import type { SportId } from "@brierly/shared/sports";
import type { TablePoints } from "@brierly/shared/sports/sport";
import type { Generated } from "kysely";

export interface EventDetails extends MatchDetails {
  home?: SideDetails;
  away?: SideDetails;
}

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
  };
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
    providerRef: string | null;
    /** When the feed last reported on the event, by our clock. */
    reportedAt: Date | null;
    updatedAt: Date;
  };
}
