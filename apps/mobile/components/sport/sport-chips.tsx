import { sportIds, type SportId } from "@brierly/shared/sports";
import { Chip, ChipRow } from "@brierly/ui/chip";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sportIcon } from "./sport-icons";

interface SportChipsProps {
  /** Undefined is every sport. */
  value: SportId | undefined;
  onChange: (sport: SportId | undefined) => void;
}

export const SportChips = memo(function SportChips({
  value,
  onChange,
}: SportChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow label={t("sport")}>
      <Chip label={t("all")} selected={value === undefined} onPress={() => onChange(undefined)} />
      {sportIds.map((sport) => (
        <Chip
          key={sport}
          label={t(`sports.${sport}`)}
          icon={sportIcon(sport)}
          selected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
    </ChipRow>
  );
});
