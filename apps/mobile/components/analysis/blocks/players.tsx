import type { PlayersBlock } from "@brierly/shared/schemas/blocks";
import { Badge } from "@brierly/ui/badge";
import { Figure } from "@brierly/ui/figure";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { useIsCramped } from "../../../lib/use-is-cramped";
import type { Matchup } from "../matchup";
import { NamedLink } from "../named-link";
import { RuledRow } from "../ruled-row";
import { isKnownMetric, useWording } from "../wording";

type Column = PlayersBlock["columns"][number];

/** The columns of figures share this much of a row. */
const figuresWidths = { twoColumns: 136, more: 152 };

interface CellProps {
  column: Column;
  value: number | null;
  /** A signed last column is the sum of the others, and stands out. */
  isLast: boolean;
}

function Cell({ column, value, isLast }: CellProps): ReactElement {
  const written = useWording().figure(value, column.format);
  if (isLast && column.format === "signed" && value !== null) {
    return <Badge label={written} tone={value < 0 ? "danger" : "accent"} />;
  }
  return (
    <Text variant={value === null ? "caption" : "captionStrong"} textAlign="right">
      {written}
    </Text>
  );
}

export function Players({
  block,
  matchup,
}: {
  block: PlayersBlock;
  matchup: Matchup;
}): ReactElement {
  const { t } = useTranslation("analysis");
  const { metric, figure } = useWording();
  const { term } = useFormat();
  const isStacked = useIsCramped();
  const columns = block.columns
    .map((column, index) => ({ ...column, index }))
    .filter(isKnownMetric);
  const besideName = columns.length > 2 ? figuresWidths.more : figuresWidths.twoColumns;
  const width = isStacked ? "100%" : besideName;

  function readingOf(values: readonly (number | null)[]): string {
    return columns
      .map(({ key, format, index }) => `${metric(key)?.name} ${figure(values[index], format)}`)
      .join(", ");
  }

  return (
    <Stack marginBottom={-8}>
      <Row aria-hidden paddingBottom="xs" justifyContent="space-between">
        {!isStacked && (
          <Text variant="small" color="textMuted">
            {t("player")}
          </Text>
        )}
        <Row width={width}>
          {columns.map(({ key }) => (
            <Text key={key} variant="small" color="textMuted" textAlign="right" flex={1}>
              {metric(key)?.name}
            </Text>
          ))}
        </Row>
      </Row>
      {block.players.map(({ id, name, side, position, values }) => (
        <RuledRow key={`${side} ${id}`} flexWrap="wrap" gap={0}>
          <NamedLink
            page="player"
            id={id}
            title={name}
            detail={term("position", position)}
            crest={matchup.names[side]}
          />
          <Stack width={width} paddingBottom={isStacked ? "sm" : 0}>
            <Figure label={`${matchup.names[side]}: ${readingOf(values)}`}>
              <Row>
                {columns.map((column) => (
                  <Stack key={column.key} flex={1} alignItems="flex-end">
                    <Cell
                      column={column}
                      value={values[column.index] ?? null}
                      isLast={column === columns.at(-1)}
                    />
                  </Stack>
                ))}
              </Row>
            </Figure>
          </Stack>
        </RuledRow>
      ))}
    </Stack>
  );
}
