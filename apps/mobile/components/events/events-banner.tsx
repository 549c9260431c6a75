import { useQuota } from "@brierly/api-client/analyses";
import { weeklyAllowance } from "@brierly/shared/tiers";
import { Banner } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openSignIn } from "../../lib/navigation";
import { useSession } from "../../lib/session/session-provider";
import { OfflineStamp, useIsSavedCopy, type WatchedQuery } from "../shell/offline-notes";
import { QuotaBanner } from "./quota-banner";

function GuestBanner(): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  return (
    <Banner
      tone="accent"
      title={t("guest.title", { allowance: weeklyAllowance.free })}
      message={t("guest.message")}
      action={
        <Button
          compact
          label={t("common:actions.signIn")}
          marginRight={-8}
          onPress={() => openSignIn()}
        />
      }
    />
  );
}

/** The one thing worth saying above the list: offline, sign in, or what is left this week. */
export function EventsBanner({ query }: { query: WatchedQuery }): ReactElement | null {
  const { t } = useTranslation("events");
  const { signedIn, tier } = useSession();
  const isSavedCopy = useIsSavedCopy(query);
  const quota = useQuota().data;

  function chooseBanner(): ReactElement | null {
    if (isSavedCopy) return <OfflineStamp query={query} message={t("reconnectToUnlock")} />;
    if (!signedIn) return <GuestBanner />;
    if (!quota || quota.limit === null || quota.remaining === null) return null;
    if (quota.limit !== weeklyAllowance[tier]) return null;
    return (
      <QuotaBanner limit={quota.limit} remaining={quota.remaining} resetsAt={quota.resetsAt} />
    );
  }

  const banner = chooseBanner();
  return banner && <Stack marginBottom="md">{banner}</Stack>;
}
