import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import type { User } from "@/lib/api/types";
import { useServices } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";
import { createStyles } from "@/styles/theme";
import { radius } from "@/styles/tokens";
import { getInitials } from "@/utils/text";

const MIN_LARGE_SIZE = 72;

interface AvatarProps {
  user: Pick<User, "name" | "photoUrl">;
  size?: number;
}

/** Shows the user's photo, or their initials while it loads, is missing or fails to load. */
export function Avatar({ user: { name, photoUrl }, size = 44 }: AvatarProps) {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const source = useMemo(
    () => photoUrl && { uri: apiUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } },
    [apiUrl, photoUrl, token],
  );
  return (
    <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
      <Text
        variant={size >= MIN_LARGE_SIZE ? "title" : "rowTitle"}
        color="brandAccent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
      {/* The disk cache is not encrypted and would outlive the session. */}
      {source ? (
        <Image alt="" source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    overflow: "hidden",
  },
}));
