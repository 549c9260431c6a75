import { wholePercentages } from "@brierly/shared/rules/percentages";
import { timelineCauses, type TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sports, type SportId } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { Icon } from "@brierly/ui/icon";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import type { TFunction } from "i18next";
import Flag from "lucide-react-native/icons/flag";
import RectangleVertical from "lucide-react-native/icons/rectangle-vertical";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { clockLabel } from "../../events/event-status";
import { PageLink } from "../../sport/page-link";
import { sportIcon } from "../../sport/sport-icons";
import type { Matchup } from "../matchup";
import { RuledRow } from "../ruled-row";
import { ShortList } from "../short-list";

interface Moment {
  point: TimelinePoint;
  cause: NonNullable<TimelinePoint["cause"]>;
  /** The home side's chance, in whole percentages. */
  from: number;
  to: number;
}

export function scoreAt({ scoreHome, scoreAway }: TimelinePoint): string {
  return `${scoreHome}–${scoreAway}`;
}

function homeChance({ probabilities }: TimelinePoint): number {
  return wholePercentages(probabilities).home;
}

/** Newest first. A score is measured from just before it, and a period's end from its start. */
function momentsIn(points: readonly TimelinePoint[]): Moment[] {
  const moments = points.flatMap((point, index) => {
    const { cause } = point;
    if (!cause || !timelineCauses.includes(cause.kind)) return [];
    const earlier = points.slice(0, index);
    const periodStart = earlier.findLast((one) => one.cause?.kind === "period-end") ?? earlier[0];
    const before = cause.kind === "period-end" ? periodStart : earlier.at(-1);
    return { point, cause, from: homeChance(before ?? point), to: homeChance(point) };
  });
  return moments.reverse();
}

function nameOf({ point, cause }: Moment, sportId: SportId, t: TFunction<"analysis">): string {
  if (cause.kind === "score") return t(`timeline.scores.${sportId}`);
  if (cause.kind !== "period-end") return t(`timeline.causes.${cause.kind}`);

  const { kind, count, minutes } = sports[sportId].periods;
  const { period = 1 } = point.clock;
  const isOvertime = minutes !== null && period > count;
  return t(`timeline.periodEnds.${isOvertime ? "overtime" : kind}`, { period });
}

function CauseIcon({ cause, sportId }: Pick<Moment, "cause"> & { sportId: SportId }): ReactElement {
  if (cause.kind === "red-card") {
    return <Icon icon={RectangleVertical} size={16} color="danger" filled />;
  }
  const icons = { score: sportIcon(sportId), "score-removed": Undo2, "period-end": Flag };
  return <Icon icon={icons[cause.kind]} size={16} color={cause.side ?? "textMuted"} />;
}

function MomentRow({ moment, matchup }: { moment: Moment; matchup: Matchup }): ReactElement {
  const { t } = useTranslation("analysis");
  const { t: eventWords } = useTranslation("events");
  const format = useFormat();
  const { point, cause, from, to } = moment;
  const { sportId, names } = matchup;
  const name = nameOf(moment, sportId, t);
  const who = joinDetails(cause.playerName, cause.side && names[cause.side]);
  const helped = to > from ? "home" : "away";
  const room = { flex: 1, minWidth: useLayout().hasLargeText ? "60%" : 0 } as const;
  const words = (
    <>
      <Text variant="label">{cause.kind === "red-card" ? name : `${name}, ${scoreAt(point)}`}</Text>
      {who !== "" && <Text variant="caption">{who}</Text>}
    </>
  );

  return (
    <RuledRow paddingVertical="sm">
      {cause.kind !== "period-end" && (
        <Text color="textSoft" minWidth={24} flexShrink={0}>
          {clockLabel({ sportId, clock: point.clock }, eventWords)}
        </Text>
      )}
      <CauseIcon cause={cause} sportId={sportId} />
      {cause.playerId ? (
        <PageLink page="player" id={cause.playerId} {...room} marginVertical={-4}>
          {words}
        </PageLink>
      ) : (
        <Stack {...room}>{words}</Stack>
      )}
      <Stack alignItems="flex-end" marginLeft="auto">
        <Text fontFamily="bold" color={to === from ? "textSoft" : helped}>
          {format.signed(to - from)}
        </Text>
        <Text variant="caption">{t("timeline.move", { from, to })}</Text>
      </Stack>
    </RuledRow>
  );
}

interface KeyMomentsProps {
  points: readonly TimelinePoint[];
  matchup: Matchup;
}

export function KeyMoments({ points, matchup }: KeyMomentsProps): ReactElement | null {
  const { t } = useTranslation("analysis");
  const moments = momentsIn(points);
  if (moments.length === 0) return null;
  return (
    <Stack gap="sm">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="sm">
        <Heading level={3} variant="caption">
          {t("timeline.moments")}
        </Heading>
        <Text variant="caption">{t("toWin", { name: matchup.names.home })}</Text>
      </Row>
      <ShortList items={moments}>
        {(moment) => <MomentRow moment={moment} matchup={matchup} />}
      </ShortList>
    </Stack>
  );
}
