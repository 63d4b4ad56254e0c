import { expect, test } from "./support/app";
import {
  acceptFinancingOffer,
  APPLICATION_FIELDS,
  applyForFinancing,
  approveFinancingInConsole,
  createApplication,
  decideApplications,
} from "./support/financing";
import { createCustomer } from "./support/server";
import { openStaffConsole } from "./support/staff";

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
