import { useNow } from "@brierly/mobile/lib/clock";
import { useFormat } from "@brierly/mobile/lib/i18n/locale-provider";
import { usePushPermission } from "@brierly/mobile/lib/push-permission";
import { useServices } from "@brierly/mobile/lib/services/services";
import { useSession } from "@brierly/mobile/lib/session/session-provider";
import { defineRoute } from "@brierly/shared/route";
import type { Store } from "@brierly/shared/schemas/user";
import { Sheet } from "@brierly/ui/sheet";
import { Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { space } from "@brierly/ui/theme";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { z } from "zod";

import { PushBanner } from "../push-banner";
import type { StandInBilling } from "../stand-ins/billing";
import type { StandInPush } from "../stand-ins/push";
import { Actions, Setting } from "./controls";
import {
  outcomeOptions,
  permissionOptions,
  storeOptions,
  subscriptionChanges,
  testPushes,
  timeJumps,
} from "./options";

const clockRoute = defineRoute({
  method: "post",
  path: "/dev/clock",
  summary: "Set the server's clock",
  access: "public",
  body: z.object({ now: z.string() }),
});

/** No wider than a screen's gutter, so that it covers no control. */
function Handle({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Tappable
      aria-label="Developer panel"
      position="absolute"
      top="55%"
      right={0}
      minWidth={space.lg}
      alignItems="center"
      paddingVertical="lg"
      onPress={onPress}
    >
      <Stack width={4} height={40} borderRadius="pill" backgroundColor="borderStrong" />
    </Tappable>
  );
}

function ServerClock(props: { busy: boolean; onJump: (ms: number) => void }): ReactElement {
  const format = useFormat();
  const now = useNow();
  return (
    <Actions
      title="Server clock"
      aside={props.busy ? "Working…" : `${format.date(now)}, ${format.time(now)}`}
      options={timeJumps}
      disabled={props.busy}
      onChoose={props.onJump}
    />
  );
}

interface DeveloperPanelProps {
  billing: StandInBilling;
  push: StandInPush;
}

export function DeveloperPanel({ billing, push }: DeveloperPanelProps): ReactElement {
  const { api } = useServices();
  const { user } = useSession();
  const { permission } = usePushPermission();
  const queryClient = useQueryClient();
  const [open, setOpen] = useState(false);
  const outcome = useQuery({ queryKey: ["purchase-outcome"], queryFn: () => billing.getOutcome() });
  const [chosenStore, setChosenStore] = useState<Store>();
  const store = chosenStore ?? user?.authProvider ?? "apple";
  useEffect(() => billing.chooseStore(store), [billing, store]);

  const simulation = useMutation({
    mutationFn: (simulate: () => Promise<void>) => simulate(),
    onSettled: () => void queryClient.invalidateQueries(),
  });

  function jump(milliseconds: number): void {
    const now = new Date(api.now().getTime() + milliseconds).toISOString();
    simulation.mutate(() => api.call(clockRoute, { body: { now } }));
  }

  return (
    <>
      <PushBanner push={push} />
      <Handle onPress={() => setOpen(true)} />
      <Sheet open={open} title="Developer panel" onClose={() => setOpen(false)}>
        <Setting title="Store" options={storeOptions} chosen={store} onChoose={setChosenStore} />
        <Setting
          title="Purchases"
          options={outcomeOptions}
          chosen={outcome.data}
          onChoose={(chosen) => simulation.mutate(() => billing.chooseOutcome(chosen))}
        />
        <Actions
          title="This member's subscription"
          options={subscriptionChanges}
          disabled={!user?.plan}
          onChoose={(change) => simulation.mutate(() => billing.changeSubscription(change))}
        />
        <Setting
          title="Notification permission"
          options={permissionOptions}
          chosen={permission}
          onChoose={(chosen) => simulation.mutate(() => push.setPermission(chosen))}
        />
        <Actions
          title="Push"
          options={testPushes}
          onChoose={(message) => {
            setOpen(false);
            push.emit(message);
          }}
        />
        <ServerClock busy={simulation.isPending} onJump={jump} />
        {simulation.error && (
          <Text role="alert" color="danger">
            {simulation.error.message}
          </Text>
        )}
      </Sheet>
    </>
  );
}
