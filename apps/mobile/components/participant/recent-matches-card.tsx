import {
  contributionKeys,
  type Contribution,
  type ParticipantPage,
} from "@brierly/shared/schemas/participant-page";
import { isSide } from "@brierly/shared/schemas/subject";
import { joinDetails } from "@brierly/shared/text";
import { Card } from "@brierly/ui/card";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { ResultRow } from "../analysis/matches/match-rows";
import { ShortList } from "../analysis/short-list";

function RatingChange({ change }: { change?: number | null }): ReactElement {
  const { signed } = useFormat();
  const isKnown = typeof change === "number";
  const color = isKnown && change < 0 ? "danger" : "accent";
  return (
    <Text
      variant="label"
      minWidth={32}
      flexShrink={0}
      textAlign="right"
      color={change ? color : "textMuted"}
    >
      {isKnown ? signed(change) : "–"}
    </Text>
  );
}

export function RecentMatchesCard({ page }: { page: ParticipantPage }): ReactElement {
  const { t } = useTranslation(["participants", "analysis"]);
  const { subject, recentMatches, ratingHistory } = page;
  const title = t(isSide(subject) ? "recent.results" : "recent.appearances");
  const rows = recentMatches.map((row, index) => ({
    ...row,
    change: ratingHistory?.changes[index],
  }));

  function describe(contribution: Contribution = {}): string | undefined {
    const made = contributionKeys.filter((key) => contribution[key]);
    return (
      joinDetails(...made.map((key) => t(`contributions.${key}`, { count: contribution[key] }))) ||
      undefined
    );
  }

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      aside={ratingHistory && t("recent.ratingChange")}
    >
      {rows.length === 0 ? (
        <Text color="textMuted">{t("analysis:history.none")}</Text>
      ) : (
        <ShortList items={rows}>
          {({ match, side, contribution, change }) => (
            <ResultRow
              match={match}
              sportId={subject.sportId}
              participantId={match[`${side}Id`]}
              note={describe(contribution)}
            >
              {ratingHistory && <RatingChange change={change} />}
            </ResultRow>
          )}
        </ShortList>
      )}
    </Card>
  );
}
