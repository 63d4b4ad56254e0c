import { test } from "../support/gallery";

test("the calculators", async ({ app, capture, context }) => {
  await app.open();
  await app.navigate("Calculators");
  await app.expectText("Amerikan doları alış");
  await capture("Calculators", "converter");

  await app.navigate("Calculators", { tab: "profitShare" });
  await app.expectText("Brüt kâr payı");
  await capture("Calculators", "profit-share");

  await app.navigate("Calculators", { tab: "financing" });
  await app.expectText("₺11.401,85");
  await capture("Calculators", "financing");
  await app.fillFields({ "Vade (ay)": "48", "Aylık kâr oranı": "2,5" });
  await app.expectText("en fazla 36 ay");
  await app.getButton(/Ödeme planı/).scrollIntoViewIfNeeded();
  await capture("Calculators", "financing-chart");
  await app.page.getByRole("img", { name: /grafiği/ }).hover();
  await app.page.mouse.down();
  await app.expectText(/^2[45]\. taksit/);
  await capture("Calculators", "financing-chart-selection");
  await app.page.mouse.up();
  await app.pressButton(/Ödeme planı/);
  await app.pressButton(/^1\. taksit/);
  await capture("Calculators", "financing-schedule");
  await app.pressButton("Kapat");
  await app.fillFields({ "Vade (ay)": "200", "Aylık kâr oranı": "45" });
  await capture("Calculators", "financing-invalid");

  await app.navigate("Calculators", { tab: "converter" });
  await context.setOffline(true);
  await app.fillFields({ Tutar: "999.999.999.999" });
  await app.expectText("Çevrimdışısınız");
  await capture("Calculators", "converter-offline");
});

test("a calculator without a result", async ({ app, capture }) => {
  await app.interceptRequests("/calculators/profit-share", "hang");
  await app.interceptRequests("/calculators/financing", "fail");
  await app.open();
  await app.navigate("Calculators", { tab: "profitShare" });
  await app.getField("Tutar").waitFor();
  await capture("Calculators", "loading");

  await app.navigate("Calculators", { tab: "financing" });
  await app.expectText("Tekrar dene");
  await capture("Calculators", "error");
});
