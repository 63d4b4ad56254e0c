import { test } from "./support/app";
import { createInvestor } from "./support/markets";
import { advanceClock, callApi } from "./support/server";

// These tests change the rate feed, which all tests share, so each one resets it.
test.afterEach(() => callApi("POST", "/dev/rates", {}));

test("a rate alert notifies when the price is reached", async ({ app }) => {
  await callApi("POST", "/dev/rates", { prices: { USD: ["39", "41"] } });
  await app.signIn(await createInvestor());
  await app.navigate("RateDetail", { currency: "USD" });
  await app.pressButton("Alarm kur");
  await app.fillFields({ "Hedef kur": "42" });
  await app.pressButton("Alarmı kaydet");
  await app.expectText("₺42,00 veya üzeri");

  await callApi("POST", "/dev/rates", { prices: { USD: ["42", "44"] } });

  await app.navigate("Notifications");
  await app.expectText("Dolar hedefinize yükseldi: 42,00 TL. Güncel kur 43,00 TL.");
});

test("a failed feed shows the last rates and gives no quote", async ({ app }) => {
  await callApi("POST", "/dev/rates", { isDown: true });
  await advanceClock(90);
  await app.signIn(await createInvestor());

  await app.navigate("Trade", { toAmount: "2" });

  await app.expectText("Kurlar şu anda güncellenemiyor");
  await app.expectText("Şu anda fiyat veremiyoruz");
});
