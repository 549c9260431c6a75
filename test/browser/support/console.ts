import { ensureStaff, testStaff } from "@brierly/dev/test-staff";
import type { StaffRole } from "@brierly/shared/schemas/staff";
import type { Locator, Page } from "@playwright/test";

import { expect, test as base } from "./fixtures";

export async function signInToConsole(desk: Page, role: StaffRole) {
  await desk.getByLabel("Username").fill(testStaff[role].username);
  await desk.getByLabel("Password").fill(testStaff[role].password);
  await press(desk, "Sign in");
  await expect(desk.getByRole("navigation", { name: "Pages" })).toBeVisible();
}

export function press(within: Page | Locator, name: string) {
  return within.getByRole("button", { name, exact: true }).click();
}

export async function pickName(within: Locator, label: string, name: string) {
  await within.getByRole("combobox", { name: label, exact: true }).fill(name);
  await within.getByRole("listbox").getByText(name, { exact: true }).click();
}

/** Any breach of the content security policy, and any uncaught error, fails the test. */
export const test = base.extend<{ openConsole(role: StaffRole, path?: string): Promise<Page> }>({
  async openConsole({ context, server }, use) {
    const faults: string[] = [];
    await use(async (role, path = "") => {
      await ensureStaff(server.dependencies, testStaff[role]);
      const desk = await context.newPage();
      await desk.setViewportSize({ width: 1440, height: 900 });
      desk.on("pageerror", (error) => faults.push(error.message));
      await desk.exposeFunction("reportViolation", (fault: string) => faults.push(fault));
      await desk.addInitScript(() => {
        addEventListener("securitypolicyviolation", (event) =>
          globalThis.reportViolation(`${event.violatedDirective} ${event.blockedURI}`),
        );
      });
      await desk.goto(`${server.url}/console${path}`);
      await signInToConsole(desk, role);
      return desk;
    });
    expect(faults).toEqual([]);
  },
});

export { expect };
