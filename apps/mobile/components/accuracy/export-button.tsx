import { useCaller } from "@brierly/api-client/provider";
import { accuracyRoutes, type ForecastsQuery } from "@brierly/shared/routes/accuracy";
import { Button } from "@brierly/ui/button";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useOnline } from "../../lib/offline/connectivity";
import { useShareFile } from "../../lib/use-share-file";
import { OfflineNote } from "../shell/offline-notes";

/** Without it, Excel garbles accented names. */
const BYTE_ORDER_MARK = "\uFEFF";

export function ExportButton({ month, sport }: ForecastsQuery): ReactElement {
  const { t } = useTranslation("accuracy");
  const { call } = useCaller();
  const { today } = useFormat();
  const online = useOnline();

  const { share, isSharing } = useShareFile(async () => {
    const csv = await call(accuracyRoutes.csv, { query: { month, sport } });
    const name = `brierly-${sport ?? "all"}-forecasts-${month ?? `to-${today}`}.csv`;
    return { name, mimeType: "text/csv", content: BYTE_ORDER_MARK + csv };
  }, t("export.failed"));

  return (
    <>
      <Button
        variant="secondary"
        icon={Download}
        label={t(month ? "export.month" : "export.year")}
        busy={isSharing}
        disabled={!online}
        onPress={share}
      />
      <OfflineNote />
    </>
  );
}
