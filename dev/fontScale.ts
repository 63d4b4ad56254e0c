import { Dimensions, type TextProps } from "react-native";

/** Scaling can mount more list rows, whose text needs another pass. */
const LAYOUT_PASS_COUNT = 3;

/**
 * The fields read from React's fiber tree, because react-native-web omits scaling props from the
 * DOM.
 */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

interface ScalableText {
  element: HTMLElement;
  maxScale: number;
}

let styleElement: HTMLStyleElement | undefined;

function waitForPaint(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

function getRootFiber(): Fiber {
  const properties = Object.entries(document.getElementById("root")!);
  return properties.find(([key]) => key.startsWith("__reactContainer"))![1].stateNode.current;
}

/** Yields the texts with a `maxFontSizeMultiplier`. Icons and the preview's header have none. */
function* listScalableTexts(parent: Fiber, inheritedScale?: number): Generator<ScalableText> {
  for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? inheritedScale);
    const element = fiber.stateNode instanceof HTMLElement ? fiber.stateNode : undefined;
    if (element && maxScale) yield { element, maxScale };
    yield* listScalableTexts(fiber, element ? undefined : maxScale);
  }
}

function scaleTextElements(fontScale: number): void {
  styleElement?.remove();
  if (fontScale === 1) return;
  const texts = [...listScalableTexts(getRootFiber())];
  const rules = texts.map(({ element, maxScale }, index) => {
    const scale = Math.min(fontScale, maxScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  texts.forEach(({ element }, index) => (element.dataset.textIndex = String(index)));
  styleElement = document.head.appendChild(document.createElement("style"));
  styleElement.textContent = rules.join("\n");
}

function reportFontScale(fontScale: number): void {
  // A resize creates a new dimensions object. This listener sets its `fontScale` before React
  // renders.
  const subscription = Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });
  window.visualViewport?.dispatchEvent(new Event("resize"));
  subscription.remove();
}

/**
 * Imitates a phone's text size setting, which a browser lacks: `useWindowDimensions` reports
 * `fontScale`, and each mounted text grows up to its `maxFontSizeMultiplier`.
 */
export async function setFontScale(fontScale: number): Promise<void> {
  // Waits for a pending viewport change, which would reset `fontScale` to 1.
  await waitForPaint();
  reportFontScale(fontScale);
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    scaleTextElements(fontScale);
    await waitForPaint();
  }
}
