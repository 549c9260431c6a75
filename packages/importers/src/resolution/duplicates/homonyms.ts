import { groupBy } from "@brierly/shared/collections";
import { isIndividual } from "@brierly/shared/sports";

import type { Decisions } from "../names/decisions";
import type { Entity } from "../names/entity";
import type { Mention } from "../names/mentions";
import type { Suggestion } from "../refusal";
import type { Inquiry } from "./inquiry";

const FEWEST_OPPONENTS = 8;
/** Two sources that spell more teams than this alike are speaking of the same teams. */
const MOST_COINCIDENCES = 2;

function isKnownBeyond(team: Entity, source: string): boolean {
  return team.aliases.some((alias) => alias.source !== source);
}

/** Teams that this import reaches by a name from a source that had not spoken of them before. */
function newlyJoined({ identities }: Inquiry): Mention[] {
  const added = new Set(identities.directory.newAliases.map(({ alias }) => alias));
  return identities.survey.mentions.all.filter((mention) => {
    const { kind, sportId, source, results } = mention;
    if (kind !== "team" || isIndividual(sportId)) return false;
    const team = identities.entityOf(mention);
    const isNewToIt = team.aliases.every((alias) => alias.source !== source || added.has(alias));
    const joins =
      team.stored || identities.mentionsOf(team).some((other) => other.results > results);
    return isNewToIt && joins && isKnownBeyond(team, source);
  });
}

function opponentsOf({ identities }: Inquiry, mention: Mention): Entity[] {
  const opponents = new Set<Entity>();
  for (const { home, away } of identities.survey.log) {
    if (home === mention.place) opponents.add(identities.entityAt(away));
    if (away === mention.place) opponents.add(identities.entityAt(home));
  }
  return [...opponents];
}

/** Names that two sources share although they share nothing else, as a club and a country may. */
export function findHomonyms(inquiry: Inquiry, decisions: Decisions): Suggestion[] {
  const bySource = groupBy(newlyJoined(inquiry), ({ sportId, source }) => `${sportId} ${source}`);
  return [...bySource.values()]
    .filter((mentions) => mentions.length <= MOST_COINCIDENCES)
    .flat()
    .flatMap((mention) => {
      const { sportId, kind, name, source, origin } = mention;
      const opponents = opponentsOf(inquiry, mention);
      const hasCommonOpponent = opponents
        .flatMap((opponent) => inquiry.groupOf(opponent))
        .some((opponent) => isKnownBeyond(opponent, source));
      if (decisions.on(mention, name) || opponents.length < FEWEST_OPPONENTS || hasCommonOpponent) {
        return [];
      }
      const evidence = `the same name, but none of its ${opponents.length} opponents in common`;
      return { sportId, kind, name, sameAs: null, source, origin, evidence };
    });
}
