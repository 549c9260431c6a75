import { isKeyOf } from "@brierly/api-client/keys";
import { meRoutes } from "@brierly/shared/routes/me";
import { DAY_MS } from "@brierly/shared/rules/days";
import type { DehydratedState } from "@tanstack/react-query";

export type SavedAnswer = DehydratedState["queries"][number];

/** Each feature has its own room, so that long event lists never push out an opened analysis. */
export const cacheBounds = {
  ageMs: 14 * DAY_MS,
  answersPerFeature: 100,
  charactersPerFeature: 3_000_000,
};

function withoutEmail(name: string, value: unknown): unknown {
  return name === "email" ? null : value;
}

/** An answer is saved as it last arrived, whatever has failed since. */
export function encodeAnswer(answer: SavedAnswer): string {
  const state = {
    ...answer.state,
    status: "success",
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
  };
  const isMember = isKeyOf(answer.queryKey, [meRoutes.read]);
  return JSON.stringify({ ...answer, state }, isMember ? withoutEmail : undefined);
}

export function decodeAnswer(content: string, savedAt: number): SavedAnswer {
  const answer: SavedAnswer = JSON.parse(content);
  return { ...answer, state: { ...answer.state, dataUpdatedAt: savedAt } };
}

/** The newest answers that fit. */
export function withinBounds(
  answers: readonly SavedAnswer[],
  lengthOf: (answer: SavedAnswer) => number,
  now: number,
): SavedAnswer[] {
  const recent = answers.filter((answer) => now - answer.state.dataUpdatedAt <= cacheBounds.ageMs);
  recent.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const usage = new Map<unknown, { answers: number; characters: number }>();
  const kept: SavedAnswer[] = [];
  for (const answer of recent) {
    const [feature] = answer.queryKey;
    const used = usage.get(feature) ?? { answers: 0, characters: 0 };
    const characters = used.characters + lengthOf(answer);
    if (used.answers === cacheBounds.answersPerFeature) continue;
    if (characters > cacheBounds.charactersPerFeature) continue;
    usage.set(feature, { answers: used.answers + 1, characters });
    kept.push(answer);
  }
  return kept;
}
