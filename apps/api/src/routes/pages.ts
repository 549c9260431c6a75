import { languageOf, languages, type Language } from "@brierly/shared/languages";
import { pageNames, pageRoutes, type PageName } from "@brierly/shared/routes/pages";
import { accepts } from "hono/accepts";

import type { Dependencies } from "../dependencies";
import type { HttpContext } from "../http/context";
import { endpoint, type Endpoint } from "../http/endpoint";
import { renderPage } from "../pages/render-page";

const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

function browserLocale(context: HttpContext): string {
  return accepts(context, {
    header: "Accept-Language",
    supports: [...languages],
    default: "en",
    match: (wanted) => wanted.find(({ type }) => type.startsWith(languageOf(type)))?.type ?? "en",
  });
}

function pageEndpoint({ settings }: Dependencies, page: PageName): Endpoint {
  const rendered: Partial<Record<Language, string>> = {};
  return endpoint(pageRoutes[page], async ({ query, context }) => {
    const language = languageOf(query.lang ?? browserLocale(context));
    context.header("Content-Security-Policy", CONTENT_POLICY);
    rendered[language] ??= await renderPage(page, language, settings);
    return rendered[language];
  });
}

export function pageEndpoints(dependencies: Dependencies): Endpoint[] {
  return pageNames.map((page) => pageEndpoint(dependencies, page));
}
