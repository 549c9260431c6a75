import { limits } from "@brierly/shared/limits";
import { expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";

const METRICS_TOKEN = "a-long-metrics-token";
const server = await serverForFile({ settings: { METRICS_TOKEN, RATE_LIMIT_SCALE: "0.05" } });

function send(path: string, token?: string, init: RequestInit = {}) {
  return fetch(server.url + path, {
    ...init,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

it("describes its routes, with their refusals", async () => {
  const { paths, components } = await (await send("/openapi.json")).json();

  expect(paths["/analyses/{id}/unlock"].post.responses[403].description).toBe("quota_exhausted");
  expect(components.schemas.Event.properties).not.toHaveProperty("probabilities");
});

it("shows metrics only to the bearer of the metrics token", async () => {
  const member = await server.signIn();

  expect((await send("/metrics")).status).toBe(404);
  expect((await send("/metrics", member.token)).status).toBe(404);
  expect(await (await send("/metrics", METRICS_TOKEN)).text()).toContain('route="/me"');
});

it("logs each request under the id that it answers with", async () => {
  const requestId = (await send("/ready")).headers.get("X-Request-Id");

  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ requestId, route: "/ready", status: 200 }),
  );
});

it.each([
  ["is not JSON", "{", 400, "The body is not valid JSON."],
  [
    "has a bad field",
    '{"timezone":"Mars/Olympus"}',
    400,
    "timezone: must be a time zone such as Europe/London",
  ],
  [
    "is too large",
    " ".repeat(limits.memberBodyBytes + 1),
    413,
    "The body may be at most 65536 bytes.",
  ],
])("refuses a body that %s", async (_fault, body, status, message) => {
  const member = await server.signIn();
  const response = await send("/me", member.token, { method: "PATCH", body });

  expect(response.status).toBe(status);
  expect(await response.json()).toHaveProperty("error.message", message);
});

it("slows one member down without touching another", async () => {
  const [busy, calm] = [await server.signIn(), await server.signIn()];
  for (let call = 0; call < 30; call++) await send("/quota", busy.token);

  const refused = await send("/quota", busy.token);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(0);
  expect((await send("/quota", calm.token)).status).toBe(200);
});
