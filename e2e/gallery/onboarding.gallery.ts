import { expect } from "../support/app";
import { API_URL } from "../support/environment";
import { test } from "../support/gallery";
import {
  createCase,
  fillDetails,
  giveConsent,
  resumeCase,
  takeIdPhoto,
} from "../support/onboarding";
import { callApi, createCustomer } from "../support/server";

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
  await app.pressButton("İptal et");
  await app.expectText("Randevu iptal edilsin mi?");
  await capture("Onboarding", "cancel-booking");
  await app.pressButton("Vazgeç");
  await app.getText("Randevu iptal edilsin mi?").waitFor({ state: "hidden" });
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

test("blocked and failed steps", async ({ app, capture, context, page }) => {
  await resumeCase(app, "deleted");
  await app.expectText("Bu başvuru kapandı");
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

test("missed deadlines", async ({ app, capture, page }) => {
  async function resumeChangedCase(step: "schedule" | "approved", changes: object) {
    const { caseToken } = await createCase(step, "Muhammed Abdurrahman Karamustafaoğulları");
    const headers = { "X-Case-Token": caseToken };
    const response = await page.request.get(`${API_URL}/onboarding/case`, { headers });
    await app.interceptRequests("/onboarding/case", { ...(await response.json()), ...changes });
    await resumeCase(app, caseToken);
  }

  await resumeChangedCase("schedule", { hasMissedCall: true });
  await app.expectText("Hemen görüşün");
  await capture("Onboarding", "missed-call");

  await resumeChangedCase("approved", { tempPasswordExpiresAt: "2024-01-10T09:30:00Z" });
  await app.expectText("Geçici şifrenizin süresi doldu");
  await capture("Onboarding", "password-expired");
});
