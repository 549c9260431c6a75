import { ApiError } from "@brierly/shared/errors";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes, type dayQuery } from "@brierly/shared/routes/events";
import { meRoutes } from "@brierly/shared/routes/me";
import { dayInZone } from "@brierly/shared/rules/days";
import { gateAnalysis } from "@brierly/shared/rules/gating";
import { quotaFor } from "@brierly/shared/rules/quota";
import { weekAt } from "@brierly/shared/rules/weeks";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { Quota } from "@brierly/shared/schemas/quota";
import type { z } from "zod";

import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeMember, FakeState } from "./fake-state";
import { sampleAnalysis } from "./sample-analysis";

function quotaOf({ user, unlockedIds }: FakeMember): Quota {
  return quotaFor(user.tier, unlockedIds.size, weekAt(new Date(), user.timezone));
}

export function seenBy(member: FakeMember | undefined, event: SportEvent): SportEvent {
  return { ...event, unlocked: member?.unlockedIds.has(event.id) ?? false };
}

export function analysedEvent(state: FakeState, analysisId: string): SportEvent {
  const event = state.events.find((candidate) => candidate.analysisId === analysisId);
  if (!event) throw new ApiError("not_generated", "Analysis available soon.");
  return event;
}

export function openAnalysis(member: FakeMember, event: SportEvent): Analysis {
  if (!member.unlockedIds.has(event.id)) {
    throw new ApiError("locked", "Unlock this analysis to open it.");
  }
  const content = sampleAnalysis(event);
  return {
    ...gateAnalysis(content, member.user.tier),
    id: event.id,
    eventId: event.id,
    event: seenBy(member, event),
    preMatchProbabilities: content.probabilities,
    generatedAt: event.updatedAt,
    unlockEndsAt: null,
  };
}

export function eventsAround(
  state: FakeState,
  query: z.output<typeof dayQuery>,
  member: FakeMember | undefined,
): { sameDay: SportEvent[]; later: SportEvent[] } {
  const timezone = query.tz ?? member?.user.timezone ?? "UTC";
  const day = query.date ?? dayInZone(new Date(), timezone);
  const dayOf = (event: SportEvent): string => dayInZone(new Date(event.startsAt), timezone);
  const events = state.events
    .filter((event) => !query.sport || event.sportId === query.sport)
    .map((event) => seenBy(member, event));
  return {
    sameDay: events.filter((event) => dayOf(event) === day),
    later: events.filter((event) => dayOf(event) > day),
  };
}

export function fakeEvents(state: FakeState): FakeEndpoint[] {
  return [
    fake(eventRoutes.list, ({ member, query }) => ({
      events: eventsAround(state, query, member).sameDay,
      nextCursor: null,
    })),
    fake(eventRoutes.next, ({ member, query }) => ({
      event: eventsAround(state, query, member).later[0] ?? null,
    })),
    fake(eventRoutes.read, ({ member, params }) => {
      const event = state.events.find(({ id }) => id === params.id);
      if (!event) throw new ApiError("not_found", "There is no such event.");
      return { event: seenBy(member, event) };
    }),
    fake(meRoutes.quota, ({ member }) => quotaOf(member)),
    fake(analysisRoutes.read, ({ member, params }) => ({
      analysis: openAnalysis(member, analysedEvent(state, params.id)),
    })),
    fake(analysisRoutes.unlock, ({ member, params }) => {
      const event = analysedEvent(state, params.id);
      if (!member.unlockedIds.has(event.id) && quotaOf(member).remaining === 0) {
        throw new ApiError("quota_exhausted", "This week's analyses are used up.");
      }
      member.unlockedIds.add(event.id);
      return { analysis: openAnalysis(member, event), quota: quotaOf(member) };
    }),
  ];
}
