import type { AccuracyFigures } from "@brierly/shared/schemas/accuracy";
import { StatTile } from "@brierly/ui/card";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { hitRateOf, kindOf } from "./figures";

export function FigureTiles({ figures }: { figures: AccuracyFigures }): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const tiles = [
    {
      label: t("tiles.hitRate"),
      value: format.percent(hitRateOf(figures)),
      color: "accent" as const,
    },
    { label: t("tiles.predictions"), value: format.number(figures.predictions) },
    { label: t("tiles.brierScore"), value: format.number(figures.brierScore, 2) },
  ];
  const rows = hasLargeText ? tiles.map((tile) => [tile]) : [tiles];

  return (
    <Stack role="group" aria-label={t(`kinds.${kindOf(figures)}`)} gap="sm">
      {rows.map((row, index) => (
        <Row key={index} gap="sm">
          {row.map((tile) => (
            <StatTile key={tile.label} {...tile} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
