import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { DAY_MS } from "@brierly/shared/rules/days";
import type { FeedEvent } from "@brierly/shared/schemas/feed";

import { TEST_NOW, type TestServer } from "./test-server";

export const daysFromTestNow = (days: number) =>
  new Date(Date.parse(TEST_NOW) + days * DAY_MS).toISOString();

/** A football league that goes through the real writer, job and models. */
export function smallLeague(server: TestServer, competition: string, teams: string[]) {
  /** By default the first two teams, some days from the tests' fixed instant. */
  function fixture(ref: string, days: number, fields: Partial<FeedEvent> = {}): FeedEvent {
    return {
      providerRef: `${competition} ${ref}`,
      sportId: "football",
      competition,
      competitionKind: "league",
      timezone: "UTC",
      homeName: teams[0],
      awayName: teams[1],
      startsAt: daysFromTestNow(days),
      status: "scheduled",
      ...fields,
    };
  }

  /** One result every third day up to three days ago, oldest first. */
  function history(count: number): FeedEvent[] {
    return Array.from({ length: count }, (_, number) => {
      const offset = 1 + (Math.floor(number / teams.length) % (teams.length - 1));
      return fixture(`result ${number}`, 3 * (number - count), {
        homeName: teams[number % teams.length],
        awayName: teams[(number + offset) % teams.length],
        status: "finished",
        scoreHome: number % 3,
        scoreAway: (number % 5) % 3,
      });
    });
  }

  async function idOf({ providerRef }: FeedEvent): Promise<string> {
    const event = await server.db
      .selectFrom("events")
      .select("id")
      .where("providerRef", "=", providerRef)
      .executeTakeFirstOrThrow();
    return event.id;
  }

  const send = (...events: FeedEvent[]) => ingestFeed(server.dependencies, { events });

  /** Sends events and runs the jobs that follow. */
  async function report(...events: FeedEvent[]) {
    await send(...events);
    await server.settle();
  }

  return { fixture, history, idOf, send, report };
}
