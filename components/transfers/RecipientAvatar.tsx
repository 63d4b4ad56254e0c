import { View } from "react-native";

import { Text } from "@/components/Text";
import { createStyles, getTint } from "@/styles/theme";
import { radius, size as sizes } from "@/styles/tokens";
import { getInitials } from "@/utils/text";

export function RecipientAvatar({ name, size = sizes.iconTile }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
      <Text
        variant={size > sizes.iconTile ? "button" : "captionStrong"}
        color="primary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: getTint(colors.primary),
  },
}));
