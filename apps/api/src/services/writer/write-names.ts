import type { Survey } from "@brierly/importers/resolution/names/survey";
import { joinPools } from "@brierly/importers/resolution/pools";
import {
  resolveNames,
  type NameOptions,
  type Resolution,
} from "@brierly/importers/resolution/resolve-names";
import { unique } from "@brierly/shared/collections";

import { storedCatalogue } from "../../repositories/catalogue";
import { movePools, saveResolution } from "../../repositories/catalogue-writes";
import { lockCompetitions, lockNames, lockSports } from "../../repositories/write-locks";
import type { ChangeContext } from "../changes/change";

function addsNames({ identities, memberships }: Resolution): boolean {
  return identities.directory.newAliases.length > 0 || memberships.some(({ isNew }) => isNew);
}

/** Most live updates name nothing new, and so need not wait for an import that does. */
async function resolveSafely(
  { db, channel }: ChangeContext,
  survey: Survey,
  options: NameOptions,
): Promise<Resolution> {
  const sportIds = unique(survey.mentions.all.map((mention) => mention.sportId));
  await lockSports(db, sportIds, "shared");
  if (channel !== "file") {
    const resolution = await resolveNames(survey, storedCatalogue(db), options);
    if (!addsNames(resolution)) return resolution;
  }
  await lockNames(db, sportIds);
  return resolveNames(survey, storedCatalogue(db), options);
}

/** Identifies and stores everything that an import names, and joins the pools that it links. */
export async function writeNames(
  context: ChangeContext,
  survey: Survey,
  options: NameOptions,
): Promise<{ resolution: Resolution; absorbedPools: Map<string, string> }> {
  const { db } = context;
  const resolution = await resolveSafely(context, survey, options);
  const entrants = resolution.memberships.filter(({ isNew }) => isNew).map(({ team }) => team);
  const absorbedPools = await joinPools(resolution.identities.directory, unique(entrants));

  const competitionIds = [...resolution.competitions].map((competition) => competition.id);
  await lockCompetitions(db, competitionIds, [...absorbedPools.keys()]);
  await saveResolution(db, resolution);
  await movePools(db, absorbedPools);
  return { resolution, absorbedPools };
}
