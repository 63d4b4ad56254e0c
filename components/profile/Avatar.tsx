import { View } from "react-native";

import { Text } from "@/components/Text";
import type { User } from "@/lib/api/types";
import { createStyles } from "@/styles/theme";
import { radius } from "@/styles/tokens";
import { getInitials } from "@/utils/text";

export function Avatar({
  user,
  size = 44,
}: {
  user: Pick<User, "name" | "photoUrl">;
  size?: number;
}) {
  return (
    <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
      <Text variant="button" color="brandAccent" allowFontScaling={false}>
        {getInitials(user.name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
