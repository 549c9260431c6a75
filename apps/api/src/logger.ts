import pino, { type DestinationStream, type Logger } from "pino";

interface LoggedError {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

/** Leaves out an error's other fields: drivers and token libraries put personal values there. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** A write for each line would be a seventh of a quick request's cost. Exiting writes the rest. */
const batchedWrites = { sync: false, minLength: 3000, periodicFlush: 100 };

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(batchedWrites),
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
