import { languages, type Language } from "@brierly/shared/languages";
import { pageNames, pageRoutes, type PageName } from "@brierly/shared/routes/pages";
import { html, raw } from "hono/html";

import type { MembershipSettings } from "../settings/membership";
import { resources, translatorFor, type Translate } from "../translate";
import { pageStyles } from "./styles";

type Markup = ReturnType<typeof html>;

const logo = html`<svg aria-hidden="true" width="24" height="24" viewBox="0 0 24 24">
  <rect x="1" y="1" width="6" height="22" rx="3" fill="var(--accent)" />
  <rect x="9" y="13" width="6" height="10" rx="3" fill="var(--draw)" />
  <rect x="17" y="8" width="6" height="15" rx="3" fill="var(--away)" />
</svg>`;

function section(heading: string, content: string | Markup): Markup {
  return html`<section>
    <h2>${heading}</h2>
    <p>${content}</p>
  </section>`;
}

function sections(page: PageName, translate: Translate, settings: MembershipSettings): Markup[] {
  const { COMPANY_NAME: company, CONTACT_EMAIL: email } = settings;
  const written = Object.keys(resources.en.pages[page].sections).map((name) => {
    const key = `pages:${page}.sections.${name}`;
    return section(translate(`${key}.heading`), translate(`${key}.text`, { company }));
  });

  const emailLink = html`<a href="mailto:${email}">${email}</a>`;
  const contact = email
    ? html`${translate("pages:contact.inAppOrEmail")} ${emailLink}`
    : translate("pages:contact.inApp");
  return [...written, section(translate("pages:contact.heading"), contact)];
}

function languageLink(language: Language): Markup {
  const name = resources[language].pages.languageName;
  return html`<a href="?lang=${language}" lang="${language}">${name}</a>`;
}

function pageLink(page: PageName, language: Language, isCurrent: boolean): Markup {
  const address = `${pageRoutes[page].path}?lang=${language}`;
  const { title } = resources[language].pages[page];
  return html`<a href="${address}" aria-current="${String(isCurrent)}">${title}</a>`;
}

export async function renderPage(
  page: PageName,
  language: Language,
  settings: MembershipSettings,
): Promise<string> {
  const translate = translatorFor(language);
  const title = translate(`pages:${page}.title`);
  const markup = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Brierly</title>
        ${raw(`<style>${pageStyles()}</style>`)}
      </head>
      <body>
        <header>
          <span class="brand">${logo} Brierly</span>
          ${languages.filter((other) => other !== language).map(languageLink)}
        </header>
        <main>
          <h1>${title}</h1>
          <p>${translate(`pages:${page}.summary`)}</p>
          ${sections(page, translate, settings)}
        </main>
        <nav>${pageNames.map((other) => pageLink(other, language, other === page))}</nav>
      </body>
    </html>`;
  return String(markup);
}
