import type { SportId } from "@brierly/shared/sports";
import { Icon } from "@brierly/ui/icon";
import { Row } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Heading, Text } from "@brierly/ui/text";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { sportIcon } from "../sport/sport-icons";

const cardTop = {
  flexDirection: "row",
  alignItems: "center",
  gap: "sm",
  minHeight: "touch",
  paddingHorizontal: "lg",
  paddingVertical: "sm",
  borderTopLeftRadius: "panel",
  borderTopRightRadius: "panel",
  borderWidth: 1,
  borderColor: "border",
  backgroundColor: "raised",
} as const;

const titleLine = { flex: 1, flexWrap: "wrap", alignItems: "baseline", columnGap: "sm" } as const;

export function FavouritesHeader({ detail }: { detail: string | null }): ReactElement {
  const { t } = useTranslation("events");
  return (
    <Row {...cardTop}>
      <Icon icon={Star} size={16} color="accent" filled />
      <Row {...titleLine}>
        <Heading variant="label">{t("favourites")}</Heading>
        <Text variant="caption">{detail}</Text>
      </Row>
    </Row>
  );
}

interface CompetitionHeaderProps {
  id: string;
  name: string;
  sportId: SportId;
  round: string | null;
}

export const CompetitionHeader = memo(function CompetitionHeader({
  id,
  name,
  sportId,
  round,
}: CompetitionHeaderProps): ReactElement {
  const { term } = useFormat();

  return (
    <Tappable role="link" {...cardTop} onPress={() => router.push(`/competition/${id}`)}>
      <Icon icon={sportIcon(sportId)} size={16} />
      <Row {...titleLine}>
        <Text variant="label">{name}</Text>
        <Text variant="caption">{term("round", round)}</Text>
      </Row>
      <Icon icon={ChevronRight} size={16} color="textMuted" />
    </Tappable>
  );
});
