import type { SeasonOutlook, SeasonTable } from "@brierly/shared/schemas/competition-page";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { ExplainedCard } from "../../analysis/explained-card";
import { useCardWidth } from "../../pages/use-card-width";
import { Deductions } from "../deductions";
import { useShowsCrests, Cell, TeamHeading } from "../team-cells";
import {
  CHANCE_WIDTH,
  OutlookRow,
  SPREAD_WIDTH,
  TALLY_WIDTH,
  type OutlookLayout,
} from "./outlook-row";
import { PlacesSheet, type NamedChances } from "./places-sheet";
import { useOutlookWording, zonesOf } from "./zones";

const ONE_LINE_FROM = 320;
const SPREAD_FROM = 720;

const tallies = { points: "points", wins: "won" } as const;

function layoutFor(width: number): OutlookLayout {
  if (width < ONE_LINE_FROM) return "stacked";
  return width < SPREAD_FROM ? "plain" : "withSpread";
}

function Headings({
  season,
  layout,
}: {
  season: SeasonTable;
  layout: OutlookLayout;
}): ReactElement {
  const { t } = useTranslation("competitions");
  const { ordinal } = useFormat();
  const { zoneName } = useOutlookWording();
  const teams = season.table.length;
  return (
    <Row
      aria-hidden
      flexWrap="wrap"
      alignItems="flex-end"
      justifyContent="flex-end"
      gap="xs"
      paddingBottom="sm"
    >
      <Row flex={1} minWidth={layout === "stacked" ? "100%" : 0}>
        <TeamHeading />
        <Cell span={TALLY_WIDTH}>{t(`columns.${tallies[season.rankedBy]}.short`)}</Cell>
      </Row>
      {zonesOf(teams).map((zone) => (
        <Cell key={zone.key} span={CHANCE_WIDTH}>
          {zoneName(zone)}
        </Cell>
      ))}
      {layout === "withSpread" && (
        <Row width={SPREAD_WIDTH} marginLeft="lg" justifyContent="space-between">
          {[ordinal(1), t("outlook.finish"), ordinal(teams)].map((label) => (
            <Text key={label} variant="caption">
              {label}
            </Text>
          ))}
        </Row>
      )}
    </Row>
  );
}

export function OutlookCard({
  season,
  outlook,
}: {
  season: SeasonTable;
  outlook: SeasonOutlook;
}): ReactElement {
  const { t } = useTranslation(["competitions", "participants"]);
  const format = useFormat();
  const { width, onLayout } = useCardWidth();
  const [sheet, setSheet] = useState<{ team: NamedChances; open: boolean }>();
  const withCrests = useShowsCrests(season.table);
  const layout = layoutFor(width);

  const rows = season.table.map((entry) => {
    const chances = outlook.teams.find(({ teamId }) => teamId === entry.teamId);
    if (!chances) return null;
    return (
      <OutlookRow
        key={entry.teamId}
        entry={entry}
        withCrest={withCrests}
        tally={format.number(entry[tallies[season.rankedBy]])}
        places={chances.places}
        layout={layout}
        onOpen={() => setSheet({ team: { ...chances, name: entry.name }, open: true })}
      />
    );
  });

  return (
    <View onLayout={onLayout}>
      <ExplainedCard
        title={t("participants:parts.seasonOutlook.title")}
        help={t("outlook.help")}
        caption={t("outlook.simulations", { runs: format.number(outlook.simulations) })}
        footnote={t("outlook.footnote")}
      >
        <Stack marginHorizontal={-4}>
          <Headings season={season} layout={layout} />
          {rows}
          <Deductions table={season.table} />
        </Stack>
      </ExplainedCard>
      {sheet && (
        <PlacesSheet
          {...sheet}
          rankedBy={season.rankedBy}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </View>
  );
}
