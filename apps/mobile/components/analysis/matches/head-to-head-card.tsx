import { outcomes } from "@brierly/shared/outcomes";
import type { PastMatch } from "@brierly/shared/schemas/blocks";
import { hasDraws } from "@brierly/shared/sports";
import type { Tier } from "@brierly/shared/tiers";
import { Button } from "@brierly/ui/button";
import { Card } from "@brierly/ui/card";
import { Figure } from "@brierly/ui/figure";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import Lock from "lucide-react-native/icons/lock";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openPaywall } from "../../../lib/navigation";
import type { Matchup } from "../matchup";
import { RuledRow } from "../ruled-row";
import { ShortList } from "../short-list";
import { MeetingRow } from "./match-rows";
import { tallyOf } from "./past-match";

interface MeetingsProps {
  meetings: readonly PastMatch[];
  matchup: Matchup;
}

function Tally({ meetings, matchup }: MeetingsProps): ReactElement {
  const { t } = useTranslation("analysis");
  const { hasLargeText } = useLayout();
  const tally = tallyOf(meetings, matchup.ids.home);
  const names = { ...matchup.names, draw: t("meetings.draws") };
  const showsDraws = hasDraws(matchup.sportId) || tally.draw > 0;
  const shown = outcomes.filter((outcome) => outcome !== "draw" || showsDraws);
  const counts = shown.map((outcome) => `${names[outcome]} ${tally[outcome]}`).join(", ");
  return (
    <Figure label={t("meetings.tally", { counts })}>
      <Row flexWrap="wrap" gap="sm" alignItems="stretch">
        {shown.map((outcome) => (
          <Stack
            key={outcome}
            flex={1}
            minWidth={hasLargeText ? "100%" : 0}
            paddingVertical="sm"
            paddingHorizontal="xs"
            borderRadius="control"
            backgroundColor="raised"
          >
            <Text
              variant="heading"
              color={outcome === "draw" ? "textSoft" : outcome}
              textAlign="center"
            >
              {tally[outcome]}
            </Text>
            <Text variant="caption" color="textSoft" textAlign="center">
              {names[outcome]}
            </Text>
          </Stack>
        ))}
      </Row>
    </Figure>
  );
}

function FullHistoryOffer({ tier }: { tier: Tier }): ReactElement {
  const { t } = useTranslation(["analysis", "common"]);
  return (
    <RuledRow marginBottom={-12}>
      <Button
        compact
        variant="link"
        tone="warning"
        flex={1}
        icon={Lock}
        label={t("meetings.fullWith", { tier: t(`common:tiers.${tier}`) })}
        onPress={() => openPaywall(tier)}
      />
    </RuledRow>
  );
}

interface HeadToHeadProps extends MeetingsProps {
  /** The tier that opens the older meetings, when they are held back. */
  lockedUntil: Tier | undefined;
}

export const HeadToHeadCard = memo(function HeadToHeadCard(props: HeadToHeadProps): ReactElement {
  const { meetings, matchup, lockedUntil } = props;
  const { t } = useTranslation("analysis");
  const title = t("meetings.title");
  const count = meetings.length;

  if (count === 0) {
    return (
      <Card role="group" aria-label={title} title={title}>
        <Text color="textMuted">{t("meetings.none")}</Text>
      </Card>
    );
  }
  const aside = lockedUntil
    ? t("meetings.latest", { meetings: count })
    : t("meetings.count", { count });
  return (
    <Card role="group" aria-label={title} title={title} aside={aside}>
      {!lockedUntil && <Tally meetings={meetings} matchup={matchup} />}
      <ShortList items={meetings} allLabel={t("meetings.all", { meetings: count })}>
        {(match) => <MeetingRow match={match} sportId={matchup.sportId} />}
      </ShortList>
      {lockedUntil && <FullHistoryOffer tier={lockedUntil} />}
    </Card>
  );
});
