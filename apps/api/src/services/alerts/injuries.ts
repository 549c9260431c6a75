import { randomUUID } from "node:crypto";

import { REACH_MS } from "@brierly/analysis/publishing";
import { groupBy } from "@brierly/shared/collections";

import { findUpcomingEvents } from "../../repositories/alert-events";
import { loadNames } from "../../repositories/analysis-facts";
import type { InjuryChange, Reaction } from "../changes/change";
import { announce, type AlertDraft, type Moment } from "./announce";

/** An alert for each coming event of the player's team. A member hears only the first of theirs. */
async function draftInjuries({ db, now }: Moment, changes: InjuryChange[]): Promise<AlertDraft[]> {
  if (changes.length === 0) return [];
  const reports = changes.map((change) => ({ ...change, newsId: randomUUID() }));
  const byTeam = groupBy(reports, ({ teamId }) => teamId);
  const names = await loadNames(
    db,
    changes.map(({ playerId }) => playerId),
  );
  const horizon = new Date(now.getTime() + REACH_MS);
  const events = await findUpcomingEvents(db, [...byTeam.keys()], now, horizon);

  return events.flatMap(({ id: eventId, homeId, awayId }) => {
    const ofEitherSide = [homeId, awayId].flatMap((teamId) => byTeam.get(teamId) ?? []);
    return ofEitherSide.map(({ newsId, playerId, after }): AlertDraft => {
      const player = names.get(playerId)?.name ?? "";
      const status = after?.status ?? "cleared";
      const news = { kind: "injury", player, status, reason: after?.reason } as const;
      return { eventId, newsId, kinds: ["injury"], news };
    });
  });
}

export const injuryAlertReaction: Reaction = {
  async onInjuries(context, changes) {
    const fresh = changes.filter(({ recent }) => recent);
    await announce(context, await draftInjuries(context, fresh));
  },
};
