import type { Account } from "@/lib/api/types";

import type { AppDriver } from "./app";
import { callApi, createCustomer, createSession } from "./server";

/** Creates a customer with 100,000 TRY, who then buys `holdings` through real trades. */
export async function createInvestor(holdings: Partial<Record<"USD" | "XAU", string>> = {}) {
  const customer = await createCustomer("100000.00");
  const { token } = await createSession(customer);
  const accounts = await listAccounts(token);
  for (const [currency, toAmount] of Object.entries(holdings)) {
    const body = { fromAccountId: accounts.TRY?.id, toAccountId: accounts[currency]?.id, toAmount };
    const { quoteId } = await callApi("POST", "/quotes", body, token);
    await callApi("POST", "/fx-trades", { quoteId }, token);
  }
  return customer;
}

/** Returns the customer's accounts by currency. */
export async function listAccounts(token: string): Promise<Record<string, Account>> {
  const { items } = await callApi<{ items: Account[] }>("GET", "/accounts", undefined, token);
  return Object.fromEntries(items.map((account) => [account.currency, account]));
}

export async function selectTab(app: AppDriver, name: string | RegExp): Promise<void> {
  await app.page.getByRole("tab", { name, exact: true }).filter({ visible: true }).click();
}

export async function selectOption(app: AppDriver, name: string | RegExp): Promise<void> {
  await app.page.getByRole("radio", { name, exact: true }).filter({ visible: true }).click();
}

/** Drags along the visible chart, and leaves the pointer down. */
export async function dragOnChart(app: AppDriver): Promise<void> {
  const chart = app.page.getByRole("img", { name: /grafiği/ }).filter({ visible: true });
  await chart.locator("svg").waitFor();
  const box = await chart.boundingBox();
  if (!box) throw new Error("The chart has no bounding box");
  const y = box.y + box.height / 2;
  await app.page.mouse.move(box.x + box.width * 0.2, y);
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + box.width * 0.6, y, { steps: 8 });
}
