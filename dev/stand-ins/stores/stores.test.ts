import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { generateKeyPair } from "jose";
import { expect, it, onTestFinished } from "vitest";

import { createStores } from "./stores";

it("keeps purchases across a restart, and renews them for the time that has passed", async () => {
  const folder = mkdtempSync(join(tmpdir(), "brierly-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const purchasesFile = join(folder, "stores", "purchases.json");
  const keys = await generateKeyPair("RS256", { extractable: true });
  const startAt = (now: string) =>
    createStores({ clock: { now: () => new Date(now) }, apiUrl: () => "", purchasesFile }, keys);

  const before = await startAt("2027-01-10T12:00:00Z");
  const receipt = before.buy({ productId: "brierly.pro.month", accountToken: "token" });
  const after = await startAt("2027-03-11T12:00:00Z");

  expect(after.ledger.inForceFor(["token"])).toMatchObject([
    { id: receipt.originalTransactionId, status: "active", payments: 3 },
  ]);
});
