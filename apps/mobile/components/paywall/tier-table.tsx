import {
  featureTiers,
  tierReaches,
  tiers,
  weeklyAllowance,
  type Tier,
} from "@brierly/shared/tiers";
import { Figure } from "@brierly/ui/figure";
import { Icon } from "@brierly/ui/icon";
import { useLayout } from "@brierly/ui/layout";
import { ListGroup } from "@brierly/ui/list";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ColorName } from "@brierly/ui/theme";
import Check from "lucide-react-native/icons/check";
import InfinityIcon from "lucide-react-native/icons/infinity";
import Minus from "lucide-react-native/icons/minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../lib/session/session-provider";
import { useIsCramped } from "../../lib/use-is-cramped";

const CELL_WIDTH = 48;

const benefits = [
  { name: "basics", from: "free" },
  { name: "advanced", from: "starter" },
  { name: "tracking", from: featureTiers.tracking },
  { name: "metrics", from: "pro" },
  { name: "alerts", from: featureTiers.alerts },
  { name: "accuracy", from: featureTiers.accuracy },
  { name: "picks", from: featureTiers.picks },
  { name: "support", from: featureTiers.prioritySupport },
] as const;

const tierColors: Record<Tier, ColorName> = {
  free: "textSoft",
  starter: "text",
  pro: "accent",
  elite: "warning",
};

interface TableRowProps {
  label: string;
  /** The whole row as one sentence, for a screen reader. */
  reading: string;
  highlighted: Tier;
  cell: (tier: Tier) => ReactElement;
}

function TableRow({ label, reading, highlighted, cell }: TableRowProps): ReactElement {
  const { fontScale } = useLayout();
  const isStacked = useIsCramped();
  return (
    <Figure label={reading}>
      <Stack flexDirection={isStacked ? "column" : "row"}>
        <Stack
          flex={isStacked ? undefined : 1}
          justifyContent="center"
          paddingLeft="lg"
          paddingRight="sm"
          paddingVertical="sm"
        >
          <Text variant="caption" color="textSoft">
            {label}
          </Text>
        </Stack>
        <Row alignItems="stretch" minHeight={36}>
          {tiers.map((tier) => (
            <Stack
              key={tier}
              width={isStacked ? "25%" : CELL_WIDTH * fontScale}
              alignItems="center"
              justifyContent="center"
              backgroundColor={tier === highlighted && !isStacked ? "accentTint" : "transparent"}
            >
              {cell(tier)}
            </Stack>
          ))}
        </Row>
      </Stack>
    </Figure>
  );
}

function Allowance({ tier }: { tier: Tier }): ReactElement {
  const allowance = weeklyAllowance[tier];
  if (allowance === null) return <Icon icon={InfinityIcon} color="text" />;
  return <Text variant="label">{allowance}</Text>;
}

function Inclusion({ included }: { included: boolean }): ReactElement {
  return <Icon icon={included ? Check : Minus} size={16} color={included ? "accent" : "draw"} />;
}

export function TierTable({ highlighted }: { highlighted: Tier }): ReactElement {
  const { t } = useTranslation(["paywall", "common"]);
  const { signedIn, tier: held } = useSession();
  const nameOf = (tier: Tier): string => t(`common:tiers.${tier}`);
  const heading = signedIn ? t("table.youAreOn", { tier: nameOf(held) }) : t("table.compare");

  return (
    <ListGroup>
      <TableRow
        label={heading}
        reading={heading}
        highlighted={highlighted}
        cell={(tier) => (
          <Text variant="captionStrong" color={tierColors[tier]} paddingVertical={14}>
            {nameOf(tier)}
          </Text>
        )}
      />
      <TableRow
        label={t("table.allowance")}
        reading={t("table.allowanceReading", weeklyAllowance)}
        highlighted={highlighted}
        cell={(tier) => <Allowance tier={tier} />}
      />
      {benefits.map(({ name, from }) => (
        <TableRow
          key={name}
          label={t(`benefits.${name}`)}
          reading={t("table.reading", { benefit: t(`benefits.${name}`), tier: nameOf(from) })}
          highlighted={highlighted}
          cell={(tier) => <Inclusion included={tierReaches(tier, from)} />}
        />
      ))}
    </ListGroup>
  );
}
