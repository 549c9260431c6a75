import type { TableEntry } from "@brierly/shared/schemas/competition-page";
import { Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RuledRow } from "../../analysis/ruled-row";
import { PageLink } from "../../sport/page-link";
import { Cell, PlacedTeam } from "../team-cells";
import { chanceOf, SLIGHT_CHANCE, useOutlookWording, zonesOf, type Zone } from "./zones";

export const TALLY_WIDTH = 28;
export const CHANCE_WIDTH = 48;
export const SPREAD_WIDTH = 280;

export type OutlookLayout = "stacked" | "plain" | "withSpread";

function ChanceCell({ zone, chance }: { zone: Zone; chance: number }): ReactElement {
  const written = useOutlookWording().chance(chance);
  if (chance < SLIGHT_CHANCE) return <Cell span={CHANCE_WIDTH}>{written}</Cell>;
  // Middling shades give neither light nor dark figures enough contrast.
  const isBright = chance >= 0.5;
  return (
    <Stack paddingVertical={6}>
      <Stack
        position="absolute"
        inset={0}
        borderRadius={8}
        backgroundColor={zone.key === "bottom" ? "danger" : "accent"}
        opacity={isBright ? 1 : 0.1 + chance * 0.55}
      />
      <Cell
        span={CHANCE_WIDTH}
        position="relative"
        variant="captionStrong"
        color={isBright ? "background" : "text"}
      >
        {written}
      </Cell>
    </Stack>
  );
}

/** A bar for each finishing place, first on the left. */
function Spread({ places }: { places: readonly number[] }): ReactElement {
  const highest = Math.max(...places);
  return (
    <Row width={SPREAD_WIDTH} height={26} gap={2} marginLeft="lg" alignItems="flex-end">
      {places.map((chance, place) => (
        <Stack
          key={place}
          flex={1}
          minHeight={2}
          height={`${Math.round((100 * chance) / highest)}%`}
          borderRadius={2}
          backgroundColor={chance === highest ? "accent" : "borderStrong"}
        />
      ))}
    </Row>
  );
}

interface OutlookRowProps {
  entry: TableEntry;
  withCrest: boolean;
  /** The points or wins so far. */
  tally: string;
  places: readonly number[];
  layout: OutlookLayout;
  onOpen: () => void;
}

export function OutlookRow({
  entry,
  withCrest,
  tally,
  places,
  layout,
  onOpen,
}: OutlookRowProps): ReactElement {
  const { t } = useTranslation("competitions");
  const { zoneName, chance } = useOutlookWording();
  const zones = zonesOf(places.length);
  const chances = zones.map((zone) => `${zoneName(zone)} ${chance(chanceOf(zone, places))}`);
  const teamsAbove = entry.position - 1;
  const startsBand = zones.some(
    ({ key, from, count }) => key !== "first" && teamsAbove === (from || count),
  );

  return (
    <RuledRow
      gap={0}
      flexWrap="wrap"
      justifyContent="flex-end"
      borderTopWidth={startsBand ? 2 : 1}
      borderColor={startsBand ? "borderStrong" : "border"}
    >
      <PageLink page="team" id={entry.teamId} flex={1} minWidth={layout === "stacked" ? "100%" : 0}>
        <Row>
          <PlacedTeam entry={entry} withCrest={withCrest} />
          <Cell span={TALLY_WIDTH} variant="captionStrong">
            {tally}
          </Cell>
        </Row>
      </PageLink>
      <Tappable
        aria-label={t("outlook.rowReading", { name: entry.name, chances: chances.join(", ") })}
        flexDirection="row"
        alignItems="center"
        gap="xs"
        paddingLeft="xs"
        onPress={onOpen}
      >
        {zones.map((zone) => (
          <ChanceCell key={zone.key} zone={zone} chance={chanceOf(zone, places)} />
        ))}
        {layout === "withSpread" && <Spread places={places} />}
      </Tappable>
    </RuledRow>
  );
}
