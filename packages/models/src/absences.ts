import { sides } from "@brierly/shared/outcomes";
import type { Absence, Injury, Match, MatchSide } from "@brierly/shared/records/match";

import { compareText, isPlayed } from "./steps";

interface Spell extends Injury {
  /** The first day after the report on which the player played. */
  comeback?: string;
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

function groupSpells(spells: readonly Spell[], key: "playerId" | "teamId"): Map<string, Spell[]> {
  const groups = new Map<string, Spell[]>();
  for (const spell of spells) {
    const group = groups.get(spell[key]) ?? [];
    group.push(spell);
    groups.set(spell[key], group);
  }
  return groups;
}

function markComebacks(spells: readonly Spell[], matches: readonly Match[]): void {
  const byPlayer = groupSpells(spells, "playerId");
  for (const match of matches.filter(isPlayed)) {
    const touched = participantsOf(match).flatMap((id) => (id && byPlayer.get(id)) || []);
    for (const spell of touched) {
      const isEarliest = spell.comeback === undefined || match.date < spell.comeback;
      if (match.date > spell.since && isEarliest) spell.comeback = match.date;
    }
  }
}

/** The comeback match itself still lists the player: before it, nobody knew that they would play. */
function covers({ since, until, comeback }: Spell, date: string): boolean {
  const isCleared = until !== undefined && until <= date;
  const isBack = comeback !== undefined && comeback < date;
  return since <= date && !isCleared && !isBack;
}

/** Each player's latest report stands in place of earlier ones. */
function absencesOn(oldestFirst: readonly Spell[], date: string): Absence[] {
  const latest = new Map<string, Spell>();
  for (const spell of oldestFirst) {
    if (spell.since <= date) latest.set(spell.playerId, spell);
  }
  return [...latest.values()]
    .filter((spell) => covers(spell, date))
    .map(({ playerId, status }) => ({ playerId, status }));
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
  markComebacks(spells, matches);
  const byTeam = groupSpells(spells, "teamId");

  function sideOn(side: MatchSide, date: string): MatchSide {
    const absences = absencesOn(byTeam.get(side.id) ?? [], date);
    return absences.length === 0 ? side : { ...side, absences };
  }

  return matches.map((match) => ({
    ...match,
    home: sideOn(match.home, match.date),
    away: sideOn(match.away, match.date),
  }));
}
