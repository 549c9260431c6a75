import fc from "fast-check";
import { expect, test } from "vitest";

import { NumberTable } from "./number-table";

test("a full table answers as a Map does", () => {
  const key = fc.oneof(fc.nat(20), fc.integer({ min: 0, max: 2 ** 52 }));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(key, fc.integer({ min: 1, max: 255 }))),
      key,
      (entries, other) => {
        const expected = new Map(entries);
        const table = new NumberTable(expected.size);
        for (const entry of entries) table.set(...entry);
        for (const asked of [...expected.keys(), other]) {
          expect(table.get(asked)).toBe(expected.get(asked) ?? 0);
        }
      },
    ),
  );
});
