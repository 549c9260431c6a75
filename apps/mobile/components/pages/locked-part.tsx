import type { LockedPart } from "@brierly/shared/schemas/page-parts";
import { Card } from "@brierly/ui/card";
import { LockedPlaceholder } from "@brierly/ui/locked-placeholder";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openPaywall } from "../../lib/navigation";

/** Says what a part would show, over shapes that hold no data. */
export function LockedPartOffer({ part: { key, tier } }: { part: LockedPart }): ReactElement {
  const { t } = useTranslation(["common", "participants"]);
  return (
    <>
      <Text color="textSoft">{t(`participants:parts.${key}.help`)}</Text>
      <LockedPlaceholder
        label={t("actions.upgradeTo", { tier: t(`tiers.${tier}`) })}
        onPress={() => openPaywall(tier)}
      />
    </>
  );
}

export function LockedPartCard({ part }: { part: LockedPart }): ReactElement {
  const { t } = useTranslation("participants");
  const title = t(`parts.${part.key}.title`);
  return (
    <Card role="group" aria-label={title} title={title}>
      <LockedPartOffer part={part} />
    </Card>
  );
}
