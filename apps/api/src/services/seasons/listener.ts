import { listLeagueIds } from "../../repositories/seasons";
import { queueJob } from "../../worker/queue";
import type { ForecastListener } from "../forecasts/listener";

const AFTER_ANALYSES = 10;

/** Outlooks have a lane of their own, so that the pool's next analyses never wait for them. */
export const outlookListener: ForecastListener = {
  async onForecast({ db }, poolId) {
    const leagueIds = await listLeagueIds(db, { poolId });
    if (leagueIds.length === 0) return;
    const name = `outlooks ${poolId}`;
    await queueJob(db, "outlooks", { poolId }, { key: name, lane: name, priority: AFTER_ANALYSES });
  },
};
