import { expect, test } from "./support/app";
import { selectTab } from "./support/markets";
import { createCustomer } from "./support/server";

test("the financing calculator works signed out", async ({ app }) => {
  await app.open();
  await app.pressButton("Hesaplama");
  await selectTab(app, "Finansman");
  await selectTab(app, "Konut");

  await app.fillFields({ "Finansman tutarı": "100.000", "Aylık kâr oranı": "3" });

  await app.expectText("₺10.046,21");
  await app.pressButton(/Ödeme planı/);
  await app.expectText("₺10.046,19");
});

test("the converter works offline from cached rates", async ({ app, context }) => {
  await app.open();
  await app.pressButton("Hesaplama");
  await app.expectText("Amerikan doları alış");
  await context.setOffline(true);

  await app.pressButton("Birimlerin yerini değiştir");

  await app.expectText("Çevrimdışısınız");
  await app.expectText("Amerikan doları satış");
});

test("the financing calculator opens a prefilled application", async ({ app }) => {
  await app.signIn(await createCustomer());
  await app.navigate("Calculators", { tab: "financing" });
  await app.fillFields({ "Finansman tutarı": "75.000", "Vade (ay)": "18" });

  await app.pressButton("Başvur");

  await app.expectText("Satış fiyatı");
  await expect(app.getField("Finansman tutarı")).toHaveValue("75.000,00");
  await expect(app.getField("Vade (ay)")).toHaveValue("18");
});

test("the converter opens a prefilled trade", async ({ app }) => {
  await app.signIn(await createCustomer("10000.00"));
  await app.navigate("Calculators");
  await app.pressButton("Birimlerin yerini değiştir");
  await app.fillFields({ Tutar: "2.500" });

  await app.pressButton("Alım satıma geç");

  await expect(app.getField("Ödeyeceğiniz")).toHaveValue("2.500,00");
});

test("the profit-share estimate opens a prefilled account", async ({ app }) => {
  await app.signIn(await createCustomer("10000.00"));
  await app.navigate("Calculators", { tab: "profitShare" });
  await app.fillFields({ Tutar: "5.000" });

  await app.pressButton("Katılma hesabı aç");

  await expect(app.getField("Açılış tutarı")).toHaveValue("5.000,00");
});

test("the profit-share estimate shows the minimum amount", async ({ app }) => {
  await app.open();
  await app.navigate("Calculators", { tab: "profitShare" });
  await app.expectText("Brüt kâr payı");

  await app.fillFields({ Tutar: "100" });

  await app.expectText("₺250,00");
});
