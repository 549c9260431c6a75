import { getOrCreate } from "@brierly/shared/collections";
import { ApiError } from "@brierly/shared/errors";
import { foldName } from "@brierly/shared/records/names";
import { favouriteRoutes } from "@brierly/shared/routes/favourites";
import { searchRoute } from "@brierly/shared/routes/search";
import { competitionRoutes, participantRoutes } from "@brierly/shared/routes/subject-pages";
import { gateCompetitionPage, gateParticipantPage } from "@brierly/shared/rules/page-gating";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { Subject } from "@brierly/shared/schemas/subject";

import { eventsAround, seenBy } from "./fake-events";
import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeMember, FakeState } from "./fake-state";
import { sampleCompetitionPage, sampleParticipantPage, subjectsOf } from "./sample-pages";

function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError("not_found", "There is no such page.");
  return value;
}

function concerns(event: SportEvent, ids: ReadonlySet<string>): boolean {
  return subjectsOf(event).some(({ id }) => ids.has(id));
}

export function fakeDiscovery(state: FakeState): FakeEndpoint[] {
  const subjects = new Map(
    state.events.flatMap(subjectsOf).map((subject) => [subject.id, subject]),
  );
  const teams = [...subjects.values()].filter(({ kind }) => kind === "team");
  const starred = new Map<FakeMember, Set<string>>();
  const starsOf = (member: FakeMember): Set<string> =>
    getOrCreate(starred, member, () => new Set());
  const subjectWith = (id: string): Subject => found(subjects.get(id));

  function fixturesOf(id: string, member: FakeMember | undefined): SportEvent[] {
    return state.events
      .filter((event) => concerns(event, new Set([id])))
      .map((event) => seenBy(member, event));
  }

  const matchLists = [participantRoutes.events, competitionRoutes.events].map((route) =>
    fake(route, ({ member, params, query }) => ({
      events: query.list === "fixtures" ? fixturesOf(params.id, member) : [],
      nextCursor: null,
      lockedParts: [],
    })),
  );

  return [
    ...matchLists,
    fake(searchRoute, ({ query }) => ({
      results: [...subjects.values()].filter(({ name }) =>
        foldName(name).includes(foldName(query.q)),
      ),
    })),
    fake(favouriteRoutes.list, ({ member }) => ({
      favourites: [...starsOf(member)].map(subjectWith),
    })),
    fake(favouriteRoutes.events, ({ member, query }) => ({
      events: eventsAround(state, query, member).sameDay.filter((event) =>
        concerns(event, starsOf(member)),
      ),
    })),
    fake(
      favouriteRoutes.add,
      ({ member, params }) => void starsOf(member).add(subjectWith(params.id).id),
    ),
    fake(favouriteRoutes.remove, ({ member, params }) => void starsOf(member).delete(params.id)),
    fake(competitionRoutes.read, ({ member, params }) => {
      const page = sampleCompetitionPage(subjectWith(params.id), teams);
      return gateCompetitionPage(page, member?.user.tier ?? "free");
    }),
    fake(participantRoutes.read, ({ member, params }) => {
      const now = new Date().toISOString();
      const next = found(fixturesOf(params.id, member).find(({ startsAt }) => startsAt > now));
      const page = sampleParticipantPage(subjectWith(params.id), teams, next);
      return gateParticipantPage(page, member?.user.tier ?? "free");
    }),
  ];
}
