import { goBack } from "../support/corporate";
import { API_URL } from "../support/environment";
import { test } from "../support/gallery";
import { createCustomer, OTHER_BANK_IBAN } from "../support/server";
import { fillTransferForm } from "../support/transfers";

const SCREENS = [
  { screen: "SavingOrders", path: "/saving-orders", text: "Henüz birikim talimatınız yok" },
  { screen: "SavedTransactions", path: "/saved-transactions", text: "Kayıtlı işleminiz yok" },
  { screen: "ScheduledTransfers", path: "/scheduled-transfers", text: "Aktif talimatınız yok" },
  { screen: "TransferLimit", path: "/transfer-limit", text: "₺500.000,00" },
  { screen: "EasyAddress", path: "/easy-address", text: "Tanımlı değil" },
  { screen: "GoldOrders", path: "/gold-orders", text: "Henüz siparişiniz yok" },
] as const;

for (const { screen, path, text } of SCREENS) {
  test(`${screen} loading, failing and offline`, async ({ app, capture, context, page }) => {
    const customer = await createCustomer();
    const stopHanging = await app.interceptRequests(path, "hang");
    await app.signIn(customer);
    await app.navigate(screen);
    await page.getByRole("progressbar", { name: "Yükleniyor" }).last().waitFor();
    await capture(screen, "loading");
    await stopHanging();

    const stopFailing = await app.interceptRequests(path, "fail");
    await app.signIn(customer);
    await app.navigate(screen);
    await app.expectText("Tekrar dene");
    await capture(screen, "error");
    await stopFailing();

    await app.signIn(customer);
    await app.navigate(screen);
    await app.expectText(text);
    await context.setOffline(true);
    await app.expectText("Çevrimdışısınız");
    await capture(screen, "offline");
  });
}

test("a transfer whose outcome is unknown", async ({ app, capture, page }) => {
  const sender = await createCustomer("41068.20");
  await app.signIn(sender);
  await app.navigate("TransferForm");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve kod gönder");
  await app.expectText("6 haneli bir kod gönderdik");
  // Drops the transfer and the request for its outcome.
  await page.route(
    (url) => url.origin === API_URL && ["/transfers", "/outcomes"].includes(url.pathname),
    (route) => route.abort(),
  );
  await app.enterCode(sender.phone);
  await app.expectText("İşleminizin sonucu bekleniyor");
  await capture("TransferCode", "unknown-outcome");
});

test("leaving a form that has input", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("TransferForm");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await goBack(app);
  await app.expectText("Girdiğiniz bilgiler silinsin mi?");
  await capture("TransferForm", "discard-sheet");
});
