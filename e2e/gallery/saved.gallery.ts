import { test } from "../support/gallery";
import { callApi, createCustomer, createSession } from "../support/server";
import { saveTransfer } from "../support/transfers";

test("no saved transactions", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.navigate("SavedTransactions");
  await app.expectText("Kayıtlı işleminiz yok");
  await capture("SavedTransactions", "empty");
});

test("saved transactions", async ({ app, capture }) => {
  const customer = await createCustomer("41068.20");
  const { token } = await createSession(customer);
  const [lira, dollar, gold] = (await callApi("GET", "/accounts", undefined, token)).items;
  const payload = { fromAccountId: lira.id, toAccountId: gold.id, toAmount: "1.00" };
  await saveTransfer(token, "Kira", { amount: "27500.00", purpose: "home_rent" });
  await saveTransfer(token, "Kızımın yurt ve okul taksiti (2026–2027)", { purpose: "education" });
  await callApi("POST", "/saved-transactions", { name: "1 gr altın", kind: "fx", payload }, token);
  await saveTransfer(token, "Kardeşim", { fromAccountId: dollar.id });
  await callApi("POST", `/accounts/${dollar.id}/close`, undefined, token);
  await app.signIn(customer);
  await app.navigate("SavedTransactions");
  await app.expectText("Hesap kapatılmış");
  await capture("SavedTransactions", "loaded");

  await app.pressButton("Kira: düzenle");
  await capture("SavedTransactions", "edit-sheet");
  await app.pressButton("Sil");
  await capture("SavedTransactions", "delete-sheet");
  await app.pressButton("Vazgeç");

  await app.pressButton(/^Kardeşim.*kapatılmış/);
  await capture("SavedTransactions", "account-closed");
  await app.pressButton("Vazgeç");

  await app.pressButton(/^Kira.*Mehmet/);
  await app.expectText("Gönderen IBAN");
  await capture("TransferReview", "from-saved");
});
