import { compareText, groupBy } from "@brierly/shared/collections";

import { DisjointSets } from "./disjoint-sets";
import type { Directory } from "./names/directory";
import type { Entity } from "./names/entity";

/**
 * Joins the pools of competitions that share one of these teams. Each competition in the directory gets
 * its pool, and the answer maps every stored pool that was absorbed to the one that took it in.
 */
export async function joinPools(
  directory: Directory,
  teams: Entity[],
): Promise<Map<string, string>> {
  await directory.loadIds(teams.flatMap((team) => [...team.memberships.keys()]));

  const linked = new DisjointSets();
  for (const team of teams) {
    const [firstPool, ...otherPools] = [...team.memberships.keys()].map(
      (id) => directory.get(id).competition?.poolId ?? id,
    );
    for (const poolId of otherPools) linked.join(firstPool ?? poolId, poolId);
  }

  const competitions = directory
    .all()
    .flatMap(({ competition, stored }) => (competition ? { competition, stored } : []))
    .sort(
      (first, second) =>
        Number(second.stored) - Number(first.stored) ||
        compareText(first.competition.poolId, second.competition.poolId),
    );

  const absorbed = new Map<string, string>();
  const pools = groupBy(competitions, ({ competition }) => linked.leaderOf(competition.poolId));
  for (const [leaderId, members] of pools) {
    const keptId = members[0]?.competition.poolId ?? leaderId;
    for (const { competition, stored } of members) {
      if (stored && competition.poolId !== keptId) absorbed.set(competition.poolId, keptId);
      competition.poolId = keptId;
    }
  }
  return absorbed;
}
