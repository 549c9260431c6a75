import type { RankedBy } from "@brierly/shared/schemas/competition-page";
import { Button } from "@brierly/ui/button";
import { SectionLabel, StatTile } from "@brierly/ui/card";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlacesSheet, type NamedChances } from "./places-sheet";
import { chanceOf, useOutlookWording, zonesOf } from "./zones";

/** One team's row of the outlook, for its own page. */
export function OutlookTiles({
  team,
  rankedBy,
}: {
  team: NamedChances;
  rankedBy: RankedBy;
}): ReactElement {
  const { t } = useTranslation(["competitions", "participants"]);
  const { hasLargeText } = useLayout();
  const { zoneName, chance } = useOutlookWording();
  const [open, setOpen] = useState(false);
  const title = t("participants:parts.seasonOutlook.title");
  const everyPlace = (
    <Button
      compact
      variant="link"
      label={t("outlook.everyPlace")}
      iconAfter={ChevronRight}
      marginVertical={-10}
      paddingHorizontal={0}
      onPress={() => setOpen(true)}
    />
  );

  return (
    <Stack role="group" aria-label={title}>
      <SectionLabel label={title} aside={everyPlace} />
      <Row gap="sm" flexWrap="wrap" alignItems="stretch" marginTop="md">
        {zonesOf(team.places.length).map((zone) => (
          <Row key={zone.key} flex={1} minWidth={hasLargeText ? "45%" : 0}>
            <StatTile
              value={chance(chanceOf(zone, team.places))}
              label={zoneName(zone)}
              color={zone.key === "first" ? "accent" : "text"}
            />
          </Row>
        ))}
      </Row>
      <PlacesSheet open={open} team={team} rankedBy={rankedBy} onClose={() => setOpen(false)} />
    </Stack>
  );
}
