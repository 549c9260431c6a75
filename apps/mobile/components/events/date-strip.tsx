import { useLayout } from "@brierly/ui/layout";
import { Row } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { space } from "@brierly/ui/theme";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useFormat } from "../../lib/i18n/locale-provider";

interface DayCellProps {
  day: string;
  selected: boolean;
  onPress: () => void;
}

function DayCell({ day, selected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const isToday = day === format.today;
  const fullDay = format.date(day, "fullDay");
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={isToday ? `${t("days.today")}, ${fullDay}` : fullDay}
      minHeight={52}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal={hasLargeText ? "sm" : 2}
      flexGrow={1}
      borderRadius="control"
      borderWidth={1}
      borderColor={selected ? "accent" : "transparent"}
      backgroundColor={selected ? "accentTint" : "transparent"}
      onPress={onPress}
    >
      <Text
        variant="small"
        fontFamily={selected ? "semibold" : "medium"}
        color={selected ? "accent" : "textMuted"}
      >
        {isToday ? t("days.today") : format.date(day, "shortWeekday")}
      </Text>
      <Text variant="cardTitle" color={selected ? "accent" : "text"}>
        {new Date(day).getUTCDate()}
      </Text>
    </Tappable>
  );
}

interface DateStripProps {
  days: readonly string[];
  value: string;
  onChange: (day: string) => void;
}

export const DateStrip = memo(function DateStrip({
  days,
  value,
  onChange,
}: DateStripProps): ReactElement {
  const { t } = useTranslation("events");
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup" aria-label={t("day")} flexGrow={1}>
        {days.map((day) => (
          <DayCell key={day} day={day} selected={day === value} onPress={() => onChange(day)} />
        ))}
      </Row>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
