import { hash } from "node:crypto";

import { v4 } from "uuid";

/** The same parts always give the same id, in any order of rows and with or without a database. */
export function deriveId(...parts: (string | number)[]): string {
  return v4({ random: hash("sha256", parts.join("\n"), "buffer") });
}
