import { weeklyAllowance } from "@brierly/shared/tiers";
import { IconButton } from "@brierly/ui/icon-button";
import { useLayout } from "@brierly/ui/layout";
import { Logo } from "@brierly/ui/logo";
import { Screen } from "@brierly/ui/screen";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "../../lib/navigation";
import { useSession } from "../../lib/session/session-provider";
import { LegalLinks } from "../legal/legal-links";
import { isFeature, neededTier, suggestedTier } from "./offer";
import { StoreFront } from "./store-front";
import { TierTable } from "./tier-table";
import { useContinueOnUpgrade } from "./use-continue-on-upgrade";

const twoColumnWidth = { least: 720, most: 920 };

function useExplanation(reason: string | undefined): string {
  const { t } = useTranslation(["paywall", "common"]);
  const { signedIn, tier: held } = useSession();
  const allowance = weeklyAllowance[held];
  const needed = neededTier(reason, held);

  if (reason === "quota" && signedIn && allowance !== null) return t("reason.quota", { allowance });
  if (!needed) return t("reason.none");
  const tier = t(`common:tiers.${needed}`);
  if (!isFeature(reason)) return t("reason.block", { tier });
  return t("reason.feature", { tier, benefit: t(`common:gate.features.${reason}`) });
}

function CloseHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justifyContent="space-between" padding="xs" paddingLeft="lg">
      <Logo size={28} />
      <IconButton plain icon={X} label={t("actions.close")} onPress={goBack} />
    </Row>
  );
}

interface PaywallScreenProps {
  /** A `PaywallReason`; anything else, as a link may hold, is ignored. */
  reason?: string;
  next?: string;
}

export function PaywallScreen({ reason, next }: PaywallScreenProps): ReactElement {
  const { t } = useTranslation("paywall");
  const { width, fontScale } = useLayout();
  const suggested = suggestedTier(reason, useSession().tier);
  const explanation = useExplanation(reason);
  useContinueOnUpgrade(reason, next);

  const twoColumns = width / fontScale >= twoColumnWidth.least;
  const columnFlex = twoColumns ? 1 : undefined;
  return (
    <Screen wide={twoColumns} header={<CloseHeader />}>
      <Stack
        width="100%"
        maxWidth={twoColumnWidth.most * fontScale}
        flexGrow={1}
        justifyContent={twoColumns ? "center" : "flex-start"}
        alignSelf="center"
        gap="sm"
      >
        <Heading level={1} variant={twoColumns ? "display" : "title"}>
          {t("title")}
        </Heading>
        <Text color="textSoft" marginBottom={twoColumns ? "xl" : "sm"}>
          {explanation}
        </Text>
        <Stack flexDirection={twoColumns ? "row" : "column"} gap={twoColumns ? "xl" : "md"}>
          <Stack flex={columnFlex}>
            <TierTable highlighted={suggested} />
          </Stack>
          <Stack flex={columnFlex} gap="sm">
            <StoreFront suggested={suggested} />
            <LegalLinks />
          </Stack>
        </Stack>
      </Stack>
    </Screen>
  );
}
