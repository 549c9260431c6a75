import { getOrCreate } from "@brierly/shared/collections";
import { sides, type Side } from "@brierly/shared/outcomes";
import type {
  SourceBatch,
  SourceCompetition,
  SourceInjury,
  SourceMatch,
  SourceName,
} from "@brierly/shared/records/source";
import { dayNumber, MINUTE_MS } from "@brierly/shared/rules/days";

import { sideOfPlayerIn } from "../people";
import { MatchLog, UNKNOWN } from "./match-log";
import { Mentions, type Mention, type Speaker } from "./mentions";

type Teams = Record<Side, Mention>;

/** A first pass over an import: who is named in it and who meets whom. It keeps no record. */
export class Survey {
  readonly mentions = new Mentions();
  readonly log = new MatchLog();
  readonly files: string[] = [];
  matchRecords = 0;

  /** `today` dates the injury reports that have no day of their own. */
  constructor(readonly today: string) {}

  add({ matches, injuries, playerRatings }: SourceBatch): void {
    this.matchRecords += matches.length;
    for (const match of matches) this.addMatch(match);
    for (const injury of injuries) this.addInjury(injury);
    for (const rating of playerRatings) this.addPlayer(rating, rating.player, "");
  }

  private addMatch(match: SourceMatch): void {
    const day = match.date ?? match.startsAt?.slice(0, 10) ?? this.today;
    const teams = {
      home: this.addTeam(match, match.home, day),
      away: this.addTeam(match, match.away, day),
    };
    this.addPlayersOf(match, teams, day);
    if (match.competition) this.addMeeting(match, match.competition, teams, day);
  }

  private addMeeting(
    match: SourceMatch,
    given: SourceCompetition,
    teams: Teams,
    day: string,
  ): void {
    const competition = this.mentions.competition(match, given);
    this.see(competition, match, given, day);
    if (match.time && !match.startsAt && !match.timezone) competition.needsTimezone = true;
    if (given.timezone && !competition.competition?.timezone) competition.competition = given;

    const finished = match.status === "finished";
    if (finished) for (const mention of [competition, teams.home, teams.away]) mention.results += 1;
    if (this.files.at(-1) !== match.origin.file) this.files.push(match.origin.file);
    this.log.add({
      day: dayNumber(day),
      minute: match.startsAt ? Date.parse(match.startsAt) / MINUTE_MS : UNKNOWN,
      home: teams.home.place,
      away: teams.away.place,
      competition: competition.place,
      file: this.files.length - 1,
      scoreHome: (finished ? match.home.score : null) ?? UNKNOWN,
      scoreAway: (finished ? match.away.score : null) ?? UNKNOWN,
    });
  }

  private addPlayersOf(match: SourceMatch, teams: Teams, day: string): void {
    for (const side of sides) {
      const { starter, players = [] } = match[side];
      if (starter) this.addPlayer(match, starter, day, teams[side]);
      for (const { player } of players) this.addPlayer(match, player, day, teams[side]);
    }
    for (const incident of match.incidents ?? []) {
      const { player, assist, side } = incident;
      if (player) this.addPlayer(match, player, day, teams[sideOfPlayerIn(incident)]);
      if (assist) this.addPlayer(match, assist, day, teams[side]);
    }
  }

  private addInjury(injury: SourceInjury): void {
    const day = injury.date ?? this.today;
    const team = injury.team && this.addTeam(injury, injury.team, day);
    this.addPlayer(injury, injury.player, day, team);
  }

  private addTeam(speaker: Speaker, team: SourceName, day: string): Mention {
    const mention = this.mentions.team(speaker, team);
    this.see(mention, speaker, team, day);
    return mention;
  }

  private addPlayer(speaker: Speaker, player: SourceName, day: string, team?: Mention): void {
    const mention = this.mentions.player(speaker, player, team);
    if (team) mention.teams.add(team);
    if (day >= mention.lastDay) {
      mention.latestTeam = team ?? mention.latestTeam;
      mention.position = player.position ?? mention.position;
    }
    this.see(mention, speaker, player, day);
  }

  private see(mention: Mention, speaker: Speaker, { name }: SourceName, day: string): void {
    const spelling = getOrCreate(mention.spellings, this.mentions.fold(name), () => name);
    mention.files.add(speaker.origin.file);
    if (day > mention.lastDay) {
      mention.lastDay = day;
      mention.name = spelling;
    }
  }
}
