import { type AppDriver, expect, test } from "./support/app";
import { createCompanyWithPayments, PACKAGING_PAYMENT } from "./support/corporate";
import {
  activatePhone,
  resumeRecovery,
  signInWithForm,
  signOut,
  submitPassword,
} from "./support/devices";
import { expectVideoFrames, joinCall, takeCase } from "./support/onboarding";
import { scanCode } from "./support/qr";
import {
  callApi,
  createCustomer,
  type Credentials,
  listSms,
  OTHER_BANK_IBAN,
} from "./support/server";
import { approveAsSecondEmployee, openStaffConsole, submitConsoleForm } from "./support/staff";

const countCodes = async (phone: string) =>
  (await listSms(phone)).filter((sms) => sms.otpCode).length;

async function expectHome({ page }: AppDriver) {
  await expect(page.getByRole("tab", { name: /Menü/ })).toBeVisible();
}

/** Activates the phone, signs out, and returns the number of SMS codes sent to `user`. */
async function activateAndSignOut(app: AppDriver, user: Credentials) {
  await app.signIn(user);
  await activatePhone(app, user);
  await signOut(app);
  await app.expectText(/^Merhaba, /);
  return countCodes(user.phone);
}

test("sign-in and a transfer on an activated phone need no SMS", async ({ app }) => {
  const customer = await createCustomer();
  const codeCount = await activateAndSignOut(app, customer);

  await submitPassword(app, customer);
  await expectHome(app);
  await app.navigate("TransferForm", { toIban: OTHER_BANK_IBAN, toName: "Mehmet Işık" });
  await app.fillFields({ Tutar: "200" });
  await app.pressButton("Devam");
  await app.page.waitForFunction(
    () => globalThis.kervanAutomation?.getRouteName() === "TransferReview",
  );
  await app.pressButton("Devam");
  await app.pressButton("Onayla");

  await app.expectText("Transfer gönderildi");
  expect(await countCodes(customer.phone)).toBe(codeCount);
});

test("an approval on an activated phone needs no SMS", async ({ app }) => {
  const { approver } = (await createCompanyWithPayments([PACKAGING_PAYMENT])).users;
  const codeCount = await activateAndSignOut(app, approver);

  await submitPassword(app, approver);
  await app.page.getByRole("tab", { name: /Onaylar/ }).click();
  await app.pressButton("Onayla");
  await app.expectText("Onayladığınız işlem");
  await app.pressButton("Onayla");

  await app.expectText("Transfer gönderildi");
  expect(await countCodes(approver.phone)).toBe(codeCount);
});

test("a sign-in from another phone caps transfers and shows the reason", async ({ app }) => {
  const customer = await createCustomer("50000.00");
  await activateAndSignOut(app, customer);

  await app.signIn(customer);
  await app.navigate("TransferForm", { toIban: OTHER_BANK_IBAN, toName: "Mehmet Işık" });
  await app.fillFields({ Tutar: "10.001" });
  await app.pressButton("Devam");

  await app.expectText(/Başka bir telefondan giriş yapıldığı için .* en fazla ₺10\.000,00/);
});

test("a withdrawal above 5,000 requires a code", async ({ app }) => {
  const customer = await createCustomer("50000.00");
  await app.signIn(customer);
  await scanCode(app, "ATM");
  await app.fillFields({ Tutar: "6.000" });
  await app.pressButton("Devam");
  await app.pressButton("Onayla ve para çek");

  await app.enterCode(customer.phone);

  await app.page.waitForFunction(() => globalThis.kervanAutomation?.getRouteName() === "QrResult");
  await app.expectText("6.000");
});

test("a phone number changes with a code to each number", async ({ app }) => {
  const customer = await createCustomer();
  const { phone } = await callApi("POST", "/dev/applicants");
  await app.signIn(customer);
  await app.navigate("Profile");
  await app.pressButton(/^Cep telefonu/);
  await app.fillFields({ "Yeni numara": `0${phone}` });
  await app.pressButton("Devam");

  await app.enterCode(customer.phone);
  await expect.poll(() => countCodes(phone)).toBe(1);
  await app.expectText(/3 \/ 3/);
  await app.enterCode(phone);

  await app.expectText("Telefon numaranız değiştirildi");
});

test("an address changes with a code", async ({ app }) => {
  const customer = await createCustomer();
  const token = await app.signIn(customer);
  await app.navigate("Profile");
  await app.pressButton("Adres ve e-posta");
  await app.fillFields({ Adres: "Moda Cad. 12/4, Kadıköy", "E-posta": "Elif@Example.com " });
  await app.pressButton("Devam");

  await app.enterCode(customer.phone);

  await app.expectText("İletişim bilgileriniz güncellendi");
  expect(await callApi("GET", "/profile/contact", undefined, token)).toEqual({
    address: "Moda Cad. 12/4, Kadıköy",
    email: "elif@example.com",
  });
});

test("closed access rejects sign-in", async ({ app }) => {
  const customer = await createCustomer();
  await app.signIn(customer);
  await app.navigate("CloseAccess");
  await app.pressButton("Mobil erişimi kapat");
  await app.pressButton("Erişimi kapat");

  await signInWithForm(app, customer);

  await app.expectText("isteğiniz üzerine kapatıldı");
});

test("a changed SIM gets no code, and the app offers the video call", async ({ app }) => {
  const customer = await createCustomer();
  await callApi("POST", "/dev/sim-changes", { phone: customer.phone });
  await app.open();

  await signInWithForm(app, customer);
  await app.pressButton("Görüntülü görüşmeyle doğrula");

  await app.expectText("Numaranız veya SIM kartınız mı değişti?");
  expect(await countCodes(customer.phone)).toBe(0);
});

test("a lost number is recovered by a call and a second employee", async ({ app, browser }) => {
  const customer = await createCustomer();
  const applicant = await resumeRecovery(app, customer.nationalId, "queued");
  const staffPage = await openStaffConsole(browser);
  await takeCase(staffPage, applicant.name);
  await expectVideoFrames(await joinCall(app));
  await app.expectText("Başvurunuz değerlendiriliyor");
  await staffPage.getByRole("checkbox").check();
  await submitConsoleForm(staffPage, "/recover");
  await approveAsSecondEmployee(browser, staffPage);
  await app.expectText("Numaranız doğrulandı");

  await app.pressButton("Giriş yap");
  await submitPassword(app, customer);
  await app.enterCode(applicant.phone);

  await expectHome(app);
});
