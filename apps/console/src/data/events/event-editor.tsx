import { useApiQuery } from "@brierly/api-client/hooks";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";
import type { ReactElement } from "react";

import { polled } from "../../lib/api";
import { Loaded } from "../../parts/states";
import { ScheduleForm } from "./schedule-form";
import { ScoreForm } from "./score-form";

export function EventEditor({ id }: { id: string }): ReactElement {
  const query = useApiQuery(staffDataRoutes.event, { params: { id } }, polled);
  return (
    <div className="stack editor">
      <Loaded query={query}>
        {(editable) => (
          <>
            <ScoreForm editable={editable} />
            <ScheduleForm event={editable.event} />
          </>
        )}
      </Loaded>
    </div>
  );
}
