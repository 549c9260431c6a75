import fc from "fast-check";
import { expect, test } from "vitest";

import { formatAliasFile, readAliasFile } from "./alias-file";

const read = (text: string, encoding?: BufferEncoding) =>
  readAliasFile(Buffer.from(text, encoding), "aliases.csv");
const suggestion = {
  sportId: "tennis",
  kind: "team",
  evidence: "a, b",
  origin: { file: "x", row: 1 },
} as const;

test("an unedited file accepts each suggestion, whatever the names hold", () => {
  const name = fc.stringMatching(/^[A-Zé=@+"][a-zñ ,;"'-]{0,12}[a-z]$/);
  fc.assert(
    fc.property(
      fc.array(fc.record({ name, sameAs: fc.option(name) }), { minLength: 1 }),
      (names) => {
        const text = formatAliasFile(names.map((pair) => ({ ...suggestion, ...pair })));
        expect(read(text)).toMatchObject(
          names.map((pair) => ({ ...pair, sportId: "tennis", kind: "team" })),
        );
      },
    ),
  );
});

test("a name that starts like a formula stays text in a spreadsheet", () => {
  expect(formatAliasFile([{ ...suggestion, name: "=1+1", sameAs: "Two" }])).toContain(`"'=1+1"`);
});

test("a file is read as a spreadsheet saves it", () => {
  const text =
    "My aliases\r\nSport;Kind;Name;Same as;Decision\r\nFootball;Team;Peñalúz;Peñalúz CF;Different\r\n;;;;\r\n";
  expect(read(text, "latin1")).toMatchObject([
    { name: "Peñalúz", sameAs: null, origin: { row: 3 } },
  ]);
});

test("two columns are enough", () => {
  expect(read("name,same_as\nMar Utd,Mar United")).toContainEqual(
    expect.objectContaining({ sportId: "football", kind: "team", sameAs: "Mar United" }),
  );
});

test("a fault names its row and column", () => {
  expect(() => read("name,same_as,decision\nA,B,maybe")).toThrow(
    "aliases.csv, row 2, column decision",
  );
  expect(() => read("Date,HomeTeam\n1,2")).toThrow("needs the columns name and same_as");
});
