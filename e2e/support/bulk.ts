import type { AppDriver } from "./app";
import { OTHER_BANK_IBAN } from "./server";

export const PAYROLL = [
  "Ocak bordrosu;;;",
  "ADI SOYADI;IBAN;TUTAR;AÇIKLAMA",
  `Şükrü Işık;${OTHER_BANK_IBAN};42.500,00;Ocak maaşı`,
  "Gülşen Çağlar;TR330006100519786457841326;38.250,75;Ocak maaşı",
  "Ömer Faruk Doğan;TR320010009999901234567890;51.000,00;Ocak maaşı",
];

export async function uploadFile(app: AppDriver, lines: string[]): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressButton(/dosya seç/i);
  const buffer = Buffer.from(lines.join("\r\n"));
  await (await fileChooser).setFiles({ name: "ocak-maaş.csv", mimeType: "text/csv", buffer });
}
