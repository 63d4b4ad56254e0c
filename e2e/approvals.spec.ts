import { expect, test } from "./support/app";
import {
  createCompanyWithPayments,
  decideAsAdmin,
  PACKAGING_PAYMENT,
  YARN_PAYMENT,
} from "./support/corporate";
import { callApi, createCompany, listSms, OTHER_BANK_IBAN, sendRequest } from "./support/server";

const APPROVALS_TAB = { screen: "ApprovalsTab" } as const;

test("Approval routing", async ({ app, page }) => {
  const { maker, approver } = (await createCompany("100000.00", "10000.00")).users;
  const approvalsTab = page.getByRole("tab", { name: /Onaylar/ });
  const makerToken = await app.signIn(maker);
  await app.navigate("TransferForm", { toIban: OTHER_BANK_IBAN, toName: "Mehmet Işık" });
  await app.fillFields({ Tutar: "15.000" });
  await app.pressButton("Devam");
  await app.pressButton(/kod gönder/);
  await app.enterCode(maker.phone);
  await app.expectText("Transfer onaya gönderildi");

  const { items } = await callApi("GET", "/transfers", undefined, makerToken);
  expect(items).toMatchObject([{ status: "pending_approval", amount: "15000.00" }]);
  await app.pressButton("Tamam");
  await expect(page.getByRole("tab", { name: /Menü/ })).toBeVisible();
  await expect(approvalsTab).toHaveCount(0);

  await app.signIn(approver);
  await approvalsTab.click();
  await expect(app.getButton(/₺15\.000,00.*Mehmet Işık.*Hazırlayan Can Öztürk/)).toBeVisible();
});

test("the tab's badge counts the pending items", async ({ app, page }) => {
  const { users } = await createCompanyWithPayments([PACKAGING_PAYMENT, YARN_PAYMENT]);

  await app.signIn(users.approver);

  await expect(page.getByRole("tab", { name: /Onaylar/ })).toContainText("2");
});

test("approving sends the transfer and empties the list", async ({ app }) => {
  const { approver } = (await createCompanyWithPayments([PACKAGING_PAYMENT])).users;
  await app.signIn(approver);
  await app.navigate("Tabs", APPROVALS_TAB);

  await app.pressButton("Onayla");
  await app.enterCode(approver.phone);

  await app.expectText("Transfer gönderildi");
  await app.pressButton("Tamam");
  await app.expectText("Onay bekleyen işlem yok");
});

test("the maker gets the reason of a rejection", async ({ app }) => {
  const { users, makerToken } = await createCompanyWithPayments([PACKAGING_PAYMENT]);
  await app.signIn(users.approver);
  await app.navigate("Tabs", APPROVALS_TAB);

  await app.pressButton("Reddet");
  await app.fillFields({ Gerekçe: "Fatura gelmedi" });
  await app.pressButton("Devam");
  await app.enterCode(users.approver.phone);

  await app.expectText("İşlem reddedildi");
  const notifications = await sendRequest("GET", "/notifications", undefined, makerToken);
  expect(await notifications.text()).toContain("Gerekçe: Fatura gelmedi");
});

test("one code decides several items, with a result for each", async ({ app }) => {
  const payments = [PACKAGING_PAYMENT, YARN_PAYMENT];
  const { approver } = (await createCompanyWithPayments(payments, "60000.00")).users;
  await app.signIn(approver);
  await app.navigate("Tabs", APPROVALS_TAB);

  await app.pressButton("Seç");
  await app.pressButton("Tümünü seç");
  await app.pressButton("Onayla");
  await app.enterCode(approver.phone);

  await app.expectText("2 işlemden 1 tanesi onaylandı");
  await app.expectText("Bakiye yetersiz. ₺25.445,92 eksik.");
  expect((await listSms(approver.phone))[0]?.text).toContain("85.412,40 TL tutarındaki 2 ödemeyi");
});

test("a repayment above the limit is approved like a transfer", async ({ app }) => {
  const { companyNo, users, makerToken } = await createCompanyWithPayments([]);
  const callAsMaker = (method: string, path: string, body?: object) =>
    callApi(method, path, body, makerToken);
  await callApi("POST", "/dev/loans", {
    customerNo: companyNo,
    amount: "180000.00",
    termMonths: 12,
  });
  const draft = await callAsMaker("POST", "/loan-repayments/drafts", {
    loanId: (await callAsMaker("GET", "/loans")).items[0].id,
    accountId: (await callAsMaker("GET", "/accounts")).items[0].id,
    installmentCount: 1,
  });
  await callAsMaker("POST", "/loan-repayments", { draftId: draft.id });
  await app.signIn(users.approver);
  await app.navigate("Tabs", APPROVALS_TAB);

  await app.pressButton(/Finansman ödemesi/);
  await app.pressButton("Onayla");
  await app.enterCode(users.approver.phone);

  await app.expectText("İşlem onaylandı");
  expect((await callAsMaker("GET", `/loan-repayments/${draft.id}`)).status).toBe("paid");
});

test("an item that someone else decided meanwhile is refused", async ({ app }) => {
  const company = await createCompanyWithPayments([PACKAGING_PAYMENT]);
  await app.signIn(company.users.approver);
  await app.navigate("Tabs", APPROVALS_TAB);
  await app.pressButton("Onayla");
  await app.getField("Onay kodu").waitFor();

  await decideAsAdmin(company, { decision: "approve" });
  await app.enterCode(company.users.approver.phone);

  await app.expectText("Bu işlem artık onay beklemiyor.");
});
