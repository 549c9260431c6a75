import { initialsOf } from "@brierly/shared/design/crests";
import type { GridBlock } from "@brierly/shared/schemas/blocks";
import { Figure } from "@brierly/ui/figure";
import { Row, Stack } from "@brierly/ui/stack";
import { Text, type TextProps } from "@brierly/ui/text";
import { space } from "@brierly/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import type { Matchup } from "../matchup";

const CELL_HEIGHT = 36;
const AXIS_WIDTH = 20;
const SCORES_READ_OUT = 5;
/** The upright axis has one short line. A longer name goes by the initials on its crest. */
const LONGEST_UPRIGHT_NAME = 14;
const BRIGHT_FROM = 0.7;

/** The grid's size is fixed, so its text grows only a little; the reading has the figures too. */
function GridText(props: TextProps): ReactElement {
  return (
    <Text
      variant="captionStrong"
      textAlign="center"

      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}

function Cell({ chance, highest }: { chance: number; highest: number }): ReactElement {
  const format = useFormat();
  const heat = chance / highest;
  // Middling greens give neither light nor dark figures enough contrast, so the scale skips them.
  const isBright = heat >= BRIGHT_FROM;
  return (
    <Stack
      flex={1}
      height={CELL_HEIGHT}
      justifyContent="center"
      overflow="hidden"
      borderRadius={8}
      backgroundColor="raised"
    >
      <Stack
        position="absolute"
        inset={0}
        borderRadius={8}
        borderWidth={chance === highest ? 2 : 0}
        borderColor="text"
        backgroundColor="accent"
        opacity={isBright ? heat : heat * 0.55}
      />
      <GridText position="relative" color={isBright ? "background" : "text"}>
        {chance < 0.001 ? `<${format.number(0.1, 1)}` : format.number(chance * 100, 1)}
      </GridText>
    </Stack>
  );
}

function likeliestScores({ rows, columns, cells }: GridBlock): { score: string; chance: number }[] {
  return cells
    .flatMap((chances, row) =>
      chances.map((chance, column) => ({ score: `${columns[column]}–${rows[row]}`, chance })),
    )
    .sort((first, second) => second.chance - first.chance)
    .slice(0, SCORES_READ_OUT);
}

export function ScoreGrid({
  block,
  matchup,
}: {
  block: GridBlock;
  matchup: Matchup;
}): ReactElement {
  const { t } = useTranslation("analysis");
  const format = useFormat();
  const likeliest = likeliestScores(block);
  const highest = likeliest[0]?.chance ?? 1;
  const scores = likeliest.map(({ score, chance }) => `${score}, ${format.percent(chance, 1)}`);
  const { away } = matchup.names;
  const uprightName = away.length > LONGEST_UPRIGHT_NAME ? initialsOf(away) : away;
  const height = block.rows.length * (CELL_HEIGHT + space.xs);

  return (
    <Figure label={t("scores.reading", { name: matchup.names.home, scores: scores.join("; ") })}>
      <GridText color="home" marginLeft={2 * AXIS_WIDTH} marginBottom="xs">
        {t("scores.axis", { name: matchup.names.home })}
      </GridText>
      <Row alignItems="flex-end">
        <Stack width={AXIS_WIDTH} height={height} alignItems="center" justifyContent="center">
          <Stack width={height} rotate="-90deg">
            <GridText color="away">{t("scores.axis", { name: uprightName })}</GridText>
          </Stack>
        </Stack>
        <Stack flex={1} gap="xs">
          <Row gap="xs" paddingLeft={AXIS_WIDTH + space.xs}>
            {block.columns.map((goals) => (
              <GridText key={goals} flex={1} color="textSoft">
                {goals}
              </GridText>
            ))}
          </Row>
          {block.rows.map((goals, row) => (
            <Row key={goals} gap="xs">
              <GridText width={AXIS_WIDTH} color="textSoft">
                {goals}
              </GridText>
              {block.cells[row]?.map((chance, column) => (
                <Cell key={column} chance={chance} highest={highest} />
              ))}
            </Row>
          ))}
        </Stack>
      </Row>
    </Figure>
  );
}
