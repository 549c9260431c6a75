import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { authRoutes } from "@brierly/shared/routes/auth";
import { eventRoutes } from "@brierly/shared/routes/events";
import { meRoutes } from "@brierly/shared/routes/me";
import { describe, expect, it } from "vitest";

import { contractTargets, signIn, tomorrow } from "./targets";

describe.each(await contractTargets())("$name", ({ api }) => {
  it("shows a guest the events of one sport, and nothing that needs a session", async () => {
    const football = await api.call(eventRoutes.list, {
      query: { date: tomorrow, sport: "football" },
    });
    const tennis = await api.call(eventRoutes.list, { query: { date: tomorrow, sport: "tennis" } });

    expect(football.events.map((event) => event.unlocked)).toEqual(Array(5).fill(false));
    expect(tennis.events).toEqual([]);
    await expect(api.call(meRoutes.quota, {})).rejects.toMatchObject({ code: "unauthenticated" });
  });

  it("refuses a day that does not exist", async () => {
    const listing = api.call(eventRoutes.list, { query: { date: "2027-02-30" } });
    await expect(listing).rejects.toMatchObject({ code: "invalid_request" });
  });

  it("opens three analyses a week for a Free member, and re-opens them free", async () => {
    const { call, analysisIds } = await signIn(api);
    const [first, second, third, fourth] = analysisIds.map((id) => ({ params: { id } }));

    await expect(call(analysisRoutes.read, first)).rejects.toMatchObject({ code: "locked" });
    for (const input of [first, second, third, first]) await call(analysisRoutes.unlock, input);

    await expect(call(analysisRoutes.unlock, fourth)).rejects.toMatchObject({
      code: "quota_exhausted",
    });
    expect(await call(meRoutes.quota)).toMatchObject({ limit: 3, used: 3, remaining: 0 });
    expect(await call(eventRoutes.read, first)).toHaveProperty("event.unlocked", true);
  });

  it("names the blocks that a Free member cannot read, and sends none of them", async () => {
    const { call, analysisIds } = await signIn(api);
    const { analysis } = await call(analysisRoutes.unlock, { params: { id: analysisIds[0] } });

    expect(analysis.metrics).toEqual({});
    expect(analysis.h2h).toHaveLength(3);
    expect(analysis.tierRequired).toBe("pro");
    expect(analysis.lockedBlocks).toContainEqual({ key: "advancedStats", tier: "starter" });
    expect(analysis.lockedBlocks).toContainEqual({ key: "xg", tier: "pro" });
  });

  it("spends nothing on an analysis that is not generated yet", async () => {
    const { call, events } = await signIn(api);
    const { id } = events.find((event) => event.analysisId === null)!;

    await expect(call(analysisRoutes.unlock, { params: { id } })).rejects.toMatchObject({
      code: "not_generated",
    });
    expect(await call(meRoutes.quota)).toMatchObject({ used: 0 });
  });

  it("keeps a member's preferences, and ends the session at sign-out", async () => {
    const { call } = await signIn(api);
    await call(meRoutes.update, { body: { timezone: "Europe/Madrid" } });
    expect((await call(meRoutes.read)).user).toMatchObject({
      timezone: "Europe/Madrid",
      locale: "en",
    });

    await call(authRoutes.signOut);
    await expect(call(meRoutes.read)).rejects.toMatchObject({ code: "unauthenticated" });
  });
});
