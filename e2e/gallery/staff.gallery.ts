import type { Page } from "@playwright/test";

import { createApplication } from "../support/financing";
import { captureWebPage, GALLERY_LANGUAGES, test as galleryTest } from "../support/gallery";
import { createInvestor, listAccounts } from "../support/markets";
import { createCase, takeCase } from "../support/onboarding";
import { callApi, createCustomer, createSession, requestProof } from "../support/server";
import {
  fillConsoleFields,
  openStaffConsole,
  openStaffSignIn,
  selectConsoleLanguage,
  submitConsoleForm,
  submitStaffPassword,
} from "../support/staff";

const LONG_NAME = "Muhammed Abdurrahman Karamustafaoğulları";
// The scenes share one queue, in which a case is taken by its name.
const QUEUED_NAMES = { tr: LONG_NAME, en: "Şerife Gülbahar Hacıabdurrahmanoğulları" };

async function placeGoldOrder(): Promise<string> {
  const customer = await createInvestor({ XAU: "12" });
  const { token } = await createSession(customer);
  const body = {
    source: "account",
    sourceId: (await listAccounts(token)).XAU?.id,
    barGrams: 10,
    qty: 1,
    delivery: "address",
    city: "Ankara",
    address: "Kızılay Mah. İzmir Cad. No: 8 D: 3, Çankaya",
  };
  const { id } = await callApi("POST", "/gold-orders/drafts", body, token);
  const challengePath = `/gold-orders/drafts/${id}/challenge`;
  const proof = await requestProof(challengePath, customer.phone, undefined, token);
  return (await callApi("POST", "/gold-orders", { draftId: id, ...proof }, token)).id;
}

// The server renders these pages, so each scene runs once in each language.
for (const language of GALLERY_LANGUAGES) {
  const test = galleryTest.extend<{ staffPage: Page }>({
    staffPage: async ({ browser }, use) => {
      const page = await openStaffConsole(browser);
      await selectConsoleLanguage(page, language);
      await use(page);
      await page.close();
    },
  });

  test(`staff sign-in (${language})`, async ({ browser }) => {
    const { page, user } = await openStaffSignIn(browser);
    await selectConsoleLanguage(page, language);
    await captureWebPage(page, "StaffSignIn", "password");

    await submitStaffPassword(page, user);
    await fillConsoleFields(page, { otp_code: "12" });
    await submitConsoleForm(page, "/sign-in/code");
    await captureWebPage(page, "StaffSignIn", "code-invalid");
    await page.close();
  });

  test(`the onboarding queue (${language})`, async ({ staffPage: page }) => {
    const { name } = await createCase("queued", QUEUED_NAMES[language], language);
    await createCase("booked");
    await page.goto("/staff/onboarding");
    await captureWebPage(page, "StaffOnboarding", "queue");

    await takeCase(page, name);
    await page.getByRole("combobox").selectOption("id_unreadable");
    await submitConsoleForm(page, "/reject");
    await captureWebPage(page, "StaffOnboarding", "rejected");
  });

  test(`financing review (${language})`, async ({ staffPage: page }) => {
    const { customerNo } = await createCustomer("500.00", LONG_NAME);
    const financingId = await createApplication(customerNo);
    await page.goto("/staff/financing");
    await captureWebPage(page, "StaffFinancing", "list");

    await page.goto(`/staff/financing/${financingId}`);
    await captureWebPage(page, "StaffFinancing", "submitted");
    await submitConsoleForm(page, "/review");
    await captureWebPage(page, "StaffFinancing", "review");

    await submitConsoleForm(page, "/approve");
    await page.goto(`/staff/financing/${financingId}`);
    await captureWebPage(page, "StaffFinancing", "awaiting-second-employee");
  });

  test(`gold orders (${language})`, async ({ staffPage: page }) => {
    const orderId = await placeGoldOrder();
    await page.goto("/staff/gold-orders");
    await captureWebPage(page, "StaffGoldOrders", "list");

    await page.goto(`/staff/gold-orders/${orderId}`);
    await captureWebPage(page, "StaffGoldOrders", "placed");
    await submitConsoleForm(page, orderId);
    await submitConsoleForm(page, orderId);
    await captureWebPage(page, "StaffGoldOrders", "ready");
  });

  test(`creating a company (${language})`, async ({ staffPage: page }) => {
    const admin = await callApi("POST", "/dev/applicants");
    await page.goto("/staff/customers/new-company");
    await page.locator("[name=has_usd_account]").check();
    await fillConsoleFields(page, {
      company_name: "Çınar Gıda A.Ş.",
      name: "Işıl Çınar",
      national_id: "12345678901",
      id_card_serial: admin.idCardSerial,
      phone: admin.phone,
      transaction_limit: "250000",
    });
    await submitConsoleForm(page, "/new-company");
    await captureWebPage(page, "StaffCustomers", "company-invalid");

    await fillConsoleFields(page, { national_id: admin.nationalId });
    await submitConsoleForm(page, "/new-company");
    await fillConsoleFields(page, { limit: "75000" });
    await submitConsoleForm(page, "/credit-cards");
    await captureWebPage(page, "StaffCustomers", "company");

    await page.locator("a[href*='/admins/']").click();
    await page.getByRole("heading", { name: "Işıl Çınar" }).waitFor();
    await captureWebPage(page, "StaffCustomers", "permissions");
  });

  test(`finding a customer (${language})`, async ({ staffPage: page }) => {
    const { customerNo } = await createCustomer("123456789012.34", LONG_NAME);
    await page.goto("/staff/customers");
    await captureWebPage(page, "StaffCustomers", "list");

    await page.goto("/staff/customers?search_text=1");
    await captureWebPage(page, "StaffCustomers", "no-match");

    await page.goto(`/staff/customers?search_text=${customerNo}`);
    await page.getByRole("link", { name: LONG_NAME }).click();
    await page.getByRole("heading", { name: LONG_NAME }).waitFor();
    await captureWebPage(page, "StaffCustomers", "individual");

    await page.goto("/staff/customers/unknown");
    await captureWebPage(page, "StaffError", "not-found");
  });
}
