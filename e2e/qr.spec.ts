import { formatIban } from "@/utils/iban";

import { expect, test } from "./support/app";
import { openCardsTab } from "./support/cards";
import { completeAtmSession, denyCamera, scanCode } from "./support/qr";
import { createCustomer } from "./support/server";

test("Camera denied", async ({ app }) => {
  await app.signIn(await createCustomer());
  await denyCamera(app);

  await app.navigate("QrScan");

  await app.expectText("ATM ve ödeme karekodlarını okumak için kameraya erişmemiz gerekiyor.");
  await expect(app.getButton("Ayarları aç")).toBeVisible();
});

test("Frozen card", async ({ app, page }) => {
  await app.signIn(await createCustomer("500.00"));
  await openCardsTab(app);
  const saved = page.waitForResponse((response) => response.request().method() === "PATCH");
  await app.pressButton("Dondur");
  await saved;

  await scanCode(app, "Shop till");
  await app.pressButton("₺348,90 öde");

  await app.expectText("Bu kart dondurulmuş");
});

test("a code without an amount is paid with the typed one", async ({ app }) => {
  await app.signIn(await createCustomer("500.00"));
  await scanCode(app, "Shop sticker without an amount");

  await app.fillFields({ Tutar: "42,5" });
  await app.pressButton("₺42,50 öde");

  await app.expectText("Ödeme yapıldı");
  await app.pressButton("Tamam");
  await app.expectText("₺457,50");
});

test("a withdrawal waits for the ATM and then lowers the balance", async ({ app }) => {
  await app.signIn(await createCustomer("500.00"));
  await scanCode(app, "ATM");
  await app.fillFields({ Tutar: "200" });
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve para çek");
  await app.expectText("Paranızı ATM'den alın");

  await completeAtmSession(app, "200");

  await app.expectText("Para çekildi");
  await app.pressButton("Tamam");
  await app.expectText("₺300,00");
});

test("a deposit credits what the ATM counted", async ({ app, page }) => {
  await app.signIn(await createCustomer("500.00"));
  await scanCode(app, "ATM");
  await page.getByRole("tab", { name: "Para yatır" }).click();
  await app.fillFields({ Tutar: "200" });
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve para yatır");

  await completeAtmSession(app, "250");

  await app.expectText("Para yatırıldı");
  await app.pressButton("Tamam");
  await app.expectText("₺750,00");
});

test("a receive code opens a prefilled transfer on another phone", async ({ app, page }) => {
  await app.signIn(await createCustomer("0", "Ayşe Çağrı"));
  await app.navigate("ReceiveQr");
  const codeResponse = page.waitForResponse(
    (response) =>
      /receive-code.*amount=/.test(response.url()) && response.request().method() === "GET",
  );
  await app.fillFields({ Tutar: "125,50" });
  const { payload, iban } = await (await codeResponse).json();
  await app.interceptRequests("/dev/qr-codes", { "Received code": payload });
  await page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
  await app.signIn(await createCustomer("500.00"));

  await scanCode(app, "Received code");

  await expect(app.getField("Alıcı IBAN")).toHaveValue(formatIban(iban));
  await expect(app.getField("Alıcı adı")).toHaveValue("Ayşe Çağrı");
  await expect(app.getField("Tutar")).toHaveValue("125,50");
});
