import { type Browser, expect, type Page } from "@playwright/test";

import type { Language } from "@/utils/text";

import { API_URL } from "./environment";

interface StaffUser {
  username: string;
  password: string;
  phone: string;
  consoleUrl: string;
}

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

/** Creates a staff user, and returns a new desktop page at the console's sign-in form. */
export async function openStaffSignIn(browser: Browser, apiUrl = API_URL, name?: string) {
  const response = await fetch(`${apiUrl}/dev/staff-users`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ name }),
  });
  const user: StaffUser = await response.json();
  const page = await browser.newPage({ baseURL: user.consoleUrl, viewport: DESKTOP_VIEWPORT });
  await page.goto("/staff");
  return { page, user };
}

/** Switches the console from its default, Turkish, to `language`. */
export async function selectConsoleLanguage(page: Page, language: Language): Promise<void> {
  if (language === "en") await page.getByRole("button", { name: "English" }).click();
  await expect(page.locator("html")).toHaveAttribute("lang", language);
}

/** Finds the fields by their `name` attribute, which is the same in both languages. */
export async function fillConsoleFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`[name=${name}]`).fill(value);
  }
}

/** Submits the form whose action ends with `actionSuffix`, and waits for the next page. */
export async function submitConsoleForm(page: Page, actionSuffix: string): Promise<void> {
  const loadEvent = page.waitForEvent("load");
  await page.locator(`form[action$="${actionSuffix}"] button`).click();
  await loadEvent;
}

export async function submitStaffPassword(page: Page, { username, password }: StaffUser) {
  await fillConsoleFields(page, { username, password });
  await submitConsoleForm(page, "/sign-in");
}

export async function readLatestCode(apiUrl: string, phone: string): Promise<string> {
  const { items } = await (await fetch(`${apiUrl}/dev/sms?phone=${phone}`)).json();
  return items.find((sms: { otpCode: string | null }) => sms.otpCode).otpCode;
}

/** Returns the Turkish console, signed in as a new staff user. Close the page after use. */
export async function openStaffConsole(
  browser: Browser,
  apiUrl = API_URL,
  name?: string,
): Promise<Page> {
  const { page, user } = await openStaffSignIn(browser, apiUrl, name);
  await submitStaffPassword(page, user);
  await fillConsoleFields(page, { otp_code: await readLatestCode(apiUrl, user.phone) });
  await submitConsoleForm(page, "/sign-in/code");
  await expect(page.getByRole("button", { name: "Güvenli Çıkış" })).toBeVisible();
  return page;
}

/** Approves the request that `requesterPage` shows, as another staff user. */
export async function approveAsSecondEmployee(
  browser: Browser,
  requesterPage: Page,
  apiUrl = API_URL,
): Promise<void> {
  const page = await openStaffConsole(browser, apiUrl, "Kerem Yalçın");
  await page.goto(requesterPage.url());
  await submitConsoleForm(page, "/approve");
  await expect(page.getByRole("status")).toHaveText("Talep onaylandı ve uygulandı.");
  await page.close();
}

/** Fills in `reason` and submits the form with the button whose value is `intent`. */
export async function submitConsoleIntent(page: Page, intent: string, reason: string) {
  const button = `button[value=${intent}]`;
  await page.locator(`form:has(${button}) [name=reason]`).fill(reason);
  const loadEvent = page.waitForEvent("load");
  await page.locator(button).click();
  await loadEvent;
}
