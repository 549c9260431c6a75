import { UnreachableError } from "@brierly/api-client/api";
import { useCaller } from "@brierly/api-client/provider";
import { ApiError } from "@brierly/shared/errors";
import { accountRoutes } from "@brierly/shared/routes/account";
import { showToast } from "@brierly/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { useFormat } from "../../lib/i18n/locale-provider";
import { useServices } from "../../lib/services/services";

interface Exporting {
  exportData: () => void;
  isExporting: boolean;
}

export function useExport(): Exporting {
  const { t } = useTranslation("profile");
  const { call } = useCaller();
  const { sharing } = useServices();
  const { today } = useFormat();
  const showError = useShowError();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const content = JSON.stringify(await call(accountRoutes.export, {}), null, 2);
      await sharing.share({ name: `brierly-${today}.json`, mimeType: "application/json", content });
    },
    onError(error) {
      if (error instanceof ApiError || error instanceof UnreachableError) showError(error);
      else showToast(t("export.failed"), "error");
    },
  });

  function exportData(): void {
    if (!isPending) mutate();
  }

  return { exportData, isExporting: isPending };
}
