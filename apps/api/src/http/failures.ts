import { ApiError, errorStatuses } from "@brierly/shared/errors";
import type { Logger } from "pino";

import { isDatabaseOutage } from "../database/failures";
import type { HttpContext } from "./context";
import { RateLimitError } from "./rate-limits";

function asApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseOutage(error)) {
    return new ApiError("upstream_unavailable", "The service is unavailable. Try again shortly.");
  }
  return new ApiError("internal", "Something went wrong on our side.");
}

export function answerFailure(error: Error, context: HttpContext, logger: Logger): Response {
  const { code, message } = asApiError(error);
  const status = errorStatuses[code];
  if (status >= 500) {
    logger.error({ err: error, requestId: context.get("requestId") }, "request failed");
  }
  if (error instanceof RateLimitError) {
    context.header("Retry-After", String(error.retryAfterSeconds));
  }
  return context.json({ error: { code, message } }, status);
}
