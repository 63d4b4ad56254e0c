import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToastStore } from "@/lib/toast";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";

const VISIBLE_MILLISECONDS = 4000;
/** The header height on Android, which exceeds that of iOS. The toast is positioned below it. */
const HEADER_HEIGHT = 56;
const ICONS = {
  positive: "checkmark-circle",
  negative: "alert-circle",
  info: "information-circle",
} as const;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), VISIBLE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + HEADER_HEIGHT + space.xs }]}>
      <Icon name={ICONS[toast.tone]} color={toast.tone} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: "absolute",
    left: space.screen,
    right: space.screen,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 20px -8px ${colors.scrim}`,
    pointerEvents: "none",
  },
  message: { flex: 1 },
}));
