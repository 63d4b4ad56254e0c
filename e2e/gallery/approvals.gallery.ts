import { PAYROLL, uploadFile } from "../support/bulk";
import {
  createCompanyWithPayments,
  decideAsAdmin,
  goBack,
  PACKAGING_PAYMENT,
  YARN_PAYMENT,
} from "../support/corporate";
import { createLoan } from "../support/financing";
import { test } from "../support/gallery";
import { callApi, createCompany } from "../support/server";

const APPROVALS_TAB = { screen: "ApprovalsTab" } as const;
const CARRIER_PAYMENT = { toName: "Marmara Lojistik Ltd. Şti.", amount: "27640.00" };

test("deciding", async ({ app, capture, context, page }) => {
  const payments = [CARRIER_PAYMENT, YARN_PAYMENT, PACKAGING_PAYMENT];
  const { approver } = (await createCompanyWithPayments(payments, "70000.00")).users;
  await app.signIn(approver);
  await app.navigate("Tabs", APPROVALS_TAB);
  await app.expectText("Bekleyen (3)");
  await app.expectText("Ege Ambalaj");
  await capture("ApprovalsTab", "pending");

  await app.pressButton(/Ege Ambalaj/);
  await app.expectText("Onayınızı bekliyor");
  await capture("ApprovalDetail", "pending");

  await goBack(app);
  await app.pressButton("Seç");
  await page.getByRole("checkbox", { name: /Ege Ambalaj/ }).click();
  await page.getByRole("checkbox", { name: /Çukurova/ }).click();
  await capture("ApprovalsTab", "selecting");

  await app.pressButton("Onayla");
  await app.fillFields({ "Onay kodu": "48" });
  await capture("ApprovalCode", "batch");

  await app.enterCode(approver.phone);
  await app.expectText("2 işlemden 1 tanesi onaylandı");
  await capture("ApprovalResults", "partly-approved");

  await app.pressButton("Tamam");
  await app.pressButton("Vazgeç");
  await capture("ApprovalsTab", "insufficient-funds");

  await app.pressButton(/Ege Ambalaj/);
  await app.expectText("bu ödemeye yetmiyor");
  await capture("ApprovalDetail", "insufficient-funds");

  await app.pressButton("Reddet");
  await page.getByRole("checkbox", { name: "Belge eksik" }).click();
  await app.expectText("IBAN");
  await capture("ApprovalReject", "filled");

  await app.pressButton("Devam");
  await app.fillFields({ "Onay kodu": "48" });
  await capture("ApprovalCode", "rejecting");

  await app.enterCode(approver.phone);
  await app.expectText("İşlem reddedildi");
  await capture("ApprovalDetail", "rejected");

  await app.pressButton("Tamam");
  await page.getByRole("tab", { name: "Geçmiş" }).click();
  await app.expectText("Onaylandı");
  await capture("ApprovalsTab", "history");

  await app.pressButton(/Çukurova/);
  await app.expectText("İşlem onaylandı");
  await capture("ApprovalDetail", "approved");

  await app.pressButton("Tamam");
  await page.getByRole("tab", { name: /Bekleyen/ }).click();
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("ApprovalsTab", "offline");
});

test("a long name and a twelve-digit amount", async ({ app, capture, page }) => {
  const payment = { toName: "Güneydoğu Anadolu Tekstil İhracatçı A.Ş.", amount: "123456789012.34" };
  const company = await createCompanyWithPayments([payment, payment], "900000000000.00");
  await decideAsAdmin(company, { decision: "reject", reason: "Mükerrer ödeme" });
  await app.signIn(company.users.approver);
  await app.navigate("Tabs", APPROVALS_TAB);
  await app.expectText("Güneydoğu");
  await capture("ApprovalsTab", "long-values");

  await page.getByRole("tab", { name: "Geçmiş" }).click();
  await app.expectText("Reddedildi");
  await capture("ApprovalsTab", "long-history");

  await app.pressButton(/Güneydoğu/);
  await app.expectText("İşlem reddedildi");
  await capture("ApprovalDetail", "long-values");
});

test("a repayment and a bulk payment", async ({ app, capture }) => {
  const { companyNo, users } = await createCompany("500000.00");
  const loanId = await createLoan(companyNo, { amount: "600000", termMonths: 24 });
  await app.signIn(users.maker);
  await app.navigate("LoanRepayment", { loanId });
  await app.pressButton("Devam");
  await app.pressButton("Onaya gönder");
  await app.expectText("Ödeme onaya gönderildi");
  await app.navigate("BulkPayments");
  await uploadFile(app, PAYROLL);
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(users.maker.phone);
  await app.getButton("Ödemeyi iptal et").waitFor();

  await app.signIn(users.approver);
  await app.navigate("Tabs", APPROVALS_TAB);
  await app.expectText("Finansman ödemesi");
  await capture("ApprovalsTab", "other-kinds");

  await app.pressButton(/Toplu ödeme/);
  await app.expectText("Onayınızı bekliyor");
  await capture("ApprovalDetail", "bulk-payment");

  await goBack(app);
  await app.pressButton("Seç");
  await app.pressButton("Tümünü seç");
  await app.pressButton("Onayla");
  await app.enterCode(users.approver.phone);
  await app.expectText("2 işlem onaylandı");
  await capture("ApprovalResults", "approved");
});

test("approvals without data", async ({ app, capture, page }) => {
  const { approver } = (await createCompany()).users;
  const states = [
    ["loading", "hang", page.getByRole("progressbar")],
    ["error", "fail", app.getButton("Tekrar dene")],
    ["empty", { items: [], nextCursor: null }, app.getButton("Geçmişi gör")],
  ] as const;
  await app.open();
  for (const [state, outcome, marker] of states) {
    await app.interceptRequests("/approvals", outcome);
    await app.signIn(approver);
    await app.navigate("Tabs", APPROVALS_TAB);
    await marker.last().waitFor();
    await capture("ApprovalsTab", state);
  }

  await app.pressButton("Geçmişi gör");
  await app.expectText("Henüz sonuçlanan işlem yok");
  await capture("ApprovalsTab", "empty-history");
});

for (const [status, headline] of [
  ["cancelled", "İşlem geri çekildi"],
  ["expired", "Onay süresi doldu"],
] as const) {
  test(`an approval that is ${status}`, async ({ app, capture }) => {
    const { users } = await createCompanyWithPayments([PACKAGING_PAYMENT]);
    const token = await app.signIn(users.approver);
    const [{ id }] = (await callApi("GET", "/approvals", undefined, token)).items;
    const approval = await callApi("GET", `/approvals/${id}`, undefined, token);
    await app.interceptRequests(`/approvals/${id}`, { ...approval, status });
    await app.navigate("ApprovalDetail", { approvalId: id });
    await app.expectText(headline);
    await capture("ApprovalDetail", status);
  });
}
