import { createApplication } from "../support/financing";
import { captureWebPage, GALLERY_LANGUAGES } from "../support/gallery";
import { createInvestor, listAccounts } from "../support/markets";
import { createCase, takeCase } from "../support/onboarding";
import { callApi, createCustomer, createSession, requestProof } from "../support/server";
import {
  fillConsoleFields,
  openStaffSignIn,
  selectConsoleLanguage,
  submitConsoleForm,
  submitStaffPassword,
} from "../support/staff";
import { createConsoleTest } from "../support/staffGallery";

const LONG_NAME = "Muhammed Abdurrahman Karamustafaoğulları";
// Both languages use the same queue and `takeCase` selects by name, so the names must differ.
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

for (const language of GALLERY_LANGUAGES) {
  const test = createConsoleTest(language);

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
}
