import type { AppDriver } from "./app";
import { API_URL } from "./environment";
import { callApi, type Credentials, OTHER_BANK_IBAN, requestProof } from "./server";

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

export async function fillTransferForm(app: AppDriver, iban: string, amount = "200") {
  await app.fillFields({ "Alıcı IBAN": iban, "Alıcı adı": "Mehmet Işık", Tutar: amount });
}

/** Submits the filled transfer form, confirms the review step and enters the SMS code. */
export async function confirmTransfer(app: AppDriver, { phone }: Credentials) {
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve kod gönder");
  await app.enterCode(phone);
}

export async function chooseTab(app: AppDriver, name: string) {
  await app.page.getByRole("tab", { name, exact: true }).filter({ visible: true }).click();
}

export async function chooseOption(app: AppDriver, name: RegExp) {
  const option = app.page.getByRole("radio", { name });
  await option.click();
  await option.waitFor({ state: "hidden" });
}

export async function getBankTime(): Promise<Date> {
  return new Date((await callApi("POST", "/dev/clock", { advanceSeconds: 0 })).now);
}

/** Posts a form of the simulator's Payments panel. */
export async function submitPaymentsPanel(action: string, fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  await fetch(`${API_URL}/dev/simulator/payments/${action}`, { method: "POST", body });
}

async function buildInputs(token: string, fields: object) {
  const { items } = await callApi("GET", "/accounts", undefined, token);
  const recipient = { toIban: OTHER_BANK_IBAN, toName: "Mehmet Işık" };
  return { fromAccountId: items[0].id, ...recipient, amount: "200.00", ...fields };
}

export async function saveTransfer(token: string, name: string, fields: object = {}) {
  const body = { name, kind: "transfer", payload: await buildInputs(token, fields) };
  return callApi("POST", "/saved-transactions", body, token);
}

/** Schedules a monthly transfer that starts in about `dayCount` days. */
export async function createSchedule(token: string, phone: string, dayCount: number, fields = {}) {
  const start = new Date((await getBankTime()).getTime() + dayCount * DAY_MILLISECONDS);
  const dates = { frequency: "monthly", startDate: start.toISOString().slice(0, 10) };
  const body = await buildInputs(token, { ...dates, ...fields });
  const draft = await callApi("POST", "/scheduled-transfers/drafts", body, token);
  const challengePath = `/scheduled-transfers/drafts/${draft.id}/challenge`;
  const proof = await requestProof(challengePath, phone, undefined, token);
  return callApi("POST", "/scheduled-transfers", { draftId: draft.id, ...proof }, token);
}
