import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { sports } from "@brierly/shared/sports";
import { Badge } from "@brierly/ui/badge";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { useOnline } from "../../../lib/offline/connectivity";
import { eventDay, phaseOf, scoreLabel, statusLabel } from "../../events/event-status";

/** Longer scores, such as 112–108, are set smaller so that they fit between the crests. */
const LONGEST_LARGE_SCORE = 3;

function BigFigure({ children }: { children: string }): ReactElement {
  const variant = children.length > LONGEST_LARGE_SCORE ? "title" : "display";
  return (
    <Text variant={variant} maxFontSizeMultiplier={1.2} numberOfLines={1}>
      {children}
    </Text>
  );
}

interface ScoreboardProps {
  event: SportEvent;
  periodScores: Analysis["periodScores"];
}

function PeriodScores({ event, periodScores }: ScoreboardProps): ReactElement | null {
  // Halves say little, and nine innings do not fit between the crests.
  const { kind } = sports[event.sportId].periods;
  if (!periodScores || kind === "half" || kind === "inning") return null;
  return (
    <Row flexWrap="wrap" justifyContent="center" columnGap="sm" maxWidth={96}>
      {periodScores.map(([home, away], period) => (
        <Text key={period} variant="caption" color="textSoft">{`${home}–${away}`}</Text>
      ))}
    </Row>
  );
}

/** The start time, or the score with the clock, or what became of the event. */
export function Scoreboard(props: ScoreboardProps): ReactElement {
  const { event } = props;
  const { t } = useTranslation("events");
  const format = useFormat();
  const online = useOnline();
  const phase = phaseOf(event);
  const status = statusLabel(event, t, format);
  const score = scoreLabel(event);

  if (event.status === "live") {
    const isCurrent = phase === "live" && online;
    return (
      <Stack alignItems="center" gap="xs">
        <Stack aria-live="polite">{score !== null && <BigFigure>{score}</BigFigure>}</Stack>
        <Badge
          label={status}
          icon={Radio}
          tone={isCurrent ? "danger" : "neutral"}
          solid={isCurrent}
        />
        <PeriodScores {...props} />
      </Stack>
    );
  }
  return (
    <Stack alignItems="center" gap="xs">
      {phase === "finished" && score !== null && <BigFigure>{score}</BigFigure>}
      {phase === "finished" && <PeriodScores {...props} />}
      {phase === "upcoming" ? (
        <BigFigure>{status}</BigFigure>
      ) : (
        <Text
          variant={phase === "finished" ? "captionStrong" : "label"}
          textAlign="center"
          maxWidth={112}
        >
          {status}
        </Text>
      )}
      <Text variant="caption" color="textSoft">
        {format.relativeDay(eventDay(event, format))}
      </Text>
    </Stack>
  );
}
