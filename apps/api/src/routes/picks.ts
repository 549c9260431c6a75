import { pickRoutes } from "@brierly/shared/routes/picks";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { createPickReader } from "../services/picks/picks";
import {
  readPastSelections,
  readSelection,
  readSelectionRecord,
} from "../services/picks/selections";

export function pickEndpoints(dependencies: Dependencies): Endpoint[] {
  const readPicks = createPickReader(dependencies);
  return [
    endpoint(pickRoutes.list, ({ member, query }) => readPicks(member, query)),
    endpoint(pickRoutes.record, async () => ({ record: await readSelectionRecord(dependencies) })),
    endpoint(pickRoutes.past, ({ member, query }) =>
      readPastSelections(dependencies, member, query),
    ),
    endpoint(pickRoutes.selection, async ({ member, params }) => ({
      selection: await readSelection(dependencies, member, params.id),
    })),
  ];
}
