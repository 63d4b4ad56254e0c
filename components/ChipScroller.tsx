import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "@/styles/tokens";

/** Chips on one line that scrolls to the screen's edges. `ChipGroup` wraps them instead. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.screen },
  content: { gap: space.sm, paddingHorizontal: space.screen },
});
