import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import type { AddressInfo, Socket } from "node:net";

import { getRequestListener } from "@hono/node-server";
import type { Env, Hono } from "hono";

import { errorCodeOf } from "../database/failures";
import { OperatorError } from "../operator-error";

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_CHECK_MS = 50;
/** Longer than a proxy keeps an idle connection, so that the proxy is the one to close it. */
const KEEP_ALIVE_MS = 75_000;

export interface ListenOptions {
  host: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
}

export interface RunningServer {
  port: number;
  /** Takes no new requests, and lets those under way finish. */
  close(): Promise<void>;
}

function trackSockets(server: http.Server): Set<Socket> {
  const sockets = new Set<Socket>();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
  });
  return sockets;
}

async function closeGracefully(server: http.Server, sockets: Set<Socket>): Promise<void> {
  // Node does not count a connection as idle until it has carried a request.
  for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  const closeIdle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const cutOff = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(cutOff);
}

export function portTaken(port: number, setting: string): OperatorError {
  return new OperatorError(
    `Port ${port} is taken: stop the program that uses it, or set ${setting} in .env to a free port.`,
  );
}

export async function listen<E extends Env>(
  app: Hono<E>,
  { host, port, tls }: ListenOptions,
): Promise<RunningServer> {
  const listener = getRequestListener(app.fetch);
  const server = tls ? https.createServer(tls, listener) : http.createServer(listener);
  const sockets = trackSockets(server);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    throw errorCodeOf(error) === "EADDRINUSE" ? portTaken(port, "PORT") : error;
  }
  return {
    port: (server.address() as AddressInfo).port,
    close: () => closeGracefully(server, sockets),
  };
}
