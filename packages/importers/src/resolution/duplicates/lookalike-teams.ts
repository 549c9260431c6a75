import { getOrCreate, groupBy, unique } from "@brierly/shared/collections";
import { isIndividual } from "@brierly/shared/sports";

import { spellingsOf, type Entity } from "../names/entity";
import type { Inquiry, SpellingLead } from "./inquiry";
import { MOST_LOOKALIKES, stemsOf } from "./words";

const SHARE_OF_COMPANY = 1 / 3;

function stemsOfTeam(team: Entity): string[] {
  return unique(spellingsOf(team).flatMap((name) => stemsOf(team.sportId, name)));
}

/** Those who share a stem with the team, starting with its rarest stems. */
function lookalikesOf(team: Entity, holders: Map<string, Entity[]>): Entity[] {
  const groups = stemsOfTeam(team).map((stem) => holders.get(stem) ?? []);
  groups.sort((first, second) => first.length - second.length);
  const telling = groups.filter((group, place) => place === 0 || group.length <= MOST_LOOKALIKES);
  return unique(telling.flatMap((group) => group.slice(0, MOST_LOOKALIKES)));
}

export async function lookalikeTeamLeads(inquiry: Inquiry): Promise<SpellingLead[]> {
  const { directory } = inquiry.identities;
  const newcomers = inquiry.newcomers("team");
  if (newcomers.length === 0) return [];
  directory.include(
    await directory.catalogue.teamsWithStems(unique(newcomers.flatMap(stemsOfTeam))),
  );

  const holders = new Map<string, Entity[]>();
  for (const team of directory.all()) {
    if (team.kind !== "team") continue;
    for (const stem of stemsOfTeam(team)) getOrCreate(holders, stem, () => []).push(team);
  }
  return newcomers.flatMap((team) =>
    lookalikesOf(team, holders).flatMap((other) => inquiry.spellingLeads(team, other)),
  );
}

function competitionsOf(inquiry: Inquiry, team: Entity): string[] {
  return inquiry.competitionIdsOf(team).map((id) => inquiry.likelyId(id));
}

function commonCompetitions(inquiry: Inquiry, teams: Entity[]): Set<string> {
  const entries = teams.flatMap((team) => unique(competitionsOf(inquiry, team)));
  const common = [...groupBy(entries, (id) => id)].filter(
    ([, entrants]) => entrants.length >= teams.length * SHARE_OF_COMPANY,
  );
  return new Set(common.map(([id]) => id));
}

/** For each team, the competitions that are common among it and its opponents. */
function circlesOf(inquiry: Inquiry, teams: Entity[]): Map<Entity, Set<string>> {
  const { identities } = inquiry;
  const company = new Map(teams.map((team) => [team, new Set([team])]));
  for (const match of identities.survey.log) {
    const [home, away] = [identities.entityAt(match.home), identities.entityAt(match.away)];
    company.get(home)?.add(away);
    company.get(away)?.add(home);
  }
  return new Map(
    [...company].map(([team, members]) => [team, commonCompetitions(inquiry, [...members])]),
  );
}

/** Nothing says where the team plays: it has no match, or only fixtures under a folder's name. */
function hasNoHome(inquiry: Inquiry, team: Entity): boolean {
  const competitions = [...team.memberships.keys()].map((id) =>
    inquiry.identities.directory.get(id),
  );
  return (
    !inquiry.isSettled(team) &&
    competitions.every((competition) => inquiry.isFolderName(competition))
  );
}

/** A weak likeness counts between teams that move in the same competitions. */
export function amongNeighbours(inquiry: Inquiry, leads: SpellingLead[]): SpellingLead[] {
  const open = leads.filter(({ newcomer, other }) => !inquiry.oneSourceKeepsBoth(newcomer, other));
  if (open.length === 0) return [];
  const circles = circlesOf(inquiry, unique(open.map((lead) => lead.newcomer)));
  return open.filter(({ newcomer, other }) => {
    const circle = circles.get(newcomer);
    if (isIndividual(newcomer.sportId) || !circle || hasNoHome(inquiry, newcomer)) return true;
    return competitionsOf(inquiry, other).some((id) => circle.has(id));
  });
}
