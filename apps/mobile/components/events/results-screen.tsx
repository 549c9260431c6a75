import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "../shell/back-header";
import { SportChips } from "../sport/sport-chips";
import { DateStrip } from "./date-strip";
import { EventList } from "./event-list";
import { ListAndDetail } from "./list-and-detail";
import { EmptyDay } from "./no-events";
import { useDayBrowser } from "./use-day-browser";

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation("events");
  const browser = useDayBrowser("past");
  const { days, filter, query } = browser;

  return (
    <ListAndDetail events={query.data}>
      {(selection) => (
        <>
          <BackHeader
            title={t("results.title")}
            subtitle={t("results.span", { days: days.length })}
          />
          <SportChips value={filter.sport} onChange={browser.setSport} />
          <DateStrip days={days} value={filter.date} onChange={browser.setDay} />
          <EventList
            key={`${filter.date} ${filter.sport}`}
            {...selection}
            query={query}
            empty={<EmptyDay browser={browser} message={t("empty.tryAnother")} />}
          />
        </>
      )}
    </ListAndDetail>
  );
}
