import { meRoutes } from "@brierly/shared/routes/me";
import { expect, it } from "vitest";

import { addFollower, addMatch } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile();
const overnight = { kinds: ["kickoff", "score"], quietStart: "23:00", quietEnd: "07:00" };

async function sleeperAndMatch(startsAt: string, timezone = "Europe/London") {
  server.clock.set(new Date(Date.parse(startsAt) - 60_000));
  const match = await addMatch(server, { startsAt });
  return { match, fan: await addFollower(server, match, overnight, { timezone }) };
}

it.each([
  ["an ordinary night", "Asia/Tokyo", "2027-03-11T13:30:00Z", "2027-03-11T22:00:00Z"],
  [
    "the night the clocks go forward",
    "Europe/London",
    "2027-03-27T22:30:00Z",
    "2027-03-28T06:00:00Z",
  ],
  ["the night the clocks go back", "Europe/London", "2027-10-30T21:30:00Z", "2027-10-31T07:00:00Z"],
])(
  "holds pushes through %s, and sends one message at 07:00",
  async (_, timezone, halfPastTen, seven) => {
    const { match, fan } = await sleeperAndMatch(halfPastTen, timezone);
    const tablet = await fan.addDevice("android");
    await match.play(0, 0, 0);
    await match.play(40, 1, 0);
    await match.finish(1, 0);

    await server.travelTo(new Date(Date.parse(seven) - 60_000));
    expect(fan.pushTitles()).toEqual(["Kickoff"]);
    expect(await fan.inboxKinds()).toEqual(["kickoff", "score", "result"]);

    await server.travelTo(seven);
    await server.settle();
    expect(fan.pushTitles()).toEqual(["Kickoff", "During your quiet hours"]);
    expect(fan.pushes(tablet)).toHaveLength(2);
    expect((await fan.inbox()).slice(3)).toMatchObject([
      {
        body: `2 updates. The latest: Your follow was correct. ${match.home} 1–0 ${match.away}.`,
        path: `/event/${match.id}`,
      },
    ]);
  },
);

it("keeps the global hours for an event's own rule, unless that has hours too", async () => {
  const { match, fan } = await sleeperAndMatch("2027-11-10T02:00:00Z");
  const nightOwl = await addFollower(server, match, overnight);
  const ownRule = { eventId: match.id, kinds: ["kickoff"] };
  await fan.setRules(overnight, ownRule);
  await nightOwl.setRules(overnight, { ...ownRule, quietStart: "05:00", quietEnd: "09:00" });

  await match.play(0, 0, 0);
  expect([fan.pushTitles(), nightOwl.pushTitles()]).toEqual([[], ["Kickoff"]]);
});

it("sums up several events at once when the hours are turned off", async () => {
  const { match, fan } = await sleeperAndMatch("2027-11-11T02:00:00Z");
  await fan.follow(await addMatch(server, { startsAt: match.fixture.startsAt }));
  await server.travelTo(match.instantAt(0));

  await fan.setRules({ kinds: ["kickoff"] });
  await server.settle();
  expect(fan.pushes()).toMatchObject([
    { message: expect.stringMatching(/^2 updates/), data: { body: { path: "/inbox" } } },
  ]);
});

it("goes on holding for a member who has moved to where it is still night", async () => {
  const { match, fan } = await sleeperAndMatch("2027-11-12T02:00:00Z");
  await match.play(0, 0, 0);
  await fan.call(meRoutes.update, { body: { timezone: "America/New_York" } });

  await server.travelTo("2027-11-12T07:00:00Z");
  expect(fan.pushes()).toEqual([]);
  await server.travelTo("2027-11-12T12:00:00Z");
  expect(fan.pushTitles()).toEqual(["During your quiet hours"]);
});

it("stops holding for a member who has moved to where it is already day", async () => {
  const { match, fan } = await sleeperAndMatch("2027-11-12T23:30:00Z");
  await match.play(0, 0, 0);
  await fan.call(meRoutes.update, { body: { timezone: "Asia/Tokyo" } });

  await server.settle();
  expect(fan.pushTitles()).toEqual(["During your quiet hours"]);
});

it("sends no summary after a downgrade", async () => {
  const { match, fan } = await sleeperAndMatch("2027-11-13T02:00:00Z");
  await match.play(0, 0, 0);
  await fan.setTier("free");

  await server.travelTo("2027-11-13T07:00:00Z");
  expect(fan.pushes()).toEqual([]);
});

it("holds a goal that comes just before the development clock jumps to the morning", async () => {
  const { match, fan } = await sleeperAndMatch("2027-11-14T02:00:00Z");
  await match.send({ status: "live", scoreHome: 1, scoreAway: 0 });

  const body = JSON.stringify({ now: "2027-11-14T07:00:00Z" });
  await fetch(`${server.url}/dev/clock`, { method: "POST", body });
  expect(fan.pushTitles()).toEqual(["During your quiet hours"]);
});
