import type { ReactNode } from "react";
import {
  Platform,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from "react-native";

import { useWindowSize } from "@/lib/windowSize";
import { getFittingFontScale } from "@/styles/textFit";
import { type ColorName, createStyles, mapStyles } from "@/styles/theme";
import { type TextVariant, typography } from "@/styles/tokens";

/** Text that is already large grows less. */
const MAX_HEADING_FONT_SCALE = 1.4;
/** The screen's and a card's padding, and one icon beside the text. */
const LINE_INSET = 110;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives digits equal widths, for amounts and countdowns. */
  tabular?: boolean;
}

/** Large text stops growing where its longest word, such as an amount, would no longer fit a line. */
function useMaxFontScale(variant: TextVariant, children: ReactNode): number {
  const { width, fontScale } = useWindowSize();
  const { fontSize } = typography[variant];
  // Text at its normal size has nothing to limit, so it is not measured.
  const text = fontScale > 1 && typeof children === "string" ? children : "";
  const scale = getFittingFontScale(text, fontSize, width - LINE_INSET);
  return fontSize >= typography.heading.fontSize ? Math.min(scale, MAX_HEADING_FONT_SCALE) : scale;
}

/** Android caps the font size at `maxFontScale`, but scales the line height without a limit. */
function useCappedLineHeight(variant: TextVariant, maxFontScale: number) {
  const { fontScale } = useWindowSize();
  // From API 34, Android's own non-linear scaling keeps large lines short.
  const isUncapped = Platform.OS === "android" && Platform.Version < 34 && fontScale > maxFontScale;
  return isUncapped && { lineHeight: (typography[variant].lineHeight * maxFontScale) / fontScale };
}

export function Text({
  variant = "body",
  color = "text",
  align,
  tabular,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const maxFontScale = useMaxFontScale(variant, props.children);
  const cappedLineHeight = useCappedLineHeight(
    variant,
    props.maxFontSizeMultiplier ?? maxFontScale,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        styles[variant],
        cappedLineHeight,
        colorStyles[color],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const useColorStyles = createStyles((colors) => mapStyles(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...typography,
  // A word or amount that is wider than its parent breaks, and is never clipped.
  text: { maxWidth: "100%" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  tabular: { fontVariant: ["tabular-nums"] },
});
