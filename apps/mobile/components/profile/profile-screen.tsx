import type { User } from "@brierly/shared/schemas/user";
import { Button } from "@brierly/ui/button";
import { TitleHeader } from "@brierly/ui/header";
import { IconTile } from "@brierly/ui/icon";
import { Screen } from "@brierly/ui/screen";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import Constants from "expo-constants";
import { useFocusEffect } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import UserRound from "lucide-react-native/icons/user-round";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePaidReceipt } from "../../lib/purchases/paid-receipt";
import { useSession, useSessionActions } from "../../lib/session/session-provider";
import { InboxButton } from "../inbox/inbox-button";
import { LegalLinks } from "../legal/legal-links";
import { UnverifiedBanner } from "../paywall/unverified-banner";
import { Gate } from "../shell/gate";
import { HelpAndData } from "./help-and-data";
import { PlanCard } from "./plan-card";
import { Preferences } from "./preferences";

function Identity({ user }: { user: User }): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <Row gap="lg" paddingVertical="xs">
      <IconTile round icon={UserRound} size={56} />
      <Stack flex={1} gap="xs">
        <Text variant="cardTitle">{user.email ?? t("yourAccount")}</Text>
        <Text variant="caption">{t(`signedInWith.${user.authProvider}`)}</Text>
      </Stack>
    </Row>
  );
}

function MemberProfile({ user }: { user: User }): ReactElement {
  const { t } = useTranslation("profile");
  const { signOut } = useSessionActions();
  const awaitsVerification = usePaidReceipt() !== null;
  return (
    <>
      <Identity user={user} />
      {awaitsVerification && <UnverifiedBanner />}
      <PlanCard user={user} />
      <Preferences user={user} />
      <HelpAndData tier={user.tier} />
      <Button variant="secondary" icon={LogOut} label={t("signOut")} onPress={signOut} />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation("profile");
  const { signedIn } = useSession();
  const { refreshUser } = useSessionActions();
  useFocusEffect(
    useCallback(() => {
      if (signedIn) void refreshUser();
    }, [signedIn, refreshUser]),
  );

  const header = (
    <TitleHeader title={t("title")}>
      <InboxButton />
    </TitleHeader>
  );

  return (
    <Screen header={header} onRefresh={signedIn ? refreshUser : undefined}>
      <Gate>{(user) => <MemberProfile user={user} />}</Gate>
      <Row flexWrap="wrap" justifyContent="center" columnGap="md">
        <Text variant="caption">{t("about", { version: Constants.expoConfig?.version })}</Text>
        <LegalLinks />
      </Row>
    </Screen>
  );
}
