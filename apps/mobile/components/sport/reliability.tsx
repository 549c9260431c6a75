import { ReliabilityDial } from "@brierly/ui/reliability-dial";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export type ReliabilityBand = "high" | "good" | "low";

export function reliabilityBand(index: number): ReliabilityBand {
  if (index >= 80) return "high";
  return index >= 60 ? "good" : "low";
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
