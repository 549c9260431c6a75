import { Icon } from "@brierly/ui/icon";
import { useLayout } from "@brierly/ui/layout";
import { Logo } from "@brierly/ui/logo";
import { Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { size, space } from "@brierly/ui/theme";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../lib/session/session-provider";
import { tabsFor, type Tab } from "./tabs";

interface TabButtonProps {
  tab: Tab;
  selected: boolean;
  inRail: boolean;
  onPress: () => void;
}

function TabButton({ tab, selected, inRail, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const label = t(`tabs.${tab.route}`);
  const ink = selected ? "accent" : "textMuted";
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={label}
      flexGrow={inRail ? 0 : 1}
      flexShrink={1}
      alignItems="center"
      gap={2}
      paddingVertical="sm"
      onPress={onPress}
    >
      <Stack
        width={isNarrow ? 44 : 56}
        alignItems="center"
        paddingVertical="xs"
        borderRadius="pill"
        backgroundColor={selected ? "accentBorder" : "transparent"}
      >
        <Icon icon={tab.icon} color={ink} />
      </Stack>
      <Text variant="small" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Tappable>
  );
}

/** A bar under a phone's screens, and a rail beside a tablet's. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { tier } = useSession();
  const { isTablet } = useLayout();
  const current = state.routes[state.index]?.name;

  function select({ route }: Tab): void {
    const target = state.routes.find(({ name }) => name === route)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (route !== current) navigation.navigate(route);
  }

  const buttons = tabsFor(tier).map((tab) => (
    <TabButton
      key={tab.route}
      tab={tab}
      selected={tab.route === current}
      inRail={isTablet}
      onPress={() => select(tab)}
    />
  ));

  if (isTablet) {
    return (
      <Stack
        role="navigation"
        width={size.rail + insets.left}
        alignItems="center"
        gap="xl"
        paddingTop={insets.top + space.lg}
        paddingLeft={insets.left}
        borderRightWidth={1}
        borderColor="border"
        backgroundColor="card"
      >
        <Logo size={30} />
        <Stack role="tablist" alignSelf="stretch" gap={2}>
          {buttons}
        </Stack>
      </Stack>
    );
  }
  return (
    <Stack
      role="navigation"
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
      paddingRight={insets.right}
      borderTopWidth={1}
      borderColor="border"
      backgroundColor="card"
    >
      <Row role="tablist">{buttons}</Row>
    </Stack>
  );
}
