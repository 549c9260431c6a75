import { Screen } from "@brierly/ui/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "../shell/back-header";
import { SportChips } from "../sport/sport-chips";
import { DateStrip } from "./date-strip";
import { EventList } from "./event-list";
import { EmptyDay } from "./no-events";
import { useDayBrowser } from "./use-day-browser";

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation("events");
  const browser = useDayBrowser("past");
  const { days, filter, query } = browser;
  const header = (
    <BackHeader title={t("results.title")} subtitle={t("results.span", { days: days.length })} />
  );

  return (
    <Screen header={header} scroll={false}>
      <SportChips value={filter.sport} onChange={browser.setSport} />
      <DateStrip days={days} value={filter.date} onChange={browser.setDay} />
      <EventList
        key={`${filter.date} ${filter.sport}`}
        query={query}
        empty={<EmptyDay browser={browser} message={t("empty.tryAnother")} />}
      />
    </Screen>
  );
}
