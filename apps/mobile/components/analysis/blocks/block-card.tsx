import type { BlockKey } from "@brierly/shared/block-catalogue";
import type { LockedBlock } from "@brierly/shared/schemas/analysis";
import type { Block } from "@brierly/shared/schemas/blocks";
import { Card } from "@brierly/ui/card";
import { LockedPlaceholder } from "@brierly/ui/locked-placeholder";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { openPaywall } from "../../../lib/navigation";
import { ExplainedCard } from "../explained-card";
import { MatchHistory } from "../matches/match-history";
import type { Matchup } from "../matchup";
import { Timeline } from "../timeline/timeline";
import { useWording } from "../wording";
import { Duel } from "./duel";
import { Players } from "./players";
import { metricsIn } from "./readable-blocks";
import { ScoreGrid } from "./score-grid";
import { ShareGrid } from "./share-grid";

interface BlockProps {
  block: Block;
  matchup: Matchup;
}

function BlockBody({ block, matchup }: BlockProps): ReactElement {
  switch (block.kind) {
    case "duel":
      return <Duel block={block} matchup={matchup} />;
    case "grid": {
      const Grid = block.layout === "scores" ? ScoreGrid : ShareGrid;
      return <Grid block={block} matchup={matchup} />;
    }
    case "players":
      return <Players block={block} matchup={matchup} />;
    case "history":
      return <MatchHistory block={block} matchup={matchup} />;
    case "timeline":
      return <Timeline block={block} matchup={matchup} />;
  }
}

interface BlockCardProps extends BlockProps {
  blockKey: BlockKey;
  /** When the feed last spoke, for a block that follows a live match. */
  reportedAt?: string | null;
}

export const BlockCard = memo(function BlockCard({
  blockKey,
  block,
  matchup,
  reportedAt,
}: BlockCardProps): ReactElement {
  const { t } = useTranslation(["metrics", "analysis"]);
  const format = useFormat();
  const { metric, phrase } = useWording();
  return (
    <ExplainedCard
      title={t(`blocks.${blockKey}.title`)}
      help={t(`blocks.${blockKey}.help`)}
      terms={metricsIn(block).flatMap(({ key }) => metric(key) ?? [])}
      caption={
        reportedAt
          ? t("analysis:updated", { time: format.time(reportedAt) })
          : phrase(block.caption)
      }
      footnote={phrase(block.footnote)}
    >
      <BlockBody block={block} matchup={matchup} />
    </ExplainedCard>
  );
});

export const LockedCard = memo(function LockedCard({
  locked,
}: {
  locked: LockedBlock;
}): ReactElement {
  const { t } = useTranslation(["common", "metrics"]);
  const title = t(`metrics:blocks.${locked.key}.title`);
  return (
    <Card role="group" aria-label={title} title={title}>
      <LockedPlaceholder
        label={t("actions.upgradeTo", { tier: t(`tiers.${locked.tier}`) })}
        onPress={() => openPaywall(locked.tier)}
      />
    </Card>
  );
});
