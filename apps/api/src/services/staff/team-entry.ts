import type { InjuryEntry } from "@brierly/shared/schemas/data-edits";

import type { Storage } from "../../dependencies";
import { loadNames } from "../../repositories/analysis-facts";
import { mergeTeams, type MergeOutcome, type TeamMerge } from "../sports-data/merge-teams";
import { reportInjury } from "../sports-data/staff-edits";
import { audited, type Actor } from "./audit";

async function nameOf({ db }: Storage, id: string): Promise<string> {
  const names = await loadNames(db, [id]);
  return names.get(id)?.name ?? id;
}

export async function enterMerge(
  storage: Storage,
  staff: Actor,
  teams: TeamMerge,
): Promise<MergeOutcome> {
  const done = await audited(storage, staff, async (transaction) => {
    const removed = await nameOf(transaction, teams.removedId);
    const kept = await nameOf(transaction, teams.keptId);
    const outcome = await mergeTeams(transaction, teams);
    return {
      action: "team.merge",
      subjectId: teams.keptId,
      detail: `${removed} into ${kept}`,
      outcome,
    };
  });
  return done.outcome;
}

export async function enterInjury(
  storage: Storage,
  staff: Actor,
  injury: InjuryEntry,
): Promise<void> {
  const { player, teamId, sportId, status } = injury;
  await audited(storage, staff, async (transaction) => {
    await reportInjury(transaction, injury);
    const name = "id" in player ? await nameOf(transaction, player.id) : player.name;
    return { action: "injury.report", subjectId: teamId ?? sportId, detail: `${name}: ${status}` };
  });
}
