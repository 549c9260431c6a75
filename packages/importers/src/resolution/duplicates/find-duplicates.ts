import { getOrCreate, unique } from "@brierly/shared/collections";

import type { Decisions } from "../names/decisions";
import type { Entity } from "../names/entity";
import type { Identities } from "../names/identities";
import type { Suggestion } from "../refusal";
import { findHomonyms } from "./homonyms";
import { Inquiry, type Lead } from "./inquiry";
import { sameTeamsLeads } from "./lookalike-competitions";
import { amongNeighbours, lookalikeTeamLeads } from "./lookalike-teams";
import { sameMatchLeads, sameOpponentLeads, sameResultLeads } from "./schedule-evidence";

/** Matches that must coincide before a source is doubted on two names that it keeps apart. */
const BEYOND_COINCIDENCE = 3;

function beyondCoincidence(inquiry: Inquiry, leads: Lead[]): Lead[] {
  return leads.filter(
    ({ newcomer, other, weight }) =>
      weight >= BEYOND_COINCIDENCE || !inquiry.oneSourceKeepsBoth(newcomer, other),
  );
}

function teamIdsOf(player: Entity): string[] {
  return unique(player.aliases.map((alias) => alias.scope).filter(Boolean));
}

/** Team-mates with like names from different sources, such as "M. Okafor" and "Musa Okafor". */
async function teamMateLeads(inquiry: Inquiry): Promise<Lead[]> {
  const { directory } = inquiry.identities;
  const newcomers = inquiry.newcomers("player");
  if (newcomers.length === 0) return [];
  directory.include(await directory.catalogue.playersOf(unique(newcomers.flatMap(teamIdsOf))));

  const squads = new Map<string, Entity[]>();
  for (const player of directory.all()) {
    if (player.kind !== "player") continue;
    for (const teamId of teamIdsOf(player)) getOrCreate(squads, teamId, () => []).push(player);
  }
  return newcomers.flatMap((player) => {
    const sources = new Set(player.aliases.map((alias) => alias.source));
    return teamIdsOf(player)
      .flatMap((teamId) => squads.get(teamId) ?? [])
      .filter((mate) => !mate.aliases.some((alias) => sources.has(alias.source)))
      .flatMap((mate) => inquiry.spellingLeads(player, mate));
  });
}

/** The new names that probably mean something already named, from the surest evidence down. */
export async function findDuplicates(
  identities: Identities,
  decisions: Decisions,
): Promise<Suggestion[]> {
  const inquiry = new Inquiry(identities, decisions);
  async function compareCompetitions(): Promise<void> {
    inquiry.follow(beyondCoincidence(inquiry, await sameMatchLeads(inquiry)));
    inquiry.follow(await sameTeamsLeads(inquiry));
  }

  inquiry.follow(await sameResultLeads(inquiry));
  const lookalikes = await lookalikeTeamLeads(inquiry);
  inquiry.follow(lookalikes.filter((lead) => lead.likeness === "strong"));

  // Teams give competitions away and competitions teams, so go round until nothing more turns up.
  let found: number;
  do {
    await compareCompetitions();
    found = inquiry.suggestions.length;
    inquiry.follow(beyondCoincidence(inquiry, await sameOpponentLeads(inquiry)));
    inquiry.follow(amongNeighbours(inquiry, lookalikes));
  } while (inquiry.suggestions.length > found);

  inquiry.follow(await teamMateLeads(inquiry));
  return [...inquiry.suggestions, ...findHomonyms(inquiry, decisions)];
}
