import { type AppDriver, expect } from "./app";
import { API_URL } from "./environment";
import { callApi, type Customer } from "./server";

/** Submits a form of the simulator page, and returns the message that it answers with. */
async function submitSimulatorForm(path: string, fields: Record<string, string>): Promise<string> {
  const response = await fetch(`${API_URL}/dev/simulator/${path}`, {
    method: "POST",
    body: new URLSearchParams(fields),
    redirect: "manual",
  });
  const { searchParams } = new URL(response.headers.get("Location") ?? "", API_URL);
  return searchParams.get("message") ?? searchParams.get("error") ?? "";
}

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

/** Plays the ATM's side of the session whose waiting screen is open. */
export async function completeAtmSession(app: AppDriver, amount: string): Promise<void> {
  const reference = await app.getText(/^[0-9]{6}-[0-9A-Z]{10}$/).innerText();
  expect(await submitSimulatorForm("terminals/complete", { reference, amount })).toContain(
    "counted",
  );
}

/** `label` names one of the codes that the scanner's stand-in offers. */
export async function scanCode(app: AppDriver, label: string): Promise<void> {
  await app.navigate("QrScan");
  await app.pressButton(label);
}

export async function denyCamera(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => localStorage.setItem("camera", "denied"));
}

export async function openCardsTab(app: AppDriver): Promise<void> {
  await app.navigate("Tabs", { screen: "CardsTab" });
}
