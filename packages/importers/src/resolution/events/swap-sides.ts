import { otherSide } from "@brierly/shared/outcomes";

import type { EventDetails, EventUpdate } from "./event-record";

function swapDetails({ home, away, winner, incidents, ...rest }: EventDetails): EventDetails {
  return {
    ...rest,
    home: away,
    away: home,
    winner: winner && otherSide(winner),
    incidents: incidents?.map((incident) => ({ ...incident, side: otherSide(incident.side) })),
  };
}

/** The same record from a source that lists the other side first, as happens at neutral venues. */
export function swapSides(update: EventUpdate): EventUpdate {
  const { clock } = update;
  return {
    ...update,
    homeId: update.awayId,
    awayId: update.homeId,
    scoreHome: update.scoreAway,
    scoreAway: update.scoreHome,
    clock: clock?.turn ? { ...clock, turn: otherSide(clock.turn) } : clock,
    details: swapDetails(update.details),
  };
}
