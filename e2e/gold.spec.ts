import { type AppDriver, expect, test } from "./support/app";
import { chooseBranch, openOrderInConsole } from "./support/gold";
import { createInvestor, listAccounts, selectOption, selectTab } from "./support/markets";
import { callApi, type Customer } from "./support/server";
import { openStaffConsole } from "./support/staff";

async function confirmOrder(app: AppDriver, customer: Customer) {
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(customer.phone);
  await app.getButton("Siparişi iptal et").waitFor();
}

test("a bar is ordered from an account and delivered against the delivery code", async ({
  app,
  browser,
}) => {
  const customer = await createInvestor({ XAU: "6" });
  const token = await app.signIn(customer);
  await app.navigate("GoldOrders");
  await app.pressButton("Sipariş ver");
  await selectOption(app, "5 gr");
  await chooseBranch(app);
  await confirmOrder(app, customer);
  const [order] = (await callApi("GET", "/gold-orders", undefined, token)).items;

  const staffPage = await openStaffConsole(browser);
  await openOrderInConsole(staffPage, order.reference);
  await staffPage.getByRole("button", { name: "Hazırlamaya başla" }).click();
  await staffPage.getByRole("button", { name: "Teslime hazır" }).click();
  // The tracking screen polls every 30 seconds, so the code appears without a manual refresh.
  const deliveryCode = await app.getText(/^[0-9]{3} [0-9]{3}$/).innerText({ timeout: 45_000 });
  await staffPage.getByLabel("Teslimat kodu").fill(deliveryCode);
  await staffPage.getByRole("button", { name: "Teslim et" }).click();

  await expect(staffPage.getByText("Teslim edildi").first()).toBeVisible();
  expect((await listAccounts(token)).XAU?.balance).toBe("1.00");
  await staffPage.close();
});

test("buying the missing gold returns to the order", async ({ app }) => {
  await app.signIn(await createInvestor({ XAU: "2" }));
  await app.navigate("GoldOrderForm");
  await selectOption(app, "5 gr");

  await app.pressButton("Altın al");
  await app.pressButton(/^3,00.gr altın al$/);
  await app.pressButton("Tamam");

  await app.expectText("Toplam 5 gr");
  await app.expectText(/Kullanılabilir 5,00.gr/);
});

test("an order paid by card is cancelled with a full refund", async ({ app }) => {
  const customer = await createInvestor();
  const token = await app.signIn(customer);
  await app.navigate("GoldOrderForm");
  await selectTab(app, "Kart");
  await selectTab(app, "Adrese teslim");
  await app.pressButton(/^İl:/);
  await selectOption(app, "Ankara");
  await app.fillFields({ "Açık adres": "Kızılay Mah. İzmir Cad. No: 8 D: 3, Çankaya" });
  await confirmOrder(app, customer);
  expect((await listAccounts(token)).TRY?.balance).not.toBe("100000.00");

  await app.pressButton("Siparişi iptal et");
  await app.pressButton("Evet, iptal et");

  await app.expectText("Ödemenin tamamı iade edildi.");
  expect((await listAccounts(token)).TRY?.balance).toBe("100000.00");
});
