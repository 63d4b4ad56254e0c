import { type AppDriver, expect, test } from "./support/app";
import { createCustomer } from "./support/server";

async function submitSignIn(app: AppDriver, identifier: string, password: string) {
  await app.fillFields({ "Müşteri veya T.C. kimlik numarası": identifier, Şifre: password });
  await app.pressButton("Giriş yap");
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

  await expect(app.getButton("Şifre Al / Şifremi Unuttum")).toBeVisible();
});

test("password and code lead to Home", async ({ app }) => {
  const customer = await createCustomer("500.00");

  await submitSignIn(app, customer.customerNo, customer.password);
  await app.enterCode(customer.phone);

  await app.expectText("₺500,00");
});
