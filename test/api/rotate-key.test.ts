import { randomBytes } from "node:crypto";

import { rotateKeyCommand } from "@brierly/api/commands/rotate-key";
import { findSealedColumns } from "@brierly/api/repositories/sealed-values";
import { createKeyring } from "@brierly/api/security/keyring";
import { countValuesToRotate, rotateValues } from "@brierly/api/services/key-rotation";
import { keySettings } from "@brierly/api/settings/keys";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { columnsMatching } from "../support/schema";
import { serverForFile } from "../support/server-for-file";
import { userOf } from "../support/stores";

const newSecret = () => randomBytes(32).toString("base64");
const [oldKey, newKey, LOOKUP_KEY] = [`old:${newSecret()}`, `new:${newSecret()}`, newSecret()];
const bothKeys = `${newKey},${oldKey}`;
const keyringOf = (ENCRYPTION_KEYS: string) =>
  createKeyring(keySettings.parse({ ENCRYPTION_KEYS, LOOKUP_KEY }));

const server = await serverForFile({ settings: { ENCRYPTION_KEYS: bothKeys, LOOKUP_KEY } });

async function addMembersUnderOldKey(count: number) {
  const keyring = keyringOf(oldKey);
  const subjects = Array.from({ length: count }, (_, index) => `subject-${index}`);
  const members = subjects.map((subject) => ({
    authProvider: "apple",
    subjectHash: keyring.lookupHash("apple subject", subject),
    subjectSealed: keyring.seal(subject),
    emailSealed: keyring.seal(`${subject}@example.com`),
    timezone: "UTC",
    locale: "en",
    createdAt: server.clock.now(),
  }));
  await server.db.insertInto("members").values(members).execute();
  return subjects;
}

function runCommand(keys: string) {
  vi.stubEnv("DATABASE_URL", server.databaseUrl);
  vi.stubEnv("ENCRYPTION_KEYS", keys);
  vi.stubEnv("LOOKUP_KEY", LOOKUP_KEY);
  return rotateKeyCommand().parseAsync([], { from: "user" }).finally(vi.unstubAllEnvs);
}

beforeEach(() => server.db.deleteFrom("members").execute());

describe("rotate-key", () => {
  it("reaches every sealed column", async () => {
    expect(await findSealedColumns(server.db)).toMatchObject(
      await columnsMatching(server, "_sealed$"),
    );
  });

  it("resumes after being stopped, and loses no change made meanwhile", async () => {
    const subjects = await addMembersUnderOldKey(1200);
    await rotateValues(server.dependencies).next();
    expect(await countValuesToRotate(server.dependencies)).toBe(1400);

    const [, moved] = await Promise.all([
      runCommand(bothKeys),
      server.signIn({ subject: "subject-7", email: "moved@example.com" }),
    ]);

    const { open } = keyringOf(newKey);
    const rows = await server.db.selectFrom("members").selectAll().execute();
    const emails = new Map(rows.map((row) => [open(row.subjectSealed), open(row.emailSealed)]));
    expect([...emails.keys()].sort()).toEqual(subjects.sort());
    expect(emails.get("subject-8")).toBe("subject-8@example.com");
    expect((await userOf(moved)).email).toBe("moved@example.com");
  });

  it("does not wait for a busy row, and does not report success without it", async () => {
    await addMembersUnderOldKey(3);
    await server.db.transaction().execute(async (transaction) => {
      await transaction.selectFrom("members").select("id").limit(1).forUpdate().execute();
      await expect(runCommand(bothKeys)).rejects.toThrow("Values still under an older key: 2.");
    });
  });

  it("names a key that was removed too soon, and changes nothing", async () => {
    await addMembersUnderOldKey(3);
    await expect(runCommand(newKey)).rejects.toThrow('Put the key "old" back');
    expect(await countValuesToRotate(server.dependencies)).toBe(6);
  });
});
