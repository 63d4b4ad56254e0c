import { expect, test } from "./support/app";
import { scanCode } from "./support/qr";
import { advanceClock, callApi, createCustomer } from "./support/server";

test("a withdrawal that the ATM never completes releases its hold after 120 s", async ({ app }) => {
  const token = await app.signIn(await createCustomer("500.00"));
  await scanCode(app, "ATM");
  await app.fillFields({ Tutar: "200" });
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve para çek");
  await app.expectText("Paranızı ATM'den alın");

  await advanceClock(120);

  await app.expectText("İşlemin süresi doldu");
  const { items } = await callApi("GET", "/accounts", undefined, token);
  expect(items[0]).toMatchObject({ balance: "500.00", blocked: "0.00" });
});
