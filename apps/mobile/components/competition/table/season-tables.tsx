import { useCompetition } from "@brierly/api-client/subject-pages";
import type { SeasonTable } from "@brierly/shared/schemas/competition-page";
import { Button } from "@brierly/ui/button";
import { Card } from "@brierly/ui/card";
import { IconButton } from "@brierly/ui/icon-button";
import { Row } from "@brierly/ui/stack";
import { Heading } from "@brierly/ui/text";
import { keepPreviousData } from "@tanstack/react-query";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HelpButton } from "../../analysis/explained-card";
import { useCardWidth } from "../../pages/use-card-width";
import { QueryState } from "../../shell/query-state";
import { Deductions } from "../deductions";
import { columnsFor } from "./columns";
import { LeagueTable } from "./league-table";

interface SeasonCardProps {
  season: SeasonTable;
  onStep: (day: string | null) => void;
}

function SeasonCard({ season, onStep }: SeasonCardProps): ReactElement {
  const { t } = useTranslation("competitions");
  const { width, onLayout } = useCardWidth();
  const { name, earlier, later } = season;
  const terms = columnsFor(season, width).map(({ key }) => ({
    name: t(`columns.${key}.short`),
    help: t(`columns.${key}.name`),
  }));

  return (
    <View onLayout={onLayout}>
      <Card
        role="group"
        aria-label={t("tabs.table")}
        gap="xs"
        paddingHorizontal="md"
        paddingVertical="xs"
      >
        <Row marginRight={-8}>
          <Row flex={1} gap="sm" paddingLeft="xs" paddingRight="lg">
            <Heading aria-live="polite">{t("season.named", { name })}</Heading>
            <HelpButton title={t("tabs.table")} help={t("tableHelp")} terms={terms} />
          </Row>
          <IconButton
            plain
            icon={ChevronLeft}
            label={t("season.earlier")}
            disabled={!earlier}
            onPress={() => onStep(earlier)}
          />
          <IconButton
            plain
            icon={ChevronRight}
            label={t("season.later")}
            disabled={!later}
            onPress={() => onStep(later)}
          />
        </Row>
        <LeagueTable season={season} width={width} />
        <Deductions table={season.table} />
      </Card>
    </View>
  );
}

/** The current table, and any other season's a tap at a time. */
export function SeasonTables({ competitionId }: { competitionId: string }): ReactElement {
  const { t } = useTranslation("competitions");
  const [day, setDay] = useState<string | null>(null);
  const query = useCompetition(competitionId, day ?? undefined, {
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <QueryState query={query} stamp={false}>
        {({ season }) => season && <SeasonCard season={season} onStep={setDay} />}
      </QueryState>
      {day !== null && !query.data && (
        <Button variant="link" label={t("season.current")} onPress={() => setDay(null)} />
      )}
    </>
  );
}
