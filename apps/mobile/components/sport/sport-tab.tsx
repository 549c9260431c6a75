import type { SportId } from "@brierly/shared/sports";
import { hasFeature, type Feature } from "@brierly/shared/tiers";
import { TitleHeader } from "@brierly/ui/header";
import { Screen } from "@brierly/ui/screen";
import { Stack } from "@brierly/ui/stack";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";

import { useSession } from "../../lib/session/session-provider";
import { Gate } from "../shell/gate";
import { SportChips } from "./sport-chips";

interface SportTabProps {
  title: string;
  feature: Feature;
  /** Beside the title. */
  action: ReactNode;
  children: (sport: SportId | undefined) => ReactNode;
}

/** A tier's tab that can be narrowed to one sport. */
export function SportTab({ title, feature, action, children }: SportTabProps): ReactElement {
  const { tier } = useSession();
  const queryClient = useQueryClient();
  const [sport, setSport] = useState<SportId>();

  const header = (
    <Stack paddingBottom="xs">
      <TitleHeader title={title}>{action}</TitleHeader>
      {hasFeature(tier, feature) && <SportChips value={sport} onChange={setSport} />}
    </Stack>
  );
  return (
    <Screen wide header={header} onRefresh={() => queryClient.invalidateQueries()}>
      <Gate feature={feature}>{children(sport)}</Gate>
    </Screen>
  );
}
