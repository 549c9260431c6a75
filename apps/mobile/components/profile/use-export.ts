import { useCaller } from "@brierly/api-client/provider";
import { accountRoutes } from "@brierly/shared/routes/account";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useShareFile } from "../../lib/use-share-file";

interface Exporting {
  exportData: () => void;
  isExporting: boolean;
}

export function useExport(): Exporting {
  const { t } = useTranslation("profile");
  const { call } = useCaller();
  const { today } = useFormat();

  const { share, isSharing } = useShareFile(async () => {
    const content = JSON.stringify(await call(accountRoutes.export, {}), null, 2);
    return { name: `brierly-${today}.json`, mimeType: "application/json", content };
  }, t("export.failed"));

  return { exportData: share, isExporting: isSharing };
}
