import { createHttpApi } from "@brierly/api-client/http-api";
import { answerKey } from "@brierly/api-client/keys";
import type { Caller } from "@brierly/api-client/provider";
import { hasErrorCode } from "@brierly/shared/errors";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import { CONSOLE_HEADER } from "@brierly/shared/schemas/staff";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

/** How often the queue and the state of the service are read again. */
export const polled = { refetchInterval: 10_000 };

export const api = createHttpApi({
  baseUrl: "",
  // An edit waits for any import of the same competition.
  timeoutMs: 5 * MINUTE_MS,
  fetch(url, init) {
    const headers = new Headers(init.headers);
    headers.set(CONSOLE_HEADER, "1");
    return fetch(url, { ...init, headers });
  },
});

export const caller: Caller = {
  tier: null,
  call: (route, input, signal) => api.call(route, input, { signal }),
};

const sessionKey = answerKey(staffRoutes.session, {});

/** Any 401 has the session read again, which brings the sign-in page. */
export function createConsoleQueryClient(): QueryClient {
  function onError(error: Error): void {
    if (hasErrorCode(error, "unauthenticated") && queryClient.getQueryData(sessionKey)) {
      void queryClient.resetQueries({ queryKey: sessionKey });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { retry: false, networkMode: "always" },
      mutations: { networkMode: "always" },
    },
  });
  return queryClient;
}
