import { randomUUID } from "node:crypto";

import { holdsFeature } from "@brierly/api/repositories/entitlements";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { DAY_MS } from "@brierly/shared/rules/days";
import { grantsAccess } from "@brierly/shared/rules/subscriptions";
import { hasFeature } from "@brierly/shared/tiers";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addFan, addFavourite, addFollower, addMatch, postFeed } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile();

describe("saving rules", () => {
  it("needs Pro", async () => {
    const starter = await addFan(server, { tier: "starter" });
    await expect(starter.setRules({ kinds: ["score"] })).rejects.toMatchObject({
      code: "tier_required",
    });
  });

  it.each([
    ["kinds", [{ kinds: ["weather"] }]],
    ["such as 23:00", [{ kinds: [], quietStart: "25:00", quietEnd: "07:00" }]],
    ["both a start and an end", [{ kinds: [], quietStart: "23:00" }]],
    ["must differ", [{ kinds: [], quietStart: "07:00", quietEnd: "07:00" }]],
    ["at most one global rule", [{ kinds: [] }, { kinds: ["score"] }]],
    ["There is no event", [{ eventId: randomUUID(), kinds: [] }]],
  ])("is refused with %j, and keeps the old ones", async (message, rules) => {
    const fan = await addFan(server);
    const saved = await fan.setRules({ kinds: ["injury"], quietStart: "22:30", quietEnd: "06:00" });
    await expect(fan.setRules(...rules)).rejects.toThrow(message);
    expect(await fan.call(alertRoutes.read, { query: {} })).toEqual({ ...saved, events: [] });
  });

  it("takes quiet hours with seconds too", async () => {
    const fan = await addFan(server);
    const hours = { quietStart: "22:30:00", quietEnd: "06:00:00" };
    expect((await fan.setRules({ kinds: [], ...hours })).rules).toMatchObject([
      { quietStart: "22:30", quietEnd: "06:00" },
    ]);
  });

  it("lists the watched events to come, and says which the global rule covers", async () => {
    const [played, followed, ruled, asked] = [
      await addMatch(server),
      await addMatch(server),
      await addMatch(server),
      await addMatch(server),
    ];
    const fan = await addFan(server);
    await fan.follow(followed);
    await addFavourite(server, fan, { participantId: asked.awayId });
    await fan.setRules({ eventId: played.id, kinds: [] }, { eventId: ruled.id, kinds: ["score"] });
    await played.finish(1, 0);

    expect(await fan.call(alertRoutes.read, { query: { eventId: asked.id } })).toMatchObject({
      rules: [{ eventId: ruled.id }],
      events: [
        { event: { id: followed.id }, covered: true },
        { event: { id: ruled.id }, covered: false },
        { event: { id: asked.id }, covered: true },
      ],
    });
  });
});

describe("who hears of an event", () => {
  it("is, by the global rule, its followers and those with a favourite in it, once each", async () => {
    const match = await addMatch(server);
    const injury = { sportId: "football", playerName: "Teo Marchand", status: "out" } as const;
    await postFeed(server, { injuries: [{ ...injury, teamName: match.away }] });
    const player = await server.db
      .selectFrom("participants")
      .select("id")
      .where("teamId", "=", match.awayId)
      .executeTakeFirstOrThrow();

    const follower = await addFollower(server, match, { kinds: ["kickoff"] });
    const fans = [follower];
    for (const favourite of [
      { participantId: match.homeId },
      { participantId: player.id },
      { competitionId: match.competitionId },
    ]) {
      const fan = await addFan(server);
      await fan.setRules({ kinds: ["kickoff"] });
      await addFavourite(server, fan, favourite);
      await addFavourite(server, follower, favourite);
      fans.push(fan);
    }
    const [stranger, ruleless] = [await addFan(server), await addFan(server)];
    await stranger.setRules({ kinds: ["kickoff"] });
    await ruleless.follow(match);

    await match.play(0, 0, 0);
    for (const fan of fans) expect(fan.pushTitles()).toEqual(["Kickoff"]);
    expect([await stranger.inbox(), await ruleless.inbox()]).toEqual([[], []]);
  });

  it("is decided by the event's own rule, followed or not", async () => {
    const match = await addMatch(server);
    const [follower, muted, onlooker] = [
      await addFan(server),
      await addFan(server),
      await addFan(server),
    ];
    await follower.follow(match);
    await muted.follow(match);
    await follower.setRules({ kinds: ["kickoff"] }, { eventId: match.id, kinds: ["score"] });
    await muted.setRules({ kinds: ["kickoff", "score"] }, { eventId: match.id, kinds: [] });
    await onlooker.setRules({ eventId: match.id, kinds: ["kickoff"] });

    await match.play(0, 0, 0);
    await match.play(9, 1, 0);
    expect(await follower.inboxKinds()).toEqual(["score"]);
    expect(await muted.inboxKinds()).toEqual([]);
    expect(await onlooker.inboxKinds()).toEqual(["kickoff"]);
  });

  it("is nobody below Pro, whose rules are kept for their return", async () => {
    const match = await addMatch(server);
    const fan = await addFollower(server, match, { kinds: ["score"] });
    await match.send({ status: "live", scoreHome: 1, scoreAway: 0 });
    await fan.setTier("starter");
    await server.settle();
    expect(await fan.inbox()).toEqual([]);

    await fan.setTier("elite");
    await match.play(20, 2, 0);
    expect(fan.pushTitles()).toEqual([`Goal for ${match.home}, 2–0`]);
  });
});

it("checks a tier in SQL exactly as the shared rule does", async () => {
  const fan = await addFan(server);
  const now = server.clock.now();
  const instants = fc
    .constantFrom(-DAY_MS - 1, -DAY_MS, -DAY_MS + 1, -1, 0, 1)
    .map((offset) => new Date(now.getTime() + offset));
  const subscriptions = fc.record({
    tier: fc.constantFrom("starter", "pro", "elite"),
    status: fc.constantFrom("active", "active", "active", "grace", "expired", "revoked"),
    willRenew: fc.boolean(),
    expiresAt: instants,
    checkedAt: instants,
  });

  await fc.assert(
    fc.asyncProperty(subscriptions, async (subscription) => {
      await server.db
        .updateTable("subscriptions")
        .set(subscription)
        .where("memberId", "=", fan.id)
        .execute();
      const { holds } = await server.db
        .selectFrom("members")
        .select(holdsFeature("members.id", "alerts", now).as("holds"))
        .where("id", "=", fan.id)
        .executeTakeFirstOrThrow();
      expect(holds).toBe(
        grantsAccess(subscription, now) && hasFeature(subscription.tier, "alerts"),
      );
    }),
    { numRuns: 300 },
  );
});
