import type { PaidTier } from "@brierly/shared/products";
import { Banner } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { SkeletonCards } from "@brierly/ui/skeleton";
import { useQuery } from "@tanstack/react-query";
import StoreIcon from "lucide-react-native/icons/store";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Billing } from "../../lib/services/billing";
import { useBilling } from "../../lib/services/billing-provider";
import { useSession } from "../../lib/session/session-provider";
import { OfflineNote } from "../shell/offline-notes";
import { PlanPicker } from "./plan-picker";
import { RestoreButton } from "./restore-button";

function Prices({ billing, suggested }: { billing: Billing; suggested: PaidTier }): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const products = useQuery({
    queryKey: ["store-products"],
    queryFn: () => billing.getProducts(),
    networkMode: "always",
    refetchOnReconnect: true,
  });

  if (products.isPending) return <SkeletonCards />;
  if (products.data?.length) {
    return <PlanPicker billing={billing} products={products.data} suggested={suggested} />;
  }
  return (
    <>
      <Banner icon={StoreIcon} title={t("noPrices.title")} message={t("noPrices.message")}>
        <Button
          variant="link"
          label={t("common:actions.retry")}
          busy={products.isFetching}
          onPress={products.refetch}
        />
      </Banner>
      <OfflineNote />
      <RestoreButton billing={billing} />
    </>
  );
}

export function StoreFront({ suggested }: { suggested: PaidTier }): ReactElement {
  const { t } = useTranslation("paywall");
  const billing = useBilling();
  const plan = useSession().user?.plan;

  if (!billing) {
    return (
      <Banner icon={StoreIcon} title={t("unavailable.title")} message={t("unavailable.message")} />
    );
  }
  return (
    <>
      {plan?.willRenew && plan.store !== billing.store && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t(`otherStore.${plan.store}`)}
          message={t("otherStore.message")}
        />
      )}
      <Prices billing={billing} suggested={suggested} />
    </>
  );
}
