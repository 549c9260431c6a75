import { HIGH_RELIABILITY } from "@brierly/shared/schemas/analysis";
import {
  SELECTION_HOURS,
  type ExpertPick,
  type MultiSelection,
} from "@brierly/shared/schemas/pick";
import type { SportId } from "@brierly/shared/sports";
import { featureTiers } from "@brierly/shared/tiers";
import { Badge } from "@brierly/ui/badge";
import { Footnote } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { Card, SectionLabel } from "@brierly/ui/card";
import { useLayout } from "@brierly/ui/layout";
import { ListGroup } from "@brierly/ui/list";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openForSport } from "../../lib/sport-param";
import { QueryState } from "../shell/query-state";
import { SportTab } from "../sport/sport-tab";
import { PickRow } from "./favourite-row";
import { InformationNotice } from "./information-notice";
import { NoPicks } from "./no-picks";
import { SelectionRecordCard } from "./record-card";
import { SelectionCard } from "./selection-card";
import { usePicks } from "./use-picks";

const TOP_PICKS = 5;

function TopPicks({
  picks,
  onSeeAll,
}: {
  picks: ExpertPick[];
  onSeeAll?: () => void;
}): ReactElement {
  const { t } = useTranslation("picks");
  if (picks.length === 0) return <NoPicks />;
  return (
    <>
      <SectionLabel
        label={t("picks.label", { index: HIGH_RELIABILITY })}
        aside={t("picks.chance")}
      />
      <ListGroup>
        {picks.map((pick) => (
          <PickRow key={pick.analysisId} pick={pick} />
        ))}
        {onSeeAll && <Button compact variant="link" label={t("picks.seeAll")} onPress={onSeeAll} />}
      </ListGroup>
      <Footnote icon={Sparkles}>{t("byModel")}</Footnote>
    </>
  );
}

function Offers({ selections }: { selections: MultiSelection[] }): ReactElement {
  const { t } = useTranslation("picks");
  const reach = { hours: SELECTION_HOURS };
  return (
    <>
      <SectionLabel label={t("selections.label")} aside={t("selections.reach", reach)} />
      {selections.map((selection) => (
        <SelectionCard
          key={selection.id}
          selection={selection}
          onOpen={() => router.push(`/selections/${selection.id}`)}
        />
      ))}
      {selections.length === 0 && (
        <Card>
          <Text color="textSoft">{t("selections.none", reach)}</Text>
        </Card>
      )}
      <InformationNotice />
    </>
  );
}

function PastRecord(): ReactElement {
  const { t } = useTranslation("picks");
  return (
    <>
      <SectionLabel label={t("record.label")} aside={t("selection.allSports")} />
      <SelectionRecordCard />
      <Button
        variant="secondary"
        label={t("record.seeAll")}
        onPress={() => router.push("/selections")}
      />
    </>
  );
}

function PicksOverview({ sport }: { sport: SportId | undefined }): ReactElement {
  const { isTablet } = useLayout();
  const query = usePicks(sport, TOP_PICKS);
  const { picks = [], selections = [] } = query.data?.pages[0] ?? {};
  const seeAll = query.hasNextPage ? () => openForSport("/picks/all", sport) : undefined;
  const offers = <Offers selections={selections} />;

  return (
    <QueryState query={query}>
      {() => (
        <Row gap="lg" alignItems="flex-start">
          <Stack flex={1} gap="md">
            <TopPicks picks={picks} onSeeAll={seeAll} />
            {!isTablet && offers}
            <PastRecord />
          </Stack>
          {isTablet && (
            <Stack flex={1} gap="md">
              {offers}
            </Stack>
          )}
        </Row>
      )}
    </QueryState>
  );
}

export function PicksScreen(): ReactElement {
  const { t } = useTranslation(["picks", "common"]);
  const badge = (
    <Badge tone="warning" icon={Crown} label={t(`common:tiers.${featureTiers.picks}`)} />
  );
  return (
    <SportTab title={t("title")} feature="picks" action={badge}>
      {(sport) => <PicksOverview sport={sport} />}
    </SportTab>
  );
}
