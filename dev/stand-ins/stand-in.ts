import type { Clock } from "@brierly/api/clock";
import type { Environment } from "@brierly/api/settings/environment";
import type { Hono } from "hono";

/** An outside service, played on loopback so that the server's real adapter can call it. */
export interface StandIn {
  /** Speaks the outside service's wire format. */
  service: Hono;
  /** The `/dev/…` routes that steer it, mounted beside the real API. */
  controls: Hono;
  /** The settings that point the real adapter at `service`. */
  environment(serviceUrl: string): Environment;
}

export interface StandInContext {
  clock: Clock;
  /** The address of our own server, for a service that calls back. */
  apiUrl(): string;
}
