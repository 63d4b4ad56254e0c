import { readSharedFile } from "./support/accounts";
import { expect, test } from "./support/app";
import {
  issueBilledCard,
  issueCreditCard,
  makePurchase,
  openCardsTab,
  sendCardMessage,
  waitForShippedDigits,
} from "./support/cards";
import { createCustomer } from "./support/server";

test("paying an overdue minimum lets the card pay again", async ({ app, page }) => {
  const customer = await createCustomer("5000.00");
  const cardToken = await issueBilledCard(customer, 25);
  expect(await makePurchase(cardToken, "cafe", "90")).toBe("Declined: payment_overdue.");
  await app.signIn(customer);
  await openCardsTab(app);

  await app.pressButton("Öde");
  await page.getByRole("radio", { name: /Asgari ödeme/ }).click();
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve öde");
  await app.expectText("Kart ödemesi yapıldı");

  expect(await makePurchase(cardToken, "cafe", "90")).toBe("Approved.");
});

test("a stolen card is replaced, and the replacement is activated", async ({ app }) => {
  const customer = await createCustomer();
  const cardToken = await issueBilledCard(customer);
  const token = await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton(/^Kayıp veya çalıntı/);
  await app.pressButton("Kartı kapat ve yenisini iste");
  await app.expectText("Kayıp bildirildi");
  expect(await makePurchase(cardToken, "cafe", "90")).toBe("Declined: card_closed.");

  const digits = await waitForShippedDigits(token);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton("Kartı etkinleştir");
  await app.fillFields({ "Son 6 hane": digits });

  await app.expectText("Kartınız kullanıma hazır");
});

test("a new virtual card shows its number after a code", async ({ app }) => {
  const customer = await createCustomer();
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton("Yeni kart");
  await app.pressButton(/^Sanal kart oluştur/);
  await app.fillFields({ "Kart adı": "Abonelikler", "Aylık harcama limiti": "750" });
  await app.pressButton("Kartı oluştur");

  await app.pressButton("Numara");
  await app.enterCode(customer.phone);

  await app.expectText(/^9792( \d{4}){3}$/);
});

test("a hotel's final amount can be disputed", async ({ app }) => {
  const customer = await createCustomer();
  const cardToken = await issueCreditCard(customer);
  await sendCardMessage("pre-authorization", cardToken, "3000", cardToken);
  await sendCardMessage("capture", cardToken, "3450", cardToken);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton(/Kapadokya.*3\.450,00/);

  await app.pressButton("Harcamaya itiraz et");
  await app.fillFields({ "Ne oldu?": "Minibar kullanmadım." });
  await app.pressButton("İtirazı gönder");

  await app.expectText("Talep no");
});

test("a submitted application is shown as pending", async ({ app }) => {
  await app.signIn(await createCustomer());
  await app.navigate("CardApplication");

  await app.fillFields({ "İstediğiniz limit": "40.000", "Aylık net gelir": "45.000" });
  await app.pressButton("Başvur");

  await app.expectText("İstenen limit ₺40.000,00");
});

test("a statement's PDF lists each purchase", async ({ app, context }) => {
  const customer = await createCustomer();
  await issueBilledCard(customer);
  await app.signIn(customer);
  await openCardsTab(app);
  await app.pressButton("Ekstreyi gör");
  const printPage = await context.newPage();

  await printPage.setContent(await readSharedFile(app, "PDF paylaş"));

  await expect(printPage.locator("tbody tr")).toHaveCount(4);
});
