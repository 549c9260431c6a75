import { staffRoutes } from "@brierly/shared/routes/staff";
import { staffHealthRoutes } from "@brierly/shared/routes/staff-health";

import type { Dependencies } from "../../dependencies";
import { endpoint, type Endpoint } from "../../http/endpoint";
import { readAuditLog } from "../../services/staff/audit";
import { readServiceHealth, retryJob } from "../../services/staff/health";

export function oversightEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(staffHealthRoutes.read, () => readServiceHealth(dependencies)),
    endpoint(staffHealthRoutes.retryJob, ({ staff, params }) =>
      retryJob(dependencies, staff, params.id),
    ),
    endpoint(staffRoutes.audit, ({ query }) => readAuditLog(dependencies, query)),
  ];
}
