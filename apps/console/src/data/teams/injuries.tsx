import { useApiMutation, useApiQuery } from "@brierly/api-client/hooks";
import { staffDataRoutes, type CurrentInjury } from "@brierly/shared/routes/staff-data";
import { isIndividual, type SportId } from "@brierly/shared/sports";
import { capitalise, joinDetails } from "@brierly/shared/text";
import { useState, type ReactElement } from "react";

import { formatDay } from "../../lib/time";
import { Badge } from "../../parts/badge";
import { Button } from "../../parts/button";
import { Card, Titled } from "../../parts/card";
import { NamePicker, type PickedName } from "../../parts/name-picker";
import { Failure } from "../../parts/notice";
import { Loaded } from "../../parts/states";
import { InjuryForm, squadOf, type InjuredSide } from "./injury-form";

function InjuryRow({ injury, side }: { injury: CurrentInjury; side: InjuredSide }): ReactElement {
  const { playerId, playerName, status, reason, since } = injury;
  const clear = useApiMutation(staffDataRoutes.reportInjury);
  return (
    <li aria-label={playerName}>
      <Titled title={playerName} detail={joinDetails(reason, `Since ${formatDay(since)}`)} />
      <Failure error={clear.error} />
      <Badge tone={status === "out" ? "danger" : "warning"} label={capitalise(status)} />
      <Button
        busy={clear.isPending}
        onClick={() =>
          clear.mutate({ body: { ...squadOf(side), player: { id: playerId }, status: "cleared" } })
        }
      >
        Clear
      </Button>
    </li>
  );
}

function CurrentInjuries({ side }: { side: InjuredSide }): ReactElement {
  const query = useApiQuery(staffDataRoutes.injuries, { query: { teamId: side.id } });
  return (
    <Loaded query={query}>
      {({ injuries }) => (
        <ul className="rows">
          {injuries.length === 0 && <li className="muted">No current injuries.</li>}
          {injuries.map((injury) => (
            <InjuryRow key={injury.playerId} injury={injury} side={side} />
          ))}
        </ul>
      )}
    </Loaded>
  );
}

export function Injuries({ sportId }: { sportId: SportId }): ReactElement {
  const [picked, setPicked] = useState<PickedName | null>(null);
  const playsAlone = isIndividual(sportId);
  const side = picked?.id && { id: picked.id, sportId, playsAlone };
  return (
    <Card title="Injuries" aside="An injury also ends when the player next plays">
      <NamePicker
        label={playsAlone ? "Player" : "Team"}
        search={{ sportId, kind: "team" }}
        value={picked}
        onChange={setPicked}
      />
      {side && <CurrentInjuries side={side} />}
      {side && <InjuryForm key={side.id} side={side} />}
    </Card>
  );
}
