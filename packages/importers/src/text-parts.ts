import type { Buffer } from "node:buffer";

import { decodeText } from "./decode-text";

const PART_BYTES = 64 * 1024;
const LINE_FEED = 0x0a;

export interface Text extends Iterable<string> {
  estimateLines(): number;
}

/**
 * A file's text, some whole lines at a time, as often as it is iterated. The heap is left to grow
 * to about four times what it holds, so one large string would cost several times its own size.
 */
export function textParts(bytes: Buffer): Text {
  // Text with zero bytes is UTF-16, which cannot be cut at the byte of a line feed.
  const partBytes = bytes.includes(0) ? bytes.length : PART_BYTES;
  return {
    estimateLines() {
      const sample = bytes.subarray(0, PART_BYTES);
      const lines = sample.filter((byte) => byte === LINE_FEED).length;
      return (lines * bytes.length) / sample.length;
    },
    *[Symbol.iterator]() {
      for (let start = 0; start < bytes.length;) {
        const end = bytes.indexOf(LINE_FEED, start + partBytes) + 1 || bytes.length;
        yield decodeText(bytes.subarray(start, end));
        start = end;
      }
    },
  };
}
