import type { SeasonTable, TableEntry } from "@brierly/shared/schemas/competition-page";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { RuledRow } from "../../analysis/ruled-row";
import { PageLink } from "../../sport/page-link";
import { RecentForm } from "../../sport/recent-form";
import { useShowsCrests, Cell, PlacedTeam, TeamHeading } from "../team-cells";
import { columnsFor, WIDE_TABLE } from "./columns";

const FORM_WIDTH = 128;
const WIDE_GAP = 12;
/** Under this width the figures go below the name. */
const ONE_LINE_FROM = 260;

const rankingFigure = { variant: "captionStrong", fontFamily: "bold" } as const;
const otherFigure = { color: "textSoft" } as const;

export function LeagueTable({
  season,
  width,
}: {
  season: SeasonTable;
  width: number;
}): ReactElement {
  const { t } = useTranslation("competitions");
  const format = useFormat();
  const columns = columnsFor(season, width);
  const withCrests = useShowsCrests(season.table);
  const isWide = width >= WIDE_TABLE;
  const line = {
    gap: isWide ? WIDE_GAP : 0,
    flexWrap: "wrap",
    justifyContent: "flex-end",
  } as const;
  const team = width < ONE_LINE_FROM ? ({ width: "100%" } as const) : { flex: 1 };

  function readingOf(entry: TableEntry): string {
    const figures = columns.map(
      ({ key, write }) => `${t(`columns.${key}.name`)} ${write(entry, format)}`,
    );
    return [format.ordinal(entry.position), entry.name, ...figures].join(", ");
  }

  return (
    <Stack>
      <Row aria-hidden {...line} paddingBottom="sm">
        <Row {...team}>
          <TeamHeading />
        </Row>
        {columns.map(({ key, span }) => (
          <Cell key={key} span={span}>
            {t(`columns.${key}.short`)}
          </Cell>
        ))}
        {isWide && (
          <Text variant="caption" width={FORM_WIDTH} textAlign="right">
            {t("form")}
          </Text>
        )}
      </Row>
      {season.table.map((entry) => (
        <PageLink key={entry.teamId} page="team" id={entry.teamId} aria-label={readingOf(entry)}>
          <RuledRow {...line}>
            <Row {...team}>
              <PlacedTeam entry={entry} withCrest={withCrests} />
            </Row>
            {columns.map((column) => (
              <Cell
                key={column.key}
                span={column.span}
                {...(column === columns.at(-1) ? rankingFigure : otherFigure)}
              >
                {column.write(entry, format)}
              </Cell>
            ))}
            {isWide && (
              <Stack width={FORM_WIDTH} alignItems="flex-end">
                <RecentForm results={entry.form} />
              </Stack>
            )}
          </RuledRow>
        </PageLink>
      ))}
    </Stack>
  );
}
