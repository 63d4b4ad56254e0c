import logins from "@/dev/logins.json";

import { type AppDriver, expect, test } from "./support/app";
import { callApi, createCompany, createCustomer, listSms } from "./support/server";

const NEW_PASSWORD = "583920";

async function submitSignIn(app: AppDriver, identifier: string, password: string) {
  await app.fillFields({ "Müşteri veya T.C. kimlik numarası": identifier, Şifre: password });
  await app.pressButton("Giriş yap");
}

async function savePassword(app: AppDriver) {
  await app.fillFields({ "Yeni şifre": NEW_PASSWORD, "Yeni şifre (tekrar)": NEW_PASSWORD });
  await app.pressButton("Şifreyi kaydet");
}

// Polls for the SMS, because the server sends the reset code after its HTTP response.
async function enterResetCode(app: AppDriver, phone: string) {
  await app.pressButton("Kod gönder");
  await expect.poll(() => listSms(phone)).not.toEqual([]);
  await app.enterCode(phone);
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pressButton("Bireysel giriş");
});

test("Invalid ID", async ({ app, page }) => {
  const loginUrls: string[] = [];
  page.on(
    "request",
    (request) => request.url().includes("/auth/") && loginUrls.push(request.url()),
  );

  await submitSignIn(app, "12345678901", "147258");

  await app.expectText("T.C. kimlik numarası geçersiz.");
  expect(loginUrls).toEqual([]);
});

test("Lockout", async ({ app }) => {
  const customer = await createCustomer();

  for (const expectedText of ["2 deneme", "1 deneme", "kilitlendi"]) {
    await submitSignIn(app, customer.customerNo, "902817");
    await app.expectText(expectedText);
  }

  await expect(app.getButton("Yeni şifre al")).toBeVisible();
});

test("password and code lead to Home", async ({ app }) => {
  const customer = await createCustomer("500.00");

  await submitSignIn(app, customer.customerNo, customer.password);
  await app.enterCode(customer.phone);

  await app.expectText("₺500,00");
});

test("Expired temporary password", async ({ app }) => {
  const { customerNo, password } = logins.temporaryPassword;

  await submitSignIn(app, customerNo, password);

  await app.expectText("Geçici şifrenizin süresi doldu.");
  await expect(app.getButton("Yeni şifre al")).toBeVisible();
});

test("a temporary password must be replaced before Home opens", async ({ app }) => {
  const { customerNo, phone } = await createCustomer("500.00");
  const { password } = await callApi("POST", "/dev/temporary-passwords", {
    identifier: customerNo,
  });

  await submitSignIn(app, customerNo, password);
  await app.enterCode(phone);
  await savePassword(app);

  await app.expectText("₺500,00");
});

test("an individual resets the password with card digits and signs in", async ({ app }) => {
  const customer = await createCustomer("500.00");
  await app.fillFields({ "Müşteri veya T.C. kimlik numarası": customer.customerNo });
  await app.pressButton("Şifre Al / Şifremi Unuttum");

  await enterResetCode(app, customer.phone);
  await app.page.getByRole("tab", { name: "Kervan kartı" }).click();
  await app.fillFields({ "Kartın son 6 hanesi": customer.cardLastSixDigits });
  await app.pressButton("Devam");
  await savePassword(app);
  await app.pressButton("Girişe dön");
  await app.fillFields({ Şifre: NEW_PASSWORD });
  await app.pressButton("Giriş yap");
  await app.enterCode(customer.phone);

  await app.expectText("₺500,00");
});

test("a company user resets the password with the ID card serial", async ({ app }) => {
  const { companyNo, users } = await createCompany();
  await app.page.getByRole("tab", { name: "Kurumsal" }).click();
  await app.fillFields({
    "Şirket müşteri numarası": companyNo,
    "T.C. kimlik numarası": users.maker.nationalId,
  });
  await app.pressButton("Şifre Al / Şifremi Unuttum");

  await enterResetCode(app, users.maker.phone);
  await app.fillFields({ "Kimlik kartı seri numarası": "a12b 34567" });
  await app.pressButton("Devam");
  await savePassword(app);

  await app.expectText("Şifreniz hazır");
});
