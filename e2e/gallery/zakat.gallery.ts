import { test } from "../support/gallery";
import { createCustomer } from "../support/server";

for (const [state, balance] of Object.entries({
  due: "1842500.00",
  "below-nisab": "41068.20",
  "long-values": "999999999999.99",
})) {
  test(`zakat, ${state}`, async ({ app, capture }) => {
    await app.signIn(await createCustomer(balance));
    await app.navigate("Zakat");
    await app.expectText("Net varlık");
    await capture("Zakat", state);
  });
}

test("zakat with other assets and debts", async ({ app, capture }) => {
  await app.signIn(await createCustomer("41068.20"));
  await app.navigate("Zakat");
  await app.fillFields({
    "Nakit ve diğer bankalar": "250.000",
    Altın: "120",
    "Diğer borçlar": "15.000",
  });
  await app.expectText("−₺15.000,00");
  await capture("Zakat", "outside-assets");
});

test("zakat, loading", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.interceptRequests("/zakat", "hang");
  await app.navigate("Zakat");
  await capture("Zakat", "loading");
});

test("zakat, error", async ({ app, capture }) => {
  await app.signIn(await createCustomer());
  await app.interceptRequests("/zakat", "fail");
  await app.navigate("Zakat");
  await app.expectText("Tekrar dene");
  await capture("Zakat", "error");
});
