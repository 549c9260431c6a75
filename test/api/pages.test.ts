import { languages } from "@brierly/shared/languages";
import { pageNames, pageRoutes } from "@brierly/shared/routes/pages";
import { describe, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";

const server = await serverForFile({
  settings: { COMPANY_NAME: "Hale & <Sons>", CONTACT_EMAIL: "privacy@example.com" },
});

describe("the public pages", () => {
  it.each(pageNames)("serves %s in every language, with a way to write to us", async (page) => {
    for (const lang of languages) {
      const html = await server.guest.call(pageRoutes[page], { query: { lang } });
      expect(html).toContain(`<html lang="${lang}">`);
      expect(html).toContain('href="mailto:privacy@example.com"');
      expect(html).not.toMatch(/\.sections\.|\{\{/);
    }
  });

  it("keeps the company's name as text", async () => {
    const html = await server.guest.call(pageRoutes.privacy, { query: {} });
    expect(html).toContain("Hale &amp; &lt;Sons&gt; runs this service");
  });

  it.each([
    ["fr-FR, es-MX;q=0.8, en;q=0.5", "Elimina tu cuenta"],
    ["de", "Delete your account"],
  ])("follows a browser that accepts %s", async (accepted, title) => {
    const headers = { "Accept-Language": accepted };
    const response = await fetch(server.url + pageRoutes.deletion.path, { headers });
    expect(await response.text()).toContain(`<h1>${title}</h1>`);
  });
});
