import { ApiError } from "../errors";
import { limits } from "../limits";

export function requireAllowedSize(bytes: number): void {
  if (bytes > limits.importedFileBytes) {
    throw new ApiError(
      "too_large",
      `A file may be at most ${limits.importedFileBytes / 2 ** 20} MiB.`,
    );
  }
}
