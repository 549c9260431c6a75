import { paidTiers, type PaidTier } from "@brierly/shared/products";
import type { BillingPeriod } from "@brierly/shared/schemas/user";
import { Badge } from "@brierly/ui/badge";
import { Footnote } from "@brierly/ui/banner";
import { SegmentedControl, type Segment } from "@brierly/ui/segmented-control";
import { Text } from "@brierly/ui/text";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { usePaidReceipt } from "../../lib/purchases/paid-receipt";
import { useBuy } from "../../lib/purchases/use-buy";
import type { Billing, Product } from "../../lib/services/billing";
import { useSession } from "../../lib/session/session-provider";
import { OfflineNote } from "../shell/offline-notes";
import { findProduct, yearlySaving } from "./offer";
import { PlanOffer } from "./plan-offer";
import { RestoreButton } from "./restore-button";
import { UnverifiedBanner } from "./unverified-banner";

function usePeriodSegments(products: Product[]): Segment<BillingPeriod>[] {
  const { t } = useTranslation("paywall");
  const percent = yearlySaving(products);
  const saving = percent !== null && <Badge solid tone="warning" label={t("save", { percent })} />;
  return [
    { value: "month", label: t("periods.month") },
    { value: "year", label: t("periods.year"), trailing: saving },
  ];
}

interface PlanPickerProps {
  billing: Billing;
  products: Product[];
  suggested: PaidTier;
}

export function PlanPicker({ billing, products, suggested }: PlanPickerProps): ReactElement {
  const { t } = useTranslation("paywall");
  const { signedIn, user } = useSession();
  const [period, setPeriod] = useState<BillingPeriod>(user?.plan?.period ?? "year");
  const segments = usePeriodSegments(products);
  const { buy, buyingId } = useBuy(billing);
  const online = useOnline();
  const awaitsVerification = usePaidReceipt() !== null;

  function offerOf(tier: PaidTier): ReactElement | null {
    const product = findProduct(products, tier, period);
    if (!product) return null;
    return (
      <PlanOffer
        key={tier}
        tier={tier}
        period={period}
        product={product}
        suggested={tier === suggested}
        busy={buyingId === product.productId}
        disabled={!online || awaitsVerification || buyingId !== undefined}
        onBuy={() => buy(product.productId)}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label={t("period")}
        segments={segments}
        value={period}
        onChange={setPeriod}
      />
      {awaitsVerification && <UnverifiedBanner />}
      {paidTiers.map(offerOf)}
      <OfflineNote />
      {!signedIn && <Footnote>{t("signInFirst")}</Footnote>}
      <RestoreButton billing={billing} />
      <Text variant="caption" textAlign="center">
        {t(`renewalTerms.${period}`)}
      </Text>
    </>
  );
}
