import { UnreachableError, type Api } from "@brierly/api-client/api";
import { ApiError } from "@brierly/shared/errors";
import { operationsRoutes } from "@brierly/shared/routes/operations";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

const PROBE_EVERY_MS = 5000;

/** Online means that our server answers, which a connected device does not prove. */
export async function noteReachability<Answer>(call: Promise<Answer>): Promise<Answer> {
  // An answer that was already on its way says nothing about a network that has since dropped.
  const wasOffline = !onlineManager.isOnline();
  try {
    const answer = await call;
    if (wasOffline) onlineManager.setOnline(true);
    return answer;
  } catch (error) {
    if (error instanceof UnreachableError) onlineManager.setOnline(false);
    if (wasOffline && error instanceof ApiError) onlineManager.setOnline(true);
    throw error;
  }
}

function probe(api: Api): void {
  noteReachability(api.call(operationsRoutes.health, {})).catch(() => undefined);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Follows the network and the app's visibility, and keeps trying the server while it is away. */
export function useConnectivityWatch(api: Api): void {
  const online = useOnline();

  useEffect(() => {
    // The listener reports only changes, and a fresh cache may leave nothing else to ask.
    probe(api);
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!onlineManager.isOnline()) probe(api);
    });
    const visibility = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
    });
    return () => {
      network.remove();
      visibility.remove();
    };
  }, [api]);

  useEffect(() => {
    if (online) return undefined;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) probe(api);
    }, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [api, online]);
}
