import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const FAILING_IMPACTS = ["serious", "critical"];
const MIN_TARGET_POINTS = 44;

const CONTROL_SELECTOR = [
  "a[href], button, select, textarea, input",
  "[role=button], [role=link], [role=tab], [role=radio], [role=checkbox]",
].join();
// Excluded, because on a phone the switch and the header's back button are native controls.
const PLATFORM_CONTROL_SELECTOR = "[role=switch], [aria-label$=', back'], a[aria-label='Go back']";

/** Returns one line for each element with a serious or critical axe finding. */
export async function findAxeViolations(page: Page, skippedRules: string[]): Promise<string[]> {
  // Legacy mode scans in the page itself; the default opens a second page for every scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules(skippedRules)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ""))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Returns one line for each visible control that has no name or is smaller than a touch target. */
export async function findControlViolations(page: Page): Promise<string[]> {
  const controls = await page
    .locator(`:is(${CONTROL_SELECTOR}):not(${PLATFORM_CONTROL_SELECTOR})`)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => !element.closest("[aria-hidden=true]"))
        .map((element) => ({
          name: element.getAttribute("aria-label") ?? element.innerText.trim(),
          html: element.outerHTML,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    );
  return controls.flatMap(({ name, html, width, height }) => {
    if (!name) return `control-name: ${html}`;
    if (Math.min(width, height) < MIN_TARGET_POINTS)
      return `control-size: "${name}" is ${width} by ${height} points`;
    return [];
  });
}
