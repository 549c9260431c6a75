import { hasFeature, type Feature, type Tier } from "@brierly/shared/tiers";
import type { IconShape } from "@brierly/ui/icon";
import Bookmark from "lucide-react-native/icons/bookmark";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartLine from "lucide-react-native/icons/chart-line";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserRound from "lucide-react-native/icons/user-round";

export interface Tab {
  route: "index" | "picks" | "tracking" | "accuracy" | "profile";
  icon: IconShape;
  /** The tab is hidden from tiers without this feature. */
  feature?: Feature;
}

const tabs: readonly Tab[] = [
  { route: "index", icon: CalendarDays },
  { route: "picks", icon: Sparkles, feature: "picks" },
  { route: "tracking", icon: Bookmark },
  { route: "accuracy", icon: ChartLine, feature: "accuracy" },
  { route: "profile", icon: UserRound },
];

export function tabsFor(tier: Tier): Tab[] {
  return tabs.filter(({ feature }) => feature === undefined || hasFeature(tier, feature));
}
