import { expect, test } from "./support/app";
import {
  callApi,
  createCustomer,
  createSession,
  getLatestCode,
  sendTransfer,
} from "./support/server";
import {
  approveAsSecondEmployee,
  fillConsoleFields,
  openStaffConsole,
  submitConsoleForm,
  submitConsoleIntent,
} from "./support/staff";
import { replyToCase } from "./support/supportCases";

const CUSTOMER_NAME = "Işıl Çağrı Üstündağ";
const ANSWER = "Erişiminizi kapattık. Ödemeyi ücretiyle birlikte iade ediyoruz.";

test("a fraud report ends in a correction that two employees made, and the day reconciles", async ({
  app,
  browser,
}) => {
  test.slow();
  const customer = await createCustomer("5000.00", CUSTOMER_NAME);
  const { token } = await createSession(customer);
  const transfer = await sendTransfer(token, customer.phone, { amount: "1200.00" });
  const staffPage = await openStaffConsole(browser);

  await test.step("the customer reports the payment", async () => {
    await app.signIn(customer);
    await app.pressButton(/^Cari hesap/);
    await app.pressButton(/^Mehmet Işık.*FAST/);
    await app.pressButton("Bu işlemle ilgili sorun bildir");
    await app.pressButton(/^Konu/);
    await app.page.getByRole("dialog").getByText("Dolandırıcılık bildirimi").click();
    await app.fillFields({ Mesajınız: "Bu ödemeyi ben yapmadım." });
    await app.pressButton("Gönder");
    await app.expectText(/Mesajınızı aldık/);
  });

  await test.step("support finds them by name and blocks access", async () => {
    await fillConsoleFields(staffPage, { search_text: "ISIL CAGRI" });
    await staffPage.getByRole("button", { name: "Ara" }).click();
    await staffPage.getByRole("link", { name: CUSTOMER_NAME }).first().click();
    await staffPage.getByRole("link", { name: "Dolandırıcılık bildirimi" }).click();
    await staffPage.getByRole("link", { name: "Erişimi yönet" }).click();
    await submitConsoleIntent(staffPage, "block", "Dolandırıcılık bildirimi");
    await expect(staffPage.getByRole("status")).toHaveText("Erişim kapatıldı.");
    await expect(createSession(customer)).rejects.toThrow(/access_blocked/);
  });
  const userUrl = staffPage.url();

  await test.step("support answers, sees the payment and asks for a correction", async () => {
    await staffPage.getByRole("link", { name: CUSTOMER_NAME }).click();
    await staffPage.getByRole("link", { name: "Dolandırıcılık bildirimi" }).click();
    await staffPage.waitForURL(/support-cases/);
    await replyToCase(staffPage, staffPage.url().split("/").pop()!, ANSWER);
    await staffPage.getByRole("link", { name: "İşlemi aç" }).click();
    await expect(staffPage.getByText(transfer.reference)).toBeVisible();
    await fillConsoleFields(staffPage, { reason: "Yetkisiz ödeme" });
    await submitConsoleForm(staffPage, "/correction");
    await expect(staffPage.getByRole("button", { name: "Onayla" })).toBeHidden();
  });

  await approveAsSecondEmployee(browser, staffPage);

  await test.step("the payment matches the core service's list", async () => {
    await expect(async () => {
      await staffPage.goto(`/staff/reconciliation?day=${transfer.executionDate}`);
      await expect(staffPage.getByRole("heading", { name: "Mutabakat" })).toBeVisible();
      expect(await staffPage.getByText(transfer.reference).count()).toBe(0);
    }).toPass();
  });

  await test.step("the customer has their money and reads the answer", async () => {
    await staffPage.goto(userUrl);
    await submitConsoleIntent(staffPage, "unblock", "Müşteri şubede doğrulandı");
    const newToken = await app.signIn(customer);
    const { items } = await callApi("GET", "/accounts", undefined, newToken);
    expect(items[0].balance).toBe("5000.00");
    await app.navigate("Help");
    await app.pressButton(/^Dolandırıcılık bildirimi/);
    await app.expectText(ANSWER);
  });
  await staffPage.close();
});

test("a person who joins at the branch can use Get password", async ({ app, browser }) => {
  const { nationalId, idCardSerial, phone } = await callApi("POST", "/dev/applicants");
  const staffPage = await openStaffConsole(browser);
  await staffPage.getByRole("link", { name: "Yeni bireysel müşteri" }).first().click();
  await fillConsoleFields(staffPage, {
    name: "Nermin Aydın",
    national_id: nationalId,
    id_card_serial: idCardSerial,
    phone,
    birth_date: "1961-03-09",
    address: "Moda Cad. No: 12, Kadıköy, İstanbul",
  });
  await submitConsoleForm(staffPage, "/new-individual");
  await approveAsSecondEmployee(browser, staffPage);
  await staffPage.close();

  const { challengeId } = await callApi("POST", "/auth/password/reset", { identifier: nationalId });
  // The server sends this code after its response.
  await expect(() => getLatestCode(phone)).toPass();
  const proof = { challengeId, otpCode: await getLatestCode(phone) };
  const { resetToken } = await callApi("POST", "/auth/password/reset/otp", proof);
  await callApi("POST", "/auth/password/reset/identity", { resetToken, idCardSerial });
  await callApi("POST", "/auth/password/reset/completion", { resetToken, newPassword: "295813" });

  await app.signIn({ nationalId, phone, password: "295813" });
  await app.expectText("Cari hesap");
});
