import { expect, test } from "./support/app";
import { callApi, createCustomer, createSession, sendTransfer } from "./support/server";
import { confirmTransfer, createSchedule, fillTransferForm } from "./support/transfers";

test("a Havale succeeds only after its name matches the holder", async ({ app }) => {
  const [sender, recipient] = [
    await createCustomer("500.00"),
    await createCustomer("0", "Burak Şahin"),
  ];
  await app.signIn(sender);
  await app.navigate("TransferForm");
  await fillTransferForm(app, recipient.iban);
  await app.pressButton("Devam");
  await app.expectText("hesap sahibiyle eşleşmiyor");

  await app.fillFields({ "Alıcı adı": "burak sahin" });
  await confirmTransfer(app, sender);

  await app.expectText("Transfer gönderildi");
});

test("a recent recipient is named and then removed", async ({ app }) => {
  const sender = await createCustomer("500.00");
  await sendTransfer((await createSession(sender)).token, sender.phone, { amount: "10.00" });
  await app.signIn(sender);
  await app.navigate("Recipients");
  await app.pressButton(/Mehmet Işık.*düzenle/);
  await app.fillFields({ "Kısa ad": "Ev sahibi" });
  await app.pressButton("Kaydet");

  await app.pressButton(/Ev sahibi.*düzenle/);
  await app.pressButton("Sil");
  await app.pressButton("Evet, sil");

  await app.expectText("Henüz alıcınız yok");
});

test("a schedule's amount is changed with a code", async ({ app }) => {
  const customer = await createCustomer();
  const token = await app.signIn(customer);
  const { id } = await createSchedule(token, customer.phone, 5);
  await app.navigate("ScheduledTransferDetail", { scheduledTransferId: id });
  await app.pressButton("Tutarı değiştir");
  await app.fillFields({ "Yeni tutar": "250" });

  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(customer.phone);

  await app.expectText("Talimatınız güncellendi");
  const schedule = await callApi("GET", `/scheduled-transfers/${id}`, undefined, token);
  expect(schedule.amount).toBe("250.00");
});
