import { featureTiers, hasFeature, type Feature } from "@brierly/shared/tiers";
import { Badge } from "@brierly/ui/badge";
import { Button, type ButtonProps } from "@brierly/ui/button";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openPaywall } from "../../lib/navigation";
import { useSession } from "../../lib/session/session-provider";

const sharingARow = { flexGrow: 1, minWidth: "45%" } as const;

/** For a member whose tier lacks the feature, it names the tier and opens the Paywall. */
export function FeatureButton({
  feature,
  ...button
}: ButtonProps & { feature: Feature }): ReactElement {
  const { t } = useTranslation();
  const { tier } = useSession();
  if (hasFeature(tier, feature)) return <Button {...sharingARow} {...button} />;
  return (
    <Button
      {...sharingARow}
      variant="secondary"
      label={button.label}
      trailing={<Badge tone="warning" icon={Lock} label={t(`tiers.${featureTiers[feature]}`)} />}
      onPress={() => openPaywall(feature)}
    />
  );
}
