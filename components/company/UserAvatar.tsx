import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { type CompanyUser, ROLE_TONES } from "@/lib/company/users";
import { getTint, useTheme } from "@/styles/theme";
import { radius } from "@/styles/tokens";
import { getInitials } from "@/utils/text";

export function UserAvatar({ user, isLarge }: { user: CompanyUser; isLarge?: boolean }) {
  const { colors } = useTheme();
  const color = user.isActive ? ROLE_TONES[user.role] : "textMuted";
  return (
    <View
      aria-hidden
      style={[styles.circle, isLarge && styles.large, { backgroundColor: getTint(colors[color]) }]}
    >
      <Text variant={isLarge ? "heading" : "label"} color={color} allowFontScaling={false}>
        {getInitials(user.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: 68, height: 68 },
});
