import { hasErrorCode } from "@brierly/shared/errors";
import { QueryCache, QueryClient } from "@tanstack/react-query";

const FRESH_FOR_MS = 20_000;

function retriesOnce(failures: number, error: Error): boolean {
  return failures < 1 && hasErrorCode(error, "internal", "upstream_unavailable");
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A saved copy outlives a lost connection, but not the server's word that it is gone.
      onError: (error, query) => {
        if (hasErrorCode(error, "locked", "tier_required", "not_found", "not_generated")) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      queries: { staleTime: FRESH_FOR_MS, networkMode: "offlineFirst", retry: retriesOnce },
      // A change fails at once when offline. Queued, it would spend quota at some later surprise.
      mutations: { networkMode: "always" },
    },
  });
}
