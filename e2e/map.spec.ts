import type { Page } from "@playwright/test";

import { type AppDriver, expect, test } from "./support/app";
import { callApi } from "./support/server";

async function openMap(app: AppDriver) {
  await app.open();
  await app.navigate("Map");
}

function listPins(page: Page) {
  return page.getByLabel(/ATM$|Şubesi$|yakınlaştır$/).and(page.getByRole("button"));
}

async function countClusteredLocations(page: Page) {
  const labels = await listPins(page).evaluateAll((pins) => pins.map((pin) => pin.ariaLabel));
  return labels.reduce((sum, label) => sum + parseInt(label ?? ""), 0);
}

test("Map without location", async ({ app, page }) => {
  await openMap(app);

  await app.pressButton("Şehir: İstanbul");
  await app.fillFields({ Ara: "igdir" });
  await page.getByRole("radio", { name: "Iğdır" }).click();

  await expect(listPins(page).filter({ hasNotText: /[0-9]/ }).first()).toHaveAccessibleName(
    /Iğdır/,
  );
  await page.getByRole("tab", { name: "Liste" }).click();
  await app.expectText("Iğdır Şubesi");

  await openMap(app);
  await expect(app.getButton("Şehir: Iğdır")).toBeVisible();
});

test("with permission the nearest location is the device's", async ({ app, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 38.5012, longitude: 43.373 });

  await openMap(app);

  await expect(app.getButton("Şehir: Yakınımda")).toBeVisible();
  await app.expectText(/^Van /);
});

test("far from any location, the map opens on the nearest pins", async ({ app, context, page }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 38.7, longitude: 43.5 });

  await openMap(app);

  await expect(page.getByRole("button", { name: /^Van [^,]*ATM$/ }).first()).toBeVisible();
});

test("the whole country mounts clusters, not a thousand pins", async ({ app, page }) => {
  const { items } = await callApi("GET", "/locations");
  await openMap(app);

  for (let step = 0; step < 11; step += 1) await app.pressButton("Zoom out");

  // The pins update one render after the last zoom.
  await expect.poll(() => countClusteredLocations(page)).toBe(items.length);
  expect(await listPins(page).count()).toBeLessThan(30);
});

test("a location's sheet shows its hours and opens directions", async ({ app, page }) => {
  await openMap(app);
  await page.getByRole("tab", { name: "Liste" }).click();

  await app.pressButton(/Fatih Şubesi/);
  await app.expectText("Hafta içi 09:00 – 17:00");
  await app.pressButton("Yol tarifi al");

  await app.expectText("Map app: Fatih Şubesi");
});

test("on a holiday the open-now filter leaves no branch", async ({ app, page }) => {
  const directory = await callApi("GET", "/locations");
  const holidays = [-1, 0, 1].map((offset) =>
    new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10),
  );
  const calendar = { ...directory.calendar, holidays };
  await app.interceptRequests("/locations", { ...directory, calendar });
  await openMap(app);

  await page.getByRole("checkbox", { name: "Şube" }).click();
  await page.getByRole("checkbox", { name: "Şu an açık" }).click();

  await app.expectText("Bu filtrelere uyan nokta yok");
});
