import { readSharedFile } from "./support/accounts";
import { expect, test } from "./support/app";
import {
  AMBIGUOUS_PAYROLL,
  PAYROLL,
  pickAmountColumn,
  turnOnOption,
  uploadFile,
} from "./support/bulk";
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

test("a file with an invalid row is replaced from its preview", async ({ app }) => {
  await app.signIn((await createCompany("500000.00")).users.admin);
  await app.navigate("BulkPayments");
  await uploadFile(app, [...PAYROLL, "Ali Kurt;TR12 3456;900,00;"]);
  await app.expectText("IBAN geçersiz");

  await uploadFile(app, PAYROLL);

  await expect(app.getButton("Onayla ve kod gönder")).toBeEnabled();
});

test("a payroll with an ambiguous column is paid, repeated and edited", async ({ app }) => {
  const { admin } = (await createCompany("500000.00")).users;
  await app.signIn(admin);
  await app.navigate("BulkPayments");
  await uploadFile(app, AMBIGUOUS_PAYROLL);
  await pickAmountColumn(app);
  await turnOnOption(app, "Maaş ödemesi");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(admin.phone);
  await app.expectText("Tamamlandı");

  await app.pressButton("Tekrarla");
  await app.expectText("iki kez ödenir");
  await app.pressButton(/Şükrü Işık/);
  await app.fillFields({ Tutar: "41.000" });
  await app.pressButton("Kaydet");

  await app.expectText("₺79.250,75");
});

test("the statement is shared as a workbook and as MT940", async ({ app }) => {
  await app.signIn((await createCompany("500000.00")).users.viewer);
  await app.pressButton(/^Ticari hesap/);
  await app.pressButton("Ekstre");

  expect(await readSharedFile(app, /^Excel olarak paylaş/)).toContain("xl/workbook.xml");
  expect(await readSharedFile(app, /^MT940 olarak paylaş/)).toMatch(/:62F:C\d{6}TRY500000,00/);
});
