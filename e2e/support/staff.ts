import { type Browser, expect, type Page } from "@playwright/test";

import { API_URL } from "./environment";

interface StaffUser {
  username: string;
  password: string;
  phone: string;
  consoleUrl: string;
}

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

/** Creates a staff user, and returns a desktop page of their own at the console's sign-in. */
export async function openStaffSignIn(browser: Browser, apiUrl = API_URL) {
  const response = await fetch(`${apiUrl}/dev/staff-users`, { method: "POST" });
  const user: StaffUser = await response.json();
  const page = await browser.newPage({ baseURL: user.consoleUrl, viewport: DESKTOP_VIEWPORT });
  await page.goto("/staff");
  return { page, user };
}

export async function submitStaffPassword(page: Page, user: StaffUser): Promise<void> {
  await page.getByLabel("Kullanıcı adı").fill(user.username);
  await page.getByLabel("Parola").fill(user.password);
  await page.getByRole("button", { name: "Devam" }).click();
  await page.getByLabel("Kod").waitFor();
}

export async function readLatestCode(apiUrl: string, phone: string): Promise<string> {
  const { items } = await (await fetch(`${apiUrl}/dev/sms?phone=${phone}`)).json();
  return items.find((sms: { otpCode: string | null }) => sms.otpCode).otpCode;
}

/** Returns the Turkish console, signed in as a new staff user. Close the page after use. */
export async function openStaffConsole(browser: Browser, apiUrl = API_URL): Promise<Page> {
  const { page, user } = await openStaffSignIn(browser, apiUrl);
  await submitStaffPassword(page, user);
  await page.getByLabel("Kod").fill(await readLatestCode(apiUrl, user.phone));
  await page.getByRole("button", { name: "Giriş yap" }).click();
  await expect(page.getByRole("button", { name: "Güvenli Çıkış" })).toBeVisible();
  return page;
}
