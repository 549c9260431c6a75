/** Each keeps a contrast of 4.5 or more under the initials. */
const crestColors = [
  "#17754F",
  "#5B47C2",
  "#1C64B4",
  "#A84B17",
  "#AD3566",
  "#8A5F0A",
  "#13707D",
  "#8A3A93",
  "#AB2F3E",
  "#566E1A",
  "#3A4CA6",
  "#4A5F6E",
] as const;

export function initialsOf(name: string): string {
  const words = name.split(/[\s.-]+/).filter(Boolean);
  const [first = [], ...others] = words.map((word) => Array.from(word));
  const last = others.at(-1);
  const letters = last ? [first[0], last[0]] : first.slice(0, 2);
  return letters.join("").toUpperCase();
}

export function crestColorOf(name: string): (typeof crestColors)[number] {
  let hash = 0;
  for (const letter of name) hash = (hash * 31 + letter.charCodeAt(0)) % 65_521;
  return crestColors[hash % crestColors.length] ?? crestColors[0];
}
