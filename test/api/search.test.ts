import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import { searchRoute } from "@brierly/shared/routes/search";
import fc from "fast-check";
import { expect, test } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { smallLeague } from "../support/small-league";
import { subjectId } from "../support/subjects";

const server = await serverForFile();
const league = smallLeague(server, "Liga Meridia", [
  "Atlético Verano",
  "Marrow Vale",
  "Sønder-Højby",
  "St. Aldhelm’s",
]);
await league.send(
  ...league.history(4),
  league.fixture("old", -900, { homeName: "Marl", awayName: "Quarrymen" }),
  league.fixture("scorer", -1, {
    status: "finished",
    scoreHome: 1,
    scoreAway: 0,
    incidents: [{ kind: "goal", side: "home", minute: 9, player: "Teo Marchand" }],
  }),
);

const search = async (q: string) =>
  (await server.guest.call(searchRoute, { query: { q } })).results;
const namesFor = async (text: string) => (await search(text)).map(({ name }) => name);

test.each([
  ["ATLETICO", "Atlético Verano"],
  ["ve", "Atlético Verano"],
  ["verano atl", "Atlético Verano"],
  ["Atle\u0301tico", "Atlético Verano"],
  ["sonder hojby", "Sønder-Højby"],
  ["st aldhelm's", "St. Aldhelm’s"],
  ["márrow", "Marrow Vale"],
  ["vlae", "Marrow Vale"],
  ["marow vail", "Marrow Vale"],
  ["marrowvale", "Marrow Vale"],
  ["athleticco", "Atlético Verano"],
  ["merdia", "Liga Meridia"],
  ["t. marchand", "Teo Marchand"],
])("a guest who types %s finds %s first", async (typed, name) => {
  expect((await namesFor(typed))[0]).toBe(name);
});

test("any one slip in a word still finds its name", async () => {
  const slips = fc.tuple(fc.nat(5), fc.nat(1), fc.constantFrom("", "x", "e"));
  const property = fc.asyncProperty(slips, async ([at, dropped, added]) => {
    const typed = "verano".slice(0, at) + added + "verano".slice(at + dropped);
    expect(await namesFor(typed)).toContain("Atlético Verano");
  });
  await fc.assert(property, { numRuns: 25 });
});

test("results say what each is, and those still playing come first", async () => {
  expect(await search("mar")).toMatchObject([
    { kind: "team", name: "Marrow Vale", sportId: "football", affiliation: "Liga Meridia" },
    { kind: "player", name: "Teo Marchand", affiliation: "Atlético Verano" },
    { kind: "team", name: "Marl" },
  ]);
});

test.each(["m", "%%", "__", "\\", "' or 1=1 --", "⚽⚽", "zzzzqq"])(
  "%s finds nothing",
  async (typed) => {
    expect(await search(typed)).toEqual([]);
  },
);

test.each([" ", "a\0b", "m".repeat(61)])("%j is refused", async (typed) => {
  await expect(search(typed)).rejects.toMatchObject({ code: "invalid_request" });
});

test("a merged team's name finds the team that was kept", async () => {
  const keptId = await subjectId(server, "Marrow Vale");
  await mergeTeams(server.dependencies, {
    keptId,
    removedId: await subjectId(server, "Quarrymen"),
  });
  expect(await search("quarry")).toMatchObject([{ id: keptId, name: "Marrow Vale" }]);
});
