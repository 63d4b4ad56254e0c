import type { Page } from "@playwright/test";

import { expect, test } from "./support/app";
import { API_URL } from "./support/environment";
import { createCustomer } from "./support/server";

const OFFLINE_TEXT = "Çevrimdışısınız; işlemler için bağlantı gerekir.";

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test("Offline Home", async ({ app, context }) => {
  await app.signIn(await createCustomer("500.00"));
  await app.expectText("₺500,00");

  await context.setOffline(true);

  await app.expectText(OFFLINE_TEXT);
  await app.expectText("Son güncelleme");
  await app.expectText("₺500,00");
  await expect(app.getButton("Gönder")).toBeDisabled();
});

test("reconnecting enables transfers again", async ({ app, context }) => {
  await app.signIn(await createCustomer("500.00"));
  await app.expectText("₺500,00");
  await context.setOffline(true);
  await app.expectText(OFFLINE_TEXT);

  await context.setOffline(false);

  await expect(app.getButton("Gönder")).toBeEnabled();
});

test("a relaunch without the API shows the cached balances", async ({ app, page }) => {
  await app.signIn(await createCustomer("500.00"));
  await app.expectText("₺500,00");
  const readCache = () => page.evaluate(() => localStorage.getItem("cache/customer"));
  const earlierCache = await readCache();
  await app.navigate("SignInHistory");
  await expect.poll(readCache).not.toBe(earlierCache);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await app.open();

  await app.expectText("₺500,00");
  await app.expectText("Son güncelleme");
});

test("signing out leaves no customer data in storage", async ({ app, page }) => {
  await app.signIn(await createCustomer());
  await expect.poll(() => readStorage(page)).toContain("cache/customer");

  await app.navigate("Profile");
  await app.pressButton("Güvenli Çıkış");

  await expect.poll(() => readStorage(page)).not.toMatch(/cache\/customer|secure\/session/);
});

test("five idle minutes show a warning, then sign out with the reason", async ({ app, page }) => {
  await page.clock.install();
  await app.signIn(await createCustomer("500.00"));
  await app.expectText("₺500,00");

  await page.clock.fastForward("04:30");
  await app.expectText("Hâlâ burada mısınız?");
  await page.clock.fastForward("00:30");

  await app.expectText("oturumunuzu güvenle kapattık");
});

test("a touch renews the server's session", async ({ app, page }) => {
  await app.signIn(await createCustomer("500.00"));
  const renewal = page.waitForResponse("**/auth/session/renew");

  await app.getText("₺500,00").click();

  expect((await renewal).ok()).toBe(true);
});
