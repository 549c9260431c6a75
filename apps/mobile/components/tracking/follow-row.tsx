import type { Follow } from "@brierly/shared/schemas/follow";
import { CrestPair } from "@brierly/ui/crest";
import { Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat, type Format } from "../../lib/i18n/locale-provider";
import { eventPath } from "../../lib/navigation";
import { useIsCramped } from "../../lib/use-is-cramped";
import { useMatchup } from "../analysis/matchup";
import { eventDay, scoreLabel, statusLabel } from "../events/event-status";
import { FollowStatus } from "./follow-status";

/** Live 67', 17:30, Thu, or the reason why the score does not tell the outcome. */
function standingOf(
  { event, outcome, calledOff }: Follow,
  t: TFunction<"events">,
  format: Format,
): string {
  if (calledOff) return t(`status.${calledOff}`);
  const status = statusLabel(event, t, format);
  if (outcome === "pending") return status;
  const day = format.relativeDay(eventDay(event, format));
  return event.ending ? `${day} · ${status}` : day;
}

export function FollowRow({ follow }: { follow: Follow }): ReactElement {
  const { t } = useTranslation("tracking");
  const { t: tEvents } = useTranslation("events");
  const format = useFormat();
  const isCramped = useIsCramped();
  const { event, outcome, calledOff, predictedLabel } = follow;
  const { names } = useMatchup(event);

  const score = calledOff ? null : scoreLabel(event);
  const title = score ? `${names.home} ${score} ${names.away}` : tEvents("versus", names);
  const standing = standingOf(follow, tEvents, format);
  const choice = t("yours", { choice: names[predictedLabel] });
  const isLive = outcome === "pending" && event.status === "live";

  return (
    <Tappable
      aria-label={[title, standing, choice, t(`outcomes.${outcome}`)].join(", ")}
      flexDirection="row"
      alignItems="center"
      gap="md"
      minHeight={64}
      paddingVertical="sm"
      paddingLeft="md"
      paddingRight="sm"
      onPress={() => router.push(eventPath(event.id))}
    >
      {!isCramped && <CrestPair home={names.home} away={names.away} />}
      <Stack flex={1}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">
          <Text
            variant={isLive ? "captionStrong" : "caption"}
            color={isLive ? "danger" : "textMuted"}
          >
            {standing}
          </Text>
          {` · ${choice}`}
        </Text>
      </Stack>
      <FollowStatus outcome={outcome} />
    </Tappable>
  );
}
