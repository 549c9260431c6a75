import { Button, type ButtonProps } from "@brierly/ui/button";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOutsideLinks } from "../../lib/outside-links";

export function ManageSubscriptionButton(
  look: Pick<ButtonProps, "variant" | "tone" | "compact">,
): ReactElement {
  const { t } = useTranslation("profile");
  const { openStoreSubscriptions } = useOutsideLinks();
  return (
    <Button
      {...look}
      label={t("plan.manage")}
      iconAfter={ArrowUpRight}
      onPress={openStoreSubscriptions}
    />
  );
}
