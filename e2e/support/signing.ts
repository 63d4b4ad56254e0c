import { type Browser, expect } from "@playwright/test";

import type { AppDriver } from "./app";
import { selectOption } from "./markets";
import { callApi, createCompany, createSession, type Credentials, requestProof } from "./server";
import { openStaffConsole, submitConsoleForm } from "./staff";

/** Changes the user called `name` as `admin`, and returns the saved user. */
export async function changeUser(admin: Credentials, name: string, fields: object) {
  const { token } = await createSession(admin);
  const { items } = await callApi("GET", "/company/users", undefined, token);
  const user = items.find((item: { name: string }) => item.name === name);
  const [path, body] = [`/company/users/${user.id}`, { ...user, ...fields }];
  const proof = await requestProof(`${path}/challenge`, admin.phone, body, token);
  return callApi("PUT", path, { ...body, ...proof }, token);
}

/** Requires two approvers above `threshold` on the TRY account. */
export async function requireTwoApprovers(admin: Credentials, threshold: string) {
  const { token } = await createSession(admin);
  const { items } = await callApi("GET", "/accounts", undefined, token);
  const [path, body] = [
    `/company/signing-rules/${items[0].id}`,
    { dualApprovalThreshold: threshold },
  ];
  const proof = await requestProof(`${path}/challenge`, admin.phone, body, token);
  await callApi("PUT", path, { ...body, ...proof }, token);
}

/** Returns a staff console page that shows the pending approval request for `nationalId`. */
export async function openBankRequest(browser: Browser, nationalId: string) {
  const page = await openStaffConsole(browser);
  await page.goto("/staff/approvals");
  const links = await page.locator('a[href^="/staff/approvals/"]').all();
  for (const href of await Promise.all(links.map((link) => link.getAttribute("href")))) {
    await page.goto(String(href));
    if (await page.getByText(nationalId).count()) return page;
  }
  throw new Error(`No pending request names nationalId=${nationalId}`);
}

/** Creates a company whose approver, Murat Demir, the bank has made a second admin. */
export async function createCompanyWithTwoAdmins(browser: Browser) {
  const company = await createCompany();
  const { admin, approver } = company.users;
  await changeUser(admin, "Murat Demir", { role: "admin" });
  const page = await openBankRequest(browser, approver.nationalId);
  await submitConsoleForm(page, "/approve");
  await expect(page.getByRole("status")).toHaveText("Talep onaylandı ve uygulandı.");
  await page.close();
  return { ...company, secondAdmin: approver };
}

/** Fills the form that makes the viewer, Selin Kaya, an approver of the TRY account. */
export async function fillViewerPromotion(app: AppDriver, approvalLimit: string): Promise<void> {
  await app.navigate("CompanyUsers");
  await app.pressButton(/Selin Kaya/);
  await app.pressButton("Düzenle");
  await app.pressButton("Rol: İzleyici");
  await selectOption(app, /Onaylayan/);
  await app.getField("Onay limiti").first().fill(approvalLimit);
}
