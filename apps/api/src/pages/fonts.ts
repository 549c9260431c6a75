import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const WEIGHTS = [500, 700];

function fontFace(weight: number): string {
  const file = `@fontsource/montserrat/files/montserrat-latin-${weight}-normal.woff2`;
  const font = readFileSync(createRequire(import.meta.url).resolve(file), "base64");
  return `@font-face {
    font-family: Montserrat; font-weight: ${weight}; src: url(data:font/woff2;base64,${font});
  }`;
}

/** Embedded, so that a page is one file, and reading it tells no other site about it. */
export function fontStyles(): string {
  return WEIGHTS.map(fontFace).join("\n");
}
