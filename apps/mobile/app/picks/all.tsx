import type { ReactElement } from "react";

import { AllPicksScreen } from "../../components/picks/all-picks-screen";
import { useSportParam } from "../../lib/sport-param";

export default function AllPicksRoute(): ReactElement {
  return <AllPicksScreen sport={useSportParam()} />;
}
