import { test } from "../support/gallery";
import { createCustomer } from "../support/server";

for (const [state, balance] of Object.entries({ due: "1842500.00", "below-nisab": "41068.20" })) {
  test(`zakat, ${state}`, async ({ app, capture }) => {
    await app.signIn(await createCustomer(balance));
    await app.navigate("Zakat");
    await app.expectText("Net varlık");
    await capture("Zakat", state);
  });
}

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
