import { compareText, groupBy } from "@brierly/shared/collections";

import { STAFF_SOURCE } from "../channel";
import { refuse } from "../refusal";
import type { Decision, Decisions } from "./decisions";
import type { Directory } from "./directory";
import { idKey, nameKey, type Entity } from "./entity";
import { findAliased, findEntity, findMeant, type Claim } from "./find-entity";
import type { Identities } from "./identities";
import type { Mention } from "./mentions";

const OPERATOR_SOURCE = "operator";

function keysOf(mention: Mention): string[] {
  const { source, sourceId, name } = mention;
  const ids = sourceId === undefined ? [] : [idKey(mention, source, sourceId)];
  return [...ids, nameKey(mention, name)];
}

async function loadKnown({ directory, survey }: Identities, decisions: Decisions): Promise<void> {
  const mentions = survey.mentions.all;
  const decidedKeys = decisions.all.flatMap((decision) =>
    [decision.name, decision.sameAs ?? decision.name].map((name) => nameKey(decision, name)),
  );
  directory.include(
    await directory.catalogue.withKeys(mentions.flatMap(keysOf).concat(decidedKeys)),
  );

  const staffIds = mentions.flatMap(({ source, sourceId }) =>
    source === STAFF_SOURCE && sourceId ? sourceId : [],
  );
  await directory.loadIds([...staffIds, ...decisions.targetIds()]);
}

function claimOf(mention: Mention, identities: Identities): Claim {
  const teamIds = [...mention.teams].map((team) => identities.entityOf(team).id);
  const withinTeams = mention.kind === "player" && teamIds.length > 0;
  return { ...mention, scopes: withinTeams ? teamIds : [mention.competition?.tour ?? ""] };
}

/** Teams come before their players, and the surest claims first, whatever the order of rows. */
function inResolvingOrder(mentions: readonly Mention[], decisions: Decisions): Mention[] {
  const ranked = mentions.map((mention) => {
    const { kind, source, sourceId, name, teams } = mention;
    const doubts = [
      kind === "player",
      decisions.meaningOf(mention, name) !== undefined,
      decisions.on(mention, name)?.source !== undefined,
      teams.size === 0 && !mention.competition?.tour,
      sourceId === undefined,
      mention.competition?.fromFolder === true,
    ];
    return { mention, rank: `${doubts.map(Number).join("")} ${source} ${sourceId ?? ""}` };
  });
  ranked.sort((first, second) => compareText(first.rank, second.rank));
  return ranked.map(({ mention }) => mention);
}

function rememberClaim(directory: Directory, entity: Entity, claim: Claim, names: string[]): void {
  const { source, sourceId, scopes } = claim;
  if (sourceId !== undefined) {
    if (source === STAFF_SOURCE) return;
    const key = idKey(claim, source, sourceId);
    directory.addAlias(entity, { key, name: null, source, scope: "" });
  }
  const isNamed = entity.aliases.some((alias) => alias.name !== null);
  for (const name of isNamed ? names : [entity.name, ...names]) {
    const key = nameKey(claim, name);
    for (const scope of scopes) directory.addAlias(entity, { key, name, source, scope });
  }
}

/** A team follows a change of name under its id, when the source that named it makes one. */
function isRenamed(team: Entity, mention: Mention): boolean {
  const key = nameKey(mention, mention.name);
  return (
    team.kind === "team" &&
    mention.sourceId !== undefined &&
    team.aliases.every((alias) => alias.key !== key) &&
    team.aliases.some((alias) => alias.name === team.name && alias.source === mention.source) &&
    [...team.memberships.values()].every((lastDay) => lastDay < mention.lastDay)
  );
}

function identifyMention(mention: Mention, identities: Identities, decisions: Decisions): Entity {
  const { directory } = identities;
  const standsApart = decisions.on(mention, mention.name)?.source !== undefined;
  const claim = claimOf(mention, identities);
  const meaning = decisions.meaningOf(mention, mention.name);
  const entity = meaning
    ? findAliased(directory, claim, meaning)
    : findEntity(directory, { ...claim, standsApart });
  if (!meaning && isRenamed(entity, mention)) {
    entity.name = mention.name;
    directory.changed.add(entity);
  }
  rememberClaim(directory, entity, claim, [...mention.spellings.values()]);
  return entity;
}

/**
 * A decision on a name that no record uses yet, such as one that the feed was refused for.
 * False when it points to nothing known.
 */
function applyInAdvance(directory: Directory, decisions: Decisions, decision: Decision): boolean {
  const claim: Claim = { ...decision, source: OPERATOR_SOURCE, scopes: [""] };
  const meaning = decisions.meaningOf(decision, decision.name);
  if (meaning && !findMeant(directory, claim, meaning)) return false;

  const entity = meaning ? findAliased(directory, claim, meaning) : findEntity(directory, claim);
  const scopes = entity.aliases.filter((alias) => alias.name !== null).map((alias) => alias.scope);
  rememberClaim(directory, entity, scopes.length > 0 ? { ...claim, scopes } : claim, [
    decision.name,
  ]);
  if (entity.stored || meaning) return true;
  if (entity.kind === "competition") entity.competition ??= { kind: "league", poolId: entity.id };
  directory.changed.add(entity);
  return true;
}

/** Gives every mention its entity: a known one by id, alias or name, and otherwise a new one. */
export async function identify(identities: Identities, decisions: Decisions): Promise<void> {
  await loadKnown(identities, decisions);
  const unused = new Set(decisions.all.filter((decision) => decision.source === undefined));
  for (const mention of inResolvingOrder(identities.survey.mentions.all, decisions)) {
    identities.assign(mention, identifyMention(mention, identities, decisions));
    const decision = decisions.on(mention, mention.name);
    if (decision) unused.delete(decision);
  }

  for (const [origin, ofRow] of groupBy(unused, (decision) => decision.origin)) {
    const applied = ofRow.filter((decision) =>
      applyInAdvance(identities.directory, decisions, decision),
    );
    // Beside other files, a list of aliases may well speak of teams that are not in them.
    if (applied.length === 0 && identities.survey.mentions.all.length === 0) {
      refuse(origin, `nothing is known as "${ofRow[0]?.sameAs}"`);
    }
  }
}
