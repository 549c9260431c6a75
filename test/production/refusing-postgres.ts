import { once } from "node:events";
import { createServer } from "node:net";

import { onTestFinished } from "vitest";

function message(type: string, content: string) {
  const bytes = Buffer.from(`${type}    ${content}`);
  bytes.writeInt32BE(bytes.length - 1, 1);
  return bytes;
}

export function refusal(code: string, text: string) {
  return message("E", `SFATAL\0C${code}\0M${text}\0\0`);
}

export const readyForQuery = message("Z", "I");
export const welcome = Buffer.concat([message("R", "\0\0\0\0"), readyForQuery]);

/** Listens until the test ends, and answers with its port. */
export async function listenOnLoopback(server = createServer()) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return server.address().port;
}

/** Speaks just enough of PostgreSQL's protocol to refuse, which a real one needs a superuser to arrange. */
export function startRefusingPostgres(answer: (received: string) => Buffer) {
  const server = createServer((socket) => {
    socket.on("error", () => socket.destroy());
    socket.on("data", (bytes) => {
      const isGoodbye = bytes.toString().startsWith("X");
      if (isGoodbye) socket.end();
      else socket.write(answer(bytes.toString()));
    });
  });
  return listenOnLoopback(server);
}
