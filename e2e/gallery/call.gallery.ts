import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { captureWebPage, GALLERY_LANGUAGES, test } from "../support/gallery";
import {
  approveCase,
  createCase,
  expectCallState,
  expectVideoFrames,
  getAgentCall,
  takeCase,
} from "../support/onboarding";
import { openStaffConsole, selectConsoleLanguage } from "../support/staff";

const APPLICANT_NAMES = { tr: "Nazlı Karaosmanoğlu", en: "Defne Büyükkaya" };

async function openCall(page: Page, caseToken: string): Promise<void> {
  const headers = { "X-Case-Token": caseToken };
  const link = await page.request.post(`${API_URL}/onboarding/case/call-link`, { headers });
  // Two links differ only in their fragment, and a change of fragment does not reload the page.
  await page.goto("about:blank");
  await page.goto(API_URL + (await link.json()).url);
}

// The server renders these pages, so each scene runs once in each language.
for (const language of GALLERY_LANGUAGES) {
  test(`a call and its console page (${language})`, async ({ browser, page }) => {
    const { name, caseToken } = await createCase("queued", APPLICANT_NAMES[language], language);
    const staffPage = await openStaffConsole(browser);
    const agentCall = getAgentCall(staffPage);
    await selectConsoleLanguage(staffPage, language);
    await takeCase(staffPage, name);
    await expectCallState(agentCall, "waiting");
    await captureWebPage(staffPage, "StaffOnboarding", "waiting");

    await openCall(page, caseToken);
    await expectVideoFrames(page);
    await page.locator("#mute").click();
    await captureWebPage(page, "Call", "connected");
    await captureWebPage(staffPage, "StaffOnboarding", "call");

    await staffPage.goto("/staff/onboarding");
    await expectCallState(page, "dropped");
    await captureWebPage(page, "Call", "dropped");

    await staffPage.getByRole("link", { name }).click();
    await expectVideoFrames(page);
    await agentCall.locator("#hang-up").click();
    await expectCallState(page, "ended");
    await captureWebPage(page, "Call", "ended");

    await approveCase(staffPage);
    await captureWebPage(staffPage, "StaffOnboarding", "approved");
    await expectCallState(page, "closed");
    await captureWebPage(page, "Call", "closed");
    await staffPage.close();
  });

  test(`a call that has not connected (${language})`, async ({ page }) => {
    const { caseToken } = await createCase("call_ready", undefined, language);
    await openCall(page, caseToken);
    await expectCallState(page, "waiting");
    await captureWebPage(page, "Call", "waiting");

    await page.locator("#hang-up").click();
    await captureWebPage(page, "Call", "left");

    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
    });
    await openCall(page, caseToken);
    await expectCallState(page, "denied");
    await captureWebPage(page, "Call", "denied");

    await page.addInitScript(() => {
      Object.defineProperty(window, "isSecureContext", { value: false });
    });
    await openCall(page, caseToken);
    await expectCallState(page, "insecure");
    await captureWebPage(page, "Call", "insecure");
  });
}
