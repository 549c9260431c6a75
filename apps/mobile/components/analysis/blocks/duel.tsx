import { sides } from "@brierly/shared/outcomes";
import type { DuelBlock } from "@brierly/shared/schemas/blocks";
import { Crest } from "@brierly/ui/crest";
import { Divider, Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { Fragment, type ReactElement } from "react";

import { useIsCramped } from "../../../lib/use-is-cramped";
import { PageLink, sidePage } from "../../sport/page-link";
import type { Matchup } from "../matchup";
import { isKnownMetric } from "../wording";
import { DuelLine } from "./duel-rows";
import { TrendBars, TrendLines } from "./trend";

/** So few rows under a headline are its small print, and go without bars. */
const MOST_PLAIN_ROWS = 2;

function SideNames({ matchup }: { matchup: Matchup }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row gap="md" marginTop={-2} marginBottom={-10}>
      {sides.map((side) => (
        <PageLink key={side} page={sidePage(matchup.sportId)} id={matchup.ids[side]} flex={1}>
          <Row gap="sm" paddingVertical={6} flexDirection={side === "home" ? "row" : "row-reverse"}>
            {!isCramped && <Crest name={matchup.names[side]} />}
            <Text variant="captionStrong" textAlign={side === "home" ? "left" : "right"}>
              {matchup.names[side]}
            </Text>
          </Row>
        </PageLink>
      ))}
    </Row>
  );
}

export function Duel({ block, matchup }: { block: DuelBlock; matchup: Matchup }): ReactElement {
  const { headline, trend } = block;
  const rows = block.rows.filter(isKnownMetric);
  const hasHeadline = headline !== undefined && isKnownMetric(headline);
  const look = hasHeadline && rows.length <= MOST_PLAIN_ROWS ? "plain" : "bars";
  return (
    <Stack gap={look === "bars" ? "md" : "sm"}>
      {look === "bars" && <SideNames matchup={matchup} />}
      {hasHeadline && <DuelLine row={headline} look="headline" matchup={matchup} />}
      {trend?.shape === "bars" && <TrendBars trend={trend} matchup={matchup} />}
      {trend?.shape === "line" && <TrendLines trend={trend} matchup={matchup} />}
      {rows.map((row) => (
        <Fragment key={row.key}>
          {look === "plain" && <Divider />}
          <DuelLine row={row} look={look} matchup={matchup} />
        </Fragment>
      ))}
    </Stack>
  );
}
