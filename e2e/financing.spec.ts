import { readSharedFile } from "./support/accounts";
import { expect, test } from "./support/app";
import {
  acceptFinancingOffer,
  APPLICATION_FIELDS,
  applyForFinancing,
  approveFinancingInConsole,
  attachPdf,
  createApplication,
  decideApplications,
} from "./support/financing";
import { createCustomer } from "./support/server";
import { openStaffConsole, submitConsoleForm } from "./support/staff";

test("an application approved in the console becomes a loan", async ({ app, browser }) => {
  const customer = await createCustomer();
  await app.signIn(customer);

  const reference = await applyForFinancing(app);
  await approveFinancingInConsole(await openStaffConsole(browser), reference);
  await acceptFinancingOffer(app, customer.phone);

  await app.pressButton("Finansmanı görüntüle");
  await app.expectText("0/12 taksit ödendi");
});

test("going back from the review keeps the form's values", async ({ app }) => {
  await app.signIn(await createCustomer());
  await app.navigate("FinancingForm");
  await app.fillFields(APPLICATION_FIELDS);
  await app.pressButton("Devam");
  await app.expectText("Başvuru bağlayıcı değildir");

  await app.page.getByLabel(/back$/).filter({ visible: true }).click();

  await expect(app.getField("Satıcı adı")).toHaveValue(APPLICATION_FIELDS["Satıcı adı"]);
});

test("a rejected application shows its reason", async ({ app }) => {
  const customer = await createCustomer();
  await createApplication(customer.customerNo);
  await decideApplications(customer.customerNo, "Gelir belgesi eksik");
  await app.signIn(customer);

  await app.navigate("FinancingList");
  await app.pressButton(/İhtiyaç finansmanı/);

  await app.expectText("Gelir belgesi eksik");
});

test("a document chosen in the form reaches the staff page", async ({ app, browser }) => {
  await app.signIn(await createCustomer());
  await app.navigate("FinancingForm");
  await app.fillFields(APPLICATION_FIELDS);
  await attachPdf(app, /Satıcı faturası/, "fatura-şubat.pdf");
  await app.pressButton("Devam");
  await app.pressButton("Başvuruyu gönder");
  await app.expectText("Başvurunuz alındı");
  const reference = await app.getText(/^[0-9]{6}-[0-9A-Z]{10}$/).innerText();

  const staffPage = await openStaffConsole(browser);
  await staffPage.goto("/staff/financing");
  await staffPage.getByRole("row").filter({ hasText: reference }).getByRole("link").click();

  await expect(staffPage.getByText("fatura-şubat.pdf")).toBeVisible();
});

test("attaching a requested document clears the request", async ({ app, browser }) => {
  const customer = await createCustomer();
  const financingId = await createApplication(customer.customerNo);
  const staffPage = await openStaffConsole(browser);
  await staffPage.goto(`/staff/financing/${financingId}`);
  await submitConsoleForm(staffPage, "/review");
  await staffPage.locator("[name=kind]").selectOption("income_proof");
  await submitConsoleForm(staffPage, "/request-document");
  await app.signIn(customer);
  await app.navigate("FinancingDetail", { financingId });
  await app.expectText("şu belge gerekiyor: Gelir belgesi");

  await attachPdf(app, /Gelir belgesi/, "bordro.pdf");

  await expect(app.getText("şu belge gerekiyor")).toHaveCount(0);
});

test("the contract's PDF has the escaped seller name and the whole schedule", async ({
  app,
  context,
}) => {
  const customer = await createCustomer();
  const financingId = await createApplication(customer.customerNo, { sellerName: "<b>A&B</b>" });
  await decideApplications(customer.customerNo);
  await app.signIn(customer);
  await app.navigate("FinancingContract", { financingId });
  const printPage = await context.newPage();

  await printPage.setContent(await readSharedFile(app, "PDF olarak paylaş"));

  await expect(printPage.locator("tbody tr")).toHaveCount(12);
  await expect(printPage.getByText("<b>A&B</b>")).toHaveCount(2);
});
