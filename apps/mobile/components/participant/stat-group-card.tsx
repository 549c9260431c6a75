import type { StatGroup } from "@brierly/shared/schemas/participant-page";
import { useLayout } from "@brierly/ui/layout";
import { Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedCard } from "../analysis/explained-card";
import { RuledRow } from "../analysis/ruled-row";
import { isKnownMetric, useWording } from "../analysis/wording";

export function StatGroupCard({ group }: { group: StatGroup }): ReactElement {
  const { t } = useTranslation(["participants", "metrics"]);
  const { metric, figure } = useWording();
  const { hasLargeText } = useLayout();
  const rows = group.rows.filter(isKnownMetric);
  return (
    <ExplainedCard
      title={t(`parts.${group.key}.title`)}
      help={t(`parts.${group.key}.help`)}
      terms={rows.flatMap(({ key }) => metric(key) ?? [])}
      caption={t("metrics:phrases.latestYear")}
    >
      <Stack marginBottom={-12}>
        {rows.map(({ key, value, format, detail }) => (
          <RuledRow key={key}>
            <Text color="textSoft" flex={1} minWidth={hasLargeText ? "60%" : 0}>
              {metric(key)?.name}
            </Text>
            <Text variant="caption">{detail}</Text>
            <Text variant="label" minWidth={40} textAlign="right">
              {figure(value, format)}
            </Text>
          </RuledRow>
        ))}
      </Stack>
    </ExplainedCard>
  );
}
