import { otherSide, type Side } from "@brierly/shared/outcomes";
import type { PastMatch } from "@brierly/shared/schemas/blocks";
import { isIndividual, type SportId } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { useIsCramped } from "../../../lib/use-is-cramped";
import { PageLink, sidePage } from "../../sport/page-link";
import { RecentForm } from "../../sport/recent-form";
import { NamedLink } from "../named-link";
import { RuledRow } from "../ruled-row";
import { longestWordIn, useWording } from "../wording";
import { resultFor, scoresFor, sideIn } from "./past-match";

interface MatchProps {
  match: PastMatch;
  sportId: SportId;
}

const LONGEST_WORD_BESIDE_DATE = 12;
const dateBeside = { width: 68 } as const;
const dateAbove = { width: "100%", textAlign: "center", marginTop: "sm" } as const;

/** Sets go one under the other where the name beside them needs the room. */
function Scores({ match, side }: { match: PastMatch; side: Side }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row
      flexDirection={isCramped ? "column" : "row"}
      gap="xs"
      maxWidth={128}
      flexWrap="wrap"
      justifyContent="flex-end"
      paddingVertical="xs"
    >
      {scoresFor(match, side).map((score, index) => (
        <Stack
          key={index}
          paddingHorizontal={6}
          paddingVertical="xs"
          borderRadius="small"
          backgroundColor="border"
        >
          <Text variant="captionStrong">{score}</Text>
        </Stack>
      ))}
    </Row>
  );
}

function MeetingSide({ match, sportId, side }: MatchProps & { side: Side }): ReactElement {
  const won = match.result === side;
  return (
    <PageLink page={sidePage(sportId)} id={match[`${side}Id`]} flex={1}>
      <Text
        variant="caption"
        fontFamily={won ? "bold" : "medium"}
        color={won ? "text" : "textSoft"}
        textAlign={side === "home" ? "right" : "left"}
      >
        {match[`${side}Name`]}
      </Text>
    </PageLink>
  );
}

function WinnerRow({ match, winner }: { match: PastMatch; winner: Side }): ReactElement {
  const { t } = useTranslation("analysis");
  const { metric } = useWording();
  const month = useFormat().date(match.date, "shortMonthYear");
  const name = match[`${winner}Name`];
  return (
    <RuledRow>
      <NamedLink
        crestIsOptional
        page="player"
        id={match[`${winner}Id`]}
        title={t("won", { name })}
        detail={joinDetails(month, match.surface && metric(match.surface)?.name)}
        crest={name}
      />
      <Scores match={match} side={winner} />
    </RuledRow>
  );
}

function HomeAndAwayRow({ match, sportId }: MatchProps): ReactElement {
  const month = useFormat().date(match.date, "shortMonthYear");
  const isCramped = useIsCramped();
  const isStacked =
    isCramped || longestWordIn(match.homeName, match.awayName) > LONGEST_WORD_BESIDE_DATE;
  return (
    <RuledRow flexWrap="wrap" rowGap={0}>
      <Text variant="caption" {...(isStacked ? dateAbove : dateBeside)}>
        {month}
      </Text>
      <MeetingSide match={match} sportId={sportId} side="home" />
      <Scores match={match} side="home" />
      <MeetingSide match={match} sportId={sportId} side="away" />
    </RuledRow>
  );
}

/** One meeting of two sides. Players have no home side, so their row leads with the winner. */
export function MeetingRow({ match, sportId }: MatchProps): ReactElement {
  if (isIndividual(sportId) && match.result !== "draw") {
    return <WinnerRow match={match} winner={match.result} />;
  }
  return <HomeAndAwayRow match={match} sportId={sportId} />;
}

interface ResultRowProps extends MatchProps {
  participantId: string;
  /** A further line under the date. */
  note?: string;
  /** Ends the row. */
  children?: ReactNode;
}

/** A match as one team or player lived it: against whom, by what score, won or lost. */
export function ResultRow({
  match,
  sportId,
  participantId,
  note,
  children,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { metric } = useWording();
  const format = useFormat();
  const side = sideIn(match, participantId);
  const opponent = otherSide(side);
  const detail = joinDetails(
    format.date(match.date),
    !isIndividual(sportId) && t(`outcomes.${side}`),
    match.surface && metric(match.surface)?.name,
  );
  // Five sets beside the name would leave it no room.
  const sets = match.sets && scoresFor(match, side).join(", ");
  return (
    <RuledRow>
      <NamedLink
        crestIsOptional
        page={sidePage(sportId)}
        id={match[`${opponent}Id`]}
        title={match[`${opponent}Name`]}
        detail={[detail, sets, note].filter(Boolean).join("\n")}
        crest={match[`${opponent}Name`]}
      />
      <Scores match={{ ...match, sets: undefined }} side={side} />
      <RecentForm results={resultFor(match, side)} />
      {children}
    </RuledRow>
  );
}
