import type { Outcome, Probabilities, Side } from "@brierly/shared/outcomes";
import { wholePercentages } from "@brierly/shared/rules/percentages";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { sports, type SportId } from "@brierly/shared/sports";
import type { OutcomeShare } from "@brierly/ui/probability";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

/** Who plays. Unlike the event, it stays the same object through a live refresh. */
export interface Matchup {
  sportId: SportId;
  ids: Record<Side, string>;
  /** Each side's name, and the word for a draw. */
  names: Record<Outcome, string>;
}

export function useMatchup({ sportId, homeId, homeName, awayId, awayName }: SportEvent): Matchup {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      sportId,
      ids: { home: homeId, away: awayId },
      names: { home: homeName, draw: t("outcomes.draw"), away: awayName },
    }),
    [sportId, homeId, homeName, awayId, awayName, t],
  );
}

export function sharesOf(
  { sportId, names }: Matchup,
  probabilities: Probabilities,
): OutcomeShare[] {
  const percentages = wholePercentages(probabilities);
  return sports[sportId].outcomes.map((outcome) => ({
    outcome,
    label: names[outcome],
    percent: percentages[outcome],
  }));
}

/** Alderwick 60%, Draw 24%, Marrow Vale 16% */
export function describeShares(shares: readonly OutcomeShare[], separator = ", "): string {
  return shares.map(({ label, percent }) => `${label} ${percent}%`).join(separator);
}
