import { spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { createInterface } from "node:readline";

import type { Environment } from "@brierly/api/settings/environment";

const LINES_KEPT = 200;
/** What a program needs to run and to reach PostgreSQL, and none of our own settings. */
const INHERITED = /^(PATH|HOME|USER|USERNAME|TMPDIR|TEMP|SYSTEMROOT|APPDATA|PG\w+)$/i;

export interface LaunchOptions {
  cwd: string;
  environment: Environment;
}

export interface Launched {
  pid: number;
  /** The exit code, or null after a signal. Children that share its output have ended too. */
  exited: Promise<number | null>;
  isRunning(): boolean;
  /** The latest lines that it printed. */
  output(): string;
  /** The first line that holds the text. Fails if the process ends without printing one. */
  line(text: string): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

function bareEnvironment(): Environment {
  return Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name)));
}

export function launchNode(args: string[], options: LaunchOptions): Launched {
  return launch(process.execPath, args, options);
}

export function launch(
  program: string,
  args: string[],
  { cwd, environment }: LaunchOptions,
): Launched {
  const env = { ...bareEnvironment(), ...environment };
  const child = spawn(program, args, { cwd, env, stdio: ["ignore", "pipe", "pipe"] });
  const kill = (): boolean => child.kill("SIGKILL");
  process.setMaxListeners(0).once("exit", kill);
  const exited = once(child, "close").then(() => {
    process.off("exit", kill);
    return child.exitCode;
  });

  const lines: string[] = [];
  const printing = new EventEmitter<{ line: [string] }>();
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on("line", (printed) => {
      if (lines.push(printed) > LINES_KEPT) lines.shift();
      printing.emit("line", printed);
    });
  }
  const output = (): string => lines.join("\n");

  function line(text: string): Promise<string> {
    return new Promise((resolve, reject) => {
      function check(printed: string): void {
        if (!printed.includes(text)) return;
        printing.off("line", check);
        resolve(printed);
      }
      printing.on("line", check);
      lines.forEach(check);
      void exited.then(() => reject(new Error(`It ended before "${text}":\n${output()}`)));
    });
  }

  return {
    pid: child.pid ?? Number.NaN,
    exited,
    output,
    line,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}
