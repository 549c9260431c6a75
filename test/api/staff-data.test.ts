import { mergeReferences } from "@brierly/api/repositories/merge-references";
import { editEvent } from "@brierly/api/services/sports-data/event-edits";
import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import { addFixture, reportInjury } from "@brierly/api/services/sports-data/staff-edits";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { match, season, sportsDataOf } from "../support/sports-data";

const server = await serverForFile();
const storage = server.dependencies;
const { write, events, participants, clear } = sportsDataOf(server);
const idOf = async (name: string) => (await participants()).find((row) => row.name === name).id;

beforeEach(() => clear());

describe("staff", () => {
  test("correct a result, which neither a file nor the feed undoes", async () => {
    const result = match("2027-03-01 Alderwick 2-1 Foxes");
    await write(result);
    await editEvent(storage, (await events())[0].id, { scoreAway: 2 });
    for (const channel of ["file", "feed"] as const) {
      expect(await write(result, { channel })).toMatchObject({ changed: 0, conflicts: 1 });
    }
    expect(await events()).toMatchObject([{ scoreHome: 2, scoreAway: 2 }]);
  });

  test("postpone a fixture, which a file can give a new day but not its old one", async () => {
    await write(match("2027-03-12 Alderwick v Foxes"));
    const [{ id }] = await events();
    await editEvent(storage, id, { status: "postponed" });
    expect(await write(match("2027-03-12 Alderwick v Foxes"))).toMatchObject({ conflicts: 1 });
    await write(match("2027-10-12 Alderwick v Foxes"));
    expect(await events()).toMatchObject([{ id, status: "scheduled", date: "2027-10-12" }]);
  });

  test("add a fixture and score it live, and a file brings its result", async () => {
    await write(match("2026-03-01 Alderwick 2-1 Foxes"));
    const fixture = {
      sportId: "football" as const,
      competition: { name: "crown league" },
      home: { id: await idOf("Foxes") },
      away: { name: "Alderwick Town" },
      startsAt: "2027-03-10T11:00:00Z",
    };
    await expect(addFixture(storage, fixture)).rejects.toThrow('may be "Alderwick"');
    const id = await addFixture(storage, {
      ...fixture,
      away: { name: "Alderwick Town", isNew: true },
    });
    await expect(editEvent(storage, id, { status: "live" })).rejects.toThrow("needs both scores");
    await editEvent(storage, id, {
      status: "live",
      scoreHome: 1,
      scoreAway: 0,
      clock: { minute: 60 },
    });
    await expect(addFixture(storage, fixture)).rejects.toThrow("already meet");
    expect((await events())[1]).toMatchObject({
      id,
      status: "live",
      startsAt: new Date(fixture.startsAt),
    });

    await write(match("2027-03-10 Foxes 3-0 Alderwick Town"));
    expect((await events())[1]).toMatchObject({ id, status: "finished", scoreHome: 3 });
  });

  test("add and clear an injury", async () => {
    await write(match("2026-03-01 Alderwick 2-1 Foxes"));
    const report = { sportId: "football" as const, teamId: await idOf("Foxes") };
    const current = () =>
      server.db.selectFrom("injuries").selectAll().where("until", "is", null).execute();
    await reportInjury(storage, { ...report, player: { name: "Sam Reed" }, status: "out" });
    expect(await current()).toMatchObject([{ teamId: report.teamId, status: "out" }]);
    await reportInjury(storage, {
      ...report,
      player: { id: await idOf("Sam Reed") },
      status: "cleared",
    });
    expect(await current()).toEqual([]);
  });
});

describe("a merge", () => {
  const goal = {
    incidents: [{ kind: "goal" as const, side: "home" as const, player: { name: "Sam Reed" } }],
  };
  const elsewhere = { source: "yearbook", competition: { name: "Tin Cup", kind: "cup" as const } };

  test("joins names, players, pools and events, which keep their unlocks, revisions and links", async () => {
    await write([
      ...season(["Hidebury", "Foxes", "Alderwick"], goal),
      match("2027-03-12 Hidebury v Foxes"),
    ]);
    const underOtherName = [
      match("2024-01-01 The Tanners 1-0 Lago Azul", { ...elsewhere, ...goal }),
      match("2027-03-12 The Tanners v Foxes", {
        source: "yearbook",
        ref: "y1",
        startsAt: "2027-03-12T19:00:00Z",
      }),
    ];
    const different = { sportId: "football", kind: "team", name: "The Tanners", sameAs: null };
    await write(underOtherName, { decisions: [different] });
    await server.settle();

    const [keptEvent, removedEvent] = (await events()).slice(-2);
    const member = await server.signIn();
    await member.call(analysisRoutes.unlock, { params: { id: removedEvent.id } });
    const teams = { keptId: await idOf("Hidebury"), removedId: await idOf("The Tanners") };
    expect(await mergeTeams(storage, teams)).toEqual({ movedEvents: 1, joinedEvents: 1 });

    const revisions = () => server.db.selectFrom("analysisRevisions").select("eventId").execute();
    expect(await revisions()).toEqual([{ eventId: keptEvent.id }, { eventId: keptEvent.id }]);
    await server.settle();
    expect(await revisions()).toHaveLength(3);

    const { analysis } = await member.call(analysisRoutes.read, {
      params: { id: removedEvent.id },
    });
    expect(analysis.event).toMatchObject({
      id: keptEvent.id,
      homeName: "Hidebury",
      timeConfirmed: true,
    });
    expect((await participants()).filter(({ teamId }) => teamId === teams.keptId)).toHaveLength(1);
    expect(await write(underOtherName)).toMatchObject({ added: 0, changed: 0, newTeams: [] });
  });

  test("is refused for teams that have met, for one team, and for an unknown one", async () => {
    await write(match("2026-03-01 Alderwick 2-1 Foxes"));
    const keptId = await idOf("Alderwick");
    const codeFor = (removedId: string) =>
      mergeTeams(storage, { keptId, removedId }).catch((error) => error.code);
    expect(await codeFor(await idOf("Foxes"))).toBe("conflict");
    expect(await codeFor(keptId)).toBe("invalid_request");
    expect(await codeFor(crypto.randomUUID())).toBe("not_found");
  });

  test("knows every column that refers to an event, team or player, and its unique key", async () => {
    const { rows } = await sql<{ name: string; others: string[] | null }>`
      select conrelid::regclass || '.' || attname || ' to ' || confrelid::regclass as name,
        (select array(
           select attname::text from pg_attribute
           where attrelid = indrelid and attnum = any(indkey) and attnum <> conkey[1])
         from pg_index where indrelid = conrelid and indisunique and conkey[1] = any(indkey) limit 1) as others
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confrelid in ('events'::regclass, 'participants'::regclass)
    `.execute(server.db);

    const plain = (name: string) => name.replaceAll("_", "").toLowerCase();
    const listed = new Map(
      mergeReferences.map((entry) => [
        plain(`${entry.table}.${entry.column} to ${entry.to}`),
        entry,
      ]),
    );
    expect(rows.length).toBeGreaterThan(10);
    for (const { name, others } of rows) {
      const entry = listed.get(plain(name));
      expect(entry, `Add ${name} to mergeReferences`).toBeDefined();
      if (entry.derived) continue;
      expect(entry.uniqueWith?.map(plain).sort(), `uniqueWith of ${name}`).toEqual(
        others?.map(plain).sort(),
      );
    }
  });
});
