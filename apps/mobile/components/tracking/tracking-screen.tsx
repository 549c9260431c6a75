import { useFollows } from "@brierly/api-client/follows";
import type { ApiPages } from "@brierly/api-client/hooks";
import { followStages, type followRoutes, type FollowStage } from "@brierly/shared/routes/follows";
import { isInStage } from "@brierly/shared/rules/follows";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { Follow, FollowRecord } from "@brierly/shared/schemas/follow";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { TitleHeader } from "@brierly/ui/header";
import { Screen } from "@brierly/ui/screen";
import { SegmentedControl } from "@brierly/ui/segmented-control";
import { SkeletonCards } from "@brierly/ui/skeleton";
import { Stack } from "@brierly/ui/stack";
import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useLivePolling } from "../../lib/live-polling";
import { useOnline } from "../../lib/offline/connectivity";
import { eventDay } from "../events/event-status";
import { InboxButton } from "../inbox/inbox-button";
import { Gate } from "../shell/gate";
import { OfflineStamp } from "../shell/offline-notes";
import { SectionedList, type Section } from "../shell/sectioned-list";
import { FollowRow } from "./follow-row";
import { RecordCard } from "./record-card";

type FollowPages = NonNullable<ApiPages<typeof followRoutes.list>["data"]>;

function followsIn(list: FollowPages | undefined, stage: FollowStage): Follow[] {
  const follows = list?.pages.flatMap((page) => page.follows) ?? [];
  return follows.filter(({ outcome }) => isInStage(outcome, stage));
}

function pendingEvents(list: FollowPages): SportEvent[] {
  return followsIn(list, "pending").map(({ event }) => event);
}

function countsOf(record: FollowRecord): Record<FollowStage, number> {
  const finished = record.correct + record.wrong + record.void;
  return { all: record.pending + finished, pending: record.pending, finished };
}

function NoFollows({ stage }: { stage: FollowStage }): ReactElement {
  const { t } = useTranslation(["tracking", "common"]);
  return (
    <EmptyState
      icon={Bookmark}
      title={t(`empty.${stage}.title`)}
      message={t(`empty.${stage}.message`)}
    >
      <Button label={t("common:actions.seeEvents")} onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}

function FollowList(): ReactElement {
  const { t } = useTranslation("tracking");
  const format = useFormat();
  const online = useOnline();
  const [stage, setStage] = useState<FollowStage>("all");
  // Offline, each stage is picked out of the saved copy of them all.
  const query = useFollows(online ? stage : "all", {
    ...useLivePolling(pendingEvents),
    placeholderData: keepPreviousData,
  });
  const summary = query.data?.pages[0];
  const counts = summary && countsOf(summary.record);

  function sectionOf({ outcome, event }: Follow): Section {
    if (outcome === "pending") return { label: format.relativeDay(eventDay(event, format)) };
    return { label: t("earlier"), aside: summary?.record.void ? t("voidNote") : undefined };
  }

  const header = (
    <Stack gap="md" paddingBottom="md">
      <OfflineStamp query={query} />
      {counts && counts.all > 0 && (
        <>
          <RecordCard record={summary.record} bySport={summary.bySport} />
          <SegmentedControl
            label={t("stages.label")}
            segments={followStages.map((value) => ({
              value,
              label: `${t(`stages.${value}`)} ${format.number(counts[value])}`,
            }))}
            value={stage}
            onChange={setStage}
          />
        </>
      )}
    </Stack>
  );
  const empty = <NoFollows stage={counts?.all ? stage : "all"} />;

  return (
    <SectionedList
      query={query}
      items={followsIn(query.data, stage)}
      sectionOf={sectionOf}
      renderRow={(follow) => <FollowRow follow={follow} />}
      header={header}
      empty={query.isPlaceholderData ? <SkeletonCards count={1} /> : empty}
    />
  );
}

export function TrackingScreen(): ReactElement {
  const { t } = useTranslation("tracking");
  const header = (
    <TitleHeader title={t("title")}>
      <InboxButton />
    </TitleHeader>
  );
  return (
    <Screen header={header} scroll={false}>
      <Gate feature="tracking">
        <FollowList />
      </Gate>
    </Screen>
  );
}
