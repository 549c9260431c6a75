import en from "@brierly/locales/en/metrics.json";
import es from "@brierly/locales/es/metrics.json";
import { blockKeys } from "@brierly/shared/block-catalogue";
import { modelNames } from "@brierly/shared/model-names";
import { expect, it } from "vitest";

/** Each text gives way to the values that it takes. */
function shapeOf(texts: object) {
  const toValues = (_key, text) =>
    typeof text === "string" && text ? (text.match(/{{.+?}}/g) ?? []).sort().join() : text;
  return JSON.parse(JSON.stringify(texts, toValues));
}

it("names every block and model", () => {
  expect(Object.keys(en.blocks)).toEqual(blockKeys);
  expect(Object.keys(en.models)).toEqual(modelNames);
});

// Blocks take their keys from the English file by type, so this covers every key that they can emit.
it("has every text in Spanish too, with the same values", () => {
  expect(shapeOf(es)).toEqual(shapeOf(en));
});
