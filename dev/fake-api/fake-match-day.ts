import { getOrCreate } from "@brierly/shared/collections";
import { ApiError } from "@brierly/shared/errors";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { followRoutes } from "@brierly/shared/routes/follows";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import {
  isInStage,
  recordOf,
  recordsBySport,
  requireFollowable,
  requireOutcomeOf,
} from "@brierly/shared/rules/follows";
import { likeliestOutcome, probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import type { AlertRule } from "@brierly/shared/schemas/alert-rule";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { Follow } from "@brierly/shared/schemas/follow";

import { analysedEvent, openAnalysis, seenBy } from "./fake-events";
import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeState } from "./fake-state";
import { fixedId } from "./sample-events";

function requireUnstarted({ status, startsAt }: SportEvent): void {
  requireFollowable({ status, startsAt: new Date(startsAt) }, new Date());
}

function fakeFollows(state: FakeState): FakeEndpoint[] {
  return [
    fake(followRoutes.list, ({ member, query }) => {
      const follows = state.events.flatMap(({ id }) => member.follows.get(id) ?? []);
      const tallies = follows.map(({ event, outcome }) => ({
        sportId: event.sportId,
        outcome,
        count: 1,
        modelCorrect: 0,
      }));
      const record = recordOf(tallies);
      return {
        follows: follows.filter(({ outcome }) => isInStage(outcome, query.stage)),
        hitRate: record.hitRate,
        record,
        bySport: recordsBySport(tallies),
        nextCursor: null,
      };
    }),
    fake(followRoutes.ofAnalysis, ({ member, params }) => ({
      follow: member.follows.get(params.id) ?? null,
    })),
    fake(followRoutes.save, ({ member, body: { analysisId, predictedLabel } }) => {
      const { event, probabilities } = openAnalysis(member, analysedEvent(state, analysisId));
      const chosen = predictedLabel ?? likeliestOutcome(probabilitiesByOutcome(probabilities));
      requireUnstarted(event);
      requireOutcomeOf(event.sportId, chosen);
      const follow = getOrCreate(member.follows, analysisId, (): Follow => ({
        id: fixedId(6, state.nextNumber()),
        analysisId,
        event,
        predictedLabel: chosen,
        modelLabel: null,
        outcome: "pending",
        calledOff: null,
        createdAt: new Date().toISOString(),
        settledAt: null,
      }));
      follow.predictedLabel = chosen;
      return { follow };
    }),
    fake(followRoutes.remove, ({ member, params }) => {
      const follow = [...member.follows.values()].find(({ id }) => id === params.id);
      if (!follow) throw new ApiError("not_found", "There is no such follow.");
      requireUnstarted(follow.event);
      member.follows.delete(follow.analysisId);
    }),
  ];
}

function fakeAlertRules({ events }: FakeState): FakeEndpoint[] {
  const isKnown = ({ eventId }: AlertRule): boolean =>
    eventId === null || events.some(({ id }) => id === eventId);

  return [
    fake(alertRoutes.read, ({ member, query }) => {
      const { alertRules: rules, follows } = member;
      const watchedIds = [query.eventId, ...follows.keys(), ...rules.map(({ eventId }) => eventId)];
      const watched = events.filter(({ id }) => watchedIds.includes(id));
      return {
        rules,
        events: watched.map((event) => ({
          event: seenBy(member, event),
          covered: follows.has(event.id),
        })),
      };
    }),
    fake(alertRoutes.save, ({ member, body }) => {
      if (!body.rules.every(isKnown)) throw new ApiError("not_found", "There is no such event.");
      member.alertRules = body.rules;
      return body;
    }),
    fake(alertRoutes.registerDevice, () => {}),
  ];
}

/** No match is ever played here, so follows stay pending and the inbox stays empty. */
export function fakeMatchDay(state: FakeState): FakeEndpoint[] {
  return [
    ...fakeFollows(state),
    ...fakeAlertRules(state),
    fake(inboxRoutes.list, () => ({ messages: [], nextCursor: null })),
    fake(inboxRoutes.unread, () => ({ unread: 0 })),
    fake(inboxRoutes.markAllRead, () => {}),
    fake(inboxRoutes.markRead, () => {
      throw new ApiError("not_found", "There is no such message.");
    }),
  ];
}
