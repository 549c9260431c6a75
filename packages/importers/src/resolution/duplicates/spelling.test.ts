import fc from "fast-check";
import { expect, test } from "vitest";

import { likenessOf } from "./spelling";
import { stemsOf, wordsOf } from "./words";

const likeness = (first: string, second: string) => likenessOf(wordsOf(first), wordsOf(second));

test.each([
  ["Marrow Utd", "Marrow United", "strong"],
  ["Mar City", "Marrowby City FC", "strong"],
  ["fc-alderwick", "Alderwick", "strong"],
  ["Alderwick", "Alderwick Rovers", "strong"],
  ["Foxes", "Foxearth Wanderers FC", "weak"],
  ["Hall'm Forest", "Hallingham Forest", "weak"],
  ["Adlerwick", "Alderwick", "weak"],
  ["KPR", "Kings Park Ramblers", "weak"],
  ["Okafor M.", "Musa Okafor", "weak"],
  ["Steinbach", "Steinbach 04", "weak"],
])("%s and %s have a %s likeness, and a stem by which to meet", (first, second, expected) => {
  expect([likeness(first, second), likeness(second, first)]).toEqual([expected, expected]);
  const stems = stemsOf("football", first);
  expect(stemsOf("football", second).some((stem) => stems.includes(stem))).toBe(true);
});

test.each([
  ["Marrow United", "Marrow City"],
  ["Marrow United", "Alderwick United"],
  ["Alderwick", "Alderwick B"],
  ["Alderwick", "Alderwick U21"],
  ["Alderwick", "Alderwick Women"],
  ["Club 101", "Club 102"],
  ["Crown League", "Crown League 2"],
  ["Benwick", "Benin"],
])("%s and %s are unlike", (first, second) => {
  expect([likeness(first, second), likeness(second, first)]).toEqual([null, null]);
});

test("any name is like itself with a legal form added", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z][a-z]{6,10}( [A-Z][a-z]{6,10})?$/), (name) => {
      expect(likeness(name, `${name} FC`)).toBe("strong");
    }),
  );
});
