import { test } from "../support/gallery";
import { callApi, createCustomer, createSession, OTHER_BANK_IBAN } from "../support/server";
import { chooseOption, chooseTab, createSchedule, fillTransferForm } from "../support/transfers";

test("scheduling a transfer", async ({ app, capture }) => {
  const customer = await createCustomer("41068.20");
  await app.signIn(customer);
  await app.navigate("ScheduledTransfers");
  await app.expectText("Aktif talimatınız yok");
  await capture("ScheduledTransfers", "empty");

  await app.pressButton("Yeni talimat");
  await fillTransferForm(app, OTHER_BANK_IBAN, "27500");
  await app.pressButton(/^Bitiş:/);
  await chooseOption(app, /Belirli bir tarihte/);
  await capture("TransferForm", "monthly");

  await app.pressButton("Devam");
  await app.expectText("Sıklık");
  await capture("ScheduleReview", "loaded");

  const removeErrorStub = await app.rejectRequests(/\/challenge$/, "draft_expired");
  await app.pressButton("Onayla ve kod gönder");
  await app.expectText("Onay süresi doldu");
  await capture("ScheduleCode", "draft-expired");
  await removeErrorStub();
  await app.pressButton("Yeniden gözden geçir");

  await app.pressButton("Onayla ve kod gönder");
  await app.fillFields({ "Onay kodu": "48" });
  await capture("ScheduleCode", "typing");

  await app.enterCode(customer.phone);
  await app.expectText("Talimatınız alındı");
  await capture("ScheduledTransferDetail", "created");
});

test("existing schedules", async ({ app, capture }) => {
  const customer = await createCustomer("41068.20");
  const { token } = await createSession(customer);
  const addSchedule = (dayCount: number, fields: object) =>
    createSchedule(token, customer.phone, dayCount, fields);
  const rent = await addSchedule(12, { amount: "27500.00", description: "Kira" });
  await addSchedule(3, { toName: "Ayşe Yıldız", amount: "1500.00", frequency: "weekly" });
  await addSchedule(40, { toName: "Çınar Sitesi Yönetimi", amount: "2400.00", frequency: "once" });
  const ended = await addSchedule(5, { toName: "Deniz Spor Kulübü", amount: "900.00" });
  await callApi("POST", `/scheduled-transfers/${ended.id}/cancel`, undefined, token);

  await app.signIn(customer);
  await app.navigate("ScheduledTransfers");
  await app.expectText("Çınar Sitesi Yönetimi");
  await capture("ScheduledTransfers", "active");
  await chooseTab(app, "Sona eren");
  await app.expectText("Deniz Spor Kulübü");
  await capture("ScheduledTransfers", "ended");

  // Real runs require advancing the shared clock, so the response is stubbed.
  const runs = [
    { dueDate: "2026-12-22", status: "submitted", transferId: "id", transferStatus: "sent" },
    { dueDate: "2026-11-22", status: "failed", errorCode: "insufficient_funds" },
    { dueDate: "2026-10-22", status: "skipped" },
  ];
  await app.interceptRequests(`/scheduled-transfers/${rent.id}`, { ...rent, runs });
  await app.navigate("ScheduledTransferDetail", { scheduledTransferId: rent.id });
  await app.expectText("Gelecek gönderimler");
  await capture("ScheduledTransferDetail", "active");
  await app.pressButton("Sıradakini atla");
  await capture("ScheduledTransferDetail", "skip-sheet");
});
