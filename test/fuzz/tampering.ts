import fc from "fast-check";

import type { Operation } from "./description";

const ODD_TEXTS = [
  ["", " ", "\0", "a\0b", "\ud800", "😀", "\u0301", "\u200b", "İ", "\r\nSet-Cookie: a=b"],
  ["%", "_", "\\", "'", '"', "{}", "-", "...", "=1+1", "{{a}}", "$t(a)", "<b>", "../.."],
  ["__proto__", "constructor", "null", "NaN", "0", "-1", "1e999", "99999999999999999999"],
  ["0000-01-01", "1850-01-01", "2199-12-31", "9999-12-31", "2027-02-30", "2027-03-28"],
  ["0000-01", "2027-03", "9999-12", "00:00", "01:30", "24:00", "2027-03-28T01:30"],
  ["0000-01-01T00:00:00Z", "1850-01-01T00:00:00+14:00", "2199-12-31T23:59:59.999-23:59"],
  ["Pacific/Kiritimati", "Etc/GMT+12", "europe/london", "US/Pacific", "IST", "+01:00"],
  ["00000000-0000-0000-0000-000000000000", "-".repeat(36)],
  ["Oxlode", "Alderwick", "Crown League", "Emil Sorrel", "es", "zz-u-0"],
].flat();
const ODD_VALUES = [
  [undefined, null, true, [], [[]], [null], {}, { length: 1 }, "x".repeat(9000)],
  [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308, 1e-320],
].flat();
const ODD_BODIES = [
  ["", "{", "null", "[]", "7", "\ufeff{}", '{"__proto__":{"a":1}}', "a=%&b=\0"],
  "[".repeat(20_000) + "]".repeat(20_000),
]
  .flat()
  .map((text) => Buffer.from(text));

/** Set FUZZ_SCALE to try that many times more. */
export function sampleOf(arbitrary, count: number) {
  const numRuns = count * Number(process.env.FUZZ_SCALE ?? 1);
  return fc.sample(arbitrary, { numRuns, unbiased: true });
}

const variantsOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(variantsOf) ?? [schema];

/** Every place in a value of this schema, with the schema of what belongs there. */
function* placesIn(whole, path = []) {
  for (const schema of variantsOf(whole)) {
    yield { path, schema };
    const parts = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
    for (const [key, part] of parts) yield* placesIn(part, [...path, key]);
  }
}

/** Values that the description allows, and that reach the code behind it. */
function edgesOf(schema, ids: string[]) {
  const [type] = [schema.type].flat();
  if (schema.enum) return schema.enum;
  if (/^[gu]uid$/.test(schema.format)) return ids;
  if (type === "boolean") return [true, false];
  if (type === "array") return [[], (list) => [list, list].flat()];
  if (type === "object") return [{}];
  if (type !== "string") return [1, 2, schema.minimum ?? 0, schema.maximum ?? 2 ** 53 - 1];

  const longest = ["ﷺ", "😀"].map((letter) => letter.repeat(schema.maxLength ?? 100));
  const shape = new RegExp(schema.pattern ?? (schema.format?.startsWith("date") ? "^\\d{4}-" : ""));
  return [...ODD_TEXTS.filter((text) => shape.test(text)), ...longest];
}

function put(whole, [key, ...rest], value) {
  if (key === undefined) return typeof value === "function" ? value(whole) : value;
  const copy =
    typeof key === "number" ? [whole].flat() : { ...(typeof whole === "object" && whole) };
  copy[key] = put(copy[key], rest, value);
  return copy;
}

/** Seeded ways to spoil a route's input, more of them for a larger input. */
export function tamperingsFor({ input, method }: Operation, ids: string[]) {
  const places = [...placesIn(input)].filter(({ path }) => path.length > 1 || path[0] === "body");
  const bodies = method === "GET" ? [] : ODD_BODIES.map((body) => (good) => ({ ...good, body }));
  if (places.length === 0) return bodies;

  const change = fc.constantFrom(...places).chain(({ path, schema }) => {
    const allowed = { weight: 4, arbitrary: fc.constantFrom(...edgesOf(schema, ids)) };
    const value = fc.oneof(allowed, fc.constantFrom(...ODD_TEXTS), fc.constantFrom(...ODD_VALUES));
    return fc.tuple(fc.constant(path), value);
  });
  const changeLists = fc.array(change, { minLength: 1, maxLength: 2 });
  const spoil = (changes) => (good) =>
    changes.reduce((whole, [path, value]) => put(whole, path, value), good);
  return [...bodies, ...sampleOf(changeLists, Math.min(6 * places.length, 120)).map(spoil)];
}

function kindOf(value) {
  if (/^[\da-f-]{36}$/.test(value)) return "id";
  return /^\d{4}-\d\d-/.test(value) ? "date" : typeof value;
}

/** The cursor with each of its values in turn replaced by each odd one of the same kind. */
export function forgeriesOf(cursor: string) {
  const position = JSON.parse(Buffer.from(cursor, "base64url").toString());
  const paths = typeof position === "object" ? Object.keys(position) : [undefined];
  return paths.flatMap((key) => {
    const kind = kindOf(position[key] ?? position);
    const path = [Array.isArray(position) ? Number(key) : key];
    return [...ODD_TEXTS, ...ODD_VALUES]
      .filter((value) => kindOf(value) === kind)
      .map((value) =>
        Buffer.from(JSON.stringify(put(position, path, value))).toString("base64url"),
      );
  });
}
