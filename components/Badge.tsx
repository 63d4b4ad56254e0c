import { StyleSheet, View } from "react-native";

import { getTint, type Tone, useTheme } from "@/styles/theme";
import { radius } from "@/styles/tokens";

import { Text } from "./Text";

export function Badge({ label, tone = "primary" }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[tone]) }]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // `radius.round` would turn a wrapped label's badge into an ellipse that crowds the text.
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: radius.sheet },
});
