import type { Page } from "@playwright/test";

import type { AppDriver } from "./app";
import { API_URL } from "./environment";
import { callApi, OTHER_BANK_IBAN } from "./server";
import { approveAsSecondEmployee, submitConsoleForm } from "./staff";

interface FinancingTerms {
  amount?: string;
  termMonths?: number;
  product?: "general_goods" | "vehicle" | "housing";
  sellerName?: string;
  sellerIban?: string;
  /** When false, the loan has no automatic collection setting. */
  hasCollection?: boolean;
}

export const APPLICATION_FIELDS = {
  "Satış fiyatı": "120.000",
  "Finansman tutarı": "100.000",
  "Vade (ay)": "12",
  "Satıcı IBAN": OTHER_BANK_IBAN,
  "Satıcı adı": "Yılmaz Beyaz Eşya",
  "Aylık net gelir": "60.000",
};

export const LONG_TERMS = {
  amount: "123456789012.34",
  sellerName: "Güneydoğu Anadolu Tekstil İhracatçı A.Ş.",
};

/** Creates a loan for the individual or company with `customerNo`, and returns its id. */
export async function createLoan(customerNo: string, terms: FinancingTerms = {}): Promise<string> {
  return (await callApi("POST", "/dev/loans", { customerNo, ...terms })).id;
}

export async function createApplication(customerNo: string, terms: FinancingTerms = {}) {
  return (await callApi<{ id: string }>("POST", "/dev/financing", { customerNo, ...terms })).id;
}

/** Approves the customer's submitted applications, or rejects them with `rejectReason`. */
export async function decideApplications(customerNo: string, rejectReason?: string) {
  await callApi("POST", "/dev/financing/decisions", { customerNo, rejectReason });
}

/** Applies as an individual from any tab, ends on the status screen, and returns the reference. */
export async function applyForFinancing(app: AppDriver): Promise<string> {
  await app.page.getByRole("tab", { name: "Menü" }).click();
  await app.pressButton(/Finansman başvurusu/);
  await app.fillFields(APPLICATION_FIELDS);
  await app.pressButton("Devam");
  await app.pressButton("Başvuruyu gönder");
  await app.expectText("Başvurunuz alındı");
  return app.getText(/^[0-9]{6}-[0-9A-Z]{10}$/).innerText();
}

/** Approves the application in `staffPage`, which must be signed in and in Turkish. */
export async function approveFinancingInConsole(
  staffPage: Page,
  reference: string,
  apiUrl = API_URL,
): Promise<void> {
  await staffPage.goto("/staff/financing");
  await staffPage.getByRole("row").filter({ hasText: reference }).getByRole("link").click();
  await submitConsoleForm(staffPage, "/review");
  await submitConsoleForm(staffPage, "/approve");
  await approveAsSecondEmployee(staffPage.context().browser()!, staffPage, apiUrl);
}

/** Accepts the offer. The application's status screen must be open. */
export async function acceptFinancingOffer(app: AppDriver, phone: string): Promise<void> {
  await app.pressButton("Sözleşmeyi oku");
  await app.pressButton("Teklifi kabul et");
  await app.enterCode(phone);
  await app.expectText("Finansmanınız başladı");
}

/** Uploads a PDF named `name`. The open screen must have the documents card. */
export async function attachPdf(app: AppDriver, kind: RegExp, name: string): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressButton(kind);
  await app.pressButton("Dosya seç");
  const buffer = Buffer.from(`%PDF-1.7\n% ${name}\n%%EOF\n`);
  await (await fileChooser).setFiles({ name, mimeType: "application/pdf", buffer });
  await app.expectText(name);
}
