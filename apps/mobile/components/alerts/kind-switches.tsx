import { alertKinds, type AlertKind } from "@brierly/shared/schemas/alert-rule";
import type { IconShape } from "@brierly/ui/icon";
import { Divider, Stack } from "@brierly/ui/stack";
import { SwitchRow } from "@brierly/ui/switch-row";
import Cross from "lucide-react-native/icons/cross";
import Football from "lucide-react-native/icons/football";
import Timer from "lucide-react-native/icons/timer";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { switched } from "./rule-edits";

export const alertIcons: Record<AlertKind, IconShape> = {
  kickoff: Timer,
  score: Football,
  injury: Cross,
  shift: TrendingUp,
};

interface KindSwitchesProps {
  /** What the switches apply to, for a screen reader. */
  label: string;
  kinds: readonly AlertKind[];
  explained?: boolean;
  onChange: (kinds: AlertKind[]) => void;
}

export function KindSwitches({
  label,
  kinds,
  explained,
  onChange,
}: KindSwitchesProps): ReactElement {
  const { t } = useTranslation("alerts");
  const online = useOnline();
  return (
    <Stack role="group" aria-label={label}>
      {alertKinds.map((kind, index) => (
        <Fragment key={kind}>
          {index > 0 && <Divider />}
          <SwitchRow
            icon={alertIcons[kind]}
            title={t(`kinds.${kind}.title`)}
            subtitle={explained ? t(`kinds.${kind}.detail`) : undefined}
            checked={kinds.includes(kind)}
            disabled={!online}
            onChange={(isOn) => onChange(switched(kinds, kind, isOn))}
          />
        </Fragment>
      ))}
    </Stack>
  );
}
