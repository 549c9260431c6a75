import type { ListedInjury } from "@brierly/shared/schemas/analysis";
import { joinDetails } from "@brierly/shared/text";
import { Badge } from "@brierly/ui/badge";
import { Card } from "@brierly/ui/card";
import { Text } from "@brierly/ui/text";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import type { Matchup } from "./matchup";
import { NamedLink } from "./named-link";
import { RuledRow } from "./ruled-row";
import { ShortList } from "./short-list";

const looks = {
  out: { tone: "danger", icon: X },
  doubtful: { tone: "neutral", icon: CircleQuestionMark },
} as const;

export function InjuryBadge({ status }: Pick<ListedInjury, "status">): ReactElement {
  const { t } = useTranslation("analysis");
  return <Badge label={t(`injuries.${status}`)} {...looks[status]} />;
}

interface InjuriesProps {
  injuries: readonly ListedInjury[];
  matchup: Matchup;
}

export const InjuriesCard = memo(function InjuriesCard({
  injuries,
  matchup,
}: InjuriesProps): ReactElement {
  const { t } = useTranslation("analysis");
  const { term } = useFormat();
  const title = t("injuries.title");
  return (
    <Card role="group" aria-label={title} title={title}>
      {injuries.length === 0 ? (
        <Text color="textMuted">{t("injuries.none")}</Text>
      ) : (
        <ShortList items={injuries}>
          {({ playerId, name, side, status, position, reason }) => (
            <RuledRow>
              <NamedLink
                page="player"
                id={playerId}
                title={name}
                detail={joinDetails(term("position", position), term("injury", reason))}
                crest={matchup.names[side]}
              />
              <InjuryBadge status={status} />
            </RuledRow>
          )}
        </ShortList>
      )}
    </Card>
  );
});
