import { expect, it } from "vitest";

import { resources } from "./index";

function flatten(texts: object, prefix = ""): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(texts: object) {
  const placeholders = (text: string) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(flatten(texts).map(([key, text]) => [key, placeholders(text)]));
}

it("has every English text in Spanish, with the same placeholders", () => {
  expect(placeholdersByKey(resources.es)).toEqual(placeholdersByKey(resources.en));
});

it("uses no word from betting", () => {
  const betting =
    /\b(bets?|betting|odds|stakes?|parlay|accumulator|bookmakers?|tipsters?|cuotas|combinadas)\b/i;
  expect(flatten(resources).filter(([, text]) => betting.test(text))).toEqual([]);
});

it("writes every per cent sign against its figure, as the app's own figures are", () => {
  expect(flatten(resources).filter(([, text]) => /[\d}]\s%/.test(text))).toEqual([]);
});
