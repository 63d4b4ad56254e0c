import { API_URL } from "../support/environment";
import { test } from "../support/gallery";
import { createCustomer, OTHER_BANK_IBAN } from "../support/server";
import { confirmTransfer, fillTransferForm } from "../support/transfers";

const SCREENS = [
  { screen: "SavedTransactions", path: "/saved-transactions", text: "Kayıtlı işleminiz yok" },
  { screen: "ScheduledTransfers", path: "/scheduled-transfers", text: "Aktif talimatınız yok" },
  { screen: "TransferLimit", path: "/transfer-limit", text: "Limit belirlemediniz" },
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
  // Drops the transfer and the read of its outcome, but not the draft or its code.
  await page.route(new RegExp(`^${API_URL}/transfers(/[0-9a-zA-Z-]{20,})?$`), (route) =>
    route.abort(),
  );
  await confirmTransfer(app, sender);
  await app.expectText("İşleminizin sonucu bekleniyor");
  await capture("TransferCode", "unknown-outcome");
});

test("leaving a form that has input", async ({ app, capture, page }) => {
  await app.signIn(await createCustomer());
  await app.navigate("TransferForm");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await page
    .getByLabel(/back|geri/i)
    .filter({ visible: true })
    .click();
  await app.expectText("Girdiğiniz bilgiler silinsin mi?");
  await capture("TransferForm", "discard-sheet");
});
