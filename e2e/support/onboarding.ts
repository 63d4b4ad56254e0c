import { expect, type FrameLocator, type Page } from "@playwright/test";

import type { Schemas } from "@/lib/api/types";
import type { Language } from "@/utils/text";

import type { AppDriver } from "./app";
import { callApi } from "./server";
import { submitConsoleForm } from "./staff";

export type Applicant = Schemas["ApplicantDetails"];

export function createCase(step: Schemas["OnboardingStep"], name?: string, language?: Language) {
  return callApi<Applicant & { id: string; caseToken: string }>("POST", "/dev/onboarding-cases", {
    step,
    name,
    language,
  });
}

/** Stores `caseToken` on the device and opens Onboarding. */
export async function resumeCase(app: AppDriver, caseToken: string): Promise<void> {
  await app.open();
  await app.page.evaluate(
    (token) => localStorage.setItem("secure/onboardingCaseToken", token),
    caseToken,
  );
  await app.pressButton("Müşterimiz olun");
}

export async function giveConsent(app: AppDriver): Promise<void> {
  await app.page.getByRole("switch", { name: "Okudum, açık rıza veriyorum" }).click();
}

export async function takeIdPhoto(app: AppDriver, title: string): Promise<void> {
  await app.expectText(title);
  await app.pressButton("Fotoğraf çek");
  await app.pressButton("Kullan");
}

export async function fillDetails(app: AppDriver, applicant: Applicant): Promise<void> {
  await app.fillFields({
    "Ad soyad": applicant.name,
    "T.C. kimlik no": applicant.nationalId,
    "Kimlik seri no": applicant.idCardSerial.toLowerCase(),
    "Doğum tarihi": applicant.birthDate.split("-").reverse().join(""),
    "Cep telefonu": `0${applicant.phone}`,
  });
}

/** Claims the case of the applicant `name`, because parallel tests share the queue. */
export async function takeCase(staffPage: Page, name: string): Promise<void> {
  await staffPage.goto("/staff/onboarding");
  await staffPage.getByRole("row", { name }).getByRole("button").click();
  await expect(staffPage.getByRole("heading", { name })).toBeVisible();
}

export async function joinCall(app: AppDriver, buttonName = "Görüşmeye katıl"): Promise<Page> {
  const callPage = app.page.context().waitForEvent("page");
  await app.pressButton(buttonName);
  return callPage;
}

export function getAgentCall(staffPage: Page): FrameLocator {
  return staffPage.frameLocator("iframe");
}

export async function expectCallState(call: Page | FrameLocator, state: string): Promise<void> {
  await expect(call.locator("body")).toHaveAttribute("data-state", state);
}

/** Asserts that the remote video's frame count increases. */
export async function expectVideoFrames(call: Page | FrameLocator): Promise<void> {
  const countFrames = () =>
    call
      .locator("#remote")
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  await expectCallState(call, "connected");
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + 5);
}

export async function approveCase(staffPage: Page): Promise<void> {
  await staffPage.getByRole("checkbox").check();
  await submitConsoleForm(staffPage, "/approve");
  await expect(staffPage.getByRole("status")).toBeVisible();
}
