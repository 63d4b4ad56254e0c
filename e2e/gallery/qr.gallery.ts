import { issueCreditCard, LONG_NAME } from "../support/cards";
import { test } from "../support/gallery";
import { selectTab } from "../support/markets";
import { completeAtmSession, denyCamera, scanCode } from "../support/qr";
import { callApi, createCustomer } from "../support/server";

test("scanning", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("QrScan");
  await app.expectText("Shop till");
  await capture("QrScan", "ready");

  await app.pressButton("Feneri aç");
  await app.pressButton("Expired code");
  await app.expectText("Bu karekodun süresi dolmuş");
  await capture("QrScan", "refused");

  await app.page.context().setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("QrScan", "offline");
});

test("scanning without permission", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await denyCamera(app);
  await app.navigate("QrScan");
  await app.expectText("Kamera izni gerekli");
  await capture("QrScan", "permission-denied");
});

test("paying a merchant", async ({ app, page, capture }) => {
  const customer = await createCustomer("41068.20");
  await issueCreditCard(customer);
  const token = await app.signIn(customer);
  const { items } = await callApi("GET", "/cards", undefined, token);
  await callApi("PATCH", `/cards/${items[1].id}`, { frozen: true }, token);
  await scanCode(app, "Shop till");
  await app.expectText("₺348,90 öde");
  await capture("QrMerchant", "loaded");

  await app.pressButton(/^Ödeme kartı/);
  await page.getByRole("radio", { name: /Banka kartı/ }).click();
  await app.pressButton("₺348,90 öde");
  await app.expectText("Bu kart dondurulmuş");
  await capture("QrMerchant", "frozen-card");

  await app.pressButton(/^Ödeme kartı/);
  await page.getByRole("radio", { name: /Kredi kartı/ }).click();
  await app.pressButton("₺348,90 öde");
  await app.expectText("Ödeme yapıldı");
  await capture("QrResult", "paid");
});

test("a merchant session that has expired", async ({ app, capture }) => {
  const token = await app.signIn(await createCustomer());
  const payload = (await callApi("GET", "/dev/qr-codes"))["Short code"];
  const session = await callApi("POST", "/qr/sessions", { payload }, token);
  await app.interceptRequests(`/qr/sessions/${session.id}`, {
    ...session,
    expiresAt: session.createdAt,
  });
  await app.navigate("QrMerchant", { sessionId: session.id });
  await app.expectText("Yeniden okut");
  await capture("QrMerchant", "expired");
});

test("a merchant's code without an amount", async ({ app, capture }) => {
  await app.signIn(await createCustomer("41068.20"));
  await scanCode(app, "Shop sticker without an amount");
  await app.fillFields({ Tutar: "42,50" });
  await app.getButton("₺42,50 öde").waitFor();
  await capture("QrMerchant", "typed-amount");
});

test("withdrawing cash", async ({ app, capture }) => {
  await app.signIn(await createCustomer("41068.20"));
  await scanCode(app, "ATM");
  await app.fillFields({ Tutar: "1.505" });
  await app.pressButton("Devam");
  await app.expectText("katı olmalı");
  await capture("QrAtm", "invalid-amount");

  await app.fillFields({ Tutar: "1500" });
  await app.pressButton("Devam");
  await app.expectText("Onayla ve para çek");
  await capture("QrAtm", "review");

  await app.pressButton("Onayla ve para çek");
  await app.expectText("Paranızı ATM'den alın");
  await capture("QrResult", "waiting");

  await completeAtmSession(app, "1500");
  await app.expectText("Para çekildi");
  await capture("QrResult", "withdrawn");
});

test("cancelling a withdrawal", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await scanCode(app, "ATM without deposits");
  await app.pressButton("₺200");
  await capture("QrAtm", "withdrawal-only");

  await app.pressButton("Devam");
  await app.pressButton("Onayla ve para çek");
  await app.pressButton("İşlemi iptal et");
  await app.expectText("İşlem iptal edildi");
  await capture("QrResult", "cancelled");
});

test("receiving by QR", async ({ app, capture }) => {
  await app.signIn(await createCustomer("41068.20"));
  await app.navigate("ReceiveQr");
  await app.fillFields({ Tutar: "250" });
  await app.expectText("Elif Yıldız · ₺250,00");
  await capture("ReceiveQr", "with-amount");

  await app.fillFields({ Tutar: "999.999.999.999" });
  await app.expectText("yüksek bir tutar istenemez");
  await capture("ReceiveQr", "amount-too-large");
});

test("receiving with a long name and the largest amount", async ({ app, capture }) => {
  await app.signIn(await createCustomer("999999999999.99", LONG_NAME));
  await app.navigate("ReceiveQr");
  await app.fillFields({ Tutar: "9.999.999.999,99" });
  await app.expectText("₺9.999.999.999,99");
  await capture("ReceiveQr", "long-values");
});

test("depositing cash", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await scanCode(app, "ATM");
  await selectTab(app, "Para yatır");
  await app.pressButton("₺500");
  await capture("QrAtm", "deposit");

  await app.pressButton("Devam");
  await app.pressButton("Onayla ve para yatır");
  await app.expectText("Parayı ATM'ye yerleştirin");
  await capture("QrResult", "waiting-for-deposit");
});
