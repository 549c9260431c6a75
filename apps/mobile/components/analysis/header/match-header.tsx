import type { Side } from "@brierly/shared/outcomes";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { Card } from "@brierly/ui/card";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";

import { useIsCramped } from "../../../lib/use-is-cramped";
import { CompetitionLine } from "./competition-link";
import { Scoreboard } from "./scoreboard";
import { SideSummary } from "./side-summary";

interface MatchHeaderProps {
  event: SportEvent;
  /** Absent in a preview. */
  analysis: Analysis | undefined;
  wide: boolean;
  withCompetition: boolean;
}

export function MatchHeader(props: MatchHeaderProps): ReactElement {
  const { event, analysis, wide, withCompetition } = props;
  const { hasLargeText } = useLayout();
  const cramped = useIsCramped();
  const competition = withCompetition && <CompetitionLine event={event} />;
  const scoreboard = <Scoreboard event={event} periodScores={analysis?.periodScores} />;

  function summaryOf(side: Side): ReactElement {
    const form = analysis?.form.find(({ teamSide }) => teamSide === side);
    return <SideSummary event={event} side={side} form={form} wide={wide} />;
  }

  if (wide) {
    return (
      <Card flexDirection="row" alignItems="center">
        {summaryOf("home")}
        <Stack maxWidth="28%" gap="xs">
          {competition}
          {scoreboard}
        </Stack>
        {summaryOf("away")}
      </Card>
    );
  }
  return (
    <Stack gap="lg" paddingTop="xs" paddingBottom="sm">
      {competition}
      {cramped && scoreboard}
      <Row
        flexDirection={hasLargeText ? "column" : "row"}
        alignItems="stretch"
        gap={cramped ? "sm" : 0}
      >
        {summaryOf("home")}
        {!cramped && (
          <Stack maxWidth="42%" paddingTop="sm">
            {scoreboard}
          </Stack>
        )}
        {summaryOf("away")}
      </Row>
    </Stack>
  );
}
