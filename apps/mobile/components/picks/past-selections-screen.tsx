import { useApiPages } from "@brierly/api-client/hooks";
import {
  pastSelectionFilters,
  pickRoutes,
  type PastSelectionFilter,
} from "@brierly/shared/routes/picks";
import type { MultiSelection } from "@brierly/shared/schemas/pick";
import { joinDetails } from "@brierly/shared/text";
import { EmptyState } from "@brierly/ui/empty-state";
import { ListRow } from "@brierly/ui/list";
import { Screen } from "@brierly/ui/screen";
import { SegmentedControl } from "@brierly/ui/segmented-control";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { OfflineStamp } from "../shell/offline-notes";
import { SectionedList } from "../shell/sectioned-list";
import { FollowStatus } from "../tracking/follow-status";
import { SelectionRecordCard } from "./record-card";
import { useSelectionWords } from "./wording";

const PAGE_ROWS = 30;

function PastSelectionRow({ selection }: { selection: MultiSelection }): ReactElement {
  const { t } = useTranslation(["picks", "common"]);
  const { scope, combined } = useSelectionWords(selection);
  const { id, legs, counted, outcome } = selection;
  const choices = legs
    .map(({ event, label }) =>
      label === "draw" ? t("common:outcomes.draw") : event[`${label}Name`],
    )
    .join(", ");

  const trailing = (
    <Row gap="sm" marginRight={-8}>
      <Text variant="label">{combined}</Text>
      <FollowStatus outcome={outcome} />
    </Row>
  );
  return (
    <ListRow
      title={joinDetails(t("legs", { size: legs.length }), scope)}
      subtitle={joinDetails(choices, !counted && t("past.repeat"))}
      trailing={trailing}
      chevron={false}
      onPress={() => router.push(`/selections/${id}`)}
    />
  );
}

function PastSelections(): ReactElement {
  const { t } = useTranslation("picks");
  const format = useFormat();
  const [show, setShow] = useState<PastSelectionFilter>("counted");
  const query = useApiPages(
    pickRoutes.past,
    { query: { show, limit: PAGE_ROWS } },
    { keepOffline: true },
  );
  const hasFailed = query.isError && !query.data;

  const header = (
    <Stack gap="md" paddingBottom="md">
      <OfflineStamp query={query} />
      {!hasFailed && <SelectionRecordCard />}
      <SegmentedControl
        label={t("past.filter")}
        segments={pastSelectionFilters.map((value) => ({ value, label: t(`past.${value}`) }))}
        value={show}
        onChange={setShow}
      />
    </Stack>
  );
  return (
    <SectionedList
      query={query}
      items={query.data?.pages.flatMap((page) => page.selections) ?? []}
      sectionOf={({ withdrawnAt, createdAt }) => ({
        label: format.date(withdrawnAt ?? createdAt, "long"),
      })}
      renderRow={(selection) => <PastSelectionRow selection={selection} />}
      header={header}
      empty={
        <EmptyState icon={Layers} title={t("past.emptyTitle")} message={t("past.emptyMessage")} />
      }
    />
  );
}

export function PastSelectionsScreen(): ReactElement {
  const { t } = useTranslation("picks");
  return (
    <Screen header={<BackHeader title={t("record.label")} />} scroll={false}>
      <Gate feature="picks">
        <PastSelections />
      </Gate>
    </Screen>
  );
}
