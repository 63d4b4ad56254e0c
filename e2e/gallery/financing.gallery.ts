import { expect } from "../support/app";
import {
  APPLICATION_FIELDS,
  attachPdf,
  createApplication,
  createLoan,
  decideApplications,
  LONG_TERMS,
} from "../support/financing";
import { captureWebPage, test } from "../support/gallery";
import { callApi, createCompany, createCustomer } from "../support/server";
import {
  approveAsSecondEmployee,
  fillConsoleFields,
  openStaffConsole,
  submitConsoleForm,
} from "../support/staff";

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
  await app.pressButton("Sözleşmeyi oku");
  await app.expectText("Murabaha satış sözleşmesi");
  await capture("FinancingContract", "offer");
  await app.pressButton(/Ödeme planı/);
  await capture("FinancingContract", "schedule");
  await app.pressButton("Kapat");
  await app.getButton("Teklifi kabul et").scrollIntoViewIfNeeded();
  await capture("FinancingContract", "acceptance");
  await app.pressButton("Teklifi kabul et");
  await app.fillFields({ "Onay kodu": "481" });
  await capture("FinancingCode", "typing");
  await app.enterCode(customer.phone);
  await app.expectText("Finansmanınız başladı");
  await capture("FinancingDetail", "accepted");
  await app.pressButton("Finansmanı görüntüle");
  await app.page.getByRole("tab", { name: "Bilgiler" }).click();
  await app.pressButton(/^Sözleşme/);
  await app.getText("Belge özeti").scrollIntoViewIfNeeded();
  await capture("FinancingContract", "accepted");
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

test("withdrawing an application", async ({ app, capture }) => {
  const customer = await createCustomer();
  const financingId = await createApplication(customer.customerNo);
  await app.signIn(customer);
  await app.navigate("FinancingDetail", { financingId });

  await app.pressButton(/Ödeme planı/);
  await app.pressButton(/^1\. taksit/);
  await capture("FinancingDetail", "schedule");
  await app.pressButton("Kapat");

  await app.pressButton("Başvuruyu geri çek");
  await app.expectText("Başvuru geri çekilsin mi?");
  await capture("FinancingDetail", "confirm-withdrawal");
  await app.pressButton("Evet, geri çek");
  await app.expectText("Başvuru geri çekildi");
  await app.getText("Başvuru geri çekildi").waitFor({ state: "hidden" });
  await app.getText("Başvurunuzu geri çektiniz").scrollIntoViewIfNeeded();
  await capture("FinancingDetail", "cancelled");
});

test("a company's offer with a long name and a twelve-digit amount", async ({ app, capture }) => {
  const { companyNo, users } = await createCompany();
  const financingId = await createApplication(companyNo, LONG_TERMS);
  await decideApplications(companyNo);
  await app.signIn(users.maker);
  await app.navigate("FinancingList");
  await app.expectText("Teklif hazır");
  await capture("FinancingList", "long-values");

  await app.navigate("FinancingDetail", { financingId });
  await app.expectText("yalnızca şirket yöneticisi");
  await capture("FinancingDetail", "admin-only");

  await app.navigate("FinancingForm", { amount: LONG_TERMS.amount, price: LONG_TERMS.amount });
  await app.expectText("vergiler dahil");
  await capture("FinancingForm", "long-values");
});

test("applications that fail to load", async ({ app, capture }) => {
  await app.interceptRequests("/financing", "fail");
  await app.signIn(await createCustomer());
  await app.navigate("FinancingList");
  await app.expectText("Tekrar dene");
  await capture("FinancingList", "error");

  await app.interceptRequests("/financing/loading", "hang");
  await app.navigate("FinancingDetail", { financingId: "loading" });
  await app.page.getByRole("progressbar").last().waitFor();
  await capture("FinancingDetail", "loading");
});

test("an application in review, and an expired offer", async ({ app, capture }) => {
  const customer = await createCustomer();
  const financingId = await createApplication(customer.customerNo);
  const token = await app.signIn(customer);
  const path = `/financing/${financingId}`;
  const application = await callApi("GET", path, undefined, token);
  const time = application.createdAt;

  const reviewed = { ...application, status: "reviewing", reviewStartedAt: time };
  await app.interceptRequests(path, reviewed);
  await app.navigate("FinancingDetail", { financingId });
  await app.expectText("Başvurunuz inceleniyor");
  await capture("FinancingDetail", "reviewing");

  await app.interceptRequests(path, {
    ...reviewed,
    status: "expired",
    decidedAt: time,
    closedAt: time,
  });
  await app.expectText("Teklifin süresi doldu");
  await capture("FinancingDetail", "expired");
});

test("a home's financed share, and documents in the form", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("FinancingForm", {
    product: "housing",
    price: "6000000.00",
    amount: "4000000.00",
    termMonths: 120,
    energyClass: "c",
    ownsHome: false,
  });
  await app.expectText("En fazla ₺4.200.000,00");
  await capture("FinancingForm", "housing");

  await app.pressButton(/Gelir belgesi/);
  await app.expectText("Fotoğraf çek");
  await capture("FinancingForm", "document-sources");
  await app.pressButton("Kapat");
  await attachPdf(app, /Satıcı faturası/, "proforma-fatura.pdf");
  await app.getButton(/Gelir belgesi/).scrollIntoViewIfNeeded();
  await capture("FinancingForm", "documents");
});

test("a requested document and a smaller offer", async ({ app, browser, capture }) => {
  const customer = await createCustomer();
  const financingId = await createApplication(customer.customerNo);
  await app.signIn(customer);
  await app.navigate("FinancingDetail", { financingId });
  await attachPdf(app, /Satıcı faturası/, "proforma-fatura.pdf");
  const staffPage = await openStaffConsole(browser);
  await staffPage.goto(`/staff/financing/${financingId}`);
  await submitConsoleForm(staffPage, "/review");
  await staffPage.locator("[name=kind]").selectOption("income_proof");
  await fillConsoleFields(staffPage, { note: "Son üç ayın bordrosu yeterlidir." });
  await submitConsoleForm(staffPage, "/request-document");
  await captureWebPage(staffPage, "StaffFinancing", "document-requested");
  await app.expectText("şu belge gerekiyor");
  await capture("FinancingDetail", "document-requested");

  await fillConsoleFields(staffPage, { amount: "90.000", term_months: "18" });
  await submitConsoleForm(staffPage, "/approve");
  await captureWebPage(staffPage, "StaffFinancing", "offer-pending");
  await approveAsSecondEmployee(browser, staffPage);
  await app.expectText("başvurunuzdan farklı");
  await app.getText("Teklifiniz hazır").scrollIntoViewIfNeeded();
  await capture("FinancingDetail", "changed-offer");

  await staffPage.goto("/staff/financing/arrears");
  await captureWebPage(staffPage, "StaffFinancing", "arrears");
});
