import type { AppDriver } from "./app";
import { callApi, createCompany, createSession, requestProof, sendTransfer } from "./server";

export const PACKAGING_PAYMENT = {
  toName: "Ege Ambalaj Ltd. Şti.",
  amount: "48500.00",
  description: "Ambalaj faturası",
};
export const YARN_PAYMENT = { toName: "Çukurova İplik San. A.Ş.", amount: "36912.40" };

type Company = Awaited<ReturnType<typeof createCompany>>;

/** Creates a company whose maker has sent `payments`, all above the limit, oldest first. */
export async function createCompanyWithPayments(payments: object[], balance = "100000.00") {
  const company = await createCompany(balance);
  const { maker } = company.users;
  const { token: makerToken } = await createSession(maker);
  for (const payment of payments) await sendTransfer(makerToken, maker.phone, payment);
  return { ...company, makerToken };
}

/** Decides the newest pending item as the admin. */
export async function decideAsAdmin({ users: { admin } }: Company, body: object) {
  const { token } = await createSession(admin);
  const { items } = await callApi("GET", "/approvals", undefined, token);
  const path = `/approvals/${items[0].id}`;
  const proof = await requestProof(`${path}/challenge`, admin.phone, body, token);
  await callApi("POST", `${path}/decision`, { ...body, ...proof }, token);
}

export async function goBack({ page }: AppDriver): Promise<void> {
  await page
    .getByLabel(/, back$|^Go back$/)
    .filter({ visible: true })
    .click();
}
