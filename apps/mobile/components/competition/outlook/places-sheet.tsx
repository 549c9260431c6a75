import type { RankedBy, TeamChances } from "@brierly/shared/schemas/competition-page";
import { Figure } from "@brierly/ui/figure";
import { Meter } from "@brierly/ui/probability";
import { Sheet } from "@brierly/ui/sheet";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { Cell } from "../team-cells";
import { SLIGHT_CHANCE, useOutlookWording } from "./zones";

export type NamedChances = TeamChances & { name: string };

interface PlacesSheetProps {
  open: boolean;
  team: NamedChances;
  rankedBy: RankedBy;
  onClose: () => void;
}

/** One team's chance of every finishing place. */
export function PlacesSheet({ open, team, rankedBy, onClose }: PlacesSheetProps): ReactElement {
  const { t } = useTranslation("competitions");
  const format = useFormat();
  const wording = useOutlookWording();
  const highest = Math.max(...team.places);
  const summary = t(`outlook.expected.${rankedBy}`, {
    place: format.ordinal(team.places.indexOf(highest) + 1),
    total: format.number(team.expectedPoints),
  });

  return (
    <Sheet open={open} title={team.name} onClose={onClose}>
      <Text color="textSoft">{summary}</Text>
      {team.places.map((chance, index) => {
        const place = format.ordinal(index + 1);
        const isSlight = chance < SLIGHT_CHANCE;
        return (
          <Figure key={place} label={`${place}: ${wording.chance(chance)}`}>
            <Row gap="sm">
              <Cell span={36} textAlign="left" color="textSoft">
                {place}
              </Cell>
              <Stack flex={1}>
                <Meter share={chance / highest} color={isSlight ? "border" : "accent"} />
              </Stack>
              <Cell span={40} textAlign="right" variant={isSlight ? "caption" : "captionStrong"}>
                {wording.chance(chance)}
              </Cell>
            </Row>
          </Figure>
        );
      })}
    </Sheet>
  );
}
