import type { AccuracyFigures } from "@brierly/shared/schemas/accuracy";
import { Card } from "@brierly/ui/card";
import { Meter } from "@brierly/ui/probability";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { ENOUGH_TO_JUDGE, kindOf } from "./figures";

function Verdict({ skill, predictions }: AccuracyFigures): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  if (skill === null || predictions < ENOUGH_TO_JUDGE) {
    return <Text color="textSoft">{t("skill.unknown")}</Text>;
  }

  const percent = format.percent(Math.abs(skill), 1);
  return (
    <Text variant="heading" color={skill >= 0 ? "accent" : "danger"}>
      {t(skill >= 0 ? "skill.better" : "skill.worse", { percent })}
    </Text>
  );
}

export function SkillCard({ total }: { total: AccuracyFigures }): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const title = t("skill.title");
  const worst = Math.max(total.brierScore, total.baseRateBrierScore);
  const bars = [
    { label: t(`skill.ours.${kindOf(total)}`), score: total.brierScore, color: "accent" },
    { label: t("skill.baseRates"), score: total.baseRateBrierScore, color: "draw" },
  ] as const;

  return (
    <Card role="group" aria-label={title} title={title} aside={t("lastYear")}>
      <Verdict {...total} />
      {bars.map(({ label, score, color }) => (
        <Stack key={label} gap={6}>
          <Row justifyContent="space-between" gap="sm">
            <Text color="textSoft">{label}</Text>
            <Text variant="label" flexShrink={0}>
              {format.number(score, 3)}
            </Text>
          </Row>
          <Meter share={score / worst} color={color} />
        </Stack>
      ))}
      <Text variant="caption">{t("skill.intro")}</Text>
    </Card>
  );
}
