import { importUpload } from "@brierly/api/services/sports-data/import-files";
import { sampleFeed } from "@brierly/dev/samples/sample-feed";
import { blockCatalogue } from "@brierly/shared/block-catalogue";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { analysisContentSchema, analysisSchema } from "@brierly/shared/schemas/analysis";
import { enabledMetrics, sportIds } from "@brierly/shared/sports";
import { tierReaches } from "@brierly/shared/tiers";
import { expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { daysFromTestNow } from "../support/small-league";

const server = await serverForFile();
const { events, injuries } = sampleFeed({ now: server.clock.now() });
const [earliest, latest] = [daysFromTestNow(-30), daysFromTestNow(4)];
const file = JSON.stringify({
  events: events.filter(({ startsAt }) => startsAt > earliest && startsAt < latest),
  injuries: injuries.filter(({ date }) => date > earliest),
});
await importUpload(server.dependencies, { name: "events.json", bytes: Buffer.from(file) });
await server.settle();

const analysed = await server.db
  .selectFrom("events")
  .innerJoin("standingRevisions", "eventId", "events.id")
  .select(["events.id", "sportId", "status", "content", "reliability", "pHome"])
  .orderBy("startsAt")
  .execute();

const blocksOf = ({ basicStats, metrics }) => ({ ...basicStats, ...metrics });

it.each(sportIds)(
  "turns a file into valid %s analyses with each of the sport's blocks",
  (sportId) => {
    const rows = analysed.filter((row) => row.sportId === sportId);
    for (const { content, reliability, pHome } of rows) {
      expect(analysisContentSchema.parse(content)).toEqual(content);
      expect([reliability, pHome]).toEqual([content.reliability, content.probabilities[0].p]);
    }

    const notInSamples = ["timeline", "liveStats", "liveXg", "fullHeadToHead", "raptor"];
    const expected = enabledMetrics(sportId).filter((key) => !notInSamples.includes(key));
    expect(new Set(rows.flatMap(({ content }) => Object.keys(blocksOf(content))))).toEqual(
      new Set(expected),
    );
  },
);

it("keeps exactly the Free blocks among the basic stats", () => {
  const tiersOf = (part) =>
    new Set(
      analysed.flatMap(({ content }) =>
        Object.keys(content[part]).map((key) => blockCatalogue[key].tier),
      ),
    );
  expect(tiersOf("basicStats")).toEqual(new Set(["free"]));
  expect(tiersOf("metrics")).toEqual(new Set(["starter", "pro"]));
});

it.each(["free", "starter"])(
  "sends a %s member nothing above that tier, and names what it left out",
  async (tier) => {
    const [member, pro] = await Promise.all([
      server.signIn({ tier }),
      server.signIn({ tier: "pro" }),
    ]);
    for (const sportId of ["football", "basketball", "tennis"]) {
      const params = { id: analysed.find((row) => row.sportId === sportId).id };
      const { analysis: whole } = await pro.call(analysisRoutes.unlock, { params });
      const response = await fetch(`${server.url}/analyses/${params.id}/unlock`, {
        method: "POST",
        headers: { authorization: `Bearer ${member.token}` },
      });
      const { analysis } = await response.json();

      const keys = Object.keys(blocksOf(whole));
      const above = keys.filter((key) => !tierReaches(tier, blockCatalogue[key].tier));
      expect(analysisSchema.parse(analysis)).toEqual(analysis);
      expect(Object.keys(blocksOf(analysis))).toEqual(keys.filter((key) => !above.includes(key)));
      expect(analysis.lockedBlocks.map(({ key }) => key)).toEqual(
        expect.arrayContaining(["elo", ...above]),
      );
      expect(JSON.stringify({ ...analysis, lockedBlocks: [] })).not.toMatch(
        /"(xg|elo|raptor|anchor|projected)/,
      );
    }
  },
);
