import { Button } from "@brierly/ui/button";
import { Card } from "@brierly/ui/card";
import { Icon } from "@brierly/ui/icon";
import { Divider, Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import Check from "lucide-react-native/icons/check";
import Download from "lucide-react-native/icons/download";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { useExport } from "./use-export";

const marks = {
  removed: { icon: X, color: "danger" },
  kept: { icon: Check, color: "textSoft" },
} as const;

function Fate({ fate }: { fate: keyof typeof marks }): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <Row alignItems="flex-start" gap="sm">
      <Icon {...marks[fate]} />
      <Text color="textSoft">
        <Text variant="label">{t(`deletion.${fate}.lead`)}</Text> {t(`deletion.${fate}.text`)}
      </Text>
    </Row>
  );
}

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation("profile");
  const online = useOnline();
  const { exportData, isExporting } = useExport();
  return (
    <Card paddingBottom={0}>
      <Fate fate="removed" />
      <Fate fate="kept" />
      <Stack>
        <Divider />
        <Button
          variant="link"
          icon={Download}
          label={t("deletion.exportFirst")}
          alignSelf="flex-start"
          busy={isExporting}
          disabled={!online}
          onPress={exportData}
        />
      </Stack>
    </Card>
  );
}
