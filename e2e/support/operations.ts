import { expect, type Locator, type Page } from "@playwright/test";

import { createSession, type Customer, sendTransfer } from "./server";
import { getBankTime } from "./transfers";

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
// The core service stand-in returns an error status for payments to this IBAN.
const FAILING_IBAN = "TR760006400000000001999999";

/** Returns the bank's date in `dayCount` days, as YYYY-MM-DD. */
export async function getBankDate(dayCount = 0): Promise<string> {
  const time = new Date((await getBankTime()).getTime() + dayCount * DAY_MILLISECONDS);
  return time.toLocaleDateString("en-CA", { timeZone: "Europe/Istanbul" });
}

/** Sends a payment that the worker parks, and returns its reference. */
export async function sendFailingPayment(customer: Customer, amount: string): Promise<string> {
  const { token } = await createSession(customer);
  return (await sendTransfer(token, customer.phone, { toIban: FAILING_IBAN, amount })).reference;
}

/** Reloads the console's list until it has `reference`, and returns that row. */
export async function waitForParkedRow(page: Page, reference: string): Promise<Locator> {
  const row = page.getByRole("row", { name: reference });
  await expect(async () => {
    await page.goto("/staff/parked");
    expect(await row.count()).toBe(1);
  }).toPass();
  return row;
}
