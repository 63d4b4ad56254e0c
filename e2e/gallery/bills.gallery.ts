import { buildBillPayment } from "@/dev/api/bills";
import logins from "@/dev/logins.json";

import { generateNumber, issueBill, lookUpNumber } from "../support/bills";
import { test } from "../support/gallery";
import { callApi, createCustomer } from "../support/server";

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

  const payment = buildBillPayment({ status: "refunded", rejectReason: "already_paid" });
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
