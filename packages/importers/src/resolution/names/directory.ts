import { getOrCreate, unique } from "@brierly/shared/collections";

import { nameKey, type Alias, type Catalogue, type Entity } from "./entity";

/** The part of the catalogue that one import touches, and what the import adds to it. */
export class Directory {
  /** Entities that are new, or whose own fields have changed. */
  readonly changed = new Set<Entity>();
  readonly newAliases: { entity: Entity; alias: Alias }[] = [];
  private readonly byId = new Map<string, Entity>();
  private readonly byKey = new Map<string, Set<Entity>>();

  constructor(readonly catalogue: Catalogue) {}

  all(): Entity[] {
    return [...this.byId.values()];
  }

  find(id: string): Entity | undefined {
    return this.byId.get(id);
  }

  get(id: string): Entity {
    const entity = this.byId.get(id);
    if (!entity) throw new Error(`The directory has not loaded ${id}.`);
    return entity;
  }

  withKey(key: string): Entity[] {
    return [...(this.byKey.get(key) ?? [])];
  }

  /** An entity that is already here keeps what the import has done to it. */
  include(entities: readonly Entity[]): void {
    for (const entity of entities) {
      if (this.byId.has(entity.id)) continue;
      this.byId.set(entity.id, entity);
      for (const alias of entity.aliases) this.index(entity, alias);
    }
  }

  async loadIds(ids: Iterable<string>): Promise<void> {
    const missing = unique(ids).filter((id) => !this.byId.has(id));
    if (missing.length > 0) this.include(await this.catalogue.withIds(missing));
  }

  /** With those who share their names, so that it is known whether a name singles one out. */
  async loadWithNamesakes(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.loadIds(ids);
    const keys = unique(ids).map((id) => nameKey(this.get(id), this.get(id).name));
    this.include(await this.catalogue.withKeys(keys));
  }

  addAlias(entity: Entity, alias: Alias): void {
    const isKnown = entity.aliases.some(
      ({ key, source, scope }) =>
        key === alias.key && source === alias.source && scope === alias.scope,
    );
    if (isKnown) return;
    entity.aliases.push(alias);
    this.newAliases.push({ entity, alias });
    this.index(entity, alias);
  }

  private index(entity: Entity, alias: Alias): void {
    getOrCreate(this.byKey, alias.key, () => new Set()).add(entity);
  }
}
