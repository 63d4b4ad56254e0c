import type { Page } from "@playwright/test";

import type { AppDriver } from "./app";
import { selectOption } from "./markets";

export async function chooseBranch(app: AppDriver): Promise<void> {
  await app.pressButton(/^Teslim şubesi/);
  await app.fillFields({ Ara: "kadikoy" });
  await selectOption(app, /Kadıköy Şubesi/);
}

export async function openOrderInConsole(staffPage: Page, reference: string): Promise<void> {
  await staffPage.getByRole("link", { name: "Altın siparişleri" }).click();
  await staffPage.getByRole("link", { name: reference }).click();
}
