import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, useTheme } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ResultHeaderProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The top of a receipt or status screen. Children, such as the amount and a badge, go below. */
export function ResultHeader({
  title,
  message,
  icon = "checkmark",
  tone = "positive",
  children,
}: ResultHeaderProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.circle, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={34} color="onPrimary" />
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text variant="secondary" color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: space.xs },
  circle: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
