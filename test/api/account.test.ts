import { randomUUID } from "node:crypto";

import { outage } from "@brierly/dev/stand-ins/interference";
import { accountRoutes } from "@brierly/shared/routes/account";
import { meRoutes } from "@brierly/shared/routes/me";
import { DAY_MS, HOUR_MS } from "@brierly/shared/rules/days";
import { describe, expect, it } from "vitest";

import { busyMember, signInWithAppleCode } from "../support/busy-member";
import { columnsMatching, dumpDatabase, keysLeadingToMembers } from "../support/schema";
import { serverForFile } from "../support/server-for-file";
import { interfere } from "../support/stores";
import { passTime } from "../support/test-server";

const server = await serverForFile();
const { appleGrants } = server.standIns.identity;

const hasGrant = (subject: string) => [...appleGrants.inForce.values()].includes(subject);

function valuesFoundIn(content: unknown, values: string[]) {
  const text = JSON.stringify(content);
  const spellings = (value: string) => [value, Buffer.from(value).toString("hex"), btoa(value)];
  return values.filter((value) => spellings(value).some((spelling) => text.includes(spelling)));
}

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

describe("the schema", () => {
  it("deletes with a member every row that refers to them", async () => {
    const keys = await keysLeadingToMembers(server);
    const memberColumns = await columnsMatching(server, "member_id$");

    expect(keys.filter((key) => !key.cascades)).toEqual([]);
    expect(keys.map((key) => key.table)).toEqual(
      expect.arrayContaining(memberColumns.map((column) => column.table)),
    );
  });

  it("holds no email, subject, token or receipt in the clear, and nor do the logs", async () => {
    const { secrets } = await busyMember(server);
    interfere(server);
    await passTime(server, DAY_MS);

    expect(valuesFoundIn(await dumpDatabase(server), secrets)).toEqual([]);
    expect(server.logs.join("")).toContain("could not be checked");
    expect(valuesFoundIn(server.logs, secrets)).toEqual([]);
  });
});

describe("the export", () => {
  it("has rows from every table that refers to a member", async () => {
    const { member } = await busyMember(server);
    const { records } = await member.call(accountRoutes.export);
    const filled = Object.keys(records).filter((table) => records[table].length > 0);
    const personal = (await keysLeadingToMembers(server)).map((key) => key.table);

    expect(
      new Set(filled.map(snakeCase)),
      "list a new table in repositories/personal-records.ts, and fill it in busyMember",
    ).toEqual(new Set(["members", ...personal]));
  });

  it("is readable, and holds no credential and nothing of anyone else", async () => {
    const other = await busyMember(server);
    const { member, subject, email, eventId } = await busyMember(server);
    const exported = accountRoutes.export.response.parse(await member.call(accountRoutes.export));

    expect(exported).toMatchObject({
      user: { email, tier: "elite" },
      records: { members: [{ subject, email }], unlocks: [{ eventId }] },
      events: [{ id: eventId, homeName: expect.any(String) }],
    });
    const withheld = [other.member.id, member.token, ...appleGrants.inForce.keys()];
    expect(valuesFoundIn(exported, withheld)).toEqual([]);
    expect(JSON.stringify(exported)).not.toMatch(/(Hash|Sealed)"/);
  });
});

describe("deleting an account", () => {
  it("signs every device out, and the next sign-in is a fresh Free account", async () => {
    const { member, subject, secondToken } = await busyMember(server);
    await member.call(accountRoutes.delete);

    for (const token of [member.token, secondToken]) {
      await expect(server.guest.call(meRoutes.read, {}, { token })).rejects.toMatchObject({
        code: "unauthenticated",
      });
    }
    const fresh = await server.signIn({ subject });
    expect(fresh.id).not.toBe(member.id);
    expect(await fresh.call(meRoutes.quota)).toMatchObject({ limit: 3, used: 0 });
  });

  it("leaves nothing of the member, and changes nothing else", async () => {
    const other = await busyMember(server);
    const { member, secrets } = await busyMember(server);
    const othersRecords = (await other.member.call(accountRoutes.export)).records;
    const before = await dumpDatabase(server);
    await member.call(accountRoutes.delete);
    const after = await dumpDatabase(server);

    const ids = [member.id, member.user.accountToken];
    expect(valuesFoundIn(before, ids)).toEqual(ids);
    expect(valuesFoundIn(after, [...ids, ...secrets])).toEqual([]);
    expect((await other.member.call(accountRoutes.export)).records).toEqual(othersRecords);

    const personal = (await keysLeadingToMembers(server)).map((key) => key.table);
    for (const table of ["members", "apple_revocations", ...personal]) {
      delete before[`public.${table}`];
    }
    expect(after["public.ticket_counts"]).toEqual([`(${after["public.tickets"].length},0,0)`]);
    delete before["public.ticket_counts"];
    expect(after, "forecasts, accuracy and every other table").toMatchObject(before);
  });

  it("is not held up by Apple, whose grant is revoked once it answers", async () => {
    const subject = randomUUID();
    const { token } = await signInWithAppleCode(server, { subject });
    appleGrants.interfere(outage);
    await server.guest.call(accountRoutes.delete, {}, { token });
    await passTime(server, DAY_MS);
    expect(hasGrant(subject)).toBe(true);

    appleGrants.interfere(null);
    await passTime(server, HOUR_MS);
    expect(hasGrant(subject)).toBe(false);
    expect(await server.db.selectFrom("appleRevocations").select("id").execute()).toEqual([]);
  });

  it.each(["before", "after"])(
    "revokes a grant that Apple could not hand over at sign-in, if it is back %s the deletion",
    async (when) => {
      const subject = randomUUID();
      const code = appleGrants.issueCode(subject);
      appleGrants.interfere(outage);
      const { token, user } = await signInWithAppleCode(server, { subject }, code);

      const calls: string[] = [];
      appleGrants.interfere((context, next) => {
        calls.push(context.req.path.split("/").at(-1));
        return next();
      });
      if (when === "before") await server.settle();
      await server.guest.call(accountRoutes.delete, {}, { token });
      expect(valuesFoundIn(await dumpDatabase(server), [code, subject, user.id])).toEqual([]);

      await server.settle();
      expect(calls).toEqual(["token", "revoke"]);
      expect(hasGrant(subject)).toBe(false);
    },
  );
});

it("signs in without keeping a grant when Apple's code is wrong or someone else's", async () => {
  for (const code of ["expired-code", appleGrants.issueCode("someone else")]) {
    const { token } = await signInWithAppleCode(server, { subject: randomUUID() }, code);
    const { records } = await server.guest.call(accountRoutes.export, {}, { token });
    expect(records.appleGrants).toEqual([]);
  }
});

it("prunes sessions that have expired, and keeps those in use", async () => {
  const [, regular] = [await server.signIn(), await server.signIn()];
  await passTime(server, 200 * DAY_MS);
  await regular.call(meRoutes.read);
  await passTime(server, 200 * DAY_MS);

  expect(await server.db.selectFrom("sessions").select("memberId").execute()).toEqual([
    { memberId: regular.id },
  ]);
});
