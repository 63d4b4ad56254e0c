import { formatDate, getIstanbulDay, shiftDay } from "@/utils/dates";

import { test } from "./support/app";
import { createCustomer, OTHER_BANK_IBAN } from "./support/server";
import {
  chooseOption,
  confirmTransfer,
  createSchedule,
  fillTransferForm,
  getBankTime,
} from "./support/transfers";

test("a monthly transfer is scheduled with one code and shows on Home", async ({ app }) => {
  const customer = await createCustomer("0");
  await app.signIn(customer);
  await app.navigate("ScheduledTransfers");
  await app.pressButton("Yeni talimat");
  await fillTransferForm(app, OTHER_BANK_IBAN);

  await confirmTransfer(app, customer);

  await app.expectText("Talimatınız alındı");
  await app.pressButton("Tamam");
  await app.expectText("Yaklaşan ödemeler");
});

test("a one-off transfer is scheduled for a chosen date", async ({ app }) => {
  const day = shiftDay(getIstanbulDay((await getBankTime()).getTime()), 20);
  await app.signIn(await createCustomer());
  await app.navigate("TransferForm");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await app.pressButton(/^Gönderim zamanı/);
  await chooseOption(app, /İleri bir tarihte/);
  await app.pressButton(/^Gönderim tarihi/);
  await app.fillFields({ "YYYY-MM-DD": day });

  await app.pressButton("Devam");

  await app.expectText("Tek seferlik");
  await app.expectText(formatDate(day, "tr", "longDate"));
});

test("the next run is skipped", async ({ app }) => {
  const customer = await createCustomer();
  const { id } = await createSchedule(await app.signIn(customer), customer.phone, 3);
  await app.navigate("ScheduledTransferDetail", { scheduledTransferId: id });

  await app.pressButton("Sıradakini atla");
  await app.pressButton("Evet, atla");

  await app.expectText(/^Atlandı$/);
});

test("a schedule is cancelled", async ({ app }) => {
  const customer = await createCustomer();
  const { id } = await createSchedule(await app.signIn(customer), customer.phone, 3);
  await app.navigate("ScheduledTransferDetail", { scheduledTransferId: id });

  await app.pressButton("Talimatı iptal et");
  await app.pressButton("Evet, iptal et");

  await app.expectText("Her ay · İptal edildi");
});
