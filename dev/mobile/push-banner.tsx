import { usePushPermission } from "@brierly/mobile/lib/push-permission";
import type { PushMessage } from "@brierly/mobile/lib/services/push";
import { useServices } from "@brierly/mobile/lib/services/services";
import { Card } from "@brierly/ui/card";
import { ListRow } from "@brierly/ui/list";
import { Logo } from "@brierly/ui/logo";
import { Stack } from "@brierly/ui/stack";
import { useEffect, useState, type ReactElement } from "react";

import { relayPushes } from "./stand-ins/gateway-relay";
import type { StandInPush } from "./stand-ins/push";

const SHOWN_FOR_MS = 6000;
const ABOVE_TAB_BAR = 96;

/** Plays the system's part: it shows a push that arrives, and reports a tap on it. */
export function PushBanner({ push }: { push: StandInPush }): ReactElement | null {
  const { api } = useServices();
  const isAllowed = usePushPermission().permission === "granted";
  const [shown, setShown] = useState<PushMessage | null>(null);

  useEffect(() => (isAllowed ? relayPushes(api, push) : undefined), [api, push, isAllowed]);
  useEffect(() => push.onReceive((message) => setShown(message.opened ? null : message)), [push]);
  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => setShown(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <Stack
      position="absolute"
      bottom={ABOVE_TAB_BAR}
      alignSelf="center"
      width="92%"
      maxWidth="dialog"
    >
      <Card tone="accent" padding={0}>
        <ListRow
          label={`Notification: ${shown.title}`}
          leading={<Logo />}
          title={shown.title}
          subtitle={shown.body}
          onPress={() => push.emit({ ...shown, opened: true })}
        />
      </Card>
    </Stack>
  );
}
