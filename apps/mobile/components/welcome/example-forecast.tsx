import { Card } from "@brierly/ui/card";
import { Crest } from "@brierly/ui/crest";
import { ProbabilityFigures } from "@brierly/ui/probability";
import { Row } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ExampleForecast(): ReactElement {
  const { t } = useTranslation(["welcome", "common"]);
  const home = t("example.home");
  const away = t("example.away");
  return (
    <Card>
      <Row flexWrap="wrap" justifyContent="space-between" gap="xs">
        <Row gap={6}>
          <Crest name={home} />
          <Text variant="captionStrong">{home}</Text>
        </Row>
        <Text variant="caption" fontSize={11}>
          {t("example.label")}
        </Text>
        <Row gap={6}>
          <Text variant="captionStrong">{away}</Text>
          <Crest name={away} />
        </Row>
      </Row>
      <ProbabilityFigures
        shares={[
          { outcome: "home", label: t("common:outcomes.home"), percent: 60 },
          { outcome: "draw", label: t("common:outcomes.draw"), percent: 24 },
          { outcome: "away", label: t("common:outcomes.away"), percent: 16 },
        ]}
      />
    </Card>
  );
}
