import type { PaidTier } from "@brierly/shared/products";
import type { BillingPeriod } from "@brierly/shared/schemas/user";
import { tierReaches } from "@brierly/shared/tiers";
import { Badge } from "@brierly/ui/badge";
import { Button } from "@brierly/ui/button";
import { Card } from "@brierly/ui/card";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import type { Product } from "../../lib/services/billing";
import { useSession } from "../../lib/session/session-provider";
import { useIsCramped } from "../../lib/use-is-cramped";
import { MONTHS_A_YEAR } from "./offer";

interface PriceProps {
  tier: PaidTier;
  period: BillingPeriod;
  product: Product;
}

function Price({ tier, period, product }: PriceProps): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const monthlyPrice = useFormat().money(product.price / MONTHS_A_YEAR, product.currency);
  return (
    <>
      <Row flexWrap="wrap" alignItems="baseline" columnGap="xs">
        <Text variant="cardTitle">{`${t(`common:tiers.${tier}`)} · ${product.displayPrice}`}</Text>
        <Text variant="caption" color="textSoft">
          {t(`per.${period}`)}
        </Text>
      </Row>
      <Text variant="caption">
        {period === "year" ? t("worksOutAt", { price: monthlyPrice }) : t("cancelAnyMonth")}
      </Text>
    </>
  );
}

interface PlanOfferProps extends PriceProps {
  suggested: boolean;
  busy: boolean;
  disabled: boolean;
  onBuy: () => void;
}

export function PlanOffer({
  suggested,
  busy,
  disabled,
  onBuy,
  ...plan
}: PlanOfferProps): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const isStacked = useIsCramped();
  const { user, tier: held } = useSession();
  const isCurrent = user?.plan?.productId === plan.product.productId;
  const action = tierReaches(held, plan.tier) ? "choose" : "buy";

  return (
    <Card
      flexDirection={isStacked ? "column" : "row"}
      alignItems={isStacked ? "stretch" : "center"}
      gap="sm"
      minHeight={74}
      padding="md"
      paddingLeft="lg"
      borderColor={suggested ? "accent" : "border"}
      backgroundColor={suggested ? "accentTint" : "card"}
    >
      <Stack flex={isStacked ? undefined : 1} gap="xs">
        <Price {...plan} />
      </Stack>
      {isCurrent ? (
        <Row>
          <Badge tone="accent" icon={Check} label={t("currentPlan")} />
        </Row>
      ) : (
        <Button
          variant={suggested ? "solid" : "secondary"}
          label={t(action, { tier: t(`common:tiers.${plan.tier}`) })}
          minWidth={110}
          busy={busy}
          disabled={disabled && !busy}
          onPress={onBuy}
        />
      )}
    </Card>
  );
}
