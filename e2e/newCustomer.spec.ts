import { expect } from "./support/app";
import { EMPTY_BANK_URL, test } from "./support/emptyBank";
import {
  acceptFinancingOffer,
  applyForFinancing,
  approveFinancingInConsole,
} from "./support/financing";
import {
  type Applicant,
  approveCase,
  expectVideoFrames,
  fillDetails,
  getAgentCall,
  giveConsent,
  joinCall,
  takeIdPhoto,
} from "./support/onboarding";
import { openStaffConsole, readLatestCode } from "./support/staff";

const APPLICANT: Applicant = {
  name: "Işıl Çınar",
  nationalId: "19090909018",
  idCardSerial: "A12B34567",
  birthDate: "1994-06-17",
  phone: "5321112233",
};
const NEW_PASSWORD = "830514";

test.describe.configure({ timeout: 300_000 });

test("an applicant becomes a customer on an empty database and gets financing", async ({
  app,
  browser,
}) => {
  const staffPage = await openStaffConsole(browser, EMPTY_BANK_URL);
  await staffPage.getByRole("link", { name: "Müşteriler" }).click();
  await expect(staffPage.getByText("Henüz müşteri yok")).toBeVisible();

  await test.step("apply and join the queue", async () => {
    await app.open();
    await app.pressButton("Müşterimiz olun");
    await app.pressButton("Başla");
    await giveConsent(app);
    await app.pressButton("Devam");
    await takeIdPhoto(app, "Kimliğin ön yüzü");
    await takeIdPhoto(app, "Kimliğin arka yüzü");
    await fillDetails(app, APPLICANT);
    await app.pressButton("Kod gönder");
    await app.enterCode(APPLICANT.phone);
    await app.pressButton("Sıraya gir");
    await expect(app.page.getByLabel("Sıranız: 1")).toBeVisible();
  });

  await test.step("see video on both sides of the call, and approve", async () => {
    await staffPage.getByRole("link", { name: "Müşteri edinimi" }).click();
    await staffPage.getByRole("button", { name: "Sıradakini al" }).click();
    const callPage = await joinCall(app);
    await expectVideoFrames(callPage);
    await expectVideoFrames(getAgentCall(staffPage));
    await app.expectText("Başvurunuz değerlendiriliyor");
    await approveCase(staffPage);
    await callPage.close();
    await app.expectText("Başvurunuz onaylandı");
  });

  await test.step("sign in with the temporary password, and change it", async () => {
    await app.pressButton("Giriş yap");
    await app.fillFields({
      "Müşteri veya T.C. kimlik numarası": APPLICANT.nationalId,
      Şifre: await readLatestCode(EMPTY_BANK_URL, APPLICANT.phone),
    });
    await app.pressButton("Giriş yap");
    await app.enterCode(APPLICANT.phone);
    await app.fillFields({ "Yeni şifre": NEW_PASSWORD, "Yeni şifre (tekrar)": NEW_PASSWORD });
    await app.pressButton("Şifreyi kaydet");
    await app.expectText("Cari hesap");
  });

  await test.step("apply for financing, and accept the approved offer", async () => {
    await approveFinancingInConsole(staffPage, await applyForFinancing(app), EMPTY_BANK_URL);
    await acceptFinancingOffer(app, APPLICANT.phone);
  });
  await staffPage.close();
});
