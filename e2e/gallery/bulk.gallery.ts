import { PAYROLL, uploadFile } from "../support/bulk";
import { test } from "../support/gallery";
import { createCompany } from "../support/server";

test("a bulk payment from file to results", async ({ app, capture }) => {
  const { admin } = (await createCompany("500000.00")).users;
  await app.signIn(admin);
  await app.navigate("BulkPayments");
  await app.expectText("Henüz toplu ödeme yok");
  await capture("BulkPayments", "empty");

  await uploadFile(app, ["ad;iban"]);
  await app.expectText("Başlık satırında");
  await capture("BulkPayments", "unreadable-file");

  await uploadFile(app, [...PAYROLL, ...PAYROLL.slice(2, 3), "Ali Kurt;TR12 3456;900;"]);
  await app.expectText("IBAN geçersiz");
  await capture("BulkPaymentDetail", "invalid-rows");

  await app.pressButton("Başka dosya seç");
  await uploadFile(app, PAYROLL);
  await app.expectText("Gülşen Çağlar");
  await capture("BulkPaymentDetail", "preview");

  await app.pressButton("Onayla ve kod gönder");
  await app.getField("Onay kodu").waitFor();
  await capture("BulkPaymentCode", "waiting");

  await app.enterCode(admin.phone);
  await app.expectText("Tamamlandı");
  await app.expectText("Gönderildi");
  await capture("BulkPaymentDetail", "completed");

  await app.navigate("BulkPayments");
  await app.expectText("3 ödeme");
  await capture("BulkPayments", "loaded");
});

test("a bulk payment above the maker's limit", async ({ app, capture }) => {
  const { maker } = (await createCompany("500000.00")).users;
  await app.signIn(maker);
  await app.navigate("BulkPayments");
  await uploadFile(app, PAYROLL);
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(maker.phone);
  await app.expectText("Onay bekliyor");
  await capture("BulkPaymentDetail", "pending-approval");
});
