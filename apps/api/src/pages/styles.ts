import { tokenStyles } from "@brierly/shared/design/tokens";

import { fontStyles } from "./fonts";

export function pageStyles(): string {
  return `
    ${fontStyles()}
    ${tokenStyles()}
    :root { color-scheme: dark; background: var(--background); color: var(--text-soft); }
    body {
      max-width: 44rem; margin: 0 auto; padding: 16px 16px 32px;
      font: 500 1rem/1.6 Montserrat, system-ui, sans-serif; overflow-wrap: break-word;
    }
    header, nav { display: flex; flex-wrap: wrap; align-items: center; gap: 0 24px; }
    header { justify-content: space-between; }
    header a, nav a { padding: 10px 0; }
    nav { margin-top: 24px; }
    .brand { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; }
    h1, h2, .brand { color: var(--text); font-weight: 700; }
    h1 { margin: 32px 0 8px; font-size: 1.75rem; line-height: 1.15; }
    h1 + p { margin: 0 0 24px; }
    h2 { margin: 0 0 4px; font-size: 1rem; }
    section {
      margin-top: 12px; padding: 16px;
      background: var(--card); border: 1px solid var(--border); border-radius: 16px;
    }
    section p { margin: 0; font-size: 0.9375rem; white-space: pre-line; }
    a { color: var(--accent); }
    a[aria-current="true"] { color: var(--text-muted); text-decoration: none; }
  `;
}
