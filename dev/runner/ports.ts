import { once } from "node:events";
import { createServer } from "node:net";

import { errorCodeOf } from "@brierly/api/database/failures";
import { portTaken } from "@brierly/api/http/listen";

/** Fails before any slow work starts. `localhost` can mean either loopback address. */
export async function requireFreePort(port: number, setting: string): Promise<void> {
  for (const host of ["127.0.0.1", "::1"]) {
    const probe = createServer();
    try {
      await once(probe.listen(port, host), "listening");
      await once(probe.close(), "close");
    } catch (error) {
      if (errorCodeOf(error) === "EADDRINUSE") throw portTaken(port, setting);
    }
  }
}
