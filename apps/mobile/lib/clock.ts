import type { Api } from "@brierly/api-client/api";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo, useSyncExternalStore } from "react";

import { useServices } from "./services/services";

const CHECK_EVERY_MS = 1000;

/** What the server's clock read at a moment that the device timed. */
export function onServerClock(api: Api, deviceTime: number): Date {
  return new Date(deviceTime + api.now().getTime() - Date.now());
}

/** The server's time, rounded down to a step. The component redraws once a step. */
export function useNow(stepMs: number = MINUTE_MS): Date {
  const { api } = useServices();
  const queryClient = useQueryClient();

  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, CHECK_EVERY_MS);
      // Any answer may correct our idea of the server's clock.
      const stopWatching = queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === "updated") notifyManager.schedule(check);
      });
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    },
    [queryClient],
  );

  const steps = useSyncExternalStore(subscribe, () => Math.floor(api.now().getTime() / stepMs));
  return useMemo(() => new Date(steps * stepMs), [steps, stepMs]);
}
