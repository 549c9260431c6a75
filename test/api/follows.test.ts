import { randomUUID } from "node:crypto";

import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { followRoutes } from "@brierly/shared/routes/follows";
import { describe, expect, it } from "vitest";

import { addEvent } from "../support/events";
import { addFan, addMatch, reviseForecast, untilBlocked } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile();
const starter = () => addFan(server, { tier: "starter" });
const refusal = (call: Promise<unknown>) =>
  call.then(
    () => "accepted",
    (error) => error.code,
  );

describe("following", () => {
  it("needs Starter, and an analysis that exists and is unlocked", async () => {
    const id = await addEvent(server);
    const [free, fan] = [await addFan(server, { tier: "free" }), await starter()];
    const save = (analysisId: string) => fan.call(followRoutes.save, { body: { analysisId } });

    expect(await refusal(free.follow({ id }))).toBe("tier_required");
    expect(await refusal(free.tracking())).toBe("tier_required");
    expect(await refusal(save(id))).toBe("locked");
    expect(await refusal(save(randomUUID()))).toBe("not_generated");
  });

  it("takes the model's favourite by default, and stays one follow when changed", async () => {
    const id = await addEvent(server);
    await reviseForecast(server, id, { home: 0.2, draw: 0.3, away: 0.5 });
    const fan = await starter();

    const first = await fan.follow({ id });
    expect(first).toMatchObject({ analysisId: id, predictedLabel: "away", outcome: "pending" });

    await Promise.all([fan.follow({ id }, "draw"), fan.follow({ id }, "draw")]);
    expect(await fan.tracking()).toMatchObject({
      follows: [{ id: first.id, predictedLabel: "draw" }],
      hitRate: null,
      record: { pending: 1, modelHitRate: null },
    });
  });

  it("refuses a draw in a sport without one", async () => {
    const id = await addEvent(server, { sportId: "basketball" });
    await expect((await starter()).follow({ id }, "draw")).rejects.toThrow("must be home or away");
  });

  it("can be undone by its own member alone", async () => {
    const id = await addEvent(server);
    const [fan, other] = [await starter(), await starter()];
    const params = { id: (await fan.follow({ id })).id };

    expect(await refusal(other.call(followRoutes.remove, { params }))).toBe("not_found");
    expect((await other.call(followRoutes.ofAnalysis, { params: { id } })).follow).toBeNull();
    await fan.call(followRoutes.remove, { params });
    expect((await fan.tracking()).follows).toEqual([]);
  });

  it.each([
    ["its start time comes", (match) => server.clock.set(match.instantAt(0))],
    ["the feed sees it start early", (match) => match.play(-10, 0, 0, { clock: undefined })],
  ])("is closed once %s", async (_, start) => {
    const match = await addMatch(server);
    const [fan, latecomer] = [await starter(), await starter()];
    const { id } = await fan.follow(match, "home");
    await start(match);

    expect(await refusal(latecomer.follow(match))).toBe("event_started");
    expect(await refusal(fan.follow(match, "away"))).toBe("event_started");
    expect(await refusal(fan.call(followRoutes.remove, { params: { id } }))).toBe("event_started");
    expect((await fan.tracking()).follows).toMatchObject([{ predictedLabel: "home" }]);
  });
});

describe("a follow that races with a result", () => {
  const result = { status: "finished", scoreHome: 2, scoreAway: 1 } as const;

  async function readyToFollow() {
    const [match, fan] = [await addMatch(server), await starter()];
    await fan.call(analysisRoutes.unlock, { params: { id: match.id } });
    const body = { analysisId: match.id, predictedLabel: "home" } as const;
    return { match, fan, save: () => refusal(fan.call(followRoutes.save, { body })) };
  }

  it("is refused when the result is already being written", async () => {
    const { match, save } = await readyToFollow();
    const { saving } = await server.db.transaction().execute(async (db) => {
      await ingestFeed({ db, clock: server.clock }, { events: [{ ...match.fixture, ...result }] });
      const request = save();
      await untilBlocked(server, 1);
      return { saving: request };
    });
    expect(await saving).toBe("event_started");
  });

  it("is settled when it was there first", async () => {
    const { match, fan, save } = await readyToFollow();
    const requests = await server.db.transaction().execute(async (db) => {
      // Stalls the follow once it has hold of the event.
      await db.selectFrom("members").select("id").where("id", "=", fan.id).forUpdate().execute();
      const saving = save();
      await untilBlocked(server, 1);
      const finishing = match.send(result);
      await untilBlocked(server, 2);
      return [saving, finishing];
    });

    await Promise.all(requests);
    expect((await fan.tracking()).follows).toMatchObject([{ outcome: "correct" }]);
  });
});

it("lists pending follows by start and then the latest settled, a page at a time", async () => {
  const fan = await starter();
  const ids: string[] = [];
  for (const isPlayed of [true, true, false, false]) {
    const match = await addMatch(server);
    await fan.follow(match);
    if (isPlayed) await match.finish(1, 0);
    else server.clock.set(match.instantAt(-60));
    ids.push(match.id);
  }

  async function listed(stage?: "pending" | "finished", cursor?: string): Promise<string[]> {
    const page = await fan.call(followRoutes.list, { query: { stage, cursor, limit: 1 } });
    const rest = page.nextCursor ? await listed(stage, page.nextCursor) : [];
    return [...page.follows.map(({ analysisId }) => analysisId), ...rest];
  }
  expect(await listed()).toEqual([ids[2], ids[3], ids[1], ids[0]]);
  expect(await listed("pending")).toEqual([ids[2], ids[3]]);
  expect(await listed("finished")).toEqual([ids[1], ids[0]]);
});
