import { LONG_NAME } from "../support/cards";
import { activatePhone, resumeRecovery, signInWithForm, signOut } from "../support/devices";
import { API_PORT } from "../support/environment";
import { captureWebPage, test } from "../support/gallery";
import { takeCase } from "../support/onboarding";
import { scanCode } from "../support/qr";
import { callApi, createCustomer, OTHER_BANK_IBAN } from "../support/server";
import { openStaffConsole } from "../support/staff";

test("activating a phone", async ({ app, capture }) => {
  const customer = await createCustomer("41068.20", LONG_NAME);
  await app.signIn(customer);
  await app.expectText("Bu telefonu etkinleştirin");
  await capture("HomeTab", "activation-offer");
  await app.navigate("ActivePhone");
  await app.expectText("Telefonunuz anahtarınız olsun");
  await capture("ActivePhone", "inactive");
  await activatePhone(app, customer);
  await app.navigate("ActivePhone");
  await app.expectText("Bu telefon etkin");
  await capture("ActivePhone", "active");

  const draft = { toIban: OTHER_BANK_IBAN, toName: "Mehmet Işık" };
  await app.navigate("TransferForm", draft);
  await app.fillFields({ Tutar: "1.250" });
  await app.pressButton("Devam");
  await app.page.waitForFunction(
    () => globalThis.kervanAutomation?.getRouteName() === "TransferReview",
  );
  await app.pressButton("Devam");
  await app.expectText("Onayladığınız işlem");
  await capture("TransferCode", "signature");

  await signOut(app);
  await app.expectText("Siz değil misiniz?");
  await capture("Welcome", "greeting");

  await app.signIn(customer);
  await app.navigate("ActivePhone");
  await app.expectText("Başka telefon");
  await capture("ActivePhone", "other-phone");
  await app.navigate("TransferForm", draft);
  await app.fillFields({ Tutar: "12.000" });
  await app.pressButton("Devam");
  await app.getText("Başka bir telefondan").scrollIntoViewIfNeeded();
  await capture("TransferForm", "security-period");
});

test("contact details and access", async ({ app, capture }) => {
  const customer = await createCustomer();
  await app.signIn(customer);
  await app.navigate("Profile");
  await app.expectText("Adres ve e-posta");
  await capture("Profile", "contact-rows");
  await app.navigate("ContactDetails");
  await app.fillFields({
    Adres: "Caferağa Mah. Moda Cad. 12/4, Kadıköy, İstanbul",
    "E-posta": "elif@ornek",
  });
  await app.pressButton("Devam");
  await app.expectText("ad@ornek.com");
  await capture("ContactDetails", "invalid-email");
  await app.navigate("PhoneChange");
  await app.fillFields({ "Yeni numara": "05441112277" });
  await capture("PhoneChange", "form");
  await app.pressButton("Devam");
  await app.getField("Onay kodu").waitFor();
  await capture("PhoneChange", "code");
  await app.navigate("CloseAccess");
  await app.expectText("Uygulamaya girişi durdurun");
  await capture("CloseAccess", "default");

  await app.pressButton("Mobil erişimi kapat");
  await app.expectText("geri alamazsınız");
  await capture("CloseAccess", "confirmation");
});

test("a large withdrawal and a pending limit rise", async ({ app, capture }) => {
  const customer = await createCustomer("41068.20");
  await app.signIn(customer);
  await app.navigate("TransferLimit");
  await app.fillFields({ "Günlük limit": "750000" });
  await app.pressButton("Limiti kaydet");
  await app.enterCode(customer.phone);
  await app.expectText("₺750.000,00 olacak");
  await app.getText("Limit artışınız onaylandı").waitFor({ state: "hidden" });
  await capture("TransferLimit", "pending-rise");
  await scanCode(app, "ATM");
  await app.fillFields({ Tutar: "6.000" });
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve para çek");
  await app.getField("Onay kodu").waitFor();
  await capture("QrAtm", "code");
});

test("recovery", async ({ app, browser, capture }) => {
  const customer = await createCustomer();
  await callApi("POST", "/dev/sim-changes", { phone: customer.phone });
  await app.open();
  await signInWithForm(app, customer);
  await app.expectText("SIM kartınız");
  await capture("SignIn", "sim-changed");
  await app.pressButton("Görüntülü görüşmeyle doğrula");
  await app.expectText("Numaranız veya SIM kartınız mı değişti?");
  await capture("Recovery", "intro");

  await resumeRecovery(app, customer.nationalId, "second_review");
  await app.expectText("Son kontrol yapılıyor");
  await capture("Recovery", "second-review");
  await app.overrideFields(/^\/onboarding\/case$/, { status: "approved", step: "approved" });
  await app.expectText("Numaranız doğrulandı");
  await capture("Recovery", "approved");

  const applicant = await resumeRecovery(app, customer.nationalId, "queued");
  const staffPage = await openStaffConsole(browser);
  await takeCase(staffPage, applicant.name);
  await captureWebPage(staffPage, "StaffOnboardingCase", "recovery");
  await staffPage.close();
});

test("required update", async ({ app, capture }) => {
  await app.overrideFields(/^\/configuration$/, { minAppVersion: "99.0.0" });
  await app.page.goto(`/?automation&apiPort=${API_PORT}`);
  await app.expectText("Kervan'ı güncelleyin");
  await capture("Welcome", "update-required");
});
