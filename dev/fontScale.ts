import { Dimensions, type TextProps } from "react-native";

/** A layout change mounts more rows, whose text needs scaling in turn. */
const LAYOUT_PASS_COUNT = 3;

/** The part of React's tree that is read here: react-native-web drops the scaling props. */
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

/** Leaves out what has no `maxFontSizeMultiplier`: icons, and the stand-in for the native header. */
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
  // The resize makes a new dimensions object, and React renders with it only after this listener.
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
  // A viewport change that is still on its way would report a scale of 1.
  await waitForPaint();
  reportFontScale(fontScale);
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    scaleTextElements(fontScale);
    await waitForPaint();
  }
}
