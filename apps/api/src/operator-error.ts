import { inspect } from "node:util";

/** A failure that whoever runs the program can fix. Its message says how, and has no stack trace. */
export class OperatorError extends Error {
  override readonly name = "OperatorError";
}

/** Ends an entry point that could not do its work. */
export function exitWithFailure(error: unknown): never {
  const report = error instanceof OperatorError ? error.message : inspect(error);
  process.stderr.write(`${report}\n`);
  process.exit(1);
}
