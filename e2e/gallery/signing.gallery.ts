import {
  createCompanyWithPayments,
  goBack,
  PACKAGING_PAYMENT,
  YARN_PAYMENT,
} from "../support/corporate";
import { captureWebPage, GALLERY_LANGUAGES, test } from "../support/gallery";
import { createCompany, createSession, sendTransfer } from "../support/server";
import {
  changeUser,
  createCompanyWithTwoAdmins,
  fillViewerPromotion,
  openBankRequest,
  requireTwoApprovers,
} from "../support/signing";
import { selectConsoleLanguage } from "../support/staff";

const APPROVALS_TAB = { screen: "ApprovalsTab" } as const;

test("a change that needs approval", async ({ app, browser, capture }) => {
  const { users, secondAdmin } = await createCompanyWithTwoAdmins(browser);
  await app.signIn(users.admin);
  await fillViewerPromotion(app, "2.000.000,00");
  await app.expectText("onaylayınca geçerli olur");
  await capture("CompanyUserEdit", "will-wait");

  await app.pressButton("Devam");
  await app.expectText("kendi limitinizi aşıyor");
  await capture("CompanyUserEdit", "will-wait-code");

  await app.enterCode(users.admin.phone);
  await app.expectText("onayı bekleniyor");
  await capture("CompanyChange", "requested");

  await app.signIn(secondAdmin);
  await app.navigate("CompanyUsers");
  await app.expectText("onayınızı bekliyor");
  await capture("CompanyUsers", "pending-change");

  await app.pressButton(/onayınızı bekliyor/);
  await app.getButton("Onayla").waitFor();
  await capture("CompanyChange", "to-decide");

  await app.pressButton("Reddet");
  await app.fillFields({ Gerekçe: "İmza sirkülerinde bu yetki yok." });
  await capture("CompanyChangeDecision", "reason");

  await app.pressButton("Devam");
  await app.fillFields({ "Onay kodu": "48" });
  await capture("CompanyChangeDecision", "code");

  await app.enterCode(secondAdmin.phone);
  await app.expectText("Değişiklik reddedildi");
  await capture("CompanyChange", "rejected");

  await app.navigate("ActivityLog");
  await app.pressButton("Filtrele");
  await app.page.getByRole("checkbox", { name: "Yetkiler" }).click();
  await capture("ActivityLog", "filter");

  await app.pressButton("Uygula");
  await app.expectText("Rol: İzleyici → Onaylayan");
  await capture("ActivityLog", "filtered");
});

test("a stale form, and a user's waiting payments", async ({ app, browser, capture, page }) => {
  const { users, secondAdmin, companyNo } = await createCompanyWithTwoAdmins(browser);
  const { token } = await createSession(users.maker);
  for (const payment of [PACKAGING_PAYMENT, YARN_PAYMENT]) {
    await sendTransfer(token, users.maker.phone, payment);
  }
  await app.signIn(users.admin);
  await app.navigate("CompanyUsers");
  await app.pressButton(/Selin Kaya/);
  await app.pressButton("Düzenle");
  await app.fillFields({ "Ad soyad": "Selin Yılmaz" });
  await changeUser(secondAdmin, "Selin Kaya", { isActive: false });
  await app.pressButton("Devam");
  await app.expectText("Yapan: Murat Demir");
  await capture("CompanyUserEdit", "stale");

  await changeUser(users.admin, "Can Öztürk", { phone: `55${companyNo.slice(1)}` });
  await app.signIn(users.admin);
  await app.navigate("CompanyUsers");
  await app.pressButton(/Can Öztürk/);
  await app.expectText("tek başına tanımladı");
  await capture("CompanyUserDetail", "unconfirmed");

  await app.pressButton("Erişimi kapat");
  await page.getByRole("switch", { name: "Devral" }).first().click();
  await capture("CompanyUserDetail", "waiting-payments");
});

test("two approvers", async ({ app, capture, page }) => {
  const { admin, approver } = (await createCompanyWithPayments([YARN_PAYMENT, PACKAGING_PAYMENT]))
    .users;
  await requireTwoApprovers(admin, "20000.00");
  await app.signIn(admin);
  await app.navigate("SigningRules");
  await app.expectText("üzerinde iki onay");
  await capture("SigningRules", "loaded");

  await app.pressButton(/Ticari hesap/);
  await app.fillFields({ "Bu tutarın üzerinde": "50.000,00" });
  await app.expectText("gevşetemezsiniz");
  await capture("SigningRuleEdit", "looser");

  await app.pressButton("Devam");
  await app.fillFields({ "Onay kodu": "48" });
  await capture("SigningRuleEdit", "code");

  await app.signIn(approver);
  await app.navigate("Tabs", APPROVALS_TAB);
  await page.getByRole("button", { name: "Onayla", exact: true }).first().click();
  await app.enterCode(approver.phone);
  await app.expectText("İmzanız alındı");
  await capture("ApprovalDetail", "signed");

  await goBack(app);
  await app.expectText("1/2 onay");
  await capture("ApprovalsTab", "two-approvers");
});

test("a trade above the limit", async ({ app, capture, page }) => {
  const { maker, approver } = (await createCompany()).users;
  // Extends the quote, so that it does not expire before every variant's screenshot is taken.
  await app.overrideFields(/\/quotes?$/, {
    expiresAt: new Date(Date.now() + 600_000).toISOString(),
  });
  await app.signIn(maker);
  await app.navigate("Trade", { toCurrency: "USD", toAmount: "500" });
  await app.getButton("Onaya gönder").waitFor();
  await capture("Trade", "needs-approval");

  await app.fillFields({ Alacağınız: "600" });
  await app.pressButton("Onaya gönder");
  await app.expectText("Onaya gönderildi");
  await capture("TradeReceipt", "pending-approval");

  await app.signIn(approver);
  await app.navigate("Tabs", APPROVALS_TAB);
  await app.pressButton("Onayla");
  await page.getByText(/^\$1 = /).waitFor();
  await capture("ApprovalCode", "trade");
});

for (const language of GALLERY_LANGUAGES) {
  test(`a change that the bank decides, ${language}`, async ({ browser }) => {
    const { admin, approver } = (await createCompany()).users;
    await changeUser(admin, "Murat Demir", { role: "admin", permissions: [] });
    const page = await openBankRequest(browser, approver.nationalId);
    await selectConsoleLanguage(page, language);
    await captureWebPage(page, "StaffApproval", "company-change");
    await page.close();
  });
}
