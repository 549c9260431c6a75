import { getOrCreate } from "@brierly/shared/collections";
import { dayNumber } from "@brierly/shared/rules/days";

import { remember } from "../../cells/remember";
import { hasIdFrom, type Entity } from "../names/entity";
import type { Inquiry, Lead } from "./inquiry";

/** Teams whose last matches in a league lie this close together played its same season. */
const SAME_SEASON_DAYS = 60;
const FEWEST_TEAMS = 4;
const SHARE_WITH_LIKE_NAME = 1 / 3;
const SHARE_WITH_ANY_NAME = 2 / 3;

/** For each other competition of these teams, the last day of each of them in it. */
function lastDaysElsewhere(inquiry: Inquiry, teams: Entity[]): Map<string, number[]> {
  const lastDays = new Map<string, number[]>();
  for (const team of teams) {
    const memberships = inquiry.groupOf(team).flatMap((member) => [...member.memberships]);
    for (const [id, lastDay] of new Map(memberships)) {
      getOrCreate(lastDays, id, () => []).push(dayNumber(lastDay));
    }
  }
  return lastDays;
}

function isLikely(
  inquiry: Inquiry,
  { newcomer, other }: Lead,
  lastDays: number[],
  teamCount: number,
): boolean {
  const [own, theirs] = [newcomer.competition, other.competition];
  if (own?.tour && theirs?.tour && own.tour !== theirs.tour) return false;
  const namedByFolder = inquiry.isFolderName(newcomer);
  if (!namedByFolder && inquiry.oneSourceKeepsBoth(newcomer, other)) return false;

  const hasLikeName = inquiry.spellingLeads(newcomer, other).length > 0;
  if (hasLikeName) return lastDays.length >= teamCount * SHARE_WITH_LIKE_NAME;

  const latest = lastDays.reduce((later, day) => Math.max(later, day));
  const current = lastDays.filter((day) => latest - day <= SAME_SEASON_DAYS).length;
  const bothLeagues = own?.kind === "league" && theirs?.kind === "league";
  return bothLeagues && current >= Math.max(FEWEST_TEAMS, teamCount * SHARE_WITH_ANY_NAME);
}

/** New competitions that are played by another's teams, as its next season under a new name is. */
export async function sameTeamsLeads(inquiry: Inquiry): Promise<Lead[]> {
  const { directory } = inquiry.identities;
  const fields = new Map(inquiry.newcomers("competition").map(({ id }) => [id, [] as Entity[]]));
  for (const team of directory.all()) {
    for (const id of team.memberships.keys()) fields.get(id)?.push(team);
  }
  const entrants = new Set([...fields.values()].flat());
  await directory.loadIds([...entrants].flatMap((team) => inquiry.competitionIdsOf(team)));

  const competitions = directory.all().filter((entity) => entity.kind === "competition");
  const identifiesAll = remember((source) =>
    competitions.every((competition) => hasIdFrom(competition, source)),
  );
  const inDoubt = [...fields].filter(
    ([id]) => !directory.get(id).aliases.some(({ source }) => identifiesAll(source)),
  );
  return inDoubt.flatMap(([id, teams]) =>
    [...lastDaysElsewhere(inquiry, teams)].flatMap(([otherId, lastDays]) => {
      const [newcomer, other] = [directory.get(id), directory.get(otherId)];
      if (newcomer === other || inquiry.areDifferent(newcomer, other)) return [];
      const evidence = `${lastDays.length} of its ${teams.length} teams play there`;
      const lead = { newcomer, other, evidence, weight: lastDays.length / teams.length };
      return isLikely(inquiry, lead, lastDays, teams.length) ? lead : [];
    }),
  );
}
