import {
  likeliestOutcome,
  probabilitiesByOutcome,
  wholePercentages,
} from "@brierly/shared/rules/percentages";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import { sports } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { Banner } from "@brierly/ui/banner";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { scoreLabel } from "../../events/event-status";
import type { Matchup } from "../matchup";

/** How a finished event turned out, against the chance that we gave it. */
export function Verdict({
  analysis,
  matchup,
}: {
  analysis: Analysis;
  matchup: Matchup;
}): ReactElement {
  const { t } = useTranslation("analysis");
  const { event, result } = analysis;
  if (!result) {
    return <Banner icon={Minus} title={t("verdict.void")} message={t("verdict.notCounted")} />;
  }

  const forecast = probabilitiesByOutcome(analysis.preMatchProbabilities);
  const wasLikeliest = likeliestOutcome(forecast) === result;
  const outcome =
    result === "draw" ? matchup.names.draw : t("won", { name: matchup.names[result] });
  const wentOn = sports[event.sportId].settlesOn === "regulation" && event.ending !== null;
  return (
    <Banner
      tone={wasLikeliest ? "accent" : "neutral"}
      icon={wasLikeliest ? Check : X}
      title={
        wentOn ? t("verdict.inRegulation", { outcome }) : joinDetails(scoreLabel(event), outcome)
      }
      message={t(wasLikeliest ? "verdict.likeliest" : "verdict.lessLikely", {
        percent: wholePercentages(forecast)[result],
      })}
    />
  );
}
