import { foldName } from "@brierly/shared/records/names";
import { validate as isUuid } from "uuid";

import { STAFF_SOURCE } from "../channel";
import { deriveId } from "../ids";
import { refuse } from "../refusal";
import type { Directory } from "./directory";
import { everydayKind, hasIdFrom, idKey, nameKey, type Alias, type Entity } from "./entity";
import type { Mention } from "./mentions";

/** What a source says of someone, with the teams or tour within which the name applies. */
export interface Claim extends Pick<
  Mention,
  "sportId" | "kind" | "source" | "sourceId" | "name" | "origin"
> {
  scopes: string[];
  /** The operator says that other sources mean someone else by this name. */
  standsApart?: boolean;
}

function withOurId(directory: Directory, claim: Claim, id: string): Entity {
  const entity = directory.find(id);
  if (entity?.sportId === claim.sportId && entity.kind === claim.kind) return entity;
  return refuse(claim.origin, `no ${claim.sportId} ${everydayKind(claim)} has the id ${id}`);
}

function withSourceId(directory: Directory, claim: Claim): Entity | undefined {
  const { source, sourceId } = claim;
  if (sourceId === undefined) return undefined;
  if (source === STAFF_SOURCE) return withOurId(directory, claim, sourceId);
  return directory.withKey(idKey(claim, source, sourceId))[0];
}

/** Those who go by the name, narrowed to the closest kind of agreement that any of them shows. */
function namesakes(directory: Directory, claim: Claim): Entity[] {
  const { source, sourceId, scopes } = claim;
  const key = nameKey(claim, claim.name);
  const candidates = directory
    .withKey(key)
    .filter((entity) => sourceId === undefined || !hasIdFrom(entity, source))
    .filter(
      ({ aliases }) => !claim.standsApart || aliases.some((alias) => alias.source === source),
    );

  const agreements: ((aliases: Alias[]) => boolean)[] = [
    (aliases) => aliases.some((alias) => scopes.includes(alias.scope) && alias.source === source),
    (aliases) => aliases.some((alias) => scopes.includes(alias.scope)),
    (aliases) => scopes.includes("") || aliases.every((alias) => alias.scope === ""),
  ];
  for (const agrees of agreements) {
    const found = candidates.filter(({ aliases }) =>
      agrees(aliases.filter((alias) => alias.key === key)),
    );
    if (found.length > 0) return found;
  }
  return [];
}

function withName(directory: Directory, claim: Claim): Entity | undefined {
  const found = namesakes(directory, claim);
  if (found.length > 1 && claim.kind === "team") {
    const ids = found.map((entity) => entity.id).join(" or ");
    refuse(claim.origin, `"${claim.name}" could be ${ids}; give one of them as its alias`);
  }
  return found.length === 1 ? found[0] : undefined;
}

function create(directory: Directory, claim: Claim): Entity {
  const { sportId, kind, source, sourceId, name, scopes } = claim;
  const identity = sourceId === undefined ? [foldName(name), ...scopes] : [source, sourceId];
  const id = deriveId(sportId, kind, ...identity, ...(claim.standsApart ? [source] : []));
  directory.include([
    { id, sportId, kind, name, stored: false, aliases: [], memberships: new Map() },
  ]);
  return directory.get(id);
}

/** The entity that an alias points to, by its name or its id. */
export function findMeant(directory: Directory, claim: Claim, meaning: string): Entity | undefined {
  if (isUuid(meaning)) return withOurId(directory, claim, meaning);
  const meant = { ...claim, name: meaning, sourceId: undefined };
  return withName(directory, meant) ?? withName(directory, { ...meant, scopes: [""] });
}

export function findEntity(directory: Directory, claim: Claim): Entity {
  return withSourceId(directory, claim) ?? withName(directory, claim) ?? create(directory, claim);
}

/** The entity behind a name that the operator says means another. */
export function findAliased(directory: Directory, claim: Claim, meaning: string): Entity {
  const meant = findMeant(directory, claim, meaning);
  const identified = withSourceId(directory, claim);
  const holders = identified ? [identified] : namesakes(directory, claim);
  const stored = holders.filter((entity) => entity.stored);
  if (meant && stored.length > 0 && !stored.includes(meant)) {
    const fix = meant.stored
      ? "merge the two in the console"
      : "write the alias the other way round";
    refuse(claim.origin, `"${claim.name}" is already stored apart from "${meant.name}"; ${fix}`);
  }
  return meant ?? stored[0] ?? create(directory, { ...claim, name: meaning });
}
