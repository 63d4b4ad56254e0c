import { decideAsAdmin } from "../support/corporate";
import { createLoan, LONG_TERMS } from "../support/financing";
import { test } from "../support/gallery";
import { listAccounts } from "../support/markets";
import { callApi, createCompany, createCustomer, createSession } from "../support/server";

async function repayLoan(token: string, loanId: string, installmentCount: number) {
  const { items } = await callApi("GET", "/accounts", undefined, token);
  const body = { loanId, accountId: items[0].id, installmentCount };
  const draft = await callApi("POST", "/loan-repayments/drafts", body, token);
  await callApi("POST", "/loan-repayments", { draftId: draft.id }, token);
}

test("a company's loans", async ({ app, capture, context }) => {
  const company = await createCompany("420000.00");
  const loanId = await createLoan(company.companyNo, { amount: "600000", termMonths: 24 });
  const repaidLoanId = await createLoan(company.companyNo, { amount: "40000", termMonths: 3 });
  await createLoan(company.companyNo, {
    amount: "850000",
    termMonths: 36,
    product: "vehicle",
    sellerName: "Trakya Otomotiv Sanayi ve Ticaret Ltd. Şti.",
  });
  const { token } = await createSession(company.users.admin);
  await repayLoan(token, loanId, 1);
  await repayLoan(token, loanId, 2);
  await repayLoan(token, repaidLoanId, 3);
  const adminToken = await app.signIn(company.users.admin);

  await app.navigate("Loans");
  await app.expectText("3/24 taksit ödendi");
  await capture("Loans", "loaded");

  await app.navigate("LoanDetail", { loanId });
  await app.pressButton(/^2\. taksit/);
  await capture("LoanDetail", "schedule");
  await app.page.getByRole("tab", { name: "Ödemeler" }).click();
  await app.expectText("2–3. taksitler");
  await capture("LoanDetail", "repayments");
  await app.page.getByRole("tab", { name: "Bilgiler" }).click();
  await capture("LoanDetail", "terms");

  await app.pressButton("Taksit öde");
  await app.page.getByRole("checkbox", { name: /Tümü/ }).click();
  await capture("LoanRepayment", "insufficient-funds");

  const accountId = (await listAccounts(adminToken)).TRY!.id;
  await app.navigate("RepaymentReview", { loanId, accountId, installmentCount: 21 });
  await app.getButton("Değiştir").waitFor();
  await capture("RepaymentReview", "refused");
  await app.pressButton("Değiştir");
  await app.page.getByRole("checkbox", { name: /Tümü/ }).click();
  await app.pressButton("Bir taksit artır");
  await capture("LoanRepayment", "loaded");

  await app.pressButton("Devam");
  await app.expectText("4–5. taksitler");
  await capture("RepaymentReview", "loaded");
  await app.pressButton("Ödemeyi onayla");
  await app.expectText("Taksit ödendi");
  await capture("RepaymentDetail", "paid");

  await app.navigate("Loans");
  await app.expectText("5/24 taksit ödendi");
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("Loans", "offline");
});

test("a maker's repayment", async ({ app, capture }) => {
  const company = await createCompany();
  const loanId = await createLoan(company.companyNo, { amount: "600000", termMonths: 24 });
  await app.signIn(company.users.maker);
  await app.navigate("LoanRepayment", { loanId });
  await app.pressButton("Devam");
  await app.expectText("Tutar limitinizin üzerinde");
  await capture("RepaymentReview", "needs-approval");

  const removeInterceptor = await app.rejectRequests(/^\/loan-repayments$/, "draft_expired");
  await app.pressButton("Onaya gönder");
  await app.expectText("Onay süresi doldu");
  await capture("RepaymentReview", "draft-expired");
  await removeInterceptor();
  await app.pressButton("Yeniden gözden geçir");

  await app.pressButton("Onaya gönder");
  await app.expectText("Ödeme onaya gönderildi");
  await capture("RepaymentDetail", "pending-approval");

  await app.navigate("LoanDetail", { loanId });
  await app.expectText("Ödemeyi gör");
  await capture("LoanDetail", "pending-repayment");
  await app.navigate("LoanRepayment", { loanId });
  await app.expectText("onay bekleyen bir ödemesi var");
  await capture("LoanRepayment", "pending-repayment");

  await decideAsAdmin(company, { decision: "reject", reason: "Vadesi gelince ödeyelim" });
  await app.signIn(company.users.maker);
  await app.navigate("LoanDetail", { loanId });
  await app.page.getByRole("tab", { name: "Ödemeler" }).click();
  await app.pressButton(/Reddedildi/);
  await app.expectText("Ödeme reddedildi");
  await capture("RepaymentDetail", "rejected");
});

test("a viewer's loan with a long name and a twelve-digit amount", async ({ app, capture }) => {
  const { companyNo, users } = await createCompany();
  const loanId = await createLoan(companyNo, LONG_TERMS);
  await app.signIn(users.viewer);
  await app.navigate("Loans");
  await app.expectText(LONG_TERMS.sellerName);
  await capture("Loans", "long-values");

  await app.navigate("LoanDetail", { loanId });
  await app.expectText("2. taksit");
  await capture("LoanDetail", "long-values");
  await app.page.getByRole("tab", { name: "Ödemeler" }).click();
  await app.expectText("Henüz ödeme yok");
  await capture("LoanDetail", "no-repayments");
});

test("an overdue loan", async ({ app, capture }) => {
  const customer = await createCustomer();
  const loanId = await createLoan(customer.customerNo);
  const token = await app.signIn(customer);
  const loan = await callApi("GET", `/loans/${loanId}`, undefined, token);
  loan.schedule[0].status = loan.schedule[1].status = "overdue";
  const arrears = { isOverdue: true, overdueInstallmentCount: 2, overdueAmount: "27364.42" };
  await app.interceptRequests(`/loans/${loanId}`, {
    ...loan,
    ...arrears,
    payoffAmount: "132061.96",
    withdrawalDeadline: null,
  });

  await app.navigate("LoanDetail", { loanId });
  await app.expectText("Gecikmede");
  await capture("LoanDetail", "overdue");
});

test("loans without data", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("Loans");
  await app.expectText("Finansmanınız yok");
  await capture("Loans", "empty");

  await app.interceptRequests("/loans/loading", "hang");
  await app.navigate("LoanDetail", { loanId: "loading" });
  await capture("LoanDetail", "loading");

  await app.interceptRequests("/loans/failing", "fail");
  await app.navigate("LoanDetail", { loanId: "failing" });
  await app.expectText("Tekrar dene");
  await capture("LoanDetail", "error");
});

test("automatic payment, and closing early", async ({ app, capture }) => {
  const customer = await createCustomer("150000.00");
  const loanId = await createLoan(customer.customerNo, { hasCollection: false });
  await app.signIn(customer);
  await app.navigate("LoanDetail", { loanId });
  await app.expectText("otomatik ödensin mi?");
  await capture("LoanDetail", "collection-undecided");
  await app.pressButton("Otomatik ödemeyi ayarla");
  await app.expectText("Taksitleri otomatik öde");
  await capture("LoanCollection", "on");
  await app.pressButton("Kaydet");
  await app.expectText("Otomatik ödeme açık");
  await app.getText("Otomatik ödeme açık").waitFor({ state: "hidden" });

  await app.pressButton(/Cayma hakkını kullan/);
  await app.expectText("sözleşme sona erer");
  await capture("LoanRepayment", "withdrawal");
  await app.navigate("LoanDetail", { loanId });
  await app.pressButton(/Erken kapat/);
  await app.expectText("Taksit sayısı");
  await capture("LoanRepayment", "payoff");
  await app.pressButton("Devam");
  await app.expectText("Erken ödeme indirimi");
  await capture("RepaymentReview", "payoff");
  await app.pressButton("Ödemeyi onayla");
  await app.expectText("Finansmanınız kapandı");
  await capture("RepaymentDetail", "payoff");

  await app.pressButton("Tamam");
  await app.expectText("Kapanış yazısı");
  await capture("LoanDetail", "repaid");
  await app.pressButton(/Kapanış yazısı/);
  await app.expectText("İlgili makama");
  await capture("ClosureLetter", "loaded");
});
