export interface Named {
  name: string;
  position?: string;
}

/** Teams, players and competitions by id. */
export type Names = ReadonlyMap<string, Named>;

export function lookUp(names: Names, id: string): Named {
  const named = names.get(id);
  if (!named) throw new Error(`There is no name for ${id}.`);
  return named;
}
