import { eventRoutes } from "@brierly/shared/routes/events";
import { expect, it } from "vitest";

import { addEvent, addEvents } from "../support/events";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile();

async function idsOn(date: string, tz: string) {
  const { events } = await server.guest.call(eventRoutes.list, { query: { date, tz } });
  return events.map((event) => event.id);
}

const read = async (id: string) =>
  (await server.guest.call(eventRoutes.read, { params: { id } })).event;

it("puts an event on the day that it starts in the reader's zone", async () => {
  const id = await addEvent(server, { startsAt: new Date("2027-04-01T23:30:00Z") });

  expect(await idsOn("2027-04-01", "America/Chicago")).toEqual([id]);
  expect(await idsOn("2027-04-01", "Europe/Madrid")).toEqual([]);
  expect(await idsOn("2027-04-02", "Europe/Madrid")).toEqual([id]);
});

it("keeps the date of a fixture without a time in every zone", async () => {
  const id = await addEvent(server, {
    startsAt: new Date("2027-04-10T00:00:00Z"),
    timeConfirmed: false,
  });

  for (const zone of ["Pacific/Pago_Pago", "UTC", "Pacific/Kiritimati"]) {
    expect(await idsOn("2027-04-09", zone)).toEqual([]);
    expect(await idsOn("2027-04-10", zone)).toEqual([id]);
  }
});

it("pages through a day without a gap or a repeat", async () => {
  const startsAt = new Date("2027-04-20T15:00:00Z");
  await addEvents(server, 3, { startsAt, sportId: "tennis" });
  await addEvents(server, 4, { startsAt });

  const paged: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await server.guest.call(eventRoutes.list, {
      query: { date: "2027-04-20", limit: 3, cursor },
    });
    paged.push(...page.events.map((event) => event.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(paged).toHaveLength(7);
  expect(paged).toEqual(await idsOn("2027-04-20", "UTC"));
});

it.each([{ limit: 201 }, { cursor: "made-up" }, { tz: "+01:00" }])(
  "refuses the query %o",
  async (query) => {
    await expect(server.guest.call(eventRoutes.list, { query })).rejects.toMatchObject({
      code: "invalid_request",
    });
  },
);

it("finds a sport's next event after an empty day", async () => {
  const id = await addEvent(server, {
    sportId: "rugby",
    startsAt: new Date("2027-05-06T18:00:00Z"),
  });
  await addEvent(server, { sportId: "rugby", startsAt: new Date("2027-05-09T18:00:00Z") });

  const { event } = await server.guest.call(eventRoutes.next, {
    query: { date: "2027-05-04", sport: "rugby" },
  });
  expect(event?.id).toBe(id);
});

it("finds a next fixture without a time by its date, in any zone", async () => {
  const untimed = { sportId: "handball", timeConfirmed: false } as const;
  await addEvent(server, { ...untimed, startsAt: new Date("2027-05-04T00:00:00Z") });
  const id = await addEvent(server, { ...untimed, startsAt: new Date("2027-05-05T00:00:00Z") });
  await addEvent(server, { sportId: "handball", startsAt: new Date("2027-05-06T18:00:00Z") });

  const { event } = await server.guest.call(eventRoutes.next, {
    query: { date: "2027-05-04", sport: "handball", tz: "America/Los_Angeles" },
  });
  expect(event?.id).toBe(id);
});

it("marks a silent live event delayed, and an overdue one as awaiting its result", async () => {
  const startsAt = new Date("2027-06-01T15:00:00Z");
  const live = await addEvent(server, {
    startsAt,
    status: "live",
    reportedAt: new Date("2027-06-01T15:10:00Z"),
  });
  const unreported = await addEvent(server, { startsAt });

  server.clock.set(new Date("2027-06-01T15:11:30Z"));
  expect(await read(live)).toMatchObject({ delayed: false });
  expect(await read(unreported)).toMatchObject({ awaitingResult: false });

  server.clock.set(new Date("2027-06-01T15:12:01Z"));
  expect(await read(live)).toMatchObject({ delayed: true });

  server.clock.set(new Date("2027-06-01T18:00:00Z"));
  expect(await read(unreported)).toMatchObject({ awaitingResult: true });
});
