import { Icon } from "@brierly/ui/icon";
import { Row } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { space } from "@brierly/ui/theme";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useFormat } from "../../lib/i18n/locale-provider";

const cell = {
  minHeight: 52,
  alignItems: "center",
  justifyContent: "center",
  paddingHorizontal: "xs",
} as const;

function ResultsLink(): ReactElement {
  const { t } = useTranslation("events");
  return (
    <Tappable
      role="link"
      aria-label={t("results.title")}
      {...cell}
      paddingLeft={0}
      marginRight="xs"
      onPress={() => router.push("/results")}
    >
      <Text variant="small" fontFamily="medium" color="textMuted" marginBottom={2}>
        {t("results.title")}
      </Text>
      <Icon icon={History} size={18} color="text" />
    </Tappable>
  );
}

interface DayCellProps {
  day: string;
  selected: boolean;
  onPress: () => void;
}

function DayCell({ day, selected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = day === format.today;
  const fullDay = format.date(day, "fullDay");
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={isToday ? `${t("days.today")}, ${fullDay}` : fullDay}
      {...cell}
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
  withResultsLink?: boolean;
}

export const DateStrip = memo(function DateStrip({
  days,
  value,
  onChange,
  withResultsLink,
}: DateStripProps): ReactElement {
  const { t } = useTranslation("events");
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {withResultsLink && <ResultsLink />}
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
