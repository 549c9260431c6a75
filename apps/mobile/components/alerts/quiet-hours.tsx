import type { AlertRule } from "@brierly/shared/schemas/alert-rule";
import { Card } from "@brierly/ui/card";
import { Row } from "@brierly/ui/stack";
import { SwitchRow } from "@brierly/ui/switch-row";
import Moon from "lucide-react-native/icons/moon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { TimeField } from "./time-field";

type Hours = Pick<AlertRule, "quietStart" | "quietEnd">;

const overnight: Hours = { quietStart: "23:00", quietEnd: "07:00" };
const never: Hours = { quietStart: null, quietEnd: null };

interface QuietHoursProps {
  hours: Hours;
  onChange: (change: Partial<Hours>) => void;
}

export function QuietHours({ hours, onChange }: QuietHoursProps): ReactElement {
  const { t } = useTranslation("alerts");
  const online = useOnline();
  const { quietStart, quietEnd } = hours;
  return (
    <Card padding={0} gap={0}>
      <SwitchRow
        icon={Moon}
        title={t("quiet.title")}
        subtitle={t("quiet.detail")}
        checked={quietStart !== null}
        disabled={!online}
        onChange={(isOn) => onChange(isOn ? overnight : never)}
      />
      {quietStart !== null && quietEnd !== null && (
        <Row flexWrap="wrap" gap="sm" padding="lg" paddingTop="xs">
          <TimeField
            label={t("quiet.from")}
            question={t("quiet.chooseStart")}
            time={quietStart}
            except={quietEnd}
            disabled={!online}
            onChange={(time) => onChange({ quietStart: time })}
          />
          <TimeField
            label={t("quiet.until")}
            question={t("quiet.chooseEnd")}
            time={quietEnd}
            except={quietStart}
            disabled={!online}
            onChange={(time) => onChange({ quietEnd: time })}
          />
        </Row>
      )}
    </Card>
  );
}
