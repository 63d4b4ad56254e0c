import { type AppDriver, expect } from "./app";
import { callApi, type Customer } from "./server";
import { submitSimulatorForm } from "./simulator";

/** A name of 40 characters. */
export const LONG_NAME = "Abdurrahman Selahattin Küçükkaraosmanlar";

/** Returns the card's token. */
export async function issueCreditCard({ customerNo }: Customer, limit?: string): Promise<string> {
  return (await callApi("POST", "/dev/credit-cards", { customerNo, limit })).cardToken;
}

/** `merchant` is a key of `MERCHANTS` in server/dev/merchants.py. */
export function makePurchase(
  cardToken: string,
  merchant: string,
  amount: string,
  installmentCount = 1,
) {
  return submitSimulatorForm("cards/purchase", {
    card_token: cardToken,
    merchant,
    amount,
    installment_count: String(installmentCount),
  });
}

export async function openCardsTab(app: AppDriver): Promise<void> {
  await app.navigate("Tabs", { screen: "CardsTab" });
}

/** Issues a card with a statement of 10,000 TRY that closed `statementAgeDays` ago. */
export async function issueBilledCard(
  { customerNo }: Customer,
  statementAgeDays = 3,
): Promise<string> {
  const body = { customerNo, statementAgeDays, address: "Moda Caddesi 12/4, Kadıköy, İstanbul" };
  return (await callApi("POST", "/dev/credit-cards", body)).cardToken;
}

export function sendCardMessage(
  message: string,
  cardToken: string,
  amount: string,
  reference: string,
) {
  const fields = { card_token: cardToken, merchant: "hotel", amount, message, reference };
  return submitSimulatorForm("cards/purchase", fields);
}

export async function getFirstCard(token: string) {
  return (await callApi("GET", "/cards", undefined, token)).items[0];
}

/** Waits for the worker to ship the first card's replacement, and returns its last six digits. */
export async function waitForShippedDigits(token: string): Promise<string> {
  await expect.poll(async () => (await getFirstCard(token)).order?.status).toBe("shipped");
  const { order } = await getFirstCard(token);
  return (await callApi("GET", `/dev/issued-cards/${order.id}`)).lastSixDigits;
}
