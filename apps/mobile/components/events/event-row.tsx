import type { SportEvent } from "@brierly/shared/schemas/event";
import { Crest } from "@brierly/ui/crest";
import { useLayout } from "@brierly/ui/layout";
import { Spinner } from "@brierly/ui/spinner";
import { Tappable } from "@brierly/ui/tappable";
import { colors, fontFamilies, space } from "@brierly/ui/theme";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View, type TextStyle } from "react-native";

import { useFormat } from "../../lib/i18n/locale-provider";
import { AccessMark, useEventAccess } from "./event-access";
import { eventDay, scoreLabel, statusLabel } from "./event-status";
import { EventTime } from "./event-time";

interface SideLineProps {
  withCrest: boolean;
  name: string;
  score: number | null;
  otherScore: number | null;
}

function SideLine({ withCrest, name, score, otherScore }: SideLineProps): ReactElement {
  const isBehind = score !== null && otherScore !== null && score < otherScore;
  return (
    <View style={styles.side}>
      {withCrest && <Crest name={name} />}
      <Text style={styles.name}>{name}</Text>
      {score !== null && <Text style={[styles.score, isBehind && styles.behind]}>{score}</Text>}
    </View>
  );
}

interface EventRowProps {
  event: SportEvent;
  onPress: (event: SportEvent) => void;
  /** Its analysis is the one on show beside the list. */
  selected?: boolean;
  /** It is being unlocked. */
  busy?: boolean;
  /** For lists that span several days. */
  showDay?: boolean;
}

export const EventRow = memo(function EventRow({
  event,
  onPress,
  selected,
  busy,
  showDay,
}: EventRowProps): ReactElement {
  const { t } = useTranslation("events");
  const format = useFormat();
  const { hasLargeText, isNarrow } = useLayout();
  // A tight row drops its crests, so that long names keep their words whole.
  const isTight = isNarrow || hasLargeText;
  const access = useEventAccess(event);

  const score = scoreLabel(event);
  const reading = [
    t("versus", { home: event.homeName, away: event.awayName }),
    showDay && format.relativeDay(eventDay(event, format)),
    statusLabel(event, t, format),
    score,
    access !== "included" && t(`access.${access}`),
  ];

  return (
    <Tappable
      aria-label={reading.filter(Boolean).join(", ")}
      aria-current={selected}
      aria-busy={busy}
      flexDirection="row"
      flexWrap={hasLargeText ? "wrap" : "nowrap"}
      alignItems="center"
      minHeight="eventRow"
      paddingVertical="sm"
      paddingLeft={hasLargeText ? "md" : 0}
      paddingRight="md"
      borderLeftWidth={3}
      borderColor={selected ? "accent" : "transparent"}
      backgroundColor={selected ? "accentTint" : "transparent"}
      onPress={() => onPress(event)}
    >
      <View style={hasLargeText ? styles.timeLine : styles.timeColumn}>
        <EventTime event={event} showDay={showDay} />
      </View>
      <View style={[styles.sides, isTight && styles.tightSides]}>
        <SideLine
          withCrest={!isTight}
          name={event.homeName}
          score={score ? event.scoreHome : null}
          otherScore={event.scoreAway}
        />
        <SideLine
          withCrest={!isTight}
          name={event.awayName}
          score={score ? event.scoreAway : null}
          otherScore={event.scoreHome}
        />
      </View>
      {busy ? (
        <Spinner />
      ) : (
        <AccessMark access={access} compact={isTight || event.scoreHome !== null} />
      )}
    </Tappable>
  );
});

const lettering: TextStyle = {
  color: colors.text,
  fontFamily: fontFamilies.semibold,
  fontVariant: ["tabular-nums"],
};

// A fast scroll redraws a row on every frame, and plain views cost less than styled ones.
const styles = StyleSheet.create({
  timeColumn: { width: 68, alignItems: "center" },
  timeLine: { width: "100%", flexDirection: "row", alignItems: "center", gap: space.sm },
  sides: { flex: 1, gap: space.xs, marginLeft: 2, marginRight: space.md },
  tightSides: { gap: 6 },
  side: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { ...lettering, flex: 1, minWidth: 0, paddingVertical: 3, fontSize: 14, lineHeight: 17 },
  score: { ...lettering, flexShrink: 0, fontSize: 16, lineHeight: 20 },
  behind: { color: colors.textMuted },
});
