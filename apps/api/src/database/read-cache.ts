import { LRUCache } from "lru-cache";

import { EVERYTHING, type ChangeNotices } from "./change-notices";

export interface CachedRead<Question, Value> {
  load(question: Question): Promise<Value>;
  keyOf(question: Question): string;
  /** A notice of any of these drops the value. */
  topicsOf(question: Question): string[];
  capacity: number;
  /** How much of the capacity a value takes: 1 unless given. */
  sizeOf?(value: Value): number;
}

interface Entry<Value> {
  topics: string[];
  value: Promise<Value>;
}

/**
 * A read that is never staler than the database: each call first hears of every commit before it,
 * on any server, and goes to the database itself while it cannot.
 */
export function cacheRead<Question, Value>(
  notices: ChangeNotices,
  { load, keyOf, topicsOf, capacity, sizeOf = () => 1 }: CachedRead<Question, Value>,
): (question: Question) => Promise<Value> {
  const entries = new LRUCache<string, Entry<Value>>({ maxSize: capacity });

  notices.subscribe((changed) => {
    if (changed.has(EVERYTHING)) return entries.clear();
    const stale = [...entries].filter(([, { topics }]) =>
      topics.some((topic) => changed.has(topic)),
    );
    for (const [key] of stale) entries.delete(key);
  });

  /** The entry is there while it loads, so that callers share it and a notice can still drop it. */
  async function loadAndKeep(key: string, question: Question): Promise<Value> {
    const entry = { topics: topicsOf(question), value: load(question) };
    const takeBack = (): boolean => entries.peek(key) === entry && entries.delete(key);
    entries.set(key, entry, { size: 1 });
    try {
      const value = await entry.value;
      if (takeBack()) entries.set(key, entry, { size: sizeOf(value) });
      return value;
    } catch (error) {
      takeBack();
      throw error;
    }
  }

  return async (question) => {
    if (!(await notices.catchUp())) return load(question);
    const key = keyOf(question);
    return entries.get(key)?.value ?? loadAndKeep(key, question);
  };
}
