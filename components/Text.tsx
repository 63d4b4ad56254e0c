import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, createStyles, mapStyles } from "@/styles/theme";
import { type TextVariant, typography } from "@/styles/tokens";

const MAX_FONT_SCALE = 2;
/** Text that is already large grows less, so that an amount or a long word stays on one line. */
const MAX_HEADING_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives digits equal widths, for amounts and countdowns. */
  tabular?: boolean;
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
  const isHeading = typography[variant].fontSize >= typography.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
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
