import { reliabilityBand } from "@brierly/shared/rules/reliability-bands";
import { ReliabilityDial } from "@brierly/ui/reliability-dial";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
