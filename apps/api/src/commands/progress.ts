import { SingleBar } from "cli-progress";

export type ReportProgress = (done: number, total: number) => void;

/** Quicker work is over before its progress could be read. */
const QUIET_MS = 1000;

/** Shows a bar on standard error while long work runs; in a log, as a line now and then. */
export async function withProgress<Result>(
  label: string,
  work: (report: ReportProgress) => Result | Promise<Result>,
): Promise<Result> {
  const startedAt = performance.now();
  const bar = new SingleBar({
    format: `${label} [{bar}] {percentage}%`,
    clearOnComplete: true,
    noTTYOutput: true,
    fps: process.stderr.isTTY ? 10 : 1,
    // Otherwise the bar turns line wrapping off, and Ctrl-C would leave the terminal that way.
    linewrap: true,
  });

  function report(done: number, total: number): void {
    if (bar.isActive) bar.update(done);
    else if (performance.now() - startedAt > QUIET_MS) bar.start(total, done);
  }

  try {
    return await work(report);
  } finally {
    bar.stop();
  }
}
