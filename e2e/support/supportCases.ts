import type { Page } from "@playwright/test";

import { callApi } from "./server";
import { fillConsoleFields } from "./staff";

export function openCase(token: string, topic: string, message: string, transaction?: object) {
  return callApi("POST", "/support-cases", { topic, message, transaction }, token);
}

export async function replyToCase(page: Page, caseId: string, message: string): Promise<void> {
  await page.goto(`/staff/support-cases/${caseId}`);
  await fillConsoleFields(page, { message });
  await page.locator("button[value=answer]").click();
  await page.getByRole("status").waitFor();
}
