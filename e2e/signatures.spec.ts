import { type AppDriver, expect, test } from "./support/app";
import { openCardsTab } from "./support/cards";
import { activatePhone } from "./support/devices";
import { createApplication, decideApplications } from "./support/financing";
import { chooseBranch } from "./support/gold";
import { createInvestor, selectOption } from "./support/markets";
import { scanCode } from "./support/qr";
import { createCustomer, type Customer, OTHER_BANK_IBAN } from "./support/server";
import { fillTransferForm } from "./support/transfers";

async function signInOnActivePhone(app: AppDriver, customer: Customer) {
  await app.signIn(customer);
  await activatePhone(app, customer);
}

/**
 * Signs the action, which the app displays only if the server's text matches the reviewed values.
 */
async function signAction(app: AppDriver) {
  await app.expectText("Onayladığınız işlem");
  await app.pressButton("Onayla");
}

test("a PIN change is signed", async ({ app }) => {
  await signInOnActivePhone(app, await createCustomer());
  await openCardsTab(app);
  await app.pressButton("Şifre");
  await app.fillFields({ "Yeni şifre": "7395", "Şifre tekrarı": "7395" });

  await signAction(app);

  await app.expectText("Kart şifreniz değişti");
});

test("showing a card number is signed", async ({ app }) => {
  await signInOnActivePhone(app, await createCustomer());
  await openCardsTab(app);
  await app.pressButton("Yeni kart");
  await app.pressButton(/^Sanal kart oluştur/);
  await app.fillFields({ "Kart adı": "Abonelikler", "Aylık harcama limiti": "750" });
  await app.pressButton("Kartı oluştur");
  await app.pressButton("Numara");

  await signAction(app);

  await app.expectText(/^9792( \d{4}){3}$/);
});

test("a new address is signed as people type it", async ({ app }) => {
  await signInOnActivePhone(app, await createCustomer());
  await app.navigate("Profile");
  await app.pressButton("Adres ve e-posta");
  await app.fillFields({ Adres: "Moda Cad.  12/4,\nKadıköy,", "E-posta": "İpek@Example.com " });
  await app.pressButton("Devam");

  await signAction(app);

  await app.expectText("İletişim bilgileriniz güncellendi");
});

test("a schedule is signed", async ({ app }) => {
  await signInOnActivePhone(app, await createCustomer());
  await app.navigate("ScheduledTransfers");
  await app.pressButton("Yeni talimat");
  await fillTransferForm(app, OTHER_BANK_IBAN);
  await app.pressButton("Devam");
  await app.expectText(/^Sonraki gönderimler/);
  await app.pressButton("Devam");

  await signAction(app);

  await app.expectText("Talimatınız alındı");
});

test("a gold order is signed", async ({ app }) => {
  await signInOnActivePhone(app, await createInvestor({ XAU: "6" }));
  await app.navigate("GoldOrderForm");
  await selectOption(app, "5 gr");
  await chooseBranch(app);
  await app.pressButton("Devam");
  await app.page.waitForFunction(
    () => globalThis.kervanAutomation?.getRouteName() === "GoldOrderReview",
  );
  await app.pressButton("Devam");

  await signAction(app);

  await expect(app.getButton("Siparişi iptal et")).toBeVisible();
});

test("a withdrawal above 5,000 is signed", async ({ app }) => {
  await signInOnActivePhone(app, await createCustomer("50000.00"));
  await scanCode(app, "ATM");
  await app.fillFields({ Tutar: "6.000" });
  await app.pressButton("Devam");
  await app.expectText(/^Yalnızca bu ATM/);
  await app.pressButton("Devam");

  await signAction(app);

  await app.page.waitForFunction(() => globalThis.kervanAutomation?.getRouteName() === "QrResult");
  await app.expectText("6.000");
});

test("a financing offer is signed", async ({ app }) => {
  const customer = await createCustomer();
  const financingId = await createApplication(customer.customerNo);
  await decideApplications(customer.customerNo);
  await signInOnActivePhone(app, customer);
  await app.navigate("FinancingDetail", { financingId });
  await app.pressButton("Sözleşmeyi oku");
  await app.pressButton("Teklifi kabul et");

  await signAction(app);

  await app.expectText("Finansmanınız başladı");
});
