import type { MatchList } from "@brierly/shared/routes/subject-pages";
import type { Subject } from "@brierly/shared/schemas/subject";
import { useLayout } from "@brierly/ui/layout";
import { Screen, usePullToRefresh } from "@brierly/ui/screen";
import { SegmentedControl, type Segment } from "@brierly/ui/segmented-control";
import { Stack } from "@brierly/ui/stack";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { BackHeader } from "../shell/back-header";
import { OfflineStamp, type WatchedQuery } from "../shell/offline-notes";
import { QueryState } from "../shell/query-state";
import { Matches } from "./match-list";

export interface PageTab extends Segment<string> {
  /** The tab without any is the list of matches. */
  cards?: ReactElement;
}

const sidePane = { width: "46%", maxWidth: "list", marginLeft: -16 } as const;
const wholeWidth = { width: "100%" } as const;

/** A page until it has loaded, or when it cannot. */
export function PendingPage({
  query,
  skeleton,
}: {
  query: WatchedQuery;
  skeleton: ReactElement;
}): ReactElement {
  return (
    <Screen header={<BackHeader />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

function CardsPane({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const refreshControl = usePullToRefresh(() => queryClient.invalidateQueries());
  return (
    <Stack flex={1}>
      <ScrollView refreshControl={refreshControl}>
        <Stack gap="md" padding="lg" paddingTop="xs">
          {children}
        </Stack>
      </ScrollView>
    </Stack>
  );
}

interface PageFrameProps {
  query: WatchedQuery;
  subject: Subject;
  header: ReactElement;
  /** Above the tabs. */
  intro?: ReactElement;
  tabs: readonly PageTab[];
}

/** A phone shows one tab at a time. A tablet keeps the matches beside the others. */
export function PageFrame({ query, subject, header, intro, tabs }: PageFrameProps): ReactElement {
  const { t } = useTranslation("participants");
  const { isTablet } = useLayout();
  const [chosenTab, chooseTab] = useState<string>();
  const [chosenList, chooseList] = useState<MatchList>();

  const cardTabs = tabs.filter(({ cards }) => cards);
  const isSplit = isTablet && cardTabs.length > 0 && cardTabs.length < tabs.length;
  const offered = isSplit ? cardTabs : tabs;
  const tab = offered.find(({ value }) => value === chosenTab) ?? offered[0];

  const top = (
    <>
      {intro}
      <OfflineStamp query={query} />
      {tab && offered.length > 1 && (
        <SegmentedControl
          label={t("tabs.label")}
          segments={offered}
          value={tab.value}
          onChange={chooseTab}
        />
      )}
    </>
  );

  return (
    <Screen scroll={false} wide={isSplit} header={header}>
      <Stack flex={1} flexDirection="row">
        {tab?.cards && (
          <CardsPane>
            {top}
            {tab.cards}
          </CardsPane>
        )}
        {(isSplit || !tab?.cards) && (
          <Stack {...(isSplit ? sidePane : wholeWidth)}>
            <Matches
              subject={subject}
              chosen={chosenList}
              onChoose={chooseList}
              top={!isSplit && top}
            />
          </Stack>
        )}
      </Stack>
    </Screen>
  );
}
