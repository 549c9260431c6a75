import { useQuota, useUnlock } from "@brierly/api-client/analyses";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { weeklyAllowance } from "@brierly/shared/tiers";
import { Button } from "@brierly/ui/button";
import { Card } from "@brierly/ui/card";
import { Icon, IconTile } from "@brierly/ui/icon";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { useFormat } from "../../lib/i18n/locale-provider";
import { eventPath, openPaywall, openSignIn } from "../../lib/navigation";
import { useOnline } from "../../lib/offline/connectivity";
import { useSession } from "../../lib/session/session-provider";
import { OfflineNote } from "../shell/offline-notes";
import { UnlockEndsNotice } from "./header/event-notice";

const promises = ["chances", "reasons", "record"] as const;

function Terms({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" textAlign="center">
      {children}
    </Text>
  );
}

function SignInOffer({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation("analysis");
  return (
    <>
      <Button label={t("preview.signIn")} onPress={() => openSignIn(eventPath(event.id))} />
      <Terms>{t("preview.freeAllowance", { allowance: weeklyAllowance.free })}</Terms>
    </>
  );
}

function UnlockOffer({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation("analysis");
  const format = useFormat();
  const online = useOnline();
  const showError = useShowError();
  const quota = useQuota().data;
  const unlock = useUnlock();

  if (online && quota?.remaining === 0) {
    return (
      <>
        <Button tone="warning" label={t("preview.upgrade")} onPress={() => openPaywall("quota")} />
        <Terms>{t("preview.usedUp", { day: format.date(quota.resetsAt, "weekday") })}</Terms>
      </>
    );
  }

  const counted = online && quota?.remaining ? { ...quota, remaining: quota.remaining } : null;
  const endsEarly = counted !== null && Date.parse(event.startsAt) >= Date.parse(counted.resetsAt);
  return (
    <>
      {endsEarly && <UnlockEndsNotice endsAt={counted.resetsAt} />}
      <Button
        icon={LockOpen}
        label={t("preview.unlock")}
        disabled={!online}
        busy={unlock.isPending}
        onPress={() => unlock.mutate({ params: { id: event.id } }, { onError: showError })}
      />
      {counted && <Terms>{t("preview.cost", { count: counted.remaining })}</Terms>}
      <OfflineNote />
    </>
  );
}

/** Where a link, a push or a tablet's selection lands. Nothing is spent until the button is tapped. */
export function LockedPreview({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation("analysis");
  const { signedIn } = useSession();
  return (
    <Card alignItems="center" paddingVertical="xl">
      <IconTile icon={Lock} tone="accent" size={56} round />
      <Heading variant="heading" textAlign="center">
        {t("preview.title")}
      </Heading>
      <Stack gap="sm" maxWidth="100%">
        {promises.map((promise) => (
          <Row key={promise} gap="sm">
            <Icon icon={Check} size={16} color="accent" />
            <Text color="textSoft">{t(`preview.promises.${promise}`)}</Text>
          </Row>
        ))}
      </Stack>
      <Stack gap="md" width="100%" maxWidth={360} marginTop="sm">
        {signedIn ? <UnlockOffer event={event} /> : <SignInOffer event={event} />}
      </Stack>
    </Card>
  );
}
