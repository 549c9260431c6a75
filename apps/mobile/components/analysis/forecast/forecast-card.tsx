import { probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import { joinDetails } from "@brierly/shared/text";
import { Badge } from "@brierly/ui/badge";
import { Card } from "@brierly/ui/card";
import { Deferred } from "@brierly/ui/deferred";
import { ProbabilityFigures } from "@brierly/ui/probability";
import { Text } from "@brierly/ui/text";
import Cpu from "lucide-react-native/icons/cpu";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sharesOf, type Matchup } from "../matchup";
import { useWording } from "../wording";
import { ReliabilityPanel } from "./reliability-panel";
import { Verdict } from "./verdict";

const titles = {
  scheduled: "forecast.upcoming",
  live: "forecast.live",
  finished: "forecast.finished",
  postponed: "forecast.off",
  cancelled: "forecast.off",
} as const;

function wasMadeLate({ event, generatedAt }: Analysis): boolean {
  return event.timeConfirmed && Date.parse(generatedAt) > Date.parse(event.startsAt);
}

interface ForecastCardProps {
  analysis: Analysis;
  matchup: Matchup;
}

export const ForecastCard = memo(function ForecastCard({
  analysis,
  matchup,
}: ForecastCardProps): ReactElement {
  const { t } = useTranslation("analysis");
  const model = useWording().model(analysis.model);
  const { status } = analysis.event;
  const live = status === "live";
  const before = sharesOf(matchup, probabilitiesByOutcome(analysis.preMatchProbabilities));
  const shown = live ? sharesOf(matchup, probabilitiesByOutcome(analysis.probabilities)) : before;
  const title = t(titles[status]);
  const badge = model !== undefined && (
    <Badge icon={Cpu} label={t(live ? "forecast.liveModel" : "forecast.model", { model })} />
  );

  return (
    <Card role="group" aria-label={title} title={title} aside={badge}>
      <ProbabilityFigures shares={shown} />
      {live && (
        <Text variant="caption" textAlign="center">
          {t("forecast.beforeStart", {
            figures: joinDetails(...before.map(({ percent }) => `${percent}%`)),
          })}
        </Text>
      )}
      {status === "finished" && <Verdict analysis={analysis} matchup={matchup} />}
      {status === "finished" && wasMadeLate(analysis) && (
        <Text variant="caption">{t("forecast.madeLate")}</Text>
      )}
      <Deferred>
        <ReliabilityPanel index={analysis.reliability} record={analysis.trackRecord} live={live} />
      </Deferred>
    </Card>
  );
});
