import type { Page } from "@playwright/test";

import { test as appTest } from "./app";

export const SCREENSHOT_DIRECTORY = "screenshots";

const IPHONE_INSETS = { top: 47, bottom: 34 };
const ALL_VARIANTS = ["light-tr", "dark-tr", "dark-en", "light-en"];
const variants = process.env.SCREENSHOT_VARIANTS?.split(",") ?? ALL_VARIANTS;

type Capture = (screen: string, state: string) => Promise<void>;

async function applyVariant(page: Page, variant: string) {
  const theme = variant.startsWith("dark") ? "dark" : "light";
  const language = variant.endsWith("en") ? "en" : "tr";
  await page.evaluate(
    async (preferences) => {
      globalThis.kervanAutomation?.setPreferences(preferences);
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    },
    { theme, language } as const,
  );
}

/** `capture(screen, state)` photographs the page in each theme and language. `screen` is a route name. */
export const test = appTest.extend<{ capture: Capture }>({
  capture: async ({ page }, use) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: IPHONE_INSETS });
    await use(async (screen, state) => {
      for (const variant of variants) {
        await applyVariant(page, variant);
        const path = `${SCREENSHOT_DIRECTORY}/${screen}--${state}--${variant}.png`;
        await page.screenshot({ path, animations: "disabled" });
      }
      await applyVariant(page, "light-tr");
    });
  },
});
