import type { Browser } from "@playwright/test";

import { type AppDriver, expect, test } from "./support/app";
import { API_PORT, API_URL, LAN_HOST } from "./support/environment";
import {
  createCase,
  expectVideoFrames,
  fillDetails,
  getAgentCall,
  joinCall,
  resumeCase,
  takeCase,
  takeIdPhoto,
} from "./support/onboarding";
import { createCustomer } from "./support/server";
import { openStaffConsole } from "./support/staff";

async function connectCall(app: AppDriver, browser: Browser) {
  const applicant = await createCase("queued", `Aday ${crypto.randomUUID().slice(0, 8)}`);
  const staffPage = await openStaffConsole(browser);
  await takeCase(staffPage, applicant.name);
  await resumeCase(app, applicant.caseToken);
  const callPage = await joinCall(app);
  await expectVideoFrames(callPage);
  return { callPage, staffPage, agentCall: getAgentCall(staffPage) };
}

test("progress survives closing the app", async ({ app }) => {
  await resumeCase(app, (await createCase("id_front")).caseToken);
  await takeIdPhoto(app, "Kimliğin ön yüzü");
  await app.expectText("Kimliğin arka yüzü");

  await app.open();
  await app.pressButton("Müşterimiz olun");

  await app.expectText("Kimliğin arka yüzü");
});

test("an existing customer is pointed to sign-in after the phone is verified", async ({ app }) => {
  const [{ nationalId }, applicant] = await Promise.all([createCustomer(), createCase("details")]);
  await resumeCase(app, applicant.caseToken);
  await fillDetails(app, { ...applicant, nationalId });
  await app.pressButton("Kod gönder");

  await app.enterCode(applicant.phone);

  await app.expectText("Zaten müşterimizsiniz");
});

test("a booking can be changed and cancelled", async ({ app }) => {
  await resumeCase(app, (await createCase("booked")).caseToken);
  await app.pressButton("Değiştir");
  await app.page
    .getByRole("checkbox", { name: /^\d+ \p{L}/u })
    .last()
    .click();
  await app.page.getByRole("checkbox", { name: "14:30" }).click();
  await app.pressButton(/^Randevu al:/);
  await app.expectText("Randevunuz alındı");
  await app.expectText("14:30");

  await app.pressButton("İptal et");
  await app.pressButton("Randevuyu iptal et");

  await app.expectText("Hemen görüşün");
});

test("a rejection reaches the open status screen with its reason", async ({ app, browser }) => {
  const applicant = await createCase("queued", `Aday ${crypto.randomUUID().slice(0, 8)}`);
  await resumeCase(app, applicant.caseToken);
  await app.expectText("Sıradasınız");
  const staffPage = await openStaffConsole(browser);
  await takeCase(staffPage, applicant.name);

  await staffPage.getByRole("combobox").selectOption("id_invalid");
  await staffPage.getByRole("button", { name: "Reddet" }).click();

  await app.expectText("Kimlik kartı geçerli değil");
  await staffPage.close();
});

test("mute silences the microphone, also after a camera switch", async ({ app, browser }) => {
  const { callPage, staffPage, agentCall } = await connectCall(app, browser);

  await callPage.getByRole("button", { name: "Sesi kapat" }).click();
  await callPage.getByRole("button", { name: "Kamerayı çevir" }).click();

  await expect(callPage.getByRole("button", { name: "Kamerayı çevir" })).toBeEnabled();
  await expectVideoFrames(agentCall);
  const isMicrophoneOn = await callPage
    .locator("#local")
    .evaluate((video: HTMLVideoElement) =>
      (video.srcObject as MediaStream).getAudioTracks().some((track) => track.enabled),
    );
  expect(isMicrophoneOn).toBe(false);
  await staffPage.close();
});

test("an applicant who hung up can rejoin", async ({ app, browser }) => {
  const { callPage, staffPage, agentCall } = await connectCall(app, browser);
  await callPage.getByRole("button", { name: "Bitir" }).click();
  await expect(agentCall.getByText("Başvuru sahibi ayrıldı")).toBeVisible();

  await callPage.getByRole("button", { name: "Yeniden katıl" }).click();

  await expectVideoFrames(agentCall);
  await staffPage.close();
});

test("the applicant's camera stops when the agent hangs up", async ({ app, browser }) => {
  const { callPage, staffPage, agentCall } = await connectCall(app, browser);

  await agentCall.getByRole("button", { name: "Bitir" }).click();

  await expect(callPage.getByText("Görüşme sona erdi")).toBeVisible();
  await expect(callPage.locator("#local")).toHaveJSProperty("srcObject", null);
  await staffPage.close();
});

test("a dropped call resumes when the agent's page returns", async ({ app, browser }) => {
  const { callPage, staffPage } = await connectCall(app, browser);
  await staffPage.goto("/staff/onboarding");
  await expect(callPage.getByText("Bağlantı koptu")).toBeVisible();

  await staffPage.getByRole("link", { name: "Görüşmeye dön" }).click();

  await expectVideoFrames(callPage);
  await staffPage.close();
});

test("the call page explains a denied permission", async ({ app, context }) => {
  await context.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
  await resumeCase(app, (await createCase("call_ready")).caseToken);

  const callPage = await joinCall(app);

  await expect(callPage.getByText("Kamera ve mikrofon izni gerekli")).toBeVisible();
});

test("the call page explains that plain HTTP has no camera", async ({ app, context }) => {
  await resumeCase(app, (await createCase("call_ready")).caseToken);
  await context.addInitScript(() => {
    Object.defineProperty(window, "isSecureContext", { value: false });
  });

  const callPage = await joinCall(app);

  await expect(callPage.getByText("Güvenli bağlantı gerekli")).toBeVisible();
});

test("a call connects from a phone that reaches the development server by network address", async ({
  browser,
}) => {
  const applicant = await createCase("queued", `Aday ${crypto.randomUUID().slice(0, 8)}`);
  const staffPage = await openStaffConsole(browser);
  await takeCase(staffPage, applicant.name);
  const response = await staffPage.request.post(`${API_URL}/onboarding/case/call-link`, {
    headers: { "X-Case-Token": applicant.caseToken },
  });
  const phonePage = await browser.newPage({ ignoreHTTPSErrors: true });

  await phonePage.goto(`http://${LAN_HOST}:${API_PORT}${(await response.json()).url}`);

  await expectVideoFrames(phonePage);
  await Promise.all([phonePage.close(), staffPage.close()]);
});
