import type { OpenInjury, ParticipantPage } from "@brierly/shared/schemas/participant-page";
import { joinDetails } from "@brierly/shared/text";
import { Banner } from "@brierly/ui/banner";
import Bandage from "lucide-react-native/icons/bandage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import type { Tile } from "../analysis/columns";
import { OutlookTiles } from "../competition/outlook/outlook-tiles";
import { LockedPartCard } from "../pages/locked-part";
import { PageColumns } from "../pages/page-columns";
import { NextMatchCard } from "./next-match-card";
import { RatingCard } from "./rating-card";
import { RecentMatchesCard } from "./recent-matches-card";
import { StatGroupCard } from "./stat-group-card";

function InjuryBanner({ injury: { status, reason, since } }: { injury: OpenInjury }): ReactElement {
  const { t } = useTranslation(["participants", "analysis"]);
  const format = useFormat();
  return (
    <Banner
      icon={Bandage}
      tone={status === "out" ? "danger" : "warning"}
      title={joinDetails(t(`analysis:injuries.${status}`), format.term("injury", reason))}
      message={t("injuredSince", { day: format.date(since, "long") })}
    />
  );
}

/** What the member can read comes before what is locked. */
function tilesOf(page: ParticipantPage): Tile[] {
  const { subject, ratingHistory, seasonOutlook, standing, nextEvent } = page;
  const tiles: Tile[] = [];
  const add = (rows: number, card: ReactElement): void => void tiles.push({ rows, card });

  if (ratingHistory) add(5, <RatingCard key="rating" history={ratingHistory} />);
  if (seasonOutlook && standing) {
    add(
      2,
      <OutlookTiles
        key="outlook"
        team={{ ...seasonOutlook, name: subject.name }}
        rankedBy={standing.rankedBy}
      />,
    );
  }
  if (nextEvent) add(1, <NextMatchCard key="next" event={nextEvent} />);
  add(5, <RecentMatchesCard key="recent" page={page} />);
  for (const group of page.stats) {
    add(group.rows.length, <StatGroupCard key={group.key} group={group} />);
  }
  for (const part of page.lockedParts) add(3, <LockedPartCard key={part.key} part={part} />);
  return tiles;
}

export function Overview({ page }: { page: ParticipantPage }): ReactElement {
  return (
    <>
      {page.injury && <InjuryBanner injury={page.injury} />}
      <PageColumns tiles={tilesOf(page)} />
    </>
  );
}
