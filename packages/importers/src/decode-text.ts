import { isUtf8 } from "node:buffer";

import { decodeBuffer } from "encoding-sniffer";

export function decodeText(buffer: Buffer): string {
  return decodeBuffer(buffer, { defaultEncoding: isUtf8(buffer) ? "utf-8" : "windows-1252" });
}
