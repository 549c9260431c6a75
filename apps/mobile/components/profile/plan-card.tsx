import { useQuota } from "@brierly/api-client/analyses";
import type { User } from "@brierly/shared/schemas/user";
import { weeklyAllowance, type Tier } from "@brierly/shared/tiers";
import { Badge } from "@brierly/ui/badge";
import { Card } from "@brierly/ui/card";
import { Icon, type IconShape } from "@brierly/ui/icon";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import { tones, type Tone } from "@brierly/ui/theme";
import Check from "lucide-react-native/icons/check";
import Crown from "lucide-react-native/icons/crown";
import Rocket from "lucide-react-native/icons/rocket";
import Sprout from "lucide-react-native/icons/sprout";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { PlanActions } from "./plan-actions";

const looks: Record<Tier, { icon: IconShape; tone: Tone }> = {
  free: { icon: Sprout, tone: "neutral" },
  starter: { icon: Zap, tone: "away" },
  pro: { icon: Rocket, tone: "accent" },
  elite: { icon: Crown, tone: "warning" },
};

function Allowance({ tier }: { tier: Tier }): ReactElement {
  const { t } = useTranslation("profile");
  const quota = useQuota().data;
  const limit = weeklyAllowance[tier];
  const remaining = quota?.limit === limit ? quota.remaining : null;

  if (limit === null) return <Text variant="caption">{t("plan.unlimited")}</Text>;
  return (
    <Text variant="caption">
      {remaining === null ? t("plan.weekly", { limit }) : t("plan.left", { remaining, limit })}
    </Text>
  );
}

function Status({ plan }: Pick<User, "plan">): ReactElement | null {
  const { t } = useTranslation("profile");
  if (!plan) return null;
  if (plan.status === "grace") {
    return <Badge tone="danger" icon={TriangleAlert} label={t("plan.status.grace")} />;
  }
  if (!plan.willRenew) return <Badge label={t("plan.status.cancelled")} />;
  return <Badge tone="accent" icon={Check} label={t("plan.status.active")} />;
}

function Renewal({ user: { plan, tierExpiresAt } }: { user: User }): ReactElement | null {
  const { t } = useTranslation("profile");
  const format = useFormat();
  if (!plan || !tierExpiresAt) return null;

  const date = format.date(tierExpiresAt, "long");
  if (plan.status === "grace") return <Text color="textSoft">{t("plan.grace", { date })}</Text>;
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="sm">
      <Text color="textSoft">{t(plan.willRenew ? `plan.renews.${plan.period}` : "plan.ends")}</Text>
      <Text variant="label">{date}</Text>
    </Row>
  );
}

export function PlanCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = looks[user.tier];
  return (
    <Card tone={tone} gap="lg" paddingBottom="xs">
      <Row flexWrap="wrap" gap="md">
        <Stack padding={10} borderRadius="control" backgroundColor={tones[tone].color}>
          <Icon icon={icon} size={24} color="background" />
        </Stack>
        <Stack flex={1} minWidth={120}>
          <Heading variant="heading">{t(`tiers.${user.tier}`)}</Heading>
          <Allowance tier={user.tier} />
        </Stack>
        <Status plan={user.plan} />
      </Row>
      <Renewal user={user} />
      <PlanActions isPaid={user.tier !== "free"} tone={tone} />
    </Card>
  );
}
