import { expect, test } from "./support/app";
import { createCompanyWithPayments, decideAsAdmin, PACKAGING_PAYMENT } from "./support/corporate";
import { createCompany } from "./support/server";
import { changeUser, createCompanyWithTwoAdmins, fillViewerPromotion } from "./support/signing";

test("a grant above the admin's limit needs the second admin's approval", async ({
  app,
  browser,
}) => {
  const { users, secondAdmin } = await createCompanyWithTwoAdmins(browser);
  await app.signIn(users.admin);
  await fillViewerPromotion(app, "2.000.000,00");
  await app.expectText("Murat Demir onaylayınca geçerli olur.");
  await app.pressButton("Devam");
  await app.enterCode(users.admin.phone);
  await app.expectText("Murat Demir onayı bekleniyor");

  await app.signIn(secondAdmin);
  await app.navigate("Tabs", { screen: "ApprovalsTab" });
  await app.pressButton(/Selin Kaya/);
  await app.pressButton("Onayla");
  await app.enterCode(secondAdmin.phone);

  await app.expectText("Değişiklik uygulandı");
  await app.navigate("CompanyUsers");
  await app.pressButton(/Selin Kaya/);
  await app.expectText("Onay limiti ₺2.000.000,00");
});

test("a stale form does not restore a deactivated user", async ({ app, browser }) => {
  const { users, secondAdmin } = await createCompanyWithTwoAdmins(browser);
  await app.signIn(users.admin);
  await app.navigate("CompanyUsers");
  await app.pressButton(/Can Öztürk/);
  await app.pressButton("Düzenle");
  await app.fillFields({ "Ad soyad": "Can Yılmaz" });
  await changeUser(secondAdmin, "Can Öztürk", { isActive: false });

  await app.pressButton("Devam");
  await app.expectText("Yapan: Murat Demir");
  await app.pressButton("Güncel bilgilerle devam et");
  await app.pressButton("Devam");
  await app.enterCode(users.admin.phone);

  await expect(app.getButton("Erişimi aç")).toBeVisible();
  await app.expectText("Can Yılmaz");
});

test("deactivating a maker lists and stops their pending payment", async ({ app }) => {
  const { admin } = (await createCompanyWithPayments([PACKAGING_PAYMENT])).users;
  await app.signIn(admin);
  await app.navigate("CompanyUsers");
  await app.pressButton(/Can Öztürk/);

  await app.pressButton("Erişimi kapat");
  await app.expectText("Ege Ambalaj");
  await app.pressButton("Devam");
  await app.enterCode(admin.phone);

  await app.expectText("Erişim kapatıldı");
  await app.navigate("Tabs", { screen: "ApprovalsTab" });
  await app.expectText("Onay bekleyen işlem yok");
});

test("a payment above the account's threshold needs two approvers", async ({ app, page }) => {
  const company = await createCompanyWithPayments([PACKAGING_PAYMENT]);
  const { admin, approver } = company.users;
  await app.signIn(admin);
  await app.navigate("SigningRules");
  await app.pressButton(/Ticari hesap/);
  await page.getByRole("switch", { name: "İki onay iste" }).click();
  await app.fillFields({ "Bu tutarın üzerinde": "20.000" });
  await app.pressButton("Devam");
  await app.enterCode(admin.phone);
  await app.expectText("Değişiklikler kaydedildi");
  await decideAsAdmin(company, { decision: "approve" });

  await app.signIn(approver);
  await app.navigate("Tabs", { screen: "ApprovalsTab" });
  await app.expectText("Zeynep Arslan imzaladı");
  await app.pressButton("Onayla");
  await app.enterCode(approver.phone);

  await app.expectText("İşlem onaylandı");
});

test("a trade above the limit is approved at a fresh quote", async ({ app }) => {
  const { maker, approver } = (await createCompany()).users;
  await app.signIn(maker);
  await app.navigate("Trade", { toCurrency: "USD", toAmount: "500" });
  await app.pressButton("Onaya gönder");
  await app.expectText("Onaya gönderildi");

  await app.signIn(approver);
  await app.navigate("Tabs", { screen: "ApprovalsTab" });
  await app.pressButton("Onayla");
  await app.page.getByText(/^\$1 = /).waitFor();
  await app.enterCode(approver.phone);

  await app.expectText("İşlem onaylandı");
  await app.pressButton("İşlemi görüntüle");
  await app.expectText("+$500");
});
