import { selectOption } from "../support/accounts";
import { test } from "../support/gallery";
import {
  callApi,
  createCompany,
  createCustomer,
  createSession,
  OTHER_BANK_IBAN,
  sendTransfer,
} from "../support/server";
import {
  chooseOption,
  chooseTab,
  fillTransferForm,
  saveTransfer,
  submitPaymentsPanel,
} from "../support/transfers";

const LONG_NAME = "Şahinoğulları İnşaat Taahhüt Sanayi A.Ş.";

test("sending money", async ({ app, capture }) => {
  const sender = await createCustomer("41068.20");
  await app.signIn(sender);
  await app.navigate("TransferForm");
  await app.pressButton("Devam");
  await capture("TransferForm", "invalid");

  await fillTransferForm(app, OTHER_BANK_IBAN, "45.000,00");
  await app.expectText("Bakiye yetersiz");
  await capture("TransferForm", "insufficient-funds");

  await app.fillFields({ Tutar: "2.400", Açıklama: "Ocak aidatı" });
  await app.expectText("İşlem ücreti ₺8,37");
  await app.pressButton("Değiştir");
  await capture("TransferForm", "type-sheet");
  await chooseOption(app, /^FAST/);
  await app.pressButton("Devam");
  await app.expectText("Gönderen IBAN");
  await capture("TransferReview", "loaded");

  await app.pressButton("Onayla ve kod gönder");
  await app.fillFields({ "Onay kodu": "481" });
  await capture("TransferCode", "typing");

  await app.enterCode(sender.phone);
  await app.expectText("Transfer gönderildi");
  await capture("TransferReceipt", "sent");

  await app.pressButton("İşlemi kaydet");
  await capture("TransferReceipt", "save-sheet");
});

test("a transfer whose fee has changed", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("TransferForm");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await app.pressButton("Devam");
  await app.rejectRequests(/\/challenge$/, "draft_changed");
  await app.pressButton("Onayla ve kod gönder");
  await app.expectText("Ücret veya tarih değişti");
  await capture("TransferCode", "draft-changed");
});

test("a new customer's empty screens", async ({ app, capture, context }) => {
  await app.signIn(await createCustomer());
  await app.navigate("Tabs", { screen: "TransferTab" });
  await app.expectText("Sık yaptığınız bir transferi");
  await capture("TransferTab", "empty");

  const removeErrorStub = await app.interceptRequests("/transfers", "fail");
  await app.navigate("TransferHistory");
  await app.expectText("Tekrar dene");
  await capture("TransferHistory", "error");
  await removeErrorStub();
  await app.pressButton("Tekrar dene");
  await app.expectText("Henüz transfer yok");
  await capture("TransferHistory", "empty");

  await app.interceptRequests("/transfers", "hang");
  await app.page.getByRole("checkbox", { name: "Bekleyen" }).click();
  await capture("TransferHistory", "loading");

  await app.navigate("TransferForm");
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("TransferForm", "offline");
});

test("the hub, recipients and history", async ({ app, capture }) => {
  const sender = await createCustomer("241068.20");
  const relative = await createCustomer("0", "Ayşe Yıldız");
  const company = await createCustomer("0", LONG_NAME);
  const { token } = await createSession(sender);
  const sendFromCustomer = (fields: object) => sendTransfer(token, sender.phone, fields);
  await sendFromCustomer({ amount: "27500.00", purpose: "home_rent" });
  await sendFromCustomer({
    amount: "98400.00",
    toIban: company.iban,
    toName: LONG_NAME,
    purpose: "commercial",
  });
  const returned = await sendFromCustomer({ amount: "1250.00" });
  await sendFromCustomer({ amount: "5000.00", toIban: relative.iban, toName: "Ayşe Yıldız" });
  await submitPaymentsPanel("return", { reference: returned.reference, reason: "name_mismatch" });
  await saveTransfer(token, "Kira", { purpose: "home_rent" });
  await submitPaymentsPanel("easy-address", { address: relative.phone, holderName: "Deniz Aksoy" });

  await app.signIn(sender);
  await app.navigate("Tabs", { screen: "TransferTab" });
  await app.expectText("Son transferler");
  await capture("TransferTab", "loaded");

  await app.navigate("TransferHistory");
  await app.expectText("₺27.500,00");
  await capture("TransferHistory", "loaded");

  await app.pressButton(/İade edildi/);
  await app.expectText("Transfer iade edildi");
  await capture("TransferReceipt", "failed");

  await app.navigate("TransferForm");
  await app.fillFields({ "Alıcı IBAN": relative.iban, "Alıcı adı": "Ayşe Yıldız", Tutar: "200" });
  await app.expectText("Hesap sahibi");
  await app.expectText("Önerilen");
  await capture("TransferForm", "havale");

  await chooseTab(app, "Kayıtlı");
  await app.pressButton("Alıcı seçin");
  await app.expectText("SON ALICILAR");
  await capture("TransferForm", "recipient-sheet");
  await chooseOption(app, /^Şahinoğulları/);
  await capture("TransferForm", "saved-recipient");

  await chooseTab(app, "Kolay Adres");
  await app.fillFields({ "Alıcının cep telefonu": sender.phone });
  await app.pressButton("Alıcıyı bul");
  await app.expectText("tanımlı değil");
  await capture("TransferForm", "easy-address-unknown");
  await app.fillFields({ "Alıcının cep telefonu": `0${relative.phone}` });
  await app.pressButton("Alıcıyı bul");
  await app.expectText("DE**** AK****");
  await app.expectText("7/24, anında");
  await capture("TransferForm", "easy-address-found");
});

test("a transfer to an own account", async ({ app, capture }) => {
  await app.signIn(await createCustomer("41068.20"));
  await app.pressButton("Hesap aç");
  await selectOption(app, "Şube", /Kadıköy/);
  await app.pressButton("Devam");
  await app.pressButton("Hesabı aç");
  await app.pressButton("Tamam");
  await app.navigate("Tabs", { screen: "TransferTab" });
  await app.getButton("Virman").waitFor();
  await capture("TransferTab", "with-own-account");
  await app.pressButton("Virman");
  await app.fillFields({ Tutar: "1.500" });
  await app.expectText("Ücretsiz");
  await capture("TransferForm", "own-account");
});

test("a transfer that is pending, queued or rejected", async ({ app, capture }) => {
  const { maker } = (await createCompany("999999999999.00")).users;
  const token = await app.signIn(maker);
  await app.navigate("TransferForm");
  await app.fillFields({
    "Alıcı IBAN": OTHER_BANK_IBAN,
    "Alıcı adı": LONG_NAME,
    Tutar: "123.456.789.012,00",
  });
  await app.getText("limitinizin üzerinde").scrollIntoViewIfNeeded();
  await capture("TransferForm", "needs-approval");
  await app.pressButton("Devam");
  await app.expectText("Gönderen IBAN");
  await capture("TransferReview", "needs-approval");

  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(maker.phone);
  await app.expectText("Transfer onaya gönderildi");
  await capture("TransferReceipt", "pending-approval");
  await app.pressButton("Transferi iptal et");
  await capture("TransferReceipt", "cancel-sheet");
  await app.pressButton("Evet, iptal et");
  await app.expectText("Transfer iptal edildi");
  await capture("TransferReceipt", "cancelled");

  // `queued` depends on the time of day and `rejected` on a second user, so both are stubbed.
  const [transfer] = (await callApi("GET", "/transfers", undefined, token)).items;
  const variants = {
    queued: { canCancel: true, executionDate: "2027-03-12" },
    rejected: { approverName: "Murat Demir", rejectReason: "Fatura tutarı siparişle uyuşmuyor." },
  };
  for (const [status, fields] of Object.entries(variants)) {
    await app.interceptRequests(`/transfers/${status}`, { ...transfer, status, ...fields });
    await app.navigate("TransferReceipt", { transferId: status });
    await app.expectText(status === "queued" ? "Transfer sıraya alındı" : "Transfer reddedildi");
    await capture("TransferReceipt", status);
  }
});

test("Kolay Adres and the daily limit", async ({ app, capture }) => {
  const customer = await createCustomer("41068.20");
  await sendTransfer(await app.signIn(customer), customer.phone, { amount: "7500.00" });
  await app.navigate("EasyAddress");
  await app.expectText("Tanımlı değil");
  await capture("EasyAddress", "unregistered");
  await app.pressButton("Kolay Adres tanımla");
  await app.expectText(/^Tanımlı$/);
  await app.getText("Kolay Adresiniz kaydedildi").waitFor({ state: "hidden" });
  await capture("EasyAddress", "registered");

  await app.pressButton("Kolay Adresi kaldır");
  await capture("EasyAddress", "remove-sheet");
  await app.pressButton("Vazgeç");
  await app.navigate("TransferLimit");
  await app.expectText("Limit ₺500.000,00");
  await capture("TransferLimit", "default");
  await app.fillFields({ "Günlük limit": "20000" });
  await app.pressButton("Limiti kaydet");
  await app.expectText("Limit ₺20.000,00");
  await app.getText("limitiniz güncellendi").waitFor({ state: "hidden" });
  await capture("TransferLimit", "set");
  await app.fillFields({ "Günlük limit": "750000" });
  await app.pressButton("Limiti kaydet");
  await app.expectText("Tekrar gönder");
  await capture("TransferLimitCode", "raise");
});

test("a transfer that staff reversed", async ({ app, capture }) => {
  const sender = await createCustomer("41068.20");
  const { token } = await createSession(sender);
  const sent = await sendTransfer(token, sender.phone, { amount: "2400.00" });
  // A correction needs two staff users, so the responses are stubbed.
  const transfer = { ...sent, isAccepted: true, correctedAt: sent.createdAt };
  await app.interceptRequests("/transfers", { items: [transfer], nextCursor: null });
  await app.interceptRequests(`/transfers/${transfer.id}`, transfer);
  await app.signIn(sender);
  await app.navigate("TransferHistory");
  await app.expectText("Geri alındı");
  await capture("TransferHistory", "reversed");
  await app.pressButton(/Geri alındı/);
  await app.expectText("Transfer geri alındı");
  await capture("TransferReceipt", "reversed");

  await app.overrideFields(/\/statements\/[0-9]+$/, {
    correctedAt: sent.createdAt,
    isCounterpartyPayable: false,
  });
  await app.navigate("AccountDetail", { accountId: sent.fromAccountId });
  await app.pressButton(/FAST/);
  await app.expectText(/düzeltme kaydıyla geri alındı/);
  await capture("StatementLine", "reversed");
});
