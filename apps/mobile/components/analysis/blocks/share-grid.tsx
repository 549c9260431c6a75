import type { Outcome } from "@brierly/shared/outcomes";
import type { GridBlock } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";
import { ChartLegend, type LegendItem } from "@brierly/ui/chart-marks";
import { Figure } from "@brierly/ui/figure";
import { useLayout } from "@brierly/ui/layout";
import type { OutcomeShare } from "@brierly/ui/probability";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";

import { describeShares, sharesOf, type Matchup } from "../matchup";
import { useWording } from "../wording";

interface ModelRowProps {
  name: string;
  shares: readonly OutcomeShare[];
  /** The model whose figures lead the analysis. */
  isShown: boolean;
}

function ModelRow({ name, shares, isShown }: ModelRowProps): ReactElement {
  const { hasLargeText } = useLayout();

  return (
    <Figure label={`${name}: ${describeShares(shares)}`}>
      <Row flexWrap="wrap" gap={2}>
        <Text
          variant={isShown ? "captionStrong" : "caption"}
          color={isShown ? "text" : "textSoft"}
          width={hasLargeText ? "100%" : "37%"}
        >
          {name}
        </Text>
        {shares.map(({ outcome, percent }) => (
          <Stack
            key={outcome}
            flexGrow={percent}
            flexBasis={0}
            minWidth={20}
            paddingVertical="xs"
            borderRadius={4}
            backgroundColor={outcome}
          >
            <Text
              variant="small"
              fontFamily="bold"
              color="background"
              textAlign="center"
              maxFontSizeMultiplier={1.2}
            >
              {percent}
            </Text>
          </Stack>
        ))}
      </Row>
    </Figure>
  );
}

export function ShareGrid({
  block,
  matchup,
}: {
  block: GridBlock;
  matchup: Matchup;
}): ReactElement {
  const { model } = useWording();
  const legend = sports[matchup.sportId].outcomes.map((outcome): LegendItem => ({
    label: matchup.names[outcome],
    color: outcome,
    mark: "dot",
  }));

  function sharesIn(row: number): OutcomeShare[] {
    const chance = (outcome: Outcome): number =>
      block.cells[row]?.[block.columns.indexOf(outcome)] ?? 0;
    return sharesOf(matchup, { home: chance("home"), draw: chance("draw"), away: chance("away") });
  }

  return (
    <Stack gap="sm">
      {block.rows.map((key, row) => {
        const name = model(key);
        return (
          name && <ModelRow key={key} name={name} shares={sharesIn(row)} isShown={row === 0} />
        );
      })}
      <ChartLegend items={legend} />
    </Stack>
  );
}
