import { expect } from "../support/app";
import { API_URL } from "../support/environment";
import { captureWebPage, test } from "../support/gallery";
import {
  approveCase,
  createCase,
  expectVideoFrames,
  fillDetails,
  getAgentCall,
  giveConsent,
  joinCall,
  resumeCase,
  takeCase,
  takeIdPhoto,
} from "../support/onboarding";
import { callApi, createCustomer } from "../support/server";
import { openStaffConsole, openStaffSignIn, submitStaffPassword } from "../support/staff";

test("applying", async ({ app, capture, page }) => {
  const applicant = await callApi("POST", "/dev/applicants");
  await app.open();
  await app.pressButton("Müşterimiz olun");
  await app.expectText("Her gün");
  await capture("Onboarding", "intro");

  await app.pressButton("Başla");
  await giveConsent(app);
  await capture("Onboarding", "consent");

  await app.pressButton("Devam");
  await expect(app.getButton("Fotoğraf çek")).toBeEnabled();
  await capture("Onboarding", "camera");
  await app.pressButton("Fotoğraf çek");
  await app.expectText("Dört köşe");
  await capture("Onboarding", "preview");
  await app.pressButton("Kullan");
  await takeIdPhoto(app, "Kimliğin arka yüzü");

  await app.expectText("Bilgileriniz");
  await capture("Onboarding", "details");
  await fillDetails(app, { ...applicant, nationalId: "12345678901", birthDate: "2020-01-01" });
  await app.expectText("18 yaşını");
  await capture("Onboarding", "details-invalid");

  await fillDetails(app, applicant);
  await app.pressButton("Kod gönder");
  await app.getField("Onay kodu").waitFor();
  await capture("Onboarding", "phone");

  await app.enterCode(applicant.phone);
  await page.getByRole("checkbox").nth(1).click();
  await page.getByRole("checkbox", { name: "01:30" }).click();
  await capture("Onboarding", "schedule");

  await app.pressButton(/^Randevu al:/);
  await app.expectText("Randevunuz alındı");
  await capture("Onboarding", "booked");
  await app.pressButton("Başvuruyu geri çek");
  await app.expectText("Başvurunuz silinsin mi?");
  await capture("Onboarding", "withdraw");
});

test("statuses", async ({ app, capture }) => {
  const titles = {
    queued: "Sıradasınız",
    call_ready: "Sıra sizde",
    review: "değerlendiriliyor",
    approved: "hoş geldiniz",
    rejected: "onaylayamadık",
  } as const;
  for (const step of Object.keys(titles) as (keyof typeof titles)[]) {
    await resumeCase(app, (await createCase(step)).caseToken);
    await app.expectText(titles[step]);
    await capture("Onboarding", step);
  }

  const [{ nationalId }, applicant] = await Promise.all([createCustomer(), createCase("details")]);
  await resumeCase(app, applicant.caseToken);
  await fillDetails(app, { ...applicant, nationalId });
  await app.pressButton("Kod gönder");
  await app.enterCode(applicant.phone);
  await app.expectText("Zaten müşterimizsiniz");
  await capture("Onboarding", "existing-customer");
});

test("obstacles", async ({ app, capture, context, page }) => {
  await resumeCase(app, "deleted");
  await app.expectText("Başvurunuz silindi");
  await capture("Onboarding", "deleted");

  await page.evaluate(() => localStorage.setItem("idCameraPermission", "denied"));
  await resumeCase(app, (await createCase("id_front")).caseToken);
  await app.expectText("Kamera izni gerekli");
  await capture("Onboarding", "camera-denied");

  const availability = await callApi("GET", "/onboarding/availability");
  const closed = { ...availability, isOpen: false, openingHour: 8, closingHour: 22 };
  await app.interceptRequests("/onboarding/availability", closed);
  await resumeCase(app, (await createCase("schedule")).caseToken);
  await app.expectText("Çalışma saatleri dışındayız");
  await capture("Onboarding", "closed");

  const { caseToken } = await createCase("booked");
  await resumeCase(app, caseToken);
  await app.expectText("Randevunuz alındı");
  await context.setOffline(true);
  await app.expectText("Çevrimdışısınız");
  await capture("Onboarding", "offline");
  await context.setOffline(false);

  await app.interceptRequests("/onboarding/case", "fail");
  await resumeCase(app, caseToken);
  await app.expectText("Tekrar dene");
  await capture("Onboarding", "error");

  await app.interceptRequests("/onboarding/case", "hang");
  await resumeCase(app, caseToken);
  await capture("Onboarding", "loading");
});

test("the call and its console page", async ({ app, browser, page }) => {
  const applicant = await createCase("queued", "Nazlı Karaosmanoğlu");
  const staffPage = await openStaffConsole(browser);
  await captureWebPage(staffPage, "StaffOnboarding", "queue");
  await takeCase(staffPage, applicant.name);
  await getAgentCall(staffPage).getByText("Başvuru sahibi bekleniyor").waitFor();
  await captureWebPage(staffPage, "StaffOnboarding", "waiting");

  await resumeCase(app, applicant.caseToken);
  const callPage = await joinCall(app);
  await callPage.setViewportSize(page.viewportSize()!);
  await expectVideoFrames(callPage);
  await callPage.getByRole("button", { name: "Sesi kapat" }).click();
  await captureWebPage(callPage, "Call", "connected");
  await captureWebPage(staffPage, "StaffOnboarding", "call");

  await staffPage.goto("/staff/onboarding");
  await callPage.getByText("Bağlantı koptu").waitFor();
  await captureWebPage(callPage, "Call", "dropped");

  await staffPage.getByRole("link", { name: "Görüşmeye dön" }).click();
  await expectVideoFrames(callPage);
  await getAgentCall(staffPage).getByRole("button", { name: "Bitir" }).click();
  await callPage.getByText("Görüşme sona erdi").waitFor();
  await captureWebPage(callPage, "Call", "ended");

  await approveCase(staffPage);
  await captureWebPage(staffPage, "StaffOnboarding", "approved");
  await callPage.getByText("Bu görüşme kapandı").waitFor();
  await captureWebPage(callPage, "Call", "closed");
  await staffPage.close();
});

test("the call before it connects", async ({ page }) => {
  const headers = { "X-Case-Token": (await createCase("call_ready")).caseToken };
  async function openCall() {
    const link = await page.request.post(`${API_URL}/onboarding/case/call-link`, { headers });
    await page.goto("about:blank");
    await page.goto(API_URL + (await link.json()).url);
  }

  await openCall();
  await page.getByText("Temsilcimiz bağlanıyor").waitFor();
  await captureWebPage(page, "Call", "waiting");

  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
  await openCall();
  await page.getByText("Kamera ve mikrofon izni gerekli").waitFor();
  await captureWebPage(page, "Call", "denied");
});

test("staff sign-in", async ({ browser }) => {
  const { page, user } = await openStaffSignIn(browser);
  await captureWebPage(page, "StaffSignIn", "password");
  await submitStaffPassword(page, user);
  await page.getByLabel("Kod").fill("12");
  await page.getByRole("button", { name: "Giriş yap" }).click();
  await page.getByRole("alert").waitFor();
  await captureWebPage(page, "StaffSignIn", "code-invalid");
  await page.close();
});

test("staff customers", async ({ browser }) => {
  const admin = await callApi("POST", "/dev/applicants");
  const page = await openStaffConsole(browser);
  await page.getByRole("link", { name: "Müşteriler" }).click();
  await captureWebPage(page, "StaffCustomers", "list");

  await page.getByRole("link", { name: "Yeni şirket" }).click();
  await page.getByLabel("Unvan").fill("Çınar Gıda A.Ş.");
  await page.getByLabel("Amerikan doları").check();
  await page.getByLabel("Ad soyad").fill("Işıl Çınar");
  await page.getByLabel("T.C. kimlik no").fill("12345678901");
  await page.getByLabel("Kimlik seri no").fill(admin.idCardSerial);
  await page.getByLabel("Cep telefonu").fill(admin.phone);
  await page.getByLabel("İşlem limiti").fill("250.000");
  await page.getByRole("button", { name: "Şirketi oluştur" }).click();
  await page.getByRole("alert").waitFor();
  await captureWebPage(page, "StaffCustomers", "company-invalid");

  await page.getByLabel("T.C. kimlik no").fill(admin.nationalId);
  await page.getByRole("button", { name: "Şirketi oluştur" }).click();
  await page.getByLabel("Kart limiti").fill("75.000");
  await page.getByRole("button", { name: "Kartı ver" }).click();
  await page.getByText("Kredi kartı verildi").waitFor();
  await captureWebPage(page, "StaffCustomers", "company");

  await page.getByRole("link", { name: "Yetki ve limitler" }).click();
  await captureWebPage(page, "StaffCustomers", "permissions");
  await page.close();
});
