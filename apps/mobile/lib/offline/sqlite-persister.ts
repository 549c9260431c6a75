import type { Persister } from "@tanstack/react-query-persist-client";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import {
  cacheBounds,
  decodeAnswer,
  encodeAnswer,
  withinBounds,
  type SavedAnswer,
} from "./saved-answers";

export async function openCacheDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync("offline-cache.db");
  await database.execAsync(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS answers (
      key TEXT PRIMARY KEY,
      owner TEXT NOT NULL,
      saved_at REAL NOT NULL,
      content TEXT NOT NULL
    );
  `);
  return database;
}

/** Keeps one row for each answer, so that a change writes only what changed. */
export function createSqlitePersister(database: SQLiteDatabase, owner: string): Persister {
  const onDisk = new Map<string, SavedAnswer["state"]>();
  const measured = new Map<string, { data: unknown; length: number }>();
  /** Encoding a long list is the costly step, so what was just measured is not encoded again. */
  const justEncoded = new WeakMap<SavedAnswer, string>();

  function lengthOf(answer: SavedAnswer): number {
    const known = measured.get(answer.queryHash);
    if (known && known.data === answer.state.data) return known.length;
    const content = encodeAnswer(answer);
    justEncoded.set(answer, content);
    measured.set(answer.queryHash, { data: answer.state.data, length: content.length });
    return content.length;
  }

  async function write(answer: SavedAnswer): Promise<void> {
    const { queryHash, state } = answer;
    const saved = onDisk.get(queryHash);
    if (saved?.data !== state.data) {
      const content = justEncoded.get(answer) ?? encodeAnswer(answer);
      const row = [queryHash, owner, state.dataUpdatedAt, content];
      await database.runAsync("REPLACE INTO answers VALUES (?, ?, ?, ?)", row);
    } else if (saved?.dataUpdatedAt !== state.dataUpdatedAt) {
      await database.runAsync("UPDATE answers SET saved_at = ? WHERE key = ?", [
        state.dataUpdatedAt,
        queryHash,
      ]);
    }
    onDisk.set(queryHash, state);
  }

  return {
    async restoreClient() {
      const oldest = Date.now() - cacheBounds.ageMs;
      await database.runAsync("DELETE FROM answers WHERE owner <> ? OR saved_at < ?", [
        owner,
        oldest,
      ]);
      const rows = await database.getAllAsync<{ saved_at: number; content: string }>(
        "SELECT saved_at, content FROM answers",
      );
      const queries = rows.map((row) => {
        const answer = decodeAnswer(row.content, row.saved_at);
        onDisk.set(answer.queryHash, answer.state);
        measured.set(answer.queryHash, { data: answer.state.data, length: row.content.length });
        return answer;
      });
      return { timestamp: Date.now(), buster: "", clientState: { queries, mutations: [] } };
    },

    async persistClient({ clientState, timestamp }) {
      const kept = withinBounds(clientState.queries, lengthOf, timestamp);
      const keptKeys = new Set(kept.map((answer) => answer.queryHash));
      // One transaction, so that a lower tier is never saved beside a higher tier's analyses.
      await database.withTransactionAsync(async () => {
        for (const key of onDisk.keys()) {
          if (keptKeys.has(key)) continue;
          await database.runAsync("DELETE FROM answers WHERE key = ?", [key]);
          onDisk.delete(key);
        }
        for (const answer of kept) await write(answer);
      });
    },

    async removeClient() {
      onDisk.clear();
      await database.runAsync("DELETE FROM answers");
    },
  };
}
