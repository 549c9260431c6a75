import { authProviders } from "@brierly/shared/schemas/user";
import { weeklyAllowance } from "@brierly/shared/tiers";
import { Banner } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { IconTile } from "@brierly/ui/icon";
import { useLayout } from "@brierly/ui/layout";
import { Logo } from "@brierly/ui/logo";
import { Screen } from "@brierly/ui/screen";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import { useFocusEffect } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import LockOpen from "lucide-react-native/icons/lock-open";
import Percent from "lucide-react-native/icons/percent";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { continueTo, goBack } from "../../lib/navigation";
import { useBrowsing } from "../../lib/session/browsing";
import { useSession } from "../../lib/session/session-provider";
import { ExampleForecast } from "./example-forecast";
import { ProviderButton } from "./provider-button";
import { useSignIn } from "./use-sign-in";

const benefits = [
  { key: "explained", icon: Percent },
  { key: "reliability", icon: Gauge },
  { key: "free", icon: LockOpen },
] as const;

function Benefits(): ReactElement {
  const { t } = useTranslation("welcome");
  return (
    <Stack gap="lg">
      {benefits.map(({ key, icon }) => (
        <Row key={key} gap="md">
          <IconTile tone="accent" icon={icon} />
          <Stack flex={1}>
            <Text variant="label">
              {t(`benefits.${key}.title`, { allowance: weeklyAllowance.free })}
            </Text>
            <Text variant="caption">{t(`benefits.${key}.detail`)}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function Actions(): ReactElement {
  const { t } = useTranslation("welcome");
  const { startBrowsing } = useBrowsing();
  const { signInWith, pendingProvider } = useSignIn();
  const notice = (
    <>
      <Text variant="captionStrong">{t("notice.lead")}</Text> {t("notice.text")}
    </>
  );

  function browse(): void {
    startBrowsing();
    goBack();
  }

  return (
    <Stack gap="sm">
      <Stack marginBottom="xs">
        <Banner icon={ShieldCheck} message={notice} />
      </Stack>
      {authProviders.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={pendingProvider === provider}
          disabled={pendingProvider !== null}
          onPress={() => void signInWith(provider)}
        />
      ))}
      <Button variant="link" label={t("browse")} onPress={browse} />
    </Stack>
  );
}

/** `next` is where the member was going when they were asked to sign in. */
export function WelcomeScreen({ next }: { next?: string }): ReactElement {
  const { t } = useTranslation(["welcome", "common"]);
  const { signedIn } = useSession();
  const { isTablet } = useLayout();

  useFocusEffect(
    useCallback(() => {
      if (signedIn) continueTo(next);
    }, [signedIn, next]),
  );

  return (
    <Screen>
      <Stack
        flexGrow={1}
        width="100%"
        maxWidth="dialog"
        alignSelf="center"
        justifyContent={isTablet ? "center" : "space-between"}
        gap="xl"
      >
        <Row gap="sm">
          <Logo size={28} />
          <Text variant="heading">{t("common:appName")}</Text>
        </Row>
        <Stack gap="xl">
          <Heading level={1} variant="display" maxFontSizeMultiplier={1.4}>
            {t("headline.first")}
            {"\n"}
            <Text variant="display" color="accent" maxFontSizeMultiplier={1.4}>
              {t("headline.second")}
            </Text>
          </Heading>
          <ExampleForecast />
        </Stack>
        <Benefits />
        <Actions />
      </Stack>
    </Screen>
  );
}
