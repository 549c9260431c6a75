import { useUnreadCount } from "@brierly/api-client/inbox";
import { IconButton } from "@brierly/ui/icon-button";
import { Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { router, useIsFocused } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../lib/session/session-provider";

const MOST_COUNTED = 99;

function UnreadBadge({ count }: { count: number }): ReactElement {
  return (
    <Stack
      aria-hidden
      pointerEvents="none"
      position="absolute"
      top={-2}
      right={-4}
      minWidth={20}
      alignItems="center"
      paddingHorizontal="xs"
      borderRadius="pill"
      borderWidth={2}
      borderColor="background"
      backgroundColor="accent"
    >
      <Text variant="small" fontFamily="bold" color="background" allowFontScaling={false}>
        {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
      </Text>
    </Stack>
  );
}

/** Counts again whenever its screen comes on show, and when a push arrives. */
export function InboxButton(): ReactElement | null {
  const { t } = useTranslation("inbox");
  const { signedIn } = useSession();
  const count = useUnreadCount({ subscribed: useIsFocused() });
  if (!signedIn) return null;

  const label = count > 0 ? `${t("title")}, ${t("unread", { count })}` : t("title");
  return (
    <Stack>
      <IconButton icon={Bell} label={label} onPress={() => router.push("/inbox")} />
      {count > 0 && <UnreadBadge count={count} />}
    </Stack>
  );
}
