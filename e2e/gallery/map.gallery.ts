import { test } from "../support/gallery";
import { callApi } from "../support/server";

test("the map", async ({ app, capture, context, page }) => {
  await app.open();
  await app.navigate("Map");
  await app.expectText("Fatih");
  await capture("Map", "city");

  await app.pressButton("Konumumu kullan");
  await app.expectText("Konum izni kapalı");
  await capture("Map", "location-denied");

  await app.pressButton("Şehir: İstanbul");
  await capture("Map", "city-picker");
  await page.getByRole("radio", { name: "Ankara" }).click();
  await app.expectText("Kızılay Şubesi");
  await capture("Map", "chosen-city");
  for (let step = 0; step < 7; step += 1) await app.pressButton("Zoom out");
  await capture("Map", "zoomed-out");

  await page.getByRole("tab", { name: "Liste" }).click();
  await app.expectText("Kızılay Şubesi");
  await capture("Map", "list");

  await app.pressButton(/Kızılay Şubesi/);
  await app.expectText("Yol tarifi al");
  await capture("Map", "branch");
  await app.pressButton("Kapat");

  await page.getByRole("checkbox", { name: "Para yatırma ATM'si" }).click();
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("Map", "offline");
});

test("the map near the device", async ({ app, capture, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 41.12, longitude: 29.07 });
  await app.open();
  await app.navigate("Map");
  await app.getButton("Şehir: Yakınımda").waitFor();
  await capture("Map", "near-device");
});

test("the map without data", async ({ app, capture, page }) => {
  const directory = await callApi("GET", "/locations");
  const states = [
    ["loading", "hang", page.getByRole("progressbar")],
    ["error", "fail", app.getButton("Tekrar dene")],
    ["empty", { ...directory, items: [] }, page.getByText("Henüz listelenen şube")],
  ] as const;
  for (const [state, outcome, marker] of states) {
    await app.interceptRequests("/locations", outcome);
    await app.open();
    await app.navigate("Map");
    await marker.last().waitFor();
    await capture("Map", state);
  }

  const atms = directory.items.filter(({ kind }: { kind: string }) => kind === "atm");
  await app.interceptRequests("/locations", { ...directory, items: atms });
  await app.open();
  await app.navigate("Map");
  await page.getByRole("checkbox", { name: "Şube" }).click();
  await app.getButton("Filtreleri temizle").waitFor();
  await capture("Map", "no-match");
});
