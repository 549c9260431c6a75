import { reliabilityBand } from "@brierly/shared/rules/reliability-bands";
import type { TrackRecord } from "@brierly/shared/schemas/analysis";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat, type Format } from "../../../lib/i18n/locale-provider";
import { Reliability } from "../../sport/reliability";
import { HelpButton } from "../explained-card";

function originOf({ forecasts, backTested }: TrackRecord): "published" | "backTested" | "mixed" {
  if (backTested === 0) return "published";
  return backTested === forecasts ? "backTested" : "mixed";
}

function describeRecord(record: TrackRecord, t: TFunction<"analysis">, format: Format): string {
  return t("reliability.record", {
    said: format.percent(record.said),
    happened: format.percent(record.happened),
    sample: t(`reliability.samples.${originOf(record)}`, {
      forecasts: format.number(record.forecasts),
      backTested: format.number(record.backTested),
    }),
  });
}

interface ReliabilityPanelProps {
  index: number;
  record: TrackRecord | null;
  /** The figures above are in play, while the index is of the forecast before the start. */
  live: boolean;
}

export function ReliabilityPanel({ index, record, live }: ReliabilityPanelProps): ReactElement {
  const { t } = useTranslation("analysis");
  const { t: common } = useTranslation();
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const band = common(`reliability.${reliabilityBand(index)}`);
  return (
    <Row flexWrap="wrap" gap="md" padding="md" borderRadius="control" backgroundColor="raised">
      <Reliability index={index} />
      <Stack flex={1} minWidth={hasLargeText ? "100%" : 0} gap={2}>
        <Row gap="sm" justifyContent="space-between">
          <Text variant="label">{live ? t("reliability.preMatch", { band }) : band}</Text>
          <HelpButton
            title={t("reliability.title")}
            help={t("reliability.help")}
            terms={[{ name: t("reliability.backTest.name"), help: t("reliability.backTest.help") }]}
          />
        </Row>
        <Text variant="caption" color="textSoft">
          {record ? describeRecord(record, t, format) : t("reliability.noRecord")}
        </Text>
      </Stack>
    </Row>
  );
}
