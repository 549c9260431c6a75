import { compareText } from "@brierly/shared/collections";
import type { Injury, PlayerRating } from "@brierly/shared/records/match";
import type { SourceInjury, SourcePlayerRating } from "@brierly/shared/records/source";
import { shiftDay } from "@brierly/shared/rules/days";

import type { Identities } from "./names/identities";

/** What was said of a player on a day. A report that clears them ends on its own day. */
export interface InjuryReport {
  playerId: string;
  teamId: string;
  status: SourceInjury["status"];
  reason: string | null;
  since: string;
  until: string | null;
}

export function toInjuryReport(injury: SourceInjury, identities: Identities): InjuryReport {
  const { mentions, today } = identities.survey;
  const team = injury.team && mentions.team(injury, injury.team);
  const player = identities.entityOf(mentions.player(injury, injury.player, team));
  const teamId = team ? identities.entityOf(team).id : player.player?.teamId;
  return {
    playerId: player.id,
    teamId: player.kind === "player" && teamId ? teamId : player.id,
    status: injury.status,
    reason: injury.reason ?? null,
    since: injury.date ?? today,
    until: null,
  };
}

export function toPlayerRating(rating: SourcePlayerRating, identities: Identities): PlayerRating {
  const { season, minutes, offence, defence } = rating;
  const player = identities.entityOf(identities.survey.mentions.player(rating, rating.player));
  return { playerId: player.id, season, minutes, offence, defence };
}

/**
 * One player's reports in order, each with its end: the next report, or the next day on which
 * they play. Of two reports on one day, the later in the list stands.
 */
export function settleReports(reports: InjuryReport[], daysPlayed: string[]): InjuryReport[] {
  const ordered = [...new Map(reports.map((report) => [report.since, report])).values()].sort(
    (first, second) => compareText(first.since, second.since),
  );
  const played = daysPlayed.toSorted();
  return ordered.map((report, place) => {
    if (report.status === "cleared") return { ...report, until: report.since };
    const comeback = played.find((day) => day > report.since);
    // That the player would take part was not known before the match, so it counts from the next day.
    const ends = [ordered[place + 1]?.since, comeback && shiftDay(comeback, 1)];
    return { ...report, until: ends.filter((day) => day !== undefined).sort()[0] ?? null };
  });
}

export function toInjuries(reports: readonly InjuryReport[]): Injury[] {
  return reports.flatMap(({ status, reason, until, ...spell }) =>
    status === "cleared"
      ? []
      : { ...spell, status, reason: reason ?? undefined, until: until ?? undefined },
  );
}
