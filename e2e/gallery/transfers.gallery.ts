import { test } from "../support/gallery";
import { createCustomer, OTHER_BANK_IBAN } from "../support/server";

test("sending money", async ({ app, capture }) => {
  const sender = await createCustomer("41068.20");
  await app.signIn(sender);
  await app.navigate("TransferForm");
  await app.fillFields({
    "Alıcı IBAN": OTHER_BANK_IBAN,
    "Alıcı adı": "Mehmet Işık",
    Tutar: "45.000,00",
  });
  await app.expectText("Bakiye yetersiz");
  await capture("TransferForm", "insufficient-funds");

  await app.fillFields({ Tutar: "2.400", Açıklama: "Ocak aidatı" });
  await app.pressButton("Devam");
  await app.expectText("İşlem ücreti");
  await capture("TransferReview", "loaded");

  await app.pressButton("Onayla ve kod gönder");
  await app.fillFields({ "Onay kodu": "481" });
  await capture("TransferCode", "typing");

  await app.enterCode(sender.phone);
  await app.expectText("Transfer gönderildi");
  await capture("TransferReceipt", "sent");
});
