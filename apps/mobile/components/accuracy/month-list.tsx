import { groupBy } from "@brierly/shared/collections";
import type { AccuracyMonth } from "@brierly/shared/schemas/accuracy";
import type { SportId } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { SectionLabel } from "@brierly/ui/card";
import { ListGroup, ListRow } from "@brierly/ui/list";
import { Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { openForSport } from "../../lib/sport-param";
import { ExportButton } from "./export-button";
import { hitRateOf, kindOf, monthTitle } from "./figures";
import { useHitShare } from "./use-hit-share";

interface MonthListProps {
  months: readonly AccuracyMonth[];
  sport: SportId | undefined;
}

export function MonthList({ months, sport }: MonthListProps): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const hitShare = useHitShare();
  const latestFirst = [...groupBy(months, ({ month }) => month)].reverse();

  function summaryOf(figures: AccuracyMonth): string {
    const kind = t(`kinds.${kindOf(figures)}`);
    return joinDetails(format.percent(hitRateOf(figures)), hitShare(figures), kind);
  }

  return (
    <Stack gap="md">
      <SectionLabel label={t("months.title")} />
      <ListGroup>
        {latestFirst.map(([month, figures]) => (
          <ListRow
            key={month}
            title={monthTitle(month, format)}
            subtitle={figures.map(summaryOf).join("\n")}
            onPress={() => openForSport(`/accuracy/${month}`, sport)}
          />
        ))}
      </ListGroup>
      <ExportButton sport={sport} />
    </Stack>
  );
}
