import { StyleSheet, View, type ViewProps } from "react-native";

import { mapStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

/** Lays out its children in a column. */
export function Stack({ gap, fill, style, ...props }: StackProps) {
  return <View style={[gap && gapStyles[gap], fill && styles.fill, style]} {...props} />;
}

/** Lays out its children in a row, centred vertically. `spread` applies `space-between`. */
export function Row({ spread, style, gap = "sm", ...props }: StackProps & { spread?: boolean }) {
  return <Stack gap={gap} style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const gapStyles = StyleSheet.create(mapStyles(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between", flexWrap: "wrap" },
});
