import { getOrCreate, unique } from "@brierly/shared/collections";
import { foldName } from "@brierly/shared/records/names";
import type { Problem } from "@brierly/shared/records/source";
import { dayNumber } from "@brierly/shared/rules/days";

import { refuse } from "../refusal";
import type { Decisions } from "./decisions";
import type { Entity } from "./entity";
import type { Identities } from "./identities";
import type { Mention } from "./mentions";

/** A continental cup's fixtures may pair two teams of one league, but not this often. */
const SHARE_WITHIN_LEAGUES = 2 / 3;

type Pairing = [home: Entity, away: Entity];

function pairingsOf(identities: Identities, folders: Mention[]): Map<Mention, Pairing[]> {
  const { mentions, log } = identities.survey;
  const pairings = new Map<Mention, Pairing[]>(folders.map((folder) => [folder, []]));
  for (const { competition, home, away } of log) {
    const ofFolder = pairings.get(mentions.at(competition));
    ofFolder?.push([identities.entityAt(home), identities.entityAt(away)]);
  }
  return pairings;
}

/** A team's league is the one in which it played last, by the catalogue and the other files. */
async function findLeagues(
  identities: Identities,
  doubted: Map<Mention, Pairing[]>,
): Promise<void> {
  const { directory, survey, leagues } = identities;
  const teams = new Set([...doubted.values()].flat(2));
  await directory.loadIds([...teams].flatMap((team) => [...team.memberships.keys()]));

  const lastDays = new Map<Entity, number>();
  function see(team: Entity, competition: Entity, day: number): void {
    if (competition.competition?.kind !== "league") return;
    if (day < getOrCreate(lastDays, team, () => day)) return;
    lastDays.set(team, day);
    leagues.set(team, competition);
  }

  for (const team of teams) {
    for (const [id, lastDay] of team.memberships) see(team, directory.get(id), dayNumber(lastDay));
  }
  for (const { competition, home, away, day } of survey.log) {
    if (doubted.has(survey.mentions.at(competition))) continue;
    see(identities.entityAt(home), identities.entityAt(competition), day);
    see(identities.entityAt(away), identities.entityAt(competition), day);
  }
}

/** In a file of one league, two teams that are both new belong to that league too. */
function enterPromoted(
  { leagues }: Identities,
  pairings: Pairing[],
  [league, another]: Entity[],
): void {
  if (!league || another) return;
  for (const team of pairings.flat()) getOrCreate(leagues, team, () => league);
}

/** An alias accepted for one file in "Downloads" must not claim the next file saved there. */
function requireOwnTeams(folder: Mention, competition: Entity, pairings: Pairing[]): void {
  if (!competition.stored) return;
  if (pairings.flat().some((team) => team.memberships.has(competition.id))) return;
  refuse(
    folder.origin,
    `its folder stands for "${competition.name}", where none of its teams has played; name its competition with --competition`,
  );
}

/**
 * A folder's name may be no competition at all. Fixtures in an unknown folder go to the leagues
 * of their teams, and the notes returned say so.
 */
export async function placeFolderFiles(
  identities: Identities,
  decisions: Decisions,
): Promise<Problem[]> {
  const folders = identities.survey.mentions.all.filter((mention) => {
    if (!mention.competition?.fromFolder || decisions.on(mention, mention.name)) return false;
    const competition = identities.entityOf(mention);
    if (competition.stored) return foldName(competition.name) !== foldName(mention.name);
    const hasResults = identities.mentionsOf(competition).some(({ results }) => results > 0);
    return !hasResults && mention.competition.kind !== "cup";
  });
  if (folders.length === 0) return [];

  const doubted = pairingsOf(identities, folders);
  await findLeagues(identities, doubted);

  const notes: Problem[] = [];
  for (const [folder, pairings] of doubted) {
    const leagues = pairings.flatMap((pairing) => identities.sharedLeague(...pairing) ?? []);
    if (folder.results > 0 || leagues.length < pairings.length * SHARE_WITHIN_LEAGUES) {
      requireOwnTeams(folder, identities.entityOf(folder), pairings);
      continue;
    }
    identities.placedByTeams.add(folder);
    enterPromoted(identities, pairings, unique(leagues));
    const names = unique(leagues)
      .map((league) => league.name)
      .join(", ");
    notes.push({
      file: folder.origin.file,
      cause: `names no competition, so its fixtures go to their teams' league: ${names}`,
    });
  }
  return notes;
}
