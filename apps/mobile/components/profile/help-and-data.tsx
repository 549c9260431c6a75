import { hasFeature, type Tier } from "@brierly/shared/tiers";
import { Badge } from "@brierly/ui/badge";
import { SectionLabel } from "@brierly/ui/card";
import { ListGroup, ListRow } from "@brierly/ui/list";
import { Spinner } from "@brierly/ui/spinner";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Trash from "lucide-react-native/icons/trash";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { OfflineNote } from "../shell/offline-notes";
import { useExport } from "./use-export";

export function HelpAndData({ tier }: { tier: Tier }): ReactElement {
  const { t } = useTranslation("profile");
  const online = useOnline();
  const { exportData, isExporting } = useExport();
  const priority = <Badge tone="warning" icon={Zap} label={t("support.priority")} />;

  return (
    <>
      <SectionLabel label={t("sections.help")} />
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          title={t("support.title")}
          trailing={hasFeature(tier, "prioritySupport") && priority}
          onPress={() => router.push("/support")}
        />
        <ListRow
          icon={Download}
          title={t("export.title")}
          value="JSON"
          trailing={isExporting && <Spinner />}
          chevron={!isExporting}
          disabled={!online}
          onPress={exportData}
        />
        <ListRow
          icon={Trash}
          color="danger"
          title={t("deletion.title")}
          onPress={() => router.push("/delete-account")}
        />
      </ListGroup>
      <OfflineNote />
    </>
  );
}
