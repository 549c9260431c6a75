import { useParticipant } from "@brierly/api-client/subject-pages";
import type { ParticipantPage } from "@brierly/shared/schemas/participant-page";
import { isSide } from "@brierly/shared/schemas/subject";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLivePolling } from "../../lib/live-polling";
import { FavouriteStar } from "../favourites/favourite-star";
import { PageFrame, PendingPage, type PageTab } from "../pages/page-frame";
import { BackHeader } from "../shell/back-header";
import { Overview } from "./overview";
import { ParticipantIntro } from "./participant-intro";
import { ParticipantSkeleton } from "./participant-skeleton";
import { Squad } from "./squad";

/** A team's or a player's page. */
export function ParticipantScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("participants");
  const polling = useLivePolling<ParticipantPage>(({ nextEvent }) =>
    nextEvent ? [nextEvent] : [],
  );
  const query = useParticipant(id, polling);
  const page = query.data;
  if (!page) return <PendingPage query={query} skeleton={<ParticipantSkeleton />} />;

  const { subject, squad } = page;
  const tabs: PageTab[] = [
    { value: "overview", label: t("tabs.overview"), cards: <Overview page={page} /> },
  ];
  if (isSide(subject)) tabs.push({ value: "matches", label: t("tabs.matches") });
  if (squad.length > 0) {
    tabs.push({ value: "players", label: t("tabs.players"), cards: <Squad players={squad} /> });
  }

  const header = (
    <BackHeader>
      <FavouriteStar subject={subject} />
    </BackHeader>
  );
  return (
    <PageFrame
      query={query}
      subject={subject}
      header={header}
      intro={<ParticipantIntro page={page} />}
      tabs={tabs}
    />
  );
}
