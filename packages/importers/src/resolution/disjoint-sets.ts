/** Ids joined into groups, each known by its leader. */
export class DisjointSets {
  private readonly leaders = new Map<string, string>();

  leaderOf(id: string): string {
    let leader = id;
    for (let next = this.leaders.get(id); next; next = this.leaders.get(next)) leader = next;
    if (leader !== id) this.leaders.set(id, leader);
    return leader;
  }

  /** The leader of `keptId` leads the joined group. */
  join(keptId: string, joiningId: string): void {
    const kept = this.leaderOf(keptId);
    const joining = this.leaderOf(joiningId);
    if (kept !== joining) this.leaders.set(joining, kept);
  }
}
