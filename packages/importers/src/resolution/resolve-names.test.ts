import { describe, expect, test } from "vitest";

import { match, refusalOf, resolve, season } from "../test/source-records";
import type { History } from "./load-history";

const short = ["Alderwick", "Mar United", "Mar City", "Foxes", "The Tanners"];
const long = [
  "Alderwick FC",
  "Marrowby United FC",
  "Marrowby City FC",
  "Foxearth Wanderers FC",
  "Hidebury FC",
];
const pairs = short.map((name, place) => [name, long[place]].sort().join(" = ")).sort();

const teamsIn = ({ matches }: History) =>
  new Set(matches.flatMap(({ home, away }) => [home.id, away.id]));
const competitionsIn = ({ matches, names }: History) =>
  [...new Set(matches.map(({ competitionId }) => competitionId))].map((id) => names.get(id)).sort();

async function questionsOn(records: Parameters<typeof resolve>[0]) {
  const { suggestions } = await refusalOf(resolve(records));
  const asked = suggestions
    .map(({ name, sameAs }) => [name, String(sameAs)].sort().join(" = "))
    .sort();
  return { suggestions, asked };
}

describe("identity", () => {
  test("case, accents and spacing never make a second team, which is spelt as first seen", async () => {
    const history = await resolve([
      match("2026-01-03 Peñalúz 1-0 St. Ebba"),
      match("2026-01-10 ST EBBA 2-2 penaluz"),
    ]);
    expect([...teamsIn(history)].map((id) => history.names.get(id))).toEqual([
      "Peñalúz",
      "St. Ebba",
    ]);
  });

  test("a name holds only within its sport", async () => {
    const line = "2026-01-03 Alderwick 1-0 Foxes";
    expect(teamsIn(await resolve([match(line), match(line, { sportId: "rugby" })])).size).toBe(4);
  });

  test("a source's id outranks a name, and its latest name is shown", async () => {
    const history = await resolve([
      match("2026-02-01 Bay Otters 1-0 Twins", {
        home: { sourceId: "7" },
        away: { sourceId: "8" },
      }),
      match("2026-01-01 Old Otters 1-0 Twins", {
        home: { sourceId: "7" },
        away: { sourceId: "9" },
      }),
    ]);
    expect([...teamsIn(history)].map((id) => history.names.get(id))).toEqual([
      "Bay Otters",
      "Twins",
      "Twins",
    ]);
  });

  test("players of one name stay two in different teams or under different ids", async () => {
    const line = (sourceId?: string) => ({ player: { name: "Sam Reed", sourceId }, stats: {} });
    const { matches } = await resolve([
      match("2026-01-03 Alderwick 1-0 Foxes", {
        home: { players: [line()] },
        away: { players: [line("1"), line("2")] },
      }),
    ]);
    const { home, away } = matches[0]!;
    expect(new Set([...home.players!, ...away.players!].map(({ player }) => player)).size).toBe(3);
  });

  test("the tours' tournaments of one name stay two", async () => {
    const onTour = (tour: string) => ({
      sportId: "tennis" as const,
      file: tour,
      competition: { name: "Harbour Open", tour },
    });
    const history = await resolve([
      match("2026-01-03 Ivo Brandt 2-0 Luc Perrin", onTour("ATP")),
      match("2026-01-03 Ana Roig 2-0 Mei Tanaka", onTour("WTA")),
    ]);
    expect(competitionsIn(history)).toEqual(["Harbour Open", "Harbour Open"]);
  });

  test("a typed name finds its team, or the names most like it", async () => {
    const history = await resolve(season(short));
    expect(history.findTeam("football", " ALDERWICK")).toEqual({ id: history.matches[0]!.home.id });
    expect(history.findTeam("football", "Mar Utd")).toHaveProperty("suggestions.0", "Mar United");
  });
});

describe("likely duplicates", () => {
  test("one season from two sources is joined by its results, even where no spelling agrees", async () => {
    const records = [
      ...season(short),
      ...season(long, { source: "yearbook", competition: { name: "Top Flight" } }),
    ];
    const { asked, suggestions } = await questionsOn(records);
    expect(asked).toEqual([...pairs, "Crown League = Top Flight"].sort());

    const history = await resolve(records, { decisions: suggestions });
    expect([history.matches.length, teamsIn(history).size, competitionsIn(history).length]).toEqual(
      [20, 5, 1],
    );
  });

  test("another source's next season is joined by spelling and company", async () => {
    const next = season(
      long,
      { source: "yearbook", competition: { name: "Northern Crown League" } },
      "2026-08-01",
    );
    const { asked } = await questionsOn([...season(short), ...next]);
    const bySpelling = pairs.filter((pair) => !pair.includes("Tanners"));
    expect(asked).toEqual([...bySpelling, "Crown League = Northern Crown League"].sort());
  });

  test.each(["Mar Utd", "Mar Untied", "Marrowby United"])(
    "a fixture file with %s is asked about",
    async (name) => {
      const { suggestions } = await questionsOn([
        ...season(short),
        match(`2026-08-01 ${name} v Foxes`, { file: "mine.csv" }),
      ]);
      expect(suggestions).toMatchObject([
        { name, sameAs: "Mar United", origin: { file: "mine.csv" } },
      ]);
    },
  );

  test("a name that is declared different becomes a team of its own", async () => {
    const records = [
      ...season(short),
      match("2026-08-01 Alderwick Town v Foxes", { file: "mine.csv" }),
    ];
    const decisions = (await questionsOn(records)).suggestions.map((asked) => ({
      ...asked,
      sameAs: null,
    }));
    expect(teamsIn(await resolve(records, { decisions })).size).toBe(6);
  });

  test("names that one source uses side by side, or keeps to for seasons, raise no question", async () => {
    const history = await resolve([
      ...season(["Dunmere", "Dunmere United", "Ajola", "Foxes"], { file: "2025.csv" }),
      ...season(
        ["Dunmere", "Dunmere United", "Ajola GFCO", "Foxes"],
        { file: "2026.csv" },
        "2026-08-01",
      ),
    ]);
    expect(teamsIn(history).size).toBe(5);
  });

  test("a team-mate's shortened name from another source is asked about", async () => {
    const scoredBy = (name: string) => [
      { kind: "goal" as const, side: "home" as const, player: { name } },
    ];
    const { asked } = await questionsOn([
      match("2026-01-03 Alderwick 1-0 Foxes", { incidents: scoredBy("Musa Okafor") }),
      match("2026-09-03 Alderwick 1-0 Foxes", {
        incidents: scoredBy("Okafor M."),
        source: "yearbook",
      }),
    ]);
    expect(asked).toEqual(["Musa Okafor = Okafor M."]);
  });

  test("a country that shares a club's name is not taken for it", async () => {
    const countries = [
      "Alderwick",
      "Borduria",
      "Syldavia",
      "Elbonia",
      "Genovia",
      "Latveria",
      "Molvania",
      "Zubrowka",
      "Ruritania",
    ];
    const records = [
      ...season(short),
      ...season(
        countries,
        { source: "atlas", competition: { name: "Friendlies" } },
        "2026-06-01",
      ).slice(0, 8),
    ];
    const withMoreClubResults = [...records, ...season(short, {}, "2024-08-01")];
    const { suggestions } = await questionsOn(withMoreClubResults);
    expect(suggestions).toMatchObject([{ name: "Alderwick", sameAs: null, source: "atlas" }]);
    expect(teamsIn(await resolve(withMoreClubResults, { decisions: suggestions })).size).toBe(14);
  });

  test("aliases that lead nowhere, run in a circle or set a team against itself are refused", async () => {
    const records = [match("2026-01-03 Alderwick 1-0 Foxes")];
    const alias = (name: string, sameAs: string) =>
      ({
        name,
        sameAs,
        sportId: "football",
        kind: "team",
        origin: { file: "aliases.csv", row: 2 },
      }) as const;
    await expect(resolve([], { decisions: [alias("Foxes", "Cubs")] })).rejects.toThrow(
      "nothing is known",
    );
    await expect(resolve(records, { decisions: [alias("Foxes", "Alderwick")] })).rejects.toThrow(
      /row 2.*the same team/,
    );
    await expect(
      resolve(records, { decisions: [alias("Foxes", "Cubs"), alias("Cubs", "Foxes")] }),
    ).rejects.toThrow(/circle/);
  });
});

describe("a folder's name", () => {
  const inFolder = (name: string) => ({
    file: `${name}/mine.csv`,
    competition: { name, fromFolder: true as const },
  });
  const abroad = season(["Porto Velho", "Sierra Alta", "Lago Azul"], {
    file: "abroad.csv",
    competition: { name: "Liga Sur" },
  });

  test("does not become the competition of fixtures within known leagues", async () => {
    const lines = ["2026-08-01 Alderwick v Foxes", "2026-08-01 Lago Azul v Promoted"];
    const history = await resolve([
      ...season(short),
      ...abroad,
      ...lines.map((line) => match(line, inFolder("Downloads"))),
    ]);
    expect(competitionsIn(history)).toEqual(["Crown League", "Liga Sur"]);
    expect(history.notes).toMatchObject([{ kind: "notice", file: "Downloads/mine.csv" }]);
  });

  test("keeps two promoted teams with the rest of their file, and hides no lookalikes", async () => {
    const inDownloads = (...pairings: string[]) =>
      pairings.map((pairing) => match(`2026-08-01 ${pairing}`, inFolder("Downloads")));
    const promoted = inDownloads("Alderwick v Foxes", "Mar City v Mar United", "Newby v Upton");
    expect(competitionsIn(await resolve([...season(short), ...promoted]))).toEqual([
      "Crown League",
    ]);

    const { asked } = await questionsOn([
      ...season(short),
      ...inDownloads("Foxearth Wanderers v Adlerwick"),
    ]);
    expect(asked).toEqual(["Adlerwick = Alderwick", "Foxearth Wanderers = Foxes"]);
  });

  test("is the competition of fixtures between leagues", async () => {
    const history = await resolve([
      ...season(short),
      ...abroad,
      match("2026-08-01 Alderwick v Lago Azul", inFolder("Continental")),
    ]);
    expect(competitionsIn(history)).toContain("Continental");
  });

  test("is asked about when its results are played by a known league's teams", async () => {
    const { asked } = await questionsOn([
      ...season(short),
      ...season(short, inFolder("tmp"), "2026-08-01"),
    ]);
    expect(asked).toEqual(["Crown League = tmp"]);
  });
});
