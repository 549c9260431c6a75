import type { SportId } from "@brierly/shared/sports";

import people from "./names/people.json" with { type: "json" };
import * as teams from "./names/teams";
import type { NamePool } from "./squads";
import { dailyStarts } from "./timetable";

/** Seasons are short and back to back, so that every day is busy while the history stays small. */
export const SEASON_DAYS = 120;

export interface League {
  /** Starts the reference of each of its matches. */
  code: string;
  sportId: SportId;
  name: string;
  timezone: string;
  teams: readonly string[];
  people?: NamePool;
  /** Keeps apart the players of leagues that share a pool of names. */
  namesSkipped?: number;
  /** A day on which a season starts. These differ, so that some league is always in mid-season. */
  firstDay: number;
  /** The league's part of the round-the-clock timetable. These matches are never called off. */
  dailyStarts: readonly string[];
  /** The time, in UTC, of a match beyond those. */
  spareStart?: string;
}

export const leagues: readonly League[] = [
  {
    code: "crown",
    sportId: "football",
    name: "Crown League",
    timezone: "Europe/London",
    teams: teams.crownLeagueTeams,
    people: people.british,
    firstDay: 66,
    dailyStarts: dailyStarts.crownLeague,
  },
  {
    code: "meridia",
    sportId: "football",
    name: "Liga Meridia",
    timezone: "America/Montevideo",
    teams: teams.ligaMeridiaTeams,
    people: people.spanish,
    firstDay: 96,
    dailyStarts: dailyStarts.ligaMeridia,
  },
  {
    code: "coral",
    sportId: "football",
    name: "Coral Premiership",
    timezone: "Pacific/Auckland",
    teams: teams.coralPremiershipTeams,
    people: people.pacific,
    firstDay: 36,
    dailyStarts: dailyStarts.coralPremiership,
  },
  {
    code: "tidewater",
    sportId: "basketball",
    name: "Tidewater League",
    timezone: "America/New_York",
    teams: teams.tidewaterLeagueTeams,
    people: people.american,
    firstDay: 76,
    dailyStarts: dailyStarts.basketball,
    spareStart: "21:00",
  },
  {
    code: "boreal",
    sportId: "ice-hockey",
    name: "Boreal Ice League",
    timezone: "Europe/Helsinki",
    teams: teams.borealIceLeagueTeams,
    people: people.nordic,
    firstDay: 53,
    dailyStarts: dailyStarts.iceHockey,
    spareStart: "17:00",
  },
  {
    code: "diamond",
    sportId: "baseball",
    name: "Diamond Coast League",
    timezone: "America/Los_Angeles",
    teams: teams.diamondCoastTeams,
    people: people.american,
    namesSkipped: 300,
    firstDay: 89,
    dailyStarts: dailyStarts.baseball,
    spareStart: "02:10",
  },
  {
    code: "frontier",
    sportId: "american-football",
    name: "Frontier Conference",
    timezone: "America/Chicago",
    teams: teams.frontierConferenceTeams,
    people: people.american,
    namesSkipped: 600,
    firstDay: 61,
    dailyStarts: [],
    spareStart: "19:00",
  },
  {
    code: "highland",
    sportId: "rugby",
    name: "Highland Union",
    timezone: "Europe/London",
    teams: teams.highlandUnionTeams,
    firstDay: 44,
    dailyStarts: [],
    spareStart: "15:00",
  },
  {
    code: "hansa",
    sportId: "handball",
    name: "Hansa Liga",
    timezone: "Europe/Berlin",
    teams: teams.hansaLigaTeams,
    firstDay: 105,
    dailyStarts: [],
    spareStart: "18:00",
  },
];
