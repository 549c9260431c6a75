import { parse, v5 } from "uuid";

const NAMESPACE = parse("7d1c6a0e-52b4-4c8f-9a37-0b6e4f2d91c5");

/** The same parts always give the same id, whatever the order of rows and with or without a database. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(Buffer.from(parts.join("\n")), NAMESPACE);
}
