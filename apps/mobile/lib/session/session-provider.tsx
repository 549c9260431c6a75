import { ApiProvider } from "@brierly/api-client/provider";
import { createQueryClient } from "@brierly/api-client/query-client";
import type { ApiError } from "@brierly/shared/errors";
import type { Route } from "@brierly/shared/route";
import type { UrlParts } from "@brierly/shared/route-url";
import { idParams } from "@brierly/shared/schemas/fields";
import type { User } from "@brierly/shared/schemas/user";
import type { Tier } from "@brierly/shared/tiers";
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";

import { eventPath, openPaywall } from "../navigation";
import { createOfflineCache } from "../offline/offline-cache";
import { useServices } from "../services/services";
import { useProvided } from "../use-provided";
import { createSession, type Session } from "./session";

export interface Viewer {
  signedIn: boolean;
  /** Null for a guest, and for a member whose record has been neither saved nor reached. */
  user: User | null;
  /** Free for a guest. */
  tier: Tier;
}

const SessionContext = createContext<Session | null>(null);
const ViewerContext = createContext<Viewer | null>(null);

function onUpgradeNeeded(error: ApiError, route: Route, { params }: UrlParts): void {
  if (error.code === "tier_required") {
    openPaywall(route.feature);
    return;
  }
  const wanted = idParams.safeParse(params).data;
  openPaywall("quota", wanted && eventPath(wanted.id));
}

/** Draws nothing until the saved session and its cache have been read. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { api, sessionStore } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [session] = useState(() => {
    const offlineCache = createOfflineCache(queryClient);
    return createSession({ api, sessionStore, queryClient, offlineCache, onUpgradeNeeded });
  });
  const { restored, token, user } = useSyncExternalStore(session.subscribe, session.getState);
  const signedIn = token !== null;
  const tier = user?.tier ?? "free";

  const viewer = useMemo(() => ({ signedIn, user, tier }), [signedIn, user, tier]);
  const caller = useMemo(
    () => ({ call: session.call, tier: signedIn ? tier : null }),
    [session, signedIn, tier],
  );

  useEffect(() => void session.restore(), [session]);

  // Runs after the screens have redrawn, so it asks only for what the new account or tier may read.
  useEffect(() => {
    void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [queryClient, token, tier]);

  if (!restored) return null;
  return (
    <SessionContext value={session}>
      <ViewerContext value={viewer}>
        <ApiProvider caller={caller} queryClient={queryClient}>
          {children}
        </ApiProvider>
      </ViewerContext>
    </SessionContext>
  );
}

export function useSession(): Viewer {
  return useProvided(ViewerContext);
}

export function useSessionActions(): Session {
  return useProvided(SessionContext);
}
