import { staffCompetitionRoutes } from "@brierly/shared/routes/staff-competitions";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";

import type { Dependencies } from "../../dependencies";
import { endpoint, type Endpoint } from "../../http/endpoint";
import { findKnownNames, listCurrentInjuries } from "../../repositories/staff-lookups";
import { listEvents } from "../../services/events/events";
import {
  deductPoints,
  editCompetition,
  listRatedCompetitions,
  readCompetitionSettings,
} from "../../services/staff/competitions";
import { enterEventEdit, enterFixture, readEditableEvent } from "../../services/staff/event-entry";
import { enterInjury, enterMerge } from "../../services/staff/team-entry";

export function staffDataEndpoints(dependencies: Dependencies): Endpoint[] {
  const { db } = dependencies;
  return [
    endpoint(staffDataRoutes.names, async ({ query }) => ({
      names: await findKnownNames(db, query),
    })),
    endpoint(staffDataRoutes.merge, ({ staff, body }) => enterMerge(dependencies, staff, body)),
    endpoint(staffDataRoutes.injuries, async ({ query }) => ({
      injuries: await listCurrentInjuries(db, query.teamId),
    })),
    endpoint(staffDataRoutes.reportInjury, ({ staff, body }) =>
      enterInjury(dependencies, staff, body),
    ),

    endpoint(staffDataRoutes.events, ({ query }) => listEvents(dependencies, null, query)),
    endpoint(staffDataRoutes.event, ({ params }) => readEditableEvent(dependencies, params.id)),
    endpoint(staffDataRoutes.addFixture, ({ staff, body }) =>
      enterFixture(dependencies, staff, body),
    ),
    endpoint(staffDataRoutes.editEvent, ({ staff, params, body }) =>
      enterEventEdit(dependencies, staff, params.id, body),
    ),

    endpoint(staffCompetitionRoutes.list, ({ query }) =>
      listRatedCompetitions(dependencies, query),
    ),
    endpoint(staffCompetitionRoutes.read, ({ params }) =>
      readCompetitionSettings(dependencies, params.id),
    ),
    endpoint(staffCompetitionRoutes.edit, ({ staff, params, body }) =>
      editCompetition(dependencies, staff, params.id, body),
    ),
    endpoint(staffCompetitionRoutes.deduct, ({ staff, params, body }) =>
      deductPoints(dependencies, staff, params.id, body),
    ),
  ];
}
