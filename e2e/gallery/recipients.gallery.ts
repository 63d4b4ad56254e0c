import { test } from "../support/gallery";
import { callApi, createCustomer, OTHER_BANK_IBAN, sendTransfer } from "../support/server";
import { createSchedule, fillTransferForm } from "../support/transfers";

test("kept and recent recipients", async ({ app, capture }) => {
  const [sender, relative] = [
    await createCustomer("41068.20"),
    await createCustomer("0", "Ayşe Yıldız"),
  ];
  const token = await app.signIn(sender);
  await app.navigate("Recipients");
  await app.expectText("Henüz alıcınız yok");
  await capture("Recipients", "empty");

  await sendTransfer(token, sender.phone, { amount: "27500.00", description: "Şubat kirası" });
  await app.pressButton("Alıcı ekle");
  await app.fillFields({
    "Alıcı IBAN": relative.iban,
    "Alıcı adı": "Ayşe Yıldız",
    "Kısa ad": "Annem",
  });
  await capture("Recipients", "add-sheet");
  await app.pressButton("Kaydet");
  await app.expectText("SON ALICILAR");
  await capture("Recipients", "loaded");
  await app.pressButton(/Mehmet Işık.*düzenle/);
  await capture("Recipients", "keep-sheet");
});

test("a name mismatch and a transfer in progress", async ({ app, capture }) => {
  const [sender, recipient] = [
    await createCustomer("41068.20"),
    await createCustomer("0", "Burak Şahin"),
  ];
  const token = await app.signIn(sender);
  const transfer = await sendTransfer(token, sender.phone, {
    toIban: OTHER_BANK_IBAN,
    amount: "2400.00",
  });
  await app.navigate("TransferForm");
  await fillTransferForm(app, recipient.iban);
  await app.pressButton("Devam");
  await app.expectText("hesap sahibiyle eşleşmiyor");
  await capture("TransferForm", "name-mismatch");

  await app.interceptRequests("/transfers/waiting", { ...transfer, easyAddress: "5321234567" });
  await app.navigate("TransferReceipt", { transferId: "waiting" });
  await app.expectText("Transfer işleniyor");
  await capture("TransferReceipt", "in-progress");

  const accountId = transfer.fromAccountId;
  const lines = await callApi(
    "GET",
    `/accounts/${accountId}/statements?kind=fast`,
    undefined,
    token,
  );
  await app.navigate("StatementLine", { accountId, lineId: lines.items[0].id });
  await app.expectText("Yeniden gönder");
  await capture("StatementLine", "transfer");

  const payment = { ...transfer, kind: "merchant", status: "completed", name: "Bereket Market" };
  await app.interceptRequests("/qr/sessions/waiting", payment);
  await app.navigate("QrResult", { sessionId: "waiting" });
  await app.expectText("Ödeme işleniyor");
  await capture("QrResult", "awaiting-till");

  await app.navigate("TransferHistory");
  const searchResponse = app.page.waitForResponse(/searchText=/);
  await app.fillFields({ "Alıcı, açıklama veya tutar ara": "2.400" });
  await searchResponse;
  await app.expectText("₺2.400,00");
  await capture("TransferHistory", "search");
  await app.pressButton("Tarih");
  await capture("TransferHistory", "dates-sheet");
});

test("changing a schedule", async ({ app, capture }) => {
  const customer = await createCustomer("41068.20");
  const token = await app.signIn(customer);
  const schedule = await createSchedule(token, customer.phone, 5, { amount: "95000.00" });
  await app.navigate("ScheduleAmount", { scheduledTransferId: schedule.id });
  await app.fillFields({ "Yeni tutar": "120.000" });
  await capture("ScheduleAmount", "filled");
  await app.pressButton("Onayla ve kod gönder");
  await app.expectText("Tekrar gönder");
  await capture("ScheduleChangeCode", "loaded");
  await app.enterCode(customer.phone);
  await app.expectText("Talimatınız güncellendi");
  await capture("ScheduledTransferDetail", "changed");

  // A real run requires advancing the shared clock, so the response is stubbed.
  const errorCode = "easy_address_holder_changed";
  await app.interceptRequests("/scheduled-transfers/stopped", {
    ...schedule,
    easyAddress: "5321234567",
    toName: "ME**** IŞ****",
    addressProblem: errorCode,
    newHolderIban: customer.iban,
    newHolderName: "DE**** AK****",
    runs: [{ dueDate: "2027-01-03", status: "failed", errorCode }],
  });
  await app.navigate("ScheduledTransferDetail", { scheduledTransferId: "stopped" });
  await app.expectText("Siz onaylayana kadar");
  await capture("ScheduledTransferDetail", "new-holder");
});
