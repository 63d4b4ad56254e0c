import type { Page } from "@playwright/test";

/** Returns one line for each text that is broken inside a word, truncated, or outside its box. */
export function findTextLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_POINTS = 1.5;
    // A line may end after a hyphen, dash or slash. A no-break space joins its neighbours.
    const WORD_PATTERN = /[^ \n\-–/]+/g;

    function getLineBoxes(node: Node, start: number, end: number): DOMRect[] {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter((box) => box.width > 0);
    }

    function findBrokenWords(node: Text): string[] {
      return [...node.data.matchAll(WORD_PATTERN)]
        .filter(({ 0: word, index }) => getLineBoxes(node, index, index + word.length).length > 1)
        .map(([word]) => `broken-word: "${word}" in "${node.data}"`);
    }

    function isTruncated(element: Element): boolean {
      const isClipped = getComputedStyle(element).overflowX !== "visible";
      return isClipped && element.scrollWidth > element.clientWidth + TOLERANCE_POINTS;
    }

    /** Returns true for a multi-line text at its line limit, where an ellipsis is intended. */
    function isClamped(element: Element): boolean {
      const hasLineLimit = getComputedStyle(element).webkitLineClamp !== "none";
      return hasLineLimit && element.scrollHeight > element.clientHeight + TOLERANCE_POINTS;
    }

    /** Checks each ancestor up to the first that scrolls or is placed outside the flow. */
    function isOutsideAncestor(element: Element): boolean {
      // Skips nested texts, which cannot overflow their parent, and badges, which overflow
      // intentionally.
      const ownStyle = getComputedStyle(element);
      if (ownStyle.display === "inline" || ownStyle.position === "absolute") return false;
      const box = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { display, overflowX, overflowY, position } = getComputedStyle(parent);
        if (display === "inline" || display === "contents") continue;
        if (overflowX === "auto") return false;
        const { left, right, top, bottom } = parent.getBoundingClientRect();
        if (Math.max(left - box.left, box.right - right) > TOLERANCE_POINTS) return true;
        if (overflowY === "auto") return false;
        if (Math.max(top - box.top, box.bottom - bottom) > TOLERANCE_POINTS) return true;
        if (position === "absolute" || position === "fixed") return false;
      }
      return false;
    }

    function isShown(element: Element): boolean {
      const isIcon = getComputedStyle(element).fontFamily.includes("ionicons");
      return !isIcon && element.checkVisibility({ opacityProperty: true });
    }

    const violations: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement!;
      if (!node.data.trim() || !isShown(element) || isClamped(element)) continue;
      violations.push(...findBrokenWords(node));
      if (isTruncated(element)) violations.push(`truncated: "${node.data}"`);
      else if (isOutsideAncestor(element)) violations.push(`overflow: "${node.data}"`);
    }
    // Other inputs may scroll, but an amount must be readable as a whole.
    for (const input of document.querySelectorAll<HTMLInputElement>("[inputmode=decimal]")) {
      if (isShown(input) && isTruncated(input)) violations.push(`input: "${input.value}"`);
    }
    return violations;
  });
}
