import { expect, type Page } from "@playwright/test";

import { captureWebPage, GALLERY_LANGUAGES } from "../support/gallery";
import { getBankDate, sendFailingPayment, waitForParkedRow } from "../support/operations";
import { createCustomer, createSession, sendTransfer } from "../support/server";
import { submitSimulatorForm } from "../support/simulator";
import { approveAsSecondEmployee, fillConsoleFields, submitConsoleForm } from "../support/staff";
import { createConsoleTest } from "../support/staffGallery";

const LONG_NAME = "Muhammed Abdurrahman Karamustafaoğulları";
// Both languages use the same database, so each changes a different rate and holiday date.
const RATE_CATEGORIES = { tr: "vehicle", en: "housing" };
const FIRST_HOLIDAY_OFFSETS = { tr: 240, en: 270 };

/** Tries consecutive days, because the form rejects weekends and statutory holidays. */
async function requestHoliday(page: Page, firstDayOffset: number, name: string): Promise<void> {
  for (let offset = firstDayOffset; !page.url().includes("/approvals/"); offset++) {
    await fillConsoleFields(page, { day: await getBankDate(offset), name });
    await submitConsoleForm(page, "/holidays");
  }
}

/**
 * Opens the reconciliation page of a day without differences. It tries successively earlier days,
 * because other scenes backdate card purchases, which causes differences.
 */
async function openReconciledDay(page: Page): Promise<void> {
  let dayOffset = -9;
  await expect(async () => {
    await page.goto(`/staff/reconciliation?day=${await getBankDate(dayOffset--)}`);
    expect(await page.getByRole("status").count()).toBe(1);
  }).toPass();
}

for (const language of GALLERY_LANGUAGES) {
  const test = createConsoleTest(language);

  test(`trial balance (${language})`, async ({ staffPage: page }) => {
    await page.goto("/staff/trial-balance");
    await captureWebPage(page, "StaffTrialBalance", "day");
    await page.goto("/staff/trial-balance?day=2001-01-01");
    await captureWebPage(page, "StaffTrialBalance", "empty");
  });

  test(`reconciliation (${language})`, async ({ staffPage: page }) => {
    await openReconciledDay(page);
    await captureWebPage(page, "StaffReconciliation", "matched");

    const customer = await createCustomer("90000.00");
    const { token } = await createSession(customer);
    const { reference } = await sendTransfer(token, customer.phone, { amount: "18250.00" });
    await submitSimulatorForm("movements/add", { channel: "card", amount: "-1249.90" });
    await submitSimulatorForm("movements/add", { channel: "atm", amount: "3000.00" });
    await expect(async () => {
      await submitSimulatorForm("movements/change", { key: reference, amount: "-18520.00" });
      await page.goto(`/staff/reconciliation?day=${await getBankDate()}`);
      const row = page.getByRole("row", { name: reference }).filter({ hasText: /18.520/ });
      expect(await row.count()).toBe(1);
    }).toPass();
    await captureWebPage(page, "StaffReconciliation", "differences");
  });

  test(`parked work (${language})`, async ({ staffPage: page }) => {
    await page.goto("/staff/parked");
    await captureWebPage(page, "StaffParkedWork", "empty");

    const first = await sendFailingPayment(await createCustomer("99000.00", LONG_NAME), "84500.00");
    const second = await sendFailingPayment(await createCustomer(), "240.00");
    await waitForParkedRow(page, first);
    await waitForParkedRow(page, second);
    await captureWebPage(page, "StaffParkedWork", "list");

    for (const reference of [first, second]) {
      const row = page.getByRole("row", { name: reference });
      await row.locator('form[action$="/refund"] button').click();
      await expect(row).toHaveCount(0);
    }
  });

  test(`financing rates (${language})`, async ({ browser, staffPage: page }) => {
    await page.goto("/staff/rates");
    await page.locator("[name=category]").selectOption(RATE_CATEGORIES[language]);
    await fillConsoleFields(page, {
      monthly_percent: "279",
      effective_date: await getBankDate(300),
      reason: "Aktif-pasif komitesi kararı",
    });
    await submitConsoleForm(page, "/rates");
    await captureWebPage(page, "StaffFinancingRates", "invalid");

    await fillConsoleFields(page, { monthly_percent: "2,79" });
    await submitConsoleForm(page, "/rates");
    await captureWebPage(page, "StaffFinancingRates", "requested");
    await approveAsSecondEmployee(browser, page);
    await page.goto("/staff/rates");
    await captureWebPage(page, "StaffFinancingRates", "scheduled");
  });

  test(`holidays (${language})`, async ({ browser, staffPage: page }) => {
    await page.goto("/staff/holidays");
    await requestHoliday(page, FIRST_HOLIDAY_OFFSETS[language], "İdari izin");
    await approveAsSecondEmployee(browser, page);
    await page.goto("/staff/holidays");
    await captureWebPage(page, "StaffHolidays", "declared");
  });
}
