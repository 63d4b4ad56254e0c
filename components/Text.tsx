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

/** Headings have a lower font scale limit than body text. */
const MAX_HEADING_FONT_SCALE = 1.4;
/** The horizontal padding of the screen and a card, plus the width of one icon, in points. */
const LINE_INSET = 110;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives digits equal widths, for amounts and countdowns. */
  tabular?: boolean;
}

/**
 * Returns the `maxFontSizeMultiplier` at which the longest word of `children` still fits a line.
 */
function useMaxFontScale(variant: TextVariant, children: ReactNode): number {
  const { width, fontScale } = useWindowSize();
  const { fontSize } = typography[variant];
  // The limit has no effect when `fontScale` is at most 1, so the measurement is skipped.
  const text = fontScale > 1 && typeof children === "string" ? children : "";
  const scale = getFittingFontScale(text, fontSize, width - LINE_INSET);
  return fontSize >= typography.heading.fontSize ? Math.min(scale, MAX_HEADING_FONT_SCALE) : scale;
}

/** Android caps the font size at `maxFontScale`, but scales the line height without a limit. */
function useCappedLineHeight(variant: TextVariant, maxFontScale: number) {
  const { fontScale } = useWindowSize();
  // From API 34, non-linear font scaling already limits the line height.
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
