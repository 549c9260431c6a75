import { html } from "hono/html";

import type { Table } from "../wording";

/** Made by the `html` tag, which escapes every value put into it. */
export type Markup = ReturnType<typeof html>;

export function card(title: string, note: string, body: Markup): Markup {
  return html`<section class="card">
    <h2>${title}</h2>
    <p>${note}</p>
    ${body}
  </section>`;
}

function tableRow([name, ...figures]: readonly string[], featured?: string): Markup {
  return html`<tr class="${name === featured ? "featured" : ""}">
    <th scope="row">${name}</th>
    ${figures.map((figure) => html`<td>${figure}</td>`)}
  </tr>`;
}

export function table({ headings, rows }: Table, featured?: string): Markup {
  return html`<div class="scrolls" tabindex="0">
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map((row) => tableRow(row, featured))}
      </tbody>
    </table>
  </div>`;
}
