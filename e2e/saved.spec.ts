import { type AppDriver, test } from "./support/app";
import { createCustomer, createSession, OTHER_BANK_IBAN } from "./support/server";
import { confirmTransfer, fillTransferForm, saveTransfer } from "./support/transfers";

async function openEditSheet(app: AppDriver) {
  const customer = await createCustomer();
  await saveTransfer((await createSession(customer)).token, "Kira");
  await app.signIn(customer);
  await app.navigate("SavedTransactions");
  await app.pressButton("Kira: düzenle");
}

test("a transfer saved from its receipt opens a prefilled review", async ({ app }) => {
  const sender = await createCustomer("500.00");
  await app.signIn(sender);
  await app.pressButton("Gönder");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await confirmTransfer(app, sender);
  await app.pressButton("İşlemi kaydet");
  await app.fillFields({ "İşlem adı": "Kira" });
  await app.pressButton("Kaydet");
  await app.expectText("Kayıtlı işlemlerinize eklendi.");
  await app.pressButton("Tamam");
  await app.navigate("SavedTransactions");

  await app.pressButton(/^Kira.*Mehmet Işık/);

  await app.expectText("Transferi onaylayın");
  await app.expectText("TR06 0006 2000 0047 1006 2988 14");
  await app.expectText("₺208,37");
});

test("a saved transaction is renamed", async ({ app }) => {
  await openEditSheet(app);
  await app.fillFields({ "İşlem adı": "Ev kirası" });

  await app.pressButton("Kaydet");

  await app.expectText("Ev kirası");
});

test("a saved transaction is deleted", async ({ app }) => {
  await openEditSheet(app);

  await app.pressButton("Sil");
  await app.pressButton("Evet, sil");

  await app.expectText("Kayıtlı işleminiz yok");
});
