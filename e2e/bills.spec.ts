import { expect, test } from "./support/app";
import { confirmPayment, generateNumber, issueBill, lookUpNumber } from "./support/bills";
import { decideAsAdmin } from "./support/corporate";
import { listAccounts } from "./support/markets";
import { callApi, createCompany, createCustomer } from "./support/server";

test("a bill is paid, saved and put on automatic payment", async ({ app }) => {
  const customer = await createCustomer("1000.00");
  const token = await app.signIn(customer);
  await lookUpNumber(app, await issueBill("412.60"));
  await confirmPayment(app, customer);
  await app.expectText("Ödeme tamamlandı");

  await app.pressButton("Numarayı kaydet");
  await app.fillFields({ "Fatura adı": "Ev elektrik" });
  await app.pressButton("Kaydet");
  await app.pressButton("Kayıtlı faturayı aç");
  await app.pressButton(/^Otomatik ödeme/);
  await app.fillFields({ "Fatura başına üst limit": "750" });
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(customer.phone);

  await app.expectText("Fatura başına en çok ₺750,00");
  expect((await listAccounts(token)).TRY?.balance).toBe("587.40");
});

test("a saved bill is deleted", async ({ app }) => {
  const token = await app.signIn(await createCustomer());
  const body = { billerId: "lodos-elektrik", subscriberNumber: generateNumber(), name: "Yazlık" };
  await callApi("POST", "/bill-subscriptions", body, token);
  await app.navigate("Bills");
  await app.pressButton(/^Yazlık/);

  await app.pressButton("Adını değiştir veya sil");
  await app.pressButton("Sil");
  await app.pressButton("Evet, sil");

  await app.expectText("Kayıtlı faturanız yok");
});

test("a payment that the biller rejects is refunded", async ({ app }) => {
  const customer = await createCustomer("1000.00");
  const token = await app.signIn(customer);
  await lookUpNumber(app, await issueBill("412.60", generateNumber("1111")));

  await confirmPayment(app, customer);

  await app.expectText("Ödeme iade edildi");
  expect((await listAccounts(token)).TRY?.balance).toBe("1000.00");
});

test("a company's bill above the limit is paid after its approval", async ({ app }) => {
  const company = await createCompany();
  const token = await app.signIn(company.users.maker);
  await lookUpNumber(app, await issueBill("15000.00"));
  await confirmPayment(app, company.users.maker);
  await app.expectText("Onaya gönderildi");

  await decideAsAdmin(company, { decision: "approve" });

  expect((await listAccounts(token)).TRY?.balance).toBe("85000.00");
});

test("zakat is given to a charity from its result", async ({ app }) => {
  const customer = await createCustomer("2000000.00");
  await app.signIn(customer);
  await app.navigate("Zakat");
  await app.pressButton("Zekâtımı gönder");
  await app.pressButton(/^Bir Lokma/);
  await expect(app.getField("Tutar")).toHaveValue("50.000,00");

  await confirmPayment(app, customer);

  await app.expectText("Zekât · Ödendi");
});
