import type { SportEvent } from "@brierly/shared/schemas/event";
import { Crest } from "@brierly/ui/crest";
import { useLayout } from "@brierly/ui/layout";
import { Spinner } from "@brierly/ui/spinner";
import { Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { AccessMark, useEventAccess } from "./event-access";
import { eventDay, scoreLabel, statusLabel } from "./event-status";
import { EventTime } from "./event-time";

interface SideLineProps {
  withCrest: boolean;
  name: string;
  score: number | null;
  otherScore: number | null;
}

function SideLine({ withCrest, name, score, otherScore }: SideLineProps): ReactElement {
  const isBehind = score !== null && otherScore !== null && score < otherScore;
  return (
    <Row gap="sm">
      {withCrest && <Crest name={name} />}
      <Text variant="label" lineHeight="17px" flex={1}>
        {name}
      </Text>
      {score !== null && (
        <Text variant="cardTitle" color={isBehind ? "textMuted" : "text"} flexShrink={0}>
          {score}
        </Text>
      )}
    </Row>
  );
}

const timeColumn = { width: 68, alignItems: "center" } as const;
const timeLine = { width: "100%", flexDirection: "row", alignItems: "center", gap: "sm" } as const;

interface EventRowProps {
  event: SportEvent;
  onPress: (event: SportEvent) => void;
  /** Its analysis is the one on show beside the list. */
  selected?: boolean;
  /** It is being unlocked. */
  busy?: boolean;
  /** For lists that span several days. */
  showDay?: boolean;
}

export const EventRow = memo(function EventRow({
  event,
  onPress,
  selected,
  busy,
  showDay,
}: EventRowProps): ReactElement {
  const { t } = useTranslation("events");
  const format = useFormat();
  const { hasLargeText, isNarrow } = useLayout();
  // A tight row drops its crests, so that long names keep their words whole.
  const isTight = isNarrow || hasLargeText;
  const access = useEventAccess(event);

  const reading = [
    t("versus", { home: event.homeName, away: event.awayName }),
    showDay && format.relativeDay(eventDay(event, format)),
    statusLabel(event, t, format),
    scoreLabel(event),
    access !== "included" && t(`access.${access}`),
  ];

  return (
    <Tappable
      aria-label={reading.filter(Boolean).join(", ")}
      aria-current={selected}
      aria-busy={busy}
      flexDirection="row"
      flexWrap={hasLargeText ? "wrap" : "nowrap"}
      alignItems="center"
      minHeight="eventRow"
      paddingVertical="sm"
      paddingLeft={hasLargeText ? "md" : 0}
      paddingRight="md"
      borderLeftWidth={3}
      borderColor={selected ? "accent" : "transparent"}
      backgroundColor={selected ? "accentTint" : "transparent"}
      onPress={() => onPress(event)}
    >
      <Stack {...(hasLargeText ? timeLine : timeColumn)}>
        <EventTime event={event} showDay={showDay} />
      </Stack>
      <Stack flex={1} gap={isTight ? "md" : "xs"} marginLeft={2} marginRight="md">
        <SideLine
          withCrest={!isTight}
          name={event.homeName}
          score={event.scoreHome}
          otherScore={event.scoreAway}
        />
        <SideLine
          withCrest={!isTight}
          name={event.awayName}
          score={event.scoreAway}
          otherScore={event.scoreHome}
        />
      </Stack>
      {busy ? (
        <Spinner />
      ) : (
        <AccessMark access={access} compact={isTight || event.scoreHome !== null} />
      )}
    </Tappable>
  );
});
