import { MINUTE_MS } from "@brierly/shared/rules/days";
import { DELAYED_AFTER_MS } from "@brierly/shared/rules/freshness";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { Banner } from "@brierly/ui/banner";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../../lib/clock";
import { useFormat } from "../../../lib/i18n/locale-provider";
import { phaseOf } from "../../events/event-status";
import { isKeyIn } from "../wording";

const AGE_STEP_MS = 10_000;
const noticeIcons = { postponed: CalendarClock, cancelled: CalendarX, awaitingResult: Hourglass };

function DelayedNotice({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation("analysis");
  const now = useNow(AGE_STEP_MS);
  const age = now.getTime() - Date.parse(event.reportedAt ?? event.updatedAt);
  const minutes = Math.floor(Math.max(age, DELAYED_AFTER_MS) / MINUTE_MS);
  return (
    <Banner
      icon={ClockAlert}
      title={t("notices.delayed.title")}
      message={t("notices.delayed.message", { minutes })}
    />
  );
}

/** Draws nothing while the event goes as planned. */
export function EventNotice({ event }: { event: SportEvent }): ReactElement | null {
  const { t } = useTranslation("analysis");
  const phase = phaseOf(event);
  if (phase === "delayed") return <DelayedNotice event={event} />;
  if (!isKeyIn(noticeIcons, phase)) return null;
  return (
    <Banner
      icon={noticeIcons[phase]}
      title={t(`notices.${phase}.title`)}
      message={t(`notices.${phase}.message`)}
    />
  );
}

export function UnlockEndsNotice({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation("analysis");
  const format = useFormat();
  const lastMoment = new Date(Date.parse(endsAt) - 1);
  return (
    <Banner
      tone="warning"
      icon={LockOpen}
      title={t("notices.unlockEnds.title", { day: format.date(lastMoment, "weekday") })}
      message={t("notices.unlockEnds.message")}
    />
  );
}
