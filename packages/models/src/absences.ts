import { compareText, groupBy } from "@brierly/shared/collections";
import { sides } from "@brierly/shared/outcomes";
import type { Absence, Injury, Match, MatchSide } from "@brierly/shared/records/match";

import { isPlayed } from "./steps";

interface Spell extends Injury {
  /** The first day after the report on which the player played. */
  comeback?: string;
  /** The day of the player's next report, which takes this one's place. */
  updated?: string;
}

/** Everyone known to have taken part. A side counts too, since in tennis it is the player. */
function participantsOf(match: Match): (string | undefined)[] {
  const named = sides.flatMap((side) => {
    const { id, starter, players = [] } = match[side];
    const used = players.filter(({ stats }) => stats.minutes !== 0);
    return [id, starter, ...used.map(({ player }) => player)];
  });
  return [...named, ...(match.incidents ?? []).flatMap(({ player, assist }) => [player, assist])];
}

function markComebacks(spells: readonly Spell[], matches: readonly Match[]): void {
  const byPlayer = groupBy(spells, ({ playerId }) => playerId);
  for (const match of matches.filter(isPlayed)) {
    const touched = participantsOf(match).flatMap((id) => (id && byPlayer.get(id)) || []);
    for (const spell of touched) {
      const isEarliest = spell.comeback === undefined || match.date < spell.comeback;
      if (match.date > spell.since && isEarliest) spell.comeback = match.date;
    }
  }
}

function markUpdates(oldestFirst: readonly Spell[]): void {
  const latest = new Map<string, Spell>();
  for (const spell of oldestFirst) {
    const earlier = latest.get(spell.playerId);
    if (earlier) earlier.updated = spell.since;
    latest.set(spell.playerId, spell);
  }
}

/** The comeback match itself still lists the player: before it, nobody knew that they would play. */
function covers({ since, until, updated, comeback }: Spell, date: string): boolean {
  const isCleared = until !== undefined && until <= date;
  const isReplaced = updated !== undefined && updated <= date;
  const isBack = comeback !== undefined && comeback < date;
  return since <= date && !isCleared && !isReplaced && !isBack;
}

/**
 * Gives each side the absences that were known on the day of the match. An injury counts from its
 * report, and ends when it is cleared or once the player has played again in one of `matches`.
 */
export function withAbsences<Fixture extends Match>(
  matches: readonly Fixture[],
  injuries: readonly Injury[],
): Fixture[] {
  if (injuries.length === 0) return [...matches];
  const spells = injuries
    .map((injury): Spell => ({ ...injury }))
    .sort(
      (first, second) =>
        compareText(first.since, second.since) ||
        compareText(first.playerId, second.playerId) ||
        compareText(first.status, second.status),
    );
  markUpdates(spells);
  markComebacks(spells, matches);
  const byTeam = groupBy(spells, ({ teamId }) => teamId);

  function sideOn(side: MatchSide, date: string): MatchSide {
    const absences = (byTeam.get(side.id) ?? [])
      .filter((spell) => covers(spell, date))
      .map(({ playerId, status }): Absence => ({ playerId, status }));
    return absences.length === 0 ? side : { ...side, absences };
  }

  return matches.map((match) => ({
    ...match,
    home: sideOn(match.home, match.date),
    away: sideOn(match.away, match.date),
  }));
}
