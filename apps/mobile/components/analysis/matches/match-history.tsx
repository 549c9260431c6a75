import { sides, type Side } from "@brierly/shared/outcomes";
import type { HistoryBlock } from "@brierly/shared/schemas/blocks";
import { SegmentedControl } from "@brierly/ui/segmented-control";
import { Text } from "@brierly/ui/text";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Matchup } from "../matchup";
import { ShortList } from "../short-list";
import { ResultRow } from "./match-rows";

interface MatchHistoryProps {
  block: HistoryBlock;
  matchup: Matchup;
}

export function MatchHistory({ block, matchup }: MatchHistoryProps): ReactElement {
  const { t } = useTranslation("analysis");
  const [side, setSide] = useState<Side>("home");
  return (
    <>
      <SegmentedControl
        label={t("history.whose")}
        segments={sides.map((value) => ({ value, label: matchup.names[value] }))}
        value={side}
        onChange={setSide}
      />
      {block[side].length === 0 ? (
        <Text color="textMuted">{t("history.none")}</Text>
      ) : (
        <ShortList items={block[side]}>
          {(match) => (
            <ResultRow match={match} sportId={matchup.sportId} participantId={matchup.ids[side]} />
          )}
        </ShortList>
      )}
    </>
  );
}
