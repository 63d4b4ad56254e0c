import type { AppDriver } from "./app";
import { callApi, type Customer } from "./server";
import { submitSimulatorForm } from "./simulator";

/** Forty characters. */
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
