import { useLayout } from "@brierly/ui/layout";
import { CoveredEdgeContext } from "@brierly/ui/screen";
import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useBrowsing } from "../../lib/session/browsing";
import { useSession } from "../../lib/session/session-provider";
import { TabBar } from "./tab-bar";

export function TabsLayout(): ReactElement {
  const { signedIn } = useSession();
  const { browsing } = useBrowsing();
  const edge = useLayout().isTablet ? "left" : "bottom";

  if (!signedIn && !browsing) return <Redirect href="/welcome" />;
  return (
    <CoveredEdgeContext value={edge}>
      <Tabs
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false, tabBarPosition: edge }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </CoveredEdgeContext>
  );
}
