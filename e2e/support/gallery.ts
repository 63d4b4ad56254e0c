import type { Page } from "@playwright/test";

import { findAxeViolations, findControlViolations } from "./accessibility";
import { test as appTest, expect } from "./app";
import { writeGalleryIndex } from "./galleryIndex";
import { findTextLayoutViolations } from "./textLayout";

export const SCREENSHOT_DIRECTORY = "screenshots";

const IPHONE_INSETS = { top: 47, bottom: 34 };
const MAX_PHONE_WIDTH = 430;
// This axe rule requires keyboard focus in scroll containers, which does not apply to a phone.
const KEYBOARD_RULES = ["scrollable-region-focusable"];
const DEFAULT_VARIANT = "light-tr";
const DEFAULT_VARIANTS = [
  DEFAULT_VARIANT,
  "dark-tr",
  "dark-en",
  "light-en",
  "narrow-tr",
  "larger-tr",
  "largest-tr",
  "narrow-largest-en",
];
const NARROW_WIDTH = 320;
// 1.35 is close to the largest font scale at which a 390-point screen avoids the compact layout.
const FONT_SCALES: Record<string, number> = { larger: 1.35, largest: 2 };
// One variant of each theme: findings depend on colours, not on the language.
const AUDITED_VARIANTS = [DEFAULT_VARIANT, "dark-en"];
const isAuditEnabled = !process.env.SKIP_ACCESSIBILITY;
const variants: string[] = process.env.SCREENSHOT_VARIANTS?.split(",") ?? DEFAULT_VARIANTS;

export const GALLERY_LANGUAGES = (["tr", "en"] as const).filter((language) =>
  variants.some((variant) => variant.endsWith(language)),
);

type Capture = (screen: string, state: string) => Promise<void>;

async function auditPage(page: Page, name: string) {
  const isPhone = page.viewportSize()!.width <= MAX_PHONE_WIDTH;
  const violations = await findAxeViolations(page, isPhone ? KEYBOARD_RULES : []);
  if (isPhone) violations.push(...(await findControlViolations(page)));
  expect.soft(violations, `Accessibility of ${name}`).toEqual([]);
}

async function captureVariant(
  page: Page,
  scene: string,
  variant: string,
  { fullPage = false } = {},
) {
  const name = `${scene}--${variant}`;
  const path = `${SCREENSHOT_DIRECTORY}/${name}.png`;
  await page.screenshot({ path, animations: "disabled", fullPage });
  writeGalleryIndex(SCREENSHOT_DIRECTORY);
  if (isAuditEnabled && AUDITED_VARIANTS.includes(variant)) await auditPage(page, name);
}

async function applyAppVariant(page: Page, variant: string, phoneWidth: number) {
  const width = variant.includes("narrow") ? NARROW_WIDTH : phoneWidth;
  await page.setViewportSize({ ...page.viewportSize()!, width });
  await page.evaluate(
    async ({ fontScale, ...preferences }) => {
      globalThis.kervanAutomation?.setPreferences(preferences);
      await globalThis.kervanAutomation?.setFontScale(fontScale);
    },
    {
      theme: variant.includes("dark") ? "dark" : "light",
      language: variant.endsWith("en") ? "en" : "tr",
      fontScale: FONT_SCALES[variant.split("-").at(-2)!] ?? 1,
    } as const,
  );
}

/** Takes a screenshot of a staff console or call page in each theme, and audits it. */
export async function captureWebPage(page: Page, screen: string, state: string): Promise<void> {
  const language = await page.locator("html").getAttribute("lang");
  for (const colorScheme of ["dark", "light"] as const) {
    const variant = `${colorScheme}-${language}`;
    if (!variants.includes(variant)) continue;
    await page.emulateMedia({ colorScheme });
    await captureVariant(page, `${screen}--${state}`, variant, { fullPage: true });
  }
}

/**
 * `capture(screen, state)` takes a screenshot in each variant and audits it. `screen` is a route
 * name.
 */
export const test = appTest.extend<{ capture: Capture }>({
  capture: async ({ page }, use) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: IPHONE_INSETS });
    const phoneWidth = page.viewportSize()!.width;
    await use(async (screen, state) => {
      for (const variant of variants) {
        await applyAppVariant(page, variant, phoneWidth);
        await captureVariant(page, `${screen}--${state}`, variant);
        const violations = await findTextLayoutViolations(page);
        expect.soft(violations, `Text layout of ${screen}--${state}--${variant}`).toEqual([]);
      }
      await applyAppVariant(page, DEFAULT_VARIANT, phoneWidth);
    });
  },
});
