import { featureKey } from "@brierly/api-client/keys";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { PRIORITY_REPLY_HOURS } from "@brierly/shared/rules/tickets";
import { hasFeature, type Tier } from "@brierly/shared/tiers";
import { Banner } from "@brierly/ui/banner";
import { Screen } from "@brierly/ui/screen";
import { useQueryClient } from "@tanstack/react-query";
import Inbox from "lucide-react-native/icons/inbox";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { TicketForm } from "./ticket-form";
import { TicketList } from "./ticket-list";

function WhatToExpect({ tier }: { tier: Tier }): ReactElement {
  const { t } = useTranslation("support");
  if (!hasFeature(tier, "prioritySupport")) {
    return <Banner icon={Inbox} title={t("standard.title")} message={t("standard.message")} />;
  }
  return (
    <Banner
      tone="warning"
      icon={Zap}
      title={t("priority.title")}
      message={t("priority.message", { hours: PRIORITY_REPLY_HOURS })}
    />
  );
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation("support");
  const queryClient = useQueryClient();
  return (
    <Screen
      header={<BackHeader title={t("title")} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: featureKey(ticketRoutes.list) })}
    >
      <Gate>
        {(user) => (
          <>
            <WhatToExpect tier={user.tier} />
            <TicketForm />
            <TicketList />
          </>
        )}
      </Gate>
    </Screen>
  );
}
