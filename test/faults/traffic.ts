import { setTimeout as pause } from "node:timers/promises";

import { UnreachableError, type Api } from "@brierly/api-client/api";
import { createHttpApi } from "@brierly/api-client/http-api";
import { hasErrorCode } from "@brierly/shared/errors";

import type { Cluster } from "./cluster";

const RETRY_MS = 100;

/** What the servers have acknowledged, and what must follow from it, each fact as one line. */
export interface Promises {
  unlocks: string[];
  follows: string[];
  messages: string[];
  tickets: string[];
  purchases: string[];
}

export interface Traffic {
  cluster: Cluster;
  promised: Promises;
  calls: { answered: number; unanswered: number };
  callOnce: Api["call"];
  /** Calls again through any outage, as the app and a feed do. Any other failure is thrown. */
  call: Api["call"];
}

export function isOutage(error: unknown): boolean {
  return error instanceof UnreachableError || hasErrorCode(error, "upstream_unavailable");
}

export function createTraffic(cluster: Cluster, signal: AbortSignal): Traffic {
  const calls = { answered: 0, unanswered: 0 };

  const callOnce: Api["call"] = async (route, input, options) => {
    signal.throwIfAborted();
    const answer = createHttpApi({ baseUrl: cluster.nextServerUrl() }).call(route, input, options);
    const failed = await answer.then(() => false, isOutage);
    calls[failed ? "unanswered" : "answered"] += 1;
    return answer;
  };

  const call: Api["call"] = (route, input, options) =>
    callOnce(route, input, options).catch(async (error: unknown) => {
      if (!isOutage(error)) throw error;
      await pause(RETRY_MS);
      return call(route, input, options);
    });

  const promised = { unlocks: [], follows: [], messages: [], tickets: [], purchases: [] };
  return { cluster, promised, calls, callOnce, call };
}
