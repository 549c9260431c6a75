import { ApiError } from "@brierly/shared/errors";
import { Hono } from "hono";
import { Registry } from "prom-client";

import type { Dependencies } from "../dependencies";
import { productEndpoints } from "../routes";
import { operationsEndpoints } from "../routes/operations";
import { mountConsole } from "./console-files";
import type { HttpEnv } from "./context";
import { answerFailure } from "./failures";
import { mountEndpoints } from "./mount";
import { observeRequests } from "./observe";
import { standardHeaders } from "./standard-headers";

export function createApp(
  dependencies: Dependencies,
  metrics: Registry = new Registry(),
): Hono<HttpEnv> {
  const { clock, logger } = dependencies;
  const app = new Hono<HttpEnv>();
  app.use(observeRequests(dependencies, metrics), standardHeaders(clock));

  const product = productEndpoints(dependencies);
  const operations = operationsEndpoints(dependencies, metrics, product);
  mountEndpoints(app, dependencies, [...product, ...operations]);
  mountConsole(app);

  app.notFound((context) =>
    answerFailure(new ApiError("not_found", "There is no such route."), context, logger),
  );
  app.onError((error, context) => answerFailure(error, context, logger));
  return app;
}
