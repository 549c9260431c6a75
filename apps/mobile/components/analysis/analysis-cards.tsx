import type { BlockKey } from "@brierly/shared/block-catalogue";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import { isIndividual } from "@brierly/shared/sports";
import { Footnote } from "@brierly/ui/banner";
import { Deferred } from "@brierly/ui/deferred";
import { Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnalysisActions } from "../tracking/analysis-actions";
import { BlockCard, LockedCard } from "./blocks/block-card";
import { lockedCards, readableBlocks, rowsIn, type KeyedBlock } from "./blocks/readable-blocks";
import { Columns, type Tile } from "./columns";
import { ForecastCard } from "./forecast/forecast-card";
import { WhyCard } from "./forecast/why-card";
import { UnlockEndsNotice } from "./header/event-notice";
import { InjuriesCard } from "./injuries-card";
import { HeadToHeadCard } from "./matches/head-to-head-card";
import { useMatchup, type Matchup } from "./matchup";
import { FIRST_ROWS } from "./short-list";
import { useGradualCount } from "./use-gradual-count";

/** These tell of the match itself, so they come before the reasons for the forecast. */
const inPlayKeys: readonly BlockKey[] = ["timeline", "liveStats", "liveXg"];

function forecastTile(analysis: Analysis, matchup: Matchup): Tile {
  const card = (
    <Stack key="forecast" gap="md">
      <ForecastCard analysis={analysis} matchup={matchup} />
      <Deferred>
        <AnalysisActions analysis={analysis} />
      </Deferred>
    </Stack>
  );
  return { card, rows: 6 };
}

function whyTile({ why, event }: Analysis, matchup: Matchup): Tile {
  const card = <WhyCard key="why" why={why} matchup={matchup} live={event.status === "live"} />;
  return { card, rows: why.factors.length + 4 };
}

function blockTile({ key, block }: KeyedBlock, matchup: Matchup, reportedAt?: string | null): Tile {
  const card = (
    <BlockCard key={key} blockKey={key} block={block} matchup={matchup} reportedAt={reportedAt} />
  );
  return { card, rows: rowsIn(block) };
}

function injuryTiles({ injuries }: Analysis, matchup: Matchup): Tile[] {
  if (injuries.length === 0 && isIndividual(matchup.sportId)) return [];
  const card = <InjuriesCard key="injuries" injuries={injuries} matchup={matchup} />;
  return [{ card, rows: Math.min(injuries.length, FIRST_ROWS) }];
}

function headToHeadTile({ h2h, lockedBlocks }: Analysis, matchup: Matchup): Tile {
  const tier = lockedBlocks.find(({ key }) => key === "fullHeadToHead")?.tier;
  const card = <HeadToHeadCard key="h2h" meetings={h2h} matchup={matchup} lockedUntil={tier} />;
  return { card, rows: Math.min(h2h.length, FIRST_ROWS) + 1 };
}

function readableTiles(analysis: Analysis, matchup: Matchup): Tile[] {
  const { status, reportedAt } = analysis.event;
  const blocks = readableBlocks(analysis);
  const inPlay = blocks.filter(({ key }) => inPlayKeys.includes(key));
  const beforeStart = blocks.filter(({ key }) => !inPlayKeys.includes(key));
  return [
    forecastTile(analysis, matchup),
    ...inPlay.map((block) => blockTile(block, matchup, status === "live" ? reportedAt : null)),
    whyTile(analysis, matchup),
    ...beforeStart.map((block) => blockTile(block, matchup)),
    ...injuryTiles(analysis, matchup),
    headToHeadTile(analysis, matchup),
  ];
}

function lockedTiles(analysis: Analysis): Tile[] {
  return lockedCards(analysis).map((locked) => ({
    card: <LockedCard key={locked.key} locked={locked} />,
    rows: 2,
  }));
}

export function AnalysisCards({
  analysis,
  wide,
}: {
  analysis: Analysis;
  wide: boolean;
}): ReactElement {
  const { t } = useTranslation("analysis");
  const matchup = useMatchup(analysis.event);
  const tiles = readableTiles(analysis, matchup);
  const drawn = useGradualCount(tiles.length);
  const isComplete = drawn === Infinity;
  return (
    <>
      {analysis.unlockEndsAt !== null && <UnlockEndsNotice endsAt={analysis.unlockEndsAt} />}
      <Columns tiles={tiles.slice(0, drawn)} wide={wide} />
      {isComplete && <Columns tiles={lockedTiles(analysis)} wide={wide} />}
      {isComplete && <Footnote>{t("estimates")}</Footnote>}
    </>
  );
}
