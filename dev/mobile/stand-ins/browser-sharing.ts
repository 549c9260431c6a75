import type { FileSharing } from "@brierly/mobile/lib/services/services";

/** A browser downloads the file that a phone would offer to share. */
export const browserSharing: FileSharing = {
  async share({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
