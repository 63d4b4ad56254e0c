import { test } from "./support/app";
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
