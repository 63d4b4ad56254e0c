import { test } from "./support/app";
import { selectTab } from "./support/markets";
import { createSavingOrder } from "./support/saving";
import { createCustomer } from "./support/server";

test("a weekly order for a weight of gold is started from Markets", async ({ app }) => {
  await app.signIn(await createCustomer());
  await selectTab(app, /Piyasa/);
  await app.pressButton(/^Düzenli birikim/);
  await app.pressButton("Yeni birikim");
  await selectTab(app, "Miktarla");
  await selectTab(app, "Her hafta");
  await app.fillFields({ "Her alımın miktarı": "1,5" });

  await app.pressButton("Devam");
  await app.pressButton("Birikimi başlat");

  await app.expectText("Birikiminiz başladı");
  await app.navigate("SavingOrders");
  await app.expectText("Her hafta 1,50 gr altın");
});

test("an order's amount is changed", async ({ app }) => {
  const { id } = await createSavingOrder(await app.signIn(await createCustomer()));
  await app.navigate("SavingOrder", { orderId: id });
  await app.pressButton("Birikimi düzenle");

  await app.fillFields({ "Her alımın tutarı": "7500" });
  await app.pressButton("Kaydet");

  await app.expectText("₺7.500,00");
});

test("an order is cancelled", async ({ app }) => {
  const { id } = await createSavingOrder(await app.signIn(await createCustomer()));
  await app.navigate("SavingOrder", { orderId: id });

  await app.pressButton("Talimatı iptal et");
  await app.pressButton("Evet, iptal et");

  await app.expectText("Bu talimat iptal edildi");
});
