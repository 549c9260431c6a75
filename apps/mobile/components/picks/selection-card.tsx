import type { MultiSelection, SelectionLeg } from "@brierly/shared/schemas/pick";
import { Badge } from "@brierly/ui/badge";
import { Card } from "@brierly/ui/card";
import { Crest, CrestPair } from "@brierly/ui/crest";
import { Icon } from "@brierly/ui/icon";
import { useLayout } from "@brierly/ui/layout";
import { Divider, Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Layers from "lucide-react-native/icons/layers";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsCramped } from "../../lib/use-is-cramped";
import { useMatchup } from "../analysis/matchup";
import { FollowStatus } from "../tracking/follow-status";
import { FavouriteRow } from "./favourite-row";
import { useSelectionWords } from "./wording";

function LegCrest({ event, label }: SelectionLeg): ReactElement {
  const { names } = useMatchup(event);
  if (label === "draw") return <CrestPair home={names.home} away={names.away} />;
  return <Crest name={names[label]} size={28} />;
}

function LegRow({ leg, onRecord }: { leg: SelectionLeg; onRecord: boolean }): ReactElement {
  const isCramped = useIsCramped();
  const trailing = (
    <Row gap="sm" marginRight={onRecord ? -8 : 0}>
      <Text variant="label">{`${leg.percent}%`}</Text>
      {onRecord && <FollowStatus outcome={leg.outcome} />}
    </Row>
  );
  const crest = isCramped ? null : <LegCrest {...leg} />;
  return <FavouriteRow favourite={leg} leading={crest} trailing={trailing} chevron={false} />;
}

interface SelectionCardProps {
  selection: MultiSelection;
  onOpen?: () => void;
}

export function SelectionCard({ selection, onOpen }: SelectionCardProps): ReactElement {
  const { t } = useTranslation("picks");
  const { name, combined } = useSelectionWords(selection);
  const { legs, withdrawnAt } = selection;

  const { hasLargeText } = useLayout();
  const heading = (
    <Row gap="sm" minHeight={52} paddingHorizontal="lg" paddingVertical="sm">
      <Text variant="cardTitle" flex={1}>
        {name}
      </Text>
      {!hasLargeText && <Badge icon={Layers} label={t("legs", { size: legs.length })} />}
      {onOpen && <Icon icon={ChevronRight} size={16} color="textMuted" />}
    </Row>
  );

  return (
    <Card role="group" aria-label={name} padding={0} gap={0} overflow="hidden">
      {onOpen ? <Tappable onPress={onOpen}>{heading}</Tappable> : heading}
      {legs.map((leg, position) => (
        <Fragment key={position}>
          <Stack paddingHorizontal="lg">
            <Divider />
          </Stack>
          <LegRow leg={leg} onRecord={withdrawnAt !== null} />
        </Fragment>
      ))}
      <Card
        tone="accent"
        flexDirection="row"
        alignItems="center"
        margin="lg"
        marginTop="xs"
        padding="md"
        borderRadius="control"
      >
        <Stack flex={1}>
          <Text variant="label">{t("combined")}</Text>
          <Text variant="caption" color="textSoft">
            {legs.map(({ percent }) => `${percent}%`).join(" × ")}
          </Text>
        </Stack>
        <Text variant="title" color="accent" flexShrink={0} maxFontSizeMultiplier={1.4}>
          {combined}
        </Text>
      </Card>
    </Card>
  );
}
