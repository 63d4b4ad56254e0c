import { readFile } from "node:fs/promises";

import type { AppDriver } from "./app";
import { callApi, type Credentials } from "./server";

export interface Saver extends Credentials {
  accountId: string;
  participationAccountId: string;
}

export function createSaver(options: { lineCount?: number; name?: string } = {}): Promise<Saver> {
  return callApi("POST", "/dev/savers", options);
}

export async function selectOption(app: AppDriver, field: string, option: RegExp): Promise<void> {
  await app.pressButton(new RegExp(`^${field}:`));
  await app.page.getByRole("radio", { name: option }).first().click();
  await app.page.getByRole("radio").first().waitFor({ state: "detached" });
}

/** Presses a share button and returns the text of the file that the stand-in delivers. */
export async function readSharedFile(app: AppDriver, button: string | RegExp): Promise<string> {
  const download = app.page.waitForEvent("download");
  await app.pressButton(button);
  return readFile(await (await download).path(), "utf8");
}

/** Opens a one-month TRY account from Home, and stops at the result. */
export async function openParticipationAccount(app: AppDriver, amount: string): Promise<void> {
  await app.pressButton("Hesap aç");
  await app.page.getByRole("tab", { name: "Katılma hesabı" }).click();
  await selectOption(app, "Şube", /Kadıköy/);
  await app.fillFields({ "Açılış tutarı": amount });
  await app.pressButton("Devam");
  await app.pressButton("Hesabı aç");
  await app.expectText("Hesabınız açıldı");
}
