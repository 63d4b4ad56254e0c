import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ColorName, useTheme } from "@/styles/theme";
import { space } from "@/styles/tokens";

/**
 * Fills the window and centres its children. If they overflow, they scroll, and padding keeps them
 * clear of the system bars.
 */
export function CenteredScrollView({
  background,
  children,
}: PropsWithChildren<{ background: ColorName }>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + space.screen;
  return (
    <ScrollView
      style={{ backgroundColor: colors[background] }}
      contentContainerStyle={[styles.content, { paddingVertical }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.xl,
    paddingHorizontal: space.screen,
  },
});
