import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";

import pg from "pg";

/** Stands between our processes and PostgreSQL, so that it can go away for them alone. */
export interface Relay {
  databaseUrl: string;
  /** Drops every connection, with any answer that was on its way, and refuses new ones. */
  close(): Promise<void>;
  reopen(): Promise<void>;
}

function connectToPostgres(databaseUrl: string): Socket {
  const { host, port } = new pg.Client(databaseUrl);
  if (host.startsWith("/")) return connect(`${host}/.s.PGSQL.${port}`);
  return connect({ host, port, noDelay: true });
}

export async function startRelay(databaseUrl: string): Promise<Relay> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connectToPostgres(databaseUrl), socket, () => sockets.delete(socket));
  });
  const listen = async (port: number): Promise<void> =>
    void (await once(server.listen(port, "127.0.0.1"), "listening"));

  await listen(0);
  const { port } = server.address() as AddressInfo;
  const address = new URL(databaseUrl);
  address.host = `127.0.0.1:${port}`;
  address.searchParams.delete("host");

  return {
    databaseUrl: address.href,
    reopen: () => listen(port),
    async close() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
