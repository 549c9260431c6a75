import type { Problem } from "@brierly/shared/records/source";

import { findDuplicates } from "./duplicates/find-duplicates";
import { Decisions, type Decision } from "./names/decisions";
import { describeEntities, enterTeams, type Participation } from "./names/describe-entities";
import { Directory } from "./names/directory";
import type { Catalogue } from "./names/entity";
import { placeFolderFiles } from "./names/folder-competitions";
import { identify } from "./names/identify";
import { Identities } from "./names/identities";
import type { Survey } from "./names/survey";
import { ImportRefusedError } from "./refusal";

export interface NameOptions {
  decisions?: readonly Decision[];
  /** Asked once for each competition that has local times and no zone yet. */
  timezoneFor?(competitionName: string): string | undefined;
}

export interface Resolution extends Participation {
  identities: Identities;
  notes: Problem[];
}

/** Returns the names of the competitions that are still without the zone they need. */
function assignTimezones(
  { identities, withLocalTimes }: Resolution,
  options: NameOptions,
): string[] {
  const missing: string[] = [];
  for (const entity of withLocalTimes) {
    if (!entity.competition || entity.competition.timezone) continue;
    const names = [entity, ...identities.mentionsOf(entity)].map(({ name }) => name);
    entity.competition.timezone = names.map((name) => options.timezoneFor?.(name)).find(Boolean);
    identities.directory.changed.add(entity);
    if (!entity.competition.timezone) missing.push(entity.name);
  }
  return missing;
}

/** Identifies everything that an import names, or refuses it with the questions that remain. */
export async function resolveNames(
  survey: Survey,
  catalogue: Catalogue,
  options: NameOptions,
): Promise<Resolution> {
  const decisions = new Decisions(options.decisions ?? []);
  const identities = new Identities(survey, new Directory(catalogue));
  await identify(identities, decisions);
  describeEntities(identities);
  const notes = await placeFolderFiles(identities, decisions);
  const resolution = { identities, notes, ...enterTeams(identities) };

  const suggestions = await findDuplicates(identities, decisions);
  const needTimezone = assignTimezones(resolution, options);
  if (suggestions.length > 0 || needTimezone.length > 0) {
    throw new ImportRefusedError({ suggestions, needTimezone });
  }
  return resolution;
}
