import type { AccuracyFigures } from "@brierly/shared/schemas/accuracy";
import { Card } from "@brierly/ui/card";
import { IconButton } from "@brierly/ui/icon-button";
import { Sheet } from "@brierly/ui/sheet";
import Info from "lucide-react-native/icons/info";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { TermText } from "../shell/term-text";

const aboutTopics = ["published", "backTested", "counted", "export"] as const;

export function ReadingCard({ total }: { total: AccuracyFigures }): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const counts = { hits: format.number(total.hits), predictions: format.number(total.predictions) };
  const baseRates = format.number(total.baseRateBrierScore, 2);
  return (
    <Card title={t("reading.title")} gap="sm">
      <TermText text={t("reading.hitRate", counts)} />
      <TermText text={t("reading.brierScore", { baseRates })} />
      <TermText text={t("reading.calibration")} />
    </Card>
  );
}

export function AboutButton(): ReactElement {
  const { t } = useTranslation("accuracy");
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Info} label={t("about.title")} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t("about.title")} onClose={() => setOpen(false)}>
        {aboutTopics.map((topic) => (
          <TermText key={topic} text={t(`about.${topic}`)} />
        ))}
      </Sheet>
    </>
  );
}
