import { type AppDriver, test } from "./support/app";
import { createCustomer, type Customer, OTHER_BANK_IBAN } from "./support/server";

async function fillTransferForm(app: AppDriver, sender: Customer, iban: string) {
  await app.signIn(sender);
  await app.pressButton("Gönder");
  await app.fillFields({ "Alıcı IBAN": iban, "Alıcı adı": "Mehmet Işık", Tutar: "200" });
}

async function confirmTransfer(app: AppDriver, sender: Customer) {
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(sender.phone);
}

test("FAST suggestion", async ({ app }) => {
  const sender = await createCustomer("500.00");
  await fillTransferForm(app, sender, OTHER_BANK_IBAN);
  await app.expectText(/^FAST$/);

  await confirmTransfer(app, sender);

  await app.expectText("FAST · Gönderildi");
});

test("Home shows the new balance after a Havale", async ({ app }) => {
  const [sender, recipient] = [await createCustomer("500.00"), await createCustomer("0")];
  await fillTransferForm(app, sender, recipient.iban);
  await confirmTransfer(app, sender);

  await app.pressButton("Tamam");

  await app.expectText("₺295,81");
});
