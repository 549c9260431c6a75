import { useCompetition } from "@brierly/api-client/subject-pages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LockedPartCard } from "../pages/locked-part";
import { PageFrame, PendingPage, type PageTab } from "../pages/page-frame";
import { CompetitionTitle } from "./competition-title";
import { OutlookCard } from "./outlook/outlook-card";
import { SeasonTables } from "./table/season-tables";
import { TableSkeleton } from "./table/table-skeleton";

export function CompetitionScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(["competitions", "participants"]);
  const query = useCompetition(id);
  const page = query.data;
  if (!page) return <PendingPage query={query} skeleton={<TableSkeleton />} />;

  const { subject, season, seasonOutlook } = page;
  const lockedOutlook = page.lockedParts.find(({ key }) => key === "seasonOutlook");
  const outlookTab = { value: "outlook", label: t("tabs.outlook") };

  const tabs: PageTab[] = [];
  if (season && seasonOutlook) {
    tabs.push({ ...outlookTab, cards: <OutlookCard season={season} outlook={seasonOutlook} /> });
  }
  if (season) {
    tabs.push({
      value: "table",
      label: t("tabs.table"),
      cards: <SeasonTables competitionId={id} />,
    });
  }
  tabs.push({ value: "matches", label: t("participants:tabs.matches") });
  if (lockedOutlook) tabs.push({ ...outlookTab, cards: <LockedPartCard part={lockedOutlook} /> });

  return (
    <PageFrame
      query={query}
      subject={subject}
      header={<CompetitionTitle page={page} />}
      tabs={tabs}
    />
  );
}
