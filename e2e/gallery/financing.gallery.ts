import { expect } from "../support/app";
import {
  APPLICATION_FIELDS,
  createApplication,
  createLoan,
  decideApplications,
} from "../support/financing";
import { captureWebPage, test } from "../support/gallery";
import { callApi, createCustomer } from "../support/server";
import { openStaffConsole } from "../support/staff";

/** The payment stand-in rejects an IBAN that ends in six zeros. */
const REJECTED_IBAN = "TR170006200000000001000000";

test("applying and accepting", async ({ app, capture }) => {
  const customer = await createCustomer();
  await app.signIn(customer);
  await app.navigate("FinancingList");
  await app.expectText("Finansman başvurunuz yok");
  await capture("FinancingList", "empty");

  await app.pressButton("Yeni başvuru");
  await app.pressButton("Devam");
  await app.expectText("Tutarı girin.");
  await capture("FinancingForm", "missing-fields");
  await app.fillFields({ ...APPLICATION_FIELDS, "Vade (ay)": "48" });
  await app.expectText("vade en fazla 36 ay");
  await app.getField("Satış fiyatı").click();
  await capture("FinancingForm", "term-too-long");
  await app.fillFields({ "Vade (ay)": "12" });
  await app.expectText("₺11.401,85");
  await capture("FinancingForm", "filled");

  await app.pressButton("Devam");
  await app.expectText("Toplam ödeme");
  await capture("FinancingForm", "review");
  await app.pressButton("Başvuruyu gönder");
  await app.expectText("Başvurunuz alındı");
  await capture("FinancingDetail", "submitted");

  await decideApplications(customer.customerNo);
  await app.expectText("Teklifiniz hazır");
  await capture("FinancingDetail", "approved");
  await app.pressButton("Teklifi kabul et");
  await app.fillFields({ "Onay kodu": "481" });
  await capture("FinancingCode", "typing");
  await app.enterCode(customer.phone);
  await app.expectText("Finansmanınız başladı");
  await capture("FinancingDetail", "accepted");
});

test("applications in several states", async ({ app, capture }) => {
  const customer = await createCustomer();
  const { customerNo } = customer;
  const financingId = await createApplication(customerNo, {
    product: "housing",
    amount: "4500000",
    termMonths: 120,
  });
  await decideApplications(customerNo, "Taksit tutarı, beyan edilen gelire göre yüksek.");
  await createApplication(customerNo, { product: "vehicle", amount: "320000", termMonths: 36 });
  await decideApplications(customerNo);
  await createApplication(customerNo);
  await app.signIn(customer);

  await app.navigate("FinancingList");
  await app.expectText("Teklif hazır");
  await capture("FinancingList", "loaded");

  await app.navigate("FinancingDetail", { financingId });
  await app.expectText("Başvurunuz onaylanmadı");
  await capture("FinancingDetail", "rejected");
});

test("a seller who could not be paid", async ({ app, capture }) => {
  const customer = await createCustomer();
  const loanId = await createLoan(customer.customerNo, {
    amount: "60000",
    sellerIban: REJECTED_IBAN,
  });
  const token = await app.signIn(customer);
  const getLoanStatus = async () =>
    (await callApi("GET", `/loans/${loanId}`, undefined, token)).status;
  await expect.poll(getLoanStatus, { timeout: 60_000 }).toBe("cancelled");

  await app.navigate("FinancingList");
  await app.pressButton(/İhtiyaç finansmanı/);
  await app.expectText("Satıcıya ödeme yapılamadı");
  await capture("FinancingDetail", "payment-failed");

  await app.navigate("LoanDetail", { loanId });
  await app.expectText("bu finansman iptal edildi");
  await capture("LoanDetail", "cancelled");
});

test("the console's financing page", async ({ browser }) => {
  const customer = await createCustomer();
  const financingId = await createApplication(customer.customerNo);
  const page = await openStaffConsole(browser);

  await page.goto("/staff/financing");
  await captureWebPage(page, "StaffFinancing", "list");

  await page.goto(`/staff/financing/${financingId}`);
  await page.getByRole("button", { name: "İncelemeye al" }).click();
  await page.getByLabel("Ret gerekçesi").waitFor();
  await captureWebPage(page, "StaffFinancing", "review");
});
