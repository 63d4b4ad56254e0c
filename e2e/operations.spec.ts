import { expect, test } from "./support/app";
import { getBankDate, sendFailingPayment, waitForParkedRow } from "./support/operations";
import { createCustomer } from "./support/server";
import { submitSimulatorForm } from "./support/simulator";
import { openStaffConsole } from "./support/staff";

test("operations refund a parked payment, which then reconciles", async ({ app, browser }) => {
  const customer = await createCustomer("500.00");
  const reference = await sendFailingPayment(customer, "200.00");
  const page = await openStaffConsole(browser);
  const reconciliationPath = `/staff/reconciliation?day=${await getBankDate()}`;
  await page.goto(reconciliationPath);
  await expect(page.getByRole("row", { name: reference })).toContainText("Ana sistemde yok");

  const row = await waitForParkedRow(page, reference);
  await row.getByRole("button", { name: "İade et" }).click();
  await expect(page.getByRole("status")).toContainText("Tutar iade edildi");

  await page.goto(reconciliationPath);
  await expect(page.getByRole("heading", { name: "Farklar" })).toBeVisible();
  await expect(page.getByRole("row", { name: reference })).toHaveCount(0);
  await page.close();
  await app.signIn(customer);
  await app.expectText(/500,00/);
});

test("cash paid in at a branch reaches the app", async ({ app }) => {
  const customer = await createCustomer("500.00");

  await submitSimulatorForm("branch/cash", { iban: customer.iban, kind: "deposit", amount: "275" });

  await app.signIn(customer);
  await app.expectText(/775,00/);
});
