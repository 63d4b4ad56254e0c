import {
  createCompanyWithPayments,
  decideAsAdmin,
  PACKAGING_PAYMENT,
  YARN_PAYMENT,
} from "../support/corporate";
import { test } from "../support/gallery";
import { createCompany } from "../support/server";

test("managing users", async ({ app, capture, page }) => {
  const company = await createCompanyWithPayments([PACKAGING_PAYMENT, YARN_PAYMENT]);
  const { admin } = company.users;
  await decideAsAdmin(company, { decision: "approve" });
  await app.signIn(admin);
  await app.navigate("CompanyUsers");

  await app.pressButton("Kullanıcı ekle");
  await app.expectText("Bu hesabı göremez");
  await capture("CompanyUserAdd", "empty");

  await app.fillFields({
    "Ad soyad": "Muhammed Abdurrahman Karamustafaoğulları",
    "T.C. kimlik no": "19090909018",
    "Cep telefonu": admin.phone,
    "Kimlik seri no": "C34D56789",
  });
  await app.pressButton("Devam");
  await app.expectText("başka bir kullanıcıya kayıtlı");
  await capture("CompanyUserAdd", "phone-in-use");

  await app.fillFields({ "Cep telefonu": `55${company.companyNo.slice(1)}` });
  await app.pressButton("Rol: İzleyici");
  await capture("CompanyUserAdd", "role-picker");
  await page.getByRole("radio", { name: /Onaylayan/ }).click();
  for (const name of [/Ticari hesap/, "Ödeme yapabilir"]) {
    await page.getByRole("switch", { name }).click();
  }
  await app.fillFields({ "İşlem limiti": "25.000,00", "Günlük limit": "100.000,00" });
  await app.getText(/Avro hesabı/).scrollIntoViewIfNeeded();
  await capture("CompanyUserAdd", "permissions");

  await app.pressButton("Devam");
  await app.fillFields({ "Onay kodu": "48" });
  await capture("CompanyUserAdd", "code");

  await app.enterCode(admin.phone);
  await app.expectText("Geçici şifresi");
  await app.getText("Kullanıcı eklendi").waitFor({ state: "hidden" });
  await capture("CompanyUserDetail", "invited");

  await app.navigate("CompanyUsers");
  await app.pressButton(/Selin Kaya/);
  await app.pressButton("Erişimi kapat");
  await app.fillFields({ "Onay kodu": "48" });
  await capture("CompanyUserDetail", "deactivation-code");
  await app.enterCode(admin.phone);
  await app.getButton("Erişimi aç").waitFor();
  await app.getText("Erişim kapatıldı").waitFor({ state: "hidden" });
  await capture("CompanyUserDetail", "deactivated");

  await app.navigate("CompanyUsers");
  await app.expectText("ERİŞİMİ KAPALI");
  await capture("CompanyUsers", "loaded");

  await app.pressButton(/Zeynep Arslan/);
  await app.expectText("başka bir yönetici");
  await capture("CompanyUserDetail", "own");

  await app.navigate("CompanyUsers");
  await app.pressButton(/Can Öztürk/);
  await app.pressButton("Düzenle");
  await app.expectText("Bu hesabı görebilir");
  await capture("CompanyUserEdit", "loaded");

  await app.navigate("ActivityLog");
  await app.expectText("Ödeme onaylandı");
  await capture("ActivityLog", "loaded");
});

test("company screens without data", async ({ app, capture, page }) => {
  const { admin, maker } = (await createCompany()).users;
  await app.signIn(maker);
  await app.navigate("CompanyUsers");
  await app.expectText("Bu sayfa için yetkiniz yok");
  await capture("CompanyUsers", "denied");

  await app.interceptRequests("/company/users", "hang");
  await app.interceptRequests("/company/activity", { items: [], nextCursor: null });
  await app.signIn(admin);
  await app.navigate("CompanyUsers");
  await page.getByRole("progressbar").last().waitFor();
  await capture("CompanyUsers", "loading");

  await app.navigate("ActivityLog");
  await app.expectText("Henüz kayıt yok");
  await capture("ActivityLog", "empty");

  await app.pressButton("Filtrele");
  await page.getByRole("checkbox", { name: "Onaylar" }).click();
  await app.pressButton("Uygula");
  await app.expectText("Eşleşen kayıt yok");
  await capture("ActivityLog", "no-match");
});
