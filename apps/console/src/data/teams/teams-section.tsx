import { sportField } from "@brierly/shared/schemas/fields";
import type { SportId } from "@brierly/shared/sports";
import { Fragment, useState, type ReactElement } from "react";

import { Select, sportOptions } from "../../parts/fields";
import { Injuries } from "./injuries";
import { MergeTeams } from "./merge-teams";

export function TeamsSection(): ReactElement {
  const [sportId, setSportId] = useState<SportId>("football");
  return (
    <>
      <div className="column-filter">
        <Select
          label="Sport"
          options={sportOptions}
          value={sportId}
          onChange={(event) => setSportId(sportField.parse(event.target.value))}
        />
      </div>
      <Fragment key={sportId}>
        <Injuries sportId={sportId} />
        <MergeTeams sportId={sportId} />
      </Fragment>
    </>
  );
}
