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
import type { FakeMember, FakeState } from "./fake-state";
import { fixedId } from "./sample-events";

/** A member's follows, by event. */
type FollowsOf = (member: FakeMember) => Map<string, Follow>;

function requireUnstarted({ status, startsAt }: SportEvent): void {
  requireFollowable({ status, startsAt: new Date(startsAt) }, new Date());
}

function fakeFollows(state: FakeState, followsOf: FollowsOf): FakeEndpoint[] {
  return [
    fake(followRoutes.list, ({ member, query }) => {
      const follows = state.events.flatMap(({ id }) => followsOf(member).get(id) ?? []);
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
      follow: followsOf(member).get(params.id) ?? null,
    })),
    fake(followRoutes.save, ({ member, body: { analysisId, predictedLabel } }) => {
      const { event, probabilities } = openAnalysis(member, analysedEvent(state, analysisId));
      const chosen = predictedLabel ?? likeliestOutcome(probabilitiesByOutcome(probabilities));
      requireUnstarted(event);
      requireOutcomeOf(event.sportId, chosen);
      const follow = getOrCreate(followsOf(member), analysisId, (): Follow => ({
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
      const follow = [...followsOf(member).values()].find(({ id }) => id === params.id);
      if (!follow) throw new ApiError("not_found", "There is no such follow.");
      requireUnstarted(follow.event);
      followsOf(member).delete(follow.analysisId);
    }),
  ];
}

function fakeAlertRules({ events }: FakeState, followsOf: FollowsOf): FakeEndpoint[] {
  const rulesByMember = new Map<FakeMember, AlertRule[]>();
  const isKnown = ({ eventId }: AlertRule): boolean =>
    eventId === null || events.some(({ id }) => id === eventId);

  return [
    fake(alertRoutes.read, ({ member, query }) => {
      const rules = rulesByMember.get(member) ?? [];
      const follows = followsOf(member);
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
      rulesByMember.set(member, body.rules);
      return body;
    }),
    fake(alertRoutes.registerDevice, () => {}),
  ];
}

/** No match is ever played here, so follows stay pending and the inbox stays empty. */
export function fakeMatchDay(state: FakeState): FakeEndpoint[] {
  const followsByMember = new Map<FakeMember, Map<string, Follow>>();
  const followsOf: FollowsOf = (member) => getOrCreate(followsByMember, member, () => new Map());
  return [
    ...fakeFollows(state, followsOf),
    ...fakeAlertRules(state, followsOf),
    fake(inboxRoutes.list, () => ({ messages: [], nextCursor: null })),
    fake(inboxRoutes.unread, () => ({ unread: 0 })),
    fake(inboxRoutes.markAllRead, () => {}),
    fake(inboxRoutes.markRead, () => {
      throw new ApiError("not_found", "There is no such message.");
    }),
  ];
}
