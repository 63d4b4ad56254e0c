import { type AppDriver, expect, test } from "./support/app";
import { goBack } from "./support/corporate";
import { API_URL } from "./support/environment";
import {
  callApi,
  createCompany,
  createCustomer,
  createSession,
  type Credentials,
  OTHER_BANK_IBAN,
  sendTransfer,
} from "./support/server";
import {
  chooseTab,
  confirmTransfer,
  fillTransferForm,
  submitPaymentsPanel,
} from "./support/transfers";

async function openForm(app: AppDriver, sender: Credentials) {
  await app.signIn(sender);
  await app.pressButton("Gönder");
}

test("FAST is suggested for a small transfer to another bank", async ({ app }) => {
  const sender = await createCustomer("500.00");
  await openForm(app, sender);
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await app.expectText(/^FAST$/);

  await confirmTransfer(app, sender);

  await app.expectText("FAST · Gönderildi");
});

test("a request that arrives after the app reported it as not sent is rejected", async ({
  app,
  page,
}) => {
  const sender = await createCustomer("500.00");
  await page.route(`${API_URL}/transfers`, (route) => route.abort());
  await openForm(app, sender);
  await fillTransferForm(app, OTHER_BANK_IBAN);
  const droppedRequest = page.waitForRequest(`${API_URL}/transfers`);
  await confirmTransfer(app, sender);
  await app.expectText("hesabınızdan para çıkmadı");

  const lateResponse = await page.request.fetch(await droppedRequest);

  expect((await lateResponse.json()).errorCode).toBe("idempotency_key_closed");
});

test("Home shows the new balance after a Havale", async ({ app }) => {
  const [sender, recipient] = [
    await createCustomer("500.00"),
    await createCustomer("0", "Mehmet Işık"),
  ];
  await openForm(app, sender);
  await fillTransferForm(app, recipient.iban);
  await confirmTransfer(app, sender);

  await app.pressButton("Tamam");

  await app.expectText("₺295,81");
});

test("the statement shows a new transfer without a manual refresh", async ({ app }) => {
  const sender = await createCustomer("500.00");
  await app.signIn(sender);
  await app.pressButton(/Cari hesap/);
  await app.expectText("+₺500,00");
  await app.pressButton("Gönder");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await confirmTransfer(app, sender);
  await app.pressButton("Tamam");

  await app.pressButton(/Cari hesap/);

  await app.expectText("−₺200,00");
});

test("a Kervan IBAN shows its masked holder", async ({ app }) => {
  const recipient = await createCustomer("0", "İlkay Işık");
  await openForm(app, await createCustomer());

  await app.fillFields({ "Alıcı IBAN": recipient.iban });

  await app.expectText("Hesap sahibi: İL**** IŞ****");
});

test("a recent recipient is paid from the Transfer tab", async ({ app }) => {
  const sender = await createCustomer("500.00");
  await sendTransfer((await createSession(sender)).token, sender.phone, { amount: "10.00" });
  await app.signIn(sender);
  await app.navigate("Tabs", { screen: "TransferTab" });
  await app.pressButton("Mehmet Işık adlı alıcıya gönder");
  await app.fillFields({ Tutar: "20" });

  await confirmTransfer(app, sender);

  await app.expectText("Transfer gönderildi");
});

test("the receipt is shared as an image", async ({ app, page }) => {
  const sender = await createCustomer("500.00");
  const transfer = await sendTransfer(await app.signIn(sender), sender.phone, { amount: "10.00" });
  await app.navigate("TransferReceipt", { transferId: transfer.id });
  const download = page.waitForEvent("download");

  await app.pressButton("Paylaş");

  expect((await download).suggestedFilename()).toContain(`${transfer.reference}.png`);
});

test("a maker submits a transfer for approval, reopens it and cancels it", async ({ app }) => {
  const { maker } = (await createCompany("100000.00", "10000.00")).users;
  await openForm(app, maker);
  await fillTransferForm(app, OTHER_BANK_IBAN, "15000");
  await app.pressButton("Devam");
  await app.expectText("Transferi onaylayın");
  await app.expectText("onaylandıktan sonra gönderilecek");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(maker.phone);
  await app.pressButton("Tamam");
  await app.navigate("TransferHistory");
  await app.pressButton(/Mehmet Işık.*Onay bekliyor/);

  await app.pressButton("Transferi iptal et");
  await app.pressButton("Evet, iptal et");

  await app.expectText("Transfer iptal edildi");
});

test("a returned payment shows its reason and is refunded", async ({ app }) => {
  const sender = await createCustomer("500.00");
  const { token } = await createSession(sender);
  const { id, reference } = await sendTransfer(token, sender.phone, { amount: "200.00" });

  await submitPaymentsPanel("return", { reference, reason: "name_mismatch" });

  await app.signIn(sender);
  await app.expectText("₺500,00");
  await app.navigate("TransferReceipt", { transferId: id });
  await app.expectText("Alıcı adı hesapla eşleşmedi.");
});

test("an incoming payment from the simulator is credited", async ({ app }) => {
  const customer = await createCustomer("500.00");
  const payment = { toIban: customer.iban, fromName: "Hakan Çelik", amount: "250.5", type: "fast" };

  await submitPaymentsPanel("incoming", payment);

  await app.signIn(customer);
  await app.expectText("₺750,50");
});

test("a customer registers their phone as a Kolay Adres", async ({ app }) => {
  await app.signIn(await createCustomer());
  await app.navigate("EasyAddress");

  await app.pressButton("Kolay Adres tanımla");

  await app.expectText(/^Tanımlı$/);
});

test("a transfer to a Kolay Adres reaches its account", async ({ app }) => {
  const [sender, recipient] = [await createCustomer(), await createCustomer("0", "İlkay Işık")];
  const { token } = await createSession(recipient);
  const getAccount = async () => (await callApi("GET", "/accounts", undefined, token)).items[0];
  await callApi("PUT", "/easy-address", { accountId: (await getAccount()).id }, token);
  await openForm(app, sender);
  await chooseTab(app, "Kolay Adres");
  await app.fillFields({ "Alıcının cep telefonu": `0${recipient.phone}`, Tutar: "200" });
  await app.pressButton("Alıcıyı bul");
  await app.expectText("İL**** IŞ****");

  await confirmTransfer(app, sender);

  await app.expectText("Transfer gönderildi");
  expect((await getAccount()).balance).toBe("200.00");
});

test("a transfer above the customer's daily limit is rejected", async ({ app }) => {
  await app.signIn(await createCustomer("500.00"));
  await app.navigate("TransferLimit");
  await app.fillFields({ "Günlük limit": "100" });
  await app.pressButton("Limiti kaydet");
  await app.expectText("Limit ₺100,00");

  await app.navigate("TransferForm");
  await fillTransferForm(app, OTHER_BANK_IBAN, "200");

  await app.expectText("Kalan limitiniz ₺100,00");
});

test("a limit increase confirmed by SMS stays pending", async ({ app }) => {
  const customer = await createCustomer();
  await callApi("PUT", "/transfer-limit", { limit: "100.00" }, await app.signIn(customer));
  await app.navigate("TransferLimit");
  await app.fillFields({ "Günlük limit": "5000" });
  await app.pressButton("Limiti kaydet");

  await app.enterCode(customer.phone);

  await app.expectText("tarihinde ₺5.000,00 olacak");
});

test("discarding a typed transfer leaves the form", async ({ app }) => {
  await app.signIn(await createCustomer());
  await app.navigate("TransferForm");
  await app.fillFields({ Tutar: "200" });
  await goBack(app);

  await app.pressButton("Sil ve çık");

  await app.expectText("TOPLAM VARLIK");
});
