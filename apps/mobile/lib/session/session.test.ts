import { UnreachableError, type Api } from "@brierly/api-client/api";
import { keptOffline } from "@brierly/api-client/hooks";
import { answerKey } from "@brierly/api-client/keys";
import { createQueryClient } from "@brierly/api-client/query-client";
import { purchaseRoutes } from "@brierly/dev/purchases/routes";
import { ApiError } from "@brierly/shared/errors";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { meRoutes } from "@brierly/shared/routes/me";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { sqlite } from "../../test/sqlite";
import { createTestServices, identityFor } from "../../test/test-services";
import { createOfflineCache } from "../offline/offline-cache";
import { cacheBounds } from "../offline/saved-answers";
import type { Services } from "../services/services";
import { createSession } from "./session";
import { deliverSignOuts } from "./sign-outs";

/** Starts the app's session afresh on the same device. */
async function launch({ api, sessionStore }: Services) {
  const queryClient = createQueryClient();
  const onUpgradeNeeded = jest.fn();
  const offlineCache = createOfflineCache(queryClient);
  const session = createSession({ api, sessionStore, queryClient, offlineCache, onUpgradeNeeded });
  await session.restore();

  const keep = (queryKey, data) =>
    queryClient.fetchQuery({ queryKey, queryFn: () => data, ...keptOffline });

  async function openAnalysis() {
    const { events } = await session.call(eventRoutes.list, { query: {} });
    const input = { params: { id: events[0].id } };
    const { analysis } = await session.call(analysisRoutes.unlock, input);
    const key = answerKey(analysisRoutes.read, input);
    await keep(key, { analysis });
    await waitFor(() => expect(sqlite.dump()).toContain(analysis.id));
    return { key, analysis };
  }

  return { session, queryClient, onUpgradeNeeded, keep, openAnalysis };
}

function failCalls(api: Api, error: Error = new UnreachableError()) {
  return jest.spyOn(api, "call").mockRejectedValue(error);
}

beforeEach(() => onlineManager.setOnline(true));
afterEach(() => jest.restoreAllMocks());

describe("the offline cache", () => {
  it("holds the member and an opened analysis after a restart with no server", async () => {
    const services = await createTestServices({ tier: "pro" });
    const { key, analysis } = await (await launch(services)).openAnalysis();

    failCalls(services.api);
    const { session, queryClient } = await launch(services);

    expect(session.getState().user.tier).toBe("pro");
    expect(queryClient.getQueryData(key)).toEqual({ analysis });
  });

  it("holds neither the session token nor the email", async () => {
    const services = await createTestServices({ tier: "pro" });
    await (await launch(services)).openAnalysis();

    expect(sqlite.dump()).toContain("accountToken");
    expect(sqlite.dump()).not.toContain("example.com");
    expect(sqlite.dump()).not.toContain(await services.sessionStore.read());
  });

  it("gives another account nothing, even when no sign-out came between", async () => {
    const first = await createTestServices({ tier: "pro" });
    const { key, analysis } = await (await launch(first)).openAnalysis();

    const second = await createTestServices({ tier: "free", services: { api: first.api } });
    const { queryClient } = await launch(second);

    expect(queryClient.getQueryData(key)).toBeUndefined();
    expect(sqlite.dump()).not.toContain(analysis.id);
  });

  it.each([
    ["of another version", "UPDATE answers SET owner = '0' || substr(owner, instr(owner, ':'))"],
    ["past their age", `UPDATE answers SET saved_at = saved_at - ${cacheBounds.ageMs + 1}`],
    ["that are damaged", "UPDATE answers SET content = substr(content, 2)"],
  ])("drops rows %s and carries on", async (_kind, change) => {
    const services = await createTestServices({ tier: "pro" });
    const { key, analysis } = await (await launch(services)).openAnalysis();
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest.spyOn(console, "warn").mockImplementation(() => {});

    sqlite.run(change);
    const { session, queryClient } = await launch(services);

    expect(queryClient.getQueryData(key)).toBeUndefined();
    expect(sqlite.dump()).not.toContain(analysis.id);
    expect(session.getState().user.tier).toBe("pro");
  });

  it.each([
    ["many", cacheBounds.answersPerFeature + 20, 10, cacheBounds.answersPerFeature],
    ["long", 5, cacheBounds.charactersPerFeature * 0.4, 2],
  ])("bounds %s event lists without losing an analysis", async (_kind, lists, length, fitting) => {
    const services = await createTestServices({ tier: "pro" });
    const { keep, openAnalysis } = await launch(services);
    const { key } = await openAnalysis();

    await Promise.all(
      Array.from({ length: lists }, (_, day) => keep(["events", day], "x".repeat(length))),
    );
    await keep(["quota"], "saved last");
    await waitFor(() => expect(sqlite.dump().includes("saved last")).toBe(true));

    const { queryClient } = await launch(services);
    expect(queryClient.getQueriesData({ queryKey: ["events"] }).length).toBe(fitting);
    expect(queryClient.getQueryData(key)).toBeDefined();
  });

  it("is stripped on a downgrade to just what the server sends the lower tier", async () => {
    const free = await createTestServices({ tier: "free" });
    const { analysis: sentToFree } = await (await launch(free)).openAnalysis();

    const pro = await createTestServices({ tier: "pro", services: { api: free.api } });
    const { session, queryClient, keep, openAnalysis } = await launch(pro);
    await keep(["teams"], { ratingHistory: [1684] });
    const { key } = await openAnalysis();

    session.setUser({ ...session.getState().user, tier: "starter" });
    session.setUser({ ...session.getState().user, tier: "free" });
    await waitFor(() => expect(sqlite.dump()).not.toContain("ratingHistory"));

    expect(queryClient.getQueryData(key).analysis).toEqual(sentToFree);
    failCalls(pro.api);
    expect((await launch(pro)).queryClient.getQueryData(key).analysis).toEqual(sentToFree);
  });

  it("is not needed for the app to start", async () => {
    jest.spyOn(sqlite, "openDatabaseAsync").mockRejectedValue(new Error("The database is locked."));
    const { session } = await launch(await createTestServices({ tier: "starter" }));

    expect(session.getState()).toMatchObject({ restored: true, user: { tier: "starter" } });
  });
});

describe("a session", () => {
  it("ends on a 401, with its token and cache wiped", async () => {
    const services = await createTestServices({ tier: "pro" });
    const { session, queryClient, openAnalysis } = await launch(services);
    await openAnalysis();

    failCalls(services.api, new ApiError("unauthenticated", "Sign in to continue."));
    await expect(session.call(meRoutes.quota, {})).rejects.toThrow("Sign in");

    expect(session.getState()).toMatchObject({ token: null, user: null });
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(await services.sessionStore.read()).toBeNull();
    await waitFor(() => expect(sqlite.dump()).toBe("[]"));
  });

  it.each([new UnreachableError(), new ApiError("upstream_unavailable", "Try again.")])(
    "survives %s",
    async (error) => {
      const services = await createTestServices({ tier: "pro" });
      const { session } = await launch(services);

      failCalls(services.api, error);
      await expect(session.call(meRoutes.quota, {})).rejects.toBe(error);

      expect(session.getState().user.tier).toBe("pro");
      expect(onlineManager.isOnline()).toBe(error instanceof ApiError);
    },
  );

  it.each(["tier_required", "quota_exhausted"] as const)(
    "asks for an upgrade on %s",
    async (code) => {
      const services = await createTestServices({ tier: "free" });
      const { session, onUpgradeNeeded } = await launch(services);

      const refusal = new ApiError(code, "Refused.");
      jest.spyOn(services.api, "call").mockRejectedValueOnce(refusal);
      await expect(session.call(meRoutes.quota, {})).rejects.toBe(refusal);

      expect(onUpgradeNeeded.mock.calls).toEqual([[refusal, meRoutes.quota, {}]]);
    },
  );

  it("follows a change of tier that any answer shows", async () => {
    const services = await createTestServices({ tier: "free" });
    const { session } = await launch(services);
    const { token, user } = session.getState();
    const order = { productId: "brierly.pro.month", accountToken: user.accountToken };
    const body = await services.api.call(purchaseRoutes.buy, { body: order });
    await services.api.call(subscriptionRoutes.verify, { body }, { token });

    await session.call(eventRoutes.list, { query: {} });
    await waitFor(() => expect(session.getState().user.tier).toBe("pro"));
  });

  it("drops an answer that arrives after the account has changed", async () => {
    const services = await createTestServices({ tier: "pro" });
    const { session } = await launch(services);
    let answerLate;
    jest
      .spyOn(services.api, "call")
      .mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
    const slowCall = session.call(meRoutes.quota, {});

    await session.signOut();
    await session.signIn("apple", await identityFor(services.api, "free"));
    answerLate({ used: 7 });

    await expect(slowCall).rejects.toThrow("The session has ended.");
    expect(session.getState().user.tier).toBe("free");
  });

  it.each([new UnreachableError(), new ApiError("rate_limited", "Wait.")])(
    "ends here despite %s, and keeps its token until the server has ended it too",
    async (error) => {
      const services = await createTestServices({ tier: "pro" });
      const { session } = await launch(services);
      const { token } = session.getState();

      const calls = failCalls(services.api, error);
      await session.signOut();
      await expect(deliverSignOuts(services)).rejects.toBe(error);
      expect(await services.sessionStore.read()).toBeNull();

      calls.mockRestore();
      await deliverSignOuts(services);
      await expect(services.api.call(meRoutes.read, {}, { token })).rejects.toMatchObject({
        code: "unauthenticated",
      });
      expect(await services.sessionStore.readEnded()).toEqual([]);
    },
  );
});
