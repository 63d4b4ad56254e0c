import { buildGoldOrder } from "@/dev/api/gold";

import { LONG_NAME } from "../support/cards";
import { test } from "../support/gallery";
import { chooseBranch, openOrderInConsole } from "../support/gold";
import { createInvestor, selectOption, selectTab } from "../support/markets";
import { callApi } from "../support/server";
import { openStaffConsole } from "../support/staff";

test("ordering with a card, then cancelling", async ({ app, capture }) => {
  const customer = await createInvestor({ XAU: "2" });
  await app.signIn(customer);
  await app.navigate("GoldOrders");
  await app.expectText("Henüz siparişiniz yok");
  await capture("GoldOrders", "empty");

  await app.pressButton("Sipariş ver");
  await selectOption(app, "5 gr");
  await app.pressButton("Adedi artır");
  await capture("GoldOrderForm", "missing-gold");

  await selectTab(app, "Kart");
  await selectTab(app, "Adrese teslim");
  await app.pressButton("Devam");
  await app.getField("Açık adres").scrollIntoViewIfNeeded();
  await capture("GoldOrderForm", "missing-address");

  await app.pressButton(/^İl:/);
  await selectOption(app, "Ankara");
  await app.fillFields({ "Açık adres": "Kızılay Mah. İzmir Cad. No: 8 D: 3, Çankaya" });
  await app.pressButton("Devam");
  await app.expectText("Gram fiyatı");
  await capture("GoldOrderReview", "card");

  await app.pressButton("Onayla ve kod gönder");
  await app.fillFields({ "Onay kodu": "481" });
  await capture("GoldOrderCode", "typing");
  await app.enterCode(customer.phone);
  await app.getButton("Siparişi iptal et").waitFor();
  await capture("GoldOrderDetail", "placed");

  await app.pressButton("Siparişi iptal et");
  await capture("GoldOrderDetail", "confirm-cancellation");
  await app.pressButton("Evet, iptal et");
  await app.expectText("Ödemenin tamamı iade edildi.");
  await capture("GoldOrderDetail", "cancelled");
});

test("ordering from an account, until it is ready", async ({ app, browser, capture }) => {
  const customer = await createInvestor({ XAU: "12" });
  const token = await app.signIn(customer);
  await app.navigate("GoldOrderForm");
  await selectOption(app, "10 gr");
  await chooseBranch(app);
  await capture("GoldOrderForm", "filled");
  await app.pressButton("Devam");
  await app.expectText("Alıcı");
  await capture("GoldOrderReview", "account");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(customer.phone);
  await app.getButton("Siparişi iptal et").waitFor();

  const [order] = (await callApi("GET", "/gold-orders", undefined, token)).items;
  const staffPage = await openStaffConsole(browser);
  await openOrderInConsole(staffPage, order.reference);
  await staffPage.getByRole("button", { name: "Hazırlamaya başla" }).click();
  await staffPage.getByRole("button", { name: "Teslime hazır" }).click();
  await staffPage.getByLabel("Teslimat kodu").waitFor();
  await staffPage.close();

  await app.navigate("GoldOrders");
  await app.expectText("SİPARİŞLERİM");
  await capture("GoldOrders", "loaded");
  await app.pressButton(/10 gr külçe/);
  await app.expectText("Şubede kimliğinizle");
  await capture("GoldOrderDetail", "ready");
});

test("an expired draft", async ({ app, capture }) => {
  await app.signIn(await createInvestor());
  const draft = buildGoldOrder({ recipientName: LONG_NAME, expiresAt: new Date(0).toISOString() });
  await app.interceptRequests(`/gold-orders/${draft.id}`, draft);
  await app.navigate("GoldOrderReview", { draftId: draft.id });
  await app.expectText("Özeti yenile");
  await capture("GoldOrderReview", "expired");
});

test("a delivered order, and orders that fail to load", async ({ app, capture }) => {
  const order = buildGoldOrder({
    status: "delivered",
    placedAt: "2026-01-05T09:00:00Z",
    preparingAt: "2026-01-05T12:10:00Z",
    readyAt: "2026-01-06T07:30:00Z",
    deliveredAt: "2026-01-07T11:45:00Z",
  });
  await app.interceptRequests(`/gold-orders/${order.id}`, order);
  await app.interceptRequests("/gold-orders", "fail");
  await app.signIn(await createInvestor());

  await app.navigate("GoldOrderDetail", { goldOrderId: order.id });
  await app.expectText("Teslim edildi");
  await capture("GoldOrderDetail", "delivered");

  await app.navigate("GoldOrders");
  await app.expectText("Tekrar dene");
  await capture("GoldOrders", "error");
});
