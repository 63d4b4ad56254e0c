import { test } from "../support/gallery";
import { selectTab } from "../support/markets";
import { createSavingOrder } from "../support/saving";
import { createCustomer } from "../support/server";

test("starting a saving order", async ({ app, capture }) => {
  await app.signIn(await createCustomer("41068.20"));
  await app.navigate("SavingOrders");
  await app.expectText("Henüz birikim talimatınız yok");
  await capture("SavingOrders", "empty");

  await app.pressButton("Yeni birikim");
  await selectTab(app, "Gümüş");
  await capture("SavingOrderForm", "no-account");
  await selectTab(app, "Dolar");
  await app.fillFields({ "En yüksek fiyat": "48,4050" });
  await capture("SavingOrderForm", "currency");
  await app.fillFields({ "En yüksek fiyat": "" });
  await selectTab(app, "Altın");
  await app.fillFields({ "Her alımın tutarı": "5" });
  await app.pressButton("Devam");
  await app.expectText("Bu işlem için en az");
  await capture("SavingOrderForm", "too-small");

  await app.fillFields({ "Her alımın tutarı": "5000", "Birikimin adı": "Umre", Hedef: "20" });
  await capture("SavingOrderForm", "goal");
  await app.pressButton("Devam");
  await app.expectText("Hedefe tahmini varış");
  await capture("SavingOrderReview", "loaded");

  await app.pressButton("Birikimi başlat");
  await app.expectText("Birikiminiz başladı");
  await capture("SavingOrder", "created");
});

test("existing saving orders", async ({ app, capture }) => {
  const token = await app.signIn(await createCustomer("41068.20"));
  const terms = { name: "Umre", goalQuantity: "20", maxPrice: "9500" };
  const dollarTerms = { amount: null, quantity: "50", frequency: "weekly" };
  const dollars = await createSavingOrder(token, dollarTerms, "USD");
  // Real runs require advancing the shared clock, so the responses are stubbed.
  const trade = { status: "submitted", tradeId: "id", tradeStatus: "completed" };
  const purchase = { ...trade, price: "5870.25", quantity: "0.85", total: "4999.70" };
  const gold = {
    ...(await createSavingOrder(token, terms)),
    progress: { quantity: "7.14", cost: "39850.20", averageCost: "5581.260504" },
    currentValue: "42576.86",
    runs: [
      { ...purchase, id: "4", dueDate: "2027-01-05" },
      { ...purchase, id: "3", dueDate: "2026-12-05", isCorrected: true },
      { id: "2", dueDate: "2026-11-05", status: "failed", errorCode: "insufficient_funds" },
      { id: "1", dueDate: "2026-10-05", status: "skipped", errorCode: "price_above_maximum" },
    ],
  };
  await app.interceptRequests("/saving-orders", { items: [gold, dollars], nextCursor: null });
  await app.interceptRequests(`/saving-orders/${gold.id}`, gold);
  await app.navigate("SavingOrders");
  await app.expectText("Umre");
  await capture("SavingOrders", "active");

  await app.pressButton(/Umre/);
  await app.expectText("Ortalama maliyet");
  await capture("SavingOrder", "active");
  await app.getText("Atlandı").scrollIntoViewIfNeeded();
  await capture("SavingOrder", "runs");
  await app.pressButton("Birikimi düzenle");
  await app.expectText("Her alımın tutarı");
  await capture("SavingOrderEdit", "loaded");

  await app.interceptRequests(`/saving-orders/${dollars.id}`, {
    ...dollars,
    isWaitingForRate: true,
  });
  await app.navigate("SavingOrder", { orderId: dollars.id });
  await app.expectText("Güncel fiyat bekleniyor");
  await capture("SavingOrder", "waiting-for-rate");
});
