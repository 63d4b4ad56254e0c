import { test as base, expect, type Locator, type Page } from "@playwright/test";

import type { RootRoutes } from "@/app/navigation/routes";

import { API_PORT, API_URL } from "./environment";
import { createSession, type Credentials, getLatestCode } from "./server";

/**
 * Drives the app through its UI. Locators filter by `visible`, because screens lower in the
 * navigation stack stay mounted.
 */
export class AppDriver {
  constructor(readonly page: Page) {}

  async open(): Promise<void> {
    await this.page.goto(`/?automation&apiPort=${API_PORT}`);
    await this.page.waitForFunction(() => globalThis.kervanAutomation?.getRouteName());
  }

  /** Opens the app signed in, skipping the sign-in screens. Returns the session token. */
  async signIn(credentials: Credentials): Promise<string> {
    // A previous user's stored session would race with this one.
    if (this.page.url().startsWith("http")) await this.clearStorage();
    const [session] = await Promise.all([createSession(credentials), this.open()]);
    await this.page.evaluate((value) => globalThis.kervanAutomation?.startSession(value), session);
    await this.page.waitForFunction(
      () => globalThis.kervanAutomation?.getRouteName() !== "Welcome",
    );
    return session.token;
  }

  /** Clears localStorage from a page outside the app, which could otherwise store its session. */
  private async clearStorage(): Promise<void> {
    await this.page.goto("/metadata.json");
    await this.page.evaluate(() => localStorage.clear());
  }

  async navigate<Name extends keyof RootRoutes>(
    name: Name,
    params?: RootRoutes[Name],
  ): Promise<void> {
    const route = { name: name as string, params: params as object | undefined };
    await this.page.evaluate(
      (target) => globalThis.kervanAutomation?.navigate(target.name, target.params),
      route,
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true }).filter({ visible: true });
  }

  getField(name: string): Locator {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator("input, textarea"))
      .filter({ visible: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).last().click();
  }

  async fillFields(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) await this.getField(name).fill(value);
  }

  async enterCode(phone: string): Promise<void> {
    const input = this.getField("Onay kodu");
    await input.waitFor();
    await input.fill(await getLatestCode(phone));
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  /**
   * Makes requests to `pathname` hang, return 503 or return a body. Returns a function that removes
   * the route.
   */
  async interceptRequests(pathname: string | RegExp, outcome: "hang" | "fail" | object) {
    const isMatch = (url: URL) =>
      url.origin === API_URL &&
      (typeof pathname === "string" ? url.pathname === pathname : pathname.test(url.pathname));
    const headers = { "Access-Control-Allow-Origin": "*" };
    await this.page.route(isMatch, async (route) => {
      if (outcome === "fail") await route.fulfill({ status: 503, headers });
      else if (outcome !== "hang") await route.fulfill({ json: outcome, headers });
    });
    return () => this.page.unroute(isMatch);
  }

  /**
   * Makes requests to `pathname` fail with `errorCode`. Returns a function that removes the route.
   */
  async rejectRequests(pathname: RegExp, errorCode: string) {
    const isMatch = (url: URL) => url.origin === API_URL && pathname.test(url.pathname);
    const headers = { "Access-Control-Allow-Origin": "*" };
    const response = { status: 409, contentType: "application/problem+json", headers };
    const json = { status: response.status, errorCode };
    await this.page.route(isMatch, (route) => route.fulfill({ ...response, json }));
    return () => this.page.unroute(isMatch);
  }

  /**
   * Overrides `fields` in the responses to `pathname`, to hold a transient state for a screenshot.
   */
  async overrideFields(pathname: RegExp, fields: object): Promise<void> {
    await this.page.route(
      (url) => url.origin === API_URL && pathname.test(url.pathname),
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
      },
    );
  }
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, use) => {
    const uncaughtErrors: string[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
