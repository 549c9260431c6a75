import { keptOffline } from "@brierly/api-client/hooks";
import type { Query, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from "@tanstack/react-query-persist-client";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import { createSqlitePersister, openCacheDatabase } from "./sqlite-persister";

/** Raise it when a saved answer changes shape: rows of any other version are dropped. */
const CACHE_VERSION = 1;

export interface OfflineCache {
  /** Drops what any other session saved, loads what this one did, and saves from here on. */
  attach(sessionToken: string | null): Promise<void>;
}

function isWorthSaving(query: Query): boolean {
  return query.meta?.keepOffline === true && query.state.data !== undefined;
}

/** The cache is a convenience: where the database fails or cannot open, the app runs without it. */
export function createOfflineCache(queryClient: QueryClient): OfflineCache {
  const opening = openCacheDatabase().catch(() => null);
  let persister: Persister | null = null;
  let lastTask: Promise<void> = Promise.resolve();
  let saveIsQueued = false;

  function inTurn(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask
      .then(task)
      .catch(() => persister?.removeClient())
      .catch(() => undefined);
    return lastTask;
  }

  async function save(): Promise<void> {
    saveIsQueued = false;
    if (!persister) return;
    const dehydrateOptions = { shouldDehydrateQuery: isWorthSaving };
    await persistQueryClientSave({ queryClient, persister, dehydrateOptions });
  }

  async function restore(sessionToken: string | null): Promise<void> {
    const database = await opening;
    if (!database) return;
    const session = await digestStringAsync(CryptoDigestAlgorithm.SHA256, sessionToken ?? "guest");
    persister = createSqlitePersister(database, `${CACHE_VERSION}:${session}`);
    const hydrateOptions = { defaultOptions: { queries: keptOffline } };
    await persistQueryClientRestore({ queryClient, persister, hydrateOptions });
  }

  queryClient.getQueryCache().subscribe(({ type }) => {
    // An answer put there by hand is only known to be worth saving once a screen watches it.
    const mayHaveChanged = type === "updated" || type === "removed" || type === "observerAdded";
    if (!mayHaveChanged || saveIsQueued) return;
    saveIsQueued = true;
    // Encoding a long list must not lengthen the task that has just read it.
    setTimeout(() => void inTurn(save));
  });

  return {
    attach(sessionToken) {
      persister = null;
      return inTurn(() => restore(sessionToken));
    },
  };
}
