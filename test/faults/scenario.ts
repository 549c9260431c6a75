import { setTimeout as pause } from "node:timers/promises";

import { stores } from "@brierly/shared/schemas/user";

import { findBreaches, listUnfinishedWork, recordSettlements } from "./audit";
import { startCluster, type Cluster } from "./cluster";
import { playRound } from "./match-load";
import { addFan, browse, buyPro, writeTicket } from "./member-load";
import { createTraffic, type Promises, type Traffic } from "./traffic";

const FANS = 4;
const THINKING_MS = 250;
const RECOVERY_LIMIT_MS = 60_000;

export interface Findings {
  /** Empty when all is well. */
  breaches: string[];
  promised: Promises;
  calls: Traffic["calls"];
  /** A push goes again when its worker was cut off before it could note the gateway's answer. */
  pushes: { distinct: number; repeated: number };
  /** From the last fault until the load was answered and no job or push was left. */
  recoveryMs: number;
}

interface Load {
  /** Rejects as soon as a call fails for any reason but an outage. */
  finished: Promise<unknown>;
  /** Lets whatever has begun run to its end. */
  windDown(): void;
}

async function startLoad(traffic: Traffic, afterRound: () => void): Promise<Load> {
  const fans = await Promise.all(Array.from({ length: FANS }, () => addFan(traffic)));
  await playRound(traffic, fans, 0);

  let isWanted = true;
  async function repeat(activity: (turn: number) => Promise<unknown>): Promise<void> {
    for (let turn = 1; isWanted; turn += 1) {
      await activity(turn);
      await pause(THINKING_MS);
    }
  }
  const finished = Promise.all([
    repeat((round) => playRound(traffic, fans, round).then(afterRound)),
    ...stores.map((store) => repeat(() => buyPro(traffic, store))),
    ...fans.map((fan) => repeat(() => writeTicket(traffic, fan).then(() => browse(traffic, fan)))),
  ]);
  return { finished, windDown: () => void (isWanted = false) };
}

/** Answers with what was still undone when the time ran out. */
async function recover({ db }: Cluster, load: Load): Promise<string[]> {
  const deadline = AbortSignal.timeout(RECOVERY_LIMIT_MS);
  let undone: string[];
  load.windDown();
  do {
    await pause(THINKING_MS);
    const unanswered = await Promise.race([load.finished.then(() => []), pause(0, ["the load"])]);
    undone = [...unanswered, ...(await listUnfinishedWork(db))];
  } while (undone.length > 0 && !deadline.aborted);
  return undone.map((work) => `still undone: ${work}`);
}

function listCrashes({ processes }: Cluster): string[] {
  const ended = [...processes].filter(([, launched]) => !launched.isRunning());
  return ended.map(([name, launched]) => `${name} ended by itself:\n${launched.output()}`);
}

type Disruption = (cluster: Cluster) => Promise<unknown>;

async function examine(traffic: Traffic, disrupt: Disruption): Promise<Findings> {
  const { cluster, promised, calls } = traffic;
  const pushes: string[] = [];
  function collectPushes(): void {
    const received = cluster.standIns.gateway.received.splice(0);
    pushes.push(...received.map(({ token, title, data }) => JSON.stringify([token, title, data])));
  }

  await recordSettlements(cluster.db);
  const load = await startLoad(traffic, collectPushes);
  const disrupting = disrupt(cluster);
  await Promise.race([disrupting, load.finished]).finally(() => disrupting);

  const calmSince = performance.now();
  const undone = await recover(cluster, load);
  const recoveryMs = performance.now() - calmSince;

  collectPushes();
  const distinct = new Set(pushes).size;
  return {
    breaches: [...listCrashes(cluster), ...undone, ...(await findBreaches(cluster.db, promised))],
    pushes: { distinct, repeated: pushes.length - distinct },
    promised,
    calls,
    recoveryMs,
  };
}

/** Keeps a cluster under mixed load while it is disrupted, and then checks what it had promised. */
export async function runUnderLoad(disrupt: Disruption): Promise<Findings> {
  const cluster = await startCluster();
  const ending = new AbortController();
  try {
    return await examine(createTraffic(cluster, ending.signal), disrupt);
  } finally {
    ending.abort();
    await cluster.stop();
  }
}
