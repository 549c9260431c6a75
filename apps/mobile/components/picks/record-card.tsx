import { useApiQuery } from "@brierly/api-client/hooks";
import { pickRoutes } from "@brierly/shared/routes/picks";
import type { SizeRecord } from "@brierly/shared/schemas/pick";
import { Card } from "@brierly/ui/card";
import { Figure } from "@brierly/ui/figure";
import { SkeletonCards } from "@brierly/ui/skeleton";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useIsCramped } from "../../lib/use-is-cramped";
import { RuledRow } from "../analysis/ruled-row";
import { QueryState } from "../shell/query-state";

const columns = ["settled", "expected", "cameTrue"] as const;

function SizeRow({ size, settled, expected, cameTrue }: SizeRecord): ReactElement {
  const { t } = useTranslation("picks");
  const format = useFormat();
  const isCramped = useIsCramped();
  const figures = {
    settled: format.number(settled),
    expected: format.number(expected, 1),
    cameTrue: format.number(cameTrue),
  };
  const name = t("legs", { size });
  const reading = t("record.reading", { name, ...figures });
  if (isCramped) return <Text color="textSoft">{reading}</Text>;
  return (
    <Figure label={reading}>
      <RuledRow minHeight={36} gap="xs">
        <Text variant="caption" color="textSoft" flex={1}>
          {name}
        </Text>
        {columns.map((column) => (
          <Text key={column} variant="label" flex={1} textAlign="right">
            {figures[column]}
          </Text>
        ))}
      </RuledRow>
    </Figure>
  );
}

function RecordFigures({ record }: { record: SizeRecord[] }): ReactElement {
  const { t } = useTranslation("picks");
  const isCramped = useIsCramped();
  if (record.length === 0) return <Text color="textSoft">{t("record.none")}</Text>;
  return (
    <>
      <Stack gap={isCramped ? "sm" : 0}>
        {!isCramped && (
          <Row aria-hidden gap="xs" paddingBottom="sm">
            <Stack flex={1} />
            {columns.map((column) => (
              <Text key={column} variant="caption" flex={1} textAlign="right">
                {t(`record.${column}`)}
              </Text>
            ))}
          </Row>
        )}
        {record.map((tally) => (
          <SizeRow key={tally.size} {...tally} />
        ))}
      </Stack>
      <Text variant="caption">{t("record.method")}</Text>
    </>
  );
}

export function SelectionRecordCard(): ReactElement {
  const { t } = useTranslation("picks");
  const query = useApiQuery(
    pickRoutes.record,
    {},
    { keepOffline: true, subscribed: useIsFocused() },
  );
  return (
    <QueryState query={query} stamp={false} skeleton={<SkeletonCards count={1} />}>
      {({ record }) => (
        <Card role="group" aria-label={t("record.label")} title={t("record.title")}>
          <RecordFigures record={record} />
        </Card>
      )}
    </QueryState>
  );
}
