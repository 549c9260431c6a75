import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { Figure } from "./figure";
import { useLayout } from "./layout";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { colors, type ColorName } from "./theme";

export interface OutcomeShare {
  outcome: "home" | "draw" | "away";
  label: string;
  /** A whole percentage. */
  percent: number;
}

interface SharesProps {
  shares: readonly OutcomeShare[];
}

/** The draw takes only the room it needs, which leaves the rest to the sides' names. */
const figureLooks = {
  home: { color: "home", textAlign: "left", flex: 1 },
  draw: { color: "textSoft", textAlign: "center" },
  away: { color: "away", textAlign: "right", flex: 1 },
} as const;

/** The figures are already large, and three must fit across a small phone. */
const FIGURE_MAX_SCALE = 1.2;

function Pill({ color, height }: { color: ColorName; height: number }): ReactElement {
  return (
    <Svg width="100%" height={height}>
      <Rect width="100%" height={height} rx={height / 2} fill={colors[color]} />
    </Svg>
  );
}

function ProbabilityBar({ shares }: SharesProps): ReactElement {
  return (
    <Row aria-hidden gap="xs">
      {shares.map(({ outcome, percent }) => (
        <Stack key={outcome} flexGrow={percent} flexBasis={0} minWidth={4}>
          <Pill color={outcome} height={12} />
        </Stack>
      ))}
    </Row>
  );
}

function ShareFigure({ outcome, percent }: OutcomeShare): ReactElement {
  const { color, ...column } = figureLooks[outcome];
  return (
    <Text variant="display" color={color} {...column} maxFontSizeMultiplier={FIGURE_MAX_SCALE}>
      {percent}
      <Text variant="heading" color={color} maxFontSizeMultiplier={FIGURE_MAX_SCALE}>
        %
      </Text>
    </Text>
  );
}

function FigureColumns({ shares }: SharesProps): ReactElement {
  const { isNarrow } = useLayout();
  const nameSize = isNarrow ? { fontSize: 11, letterSpacing: -0.5 } : {};
  return (
    <Stack marginBottom="md">
      <Row>
        {shares.map((share) => (
          <ShareFigure key={share.outcome} {...share} />
        ))}
      </Row>
      <Row alignItems="flex-start" gap={isNarrow ? "xs" : "md"}>
        {shares.map(({ outcome, label }) => (
          <Text
            key={outcome}
            variant="caption"
            {...figureLooks[outcome]}
            {...nameSize}
            color="textSoft"
          >
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

function FigureLines({ shares }: SharesProps): ReactElement {
  return (
    <Stack gap="sm" marginBottom="md">
      {shares.map(({ outcome, label, percent }) => (
        <Row key={outcome} gap="sm" justifyContent="space-between">
          <Text variant="caption" color="textSoft">
            {label}
          </Text>
          <Text
            variant="heading"
            color={figureLooks[outcome].color}
            flexShrink={0}
          >{`${percent}%`}</Text>
        </Row>
      ))}
    </Stack>
  );
}

/** The large figures with their bar, read out as one sentence. */
export function ProbabilityFigures({ shares }: SharesProps): ReactElement {
  const Figures = useLayout().hasLargeText ? FigureLines : FigureColumns;
  const reading = shares.map(({ label, percent }) => `${label} ${percent}%`).join(", ");
  return (
    <Figure label={reading}>
      <Figures shares={shares} />
      <ProbabilityBar shares={shares} />
    </Figure>
  );
}

/** A share from 0 to 1 on a track. Write its figure beside it. */
export function Meter({
  share,
  color = "accent",
}: {
  share: number;
  color?: ColorName;
}): ReactElement {
  return (
    <Stack aria-hidden height={8} borderRadius="pill" backgroundColor="border">
      <Stack width={`${Math.round(share * 100)}%`}>
        <Pill color={color} height={8} />
      </Stack>
    </Stack>
  );
}
