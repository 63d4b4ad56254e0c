import { API_URL } from "./environment";

export interface Credentials {
  nationalId: string;
  password: string;
  phone: string;
  companyNo?: string;
}

export interface Customer extends Credentials {
  customerNo: string;
  iban: string;
  idCardSerial: string;
  cardLastSixDigits: string;
}

type Role = "admin" | "maker" | "approver" | "viewer";

export const OTHER_BANK_IBAN = "TR060006200000471006298814";

export function sendRequest(
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Response> {
  const headers = {
    "Content-Type": "application/json",
    "Idempotency-Key": crypto.randomUUID(),
    Authorization: `Bearer ${token}`,
  };
  return fetch(API_URL + path, { method, headers, body: body && JSON.stringify(body) });
}

/** Calls the real server, and throws unless it succeeds. */
export async function callApi<Body = any>(
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Body> {
  const response = await sendRequest(method, path, body, token);
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} gave status=${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Body);
}

export function createCustomer(balance = "500.00", name?: string): Promise<Customer> {
  return callApi("POST", "/dev/customers", { balance, name });
}

export async function createCompany(balance = "100000.00", makerLimit = "10000.00") {
  const company = await callApi<{
    companyNo: string;
    iban: string;
    users: Record<Role, Credentials>;
  }>("POST", "/dev/companies", { balance, makerLimit });
  for (const user of Object.values(company.users)) user.companyNo = company.companyNo;
  return company;
}

export async function listSms(phone: string): Promise<{ text: string; otpCode: string | null }[]> {
  return (await callApi("GET", `/dev/sms?phone=${phone}`)).items;
}

/**
 * Returns the latest code sent to `phone`. Messages without a code are skipped, because the worker
 * can deliver them after a newer code.
 */
export async function getLatestCode(phone: string): Promise<string> {
  const otpCode = (await listSms(phone)).find((sms) => sms.otpCode !== null)?.otpCode;
  if (!otpCode) throw new Error(`No code was sent to phone=${phone}`);
  return otpCode;
}

export async function requestProof(path: string, phone: string, body?: object, token?: string) {
  const { challengeId } = await callApi("POST", path, body, token);
  return { challengeId, otpCode: await getLatestCode(phone) };
}

/** Starts a session, which ends the user's previous one. */
export async function createSession({ nationalId, password, phone, companyNo }: Credentials) {
  const proof = await requestProof("/auth/login", phone, {
    identifier: nationalId,
    password,
    companyNo,
  });
  return callApi("POST", "/auth/otp", proof);
}

/** Sends a transfer from the user's first account. */
export async function sendTransfer(token: string, phone: string, fields: object) {
  const { items } = await callApi("GET", "/accounts", undefined, token);
  const body = {
    fromAccountId: items[0].id,
    toIban: OTHER_BANK_IBAN,
    toName: "Mehmet Işık",
    ...fields,
  };
  const draft = await callApi("POST", "/transfers/drafts", body, token);
  const proof = await requestProof(
    `/transfers/drafts/${draft.id}/challenge`,
    phone,
    undefined,
    token,
  );
  return callApi("POST", "/transfers", { draftId: draft.id, ...proof }, token);
}

/**
 * Advances the shared server clock, which ends all sessions. Use it only in `.clock.spec.ts` files.
 */
export async function advanceClock(advanceSeconds: number): Promise<void> {
  await callApi("POST", "/dev/clock", { advanceSeconds });
}
