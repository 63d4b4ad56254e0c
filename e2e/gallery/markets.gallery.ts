import { buildQuote, buildRates } from "@/dev/api/markets";

import { test } from "../support/gallery";
import { createInvestor, dragOnChart, selectOption, selectTab } from "../support/markets";

test("rates, signed out", async ({ app, capture }) => {
  const cases = [
    { state: "error", outcome: "fail", text: "Bilgiler yüklenemedi" },
    { state: "loading", outcome: "hang", text: "Hesaplama araçları" },
    { state: "empty", outcome: { items: [] }, text: "Kurlar henüz yayımlanmadı" },
    { state: "stale", outcome: { items: buildRates({ isStale: true }) }, text: "güncellenemiyor" },
  ] as const;
  for (const { state, outcome, text } of cases) {
    const restore = await app.interceptRequests("/rates", outcome);
    await app.open();
    await app.navigate("Rates");
    await app.expectText(text);
    await capture("Rates", state);
    await restore();
  }

  await app.open();
  await app.navigate("Rates");
  await app.expectText("XAU/TRY");
  await capture("Rates", "loaded");

  await app.pressButton(/^Dolar,/);
  await app.expectText("En yüksek");
  await capture("RateDetail", "signed-out");

  await app.interceptRequests(/\/history$/, "fail");
  await selectTab(app, "Ay");
  await app.expectText("Tekrar dene");
  await capture("RateDetail", "chart-error");
});

test("the markets tab and a rate's chart", async ({ app, page, capture }) => {
  await app.signIn(await createInvestor({ USD: "420", XAU: "6.5" }));
  await app.navigate("Tabs", { screen: "MarketsTab" });
  await app.expectText("Döviz ve maden varlıklarım");
  await capture("MarketsTab", "loaded");

  await app.getButton(/^Hesaplama araçları/).scrollIntoViewIfNeeded();
  await capture("MarketsTab", "scrolled");

  await app.pressButton(/^Altın,/);
  await app.expectText("En yüksek");
  await capture("RateDetail", "day");
  await selectTab(app, "Yıl");
  await dragOnChart(app);
  await capture("RateDetail", "dragging");
  await page.mouse.up();

  await app.pressButton(/için alarm kur$/);
  await app.getField("Hedef kur").waitFor();
  await capture("RateDetail", "alert-form");
  await app.pressButton("Alarmı kaydet");
  await app.expectText("Kur alarmlarım");
  await capture("RateDetail", "alert-set");

  await page.context().setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("RateDetail", "offline");
});

test("selling without holdings", async ({ app, capture }) => {
  await app.signIn(await createInvestor());
  await app.navigate("Trade");
  await selectTab(app, "Sat");
  await app.expectText("satabileceğiniz bakiye yok");
  await capture("Trade", "nothing-to-sell");
});

test("buying, selling and arbitrage", async ({ app, capture }) => {
  await app.signIn(await createInvestor({ USD: "420", XAU: "6.5" }));
  await app.navigate("Trade");
  await app.expectText("Alacağınız");
  await capture("Trade", "empty");

  await app.fillFields({ Ödeyeceğiniz: "123.456.789.012,34" });
  await app.expectText("Bakiye yetersiz");
  await capture("Trade", "insufficient-funds");

  await selectTab(app, "Sat");
  await app.pressButton("Tümünü kullan");
  await app.expectText("sabitlendi");
  await capture("Trade", "sell");

  await selectTab(app, "Arbitraj");
  await app.fillFields({ Satacağınız: "300" });
  await app.expectText("sabitlendi");
  await capture("Trade", "arbitrage");

  await app.pressButton(/^Alınacak varlık/);
  await capture("Trade", "asset-sheet");
  await selectOption(app, /Avro/);
  await app.expectText("Avro hesabı gerekiyor");
  await capture("Trade", "missing-account");

  const restore = await app.interceptRequests("/quotes", buildQuote({}, Date.now() - 60_000));
  await app.navigate("Trade", { toAmount: "2" });
  await app.expectText("Fiyatın süresi doldu");
  await capture("Trade", "expired");
  await restore();

  await app.pressButton("Fiyatı yenile");
  await app.expectText("sabitlendi");
  await capture("Trade", "quoted");
  await app.pressButton(/altın al$/);
  await app.expectText("Alış tamamlandı");
  await capture("TradeReceipt", "completed");

  await app.pressButton("Tamam");
  await app.navigate("Trade", { fromCurrency: "XAG" });
  await app.expectText("Bu varlık için hesabınız yok");
  await capture("Trade", "no-source-account");
});

test("a trade that staff reversed", async ({ app, capture }) => {
  await app.signIn(await createInvestor());
  // A correction needs two staff users, so the field is overridden.
  await app.overrideFields(/^\/fx-trades/, { correctedAt: new Date().toISOString() });
  await app.navigate("Trade", { toAmount: "2" });
  await app.expectText("sabitlendi");
  await app.pressButton(/altın al$/);
  await app.expectText("İşlem geri alındı");
  await capture("TradeReceipt", "reversed");
});
