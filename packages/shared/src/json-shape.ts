import { formatCount } from "./text";

const MAX_DEPTH = 32;

export interface JsonLimits {
  /** Lists and objects. */
  containers: number;
  values: number;
}

function tooMany(limit: number, things: string): string {
  return `holds over ${formatCount(limit)} ${things}; split it`;
}

/** Parsed JSON can take twenty times the size of its text, so its shape is measured first. */
export function findExcess(text: string, most: JsonLimits): string | undefined {
  let depth = 0;
  let values = 0;
  let containers = 0;
  let inString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') inString = !inString;
    else if (character === "\\") index += 1;
    else if (inString) continue;
    else if (character === ",") values += 1;
    else if (character === "]" || character === "}") depth -= 1;
    else if (character === "[" || character === "{") {
      depth += 1;
      containers += 1;
    }
    if (depth > MAX_DEPTH) return `is nested more than ${MAX_DEPTH} levels deep`;
    if (containers > most.containers) return tooMany(most.containers, "lists and objects");
    if (values > most.values) return tooMany(most.values, "values");
  }
  return undefined;
}
