import type { Page } from "@playwright/test";

import type { Language } from "@/utils/text";

import { test } from "./gallery";
import { openStaffConsole, selectConsoleLanguage } from "./staff";

/** The server renders the console, so each of its scenes runs once in each language. */
export function createConsoleTest(language: Language) {
  return test.extend<{ staffPage: Page }>({
    staffPage: async ({ browser }, use) => {
      const page = await openStaffConsole(browser);
      await selectConsoleLanguage(page, language);
      await use(page);
      await page.close();
    },
  });
}
