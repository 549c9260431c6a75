import { listen } from "@brierly/api/http/listen";
import type { Environment } from "@brierly/api/settings/environment";
import { Hono } from "hono";

import { createIdentityProviders, type IdentityProviders } from "./identity-providers";
import { createStandInGateway, type StandInGateway } from "./push-gateway";
import type { StandIn } from "./stand-in";
import { createStores, type Stores, type StoresContext } from "./stores/stores";

interface StandIns {
  identity: IdentityProviders;
  stores: Stores;
  gateway: StandInGateway;
}

export interface RunningStandIns extends StandIns {
  controls: Hono;
  environment: Environment;
  close(): Promise<void>;
}

/** Serves every outside service on one loopback port. */
export async function startStandIns(context: StoresContext): Promise<RunningStandIns> {
  const identity = await createIdentityProviders(context);
  const standIns: StandIns = {
    identity,
    stores: await createStores(context, identity.rsaKeys),
    gateway: createStandInGateway(),
  };

  const all: StandIn[] = Object.values(standIns);
  const services = new Hono();
  const controls = new Hono();
  for (const standIn of all) {
    services.route("/", standIn.service);
    controls.route("/", standIn.controls);
  }

  const server = await listen(services, { host: "127.0.0.1", port: 0 });
  const environment: Environment = {};
  for (const standIn of all) {
    Object.assign(environment, standIn.environment(`http://127.0.0.1:${server.port}`));
  }
  return { ...standIns, controls, environment, close: () => server.close() };
}
