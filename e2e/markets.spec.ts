import { expect, test } from "./support/app";
import {
  createInvestor,
  dragOnChart,
  listAccounts,
  selectOption,
  selectTab,
} from "./support/markets";
import { callApi, sendRequest } from "./support/server";

const BUY_GOLD = /^2,00.gr altın al$/;
const QUOTE_TIMEOUT_MILLISECONDS = 45_000;

test("Quote expiry", async ({ app, page }) => {
  const token = await app.signIn(await createInvestor());
  await app.pressButton("Al / Sat");
  const response = page.waitForResponse(
    (item) => item.url().endsWith("/quotes") && item.request().method() === "POST",
  );
  await app.fillFields({ Alacağınız: "2" });
  const { quoteId } = await (await response).json();
  await expect(app.getButton(BUY_GOLD)).toBeEnabled();

  await expect(app.getButton("Fiyatı yenile")).toBeVisible({ timeout: QUOTE_TIMEOUT_MILLISECONDS });

  await expect(app.getButton(BUY_GOLD)).toBeDisabled();
  expect((await sendRequest("POST", "/fx-trades", { quoteId }, token)).status).toBe(410);
  await app.pressButton("Fiyatı yenile");
  await expect(app.getButton(BUY_GOLD)).toBeEnabled();
});

test("a quote starts at 30 seconds on a phone whose clock is ten minutes fast", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(Date.now() + 600_000);
  await app.signIn(await createInvestor());

  await app.navigate("Trade", { toAmount: "2" });

  await app.expectText(/^(30|2[0-9]) sn$/);
});

test("a saved trade requests a new quote and trades again", async ({ app }) => {
  const token = await app.signIn(await createInvestor());
  await app.navigate("Trade", { toAmount: "2" });
  await app.pressButton(BUY_GOLD);
  await app.pressButton("İşlemi kaydet");
  await app.pressButton("Kaydet");
  await app.expectText(/kaydedildi/i);
  await app.pressButton("Tamam");

  await app.navigate("SavedTransactions");
  await app.pressButton(/^2,00.gr altın al .*→/);
  await app.expectText("Bu fiyat sizin için sabitlendi");
  await app.pressButton(BUY_GOLD);

  await app.expectText("Alış tamamlandı");
  expect((await listAccounts(token)).XAU?.balance).toBe("4.00");
});

test("use all sells a whole holding", async ({ app }) => {
  const token = await app.signIn(await createInvestor({ XAU: "1.37" }));
  await app.navigate("Trade");
  await selectTab(app, "Sat");

  await app.pressButton("Tümünü kullan");
  await app.pressButton(/^1,37.gr altın sat$/);

  await app.expectText("Satış tamamlandı");
  expect((await listAccounts(token)).XAU?.balance).toBe("0.00");
});

test("arbitrage opens the missing account without leaving the form", async ({ app }) => {
  const token = await app.signIn(await createInvestor({ USD: "500" }));
  await app.navigate("Trade");
  await selectTab(app, "Arbitraj");
  await app.pressButton(/^Alınacak varlık/);
  await selectOption(app, /Avro/);
  await app.expectText(/^€1 = \$/);

  await app.pressButton("Avro hesabı aç");
  await app.fillFields({ Alacağınız: "100" });
  await app.pressButton("€100,00 al");

  await app.expectText("Arbitraj tamamlandı");
  expect((await listAccounts(token)).EUR?.balance).toBe("100.00");
});

test("dragging on the chart shows the selected date, signed out", async ({ app }) => {
  await app.open();
  await app.pressButton("Kurlar");
  await app.pressButton(/^Dolar,/);
  await selectTab(app, "Yıl");
  await app.expectText("Son 1 yıl");

  await dragOnChart(app);

  await app.expectText(/^[0-9]{1,2} \p{L}{3} [0-9]{4}$/u);
});

test("an alert is set at the price picked on the chart", async ({ app, page }) => {
  const token = await app.signIn(await createInvestor());
  await app.navigate("RateDetail", { currency: "XAU" });
  await selectTab(app, "Yıl");
  await dragOnChart(app);
  await page.mouse.up();
  const label = await app.getButton(/için alarm kur$/).getAttribute("aria-label");

  await app.pressButton(/için alarm kur$/);
  await app.pressButton("Alarmı kaydet");

  await app.expectText(`${label?.split(" ")[0]} veya`);
  expect((await callApi("GET", "/rate-alerts", undefined, token)).items).toHaveLength(1);
});
