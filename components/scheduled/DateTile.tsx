import { View } from "react-native";

import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import { createStyles, getTint } from "@/styles/theme";
import { radius, size } from "@/styles/tokens";

/** The day and month, in the position of a row's icon tile. */
export function DateTile({ day }: { day: string }) {
  const { formatDate } = useFormat();
  const [dayOfMonth, month] = formatDate(day, "dayMonth").split(/\s/);
  return (
    <View style={useStyles().tile}>
      <Text variant="rowTitle" color="primary" allowFontScaling={false}>
        {dayOfMonth}
      </Text>
      <Text variant="tab" color="primary" allowFontScaling={false}>
        {month}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: size.iconTile,
    paddingVertical: 3,
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: getTint(colors.primary),
  },
}));
