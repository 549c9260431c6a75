import { SingleBar } from "cli-progress";

export type ReportProgress = (done: number, total: number) => void;

/** Draws a bar on standard error while the work runs, if that is a terminal. */
export async function withProgress<Result>(
  label: string,
  work: (report: ReportProgress) => Result | Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: `${label} [{bar}] {percentage}%`,
    clearOnComplete: true,
    // Otherwise the bar turns line wrapping off, and Ctrl-C would leave the terminal that way.
    linewrap: true,
  });
  bar.start(1, 0);
  try {
    return await work((done, total) => bar.update(done / total));
  } finally {
    bar.stop();
  }
}
