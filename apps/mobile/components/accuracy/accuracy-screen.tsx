import { useAccuracy } from "@brierly/api-client/accuracy";
import type { Accuracy } from "@brierly/shared/routes/accuracy";
import type { AccuracyTotal } from "@brierly/shared/schemas/accuracy";
import type { SportId } from "@brierly/shared/sports";
import { Card } from "@brierly/ui/card";
import { EmptyState } from "@brierly/ui/empty-state";
import { useLayout } from "@brierly/ui/layout";
import { SegmentedControl } from "@brierly/ui/segmented-control";
import { Bone, Skeleton } from "@brierly/ui/skeleton";
import { Row } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { useIsFocused } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Columns, type Tile } from "../analysis/columns";
import { QueryState } from "../shell/query-state";
import { SportTab } from "../sport/sport-tab";
import { CalibrationCard } from "./calibration-card";
import { AboutButton, ReadingCard } from "./explanations";
import { FigureTiles } from "./figure-tiles";
import { kindOf, leadingTotal, type ForecastKind } from "./figures";
import { MonthList } from "./month-list";
import { GapCard, HitRateCard } from "./monthly-cards";
import { SkillCard } from "./skill-card";

function AccuracySkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="sm">
        {[0, 1, 2].map((tile) => (
          <Card key={tile} flex={1} padding="md">
            <Bone width="60%" height={20} />
            <Bone width="80%" />
          </Card>
        ))}
      </Row>
      {[0, 1].map((chart) => (
        <Card key={chart} gap="lg">
          <Bone width="45%" height={16} />
          <Bone height={200} borderRadius="control" />
        </Card>
      ))}
    </Skeleton>
  );
}

function tilesOf(accuracy: Accuracy, total: AccuracyTotal): Tile[] {
  const monthly = { accuracy, leading: kindOf(total) };
  return [
    { rows: 5, card: <HitRateCard key="hit-rate" {...monthly} /> },
    { rows: 8, card: <CalibrationCard key="calibration" total={total} /> },
    { rows: 6, card: <GapCard key="gap" total={total} {...monthly} /> },
    { rows: 4, card: <SkillCard key="skill" total={total} /> },
  ];
}

function AccuracyRecord({ sport }: { sport: SportId | undefined }): ReactElement {
  const { t } = useTranslation("accuracy");
  const { isTablet } = useLayout();
  const [chosen, setChosen] = useState<ForecastKind>();
  const query = useAccuracy(sport, useIsFocused());

  function renderRecord(accuracy: Accuracy): ReactElement {
    const total = leadingTotal(accuracy.totals, chosen);
    if (!total) {
      return <EmptyState icon={ChartLine} title={t("empty.title")} message={t("empty.message")} />;
    }
    const kinds = accuracy.totals.map(kindOf);
    return (
      <>
        {kinds.length > 1 && (
          <SegmentedControl
            label={t("kinds.label")}
            segments={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kindOf(total)}
            onChange={setChosen}
          />
        )}
        <Text variant="caption" paddingHorizontal="xs">
          {t(`kindNotes.${kindOf(total)}`)}
        </Text>
        <FigureTiles figures={total} />
        <Columns tiles={tilesOf(accuracy, total)} wide={isTablet} />
        <ReadingCard total={total} />
        <MonthList months={accuracy.months} sport={sport} />
      </>
    );
  }

  return (
    <QueryState query={query} skeleton={<AccuracySkeleton />}>
      {renderRecord}
    </QueryState>
  );
}

export function AccuracyScreen(): ReactElement {
  const { t } = useTranslation("accuracy");
  return (
    <SportTab title={t("title")} feature="accuracy" action={<AboutButton />}>
      {(sport) => <AccuracyRecord sport={sport} />}
    </SportTab>
  );
}
