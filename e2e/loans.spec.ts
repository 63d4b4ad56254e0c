import { type AppDriver, expect, test } from "./support/app";
import { createLoan } from "./support/financing";
import { callApi, createCompany, createCustomer } from "./support/server";

async function openRepaymentReview(app: AppDriver, extraInstallmentCount = 0) {
  await app.page.getByRole("tab", { name: "Menü" }).click();
  await app.pressButton(/Finansmanlarım/);
  await app.pressButton("Taksit öde");
  for (let count = 0; count < extraInstallmentCount; count++) {
    await app.pressButton("Bir taksit artır");
  }
  await app.pressButton("Devam");
}

test("an individual repays two installments", async ({ app }) => {
  const customer = await createCustomer("30000.00");
  await createLoan(customer.customerNo, { amount: "100000" });
  const token = await app.signIn(customer);

  await openRepaymentReview(app, 1);
  await app.pressButton("Ödemeyi onayla");

  await app.expectText("1–2. taksitler");
  await app.pressButton("Tamam");
  await app.expectText("2/12 taksit ödendi");
  const { items } = await callApi("GET", "/accounts", undefined, token);
  // Two installments of 11,401.85, discounted by one and by two months.
  expect(items[0].balance).toBe("8855.32");
});

test("a repayment above the maker's limit waits for approval and can be cancelled", async ({
  app,
}) => {
  const company = await createCompany("100000.00", "10000.00");
  await createLoan(company.companyNo, { amount: "150000" });
  await app.signIn(company.users.maker);

  await openRepaymentReview(app);
  await app.expectText("Tutar limitinizin üzerinde");
  await app.pressButton("Onaya gönder");
  await app.expectText("Ödeme onaya gönderildi");
  await app.pressButton("Ödemeyi iptal et");
  await app.expectText("Ödeme iptal edilsin mi?");
  await app.pressButton("Evet, iptal et");

  await app.expectText("Ödeme iptal edildi");
});

test("a saved repayment opens the review of the next installment", async ({ app }) => {
  const customer = await createCustomer("30000.00");
  await createLoan(customer.customerNo, { amount: "100000" });
  await app.signIn(customer);
  await openRepaymentReview(app);
  await app.pressButton("Ödemeyi onayla");
  await app.pressButton("İşlemi kaydet");
  await app.pressButton("Kaydet");
  await app.pressButton("Tamam");

  await app.navigate("SavedTransactions");
  await app
    .getButton(/^İhtiyaç finansmanı/)
    .first()
    .click();

  await app.expectText("2. taksit");
  await expect(app.getButton("Ödemeyi onayla")).toBeEnabled();
});

test("a viewer sees the schedule and no repay button", async ({ app }) => {
  const company = await createCompany();
  const loanId = await createLoan(company.companyNo);
  await app.signIn(company.users.viewer);

  await app.navigate("LoanDetail", { loanId });

  await app.expectText("12. taksit");
  await expect(app.getButton("Taksit öde")).toHaveCount(0);
});

test("a withdrawal on the first day costs the principal and ends in a closure letter", async ({
  app,
}) => {
  const customer = await createCustomer("120000.00");
  const loanId = await createLoan(customer.customerNo, { amount: "120000", termMonths: 36 });
  await app.signIn(customer);
  await app.navigate("LoanDetail", { loanId });

  await app.pressButton(/Cayma hakkını kullan/);
  await app.pressButton("Devam");
  await app.expectText("₺147.379,03");
  await app.pressButton("Ödemeyi onayla");
  await app.expectText("Finansmanınız kapandı");
  await app.pressButton("Tamam");
  await app.pressButton(/Kapanış yazısı/);

  await app.expectText("cayma hakkını");
});
