import { prepareDatabase } from "@brierly/api/database/prepare";
import { CONSOLE_PATH } from "@brierly/api/http/console-files";
import { exitWithFailure } from "@brierly/api/operator-error";
import { askedToStop } from "@brierly/api/production";
import {
  databaseUrlOf,
  loadEnvironment,
  type Environment,
} from "@brierly/api/settings/environment";
import { Argument, Command } from "commander";

import { buildConsole } from "./runner/build-console";
import { startExpo } from "./runner/expo";
import { devModes, planDev, type DevMode, type DevPlan } from "./runner/plan";
import { requireFreePort } from "./runner/ports";
import { startApi, type RunningApi } from "./runner/start-api";
import { TEST_STAFF_PASSWORD, testStaff } from "./test-staff";

function printAddresses({ app }: DevPlan, api: RunningApi | undefined): void {
  console.log("\nBrierly is running. Ctrl-C stops it.");
  if (app) console.log(`  App      http://localhost:${app.port}`);
  if (!api) return;
  const usernames = `"${testStaff.agent.username}" or "${testStaff.operator.username}"`;
  console.log(`  API      ${api.url} (described at /openapi.json)`);
  console.log(
    `  Console  ${api.url}${CONSOLE_PATH} (${usernames}, password "${TEST_STAFF_PASSWORD}")`,
  );
}

async function startWithConsole(environment: Environment): Promise<RunningApi> {
  const [api] = await Promise.all([startApi(environment), buildConsole().catch(console.error)]);
  return api;
}

async function run(mode: DevMode): Promise<void> {
  const environment = loadEnvironment();
  const plan = planDev(mode, environment);
  if (plan.app) await requireFreePort(plan.app.port, "APP_PORT");
  if (plan.api) {
    await requireFreePort(plan.api.port, "PORT");
    await prepareDatabase(databaseUrlOf(environment));
    console.log("Loading the sample leagues and making their forecasts…");
  }

  const expo = plan.app && startExpo(plan.app);
  const stopRequest = expo ? Promise.race([askedToStop(), expo.exited]) : askedToStop();
  const starting =
    plan.api &&
    startWithConsole({ ...environment, HOST: plan.api.host, PORT: String(plan.api.port) });

  const stoppedEarly = await Promise.race([
    stopRequest.then(() => true),
    Promise.all([starting, expo?.ready]).then(() => false),
  ]);
  if (!stoppedEarly) {
    const api = await starting;
    printAddresses(plan, api);
    await stopRequest;
    await api?.stop();
  }
  await expo?.stop();
  // Loading that was cut short is rolled back by PostgreSQL, and done again at the next start.
  process.exit();
}

await new Command("dev")
  .addArgument(new Argument("[mode]", "what to start").choices(devModes).default("all"))
  .action(run)
  .parseAsync()
  .catch(exitWithFailure);
