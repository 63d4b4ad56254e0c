import { createApplication } from "../support/financing";
import { captureWebPage, GALLERY_LANGUAGES } from "../support/gallery";
import { callApi, createCustomer, createSession, sendTransfer } from "../support/server";
import {
  approveAsSecondEmployee,
  fillConsoleFields,
  openStaffConsole,
  selectConsoleLanguage,
  submitConsoleForm,
  submitConsoleIntent,
} from "../support/staff";
import { createConsoleTest } from "../support/staffGallery";
import { replyToCase, openCase } from "../support/supportCases";
import { createSchedule } from "../support/transfers";

const LONG_NAME = "Muhammed Abdurrahman Karamustafaoğulları";
const ADDRESS = "Kızılay Mah. İzmir Cad. No: 8 D: 3, Çankaya, Ankara";

async function reportFraud() {
  const customer = await createCustomer("123456789012.34", LONG_NAME);
  const { token, user } = await createSession(customer);
  const fields = { amount: "48500.00", description: "Güvenli hesap" };
  const { fromAccountId, reference } = await sendTransfer(token, customer.phone, fields);
  const { items } = await callApi("GET", `/accounts/${fromAccountId}/statements`, undefined, token);
  const lineId = items.find(({ kind }: { kind: string }) => kind === "fast").id;
  const message = "Bankadan aradığını söyleyen biri beni yönlendirdi.\nBu ödemeyi geri istiyorum.";
  const { id } = await openCase(token, "fraud", message, { accountId: fromAccountId, lineId });
  await openCase(token, "question", "Kartım ne zaman gelir?");
  await createApplication(customer.customerNo);
  return { caseId: id, userId: user.id, accountId: fromAccountId, reference };
}

for (const language of GALLERY_LANGUAGES) {
  const test = createConsoleTest(language);

  test(`a fraud report (${language})`, async ({ browser, staffPage: page }) => {
    test.slow();
    const { caseId, userId, accountId, reference } = await reportFraud();
    await page.goto("/staff/support-cases");
    await captureWebPage(page, "StaffSupportCases", "queue");

    await page.goto(`/staff/users/${userId}`);
    await submitConsoleIntent(page, "block", "Dolandırıcılık bildirimi");
    await captureWebPage(page, "StaffUser", "blocked");

    await page.goto(`/staff/accounts/${accountId}`);
    await fillConsoleFields(page, { amount: "25.000", reason: "İnceleme sürüyor" });
    await submitConsoleForm(page, "/holds");
    await captureWebPage(page, "StaffAccount", "held");

    await replyToCase(page, caseId, "Erişiminizi kapattık. Ödemeyi iade ediyoruz.");
    await captureWebPage(page, "StaffSupportCases", "answered");

    await page.locator("a[href*='/entries/']").click();
    await fillConsoleFields(page, { reason: "Yetkisiz ödeme" });
    await captureWebPage(page, "StaffEntry", "correctable");
    await submitConsoleForm(page, "/correction");
    await captureWebPage(page, "StaffApprovals", "own-request");

    const secondPage = await openStaffConsole(browser, undefined, "Kerem Yalçın");
    await selectConsoleLanguage(secondPage, language);
    await secondPage.goto("/staff/approvals");
    await captureWebPage(secondPage, "StaffApprovals", "queue");
    await secondPage.goto(page.url());
    await captureWebPage(secondPage, "StaffApprovals", "decision");
    await submitConsoleForm(secondPage, "/approve");
    await secondPage.close();

    await page.goto(`/staff/customers?search_text=${reference}`);
    await captureWebPage(page, "StaffCustomers", "payment-found");
    await page.getByRole("link", { name: LONG_NAME }).click();
    await page.getByRole("heading", { name: LONG_NAME }).waitFor();
    await captureWebPage(page, "StaffCustomers", "individual");
    await page.goto(`${page.url()}/audit-trail`);
    await captureWebPage(page, "StaffCustomers", "audit-trail");
  });

  test(`stopping a blocked user's payment (${language})`, async ({ staffPage: page }) => {
    const customer = await createCustomer("90000.00");
    const { token, user } = await createSession(customer);
    await createSchedule(token, customer.phone, 3, { amount: "48500.00", toName: LONG_NAME });
    await page.goto(`/staff/users/${user.id}`);
    await submitConsoleIntent(page, "block", "Dolandırıcılık bildirimi");
    await captureWebPage(page, "StaffUser", "pending-payment");

    await page.locator('form[action$="/stop"] [name=reason]').fill("Müşteri talimatı tanımıyor");
    await submitConsoleForm(page, "/stop");
    await captureWebPage(page, "StaffUser", "payment-stopped");
  });

  test(`creating customers (${language})`, async ({ browser, staffPage: page }) => {
    test.slow();
    const admin = await callApi("POST", "/dev/applicants");
    await page.goto("/staff/customers/new-individual");
    await captureWebPage(page, "StaffCustomers", "new-individual");

    await page.goto("/staff/customers/new-company");
    await page.locator("[name=has_usd_account]").check();
    await fillConsoleFields(page, {
      company_name: "Çınar Gıda A.Ş.",
      tax_number: admin.nationalId,
      address: ADDRESS,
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
    await approveAsSecondEmployee(browser, page);
    await page.reload();
    await captureWebPage(page, "StaffApprovals", "approved");

    await page.getByRole("link", { name: "Çınar Gıda A.Ş." }).click();
    await page.getByRole("heading", { name: "Çınar Gıda A.Ş." }).waitFor();
    await captureWebPage(page, "StaffCustomers", "company");

    const companyUrl = page.url();
    await page.getByRole("link", { name: "Işıl Çınar" }).click();
    await page.locator("a[href*='/admins/']").click();
    await page.waitForURL(/admins/);
    await captureWebPage(page, "StaffCustomers", "permissions");
    await page.goto(`${companyUrl}/new-admin`);
    await captureWebPage(page, "StaffCustomers", "new-admin");
    await page.goto(`${companyUrl}/contact-details`);
    await captureWebPage(page, "StaffCustomers", "contact-details");
  });

  test(`finding a customer (${language})`, async ({ staffPage: page }) => {
    await page.goto("/staff/customers?search_text=yildiz");
    await captureWebPage(page, "StaffCustomers", "list");

    await page.goto("/staff/customers?search_text=qwx");
    await captureWebPage(page, "StaffCustomers", "no-match");

    await page.goto("/staff/customers/unknown");
    await captureWebPage(page, "StaffError", "not-found");
  });
}
