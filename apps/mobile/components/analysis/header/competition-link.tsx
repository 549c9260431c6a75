import type { SportEvent } from "@brierly/shared/schemas/event";
import { isIndividual } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { BackButton } from "../../shell/back-header";
import { PageLink } from "../../sport/page-link";

function useStage({ sportId, round, surface, neutral }: SportEvent): string {
  const { t } = useTranslation("analysis");
  const { term } = useFormat();
  const venue = neutral && !isIndividual(sportId) ? t("neutralVenue") : null;
  return joinDetails(term("round", round), surface && t(`surfaces.${surface}`), venue);
}

/** The bar of an analysis that fills the screen. */
export function CompetitionBar({ event }: { event: SportEvent }): ReactElement {
  const stage = useStage(event);
  return (
    <Row gap="xs" minHeight={56} padding="xs" justifyContent="space-between">
      <BackButton />
      <PageLink page="competition" id={event.competitionId}>
        <Heading level={1} textAlign="center" maxFontSizeMultiplier={1.4}>
          {event.competition}
        </Heading>
        {stage !== "" && (
          <Text variant="caption" textAlign="center">
            {stage}
          </Text>
        )}
      </PageLink>
      <Stack width="touch" />
    </Row>
  );
}

/** Stands in for the bar beside a tablet's list. */
export function CompetitionLine({ event }: { event: SportEvent }): ReactElement {
  const stage = useStage(event);
  return (
    <PageLink
      page="competition"
      id={event.competitionId}
      marginVertical={-14}
      paddingVertical={14}
      zIndex={1}
    >
      <Text variant="caption" textAlign="center">
        {joinDetails(event.competition, stage)}
      </Text>
    </PageLink>
  );
}
