import { judgeFollow } from "@brierly/shared/rules/follows";
import { likeliestOutcome, probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import type { PastForecast } from "@brierly/shared/schemas/accuracy";
import { isIndividual } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { eventPath } from "../../lib/navigation";
import { sharesOf, useMatchup } from "../analysis/matchup";
import { scoreLabel } from "../events/event-status";
import { FollowStatus } from "../tracking/follow-status";

/** The outcome that happened stands out. */
function FrozenShares({ event, probabilities, result }: PastForecast): ReactElement {
  const { t } = useTranslation();
  const hasHomeSide = !isIndividual(event.sportId);
  const shares = sharesOf(useMatchup(event), probabilitiesByOutcome(probabilities));
  return (
    <Row flexWrap="wrap" columnGap="md">
      {shares.map(({ outcome, label, percent }) => (
        <Text
          key={outcome}
          variant={outcome === result ? "captionStrong" : "caption"}
          color={outcome === result ? "text" : "textMuted"}
        >
          {`${hasHomeSide ? t(`outcomes.${outcome}`) : label} ${percent}%`}
        </Text>
      ))}
    </Row>
  );
}

export function ForecastRow({ forecast }: { forecast: PastForecast }): ReactElement {
  const { t } = useTranslation(["accuracy", "events"]);
  const format = useFormat();
  const { event, publishedAt, probabilities, result } = forecast;
  const favourite = likeliestOutcome(probabilitiesByOutcome(probabilities));
  const origin = publishedAt
    ? t("month.frozen", {
        day: format.date(publishedAt, "dayMonth"),
        time: format.time(publishedAt),
      })
    : t("kinds.backTested");
  const ending = event.ending && t(`events:endings.${event.ending}`);

  const content = (
    <Row gap="sm" paddingVertical="md" paddingLeft="lg" paddingRight="sm">
      <Stack flex={1} gap="xs">
        <Text variant="label">{`${event.homeName} ${scoreLabel(event) ?? "–"} ${event.awayName}`}</Text>
        <FrozenShares {...forecast} />
        <Text variant="caption">{joinDetails(event.competition, ending, origin)}</Text>
      </Stack>
      <FollowStatus outcome={judgeFollow(favourite, result)} />
    </Row>
  );
  // A back-tested forecast has no analysis behind it.
  if (forecast.backTested) return content;
  return <Tappable onPress={() => router.push(eventPath(event.id))}>{content}</Tappable>;
}
