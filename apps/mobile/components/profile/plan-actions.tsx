import { Button } from "@brierly/ui/button";
import { Row, Stack } from "@brierly/ui/stack";
import type { Tone } from "@brierly/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openPaywall } from "../../lib/navigation";
import { useBilling } from "../../lib/services/billing-provider";
import { RestoreButton } from "../paywall/restore-button";
import { ManageSubscriptionButton } from "./manage-subscription-button";

const quietLink = { variant: "link", tone: "neutral", compact: true } as const;

/** A Free member may still have a subscription to manage: one whose payment has failed. */
export function PlanActions({ isPaid, tone }: { isPaid: boolean; tone: Tone }): ReactElement {
  const { t } = useTranslation("profile");
  const billing = useBilling();
  return (
    <Stack>
      {isPaid ? (
        <ManageSubscriptionButton variant="outline" tone={tone} />
      ) : (
        <Button tone="warning" label={t("plan.seePlans")} onPress={openPaywall} />
      )}
      <Row flexWrap="wrap" justifyContent="space-evenly" columnGap="lg">
        {isPaid ? (
          <Button {...quietLink} label={t("plan.change")} onPress={openPaywall} />
        ) : (
          <ManageSubscriptionButton {...quietLink} />
        )}
        {billing && <RestoreButton {...quietLink} billing={billing} />}
      </Row>
    </Stack>
  );
}
