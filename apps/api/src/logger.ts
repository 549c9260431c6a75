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

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
