import { expect, test } from "./support/app";
import { issueCreditCard, makePurchase, openCardsTab } from "./support/cards";
import { createCustomer } from "./support/server";

test("a purchase shows in the limit, the spending and the installments", async ({ app }) => {
  const customer = await createCustomer();
  await makePurchase(await issueCreditCard(customer, "5000"), "electronics", "900", 3);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.expectText("₺4.100,00");
  await app.expectText(/^Alışveriş$/);

  await app.pressButton(/^Gelecek taksitler/);

  await app.expectText("Taksit 3/3");
});

test("turning online purchases off declines the next one", async ({ app, page }) => {
  const customer = await createCustomer();
  const cardToken = await issueCreditCard(customer);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton("Tercihler");

  const saved = page.waitForResponse((response) => response.request().method() === "PATCH");
  await page.getByRole("switch", { name: "İnternet alışverişi" }).click();
  await saved;

  expect(await makePurchase(cardToken, "books", "100")).toBe("Declined: online_disabled.");
});

test("swiping shows the next card's figures", async ({ app, page }) => {
  const customer = await createCustomer("500.00");
  await issueCreditCard(customer);
  await app.signIn(customer);
  await openCardsTab(app);

  await page.getByRole("tab", { name: /^Kredi kartı/ }).hover();
  await page.mouse.wheel(400, 0);

  await expect(page.getByRole("tab", { name: /^Banka kartı/ })).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await expect(app.getButton("İşlemler")).toBeVisible();
});

test("a PIN is set with a one-time code", async ({ app }) => {
  const customer = await createCustomer();
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton("Şifre");

  await app.fillFields({ "Yeni şifre": "7395", "Şifre tekrarı": "7395" });
  await app.enterCode(customer.phone);

  await app.expectText("Kart şifreniz değişti");
});

test("paying the due debt frees the limit", async ({ app, page }) => {
  const customer = await createCustomer("500.00");
  await makePurchase(await issueCreditCard(customer, "5000"), "electronics", "900", 3);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton("Borç öde");

  await page.getByRole("radio", { name: /Güncel borç/ }).click();
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve öde");
  await app.pressButton("Tamam");

  await app.expectText("₺4.400,00");
});

test("a purchase declined by a control leads to the controls", async ({ app }) => {
  const customer = await createCustomer();
  await makePurchase(await issueCreditCard(customer), "hotel_abroad", "100");
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton(/Hotel/);

  await app.pressButton("Kart tercihleri");

  await app.expectText("Türkiye dışındaki iş yerleri");
});
