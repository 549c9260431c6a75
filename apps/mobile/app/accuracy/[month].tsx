import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MonthScreen } from "../../components/accuracy/month-screen";
import { useSportParam } from "../../lib/sport-param";

export default function MonthRoute(): ReactElement {
  const { month } = useLocalSearchParams<{ month: string }>();
  return <MonthScreen month={month} sport={useSportParam()} />;
}
