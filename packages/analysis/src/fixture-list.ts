import { groupBy } from "@brierly/shared/collections";
import type { Match } from "@brierly/shared/records/match";
import { hasDraws } from "@brierly/shared/sports";

interface Format {
  teams: number;
  /** How many matches a typical team has. */
  length: number;
  /** How often it meets each opponent, on average. */
  meetings: number;
  isEven: boolean;
  allMeet: boolean;
  /** Everyone hosts everyone, and no round is left half-listed. */
  isHomeAndAway: boolean;
}

function countsOf(keys: readonly string[]): number[] {
  return Array.from(groupBy(keys, (key) => key).values(), (group) => group.length);
}

function allEqual(counts: readonly number[]): boolean {
  return new Set(counts).size === 1;
}

function formatOf(season: readonly Match[]): Format {
  const pairs = season.map(({ home, away }) => [home.id, away.id]);
  const perTeam = countsOf(pairs.flat()).sort((first, second) => first - second);
  const perPair = countsOf(pairs.map((pair) => pair.toSorted().join()));
  const perHost = countsOf(season.map(({ home }) => home.id));
  const teams = perTeam.length;
  const length = perTeam[Math.floor(teams / 2)] ?? 0;
  const allHostAll = new Set(pairs.map((pair) => pair.join())).size === teams * (teams - 1);
  return {
    teams,
    length,
    meetings: length / (teams - 1),
    isEven: allEqual(perTeam),
    allMeet: perPair.length === (teams * (teams - 1)) / 2,
    isHomeAndAway: allHostAll && (allEqual(perPair) || allEqual(perHost)),
  };
}

/** Some sources list a rescheduled match as a new one, and leave the postponed one behind. */
export function withoutLeftovers(season: Match[]): Match[] {
  const dated = season.filter(({ status }) => status !== "postponed");
  if (dated.length === season.length || formatOf(season).isEven) return season;
  return formatOf(dated).isEven ? dated : season;
}

/**
 * No source says that its fixture list is complete, so the list has to show it: every team has as
 * many matches as the others, and the season either repeats the last one's format, or is played
 * home and away and is no shorter. Both seasons are regular seasons, with their called-off matches.
 */
export function isFixtureListComplete(season: readonly Match[], before: readonly Match[]): boolean {
  const [sample] = season;
  const now = formatOf(season);
  if (!sample || !now.isEven) return false;
  if (before.length === 0) return now.isHomeAndAway;

  const last = formatOf(before);
  // Only the sports without draws have leagues in which some teams never meet.
  const looksWhole = now.allMeet || !hasDraws(sample.sportId);
  const repeatsFormat = looksWhole && now.teams === last.teams && now.length === last.length;
  const isNoShorter = now.length >= last.length || now.meetings >= last.meetings;
  return repeatsFormat || (now.isHomeAndAway && isNoShorter);
}
