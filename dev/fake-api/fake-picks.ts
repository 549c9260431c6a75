import { ApiError } from "@brierly/shared/errors";
import { pickRoutes } from "@brierly/shared/routes/picks";
import { dayInZone, shiftDay } from "@brierly/shared/rules/days";
import { probabilitiesByOutcome, wholePercentages } from "@brierly/shared/rules/percentages";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { ExpertPick, MultiSelection } from "@brierly/shared/schemas/pick";

import { seenBy } from "./fake-events";
import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeMember, FakeState } from "./fake-state";
import { sampleAnalysis } from "./sample-analysis";
import { fixedId } from "./sample-events";

const SELECTION_IDS = 6;

function homePick(event: SportEvent): ExpertPick {
  const { probabilities, reliability } = sampleAnalysis(event);
  const chances = probabilitiesByOutcome(probabilities);
  const percent = wholePercentages(chances).home;
  return { analysisId: event.id, label: "home", p: chances.home, percent, reliability, event };
}

function selectionOf(picks: ExpertPick[]): MultiSelection {
  return {
    id: fixedId(SELECTION_IDS, picks.length),
    createdAt: new Date().toISOString(),
    legs: picks.map((pick) => ({ ...pick, outcome: "pending" })),
    combinedP: picks.reduce((product, { p }) => product * p, 1),
    tierRequired: "elite",
    scopes: ["all", "football"],
    withdrawnAt: null,
    counted: false,
    outcome: "pending",
  };
}

export function fakePicks(state: FakeState): FakeEndpoint[] {
  function offersTo(member: FakeMember): { picks: ExpertPick[]; selections: MultiSelection[] } {
    const tomorrow = shiftDay(dayInZone(new Date(), "UTC"), 1);
    const picks = state.events
      .filter(({ date, analysisId }) => date === tomorrow && analysisId !== null)
      .map((event) => homePick(seenBy(member, event)));
    return { picks, selections: [2, 3, 4].map((size) => selectionOf(picks.slice(0, size))) };
  }

  return [
    fake(pickRoutes.list, ({ member, query: { sport = "all" } }) => {
      const hasEvents = sport === "all" || sport === "football";
      return {
        ...(hasEvents ? offersTo(member) : { picks: [], selections: [] }),
        nextCursor: null,
      };
    }),
    fake(pickRoutes.record, () => ({ record: [] })),
    fake(pickRoutes.past, () => ({ selections: [], nextCursor: null })),
    fake(pickRoutes.selection, ({ member, params }) => {
      const selection = offersTo(member).selections.find(({ id }) => id === params.id);
      if (!selection) throw new ApiError("not_found", "There is no such selection.");
      return { selection };
    }),
  ];
}
