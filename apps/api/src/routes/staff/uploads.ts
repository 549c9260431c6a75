import { csvTemplate } from "@brierly/importers/templates";
import { uploadRoutes } from "@brierly/shared/routes/staff-uploads";
import { requireAllowedSize } from "@brierly/shared/rules/uploads";

import type { Dependencies } from "../../dependencies";
import { endpoint, type Endpoint } from "../../http/endpoint";
import { listUploads } from "../../repositories/uploads";
import { checkAgain, discardUpload, startImport } from "../../services/uploads/manage";
import { receiveUpload } from "../../services/uploads/receive";

export function uploadEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(uploadRoutes.send, ({ staff, query, context: { req: request } }) => {
      requireAllowedSize(Number(request.header("Content-Length")));
      return receiveUpload(dependencies, staff, query.name, request.raw.body ?? []);
    }),
    endpoint(uploadRoutes.list, async ({ staff }) => ({
      uploads: await listUploads(dependencies.db, staff.id),
    })),
    endpoint(uploadRoutes.check, ({ staff, params, body }) =>
      checkAgain(dependencies, staff, params.id, body),
    ),
    endpoint(uploadRoutes.start, ({ staff, params }) =>
      startImport(dependencies, staff, params.id),
    ),
    endpoint(uploadRoutes.discard, ({ staff, params, query }) =>
      discardUpload(dependencies, staff, params.id, query.seenAs),
    ),
    endpoint(uploadRoutes.template, async ({ params, context }) => {
      const { fileName, text } = csvTemplate(params.kind);
      context.header("Content-Disposition", `attachment; filename="${fileName}"`);
      return text;
    }),
  ];
}
