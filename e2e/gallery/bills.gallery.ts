import { buildBillPayment } from "@/dev/api/bills";
import logins from "@/dev/logins.json";

import { generateNumber, issueBill, lookUpNumber } from "../support/bills";
import { test } from "../support/gallery";
import { callApi, createCompany, createCustomer, createSession } from "../support/server";

test("paying a bill", async ({ app, capture }) => {
  const customer = await createCustomer("25000.00");
  await app.signIn(customer);
  await app.navigate("Bills");
  await app.expectText("Kayıtlı faturanız yok");
  await capture("Bills", "empty");
  await app.pressButton("Fatura öde");
  await app.expectText("Lodos Elektrik");
  await capture("Billers", "bills");

  await app.pressButton(/^Lodos Elektrik/);
  await app.fillFields({ "Sözleşme numarası": generateNumber("0000") });
  await app.pressButton("Sorgula");
  await app.expectText("Kurum bu numarayı bulamadı");
  await capture("BillLookup", "not-found");

  await lookUpNumber(app, await issueBill("812.45", await issueBill("745.10", undefined, -12)));
  await capture("BillForm", "bills");
  await app.pressButton("Devam");
  await app.expectText("Ödeme aracı");
  await capture("BillReview", "bill");
  await app.pressButton("Onayla ve kod gönder");
  await app.fillFields({ "Onay kodu": "481" });
  await capture("BillCode", "typing");
  await app.enterCode(customer.phone);
  await app.expectText("Ödeme tamamlandı");
  await capture("BillReceipt", "paid");
});

test("automatic payment", async ({ app, capture }) => {
  const customer = await createCustomer("25000.00");
  const token = await app.signIn(customer);
  const subscriberNumber = await issueBill("1840.25");
  const body = { billerId: "lodos-elektrik", subscriberNumber, name: "Ev elektrik" };
  const { id } = await callApi("POST", "/bill-subscriptions", body, token);
  await app.navigate("BillSubscription", { subscriptionId: id });
  await app.pressButton(/^Otomatik ödeme/);
  await app.fillFields({ "Fatura başına üst limit": "1500" });
  await capture("BillInstruction", "filled");
  await app.pressButton("Onayla ve kod gönder");
  await app.fillFields({ "Onay kodu": "481" });
  await capture("BillInstructionCode", "typing");
  await app.enterCode(customer.phone);
  await app.expectText("üst limitinizi aşıyor");
  await app.getText("Otomatik ödeme kaydedildi").waitFor({ state: "hidden" });
  await capture("BillSubscription", "above-cap");
});

test("a top-up, zakat and a refund", async ({ app, capture }) => {
  await app.signIn(await createCustomer("25000.00"));
  await app.navigate("BillForm", { billerId: "turna-hazir", subscriberNumber: "5324182736" });
  await app.pressButton("₺250");
  await capture("BillForm", "top-up");

  await app.navigate("Billers", { kind: "donation", zakatAmount: "18420.75" });
  await app.expectText("Bir Lokma");
  await capture("Billers", "zakat");
  await app.pressButton(/^Bir Lokma/);
  await app.expectText("Zekât olarak ilet");
  await capture("DonationForm", "zakat");

  const payment = buildBillPayment({
    status: "refunded",
    rejectReason: "already_paid",
    billNumber: "2027010001",
    dueDate: "2027-01-20",
  });
  await app.interceptRequests(`/bill-payments/${payment.id}`, payment);
  await app.navigate("BillReceipt", { paymentId: payment.id });
  await app.expectText("Ödeme iade edildi");
  await capture("BillReceipt", "refunded");
});

test("the seeded individual's bills", async ({ app, capture }) => {
  await app.signIn(logins.individual);
  await app.navigate("Bills");
  await app.expectText("Son ödemeler");
  await capture("Bills", "loaded");
  await app.pressButton(/^Ev elektrik/);
  await app.expectText("Fatura başına en çok");
  await capture("BillSubscription", "automatic");
  await app.navigate("BillHistory");
  await app.expectText("Sarnıç Su");
  await capture("BillHistory", "loaded");
});

test("a company's bill above its maker's limit", async ({ app, capture }) => {
  const { maker } = (await createCompany()).users;
  await app.signIn(maker);
  await lookUpNumber(app, await issueBill("48260.90"));
  await capture("BillForm", "company");
  await app.pressButton("Devam");
  await app.expectText("limitinizi aşıyor");
  await capture("BillReview", "needs-approval");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(maker.phone);
  await app.expectText("Onaya gönderildi");
  await capture("BillReceipt", "pending-approval");
  await app.pressButton("Geri çek");
  await capture("BillReceipt", "cancel-sheet");
});

test("a company viewer's bills", async ({ app, capture }) => {
  const { maker, viewer } = (await createCompany()).users;
  const { token } = await createSession(maker);
  const subscriberNumber = await issueBill("48260.90");
  const body = { billerId: "lodos-elektrik", subscriberNumber, name: "Fabrika elektrik" };
  await callApi("POST", "/bill-subscriptions", body, token);
  await app.signIn(viewer);
  await app.navigate("Bills");
  await app.expectText("Fabrika elektrik");
  await capture("Bills", "company-viewer");
  await app.pressButton(/^Fabrika elektrik/);
  await app.expectText("Ödenecek faturalar");
  await capture("BillSubscription", "company-viewer");
});

test("bills that are loading or fail to load", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.interceptRequests("/bill-subscriptions", "hang");
  await app.navigate("Bills");
  await capture("Bills", "loading");
  await app.interceptRequests("/billers", "hang");
  await app.pressButton("Fatura öde");
  await capture("Billers", "loading");
  await app.interceptRequests("/bills/lookup", "fail");
  await app.navigate("BillForm", { billerId: "lodos-elektrik", subscriberNumber: "4002183765" });
  await app.expectText("Tekrar dene");
  await capture("BillForm", "error");
  await app.navigate("BillHistory");
  await app.expectText("Henüz ödeme yok");
  await capture("BillHistory", "empty");
});

test("bills while offline", async ({ app, capture, context }) => {
  await app.signIn(logins.individual);
  await app.navigate("Bills");
  await app.expectText("Son ödemeler");
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("Bills", "offline");
  await context.setOffline(false);

  await lookUpNumber(app, await issueBill("812.45"));
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("BillForm", "offline");
});
