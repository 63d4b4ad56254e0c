import {
  AMBIGUOUS_PAYROLL,
  PAYROLL,
  pickAmountColumn,
  turnOnOption,
  uploadFile,
  uploadStruckThroughPayroll,
} from "../support/bulk";
import { decideAsAdmin } from "../support/corporate";
import { test } from "../support/gallery";
import { createCompany, OTHER_BANK_IBAN } from "../support/server";

test("a bulk payment from file to results", async ({ app, capture }) => {
  const { admin } = (await createCompany("500000.00")).users;
  await app.signIn(admin);
  await app.navigate("BulkPayments");
  await app.expectText("Henüz toplu ödeme yok");
  await capture("BulkPayments", "empty");

  await uploadFile(app, [...PAYROLL.slice(0, 2), `"${PAYROLL[2]}`, ...PAYROLL.slice(3)]);
  await app.expectText("kapanmamış");
  await capture("BulkPayments", "unreadable-file");

  await uploadFile(app, [...PAYROLL, ...PAYROLL.slice(2, 3), "Ali Kurt;TR12 3456;900;"]);
  await app.expectText("IBAN geçersiz");
  await capture("BulkPaymentDetail", "invalid-rows");

  await uploadFile(app, PAYROLL);
  await app.getButton("Onayla ve kod gönder").waitFor();
  await app.expectText("Gülşen Çağlar");
  await capture("BulkPaymentDetail", "preview");

  const stopRefusing = await app.rejectRequests(/\/challenge$/, "bulk_payment_expired");
  await app.pressButton("Onayla ve kod gönder");
  await app.getButton("Dosyayı yeniden yükle").waitFor();
  await capture("BulkPaymentCode", "expired");
  await stopRefusing();
  await app.pressButton("Dosyayı yeniden yükle");
  await uploadFile(app, PAYROLL);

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

test("a payroll with a struck-through row", async ({ app, capture }) => {
  await app.signIn((await createCompany("500000.00")).users.admin);
  await app.navigate("BulkPayments");
  await uploadStruckThroughPayroll(app);
  await app.expectText("Dosyada üstü çizili");
  await capture("BulkPaymentDetail", "struck-through");

  await app.pressButton(/Gülşen Çağlar/);
  await app.getButton("Listeden çıkar").waitFor();
  await capture("BulkRow", "struck-through");
});

test("a bulk payment above the maker's limit", async ({ app, capture }) => {
  const company = await createCompany("500000.00");
  const { maker, viewer } = company.users;
  await app.signIn(maker);
  await app.navigate("BulkPayments");
  await uploadFile(app, PAYROLL);
  await app.expectText("Gülşen Çağlar");
  await capture("BulkPaymentDetail", "needs-approval");

  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(maker.phone);
  await app.expectText("Onay bekliyor");
  await capture("BulkPaymentDetail", "pending-approval");

  await app.pressButton("Ödemeyi iptal et");
  await app.expectText("Toplu ödeme iptal edilsin mi?");
  await capture("BulkPaymentDetail", "confirm-cancellation");

  await decideAsAdmin(company, { decision: "reject", reason: "Prim tutarları eksik" });
  await app.signIn(viewer);
  await app.navigate("BulkPayments");
  await app.expectText("Reddedildi");
  await capture("BulkPayments", "viewer");
  await app.pressButton(/Reddedildi/);
  await app.expectText("Gülşen Çağlar");
  await capture("BulkPaymentDetail", "rejected");
});

test("a long name and a twelve-digit amount", async ({ app, capture }) => {
  await app.signIn((await createCompany()).users.admin);
  await app.navigate("BulkPayments");
  const row = `Muhammed Abdurrahman Karamustafaoğulları;${OTHER_BANK_IBAN};123.456.789.012,34`;
  await uploadFile(app, ["Ad;IBAN;Tutar", row]);
  await app.expectText("Muhammed");
  await capture("BulkPaymentDetail", "insufficient-funds");
});

test("a bulk payment in progress", async ({ app, capture }) => {
  const { admin } = (await createCompany("500000.00")).users;
  await app.signIn(admin);
  await app.navigate("BulkPayments");
  await uploadFile(app, PAYROLL);
  await app.pressButton("Onayla ve kod gönder");
  await app.getField("Onay kodu").waitFor();
  await app.overrideFields(/^\/bulk-payments\/\w{32}$/, {
    status: "processing",
    processedCount: 2,
  });
  await app.enterCode(admin.phone);
  await app.expectText("2 / 3 ödeme işlendi");
  await capture("BulkPaymentDetail", "processing");
  await app.page.unrouteAll({ behavior: "wait" });
});

for (const [state, fields, message] of [
  [
    "awaiting-funds",
    { status: "scheduled", isAwaitingFunds: true, canCancel: true, shortfall: "4200.00" },
    "₺4.200,00 eksik",
  ],
  ["failed", { status: "failed", canRepeat: true }, "para çıkmadı"],
] as const) {
  test(`a dated bulk payment in the state ${state}`, async ({ app, capture }) => {
    await app.signIn((await createCompany("500000.00")).users.admin);
    await app.navigate("BulkPayments");
    await app.overrideFields(/^\/bulk-payments\/(drafts|\w{32})$/, fields);
    await uploadFile(app, PAYROLL);
    await app.expectText(message);
    await capture("BulkPaymentDetail", state);
  });
}

test("a dated payroll, from its columns to a viewer's screen", async ({ app, capture }) => {
  const { admin, viewer } = (await createCompany("500000.00")).users;
  await app.signIn(admin);
  await app.navigate("BulkPayments");
  await uploadFile(app, AMBIGUOUS_PAYROLL);
  await app.expectText("Hangi sütunun");
  await capture("BulkColumns", "doubtful-amount");

  await pickAmountColumn(app);
  await turnOnOption(app, "Maaş ödemesi");
  await turnOnOption(app, "İleri tarihte öde");
  await capture("BulkPaymentDetail", "dated-payroll");

  await app.pressButton(/dışarıda bırakıldı/);
  await app.expectText("Toplam satırı");
  await capture("BulkPaymentDetail", "rows-left-out");
  await app.pressButton("Kapat");
  await app.getButton("Alıcı ekle").scrollIntoViewIfNeeded();
  await capture("BulkPaymentDetail", "file-reading");

  await app.pressButton(/Şükrü Işık/);
  await app.getButton("Listeden çıkar").waitFor();
  await capture("BulkRow", "editing");
  await app.pressButton("Kaydet");

  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(admin.phone);
  await app.expectText("Planlandı");
  await capture("BulkPaymentDetail", "scheduled");
  await app.pressButton(/Şükrü Işık/);
  await app.expectText("Alıcı adı");
  await capture("BulkRow", "submitted");

  await app.navigate("BulkPayments");
  await uploadFile(app, AMBIGUOUS_PAYROLL);
  await app.expectText("iki kez ödenir");
  await capture("BulkPaymentDetail", "duplicate");

  await app.signIn(viewer);
  await app.navigate("BulkPayments");
  await app.pressButton(/Planlandı/);
  await app.expectText("Maaşlar gizlidir");
  await capture("BulkPaymentDetail", "confidential");
});

test("an admin grants the right to see salaries without having it", async ({ app, capture }) => {
  await app.signIn((await createCompany()).users.admin);
  await app.navigate("CompanyUserAdd");
  await turnOnOption(app, "Maaşları görebilir");
  await app.expectText("Kervan Katılım onaylayınca");
  await capture("CompanyUserAdd", "salary-right");
});
