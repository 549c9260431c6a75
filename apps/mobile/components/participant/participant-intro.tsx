import type { ParticipantPage } from "@brierly/shared/schemas/participant-page";
import { isSide } from "@brierly/shared/schemas/subject";
import { joinDetails } from "@brierly/shared/text";
import { Crest } from "@brierly/ui/crest";
import { Icon } from "@brierly/ui/icon";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useIsCramped } from "../../lib/use-is-cramped";
import { PageLink } from "../sport/page-link";
import { RecentForm } from "../sport/recent-form";

const LONGEST_LARGE_NAME = 16;

/** Crown League · 1st · 34 points */
function useSummary({ subject, standing }: ParticipantPage): string {
  const { t } = useTranslation(["common", "analysis", "competitions"]);
  const format = useFormat();
  const { sportId, affiliation, position, rank } = subject;
  const placed = standing !== null && standing.played > 0 && standing;
  const tally =
    standing?.rankedBy === "points"
      ? t("competitions:points", { count: standing.points })
      : `${standing?.won}–${standing?.lost}`;

  return joinDetails(
    affiliation ?? t(`sports.${sportId}`),
    format.term("position", position),
    rank !== null && t("analysis:ranked", { rank }),
    placed && joinDetails(format.ordinal(placed.position), tally),
  );
}

function Summary({ page }: { page: ParticipantPage }): ReactElement {
  const summary = (
    <Text variant="caption" color="textSoft">
      {useSummary(page)}
    </Text>
  );
  const parent = page.team ?? page.league;
  if (!parent) return summary;
  return (
    <PageLink
      page={page.team ? "team" : "competition"}
      id={parent.id}
      alignSelf="flex-start"
      maxWidth="100%"
      marginVertical={-14}
      paddingVertical={14}
      zIndex={1}
    >
      <Row gap={2}>
        {summary}
        <Icon icon={ChevronRight} size={14} color="textMuted" />
      </Row>
    </PageLink>
  );
}

export function ParticipantIntro({ page }: { page: ParticipantPage }): ReactElement {
  const { name } = page.subject;
  const { isTablet } = useLayout();
  const isCramped = useIsCramped();
  const hasRoom = isTablet || (!isCramped && name.length <= LONGEST_LARGE_NAME);
  return (
    <Row gap="lg" marginBottom="xs">
      <Crest name={name} size={isCramped ? 56 : 72} />
      <Stack flex={1} gap="xs">
        <Heading level={1} variant={hasRoom ? "title" : "heading"} maxFontSizeMultiplier={1.4}>
          {name}
        </Heading>
        <Summary page={page} />
        {isSide(page.subject) && (
          <Row marginTop="xs">
            <RecentForm results={page.form} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}
