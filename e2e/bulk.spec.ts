import { expect, test } from "./support/app";
import { PAYROLL, uploadFile } from "./support/bulk";
import { createCompany } from "./support/server";

test("a payroll file is previewed, confirmed with one code and paid", async ({ app }) => {
  const { admin } = (await createCompany("500000.00")).users;
  await app.signIn(admin);
  await app.navigate("BulkPayments");
  await uploadFile(app, PAYROLL);
  await app.expectText("₺131.750,75");

  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(admin.phone);

  await app.expectText("Tamamlandı");
  await app.expectText("Gönderildi");
});

test("a file with a bad row is replaced from its preview", async ({ app }) => {
  await app.signIn((await createCompany("500000.00")).users.admin);
  await app.navigate("BulkPayments");
  await uploadFile(app, [...PAYROLL, "Ali Kurt;TR12 3456;900,00;"]);
  await app.expectText("IBAN geçersiz");

  await uploadFile(app, PAYROLL);

  await expect(app.getButton("Onayla ve kod gönder")).toBeEnabled();
});
