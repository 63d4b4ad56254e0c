import { expect, test } from "./support/app";
import { createCompanyWithPayments, YARN_PAYMENT } from "./support/corporate";
import { callApi, createCustomer, createSession, sendTransfer } from "./support/server";
import { confirmTransfer, createSchedule } from "./support/transfers";

test("a shortfall on Home is covered from another account", async ({ app }) => {
  const customer = await createCustomer("5000.00");
  const { token } = await createSession(customer);
  const account = await callApi("POST", "/accounts", { currency: "TRY" }, token);
  await createSchedule(token, customer.phone, 5, {
    fromAccountId: account.id,
    amount: "1200.00",
    frequency: "once",
  });
  await app.signIn(customer);
  await app.expectText("bakiye yetmeyecek");

  await app.pressButton("Para aktar");
  await confirmTransfer(app, customer);
  await app.pressButton("Tamam");

  await app.expectText("Otomatik");
  await expect(app.getText("bakiye yetmeyecek")).toBeHidden();
});

test("an action is found from the Menu by a synonym", async ({ app }) => {
  await app.signIn(await createCustomer());
  await app.page.getByRole("tab", { name: "Menü" }).click();
  await app.pressButton("İşlem, kişi veya tutar ara");

  await app.fillFields({ "İşlem, kişi veya tutar ara": "dolar bozdur" });
  await app.pressButton(/Döviz ve altın/);

  await app.expectText("Al / Sat");
});

test("a statement's search for an amount continues over all time", async ({ app }) => {
  const customer = await createCustomer("30000.00");
  await sendTransfer((await createSession(customer)).token, customer.phone, { amount: "27500.00" });
  await app.signIn(customer);
  await app.pressButton(/^Cari hesap/);
  await app.fillFields({ "Hareketlerde ara": "27.500" });
  await app.expectText("Aranan dönem: Son 1 ay");

  await app.pressButton("Tüm zamanlarda ara");
  await app.expectText("TÜM ZAMANLAR");
  await app.pressButton(/Mehmet Işık.*27\.500,00/);

  await app.expectText("Yeniden gönder");
});

test("an approver opens a pending payment from Home", async ({ app }) => {
  const company = await createCompanyWithPayments([YARN_PAYMENT]);
  await app.signIn(company.users.approver);
  await app.expectText("Onayınızı bekleyenler");

  await app.pressButton(/^Çukurova İplik/);

  await app.expectText("Onay detayı");
});
