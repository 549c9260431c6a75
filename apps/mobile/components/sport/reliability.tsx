import { HIGH_RELIABILITY } from "@brierly/shared/schemas/analysis";
import { ReliabilityDial } from "@brierly/ui/reliability-dial";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const GOOD_RELIABILITY = 60;

export type ReliabilityBand = "high" | "good" | "low";

export function reliabilityBand(index: number): ReliabilityBand {
  if (index >= HIGH_RELIABILITY) return "high";
  return index >= GOOD_RELIABILITY ? "good" : "low";
}

export function Reliability({ index, small }: { index: number; small?: boolean }): ReactElement {
  const { t } = useTranslation();
  const band = reliabilityBand(index);
  return (
    <ReliabilityDial
      value={index}
      small={small}
      color={band === "high" ? "accent" : "textSoft"}
      label={t("reliability.reading", { band: t(`reliability.${band}`), index })}
    />
  );
}
