import { Button, type ButtonProps } from "@brierly/ui/button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { useRestore } from "../../lib/purchases/use-restore";
import type { Billing } from "../../lib/services/billing";

type RestoreButtonProps = Pick<ButtonProps, "compact" | "tone"> & { billing: Billing };

export function RestoreButton({ billing, ...look }: RestoreButtonProps): ReactElement {
  const { t } = useTranslation("paywall");
  const { restore, isRestoring } = useRestore(billing);
  const online = useOnline();
  return (
    <Button
      {...look}
      variant="link"
      label={t("restore.action")}
      busy={isRestoring}
      disabled={!online}
      onPress={restore}
    />
  );
}
