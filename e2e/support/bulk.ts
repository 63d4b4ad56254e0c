import path from "node:path";

import type { FileChooser } from "@playwright/test";

import { type AppDriver, expect } from "./app";
import { OTHER_BANK_IBAN } from "./server";

export const PAYROLL = [
  "Ocak bordrosu;;;",
  "ADI SOYADI;IBAN;TUTAR;AÇIKLAMA",
  `Şükrü Işık;${OTHER_BANK_IBAN};42.500,00;Ocak maaşı`,
  "Gülşen Çağlar;TR330006100519786457841326;38.250,75;Ocak maaşı",
  "Ömer Faruk Doğan;TR320010009999901234567890;51.000,00;Ocak maaşı",
];

async function openFileChooser(app: AppDriver): Promise<FileChooser> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressButton(/dosya seç/i);
  return fileChooser;
}

export async function uploadFile(app: AppDriver, lines: string[]): Promise<void> {
  const fileChooser = await openFileChooser(app);
  const buffer = Buffer.from(lines.join("\r\n"));
  await fileChooser.setFiles({ name: "ocak-maaş.csv", mimeType: "text/csv", buffer });
}

/** Uploads a workbook with the payments of `PAYROLL`, in which Gülşen Çağlar is struck through. */
export async function uploadStruckThroughPayroll(app: AppDriver): Promise<void> {
  const fileChooser = await openFileChooser(app);
  await fileChooser.setFiles(path.join(__dirname, "struckThroughPayroll.xlsx"));
}

/** A payroll file in which two columns match the amount heading. */
export const AMBIGUOUS_PAYROLL = [
  "Şubat bordrosu",
  "Sıra;Adı;Soyadı;IBAN Numarası;Net Maaş;Ödenecek Tutar",
  `1;Şükrü;Işık;${OTHER_BANK_IBAN};42.500,00;40.000,00`,
  "2;Gülşen;Çağlar;TR330006100519786457841326;38.250,75;38.250,75",
  "TOPLAM;;;;80.750,75;78.250,75",
];

export async function pickAmountColumn(app: AppDriver): Promise<void> {
  await app.pressButton(/^Tutar:/);
  await app.page.getByRole("radio", { name: /Ödenecek Tutar/ }).click();
  await app.pressButton("Önizlemeyi aç");
  await app.expectText("₺78.250,75");
}

export async function turnOnOption(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole("switch", { name }).click();
  await expect(app.page.getByRole("switch", { name })).toBeChecked();
}
