import logins from "@/dev/logins.json";

import { expect } from "../support/app";
import { goBack } from "../support/corporate";
import { test } from "../support/gallery";
import { callApi, createCustomer, listSms } from "../support/server";

const IDENTIFIER = "Müşteri veya T.C. kimlik numarası";

test("welcome and sign-in", async ({ app, capture }) => {
  await app.open();
  await capture("Welcome", "default");
  await app.pressButton("Bireysel giriş");
  await app.expectText("Hoş geldiniz");
  await capture("SignIn", "default");
  await app.page.getByRole("tab", { name: "Kurumsal" }).click();
  await app.pressButton("Giriş yap");
  await app.expectText("Şifrenizi girin.");
  await capture("SignIn", "missing-fields");
});

test("rejected sign-ins", async ({ app, capture }) => {
  const { customerNo, password } = logins.temporaryPassword;
  await app.open();
  await app.pressButton("Bireysel giriş");
  await app.fillFields({ [IDENTIFIER]: customerNo, Şifre: password });
  await app.pressButton("Giriş yap");
  await app.expectText("Geçici şifrenizin süresi doldu");
  await capture("SignIn", "temporary-password-expired");

  await app.fillFields({ [IDENTIFIER]: (await createCustomer()).customerNo });
  for (const text of ["2 deneme", "1 deneme", "kilitlendi"]) {
    await app.fillFields({ Şifre: password });
    await app.pressButton("Giriş yap");
    await app.expectText(text);
  }
  await capture("SignIn", "locked");
});

test("code and forced password change", async ({ app, capture }) => {
  const { customerNo, phone } = await createCustomer();
  const { password } = await callApi("POST", "/dev/temporary-passwords", {
    identifier: customerNo,
  });
  await app.open();
  await app.pressButton("Bireysel giriş");
  await app.fillFields({ [IDENTIFIER]: customerNo, Şifre: password });
  await app.pressButton("Giriş yap");
  await app.fillFields({ "Onay kodu": "000000" });
  await app.expectText("Kod hatalı");
  await capture("SignIn", "wrong-code");
  await app.enterCode(phone);
  await app.expectText("Geçici şifreyle");
  await capture("TemporaryPasswordChange", "default");
});

test("password reset", async ({ app, capture }) => {
  const customer = await createCustomer();
  await app.open();
  await app.navigate("PasswordReset", { kind: "individual", identifier: customer.customerNo });
  await app.expectText("Sizi tanıyalım");
  await capture("PasswordReset", "1-identity");
  await app.pressButton("Kod gönder");
  await expect.poll(() => listSms(customer.phone)).not.toEqual([]);
  await app.expectText("Kodu girin");
  await capture("PasswordReset", "2-code");
  await app.enterCode(customer.phone);
  await app.fillFields({ "Kimlik kartı seri numarası": "Z99Z99999" });
  await app.pressButton("Devam");
  await app.expectText("eşleşmiyor");
  await capture("PasswordReset", "3-wrong-answer");
  await goBack(app);
  await app.expectText("baştan başlamanız gerekir");
  await capture("PasswordReset", "3-discard-sheet");
  await app.pressButton("Düzenlemeye devam et");
  await app.fillFields({ "Kimlik kartı seri numarası": customer.idCardSerial });
  await app.pressButton("Devam");
  await app.fillFields({ "Yeni şifre": "230490", "Yeni şifre (tekrar)": "230490" });
  await app.pressButton("Şifreyi kaydet");
  await app.expectText("doğum tarihiniz olamaz");
  await capture("PasswordReset", "4-rejected-password");
  await app.fillFields({ "Yeni şifre": "583920", "Yeni şifre (tekrar)": "583920" });
  await app.pressButton("Şifreyi kaydet");
  await app.expectText("Şifreniz hazır");
  await capture("PasswordReset", "5-done");
});

test("password reset that is locked", async ({ app, capture }) => {
  const { customerNo, phone } = await createCustomer();
  await app.open();
  await app.navigate("PasswordReset", { kind: "individual", identifier: customerNo });
  await app.pressButton("Kod gönder");
  await expect.poll(() => listSms(phone)).not.toEqual([]);
  await app.enterCode(phone);
  await app.fillFields({ "Kimlik kartı seri numarası": "Z99Z99999" });
  for (const text of ["2 deneme", "1 deneme", "Şifre alınamadı"]) {
    await app.pressButton("Devam");
    await app.expectText(text);
  }
  await capture("PasswordReset", "locked");
});

test("idle warning and sign-out", async ({ app, page, capture }) => {
  await page.clock.install();
  await app.signIn(await createCustomer("500.00"));
  // Waits for Home to load, because a request in flight would time out during `fastForward`.
  await app.expectText("TOPLAM VARLIK");
  await app.expectText("Cari hesap");
  await page.clock.fastForward("04:30");
  await app.expectText("Hâlâ burada mısınız?");
  await capture("HomeTab", "idle-warning");
  await page.clock.fastForward("00:30");
  await app.expectText("oturumunuzu güvenle kapattık");
  await capture("Welcome", "signed-out-idle");
});

test("sign-in locked by a password change", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.rejectRequests(/^\/auth\/password$/, "login_locked");
  await app.navigate("PasswordChange");
  await app.fillFields({
    "Mevcut şifre": "902817",
    "Yeni şifre": "583920",
    "Yeni şifre (tekrar)": "583920",
  });
  await app.pressButton("Şifreyi kaydet");
  await app.getButton("Yeni şifre al").waitFor();
  await capture("Welcome", "locked");
});

test("biometric lock", async ({ app, page, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("Profile");
  page.once("dialog", (dialog) => dialog.accept());
  const biometricSwitch = page.getByRole("switch", { name: "Biyometrik kilit" });
  await biometricSwitch.click();
  await expect(biometricSwitch).toBeChecked();
  await app.open();
  await app.expectText("Kervan kilitli");
  await capture("HomeTab", "locked");
});

test("render error", async ({ app, capture }) => {
  await app.interceptRequests("/auth/sign-ins", { items: [null], nextCursor: null });
  await app.signIn(await createCustomer());
  await app.navigate("SignInHistory");
  await app.expectText("Beklenmeyen bir sorun");
  await capture("SignInHistory", "crashed");
});
