import { useApiQuery } from "@brierly/api-client/hooks";
import { meRoutes } from "@brierly/shared/routes/me";
import type { User } from "@brierly/shared/schemas/user";
import { featureTiers, hasFeature, type Feature } from "@brierly/shared/tiers";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import Lock from "lucide-react-native/icons/lock";
import UserRound from "lucide-react-native/icons/user-round";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openPaywall, openSignIn } from "../../lib/navigation";
import { useSession } from "../../lib/session/session-provider";
import { QueryState } from "./query-state";

function SignInPrompt({ feature }: { feature?: Feature }): ReactElement {
  const { t } = useTranslation();
  const message = feature ? t(`gate.features.${feature}`) : t("gate.signInMessage");
  return (
    <EmptyState icon={UserRound} title={t("gate.signInTitle")} message={message}>
      <Button label={t("actions.signIn")} onPress={() => openSignIn()} />
    </EmptyState>
  );
}

function UpgradePrompt({ feature }: { feature: Feature }): ReactElement {
  const { t } = useTranslation();
  const tier = t(`tiers.${featureTiers[feature]}`);
  return (
    <EmptyState
      tone="warning"
      icon={Lock}
      title={t("gate.upgradeTitle", { tier })}
      message={t(`gate.features.${feature}`)}
    >
      <Button
        tone="warning"
        label={t("actions.upgradeTo", { tier })}
        onPress={() => openPaywall(feature)}
      />
    </EmptyState>
  );
}

function AwaitingMember(): ReactElement {
  const member = useApiQuery(meRoutes.read, {}, { keepOffline: true });
  return <QueryState query={member}>{() => null}</QueryState>;
}

interface GateProps {
  feature?: Feature;
  children: ReactNode | ((user: User) => ReactNode);
}

/** Shows its content to a member whose tier has the feature, and the way there to anyone else. */
export function Gate({ feature, children }: GateProps): ReactElement {
  const { signedIn, user } = useSession();
  if (!signedIn) return <SignInPrompt feature={feature} />;
  if (!user) return <AwaitingMember />;
  if (feature && !hasFeature(user.tier, feature)) return <UpgradePrompt feature={feature} />;
  return (
    <Fragment key={user.id}>{typeof children === "function" ? children(user) : children}</Fragment>
  );
}
