import { compareText, getOrCreate } from "@brierly/shared/collections";
import { sum } from "@brierly/shared/numbers";

import { FEED_SOURCE } from "../channel";
import { DisjointSets } from "../disjoint-sets";
import type { Decisions } from "../names/decisions";
import { hasIdFrom, nameKey, spellingsOf, type Entity, type EntityKind } from "../names/entity";
import type { Identities } from "../names/identities";
import type { Suggestion } from "../refusal";
import { closenessOf, likenessOf, type Likeness } from "./spelling";
import { wordsOf } from "./words";

/** With this many results under it, a name is its source's settled spelling rather than a slip. */
const SETTLED_RESULTS = 5;

/** A reason to think that two entities are one. */
export interface Lead {
  newcomer: Entity;
  other: Entity;
  weight: number;
  evidence: string;
}

export interface SpellingLead extends Lead {
  likeness: Likeness;
}

function sharedSources(first: Entity, second: Entity): string[] {
  const sources = new Set(first.aliases.map((alias) => alias.source));
  return second.aliases.map((alias) => alias.source).filter((source) => sources.has(source));
}

/** The search for duplicates in one import. Each suggestion counts as evidence for the next. */
export class Inquiry {
  readonly suggestions: Suggestion[] = [];
  private readonly undecided: Set<Entity>;
  private readonly suspected = new DisjointSets();
  private readonly groups = new Map<string, Entity[]>();
  private readonly words = new Map<Entity, string[][]>();
  private readonly files = new Map<Entity, Set<string>>();

  constructor(
    readonly identities: Identities,
    decisions: Decisions,
  ) {
    const isDifferent = (entity: Entity): boolean =>
      [entity, ...identities.mentionsOf(entity)].some(
        (named) => decisions.on(named, named.name)?.sameAs === null,
      );
    const added = [...identities.directory.changed].filter((entity) => !entity.stored);
    this.undecided = new Set(added.filter((entity) => !isDifferent(entity)));
  }

  /** New entities on which there is neither a decision nor a suggestion yet. */
  newcomers(kind: EntityKind): Entity[] {
    return [...this.undecided].filter((entity) => entity.kind === kind);
  }

  /** The id that an entity would have if the suggestions so far were accepted. */
  likelyId(id: string): string {
    return this.suspected.leaderOf(id);
  }

  groupOf(entity: Entity): Entity[] {
    return this.groups.get(this.likelyId(entity.id)) ?? [entity];
  }

  competitionIdsOf(team: Entity): string[] {
    return this.groupOf(team).flatMap((member) => [...member.memberships.keys()]);
  }

  isSettled(entity: Entity): boolean {
    return entity.stored || this.resultsOf(entity) >= SETTLED_RESULTS;
  }

  /** A source that keeps to both names means two things by them, however alike they are. */
  oneSourceKeepsBoth(first: Entity, second: Entity): boolean {
    const sources = sharedSources(first, second);
    if (sources.includes(FEED_SOURCE)) return true;
    return sources.length > 0 && this.isSettled(first) && this.isSettled(second);
  }

  /** Side by side in one file, or under two ids of one source. */
  areDifferent(first: Entity, second: Entity): boolean {
    const otherFiles = this.filesOf(second);
    for (const file of this.filesOf(first)) if (otherFiles.has(file)) return true;
    return (
      first.sportId !== second.sportId ||
      first.aliases.some((alias) => alias.name === null && hasIdFrom(second, alias.source))
    );
  }

  spellingLeads(newcomer: Entity, other: Entity): SpellingLead[] {
    if (newcomer === other || this.areDifferent(newcomer, other)) return [];
    return this.wordsOf(newcomer).flatMap((words) =>
      this.wordsOf(other).flatMap((otherWords) => {
        const likeness = likenessOf(words, otherWords);
        if (!likeness) return [];
        const weight = closenessOf(words, otherWords);
        return { newcomer, other, likeness, weight, evidence: "similar spelling" };
      }),
    );
  }

  /** Turns leads into suggestions, the weightiest first, passing over those that contradict one. */
  follow(leads: readonly Lead[]): void {
    const ordered = leads.toSorted(
      (first, second) =>
        second.weight - first.weight || compareText(first.other.id, second.other.id),
    );
    for (const lead of ordered) this.suggest(lead);
  }

  private suggest({ newcomer, other, evidence }: Lead): void {
    const { directory } = this.identities;
    const [kept, joining] = [newcomer, other]
      .map((entity) => directory.get(this.likelyId(entity.id)))
      .sort((first, second) => this.compareStanding(first, second));
    if (!kept || !joining || kept === joining || !this.undecided.has(joining)) return;

    const [keptGroup, joiningGroup] = [this.groupOf(kept), this.groupOf(joining)];
    const contradicts = keptGroup.some((member) =>
      joiningGroup.some((joiner) => this.areDifferent(member, joiner)),
    );
    const [mention] = this.identities.mentionsOf(joining);
    if (contradicts || !mention) return;

    this.suspected.join(kept.id, joining.id);
    this.groups.set(kept.id, [...keptGroup, ...joiningGroup]);
    this.undecided.delete(joining);
    const hasNamesake = directory.withKey(nameKey(kept, kept.name)).length !== 1;
    const sameAs = hasNamesake ? kept.id : kept.name;
    const { sportId, kind, name } = joining;
    this.suggestions.push({ sportId, kind, name, sameAs, evidence, origin: mention.origin });
  }

  /** The name to keep comes first: a known one, then one that is no folder's, then the most used. */
  private compareStanding(first: Entity, second: Entity): number {
    return (
      Number(second.stored) - Number(first.stored) ||
      Number(this.isFolderName(first)) - Number(this.isFolderName(second)) ||
      this.resultsOf(second) - this.resultsOf(first) ||
      compareText(first.aliases[0]?.source ?? "", second.aliases[0]?.source ?? "") ||
      compareText(first.name, second.name)
    );
  }

  isFolderName(entity: Entity): boolean {
    const mentions = this.identities.mentionsOf(entity);
    return !entity.stored && mentions.every((mention) => mention.competition?.fromFolder);
  }

  private resultsOf(entity: Entity): number {
    return sum(this.identities.mentionsOf(entity).map(({ results }) => results));
  }

  private wordsOf(entity: Entity): string[][] {
    return getOrCreate(this.words, entity, () => spellingsOf(entity).map(wordsOf));
  }

  private filesOf(entity: Entity): Set<string> {
    return getOrCreate(
      this.files,
      entity,
      () => new Set(this.identities.mentionsOf(entity).flatMap(({ files }) => [...files])),
    );
  }
}
