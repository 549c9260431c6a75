import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing, SharedFile } from "../services/services";

const appleFileTypes: Record<SharedFile["mimeType"], string> = {
  "application/json": "public.json",
  "text/csv": "public.comma-separated-values-text",
};

function outbox(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** On Android the other app may read a file after the sheet has closed, so it is removed later. */
export function discardSharedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

export const deviceSharing: FileSharing = {
  async share({ name, mimeType, content }) {
    discardSharedFiles();
    const file = new File(outbox(), name);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: appleFileTypes[mimeType] });
  },
};
