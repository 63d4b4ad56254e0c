import { getIstanbulDay, shiftDay } from "@/utils/dates";

import type { AppDriver } from "./app";
import { callApi, type Credentials } from "./server";

/** Issues a bill to a new electricity subscriber, or to `number`, and returns the number. */
export async function issueBill(amount: string, number = generateNumber(), dueDayCount = 9) {
  const dueDate = shiftDay(getIstanbulDay(Date.now()), dueDayCount);
  const subscriber = { billerId: "lodos-elektrik", subscriberNumber: number };
  await callApi("POST", "/dev/bills", { ...subscriber, amount, dueDate });
  return number;
}

/**
 * Returns a random subscriber number. The biller stand-in rejects payments when `ending` is 1111.
 */
export function generateNumber(ending = "2468"): string {
  return `${Math.floor(100_000 + Math.random() * 900_000)}${ending}`;
}

export async function lookUpNumber(app: AppDriver, number: string): Promise<void> {
  await app.navigate("BillLookup", { billerId: "lodos-elektrik" });
  await app.fillFields({ "Sözleşme numarası": number });
  await app.pressButton("Sorgula");
  await app.expectText("Ödenecek faturalar");
}

export async function confirmPayment(app: AppDriver, { phone }: Credentials): Promise<void> {
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(phone);
}
