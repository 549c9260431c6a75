import type { SportEvent } from "@brierly/shared/schemas/event";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ColorName } from "@brierly/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useOnline } from "../../lib/offline/connectivity";
import { clockLabel, eventDay, phaseOf, statusLabel } from "./event-status";

function Detail({
  color = "textMuted",
  children,
}: {
  color?: ColorName;
  children: string;
}): ReactElement {
  return (
    <Text variant="small" fontFamily="medium" letterSpacing={-0.2} color={color} textAlign="center">
      {children}
    </Text>
  );
}

function LiveClock({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation("events");
  const format = useFormat();
  const online = useOnline();
  const clock = clockLabel(event, t);

  if (!online) {
    return (
      <>
        <Text variant="label" color="textSoft">
          {clock}
        </Text>
        <Detail>
          {t("status.asOf", { time: format.time(event.reportedAt ?? event.updatedAt) })}
        </Detail>
      </>
    );
  }
  return (
    <>
      <Row gap="xs">
        {!event.delayed && (
          <Stack width={6} height={6} borderRadius="pill" backgroundColor="danger" />
        )}
        <Text variant="label" color="danger">
          {clock}
        </Text>
      </Row>
      {event.delayed ? (
        <Stack paddingHorizontal="xs" borderRadius="small" backgroundColor="border">
          <Detail color="text">{t("status.delayed")}</Detail>
        </Stack>
      ) : (
        <Detail color="danger">{t("status.live")}</Detail>
      )}
    </>
  );
}

/** The first column of a row: the start time, the live clock, or what became of the event. */
export function EventTime({
  event,
  showDay,
}: {
  event: SportEvent;
  showDay?: boolean;
}): ReactElement {
  const { t } = useTranslation("events");
  const format = useFormat();
  const phase = phaseOf(event);
  if (phase === "live" || phase === "delayed") return <LiveClock event={event} />;

  const status = statusLabel(event, t, format);
  return (
    <>
      {phase === "upcoming" ? (
        <Text variant="label" color="textSoft">
          {status}
        </Text>
      ) : (
        <Detail>{status}</Detail>
      )}
      {showDay && <Detail>{format.relativeDay(eventDay(event, format))}</Detail>}
    </>
  );
}
