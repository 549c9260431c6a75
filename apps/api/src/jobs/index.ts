import type { Dependencies } from "../dependencies";
import { exchangeAppleCode } from "../services/members/apple-grants";
import type { JobName, JobPayloads } from "../worker/queue";
import { checkPurchases } from "./check-purchases";
import { fanOutAlerts } from "./fan-out-alerts";
import { findRefunds } from "./find-refunds";
import { forecast } from "./forecast";
import { offerSelections } from "./offer-selections";
import { outlooks } from "./outlooks";
import { processUpload } from "./process-upload";
import { prune } from "./prune";
import { reviewShifts } from "./review-shifts";
import { revokeAppleGrant } from "./revoke-apple-grant";
import { sendPushes } from "./send-pushes";
import { sendSummaries } from "./send-summaries";
import { settleSelections } from "./settle-selections";
import { sweep } from "./sweep";
import { tallyAccuracy } from "./tally-accuracy";

export type Job<Name extends JobName> = (
  dependencies: Dependencies,
  payload: JobPayloads[Name],
) => Promise<void>;

/** Every job is safe to run twice. */
export const jobs: { [Name in JobName]: Job<Name> } = {
  sweep,
  forecast,
  outlooks,
  checkPurchases,
  findRefunds,
  exchangeAppleCode,
  revokeAppleGrant,
  processUpload,
  prune,
  fanOutAlerts,
  reviewShifts,
  sendPushes,
  sendSummaries,
  tallyAccuracy,
  offerSelections,
  settleSelections,
};
