import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import https from "node:https";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { connect } from "@brierly/api/database/connection";
import { queueJob } from "@brierly/api/worker/queue";
import { DEV_FEED_KEY } from "@brierly/dev/backend/keys";
import { buildConsole } from "@brierly/dev/runner/build-console";
import { ROOT_KEY_PHRASE } from "@brierly/dev/stand-ins/stores/apple-root";
import { TEST_STAFF_PASSWORD } from "@brierly/dev/test-staff";
import { migrations } from "@brierly/migrations";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { startRelay } from "../faults/relay";
import { createTestDatabase } from "../support/databases";
import { launch } from "../support/processes";
import { buildServer, productionEnvironment } from "../support/production";
import { writeCertificate } from "./certificate";

const [build, database] = await Promise.all([buildServer(), createTestDatabase(), buildConsole()]);
afterAll(() => Promise.all([build.remove(), database.drop()]));

const certificate = await writeCertificate(build.folder);
const settings = { ...productionEnvironment(database.url), ...certificate.settings };
const asMonitor = { headers: { Authorization: `Bearer ${settings.METRICS_TOKEN}` } };
const patiently = { timeout: 30_000, interval: 100 };

async function start(entry, changes = {}, args = []) {
  const started = await build.start(entry, { ...settings, ...changes }, args);
  onTestFinished(() => started.stop());
  return started;
}

const open = (url, options) => https.request(url, { ca: certificate.pem, ...options });

async function answerTo(request) {
  const [response] = await once(request, "response");
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

const get = (url, options?) => answerTo(open(url, options).end());
const statusOf = async (url, options?) => (await get(url, options)).status;

describe("refuses to start", () => {
  it.each([
    [{ DATABASE_URL: undefined }, /\.env\.example.*\n {2}DATABASE_URL: is not set$/],
    [{ ENCRYPTION_KEYS: "", LOOKUP_KEY: "weak" }, /KEYS: is not set\n.*LOOKUP_KEY.*openssl rand/],
    [{ TLS_CERT_FILE: "", TLS_KEY_FILE: "" }, /^Set TLS_CERT_FILE .* or BEHIND_TLS_PROXY=true/],
    [{ TLS_KEY_FILE: settings.TLS_CERT_FILE }, /must name a PEM certificate and its key/],
  ])("and gives the fix, case %$", async (changes, fix) => {
    const server = build.launch("server-main", { ...settings, ...changes });

    expect(await server.exited).toBe(1);
    expect(server.output()).toMatch(fix);
  });
});

it("migrates once when several processes start on a database that does not exist yet", async () => {
  await database.drop();
  const starters = Array.from({ length: 4 }, () => build.launch("cli", settings, ["migrate"]));

  expect(await Promise.all(starters.map(({ exited }) => exited))).toEqual([0, 0, 0, 0]);
  const applied = starters.flatMap(({ output }) => output().match(/(?<=Applied ).*/g) ?? []);
  expect(applied).toEqual(Object.keys(migrations));
});

it("serves the API and the console over TLS alone, and hides its metrics", async () => {
  const { url } = await start("server-main", {}, ["--no-worker"]);

  const events = await get(`${url}/events`);
  expect(JSON.parse(events.body)).toEqual({ events: [], nextCursor: null });
  expect(events.headers).toHaveProperty("strict-transport-security");
  expect(events.headers).toHaveProperty("x-request-id");
  await expect(fetch(`${url.replace("https", "http")}/events`)).rejects.toThrow();

  const [script] = (await get(`${url}/console`)).body.match(/\/console\/assets\/[^"]+\.js/);
  expect(await statusOf(url + script)).toBe(200);

  expect(await statusOf(`${url}/metrics`)).toBe(404);
  expect((await get(`${url}/metrics`, asMonitor)).body).toContain('route="/events"');
  expect(await statusOf(`${url}/dev/identity-token`, { method: "POST" })).toBe(404);
});

it.each([
  ["server-main", ["--no-worker"]],
  ["worker-main", []],
])("%s stays healthy without its database, and is ready only with it", async (entry, args) => {
  const relay = await startRelay(database.url);
  onTestFinished(() => relay.close());
  const { url } = await start(entry, { DATABASE_URL: relay.databaseUrl }, args);
  const statuses = () =>
    Promise.all(["/health", "/metrics", "/ready"].map((path) => statusOf(url + path, asMonitor)));
  await expect.poll(statuses, patiently).toEqual([200, 200, 200]);

  await relay.close();
  expect(await statuses()).toEqual([200, 200, 503]);

  await relay.reopen();
  expect(await statuses()).toEqual([200, 200, 200]);
});

it("finishes a request in flight on SIGTERM, and takes its worker with it", async () => {
  const server = await start("server-main");
  const worker = JSON.parse(await server.line("worker started"));
  const headers = { Expect: "100-continue" };
  const request = open(`${server.url}/auth/apple/callback`, { method: "POST", headers });
  await once(request, "continue");

  const exited = server.stop("SIGTERM");
  await vi.waitFor(() => expect(get(`${server.url}/health`)).rejects.toThrow(), patiently);

  expect((await answerTo(request.end("state=kept"))).headers.location).toContain("state=kept");
  expect(await exited).toBe(0);
  expect(() => process.kill(worker.pid, 0)).toThrow("ESRCH");
});

it("replaces a worker that dies, and leaves none behind when it is killed itself", async () => {
  const server = await start("server-main");
  process.kill(JSON.parse(await server.line("worker started")).pid, "SIGKILL");
  await expect.poll(() => server.output().match(/worker started/g), patiently).toHaveLength(2);

  expect(await server.stop("SIGKILL")).toBeNull();
  expect(server.output()).toContain("worker stopped");
});

it("stops when the npm that started it is told to", async () => {
  const scripts = { start: "node server-main.js --no-worker" };
  await writeFile(join(build.folder, "package.json"), JSON.stringify({ type: "module", scripts }));
  const npm = launch("npm", ["start", "--offline", "--no-update-notifier"], {
    cwd: build.folder,
    environment: settings,
  });
  await npm.line("listening");

  await npm.stop("SIGTERM");
  expect(npm.output()).toContain('"msg":"stopped"');
});

it("leaves jobs to a worker that runs apart, and both tell of the queue", async () => {
  const { db, close } = connect(database.url, 1);
  onTestFinished(close);
  const metricsOf = async ({ url }) => (await get(`${url}/metrics`, asMonitor)).body;
  const server = await start("server-main", {}, ["--no-worker"]);
  await queueJob(db, "forecast", { poolId: "no id" }, { maxAttempts: 1 });
  expect(await metricsOf(server)).toMatch(/brierly_queue_jobs{state="waiting"} [1-9]/);

  const worker = await start("worker-main");
  await expect.poll(() => metricsOf(server), patiently).toContain('jobs{state="failed"} 1');
  expect(await metricsOf(worker)).toContain('count{task="forecast",outcome="failed"} 1');
  expect(await statusOf(`${worker.url}/metrics`)).toBe(404);
});

describe.each(["server-main", "worker-main", "cli"])("the %s bundle", (entry) => {
  const readBundle = () => readFile(join(build.folder, `${entry}.js`), "utf8");

  it("holds no stand-in, test route, login or key", async () => {
    const code = await readBundle();
    const sources = code.match(/(?<=^\/\/ )\S+\.(ts|json)$/gm);
    const secrets = [DEV_FEED_KEY, `"${TEST_STAFF_PASSWORD}"`, ROOT_KEY_PHRASE, '"/dev/'];

    expect(sources).toContain("src/security/keyring.ts");
    expect(sources.filter((path) => /(^|\/)(dev|test|bench)\/|\.test\./.test(path))).toEqual([]);
    expect(secrets.filter((secret) => code.includes(secret))).toEqual([]);
    expect(code).not.toMatch(/BEGIN [A-Z ]*PRIVATE KEY|development (encryption|lookup) key/);
  });

  it("needs no package that is installed only for development", async () => {
    const { packages } = JSON.parse(await readFile("package-lock.json", "utf8"));
    const imported = (await readBundle()).match(/(?<=^(import .*|} from )")(@[\w-]+\/)?[\w.:-]+/gm);
    const needed = imported.filter((name) => !name.startsWith("node:"));

    expect(needed).toContain("kysely");
    expect(needed.filter((name) => packages[`node_modules/${name}`].dev)).toEqual([]);
  });
});
