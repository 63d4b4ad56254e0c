import { expect, test } from "./support/app";
import {
  advanceClock,
  callApi,
  createCustomer,
  createSession,
  OTHER_BANK_IBAN,
  sendTransfer,
} from "./support/server";
import { chooseOption, confirmTransfer, fillTransferForm, getBankTime } from "./support/transfers";

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Advances the server clock to the next Istanbul `time`, on or after `day`. */
async function advanceClockTo(time: string, day?: string) {
  const now = await getBankTime();
  let target = Date.parse(`${day ?? now.toISOString().slice(0, 10)}T${time}+03:00`);
  while (target <= now.getTime()) target += DAY_MILLISECONDS;
  await advanceClock(Math.ceil((target - now.getTime()) / 1000));
}

test("an EFT outside its hours is queued and can be cancelled", async ({ app }) => {
  await advanceClockTo("20:00");
  const sender = await createCustomer("500.00");
  await app.signIn(sender);
  await app.navigate("TransferForm");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await app.pressButton("Değiştir");
  await chooseOption(app, /^EFT/);
  await app.expectText("EFT saatleri dışındasınız");
  await confirmTransfer(app, sender);
  await app.expectText("EFT · Sırada");

  await app.pressButton("Transferi iptal et");
  await app.pressButton("Evet, iptal et");

  await app.expectText("EFT · İptal edildi");
});

test("the worker sends a queued EFT on its date", async ({ app }) => {
  await advanceClockTo("20:00");
  const sender = await createCustomer("500.00");
  const { token } = await createSession(sender);
  const queued = await sendTransfer(token, sender.phone, { amount: "200.00", type: "eft" });

  await advanceClockTo("09:00", queued.executionDate);

  const newToken = await app.signIn(sender);
  const getTransfer = () => callApi("GET", `/transfers/${queued.id}`, undefined, newToken);
  await expect.poll(getTransfer).toMatchObject({ status: "sent" });
  await app.navigate("TransferReceipt", { transferId: queued.id });
  await app.expectText("EFT · Gönderildi");
});
