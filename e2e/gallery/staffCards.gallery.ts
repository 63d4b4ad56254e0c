import { issueBilledCard } from "../support/cards";
import { captureWebPage, GALLERY_LANGUAGES } from "../support/gallery";
import { callApi, createCustomer, createSession } from "../support/server";
import { fillConsoleFields, submitConsoleForm } from "../support/staff";
import { createConsoleTest } from "../support/staffGallery";

for (const language of GALLERY_LANGUAGES) {
  const test = createConsoleTest(language);

  test(`card applications and arrears (${language})`, async ({ staffPage: page }) => {
    const customer = await createCustomer();
    await issueBilledCard(customer, 25);
    const { token } = await createSession(customer);
    const body = { requestedLimit: "40000", monthlyIncome: "65000" };
    const { id } = await callApi("POST", "/card-applications", body, token);
    const [account] = (await callApi("GET", "/accounts", undefined, token)).items;

    await page.goto("/staff/cards");
    await captureWebPage(page, "StaffCards", "waiting");
    await page.goto("/staff/cards/arrears");
    await captureWebPage(page, "StaffCards", "arrears");
    await page.goto(`/staff/cards/new?customer_id=${account.ownerId}`);
    await captureWebPage(page, "StaffCards", "branch-application");

    await page.goto(`/staff/cards/${id}`);
    await fillConsoleFields(page, { verified_income: "30.000", limit: "40.000" });
    await submitConsoleForm(page, "/approve");
    await captureWebPage(page, "StaffCardApplication", "above-legal-cap");
  });
}
