import { mkdir, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";

import { OperatorError } from "../operator-error";

/** Stops an output from replacing one of the files being read, or another output. */
export function refuseOverwriting(
  inputs: readonly string[],
  outputs: readonly (string | undefined)[],
): void {
  const taken = new Set(inputs.map((input) => resolve(input)));
  for (const output of outputs.filter((path) => path !== undefined)) {
    if (taken.has(resolve(output))) {
      throw new OperatorError(
        `${output} is named twice, and would be overwritten. Choose another file.`,
      );
    }
    taken.add(resolve(output));
  }
}

export async function writeOutput(path: string, content: string): Promise<void> {
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`${path} could not be written (${cause}).`);
  }
}
