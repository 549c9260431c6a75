import { pickRoutes } from "@brierly/shared/routes/picks";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { readPicks } from "../services/picks/picks";
import {
  readPastSelections,
  readSelection,
  readSelectionRecord,
} from "../services/picks/selections";

export function pickEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(pickRoutes.list, ({ member, query }) => readPicks(dependencies, member, query)),
    endpoint(pickRoutes.record, async () => ({ record: await readSelectionRecord(dependencies) })),
    endpoint(pickRoutes.past, ({ member, query }) =>
      readPastSelections(dependencies, member, query),
    ),
    endpoint(pickRoutes.selection, async ({ member, params }) => ({
      selection: await readSelection(dependencies, member, params.id),
    })),
  ];
}
