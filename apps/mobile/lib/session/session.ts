import type { Api } from "@brierly/api-client/api";
import { forgetEverything, stripToTier } from "@brierly/api-client/cache-rules";
import { keptOffline } from "@brierly/api-client/hooks";
import { answerKey } from "@brierly/api-client/keys";
import type { Call } from "@brierly/api-client/provider";
import { ApiError, hasErrorCode } from "@brierly/shared/errors";
import type { Route } from "@brierly/shared/route";
import type { UrlParts } from "@brierly/shared/route-url";
import { authRoutes } from "@brierly/shared/routes/auth";
import { meRoutes } from "@brierly/shared/routes/me";
import type { AuthProvider, SignInRequest, User } from "@brierly/shared/schemas/user";
import { tierReaches } from "@brierly/shared/tiers";
import type { QueryClient } from "@tanstack/react-query";

import { noteReachability } from "../offline/connectivity";
import type { OfflineCache } from "../offline/offline-cache";
import { recallServerClock } from "../offline/saved-clock";
import type { SessionStore } from "../services/services";

export interface SessionState {
  restored: boolean;
  token: string | null;
  user: User | null;
}

export interface Session {
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  call: Call;
  restore: () => Promise<void>;
  signIn: (provider: AuthProvider, request: SignInRequest) => Promise<void>;
  signOut: () => Promise<void>;
  /** Forgets a session that the server has already ended, as it does on deletion. */
  forget: () => Promise<void>;
  /** Takes the member from any answer that carries one, such as a verified purchase. */
  setUser: (user: User) => void;
  refreshUser: () => Promise<void>;
}

interface SessionParts {
  api: Api;
  sessionStore: SessionStore;
  queryClient: QueryClient;
  offlineCache: OfflineCache;
  onUpgradeNeeded: (error: ApiError, route: Route, input: UrlParts) => void;
}

const userKey = answerKey(meRoutes.read, {});

export function createSession(parts: SessionParts): Session {
  const { api, sessionStore, queryClient, offlineCache, onUpgradeNeeded } = parts;
  const listeners = new Set<() => void>();
  let state: SessionState = { restored: false, token: null, user: null };

  function update(changes: Partial<SessionState>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function followCachedUser(): void {
    const before = state.user;
    const user = queryClient.getQueryData(userKey)?.user ?? null;
    if (user === null || user === before || state.token === null) return;
    update({ user });
    if (before && !tierReaches(user.tier, before.tier)) stripToTier(queryClient, user.tier);
  }

  function setUser(user: User): void {
    queryClient.setQueryData(userKey, { user });
  }

  function refreshUser(): Promise<void> {
    return queryClient.prefetchQuery({
      queryKey: userKey,
      queryFn: ({ signal }) => call(meRoutes.read, {}, signal),
      staleTime: 0,
      ...keptOffline,
    });
  }

  async function switchAccount(token: string | null, user: User | null): Promise<void> {
    const attached = offlineCache.attach(token);
    forgetEverything(queryClient);
    update({ token, user });
    if (user) setUser(user);
    await attached;
  }

  async function forget(): Promise<void> {
    await Promise.all([switchAccount(null, null), sessionStore.clear()]);
  }

  function actOnRefusal(error: unknown, route: Route, input: UrlParts): void {
    if (hasErrorCode(error, "unauthenticated")) void forget();
    if (hasErrorCode(error, "tier_required", "quota_exhausted")) {
      onUpgradeNeeded(error, route, input);
    }
  }

  function noteTier(tier: string): void {
    if (state.user && state.user.tier !== tier) void refreshUser();
  }

  const call: Call = async (route, input, signal) => {
    const { token } = state;
    try {
      const options = { token, signal, onTier: noteTier };
      const answer = await noteReachability(api.call(route, input, options));
      // An answer meant for the last account must never reach the next one's cache.
      if (state.token !== token) throw new ApiError("unauthenticated", "The session has ended.");
      return answer;
    } catch (error) {
      if (token !== null && state.token === token) actOnRefusal(error, route, input as UrlParts);
      throw error;
    }
  };

  queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === "updated") followCachedUser();
  });

  return {
    call,
    forget,
    setUser,
    refreshUser,
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      const token = await sessionStore.read().catch(() => null);
      update({ token });
      await Promise.all([offlineCache.attach(token), recallServerClock(api)]);
      followCachedUser();
      if (token !== null && state.user === null) await refreshUser();
      update({ restored: true });
    },

    async signIn(provider, request) {
      const { token, user } = await noteReachability(
        api.call(authRoutes[provider], { body: request }),
      );
      await sessionStore.write(token);
      await switchAccount(token, user);
    },

    async signOut() {
      const { token } = state;
      try {
        if (token !== null) {
          await sessionStore.writeEnded([...(await sessionStore.readEnded()), token]);
        }
      } finally {
        await forget();
      }
    },
  };
}
