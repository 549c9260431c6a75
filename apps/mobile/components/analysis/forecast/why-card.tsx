import type { Why } from "@brierly/shared/schemas/analysis";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { tones, type ColorName } from "@brierly/ui/theme";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { useIsCramped } from "../../../lib/use-is-cramped";
import { ExplainedCard } from "../explained-card";
import type { Matchup } from "../matchup";
import { baselineOf, factorsOf, summariseWhy, type Factor } from "./why-summary";

const BARS_WIDTH = 84;
/** Keeps a point or two from drawing a bar as long as a large factor's. */
const SMALLEST_SPAN = 10;

/** A factor takes the colour of the side that it helps. */
const looks = {
  home: { tone: "accent", up: "home", down: "away" },
  away: { tone: "away", up: "away", down: "home" },
  draw: { tone: "neutral", up: "textSoft", down: "textMuted" },
} as const;

const band = {
  gap: "sm",
  justifyContent: "space-between",
  paddingHorizontal: "md",
  paddingVertical: "sm",
  borderRadius: "control",
} as const;

interface Scale {
  /** How far the axis stands from the left. */
  axis: number;
  perPoint: number;
}

function scaleOf(factors: readonly Factor[]): Scale {
  const points = factors.map((factor) => factor.points);
  const mostAgainst = -Math.min(0, ...points);
  const perPoint = BARS_WIDTH / Math.max(SMALLEST_SPAN, mostAgainst + Math.max(0, ...points));
  return { axis: mostAgainst * perPoint, perPoint };
}

interface FactorRowProps {
  factor: Factor;
  scale: Scale;
  color: ColorName;
}

function FactorBar({ factor: { points }, scale, color }: FactorRowProps): ReactElement {
  return (
    <Row aria-hidden width={BARS_WIDTH} alignSelf="stretch">
      <Stack
        position="absolute"
        top={0}
        bottom={0}
        left={scale.axis}
        width={1}
        backgroundColor="borderStrong"
      />
      <Stack
        marginLeft={scale.axis + (points < 0 ? points * scale.perPoint : 1)}
        width={Math.abs(points) * scale.perPoint}
        height={12}
        borderRadius={3}
        backgroundColor={color}
      />
    </Row>
  );
}

function FactorRow(props: FactorRowProps): ReactElement {
  const { key, points } = props.factor;
  const isCramped = useIsCramped();
  const { t } = useTranslation("analysis");
  const format = useFormat();
  return (
    <Row gap="sm" paddingHorizontal="md">
      <Stack flex={1} paddingVertical={6}>
        <Text variant="label">{t(`factors.${key}.name`)}</Text>
        <Text variant="caption">{t(`factors.${key}.hint`)}</Text>
      </Stack>
      {!isCramped && <FactorBar {...props} />}
      <Text fontFamily="bold" color={props.color} minWidth={30} textAlign="right" flexShrink={0}>
        {format.signed(points)}
      </Text>
    </Row>
  );
}

interface WhyCardProps {
  why: Why;
  matchup: Matchup;
  /** The figures above are in play, while these explain the forecast before the start. */
  live: boolean;
}

export const WhyCard = memo(function WhyCard({ why, matchup, live }: WhyCardProps): ReactElement {
  const { t } = useTranslation("analysis");
  const factors = factorsOf(why, matchup.sportId);
  const scale = scaleOf(factors);
  const { tone, up, down } = looks[why.label];
  const name = matchup.names[why.label];
  const terms = factors.map(({ key }) => ({
    name: t(`factors.${key}.name`),
    help: t(`factors.${key}.help`),
  }));

  return (
    <ExplainedCard
      title={t(live ? "why.liveTitle" : "why.title", { total: why.total })}
      caption={t("why.unit")}
      help={t("why.help")}
      terms={terms}
    >
      <Stack gap="xs">
        <Row {...band} backgroundColor="raised">
          <Text color="textSoft">{t(`why.baselines.${baselineOf(why, matchup.sportId)}`)}</Text>
          <Text fontFamily="bold" flexShrink={0}>{`${why.baseline}%`}</Text>
        </Row>
        <Stack>
          {factors.map((factor) => (
            <FactorRow
              key={factor.key}
              factor={factor}
              scale={scale}
              color={factor.points < 0 ? down : up}
            />
          ))}
        </Stack>
        <Row
          {...band}
          borderWidth={1}
          borderColor={tones[tone].border}
          backgroundColor={tones[tone].tint}
        >
          <Text variant="label">{why.label === "draw" ? name : t("toWin", { name })}</Text>
          <Text variant="heading" color={up} flexShrink={0}>{`${why.total}%`}</Text>
        </Row>
      </Stack>
      <Text color="textSoft">{summariseWhy(why, matchup, t)}</Text>
    </ExplainedCard>
  );
});
